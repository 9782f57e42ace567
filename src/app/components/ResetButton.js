import {useLocalization} from 'app/i18n';
import {IconButton} from './IconButton';

export function ResetButton(iconButtonProps) {
    const {t} = useLocalization();

    return <IconButton icon="restart" label={t('common.reset')} {...iconButtonProps} />;
}
