import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {useActions, useUsablePreparations} from 'app/store';
import {layout, spacing} from 'app/theme';
import {wouldOverwriteAnother} from 'core/preparation';
import {EDITOR_STEPS} from './editorSteps';

/** Moves between the steps, and saves after the last one. */
export function EditorFooter({choices, editedPreparation, stepIndex, onChangeStep, onSaved}) {
    const {t, getHeroName} = useLocalization();
    const {savePreparation} = useActions();
    const preparations = useUsablePreparations();
    const [isConfirming, setIsConfirming] = useState(false);
    const closeConfirmation = () => setIsConfirming(false);

    async function saveChoices() {
        closeConfirmation();
        if (await savePreparation(choices, editedPreparation)) {
            onSaved();
        }
    }

    function advanceStep() {
        if (stepIndex < EDITOR_STEPS.length - 1) {
            onChangeStep(stepIndex + 1);
        } else if (editedPreparation && wouldOverwriteAnother(preparations, editedPreparation, choices)) {
            setIsConfirming(true);
        } else {
            saveChoices();
        }
    }

    return (
        <View style={[layout.row, styles.footer]}>
            <Button
                label={t('common.back')}
                variant="secondary"
                onPress={() => onChangeStep(stepIndex - 1)}
                style={styles.backButton}
            />
            <Button
                label={t(`preparation.advance.${EDITOR_STEPS[stepIndex]}`)}
                onPress={advanceStep}
                style={layout.fill}
            />
            {isConfirming && (
                <Sheet
                    title={t('preparation.overwriteTitle')}
                    description={t('preparation.overwriteDescription', {
                        hero: getHeroName(choices.heroId),
                        lane: t(`laneTitles.${choices.lane}`),
                    })}
                    onClose={closeConfirmation}>
                    <View style={layout.row}>
                        <Button
                            label={t('common.cancel')}
                            variant="secondary"
                            onPress={closeConfirmation}
                            style={layout.fill}
                        />
                        <Button label={t('preparation.overwrite')} onPress={saveChoices} style={layout.fill} />
                    </View>
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    backButton: {minWidth: 96},
});
