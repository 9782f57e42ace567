import {RANK_BANDS} from './constants';
import {validateContentPack} from './generated/packValidator';

function collectIds(records) {
    return new Set(records.map((record) => record.id));
}

function findDuplicateErrors(pack) {
    const getId = (record) => record.id;
    const keyGettersByArray = {
        heroes: getId,
        items: getId,
        emblems: getId,
        spells: getId,
        baseBuilds: (build) => `${build.heroId}/${build.lane}`,
        heroMeta: (meta) => meta.heroId,
        tierRows: (tierRow) => `${tierRow.heroId}/${tierRow.rankBand}`,
    };
    const errors = [];

    Object.entries(keyGettersByArray).forEach(([arrayName, getKey]) => {
        const seenKeys = new Set();
        pack[arrayName].map(getKey).forEach((key) => {
            if (seenKeys.has(key)) {
                errors.push(`${arrayName}: duplicate entry "${key}"`);
            }
            seenKeys.add(key);
        });
    });

    return errors;
}

function findReferenceErrors(pack) {
    const heroIds = collectIds(pack.heroes);
    const itemIds = collectIds(pack.items);
    const emblemIds = collectIds(pack.emblems);
    const spellIds = collectIds(pack.spells);
    const errors = [];

    function checkReference(field, id, knownIds) {
        if (!knownIds.has(id)) {
            errors.push(`${field}: unknown id "${id}"`);
        }
    }

    checkReference('jungleSpellId', pack.jungleSpellId, spellIds);
    checkReference('defaultSpellId', pack.defaultSpellId, spellIds);
    pack.baseBuilds.forEach((build) => {
        checkReference('baseBuilds.heroId', build.heroId, heroIds);
        checkReference('baseBuilds.emblemId', build.emblemId, emblemIds);
        checkReference('baseBuilds.spellId', build.spellId, spellIds);
        build.items.forEach(({itemId}) => checkReference('baseBuilds.items.itemId', itemId, itemIds));
        if (build.blessingId !== undefined) {
            checkReference('baseBuilds.blessingId', build.blessingId, itemIds);
        }
    });
    pack.counterRules.forEach((rule) => checkReference('counterRules.itemId', rule.itemId, itemIds));
    pack.heroMeta.forEach((meta) => {
        checkReference('heroMeta.heroId', meta.heroId, heroIds);
        meta.counters.forEach((heroId) => checkReference('heroMeta.counters', heroId, heroIds));
        meta.synergies.forEach((heroId) => checkReference('heroMeta.synergies', heroId, heroIds));
    });
    pack.tierRows.forEach((tierRow) => checkReference('tierRows.heroId', tierRow.heroId, heroIds));

    return errors;
}

function findCoverageErrors(pack) {
    const buildKeys = new Set(pack.baseBuilds.map((build) => `${build.heroId}/${build.lane}`));
    const tierRowKeys = new Set(pack.tierRows.map((tierRow) => `${tierRow.heroId}/${tierRow.rankBand}`));
    const metaHeroIds = new Set(pack.heroMeta.map((meta) => meta.heroId));
    const errors = [];

    pack.heroes.forEach((hero) => {
        if (!buildKeys.has(`${hero.id}/${hero.lanes[0]}`)) {
            errors.push(`baseBuilds: hero "${hero.id}" has no build for its first lane "${hero.lanes[0]}"`);
        }
        if (!metaHeroIds.has(hero.id)) {
            errors.push(`heroMeta: hero "${hero.id}" has no entry`);
        }
        RANK_BANDS.filter((rankBand) => !tierRowKeys.has(`${hero.id}/${rankBand}`)).forEach((rankBand) => {
            errors.push(`tierRows: hero "${hero.id}" has no row for rank band "${rankBand}"`);
        });
    });

    return errors;
}

/**
 * Checks a parsed pack: schema, unique ids, references, and the rows that every hero needs.
 *
 * @param {unknown} pack
 * @returns {string[]} One message a fault; empty for a valid pack.
 */
export function findPackErrors(pack) {
    if (!validateContentPack(pack)) {
        return validateContentPack.errors.map((error) => `pack${error.instancePath}: ${error.message}`);
    }

    return [...findDuplicateErrors(pack), ...findReferenceErrors(pack), ...findCoverageErrors(pack)];
}
