import {StyleSheet, View} from 'react-native';
import {IconLabel} from 'app/components';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {fitEvidence} from 'app/i18n';
import {iconSizes, layout, spacing} from 'app/theme';

const ENTRY_GAP = spacing.sm;
const ICON_GAP = spacing.xxs;

export function EvidenceLine({evidence, width}) {
    const measureText = useTextMeasure();
    const {entries} = fitEvidence({
        evidence,
        width,
        measureText,
        variants: ['caption'],
        gap: ENTRY_GAP,
        iconWidth: iconSizes.sm + ICON_GAP,
    });

    return (
        <View style={[layout.wrap, styles.line]}>
            {entries.map(({type, icon, color, label}) => (
                <IconLabel key={type} icon={icon} color={color} label={label} style={styles.entry} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {columnGap: ENTRY_GAP},
    entry: {gap: ICON_GAP},
});
