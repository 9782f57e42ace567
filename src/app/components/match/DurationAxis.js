import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, typography} from 'app/theme';
import {BASELINE_RATE} from './createChartScale';

export const AXIS_WIDTH = 22;

/** The height of the row of bucket labels under the bars. */
export const LABEL_ROW_HEIGHT = 22;

const TEXT_HEIGHT = typography.micro.lineHeight;

/** The baseline and the labels left of it, behind the bars. `hasExtreme` also names the scale's farther end. */
export function DurationAxis({scale, hasExtreme}) {
    const {t} = useLocalization();
    const baselineBottom = LABEL_ROW_HEIGHT + scale.lowerHeight;
    const extremeLabel =
        scale.upperHeight >= scale.lowerHeight
            ? {text: `${scale.maxRate}%`, bottom: baselineBottom + scale.upperHeight - TEXT_HEIGHT}
            : {text: `${scale.minRate}%`, bottom: LABEL_ROW_HEIGHT};
    const labels = [
        {text: t('match.durations.minutesUnit'), bottom: 0},
        {text: `${BASELINE_RATE}%`, bottom: baselineBottom - TEXT_HEIGHT / 2},
        ...(hasExtreme ? [extremeLabel] : []),
    ];

    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            {labels.map(({text, bottom}) => (
                <Text key={text} variant="micro" color="muted" maxFontScale={1} style={[styles.label, {bottom}]}>
                    {text}
                </Text>
            ))}
            <View style={[styles.baseline, {bottom: baselineBottom}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    label: {position: 'absolute'},
    baseline: {position: 'absolute', left: AXIS_WIDTH, right: 0, height: 1, backgroundColor: colors.outline},
});
