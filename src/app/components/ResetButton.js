import {useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {isDraftEmpty} from 'core/draft';
import {IconButton} from './IconButton';

export function ResetButton(iconButtonProps) {
    const {t} = useLocalization();
    const isEmpty = useAppState((state) => isDraftEmpty(state.draft));

    return <IconButton icon="restart" label={t('common.reset')} disabled={isEmpty} {...iconButtonProps} />;
}
