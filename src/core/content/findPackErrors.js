import {RANK_BANDS, TALENT_TIERS} from './constants';
import {validateContentPack} from './generated/packValidator';

function collectIds(records = []) {
    return new Set(records.map((record) => record.id));
}

function findDuplicateErrors(pack) {
    const getId = (record) => record.id;
    const keyGettersByArray = {
        heroes: getId,
        items: getId,
        itemComponents: getId,
        emblems: getId,
        talents: getId,
        spells: getId,
        baseBuilds: (build) => `${build.heroId}/${build.lane}`,
        heroMeta: (meta) => meta.heroId,
        tierRows: (tierRow) => `${tierRow.heroId}/${tierRow.rankBand}`,
    };
    const errors = [];

    Object.entries(keyGettersByArray).forEach(([arrayName, getKey]) => {
        const seenKeys = new Set();
        pack[arrayName]?.map(getKey).forEach((key) => {
            if (seenKeys.has(key)) {
                errors.push(`${arrayName}: duplicate entry "${key}"`);
            }
            seenKeys.add(key);
        });
    });

    return errors;
}

function findReferenceErrors(pack) {
    const {baseBuilds, counterRules, heroMeta, itemComponents = [], items, tierRows} = pack;
    const heroIds = collectIds(pack.heroes);
    const itemIds = collectIds(items);
    const componentIds = collectIds(itemComponents);
    const emblemIds = collectIds(pack.emblems);
    const talentIds = collectIds(pack.talents);
    const spellIds = collectIds(pack.spells);

    // Each entry is a field, the ids that it may hold, and its values. An absent optional field gives undefined.
    const references = [
        ['jungleSpellId', spellIds, [pack.jungleSpellId]],
        ['defaultSpellId', spellIds, [pack.defaultSpellId]],
        ['items.componentIds', componentIds, items.flatMap((item) => item.componentIds)],
        ['itemComponents.componentIds', componentIds, itemComponents.flatMap((component) => component.componentIds)],
        ['baseBuilds.heroId', heroIds, baseBuilds.map((build) => build.heroId)],
        ['baseBuilds.emblemId', emblemIds, baseBuilds.map((build) => build.emblemId)],
        ['baseBuilds.talentIds', talentIds, baseBuilds.flatMap((build) => build.talentIds)],
        ['baseBuilds.spellId', spellIds, baseBuilds.map((build) => build.spellId)],
        ['baseBuilds.secondSpellId', spellIds, baseBuilds.map((build) => build.secondSpellId)],
        ['baseBuilds.blessingId', itemIds, baseBuilds.map((build) => build.blessingId)],
        ['baseBuilds.items.itemId', itemIds, baseBuilds.flatMap((build) => build.items).map((item) => item.itemId)],
        ['counterRules.itemId', itemIds, counterRules.map((rule) => rule.itemId)],
        ['heroMeta.heroId', heroIds, heroMeta.map((meta) => meta.heroId)],
        ['heroMeta.counters', heroIds, heroMeta.flatMap((meta) => meta.counters)],
        ['heroMeta.counterPoints', heroIds, heroMeta.flatMap((meta) => Object.keys(meta.counterPoints ?? {}))],
        ['heroMeta.synergies', heroIds, heroMeta.flatMap((meta) => meta.synergies)],
        ['tierRows.heroId', heroIds, tierRows.map((tierRow) => tierRow.heroId)],
    ];

    return references.flatMap(([field, knownIds, ids]) =>
        ids.filter((id) => id !== undefined && !knownIds.has(id)).map((id) => `${field}: unknown id "${id}"`),
    );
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

function findTalentTierErrors({talents = [], baseBuilds}) {
    const tiersByTalentId = new Map(talents.map((talent) => [talent.id, talent.tier]));
    const isMisplaced = (talentId, index) =>
        tiersByTalentId.has(talentId) && tiersByTalentId.get(talentId) !== TALENT_TIERS[index];

    return baseBuilds
        .filter((build) => build.talentIds?.some(isMisplaced))
        .map((build) => `baseBuilds.talentIds: "${build.heroId}/${build.lane}" is not in tier order`);
}

function findDurationErrors({durationStartMinutes = [], heroMeta}) {
    const rangeCount = durationStartMinutes.length;

    return heroMeta
        .filter((meta) => meta.winRatesByDuration && meta.winRatesByDuration.length !== rangeCount)
        .map((meta) => `heroMeta.winRatesByDuration: hero "${meta.heroId}" does not have ${rangeCount} rates`);
}

/**
 * Checks a parsed pack: schema, unique ids, references, the rows that every hero needs, and fields that must agree.
 *
 * @param {unknown} pack
 * @returns {string[]} One message per fault; empty for a valid pack.
 */
export function findPackErrors(pack) {
    if (!validateContentPack(pack)) {
        return validateContentPack.errors.map((error) => `pack${error.instancePath}: ${error.message}`);
    }

    return [
        ...findDuplicateErrors(pack),
        ...findReferenceErrors(pack),
        ...findCoverageErrors(pack),
        ...findTalentTierErrors(pack),
        ...findDurationErrors(pack),
    ];
}
