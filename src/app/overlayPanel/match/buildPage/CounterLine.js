import {StyleSheet, View} from 'react-native';
import {Icon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, radius, spacing} from 'app/theme';
import {FittedText} from '../../FittedText';
import {abbreviateNames} from './abbreviateNames';

/** The enemies that `item` counters: a gold badge for a replacement, and plain text for a base item. */
export function CounterLine({item, width}) {
    const {t, getHeroName} = useLocalization();
    const isReplacement = item.replacedItemId !== null;
    const enemyLists = abbreviateNames(item.counteredEnemyIds.map(getHeroName));
    const paddingWidth = isReplacement ? spacing.xxs + spacing.xs : 0;

    return (
        <View style={[styles.line, isReplacement && styles.badge]}>
            <Icon name="lightning-bolt" size={iconSizes.xs} color={isReplacement ? 'onAccent' : 'accent'} />
            <FittedText
                texts={enemyLists.map((heroes) => t('build.counter', {heroes}))}
                variants={[isReplacement ? 'label' : 'caption', 'micro']}
                width={width - paddingWidth - iconSizes.xs - spacing.xxs}
                color={isReplacement ? 'onAccent' : 'secondary'}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.xxs, maxWidth: '100%'},
    badge: {
        paddingLeft: spacing.xxs,
        paddingRight: spacing.xs,
        borderRadius: radius.chip,
        backgroundColor: colors.accent,
    },
});
