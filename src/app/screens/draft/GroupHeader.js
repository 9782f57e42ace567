import {StyleSheet, View} from 'react-native';
import {Icon, SlotCount, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, SLOT_GROUP_COLORS, spacing} from 'app/theme';

export function GroupHeader({slotGroup, children}) {
    const {t} = useLocalization();
    const isBans = slotGroup === 'bans';

    return (
        <View style={[layout.spreadRow, isBans ? styles.bansHeader : styles.teamHeader]}>
            <View accessible role="heading" style={layout.tightRow}>
                {isBans && <Icon name="cancel" size={13} />}
                <Text variant={isBans ? 'overline' : 'heading'} color={SLOT_GROUP_COLORS[slotGroup]}>
                    {t(`draft.groups.${slotGroup}`)}
                </Text>
                <SlotCount slotGroup={slotGroup} color={isBans ? 'muted' : 'text'} />
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    teamHeader: {minHeight: 22, gap: spacing.sm},
    bansHeader: {marginTop: spacing.sm},
});
