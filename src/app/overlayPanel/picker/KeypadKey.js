import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Text, Touchable} from 'app/components';
import {colors, layout, radius, sizes} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';

/** A tap on the selected key clears the selection. */
export const KeypadKey = memo(function KeypadKey({initials, isSelected, onSelectKey}) {
    const {isLandscape, isSmall} = usePanelLayout();

    return (
        <Touchable
            aria-selected={isSelected}
            onPress={() => onSelectKey(isSelected ? null : initials)}
            style={[
                layout.center,
                styles.key,
                isLandscape ? styles.landscape : styles.portrait,
                isLandscape && isSmall && styles.small,
                isSelected && styles.selected,
            ]}>
            <Text variant="name" color={isSelected ? 'onAccent' : 'text'}>
                {initials.split('').join(' ')}
            </Text>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    // The border is the gap between keys, so the whole keypad accepts taps.
    key: {
        height: sizes.panelTouchTarget,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    landscape: {width: '12.4%'},
    portrait: {width: '24.8%'},
    small: {height: 35},
    selected: {backgroundColor: colors.accent},
});
