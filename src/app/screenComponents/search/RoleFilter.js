import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, ROLE_ICONS, spacing} from 'app/theme';
import {ROLES} from 'core/content';

/** A null role means all roles. */
export function RoleFilter({selectedRole, onSelectRole}) {
    const {t} = useLocalization();

    return (
        <View role="tablist" style={styles.bar}>
            {[null, ...ROLES].map((role) => {
                const roleKey = role ?? 'all';
                const isSelected = role === selectedRole;
                const color = isSelected ? 'accent' : 'muted';

                return (
                    <Touchable
                        key={roleKey}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onSelectRole(role)}
                        style={[layout.center, styles.tab]}>
                        <Icon name={ROLE_ICONS[roleKey]} size={iconSizes.lg} color={color} />
                        <Text variant="caption" color={color} maxFontScale={1.1}>
                            {t(`roles.${roleKey}`)}
                        </Text>
                        {isSelected && <View style={styles.underline} />}
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', paddingHorizontal: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider},
    tab: {flexGrow: 1, minWidth: 40, height: 54, paddingHorizontal: spacing.xxs, gap: spacing.xxs},
    underline: {position: 'absolute', bottom: -1, width: 32, height: 2, backgroundColor: colors.accent},
});
