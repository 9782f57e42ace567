import {StyleSheet, View} from 'react-native';
import {Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useMyBuild} from 'app/store';
import {colors} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {ChooseHeroButton} from './ChooseHeroButton';
import {LandscapeBuildStrip} from './LandscapeBuildStrip';
import {MyHeroesFirstSwitch} from './MyHeroesFirstSwitch';
import {PortraitBuildStrip} from './PortraitBuildStrip';

/** My build, which opens the match view. While my slot is empty, the strip has the controls for choosing a hero. */
export function PanelBuildStrip({router, width}) {
    const {t, getHeroName} = useLocalization();
    const {isLandscape} = usePanelLayout();
    const build = useMyBuild();

    if (build === null) {
        return (
            <View style={[styles.strip, isLandscape && styles.landscapeControls]}>
                <ChooseHeroButton router={router} />
                <MyHeroesFirstSwitch />
            </View>
        );
    }
    const Content = isLandscape ? LandscapeBuildStrip : PortraitBuildStrip;

    return (
        <Touchable
            aria-label={t('build.ofHero', {hero: getHeroName(build.heroId)})}
            onPress={router.showMatch}
            style={styles.strip}>
            <Content build={build} width={width} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    strip: {backgroundColor: colors.raised},
    landscapeControls: {flexDirection: 'row'},
});
