import {StyleSheet} from 'react-native';
import {IconLabel, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {colors, iconSizes, layout, radius, sizes, SLOT_GROUP_COLORS} from 'app/theme';
import {getOpposingGroup} from 'core/entry';

/** Shows the first-pick team. A tap states the other team, or calls `onAsk` while it is unknown. */
export function FirstPickButton({onAsk, onState}) {
    const {t} = useLocalization();
    const firstPickGroup = useAppState((state) => state.draft.firstPickGroup);
    const teamName = t(`nextMatch.teams.${firstPickGroup ?? 'unknown'}`);

    return (
        <Touchable
            aria-label={`${t('nextMatch.firstPick')}, ${teamName}`}
            onPress={firstPickGroup === null ? onAsk : () => onState(getOpposingGroup(firstPickGroup))}
            style={[layout.center, styles.button]}>
            <Text variant="micro" color="secondary">
                {t('nextMatch.firstPick')}
            </Text>
            {firstPickGroup === null ? (
                <Text variant="micro" color="muted">
                    {teamName}
                </Text>
            ) : (
                <IconLabel
                    icon="swap-horizontal"
                    iconSize={iconSizes.xs}
                    variant="micro"
                    color={SLOT_GROUP_COLORS[firstPickGroup]}
                    label={teamName}
                />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: 56,
        height: sizes.panelTouchTarget,
        borderWidth: 3,
        borderColor: colors.surface,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
});
