import {createCatalog} from 'core/content';
import {compareTeamDurations, summarizeHeroDurations} from 'core/match';
import {createDraft, createPack, createVersion1Pack} from 'test/factories';

const EVEN_RATES = [50, 50, 50, 50, 50, 50];

function createRatesCatalog(winRatesByHeroId) {
    const pack = createPack();
    const heroMeta = pack.heroMeta.map((meta) => ({...meta, winRatesByDuration: winRatesByHeroId[meta.heroId]}));

    return createCatalog({...pack, heroMeta});
}

describe('compareTeamDurations', () => {
    function findAdvantage(allyRates, enemyRates) {
        const catalog = createRatesCatalog({miya: allyRates, layla: enemyRates});

        return compareTeamDurations({catalog, draft: createDraft({allies: ['miya'], enemies: ['layla']})}).advantage;
    }

    it('averages the heroes of a team in each bucket', () => {
        const catalog = createRatesCatalog({miya: [44, 46, 48, 52, 54, 56], chou: EVEN_RATES, layla: EVEN_RATES});
        const draft = createDraft({allies: ['miya', 'chou'], enemies: ['layla']});

        expect(compareTeamDurations({catalog, draft}).allies).toEqual({
            heroCount: 2,
            winRates: [47, 48, 49, 51, 52, 53],
        });
    });

    it('leaves a hero without win rates out of the mean', () => {
        const catalog = createRatesCatalog({miya: [44, 46, 48, 52, 54, 56], layla: EVEN_RATES});
        const draft = createDraft({allies: ['miya', 'chou'], enemies: ['layla']});

        expect(compareTeamDurations({catalog, draft}).allies).toEqual({
            heroCount: 1,
            winRates: [44, 46, 48, 52, 54, 56],
        });
    });

    it.each([
        ['ally', {layla: EVEN_RATES}],
        ['enemy', {miya: EVEN_RATES}],
    ])('returns null when no %s has win rates', (_, winRatesByHeroId) => {
        const catalog = createRatesCatalog(winRatesByHeroId);

        expect(compareTeamDurations({catalog, draft: createDraft({allies: ['miya'], enemies: ['layla']})})).toBeNull();
    });

    it.each([
        ['allies', 'short', [53, 53, 50, 50, 48, 48]],
        ['allies', 'long', [48, 48, 50, 50, 53, 53]],
        ['enemies', 'short', [47, 47, 50, 50, 52, 52]],
        ['enemies', 'long', [52, 52, 50, 50, 47, 47]],
    ])('names the larger difference: %s in %s matches', (slotGroup, matchLength, allyRates) => {
        expect(findAdvantage(allyRates, EVEN_RATES)).toEqual({slotGroup, matchLength});
    });

    it('names short matches on a tie', () => {
        expect(findAdvantage([48, 48, 50, 50, 52, 52], EVEN_RATES).matchLength).toBe('short');
    });

    it('takes the mean of two buckets at each end', () => {
        expect(findAdvantage([54, 50, 50, 50, 54, 51], EVEN_RATES).matchLength).toBe('long');
    });

    it('ignores the middle buckets', () => {
        expect(findAdvantage([50, 50, 60, 60, 50, 50], EVEN_RATES)).toBeNull();
    });

    it('counts a difference of exactly one point despite rounding error', () => {
        expect(findAdvantage([50.3, 50.4, 50, 50, 50, 50], [49.1, 49.6, 50, 50, 50, 50])).toEqual({
            slotGroup: 'allies',
            matchLength: 'short',
        });
    });

    it('finds no advantage under one point', () => {
        expect(findAdvantage([51, 50.9, 50, 50, 49.1, 49], EVEN_RATES)).toBeNull();
    });
});

describe('summarizeHeroDurations', () => {
    function summarizeRates(winRates) {
        return summarizeHeroDurations({catalog: createRatesCatalog({miya: winRates}), heroId: 'miya'});
    }

    it('returns the win rates with the start of each bucket', () => {
        expect(summarizeRates([44, 46, 48, 52, 54, 56])).toMatchObject({
            startMinutes: [10, 12, 14, 16, 18, 20],
            winRates: [44, 46, 48, 52, 54, 56],
        });
    });

    it.each([
        ['short', [52, 52, 50, 50, 50, 50]],
        ['long', [50, 50, 50, 50, 52, 52]],
    ])('names %s matches at two points between the ends', (betterLength, winRates) => {
        expect(summarizeRates(winRates).betterLength).toBe(betterLength);
    });

    it('names no length under two points between the ends', () => {
        expect(summarizeRates([52, 51.9, 50, 50, 50, 50]).betterLength).toBeNull();
    });

    it('returns null on a 1.0.0 pack', () => {
        expect(summarizeHeroDurations({catalog: createCatalog(createVersion1Pack()), heroId: 'miya'})).toBeNull();
    });
});
