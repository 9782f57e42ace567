import {StyleSheet, View} from 'react-native';
import {colors, iconSizes, layout, radius, sizes, spacing} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A row of exclusive choices. Each of `segments` is `{value, icon?, title, subtitle?}`. */
export function SegmentPicker({segments, selectedValue, onSelect, style, ...groupProps}) {
    return (
        <View role="radiogroup" style={[styles.picker, style]} {...groupProps}>
            {segments.map(({value, icon, title, subtitle}) => {
                const isSelected = value === selectedValue;
                const color = isSelected ? 'onAccent' : 'secondary';

                return (
                    <Touchable
                        key={value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(value)}
                        style={[layout.tightRow, styles.segment, isSelected && styles.selected]}>
                        {icon && <Icon name={icon} size={iconSizes.md} color={color} style={styles.icon} />}
                        <View>
                            <Text variant="figure" color={color} maxFontScale={1.1}>
                                {title}
                            </Text>
                            {subtitle && (
                                <Text
                                    variant="caption"
                                    color={isSelected ? 'onAccent' : 'muted'}
                                    maxFontScale={1.1}
                                    style={styles.subtitle}>
                                    {subtitle}
                                </Text>
                            )}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    picker: {
        flexDirection: 'row',
        marginHorizontal: spacing.lg,
        padding: spacing.xs,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    segment: {
        flex: 1,
        gap: spacing.xxs,
        justifyContent: 'center',
        minHeight: sizes.touchTarget,
        borderRadius: radius.slot,
    },
    selected: {backgroundColor: colors.accent},
    // The spare width adds to the gap, and shrinks away in a narrow segment.
    icon: {flexShrink: 1, width: iconSizes.md + spacing.xxs, minWidth: iconSizes.md},
    subtitle: {marginTop: -spacing.xxs},
});
