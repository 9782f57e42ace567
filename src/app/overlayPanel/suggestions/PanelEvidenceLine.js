import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {fitEvidence} from 'app/i18n';
import {spacing} from 'app/theme';

const VARIANTS = ['caption', 'micro'];

export function PanelEvidenceLine({evidence, width}) {
    const measureText = useTextMeasure();
    const {entries, variant} = fitEvidence({evidence, width, measureText, variants: VARIANTS, gap: spacing.sm});

    return (
        <View style={styles.line}>
            {entries.map(({type, color, label}) => (
                <Text key={type} variant={variant} color={type === 'fills' ? 'positive' : color}>
                    {label}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', gap: spacing.sm},
});
