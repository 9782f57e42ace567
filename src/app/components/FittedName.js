import {StyleSheet} from 'react-native';
import {Text} from './Text';

/** A hero's name in a tile or slot: past `maxLength` characters it drops to the micro size, then ellipsizes. */
export function FittedName({name, variant = 'caption', maxLength = 8, color, style}) {
    return (
        <Text
            testID="fitted-name"
            variant={name.length > maxLength ? 'micro' : variant}
            color={color}
            numberOfLines={1}
            maxFontScale={1}
            style={[styles.name, style]}>
            {name}
        </Text>
    );
}

const styles = StyleSheet.create({
    name: {lineHeight: 16, maxWidth: '100%'},
});
