import {useLocalization} from 'app/i18n';
import {useActions, useAppState} from 'app/store';
import {IconButton} from './IconButton';

export function UndoButton(iconButtonProps) {
    const {t} = useLocalization();
    const {undoDraftChange} = useActions();
    const canUndo = useAppState((state) => state.draftHistory.length > 0);

    return (
        <IconButton
            icon="undo-variant"
            label={t('common.undo')}
            disabled={!canUndo}
            onPress={undoDraftChange}
            {...iconButtonProps}
        />
    );
}
