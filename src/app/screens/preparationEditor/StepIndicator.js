import {StyleSheet, View} from 'react-native';
import {IconLabel, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, radius, sizes, spacing} from 'app/theme';
import {EDITOR_STEPS} from './editorSteps';

/** The longest label fills a quarter of a 320 dp screen at this scale. */
const MAX_LABEL_FONT_SCALE = 1.1;

function getStepAppearance(index, currentIndex) {
    if (index < currentIndex) {
        return {icon: 'check-circle', color: 'secondary', barColor: colors.secondary};
    }
    if (index === currentIndex) {
        return {icon: `numeric-${index + 1}-circle`, color: 'accent', barColor: colors.accent};
    }

    return {icon: `numeric-${index + 1}-circle-outline`, color: 'muted', barColor: colors.divider};
}

export function StepIndicator({currentStep, lastEnabledStep, onSelectStep}) {
    const {t} = useLocalization();

    return (
        <View role="tablist" style={styles.steps}>
            {EDITOR_STEPS.map((step, index) => {
                const {icon, color, barColor} = getStepAppearance(index, EDITOR_STEPS.indexOf(currentStep));

                return (
                    <Touchable
                        key={step}
                        role="tab"
                        aria-selected={step === currentStep}
                        disabled={index > EDITOR_STEPS.indexOf(lastEnabledStep)}
                        isDimmed={false}
                        onPress={() => onSelectStep(step)}
                        style={styles.step}>
                        <View style={[styles.bar, {backgroundColor: barColor}]} />
                        <IconLabel
                            icon={icon}
                            maxFontScale={MAX_LABEL_FONT_SCALE}
                            variant="label"
                            color={color}
                            label={t(`preparation.steps.${step}`)}
                        />
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    steps: {flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.sm, paddingHorizontal: spacing.lg},
    step: {flex: 1, justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget},
    bar: {height: 3, borderRadius: radius.pill},
});
