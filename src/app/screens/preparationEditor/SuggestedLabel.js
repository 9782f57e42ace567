import {IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';

export function SuggestedLabel({label}) {
    const {t} = useLocalization();

    return <IconLabel icon="thumb-up" color="positive" label={label ?? t('preparation.suggested')} />;
}
