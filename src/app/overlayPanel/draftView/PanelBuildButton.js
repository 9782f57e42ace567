import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useMyBuild, useMySlot} from 'app/store';
import {colors, layout, spacing} from 'app/theme';

/** The build strip: opens the named build, or the picker while the player has no hero. */
export function PanelBuildButton({router, renderBuild}) {
    const {t, getHeroName} = useLocalization();
    const build = useMyBuild();
    const mySlot = useMySlot();

    if (build !== null) {
        return (
            <Touchable
                aria-label={t('build.ofHero', {hero: getHeroName(build.heroId)})}
                onPress={router.showMatch}
                style={styles.strip}>
                {renderBuild(build)}
            </Touchable>
        );
    }

    return (
        <Touchable onPress={() => router.showPicker(mySlot)} style={styles.strip}>
            <View style={[layout.row, styles.prompt]}>
                <Icon name="account-plus-outline" color="accent" />
                <Text variant="label" style={layout.fill}>
                    {t('build.chooseHero')}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    strip: {justifyContent: 'center', minHeight: 50, backgroundColor: colors.raised},
    prompt: {paddingHorizontal: spacing.sm},
});
