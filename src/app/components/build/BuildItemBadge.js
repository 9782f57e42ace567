import {StyleSheet} from 'react-native';
import {Badge, IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';
import {CORE_ITEM_COUNT} from 'core/build';

/** The Counter badge of a counter item, the Core label of a core item, or nothing. */
export function BuildItemBadge({item, itemIndex}) {
    const {t, joinHeroNames} = useLocalization();

    if (item.counteredEnemyIds.length > 0) {
        return (
            <Badge
                variant="accent"
                icon="lightning-bolt"
                label={t('build.counter', {heroes: joinHeroNames(item.counteredEnemyIds)})}
            />
        );
    }

    return itemIndex < CORE_ITEM_COUNT ? (
        <IconLabel icon="lock" label={t('build.core')} variant="overline" style={styles.coreLabel} />
    ) : null;
}

const styles = StyleSheet.create({
    coreLabel: {flexShrink: 0},
});
