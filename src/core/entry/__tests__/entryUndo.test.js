import {canUndoEntry, findUndoneChange} from 'core/entry';
import {createDraft} from 'test/factories';

const ALLY_SLOT = {slotGroup: 'allies', slotIndex: 1};
const ENEMY_SLOT = {slotGroup: 'enemies', slotIndex: 1};

function findChange(previousFields, fields) {
    return findUndoneChange({previousDraft: createDraft(previousFields), draft: createDraft(fields), slot: ALLY_SLOT});
}

function createHistory(...resetFlags) {
    return resetFlags.map((isReset) => ({draft: createDraft(), isReset}));
}

it('selects the slot of the removed hero', () => {
    const change = findChange({enemies: ['estes', 'valir']}, {enemies: ['estes']});

    expect(change).toEqual({type: 'removed', slot: ENEMY_SLOT, heroId: 'valir'});
});

it('names the replacing hero when a replacement is undone', () => {
    const change = findChange({enemies: ['estes', 'valir']}, {enemies: ['estes', 'ling']});

    expect(change).toEqual({type: 'removed', slot: ENEMY_SLOT, heroId: 'valir'});
});

it('names the restored hero when a clearing is undone', () => {
    const change = findChange({enemies: ['estes']}, {enemies: ['estes', 'valir']});

    expect(change).toEqual({type: 'restored', slot: ENEMY_SLOT, heroId: 'valir'});
});

it('keeps the selected slot when no hero changed', () => {
    expect(findChange({myIndex: 2}, {myIndex: 0})).toEqual({type: 'reverted', slot: ALLY_SLOT, heroId: null});
});

it('can undo a change made after a Reset', () => {
    expect(canUndoEntry(createHistory(true, false))).toBe(true);
});

it('cannot undo a Reset', () => {
    expect(canUndoEntry(createHistory(false, true))).toBe(false);
});

it('cannot undo without a history', () => {
    expect(canUndoEntry([])).toBe(false);
});
