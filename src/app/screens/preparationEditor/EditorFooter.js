import {StyleSheet, View} from 'react-native';
import {Button} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, spacing} from 'app/theme';
import {EDITOR_STEPS} from './editorSteps';
import {SaveButton} from './SaveButton';

/** Moves between the steps, and saves after the last one. */
export function EditorFooter({editor, onSaved}) {
    const {t} = useLocalization();
    const {step, resolvedForm, editedPreparation} = editor;

    return (
        <View style={[layout.row, styles.footer]}>
            <Button
                label={t('common.back')}
                variant="secondary"
                onPress={editor.showPreviousStep}
                style={styles.backButton}
            />
            {step === EDITOR_STEPS.at(-1) ? (
                <SaveButton resolvedForm={resolvedForm} editedPreparation={editedPreparation} onSaved={onSaved} />
            ) : (
                <Button
                    label={t(`preparation.advance.${step}`)}
                    disabled={step === editor.lastEnabledStep}
                    onPress={editor.showNextStep}
                    style={layout.fill}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    backButton: {minWidth: 96},
});
