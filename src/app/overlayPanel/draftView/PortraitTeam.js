import {StyleSheet, View} from 'react-native';
import {IconLabel, Text, Touchable} from 'app/components';
import {SlotCount} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {useMySlot} from 'app/store';
import {iconSizes, layout, SLOT_GROUP_COLORS, spacing} from 'app/theme';
import {TEAM_SLOT_INDEXES} from 'core/draft';
import {PanelSlot} from './PanelSlot';

/** A team's label and five slots in three columns. The allies' label opens the lane editor. */
export function PortraitTeam({slotGroup, router}) {
    const {t} = useLocalization();
    const mySlot = useMySlot();

    const teamLabel = (
        <>
            <Text variant="heading" color={SLOT_GROUP_COLORS[slotGroup]}>
                {t(`panel.groups.${slotGroup}`)}
            </Text>
            <SlotCount slotGroup={slotGroup} />
        </>
    );

    return (
        <View style={[layout.wrap, styles.grid]}>
            {slotGroup === 'allies' ? (
                <Touchable
                    aria-label={t('panel.lanes')}
                    onPress={() => router.showSlotEditor(mySlot)}
                    style={[layout.center, styles.cell]}>
                    {teamLabel}
                    <IconLabel icon="pencil" iconSize={iconSizes.xs} variant="micro" label={t('panel.lanes')} />
                </Touchable>
            ) : (
                <View style={[layout.center, styles.cell]}>{teamLabel}</View>
            )}
            {TEAM_SLOT_INDEXES.map((slotIndex) => (
                <PanelSlot key={slotIndex} slot={{slotGroup, slotIndex}} router={router} style={styles.cell} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {gap: spacing.xxs, padding: spacing.xs},
    cell: {flexGrow: 1, width: '30%', height: 54},
});
