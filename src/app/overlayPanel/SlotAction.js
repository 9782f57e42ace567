import {StyleSheet} from 'react-native';
import {IconLabel, Touchable} from 'app/components';
import {colors, iconSizes, layout, sizes, spacing} from 'app/theme';

export function SlotAction({icon, label, onPress}) {
    return (
        <Touchable onPress={onPress} style={styles.action}>
            <IconLabel
                icon={icon}
                iconSize={iconSizes.lg}
                iconColor="secondary"
                variant="body"
                color="text"
                label={label}
                style={layout.row}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    action: {
        flexGrow: 1,
        justifyContent: 'center',
        minHeight: sizes.panelTouchTarget,
        paddingHorizontal: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
