import {createEmptyDraft} from 'core/draft';
import {LIKELY_TILE_COUNT, rankLikelyHeroes} from 'core/search';

/** @import {Catalog, Hero, Lane, RankBand} from 'core/content' */
/** @import {DraftState, Slot} from 'core/draft' */

/**
 * Returns the heroes of the picker's tiles for `slot`. A pick's tiles are free heroes. A ban's tiles ignore the draft,
 * so they keep their positions and include heroes that are already entered.
 *
 * @param {{catalog: Catalog, draft: DraftState, rankBand: RankBand, slot: Slot, myHeroes?: Map<string, Lane[]>}} options
 * @returns {Hero[]}
 */
export function listTileHeroes({catalog, draft, rankBand, slot, myHeroes}) {
    const rankedDraft = slot.slotGroup === 'bans' ? createEmptyDraft() : draft;

    return rankLikelyHeroes({catalog, draft: rankedDraft, rankBand, myHeroes, ...slot}).slice(0, LIKELY_TILE_COUNT);
}
