import {View} from 'react-native';
import {DetailRow, Icon, IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {layout} from 'app/theme';

const APPEARANCES = {
    granted: {icon: 'check-bold', color: 'positive'},
    missing: {icon: 'alert-circle', color: 'accent'},
    unavailable: {icon: 'cancel', color: 'muted'},
};

export function PermissionRow({permission}) {
    const {t} = useLocalization();
    const {openPermissionSettings} = useActions();

    return (
        <DetailRow
            role="link"
            icon="layers-outline"
            title={t('overlay.permission.title')}
            description={t('overlay.permission.description')}
            hasDivider
            onPress={openPermissionSettings}>
            <View style={layout.spreadRow}>
                <IconLabel {...APPEARANCES[permission]} variant="label" label={t(`overlay.permission.${permission}`)} />
                <Icon name="chevron-right" color="muted" />
            </View>
        </DetailRow>
    );
}
