import {composeBuild, listItemsAgainstHero} from 'core/build';
import {createCatalog, hasHeroTag} from 'core/content';
import {findMainEnemyThreat} from 'core/suggestions';
import {createDraft} from 'test/factories';
import pack from '../contentPack.json';

const DAMAGE_ROLES = ['fighter', 'assassin', 'mage', 'marksman'];
const HEALING_SUPPORT_IDS = ['angela', 'estes', 'floryn', 'kalea', 'minotaur', 'rafaela'];

const catalog = createCatalog(pack);
const replacingTags = [...new Set(pack.counterRules.filter((rule) => !rule.isAdvisory).map((rule) => rule.enemyTag))];

function composeItems(heroId, lane, enemyIds) {
    return composeBuild({catalog, heroId, lane, enemyIds}).items;
}

function composeItemIds(heroId, lane, enemyIds) {
    return composeItems(heroId, lane, enemyIds).map((item) => item.itemId);
}

describe('hero tags', () => {
    it.each(replacingTags)('give %s to at most a fifth of the heroes', (tag) => {
        const taggedCount = pack.heroes.filter((hero) => hasHeroTag(catalog, hero.id, tag)).length;

        expect(taggedCount / pack.heroes.length).toBeLessThanOrEqual(0.2);
    });

    it('give every damage hero a counter item', () => {
        const unmatchedHeroIds = pack.heroes
            .filter((hero) => hero.roles.some((role) => DAMAGE_ROLES.includes(role)))
            .map((hero) => hero.id)
            .filter((heroId) => listItemsAgainstHero({catalog, heroId}).length === 0);

        expect(unmatchedHeroIds).toEqual([]);
    });

    it.each(['granger', 'beatrix', 'brody', 'clint'])('make a tank buy armor against %s', (enemyId) => {
        expect(composeItemIds('tigreal', 'roam', [enemyId])).toContain('antique-cuirass');
    });
});

it.each([
    'selfHealer',
    'shielder',
    'burstMage',
    'sustainedMagic',
    'physicalBurst',
    'rangedBurst',
    'attackSpeed',
    'crit',
    'crowdControl',
])('has a %s rule for every archetype', (tag) => {
    const coveredArchetypes = pack.counterRules
        .filter((rule) => rule.enemyTag === tag)
        .flatMap((rule) => rule.archetypes);
    const buildArchetypes = pack.baseBuilds.map((build) => build.archetype);

    expect(buildArchetypes.filter((archetype) => !coveredArchetypes.includes(archetype))).toEqual([]);
});

describe('buy order', () => {
    it('gives Karrie her anti-heal fourth against Estes', () => {
        expect(composeItemIds('karrie', 'gold', ['estes'])[3]).toBe('sea-halberd');
    });

    it("gives a tank its magic defense fourth against Eudora's burst", () => {
        expect(composeItemIds('khufra', 'roam', ['eudora'])[3]).toBe('athenas-shield');
    });

    it("keeps a fighter's measured core ahead of two defense counters", () => {
        expect(composeItemIds('martis', 'jungle', ['dyrroth', 'yve'])[3]).toBe('war-axe');
    });
});

describe('an enemy that is no team healer', () => {
    function listBuildsReplacedForAntiHeal(heroIds) {
        const enemyIds = pack.heroMeta
            .filter(({tags}) => !tags.includes('healer') && (tags.includes('selfHealer') || tags.includes('shielder')))
            .map((meta) => meta.heroId);
        const isAntiHealReplacement = ({itemId, replacedItemId}) =>
            replacedItemId !== null && catalog.itemsById.get(itemId).tags.includes('antiHeal');

        return heroIds
            .flatMap((heroId) => catalog.buildsByHeroId.get(heroId))
            .flatMap(({heroId, lane}) =>
                enemyIds
                    .filter((enemyId) => composeItems(heroId, lane, [enemyId]).some(isAntiHealReplacement))
                    .map((enemyId) => `${heroId}/${lane} against ${enemyId}`),
            );
    }

    it('leaves Fanny her Blade of Despair against Minotaur', () => {
        expect(composeItemIds('fanny', 'jungle', ['minotaur'])).toContain('blade-of-despair');
    });

    it("replaces none of Estes's items against Alucard", () => {
        expect(composeItems('estes', 'roam', ['alucard']).filter((item) => item.replacedItemId !== null)).toEqual([]);
    });

    it('is no main threat as a lone Yu Zhong', () => {
        expect(findMainEnemyThreat({catalog, draft: createDraft({enemies: ['yu-zhong']})})).toBeNull();
    });

    it('costs no assassin an item for anti-heal', () => {
        const assassinIds = pack.heroes.filter((hero) => hero.roles.includes('assassin')).map((hero) => hero.id);

        expect(listBuildsReplacedForAntiHeal(assassinIds)).toEqual([]);
    });

    it('costs no healing support an item for anti-heal', () => {
        expect(listBuildsReplacedForAntiHeal(HEALING_SUPPORT_IDS)).toEqual([]);
    });

    it('still gives a fighter anti-heal against Yu Zhong', () => {
        expect(composeItemIds('terizla', 'exp', ['yu-zhong'])).toContain('dominance-ice');
    });
});

it("replaces a tank's magic defense against a team without magic damage", () => {
    expect(composeItemIds('tigreal', 'roam', ['lancelot', 'claude'])).not.toContain('athenas-shield');
});

it('offers a support no damage item against tanks', () => {
    const {alsoConsider} = composeBuild({catalog, heroId: 'estes', lane: 'roam', enemyIds: ['tigreal', 'hylos']});

    expect(alsoConsider.map((item) => item.itemId)).toEqual(['tough-boots']);
});
