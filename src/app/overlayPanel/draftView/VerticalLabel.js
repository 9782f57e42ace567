import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {layout} from 'app/theme';

export function VerticalLabel({label, color}) {
    return (
        <View style={[layout.center, styles.column]}>
            <Text variant="overline" color={color} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    column: {width: 19},
    label: {position: 'absolute', width: 54, textAlign: 'center', transform: [{rotate: '-90deg'}]},
});
