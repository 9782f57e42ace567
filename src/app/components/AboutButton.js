import {useLocalization} from 'app/i18n';
import {IconButton} from './IconButton';

export function AboutButton(iconButtonProps) {
    const {t} = useLocalization();

    return <IconButton icon="information-outline" color="secondary" label={t('about.title')} {...iconButtonProps} />;
}
