import {StyleSheet, View} from 'react-native';
import {IconLabel, Touchable} from 'app/components';
import {SlotCount} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {useDraft} from 'app/store';
import {colors, layout, radius, spacing} from 'app/theme';
import {findEmptySlot} from 'core/draft';
import {usePanelLayout} from '../usePanelLayout';
import {KindLabel} from './KindLabel';

export function BanHeader({router}) {
    const {t} = useLocalization();
    const {isLandscape} = usePanelLayout();
    const draft = useDraft();

    return (
        <View style={[layout.spreadRow, styles.header]}>
            <KindLabel kind="ban" />
            <Touchable
                aria-label={t('panel.enterBans')}
                hitSlop={spacing.xxs}
                onPress={() => router.showPicker(findEmptySlot(draft, 'bans'))}
                style={[layout.tightRow, styles.button]}>
                <IconLabel icon="plus" variant="label" color="text" label={t('panel.enterBans')} />
                {isLandscape && <SlotCount slotGroup="bans" color="secondary" />}
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flex: 1, paddingHorizontal: spacing.xs},
    button: {
        height: 36,
        paddingHorizontal: spacing.sm,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.slot,
        backgroundColor: colors.raised,
    },
});
