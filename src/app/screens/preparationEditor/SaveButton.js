import {useState} from 'react';
import {Button} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {layout} from 'app/theme';
import {ConfirmationSheet} from './ConfirmationSheet';

/** Asks first when saving would replace another entry. */
export function SaveButton({resolvedForm, editedPreparation, onSaved}) {
    const {t, getHeroName} = useLocalization();
    const {savePreparation} = useActions();
    const [isSaving, setIsSaving] = useState(false);
    const [unconfirmedChoices, setUnconfirmedChoices] = useState(null);

    async function saveChoices(choices) {
        setIsSaving(true);
        const result = await savePreparation(choices, editedPreparation);
        setIsSaving(false);
        setUnconfirmedChoices(result === 'conflict' ? choices : null);
        if (result === 'saved') {
            onSaved();
        }
    }

    function handlePress() {
        if (resolvedForm.overwritesAnother) {
            setUnconfirmedChoices(resolvedForm.choices);
        } else {
            saveChoices(resolvedForm.choices);
        }
    }

    return (
        <>
            <Button
                label={t('preparation.advance.spellId')}
                disabled={isSaving}
                onPress={handlePress}
                style={layout.fill}
            />
            {unconfirmedChoices && (
                <ConfirmationSheet
                    title={t('preparation.overwriteTitle')}
                    description={t('preparation.overwriteDescription', {
                        hero: getHeroName(unconfirmedChoices.heroId),
                        lane: t(`laneTitles.${unconfirmedChoices.lane}`),
                    })}
                    cancelLabel={t('common.cancel')}
                    confirmLabel={t('preparation.overwrite')}
                    onCancel={() => setUnconfirmedChoices(null)}
                    onConfirm={() => saveChoices(unconfirmedChoices)}
                />
            )}
        </>
    );
}
