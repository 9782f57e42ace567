import {ScrollView, StyleSheet} from 'react-native';
import {Glow, IconButton, LaneLabel, ScreenHeader} from 'app/components';
import {HeroTitle} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {HeroSearch, Screen} from 'app/screenComponents';
import {useActions, useCatalog} from 'app/store';
import {gameIconSizes} from 'app/theme';
import {ConfirmationSheet} from './ConfirmationSheet';
import {EditorFooter} from './EditorFooter';
import {EmblemStep} from './EmblemStep';
import {LaneStep} from './LaneStep';
import {SpellStep} from './SpellStep';
import {StepIndicator} from './StepIndicator';

/** `editor` is the result of `usePreparationEditor`. */
export function PreparationEditorScreen({editor, onClose}) {
    const {t, getHeroName} = useLocalization();
    const {deletePreparation} = useActions();
    const {step, resolvedForm} = editor;
    const hero = useCatalog().heroesById.get(resolvedForm?.choices.heroId);
    const displayedPreparation = step === 'heroId' ? undefined : resolvedForm.existingPreparation;
    const isEditing = Boolean(editor.editedPreparation ?? displayedPreparation);

    async function handleDelete() {
        if (await deletePreparation(displayedPreparation)) {
            onClose();
        }
    }

    return (
        <Screen>
            <Glow hero={hero} style={styles.glow} />
            <ScreenHeader
                title={t(isEditing ? 'preparation.editTitle' : 'preparation.addTitle')}
                onBack={editor.goBack}>
                {displayedPreparation && (
                    <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={handleDelete} />
                )}
            </ScreenHeader>
            <StepIndicator
                currentStep={step}
                lastEnabledStep={editor.lastEnabledStep}
                onSelectStep={editor.selectStep}
            />
            {step === 'heroId' ? (
                <HeroSearch onSelectHero={editor.selectHero} />
            ) : (
                <>
                    <HeroTitle hero={hero} iconSize={gameIconSizes.banner}>
                        <LaneLabel lane={resolvedForm.choices.lane} />
                    </HeroTitle>
                    <ScrollView key={step}>
                        {step === 'lane' && (
                            <LaneStep
                                hero={hero}
                                selectedLane={resolvedForm.choices.lane}
                                onSelectLane={editor.selectLane}
                            />
                        )}
                        {step === 'emblemId' && (
                            <EmblemStep resolvedForm={resolvedForm} onChange={editor.updateLoadout} />
                        )}
                        {step === 'spellId' && (
                            <SpellStep resolvedForm={resolvedForm} onChange={editor.updateLoadout} />
                        )}
                    </ScrollView>
                    <EditorFooter editor={editor} onSaved={onClose} />
                </>
            )}
            {editor.isConfirmingDiscard && hero && (
                <ConfirmationSheet
                    title={t('preparation.discardTitle')}
                    description={t('preparation.discardDescription', {hero: getHeroName(hero.id)})}
                    cancelLabel={t('preparation.keepEditing')}
                    confirmLabel={t('preparation.discard')}
                    onCancel={editor.cancelDiscard}
                    onConfirm={onClose}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    glow: {left: -220, top: -60, width: 520, height: 340, opacity: 0.3},
});
