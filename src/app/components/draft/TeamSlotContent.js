import {StyleSheet, View} from 'react-native';
import {FittedName, Icon} from 'app/components';
import {HeroCard} from 'app/components/hero';
import {addAlpha, colors, iconSizes, layout, radius, SLOT_GROUP_COLORS} from 'app/theme';

const PLATE_COLORS = {allies: 'allyPlate', enemies: 'enemyPlate'};

/** The inside of an ally or enemy slot. A compact empty slot has no plate for its `emptyLabel`. */
export function TeamSlotContent({hero, slotGroup, isMine, emptyLabel, isCompact = false, nameVariant}) {
    const labelColor = isMine ? 'accent' : SLOT_GROUP_COLORS[slotGroup];
    const plateColor = isMine ? 'accent' : PLATE_COLORS[slotGroup];

    return (
        <>
            {hero ? (
                <HeroCard hero={hero} plateColor={plateColor} isCompact={isCompact} nameVariant={nameVariant} />
            ) : (
                <View style={[styles.empty, {borderColor: addAlpha(colors[labelColor], 0.35)}]}>
                    <View style={[layout.fill, layout.center]}>
                        <Icon name="plus" size={isCompact ? iconSizes.lg : iconSizes.xl} color={labelColor} />
                    </View>
                    {!isCompact && (
                        <View
                            style={[
                                layout.center,
                                styles.emptyPlate,
                                {backgroundColor: addAlpha(colors[plateColor], isMine ? 1 : 0.4)},
                            ]}>
                            <FittedName
                                name={emptyLabel}
                                variant={isMine ? 'label' : 'caption'}
                                color={isMine ? 'onAccent' : labelColor}
                            />
                        </View>
                    )}
                </View>
            )}
            {isMine && <View style={[StyleSheet.absoluteFill, styles.myOutline]} />}
        </>
    );
}

const styles = StyleSheet.create({
    empty: {
        flex: 1,
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: radius.slot,
        backgroundColor: addAlpha(colors.background, 0.6),
    },
    emptyPlate: {height: 19},
    myOutline: {borderWidth: 2, borderColor: colors.accent, borderRadius: radius.slot, pointerEvents: 'none'},
});
