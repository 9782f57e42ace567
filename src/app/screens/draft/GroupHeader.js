import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'app/components';
import {SlotCount} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {iconSizes, layout, SLOT_GROUP_COLORS, spacing} from 'app/theme';

export function GroupHeader({slotGroup, children}) {
    const {t} = useLocalization();
    const isBans = slotGroup === 'bans';

    return (
        <View style={[layout.spreadRow, isBans ? styles.bansHeader : styles.teamHeader]}>
            <View accessible role="heading" style={layout.tightRow}>
                {isBans && <Icon name="cancel" size={iconSizes.sm} />}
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
