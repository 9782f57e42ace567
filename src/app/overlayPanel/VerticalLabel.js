import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {layout} from 'app/theme';
import {usePanelLayout} from './usePanelLayout';

export const VERTICAL_LABEL_WIDTH = 18;

export function VerticalLabel({label, color}) {
    const {isSmall} = usePanelLayout();

    return (
        <View style={[layout.center, styles.column]}>
            <Text variant={isSmall ? 'micro' : 'overline'} color={color} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    column: {width: VERTICAL_LABEL_WIDTH},
    label: {
        position: 'absolute',
        width: 54,
        textAlign: 'center',
        textTransform: 'uppercase',
        transform: [{rotate: '-90deg'}],
    },
});
