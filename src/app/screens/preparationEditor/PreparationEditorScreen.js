import {StyleSheet} from 'react-native';
import {Glow, IconButton, LaneLabel, ScreenHeader} from 'app/components';
import {HeroTitle} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {HeroSearch, Screen} from 'app/screenComponents';
import {useActions} from 'app/store';
import {gameIconSizes} from 'app/theme';
import {EditorFooter} from './EditorFooter';
import {EDITOR_STEPS} from './editorSteps';
import {StepIndicator} from './StepIndicator';
import {StepOptions} from './StepOptions';
import {usePreparationChoices} from './usePreparationChoices';

export function PreparationEditorScreen({editedPreparation, initialChoices, stepIndex, onChangeStep, onBack, onDone}) {
    const {t} = useLocalization();
    const {deletePreparation} = useActions();
    const {hero, choices, setChoice} = usePreparationChoices(initialChoices);
    const step = hero ? EDITOR_STEPS[stepIndex] : 'heroId';

    function selectHero(heroId) {
        setChoice('heroId', heroId);
        onChangeStep(EDITOR_STEPS.indexOf('lane'));
    }

    async function handleDelete() {
        if (await deletePreparation(editedPreparation)) {
            onDone();
        }
    }

    return (
        <Screen>
            <Glow hero={hero} style={styles.glow} />
            <ScreenHeader
                title={t(editedPreparation ? 'preparation.editTitle' : 'preparation.addTitle')}
                onBack={onBack}>
                {editedPreparation && (
                    <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={handleDelete} />
                )}
            </ScreenHeader>
            <StepIndicator
                stepIndex={EDITOR_STEPS.indexOf(step)}
                canChangeStep={Boolean(hero)}
                onChangeStep={onChangeStep}
            />
            {step === 'heroId' ? (
                <HeroSearch onSelectHero={selectHero} />
            ) : (
                <>
                    <HeroTitle hero={hero} iconSize={gameIconSizes.banner}>
                        <LaneLabel lane={choices.lane} />
                    </HeroTitle>
                    <StepOptions
                        key={step}
                        step={step}
                        choices={choices}
                        onSelect={(value) => setChoice(step, value)}
                    />
                    <EditorFooter
                        choices={choices}
                        editedPreparation={editedPreparation}
                        stepIndex={stepIndex}
                        onChangeStep={onChangeStep}
                        onSaved={onDone}
                    />
                </>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    glow: {left: -220, top: -60, width: 520, height: 340, opacity: 0.3},
});
