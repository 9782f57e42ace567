import {StyleSheet, View} from 'react-native';
import {IconLabel, Text} from 'app/components';
import {DamageMixBar} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {layout, spacing} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';

export function DamageSummary({physicalPercent, threatTag}) {
    const {t} = useLocalization();
    const shareVariant = usePanelLayout().isSmall ? 'micro' : 'caption';

    return (
        <View accessible style={styles.summary}>
            <Text variant="overline" color="muted">
                {t('match.damage.title')}
            </Text>
            <DamageMixBar physicalPercent={physicalPercent} />
            <View style={layout.spreadRow}>
                <Text variant={shareVariant} color="physical">
                    {t('teamCheck.physical', {percent: physicalPercent})}
                </Text>
                <Text variant={shareVariant} color="magic">
                    {t('teamCheck.magic', {percent: 100 - physicalPercent})}
                </Text>
            </View>
            {threatTag && (
                <IconLabel
                    icon="alert-circle"
                    iconColor="accent"
                    variant="label"
                    color="text"
                    label={t(`draft.threats.${threatTag}`)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {gap: spacing.xxs},
});
