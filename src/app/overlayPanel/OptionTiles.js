import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {colors, iconSizes, layout, radius, SLOT_GROUP_COLORS, spacing} from 'app/theme';
import {usePanelLayout} from './usePanelLayout';

function getIconColor(value) {
    return value === null ? 'muted' : (SLOT_GROUP_COLORS[value] ?? 'ally');
}

/**
 * Exclusive choices: one row that fills its parent in landscape, and rows of three in portrait. Each of `options` is
 * `{value, title, icon?}`. With `isInline`, an icon is beside its title instead of above it.
 */
export function OptionTiles({label, options, selectedValue, onSelect, isInline = false}) {
    const {isLandscape, isSmall} = usePanelLayout();
    const captionVariant = isSmall && !isInline ? 'micro' : 'label';

    return (
        <View role="radiogroup" aria-label={label} style={isLandscape ? styles.landscapeGroup : layout.wrap}>
            {options.map(({value, title, icon}) => {
                const isSelected = value === selectedValue;

                return (
                    <Touchable
                        key={title}
                        role="radio"
                        aria-label={title}
                        aria-checked={isSelected}
                        onPress={() => onSelect(value)}
                        style={[styles.option, isLandscape ? layout.fill : styles.portraitOption]}>
                        <View
                            style={[
                                layout.center,
                                isInline && layout.tightRow,
                                styles.tile,
                                isSelected && styles.selected,
                            ]}>
                            {icon && (
                                <Icon
                                    name={icon}
                                    size={iconSizes.md}
                                    color={isSelected ? 'onAccent' : getIconColor(value)}
                                />
                            )}
                            <Text
                                variant={icon ? captionVariant : 'name'}
                                color={isSelected ? 'onAccent' : 'text'}
                                style={layout.centerText}>
                                {title}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    landscapeGroup: {flex: 1, flexDirection: 'row'},
    option: {padding: spacing.xxs},
    portraitOption: {width: '33.3%', minHeight: 48},
    tile: {flexGrow: 1, borderRadius: radius.slot, backgroundColor: colors.raised},
    selected: {backgroundColor: colors.accent},
});
