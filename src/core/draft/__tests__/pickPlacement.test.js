import {composeBuild} from 'core/build';
import {addPick, findPickPlacement, setHero} from 'core/draft';
import {createDraft, createTestCatalog, HERO_OPTIONS} from 'test/factories';

const catalog = createTestCatalog({heroes: [...HERO_OPTIONS, {id: 'diggie', lanes: ['roam']}]});
const myHeroes = new Map([['chou', ['exp', 'roam', 'jungle']]]);

/** Returns a draft whose ally slots are empty and have the manual lanes `allyLanes`. */
function createDraftWithLanes(allyLanes, overrides) {
    return createDraft({allyLanes, laneManual: allyLanes.map((lane) => lane !== null), ...overrides});
}

function findChouPlacement(draft, options) {
    return findPickPlacement({catalog, draft, heroId: 'chou', ...options});
}

describe('the slot', () => {
    it('is the next empty one without a lane, filter or star', () => {
        const draft = createDraft({allies: ['miya'], allyLanes: ['gold'], myIndex: 3});

        expect(findChouPlacement(draft).slotIndex).toBe(1);
    });

    it('is mine under the filter of my lane', () => {
        const draft = createDraftWithLanes(['roam', null, 'roam'], {myIndex: 2});

        expect(findChouPlacement(draft, {lane: 'roam'}).slotIndex).toBe(2);
    });

    it('is mine for a starred hero when I have no lane', () => {
        expect(findChouPlacement(createDraftWithLanes(['exp'], {myIndex: 3}), {myHeroes}).slotIndex).toBe(3);
    });

    it('is not mine for a starred hero under the filter of another lane', () => {
        expect(findChouPlacement(createDraftWithLanes(['gold']), {lane: 'roam', myHeroes}).slotIndex).toBe(1);
    });

    it('is not mine for a starred hero once I have a hero', () => {
        expect(findChouPlacement(createDraft({allies: ['miya'], allyLanes: ['gold']}), {myHeroes}).slotIndex).toBe(1);
    });

    it('is the one with the lane of the filter', () => {
        expect(findChouPlacement(createDraftWithLanes([null, 'exp', 'roam']), {lane: 'roam'}).slotIndex).toBe(2);
    });

    it('is one with a lane that the hero plays, without a filter', () => {
        expect(findChouPlacement(createDraftWithLanes([null, 'mid', 'roam'])).slotIndex).toBe(2);
    });

    it('is one with a prepared lane of the hero', () => {
        expect(findChouPlacement(createDraftWithLanes(['gold', null, 'jungle']), {myHeroes}).slotIndex).toBe(2);
    });

    it('is the next one without a lane when no lane matches', () => {
        expect(findChouPlacement(createDraftWithLanes(['mid', 'gold'])).slotIndex).toBe(2);
    });

    it('is the next one when every empty slot has another lane', () => {
        const draft = createDraftWithLanes(['gold', 'mid', 'mid', 'jungle', 'gold'], {allies: ['miya']});

        expect(findChouPlacement(draft).slotIndex).toBe(1);
    });
});

describe('the lane', () => {
    it('is the automatic one without a filter', () => {
        expect(findChouPlacement(createDraft({allies: ['terizla'], allyLanes: ['exp']})).lane).toBe('roam');
    });

    it('is that of the filter on a slot without a lane', () => {
        expect(findChouPlacement(createDraft(), {lane: 'roam'}).lane).toBe('roam');
    });

    it('stays manual under the filter of another lane', () => {
        const draft = createDraftWithLanes(['mid', 'mid', 'mid', 'mid', 'mid']);

        expect(findChouPlacement(draft, {lane: 'roam'}).lane).toBe('mid');
    });
});

describe('the filled lane', () => {
    it('is the lane that the hero gets', () => {
        expect(findChouPlacement(createDraftWithLanes([null, 'roam'])).filledLane).toBe('roam');
    });

    it('can be a prepared lane', () => {
        expect(findChouPlacement(createDraft(), {lane: 'jungle', myHeroes}).filledLane).toBe('jungle');
    });

    it('is null when the hero does not play the lane that it gets', () => {
        expect(findChouPlacement(createDraftWithLanes(['mid', 'mid', 'mid', 'mid', 'mid'])).filledLane).toBeNull();
    });

    it('is null when an ally already has the lane', () => {
        const draft = createDraft({allies: ['terizla'], allyLanes: ['exp']});

        expect(findChouPlacement(draft, {lane: 'exp'}).filledLane).toBeNull();
    });
});

describe('addPick', () => {
    it('puts a roamer in the Roam slot of a team whose lanes are all set', () => {
        const draft = createDraft({
            allies: ['miya'],
            allyLanes: ['gold', 'jungle', 'mid', 'exp', 'roam'],
            laneManual: [false, true, true, true, true],
        });

        expect(addPick({catalog, draft, heroId: 'diggie'}).allies).toEqual(['miya', null, null, null, 'diggie']);
    });

    it('makes the lane of the filter manual where it differs from the automatic lane', () => {
        expect(addPick({catalog, draft: createDraft(), heroId: 'chou', lane: 'roam'})).toEqual(
            createDraft({allies: ['chou'], allyLanes: ['roam'], laneManual: [true]}),
        );
    });

    it('never takes a prepared lane as the automatic lane', () => {
        const draft = createDraft({allies: [null, 'terizla', 'franco'], allyLanes: [null, 'exp', 'roam']});

        expect(addPick({catalog, draft, heroId: 'chou', myHeroes}).allyLanes[0]).toBe('exp');
    });

    it('lets the replacement of a hero picked under a filter take its own build', () => {
        const draft = addPick({catalog, draft: createDraft(), heroId: 'diggie', lane: 'roam'});

        const {allyLanes} = setHero({catalog, draft, slotGroup: 'allies', slotIndex: 0, heroId: 'fanny'});

        expect(
            composeBuild({catalog, heroId: 'fanny', lane: allyLanes[0], enemyIds: [], preparations: []}),
        ).toMatchObject({lane: 'jungle', spellId: 'retribution'});
    });

    it.each([
        ['a full team', {allies: ['miya', 'terizla', 'kagura', 'ling', 'franco']}, 'chou'],
        ['a banned hero', {bans: ['chou']}, 'chou'],
        ['an unknown hero', {}, 'dropped'],
    ])('changes nothing for %s', (_, draftOptions, heroId) => {
        const draft = createDraft(draftOptions);

        expect(addPick({catalog, draft, heroId, lane: 'roam'})).toBe(draft);
    });
});
