import {clearSlot, removeUnknownHeroes, setHero, setLaneOpponent} from 'core/draft';
import {createDraft, createTestCatalog} from 'test/factories';

const catalog = createTestCatalog();
const draft = createDraft({enemies: ['miya', 'ling'], laneOpponentId: 'ling'});

it('records an enemy as the lane opponent', () => {
    expect(setLaneOpponent({draft, heroId: 'miya'}).laneOpponentId).toBe('miya');
});

it('records no hero that is not an enemy', () => {
    expect(setLaneOpponent({draft, heroId: 'chou'}).laneOpponentId).toBeUndefined();
});

it('ends the choice when that enemy is cleared', () => {
    expect(clearSlot({catalog, draft, slotGroup: 'enemies', slotIndex: 1}).laneOpponentId).toBeUndefined();
});

it('ends the choice when that enemy is replaced', () => {
    expect(
        setHero({catalog, draft, slotGroup: 'enemies', slotIndex: 1, heroId: 'fanny'}).laneOpponentId,
    ).toBeUndefined();
});

it('ends the choice when a pack drops that enemy', () => {
    const outdatedDraft = createDraft({enemies: ['dropped'], laneOpponentId: 'dropped'});

    expect(removeUnknownHeroes({catalog, draft: outdatedDraft}).laneOpponentId).toBeUndefined();
});

it('keeps the choice when another enemy is cleared', () => {
    expect(clearSlot({catalog, draft, slotGroup: 'enemies', slotIndex: 0}).laneOpponentId).toBe('ling');
});
