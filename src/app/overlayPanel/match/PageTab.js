import {StyleSheet} from 'react-native';
import {Text, Touchable} from 'app/components';
import {colors, layout, sizes} from 'app/theme';

export function PageTab({label, isSelected, ...touchableProps}) {
    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            style={[layout.center, styles.tab, isSelected && styles.selected]}
            {...touchableProps}>
            <Text variant="heading" color={isSelected ? 'text' : 'muted'}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tab: {flex: 1, height: sizes.panelTouchTarget, borderBottomWidth: 2, borderBottomColor: 'transparent'},
    selected: {borderBottomColor: colors.accent, backgroundColor: colors.raised},
});
