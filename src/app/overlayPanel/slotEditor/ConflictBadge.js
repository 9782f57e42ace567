import {Badge} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {useLocalization} from 'app/i18n';
import {useDraft} from 'app/store';
import {iconSizes, spacing} from 'app/theme';
import {listConflictingAllyIds} from 'core/draft';

/** The width of a Badge without its label. */
const BADGE_INSET = iconSizes.sm + 3 * spacing.xs;

/** Names the allies that share this ally's lane, or only the lane where they exceed `width` dp. */
export function ConflictBadge({slotIndex, width}) {
    const {t, joinHeroNames} = useLocalization();
    const draft = useDraft();
    const fitText = useTextFit();
    const conflictingIds = listConflictingAllyIds(draft, slotIndex);
    if (conflictingIds.length === 0) {
        return null;
    }
    const lane = t(`lanes.${draft.allyLanes[slotIndex]}`);
    const {text} = fitText({
        texts: [t('conflict.sharesLane', {lane, heroes: joinHeroNames(conflictingIds)}), t('conflict.oneLane', {lane})],
        variants: ['label'],
        width: width - BADGE_INSET,
    });

    return <Badge variant="conflict" icon="alert" label={text} />;
}
