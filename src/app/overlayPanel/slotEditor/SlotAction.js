import {StyleSheet} from 'react-native';
import {IconLabel, Touchable} from 'app/components';
import {colors, iconSizes, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';

export function SlotAction({icon, label, onPress}) {
    const {isLandscape} = usePanelLayout();

    return (
        <Touchable onPress={onPress} style={[styles.action, isLandscape && styles.landscapeAction]}>
            <IconLabel
                icon={icon}
                iconSize={iconSizes.lg}
                iconColor="secondary"
                variant="body"
                color="text"
                label={label}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    action: {
        justifyContent: 'center',
        minHeight: sizes.panelTouchTarget,
        paddingHorizontal: spacing.sm,
        borderTopWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    landscapeAction: {flexGrow: 1, flexBasis: '50%', alignItems: 'center', borderRightWidth: 1},
});
