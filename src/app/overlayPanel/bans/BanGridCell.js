import {StyleSheet, View} from 'react-native';
import {CornerMark, FittedName, GameIcon, Icon, Touchable} from 'app/components';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {colors, layout, radius, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';

/** A tap removes a ban, or opens the picker for an empty slot. */
export function BanGridCell({slot, onOpenPicker}) {
    const {t} = useLocalization();
    const {clearSlot} = useActions();
    const {isLandscape} = usePanelLayout();
    const {hero, heroName, slotName, accessibilityLabel} = useSlot(slot);

    return (
        <Touchable
            aria-label={hero ? t('panel.removeBan', {hero: heroName}) : accessibilityLabel}
            onPress={() => (hero ? clearSlot(slot) : onOpenPicker(slot))}
            style={[styles.cell, isLandscape ? styles.landscape : styles.portrait]}>
            <View style={[layout.center, styles.frame]}>
                {hero ? <GameIcon kind="hero" iconKey={hero.iconKey} size="100%" /> : <Icon name="plus" />}
                {hero && <CornerMark icon="close" color="secondary" isOutlined />}
            </View>
            <FittedName
                name={heroName ?? slotName}
                variant={isLandscape ? 'caption' : 'micro'}
                color={hero ? 'text' : 'muted'}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: {alignItems: 'center', gap: spacing.xs},
    landscape: {width: '19.9%', paddingVertical: spacing.sm},
    portrait: {width: '33.3%', paddingVertical: spacing.xs},
    frame: {width: '78%', aspectRatio: 1, borderRadius: radius.button, backgroundColor: colors.faintChip},
});
