import {findLaneConflicts, getDefaultPickLane, getMyLane, moveMarker, resetDraft} from 'core/draft';
import {createDraft, createTestCatalog} from 'test/factories';

const catalog = createTestCatalog({
    heroes: [
        {id: 'minotaur', lanes: ['roam']},
        {id: 'obsidia', lanes: ['gold']},
        {id: 'eudora', lanes: ['mid']},
        {id: 'granger', lanes: ['gold', 'jungle']},
    ],
});

const MY_GOLD_LANE = {allyLanes: ['gold'], laneManual: [true]};

describe('getMyLane', () => {
    it('returns the manual lane of my slot', () => {
        expect(getMyLane(createDraft({allyLanes: ['mid', 'gold'], laneManual: [true, true], myIndex: 1}))).toBe('gold');
    });

    it('returns null for an automatic lane', () => {
        expect(getMyLane(createDraft({allies: ['obsidia'], allyLanes: ['gold']}))).toBeNull();
    });
});

describe('getDefaultPickLane', () => {
    it('returns my lane while my slot is empty', () => {
        expect(getDefaultPickLane(createDraft(MY_GOLD_LANE))).toBe('gold');
    });

    it('returns null once my slot has a hero', () => {
        expect(getDefaultPickLane(createDraft({...MY_GOLD_LANE, allies: ['obsidia']}))).toBeNull();
    });
});

describe('moveMarker', () => {
    const TRADE = {allies: ['minotaur', 'obsidia'], allyLanes: ['gold', 'gold'], laneManual: [true]};

    function moveToSecondSlot(draftOptions) {
        return moveMarker({catalog, draft: createDraft(draftOptions), slotIndex: 1});
    }

    it('takes my lane to an empty slot', () => {
        expect(moveToSecondSlot(MY_GOLD_LANE)).toEqual(
            createDraft({allyLanes: [null, 'gold'], laneManual: [false, true], myIndex: 1}),
        );
    });

    it('takes my lane to a hero that plays it as a second lane', () => {
        const draft = moveToSecondSlot({allies: [null, 'granger'], allyLanes: ['jungle', 'gold'], laneManual: [true]});

        expect(getMyLane(draft)).toBe('jungle');
    });

    it('leaves no conflict after a hero trade', () => {
        expect(findLaneConflicts(moveToSecondSlot(TRADE))).toEqual([]);
    });

    it('makes the previous slot automatic', () => {
        expect(moveToSecondSlot(TRADE)).toMatchObject({
            allyLanes: ['roam', 'gold', null, null, null],
            laneManual: [false, true, false, false, false],
        });
    });

    it('treats my lane as taken when it reassigns the previous slot', () => {
        expect(moveToSecondSlot({...MY_GOLD_LANE, allies: ['granger']}).allyLanes[0]).toBe('jungle');
    });

    it('moves no lane to a slot that has a manual lane', () => {
        const draftOptions = {allyLanes: ['gold', 'mid'], laneManual: [true, true]};

        expect(moveToSecondSlot(draftOptions)).toEqual(createDraft({...draftOptions, myIndex: 1}));
    });

    it('moves no lane to a hero that does not play it', () => {
        const draftOptions = {allies: [null, 'eudora'], allyLanes: ['gold', 'mid'], laneManual: [true]};

        expect(moveToSecondSlot(draftOptions)).toEqual(createDraft({...draftOptions, myIndex: 1}));
    });

    it('moves no automatic lane', () => {
        const draftOptions = {allies: ['obsidia'], allyLanes: ['gold']};

        expect(moveToSecondSlot(draftOptions)).toEqual(createDraft({...draftOptions, myIndex: 1}));
    });

    it('keeps my lane when the marker is already on the slot', () => {
        expect(getMyLane(moveMarker({catalog, draft: createDraft(MY_GOLD_LANE), slotIndex: 0}))).toBe('gold');
    });
});

describe('resetDraft', () => {
    const draft = createDraft({
        allies: ['eudora', 'obsidia'],
        allyLanes: ['mid', 'gold'],
        laneManual: [true, true],
        enemies: ['granger'],
        bans: ['minotaur'],
        myIndex: 1,
        firstPickGroup: 'enemies',
        areBansEnded: true,
        laneOpponentId: 'granger',
    });

    it('keeps only my position with its lane', () => {
        expect(resetDraft({draft})).toEqual(
            createDraft({allyLanes: [null, 'gold'], laneManual: [false, true], myIndex: 1}),
        );
    });

    it('takes my lane to the given position', () => {
        expect(resetDraft({draft, myIndex: 0})).toEqual(createDraft(MY_GOLD_LANE));
    });

    it('sets the given lane', () => {
        expect(getMyLane(resetDraft({draft, myLane: 'roam'}))).toBe('roam');
    });

    it('removes my lane when the given lane is null', () => {
        expect(resetDraft({draft, myLane: null})).toEqual(createDraft({myIndex: 1}));
    });

    it('sets the given first-pick team', () => {
        expect(resetDraft({draft, firstPickGroup: 'allies'}).firstPickGroup).toBe('allies');
    });

    it('does not keep an automatic lane', () => {
        expect(resetDraft({draft: createDraft({allies: ['obsidia'], allyLanes: ['gold']})})).toEqual(createDraft());
    });
});
