import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {FittedText} from '../FittedText';

/** `conflict` is the result of `useLaneConflict`. A tap applies its fix, or opens the slot editor without one. */
export function ConflictCell({conflict, router, width}) {
    const {t} = useLocalization();
    const {title, fixLabel, applyFix, hint, slotIndex} = conflict;
    const innerWidth = width - 2 * spacing.xs;

    return (
        <Touchable
            aria-label={`${title}. ${fixLabel ?? hint}`}
            aria-live="polite"
            hitSlop={spacing.xxs}
            onPress={fixLabel ? applyFix : () => router.showSlotEditor({slotGroup: 'allies', slotIndex})}
            style={styles.cell}>
            <View style={layout.tightRow}>
                <Icon name="alert" size={iconSizes.xs} color="text" />
                <FittedText
                    texts={[title]}
                    variants={['tier', 'micro']}
                    width={innerWidth - iconSizes.xs - spacing.xs}
                />
            </View>
            {fixLabel ? (
                <View style={styles.fix}>
                    <FittedText
                        texts={[fixLabel, t('conflict.fixAll')]}
                        variants={['micro']}
                        width={innerWidth - 2 * spacing.xs}
                        color="background"
                    />
                </View>
            ) : (
                <FittedText texts={[hint, t('panel.changeLane')]} variants={['micro']} width={innerWidth} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: {
        justifyContent: 'space-evenly',
        minHeight: 36,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.slot,
        backgroundColor: colors.conflict,
    },
    fix: {
        alignSelf: 'flex-start',
        justifyContent: 'center',
        height: 16,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.chip,
        backgroundColor: colors.text,
    },
});
