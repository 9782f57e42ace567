import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, radius, spacing} from 'app/theme';

/** Fills its parent with a hero's cropped icon above a name plate. `plateColor` is a colour token. */
export function HeroCard({hero, plateColor, isCompact = false, nameVariant = isCompact ? 'caption' : 'label'}) {
    const {getPackText} = useLocalization();

    return (
        <View style={[styles.card, {backgroundColor: colors[plateColor]}]}>
            <View style={[layout.center, styles.iconFrame]}>
                <GameIcon kind="hero" iconKey={hero.iconKey} style={styles.icon} />
            </View>

            <FittedName
                name={getPackText(hero.names)}
                variant={nameVariant}
                color={plateColor === 'accent' ? 'onAccent' : 'text'}
                style={isCompact ? styles.name : styles.tallName}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {flex: 1, overflow: 'hidden', borderRadius: radius.slot},
    iconFrame: {flex: 1, overflow: 'hidden'},
    icon: {position: 'absolute', width: '116%', height: 'auto', aspectRatio: 1},
    name: {alignSelf: 'center'},
    tallName: {alignSelf: 'center', marginVertical: spacing.xxs, paddingHorizontal: spacing.xxs},
});
