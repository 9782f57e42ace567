import {Image, StyleSheet} from 'react-native';
import {glowImage, heroColorsByIconKey} from 'app/assets/generated';
import {colors} from 'app/theme';

const TINTS_BY_SLOT_GROUP = {
    allies: {color: colors.allyGlow, opacity: 0.46},
    enemies: {color: colors.enemyGlow, opacity: 0.3},
    bans: {color: colors.outline, opacity: 0.4},
};

function getHeroTint(hero) {
    return {color: heroColorsByIconKey.get(hero.iconKey) ?? colors.outline, opacity: 0.6};
}

/** A radial glow in the colour of a `hero` or a `slotGroup`. `style` gives its position and size. Render it first. */
export function Glow({hero, slotGroup = 'allies', style}) {
    const {color, opacity} = hero ? getHeroTint(hero) : TINTS_BY_SLOT_GROUP[slotGroup];

    return (
        <Image
            source={glowImage}
            tintColor={color}
            resizeMode="stretch"
            fadeDuration={0}
            style={[styles.glow, {opacity}, style]}
        />
    );
}

const styles = StyleSheet.create({
    glow: {position: 'absolute', pointerEvents: 'none'},
});
