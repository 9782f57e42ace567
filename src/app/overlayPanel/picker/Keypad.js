import {StyleSheet, View} from 'react-native';
import {colors, layout} from 'app/theme';
import {KEYPAD_KEYS} from 'core/search';
import {KeypadKey} from './KeypadKey';

export function Keypad({selectedKey, onSelectKey}) {
    return (
        <View style={[layout.wrap, styles.keypad]}>
            {KEYPAD_KEYS.map((initials) => (
                <KeypadKey
                    key={initials}
                    initials={initials}
                    isSelected={initials === selectedKey}
                    onSelectKey={onSelectKey}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    keypad: {justifyContent: 'center', backgroundColor: colors.surface},
});
