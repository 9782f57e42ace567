import {useLocalization} from 'app/i18n';
import {useActions, useCatalog, useDraft} from 'app/store';
import {findLaneConflicts, findLaneFix} from 'core/draft';

function describeConflicts(conflicts, t) {
    const laneNames = conflicts.map(({lane}) => t(`lanes.${lane}`));

    return laneNames.length === 1
        ? t('conflict.oneLane', {lane: laneNames[0]})
        : t('conflict.severalLanes', {lanes: laneNames.join(', ')});
}

function describeFix(moves, draft, {t, getHeroName}) {
    const [{slotIndex, lane}] = moves;

    return moves.length === 1
        ? t('conflict.move', {hero: getHeroName(draft.allies[slotIndex]), lane: t(`lanes.${lane}`)})
        : t('conflict.fixAll');
}

/**
 * Returns the content of the conflict banner, or null without a conflict. `fixLabel` is null when no reassignment ends
 * the conflict; the banner then shows `hint` and opens the lane choice of the ally at `slotIndex`.
 */
export function useLaneConflict() {
    const localization = useLocalization();
    const {applyLaneFix} = useActions();
    const catalog = useCatalog();
    const draft = useDraft();
    const conflicts = findLaneConflicts(draft);
    if (conflicts.length === 0) {
        return null;
    }

    const {t, getHeroName, joinWords} = localization;
    const moves = findLaneFix({catalog, draft});
    const [{slotIndexes}] = conflicts;
    const heroNames = slotIndexes.map((slotIndex) => getHeroName(draft.allies[slotIndex]));

    return {
        title: describeConflicts(conflicts, t),
        fixLabel: moves.length === 0 ? null : describeFix(moves, draft, localization),
        applyFix: applyLaneFix,
        hint: t('conflict.hint', {heroes: joinWords(heroNames, 'or')}),
        slotIndex: slotIndexes.at(-1),
    };
}
