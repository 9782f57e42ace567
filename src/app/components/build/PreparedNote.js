import {useLocalization} from 'app/i18n';
import {IconLabel} from '../IconLabel';

export function PreparedNote() {
    const {t} = useLocalization();

    return <IconLabel icon="bookmark" iconSize={11} label={t('build.prepared')} variant="micro" color="accent" />;
}
