import {listCombinations} from './listCombinations';

// Older commits mark an announced hero only by its release date.
function isReleased(sourceHero) {
    return sourceHero.released ?? sourceHero.release !== 'TBA';
}

// The statistics are updated daily and the hero list weekly, so a hero or a lane can appear in either first.
function listSourceHeroIds({heroes, evolution}) {
    return [...new Set([...heroes.filter(isReleased).map((hero) => hero.slug), ...Object.keys(evolution.trends)])];
}

/** Returns the lanes that the source lists for a hero, or has measured it in. */
export function listSourceLanes({heroes, statistics}, heroId) {
    const listedLanes = heroes.find((hero) => hero.slug === heroId)?.lanes ?? [];
    const measuredLanes = Object.keys(statistics.builds[heroId] ?? {});

    return [...new Set([...listedLanes, ...measuredLanes])].map((lane) => lane.toLowerCase());
}

function listMissingHeroRows(source, {heroes}, heroId) {
    const lanes = listSourceLanes(source, heroId);
    const hero = heroes.find((row) => row.id === heroId);
    if (!hero) {
        const buildRows = lanes.map((lane) => `builds.csv (${lane})`);

        return [[`hero "${heroId}"`, ['heroes.csv', ...buildRows, 'signature-reasons.csv', 'icons/heroes.csv']]];
    }

    return lanes
        .filter((lane) => !hero.lanes.includes(lane))
        .map((lane) => [`lane "${lane}" of "${heroId}"`, ['heroes.csv (column "lanes")', 'builds.csv']]);
}

function listUnknownIds(ids, rows) {
    return [...new Set(ids)].filter((id) => !rows.some((row) => row.id === id));
}

function listMissingEquipmentRows(combinations, {items, components, emblems, talents, spells}) {
    const kinds = [
        {kind: 'item', field: 'itemIds', rows: [...items, ...components], fileNames: ['items.csv', 'recipes.csv']},
        {kind: 'emblem', field: 'emblemId', rows: emblems, fileNames: ['emblems.csv']},
        {kind: 'talent', field: 'talentIds', rows: talents, fileNames: ['talents.csv']},
        {kind: 'spell', field: 'spellId', rows: spells, fileNames: ['spells.csv']},
    ];

    return kinds.flatMap(({kind, field, rows, fileNames}) => {
        const ids = combinations.flatMap((combination) => combination[field]);

        return listUnknownIds(ids, rows).map((id) => [`${kind} "${id}"`, [...fileNames, 'icons/equipment.csv']]);
    });
}

/**
 * Returns each hero, lane, item, emblem, talent or spell that only the source has, with the tables that need its row.
 * An item counts once it is in a measured core, because the source's item list also holds removed items.
 *
 * @returns {import('./formatSections').Entry[]}
 */
export function listMissingRows(source, curatedTables) {
    const heroIds = listSourceHeroIds(source);
    const combinations = heroIds.flatMap((heroId) =>
        listSourceLanes(source, heroId).flatMap((lane) => listCombinations(source, {heroId, lane})),
    );

    return [
        ...heroIds.flatMap((heroId) => listMissingHeroRows(source, curatedTables, heroId)),
        ...listMissingEquipmentRows(combinations, curatedTables),
    ];
}
