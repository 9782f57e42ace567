import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, IconLabel, Touchable} from 'app/components';
import {SlotCount} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {layout, sizes, spacing} from 'app/theme';
import {BanGrid} from './BanGrid';

export function PortraitBans({router}) {
    const {t} = useLocalization();
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <>
            <Touchable
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={[layout.spreadRow, styles.header]}>
                <View style={layout.tightRow}>
                    <IconLabel icon="cancel" variant="overline" label={t('draft.groups.bans')} />
                    <SlotCount slotGroup="bans" color="muted" />
                </View>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
            </Touchable>
            {isExpanded && <BanGrid onOpenPicker={router.showPicker} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: {height: sizes.panelTouchTarget, paddingHorizontal: spacing.xs},
});
