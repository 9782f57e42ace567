import {StyleSheet, View} from 'react-native';
import {IconLabel, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {iconSizes, layout, spacing} from 'app/theme';
import {hasPatchChanges} from 'core/tierList';
import {PATCH_CHANGE_MARKS} from './patchChangeMarks';

export function TierListLegend() {
    const {t} = useLocalization();
    const catalog = useCatalog();

    return (
        <View style={styles.legend}>
            <Text variant="micro" color="muted">
                {t('tierList.legend')}
            </Text>
            {hasPatchChanges(catalog) && (
                <View style={[layout.wrap, styles.patchChanges]}>
                    <Text variant="micro" color="muted">
                        {t('tierList.thisPatch')}
                    </Text>
                    {Object.entries(PATCH_CHANGE_MARKS).map(([patchChange, {icon, color}]) => (
                        <IconLabel
                            key={patchChange}
                            icon={icon}
                            iconColor={color}
                            iconSize={iconSizes.xs}
                            variant="micro"
                            color="muted"
                            label={t(`tierList.patchChanges.${patchChange}`)}
                        />
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: {gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
    patchChanges: {columnGap: spacing.sm},
});
