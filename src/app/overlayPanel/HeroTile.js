import {StyleSheet, View} from 'react-native';
import {Icon} from 'app/components';
import {HeroCard} from 'app/components/hero';
import {colors, iconSizes, layout, radius} from 'app/theme';
import {usePanelLayout} from './usePanelLayout';

/** Fills its parent with a hero's icon and name, starred when it is one of my heroes. */
export function HeroTile({hero, isMyHero}) {
    const {isSmall} = usePanelLayout();

    return (
        <>
            <HeroCard hero={hero} plateColor="divider" nameVariant={isSmall ? 'micro' : 'caption'} isCompact />
            {isMyHero && (
                <View style={[layout.center, styles.starMark]}>
                    <Icon name="star" size={iconSizes.xs} color="accent" />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    starMark: {
        position: 'absolute',
        top: 2,
        left: 2,
        width: iconSizes.md,
        height: iconSizes.md,
        borderRadius: radius.pill,
        backgroundColor: colors.background,
    },
});
