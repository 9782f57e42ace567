import {StyleSheet, View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, spacing} from 'app/theme';

const MAX_DISPLAY_NAME_LENGTH = 10;

/** A large icon and name, with `children` as the lines under the name. */
export function HeroTitle({hero, iconSize = gameIconSizes.portrait, children}) {
    const {getPackText} = useLocalization();
    const name = getPackText(hero.names);

    return (
        <View style={styles.title}>
            <GameIcon kind="hero" iconKey={hero.iconKey} size={iconSize} />
            <View style={styles.lines}>
                <Text
                    role="heading"
                    variant="display"
                    numberOfLines={1}
                    maxFontScale={1}
                    style={name.length > MAX_DISPLAY_NAME_LENGTH && styles.longName}>
                    {name}
                </Text>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    title: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
    },
    lines: {flex: 1, alignItems: 'flex-start'},
    longName: {fontSize: 30},
});
