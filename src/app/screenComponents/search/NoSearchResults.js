import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, Icon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';

export function NoSearchResults({query, role, onClearRole, onClearQuery}) {
    const {t} = useLocalization();

    return (
        <EmptyState
            illustration={
                <View style={[layout.row, styles.illustration]}>
                    <View style={styles.sideTile} />
                    <View style={[layout.center, styles.centerTile]}>
                        <Icon name="magnify-close" size={iconSizes.illustration} />
                    </View>
                    <View style={styles.sideTile} />
                </View>
            }
            title={role ? t('picker.noHeroInRole', {role: t(`roles.${role}`), query}) : t('picker.noHero', {query})}
            description={role ? t('picker.checkOtherRoles') : t('picker.checkSpelling')}>
            {role && <Button label={t('picker.searchAllRoles')} onPress={onClearRole} />}
            <Button label={t('picker.clearSearch')} variant={role ? 'plain' : 'primary'} onPress={onClearQuery} />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    illustration: {marginTop: spacing.xl, marginBottom: spacing.lg},
    sideTile: {width: 48, height: 48, borderRadius: radius.panel, backgroundColor: colors.surface},
    centerTile: {
        width: 72,
        height: 72,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.outline,
        borderRadius: radius.panel,
    },
});
