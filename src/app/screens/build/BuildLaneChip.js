import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, IconLabel, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {LaneSheet} from 'app/screenComponents';
import {colors, iconSizes, LANE_ICONS, layout, radius, sizes, spacing} from 'app/theme';

const CHIP_HEIGHT = 26;

export function BuildLaneChip({lane, slotIndex}) {
    const {t} = useLocalization();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <Touchable
                aria-label={t(`laneTitles.${lane}`)}
                hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
                onPress={() => setIsSheetOpen(true)}
                style={[layout.tightRow, styles.chip]}>
                <IconLabel icon={LANE_ICONS[lane]} label={t(`lanes.${lane}`)} variant="label" color="text" />
                <Icon name="menu-down" size={iconSizes.md} color="text" />
            </Touchable>
            {isSheetOpen && <LaneSheet slotIndex={slotIndex} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: CHIP_HEIGHT,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xxs,
        borderRadius: radius.chip,
        backgroundColor: colors.chip,
    },
});
