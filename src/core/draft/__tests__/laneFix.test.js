import {findLaneFix} from 'core/draft';
import {createDraft, createTestCatalog} from 'test/factories';

const catalog = createTestCatalog({
    heroes: [
        {id: 'miya', lanes: ['gold']},
        {id: 'layla', lanes: ['gold']},
        {id: 'terizla', lanes: ['exp']},
        {id: 'chou', lanes: ['exp', 'roam']},
        {id: 'freya', lanes: ['exp', 'jungle']},
        {id: 'baxia', lanes: ['roam', 'jungle']},
    ],
});

function findMoves(draftOptions) {
    return findLaneFix({catalog, draft: createDraft(draftOptions)});
}

it('moves the hero that plays an open lane', () => {
    expect(findMoves({allies: ['chou', 'terizla'], allyLanes: ['exp', 'exp']})).toEqual([{slotIndex: 0, lane: 'roam'}]);
});

it('moves a hero outside the conflict to open its lane', () => {
    expect(findMoves({allies: ['chou', 'terizla', 'baxia'], allyLanes: ['exp', 'exp', 'roam']})).toEqual([
        {slotIndex: 0, lane: 'roam'},
        {slotIndex: 2, lane: 'jungle'},
    ]);
});

it('takes the fewest moves', () => {
    expect(findMoves({allies: ['chou', 'freya', 'baxia'], allyLanes: ['exp', 'exp', 'roam']})).toEqual([
        {slotIndex: 1, lane: 'jungle'},
    ]);
});

it('breaks a tie by slot order', () => {
    expect(findMoves({allies: ['freya', 'chou'], allyLanes: ['exp', 'exp']})).toEqual([{slotIndex: 0, lane: 'jungle'}]);
});

it('does not move a manual lane', () => {
    expect(findMoves({allies: ['chou', 'terizla'], allyLanes: ['exp', 'exp'], laneManual: [true]})).toEqual([]);
});

it('does not take the manual lane of an empty slot', () => {
    expect(
        findMoves({allies: ['chou', 'terizla'], allyLanes: ['exp', 'exp', 'roam'], laneManual: [false, false, true]}),
    ).toEqual([]);
});

it('ends one conflict when the other has no fix', () => {
    expect(
        findMoves({allies: ['miya', 'layla', 'chou', 'terizla'], allyLanes: ['gold', 'gold', 'exp', 'exp']}),
    ).toEqual([{slotIndex: 2, lane: 'roam'}]);
});
