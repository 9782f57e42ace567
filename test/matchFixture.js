import {createPack, HERO_OPTIONS} from './factories';

/**
 * The player's Khufra counters Fanny and Layla, and is weak to Valir. Estes, a healer, is the likely lane opponent, and
 * Franco's crowd control puts Tough Boots under "Also consider".
 */
export const MATCH_DRAFT = {
    allies: ['khufra', 'miya', 'chou', 'kagura', 'ling'],
    allyLanes: ['roam', 'gold', 'exp', 'mid', 'jungle'],
    enemies: ['fanny', 'layla', 'valir', 'estes', 'franco'],
};

/** Each wording of the match-length sentence, with the win rates of Khufra that give it in `MATCH_DRAFT`. */
export const DURATION_SENTENCE_CASES = [
    ['Your team wins more short matches.', [60, 60, 50, 50, 50, 50]],
    ['Your team wins more long matches.', [50, 50, 50, 50, 60, 60]],
    ['The enemy wins more short matches.', [40, 40, 50, 50, 50, 50]],
    ['The enemy wins more long matches.', [50, 50, 50, 50, 40, 40]],
];

/** Builds the default pack with further options for some heroes. */
export function createPackWithOptions(optionsByHeroId) {
    return createPack({heroes: HERO_OPTIONS.map((hero) => ({...hero, ...optionsByHeroId[hero.id]}))});
}
