import {Badge} from 'app/components';
import {useLocalization} from 'app/i18n';

/** Names the enemies that `item` counters, if any: in gold for a replacement, otherwise in an outline. */
export function BuildItemBadge({item}) {
    const {t, joinHeroNames} = useLocalization();
    const {counteredEnemyIds = [], replacedItemId} = item;
    if (counteredEnemyIds.length === 0) {
        return null;
    }

    return (
        <Badge
            variant={replacedItemId ? 'accent' : 'outline'}
            icon="lightning-bolt"
            label={t('build.counter', {heroes: joinHeroNames(counteredEnemyIds)})}
        />
    );
}
