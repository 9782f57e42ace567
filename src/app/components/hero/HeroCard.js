import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, radius} from 'app/theme';

/** Fills its parent with a hero's cropped icon above a name plate. `plateColor` is a colour token. */
export function HeroCard({hero, plateColor, isCompact = false, nameVariant = isCompact ? 'caption' : 'label'}) {
    const {getPackText} = useLocalization();

    return (
        <View style={[styles.card, {backgroundColor: colors[plateColor]}]}>
            <View style={[layout.center, styles.iconFrame]}>
                <View style={styles.icon}>
                    <GameIcon kind="hero" iconKey={hero.iconKey} size="100%" />
                </View>
            </View>
            <View style={[layout.center, !isCompact && styles.tallPlate]}>
                <FittedName
                    name={getPackText(hero.names)}
                    variant={nameVariant}
                    color={plateColor === 'accent' ? 'onAccent' : 'text'}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {flex: 1, overflow: 'hidden', borderRadius: radius.slot},
    iconFrame: {flex: 1, overflow: 'hidden'},
    icon: {position: 'absolute', width: '116%', aspectRatio: 1},
    tallPlate: {height: 20},
});
