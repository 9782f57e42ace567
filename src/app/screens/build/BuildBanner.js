import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, IconLabel, LaneLabel, ScreenHeader, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {HeroBanner, LaneSheet} from 'app/screenComponents';
import {useCatalog} from 'app/store';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';

export function BuildBanner({build, slotIndex, onBack, onChangeHero}) {
    const {t} = useLocalization();
    const hero = useCatalog().heroesById.get(build.heroId);
    const [isLaneSheetOpen, setIsLaneSheetOpen] = useState(false);

    const header = (
        <ScreenHeader title={t('build.title')} onBack={onBack}>
            <Touchable hitSlop={6} onPress={onChangeHero} style={styles.changeHero}>
                <IconLabel
                    icon="swap-horizontal"
                    iconSize={iconSizes.md}
                    variant="label"
                    color="text"
                    label={t('slot.changeHero')}
                />
            </Touchable>
        </ScreenHeader>
    );

    return (
        <HeroBanner hero={hero} header={header}>
            <Touchable hitSlop={9} onPress={() => setIsLaneSheetOpen(true)} style={[layout.tightRow, styles.laneChip]}>
                <LaneLabel lane={build.lane} color="text" />
                <Icon name="menu-down" size={iconSizes.md} color="text" />
            </Touchable>
            {isLaneSheetOpen && <LaneSheet slotIndex={slotIndex} onClose={() => setIsLaneSheetOpen(false)} />}
        </HeroBanner>
    );
}

const styles = StyleSheet.create({
    changeHero: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.chip,
    },
    laneChip: {
        minHeight: 26,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xs,
        borderRadius: radius.chip,
        backgroundColor: colors.chip,
    },
});
