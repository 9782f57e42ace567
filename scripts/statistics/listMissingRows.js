import {listCombinations} from './listCombinations';

// Older commits mark an announced hero only by its release date.
function isReleased(sourceHero) {
    return sourceHero.released ?? sourceHero.release !== 'TBA';
}

/** The statistics are updated daily and the hero list weekly, so a hero or a lane can appear in either first. */
function listSourceHeroes({heroes, evolution, statistics}) {
    const heroIds = new Set([...heroes.filter(isReleased).map((hero) => hero.slug), ...Object.keys(evolution.trends)]);

    return [...heroIds].map((id) => {
        const listedLanes = heroes.find((hero) => hero.slug === id)?.lanes ?? [];
        const lanes = new Set([...listedLanes, ...Object.keys(statistics.builds[id] ?? {})]);

        return {id, lanes: [...lanes].map((lane) => lane.toLowerCase())};
    });
}

function listMissingHeroRows({id, lanes}, {heroes}) {
    const hero = heroes.find((row) => row.id === id);
    if (!hero) {
        return [
            `hero "${id}": a row in heroes.csv, signature-reasons.csv and icons/heroes.csv, ` +
                `and one per lane (${lanes.join(', ')}) in builds.csv`,
        ];
    }

    return lanes
        .filter((lane) => !hero.lanes.includes(lane))
        .map((lane) => `lane "${lane}" of "${id}": the lane in heroes.csv, and a row in builds.csv`);
}

function listUnknownIds(ids, rows) {
    return [...new Set(ids)].filter((id) => !rows.some((row) => row.id === id));
}

function listMissingEquipmentRows(source, {builds, items, components, emblems, talents, spells}) {
    const combinations = builds.flatMap((build) => listCombinations(source, build));
    const kinds = [
        {kind: 'item', field: 'itemIds', rows: [...items, ...components], fileNames: 'items.csv, recipes.csv'},
        {kind: 'emblem', field: 'emblemId', rows: emblems, fileNames: 'emblems.csv'},
        {kind: 'talent', field: 'talentIds', rows: talents, fileNames: 'talents.csv'},
        {kind: 'spell', field: 'spellId', rows: spells, fileNames: 'spells.csv'},
    ];

    return kinds.flatMap(({kind, field, rows, fileNames}) => {
        const ids = combinations.flatMap((combination) => combination[field]);

        return listUnknownIds(ids, rows).map((id) => `${kind} "${id}": a row in ${fileNames} and icons/equipment.csv`);
    });
}

/**
 * Returns one line for each hero, lane, item, emblem, talent or spell that the source has and the curated tables lack.
 * An item counts once it is in a measured core, because the source's item list also holds removed items.
 */
export function listMissingRows(source, curatedTables) {
    return [
        ...listSourceHeroes(source).flatMap((sourceHero) => listMissingHeroRows(sourceHero, curatedTables)),
        ...listMissingEquipmentRows(source, curatedTables),
    ];
}
