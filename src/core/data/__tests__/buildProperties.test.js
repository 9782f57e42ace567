import {assert, constantFrom, property, uniqueArray} from 'fast-check';
import {composeBuild} from 'core/build';
import {createCatalog, hasHeroTag} from 'core/content';
import pack from '../contentPack.json';

const RUN_OPTIONS = {seed: 1, numRuns: 40};

const catalog = createCatalog(pack);
const heroIdArbitrary = constantFrom(...pack.heroes.map((hero) => hero.id));
const teamArbitrary = uniqueArray(heroIdArbitrary, {minLength: 1, maxLength: 5});
const healerTeamArbitrary = teamArbitrary.filter((enemyIds) => enemyIds.some(isHealer));

function isHealer(heroId) {
    return hasHeroTag(catalog, heroId, 'healer');
}

function getItem(slot) {
    return catalog.itemsById.get(slot.itemId);
}

function countChangedSlots(slots, otherSlots) {
    return slots.filter((slot, index) => slot.itemId !== otherSlots[index].itemId).length;
}

function hasPenetration(slots) {
    return slots
        .map(getItem)
        .filter((item) => item.category !== 'movement')
        .some((item) => item.tags.includes('percentPenetration') || item.tags.includes('flatPenetration'));
}

/** Asserts `predicate` for every build against each random team. A failure lists the team and the failing builds. */
function assertEveryBuild(enemyIdsArbitrary, predicate) {
    const buildProperty = property(enemyIdsArbitrary, (enemyIds) => {
        const failingBuilds = pack.baseBuilds.filter((baseBuild) => {
            const build = composeBuild({catalog, heroId: baseBuild.heroId, lane: baseBuild.lane, enemyIds});

            return !predicate({build, baseBuild, enemyIds});
        });

        expect(failingBuilds.map(({heroId, lane}) => `${heroId}/${lane}`)).toEqual([]);
    });

    assert(buildProperty, RUN_OPTIONS);
}

it('holds six distinct items', () => {
    assertEveryBuild(teamArbitrary, ({build}) => new Set(build.items.map(getItem)).size === 6);
});

it('keeps the first two items', () => {
    assertEveryBuild(
        teamArbitrary,
        ({build, baseBuild}) => countChangedSlots(build.items.slice(0, 2), baseBuild.items) === 0,
    );
});

it('replaces at most two items', () => {
    assertEveryBuild(teamArbitrary, ({build, baseBuild}) => {
        const baseItems = baseBuild.items.map(getItem);

        return build.items.filter((slot) => !baseItems.includes(getItem(slot))).length <= 2;
    });
});

it('keeps the order of the items that counter no enemy', () => {
    assertEveryBuild(teamArbitrary, ({build, baseBuild}) => {
        const plainSlots = build.items.filter((slot) => slot.counteredEnemyIds.length === 0);
        const baseSlots = baseBuild.items.filter(({itemId}) => plainSlots.some((slot) => slot.itemId === itemId));

        return countChangedSlots(plainSlots, baseSlots) === 0;
    });
});

it('names an enemy for every replacement', () => {
    assertEveryBuild(teamArbitrary, ({build}) =>
        build.items.every((slot) => slot.replacedItemId === null || slot.counteredEnemyIds.length > 0),
    );
});

it('holds one pair of boots', () => {
    assertEveryBuild(
        teamArbitrary,
        ({build}) => build.items.filter((slot) => getItem(slot).category === 'movement').length === 1,
    );
});

it('repeats no unique passive', () => {
    assertEveryBuild(teamArbitrary, ({build}) => {
        const passives = build.items.flatMap((slot) => getItem(slot).uniquePassive ?? []);

        return new Set(passives).size === passives.length;
    });
});

it('never loses its only penetration', () => {
    assertEveryBuild(
        teamArbitrary,
        ({build, baseBuild}) => hasPenetration(build.items) || !hasPenetration(baseBuild.items),
    );
});

it('lists no held item under alsoConsider', () => {
    assertEveryBuild(teamArbitrary, ({build}) => {
        const heldItems = build.items.map(getItem);

        return build.alsoConsider.every((slot) => !heldItems.includes(getItem(slot)));
    });
});

it('holds exactly one anti-heal item against a healer', () => {
    assertEveryBuild(
        healerTeamArbitrary,
        ({build}) => build.items.filter((slot) => getItem(slot).tags.includes('antiHeal')).length === 1,
    );
});

it('buys the anti-heal item by position 4 against a healer', () => {
    assertEveryBuild(healerTeamArbitrary, ({build}) =>
        build.items.slice(0, 4).some((slot) => getItem(slot).tags.includes('antiHeal')),
    );
});

it('badges the anti-heal item for every healer', () => {
    assertEveryBuild(healerTeamArbitrary, ({build, enemyIds}) => {
        const antiHealSlot = build.items.find((slot) => getItem(slot).tags.includes('antiHeal'));

        return enemyIds.filter(isHealer).every((healerId) => antiHealSlot?.counteredEnemyIds.includes(healerId));
    });
});

it('holds the same items when the enemies are entered in reverse', () => {
    assertEveryBuild(teamArbitrary, ({build, enemyIds}) => {
        const {heroId, lane} = build;
        const reversedBuild = composeBuild({catalog, heroId, lane, enemyIds: [...enemyIds].reverse()});

        return countChangedSlots(build.items, reversedBuild.items) === 0;
    });
});
