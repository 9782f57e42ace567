import {TALENT_TIERS} from 'core/content';
import {convertToKebabCase} from '../content/convertCase';

const SOURCE_LANES = {gold: 'Gold', exp: 'Exp', mid: 'Mid', jungle: 'Jungle', roam: 'Roam'};

/** Our id for each name that the source spells differently. */
const ID_ALIASES = new Map([
    ['all', 'common'],
    ['weapons-master', 'weapon-master'],
    ['valkyries-shield', 'athenas-shield'],
    ['magic-shoes', 'magic-boots'],
    ['demon-shoes', 'demon-boots'],
]);

function convertNameToId(name) {
    const id = convertToKebabCase(name);

    return ID_ALIASES.get(id) ?? id;
}

function isComplete({emblem, talents, spell, pickRate}) {
    return talents.length === TALENT_TIERS.length && [emblem, ...talents, spell, pickRate].every(Boolean);
}

/**
 * Returns the complete combinations that the source measured for a build across all ranks, most played first.
 *
 * @returns {{emblemId: string, talentIds: string[], spellId: string, itemIds: string[], share: number}[]}
 */
export function listCombinations(source, {heroId, lane}) {
    const combinations = source.statistics.builds[heroId]?.[SOURCE_LANES[lane]]?.all ?? [];

    return combinations
        .filter(isComplete)
        .map(({emblem, talents, spell, items, pickRate}) => ({
            emblemId: convertNameToId(emblem),
            talentIds: talents.map(convertNameToId),
            spellId: convertNameToId(spell),
            itemIds: items.map(convertNameToId),
            share: pickRate,
        }))
        .sort((first, second) => second.share - first.share);
}
