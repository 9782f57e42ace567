import {StyleSheet} from 'react-native';
import {Icon, IconLabel, Text, Touchable} from 'app/components';
import {DamageMixBar} from 'app/components/draft';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';

const BAR_WIDTH = 24;
/** Both icons, the bar, and the padding and gaps around them. */
const NON_TEXT_WIDTH = iconSizes.sm + iconSizes.md + BAR_WIDTH + 4 * spacing.xs;

/** The team's first gap, with its damage mix where `maxWidth` allows. */
export function TeamCheckChip({teamCheck, maxWidth, onPress}) {
    const {t} = useLocalization();
    const measureText = useTextMeasure();
    const {physicalPercent, gaps} = teamCheck;
    const {icon, color, shortTitle} = gaps[0] ?? {
        icon: 'check-circle',
        color: 'positive',
        shortTitle: t('teamCheck.noGaps.title'),
    };
    const damageLabel = t('teamCheck.physicalShare', {percent: physicalPercent});
    const fullWidth = NON_TEXT_WIDTH + measureText(shortTitle, 'caption') + measureText(damageLabel, 'caption');

    return (
        <Touchable
            aria-label={`${t('teamCheck.title')}, ${shortTitle}, ${damageLabel}`}
            onPress={onPress}
            style={[layout.tightRow, styles.chip]}>
            <IconLabel icon={icon} color={color} label={shortTitle} />
            {fullWidth <= maxWidth && (
                <>
                    <DamageMixBar physicalPercent={physicalPercent} style={styles.bar} />
                    <Text variant="caption" color="secondary">
                        {damageLabel}
                    </Text>
                </>
            )}
            <Icon name="chevron-right" size={iconSizes.md} style={styles.arrow} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {minHeight: 22, paddingLeft: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.chip},
    bar: {width: BAR_WIDTH},
    arrow: {marginLeft: -spacing.xs},
});
