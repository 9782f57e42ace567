import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, IconLabel, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {PickFilterSheet} from './PickFilterSheet';

export function PickFilter({filter, onChange}) {
    const {t} = useLocalization();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const isActive = filter.lane !== null || filter.isMyHeroesOnly;
    const color = isActive ? 'accent' : 'text';
    const laneLabel = filter.lane ? t(`lanes.${filter.lane}`) : t('filter.allLanes');
    const labelParts = [t('filter.title'), laneLabel, filter.isMyHeroesOnly && t('filter.myHeroes')];

    return (
        <>
            <Touchable
                aria-label={labelParts.filter(Boolean).join(', ')}
                hitSlop={7}
                onPress={() => setIsSheetOpen(true)}
                style={[layout.tightRow, styles.chip, isActive && styles.active]}>
                <IconLabel
                    icon={filter.isMyHeroesOnly ? 'bookmark' : 'filter-variant'}
                    iconSize={iconSizes.md}
                    variant="label"
                    color={color}
                    label={laneLabel}
                />
                <Icon name="menu-down" size={iconSizes.md} color={color} />
            </Touchable>
            {isSheetOpen && (
                <PickFilterSheet filter={filter} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexShrink: 1,
        minHeight: 30,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.chip,
    },
    active: {borderWidth: 1, borderColor: colors.accent, backgroundColor: addAlpha(colors.accent, 0.12)},
});
