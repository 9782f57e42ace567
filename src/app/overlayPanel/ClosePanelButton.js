import {IconButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {sizes} from 'app/theme';
import {usePanelLayout} from './usePanelLayout';

export function ClosePanelButton() {
    const {t} = useLocalization();
    const {closePanel} = useActions();
    const {isLandscape} = usePanelLayout();

    return (
        <IconButton
            icon={isLandscape ? 'chevron-double-down' : 'chevron-double-right'}
            label={t('panel.close')}
            size={sizes.panelTouchTarget}
            onPress={closePanel}
        />
    );
}
