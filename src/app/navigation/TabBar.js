import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, sizes, spacing} from 'app/theme';

const TAB_ICONS = {Draft: 'sword-cross', TierList: 'podium', Preparation: 'bookmark-multiple', Overlay: 'dock-right'};

export function TabBar({tabNames, selectedIndex, onSelectTab}) {
    const {t} = useLocalization();
    const insets = useSafeAreaInsets();

    return (
        <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
            {tabNames.map((tabName, index) => {
                const color = index === selectedIndex ? 'accent' : 'muted';

                return (
                    <Touchable
                        key={tabName}
                        role="tab"
                        aria-selected={index === selectedIndex}
                        onPress={() => onSelectTab(tabName)}
                        style={[layout.center, styles.tab]}>
                        {index === selectedIndex && <View style={styles.indicator} />}
                        <Icon name={TAB_ICONS[tabName]} size={iconSizes.xl} color={color} />
                        <Text variant="label" color={color} numberOfLines={1}>
                            {t(`tabs.${tabName}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background},
    tab: {flex: 1, minHeight: sizes.bar, paddingTop: spacing.xs},
    indicator: {position: 'absolute', top: -1, width: 36, height: 2, backgroundColor: colors.accent},
});
