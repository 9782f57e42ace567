import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, IconLabel, Text, Touchable} from 'app/components';
import {DamageMixBar} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {useDraftContext} from 'app/store';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {checkTeam} from 'core/suggestions';
import {TeamCheckSheet} from './TeamCheckSheet';

function describeFirstGap({gaps, openLanes}, t) {
    if (gaps.length === 0) {
        return {icon: 'check-circle', color: 'positive', label: t('teamCheck.noGaps.title')};
    }
    if (gaps[0].type === 'openLanes') {
        return {icon: 'map-marker-outline', label: t('teamCheck.openLaneCount', {count: openLanes.length})};
    }

    return {icon: 'alert-circle', color: 'accent', label: t(`teamCheck.gaps.${gaps[0].type}.title`)};
}

export function TeamSummary() {
    const {t} = useLocalization();
    const teamCheck = checkTeam(useDraftContext());
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    if (teamCheck === null) {
        return null;
    }
    const firstGap = describeFirstGap(teamCheck, t);
    const damageLabel = t('teamCheck.physicalShare', {percent: teamCheck.physicalPercent});

    return (
        <>
            <Touchable
                aria-label={`${t('teamCheck.title')}, ${firstGap.label}, ${damageLabel}`}
                onPress={() => setIsSheetOpen(true)}
                style={[layout.tightRow, styles.chip]}>
                <IconLabel {...firstGap} />
                <DamageMixBar physicalPercent={teamCheck.physicalPercent} style={styles.bar} />
                <Text variant="caption" color="secondary">
                    {damageLabel}
                </Text>
                <Icon name="chevron-right" size={iconSizes.md} style={styles.arrow} />
            </Touchable>
            {isSheetOpen && <TeamCheckSheet teamCheck={teamCheck} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexShrink: 1,
        minHeight: 22,
        paddingLeft: spacing.xs,
        paddingRight: spacing.xxs,
        borderRadius: radius.pill,
        backgroundColor: colors.chip,
    },
    bar: {width: 24, marginLeft: spacing.xxs},
    arrow: {marginLeft: -spacing.xs},
});
