import {StyleSheet, View} from 'react-native';
import {GameIcon, Glow} from 'app/components';
import {useSlot} from 'app/hooks/useSlot';
import {gameIconSizes, layout, spacing} from 'app/theme';
import {FittedText} from '../FittedText';
import {usePanelLayout} from '../usePanelLayout';
import {ConflictBadge} from './ConflictBadge';

/** The slot's hero and, for an ally, its lane conflict. */
export function SlotBanner({slot}) {
    const {hero, heroName, slotName} = useSlot(slot);
    const {width, isLandscape, isSmall} = usePanelLayout();
    const iconSize = isSmall ? gameIconSizes.medium : gameIconSizes.card;
    const contentWidth = width - 2 * spacing.sm;
    const textWidth = hero ? contentWidth - iconSize - spacing.sm : contentWidth;
    const conflictBadge = slot.slotGroup === 'allies' && (
        <ConflictBadge slotIndex={slot.slotIndex} width={isLandscape ? textWidth : contentWidth} />
    );

    return (
        <View style={[styles.banner, !isLandscape && styles.portraitBanner]}>
            <Glow slotGroup={slot.slotGroup} style={styles.glow} />
            <View style={layout.row}>
                {hero && <GameIcon kind="hero" iconKey={hero.iconKey} size={iconSize} />}
                <View style={[layout.spreadRow, layout.fill, styles.texts]}>
                    <FittedText texts={[heroName ?? slotName]} variants={['title', 'heading']} width={textWidth} />
                    {isLandscape && conflictBadge}
                </View>
            </View>
            {!isLandscape && conflictBadge}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xxs,
        overflow: 'hidden',
    },
    portraitBanner: {gap: spacing.sm, paddingVertical: spacing.sm},
    glow: {left: -220, top: -90, width: 460, height: 240},
    texts: {flexWrap: 'wrap', columnGap: spacing.sm},
});
