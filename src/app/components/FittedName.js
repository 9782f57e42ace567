import {StyleSheet} from 'react-native';
import {Text} from './Text';

/** A one-line name for a narrow box: past `maxLength` characters it drops to the micro size, then ellipsizes. */
export function FittedName({name, variant = 'caption', maxLength = 8, color}) {
    return (
        <Text
            variant={name.length > maxLength ? 'micro' : variant}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.name}>
            {name}
        </Text>
    );
}

const styles = StyleSheet.create({
    name: {lineHeight: 16, maxWidth: '100%'},
});
