import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useMySlot} from 'app/store';
import {iconSizes, layout, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {VerticalLabel} from '../VerticalLabel';

export function ChooseHeroButton({router}) {
    const {t} = useLocalization();
    const {isLandscape, isSmall} = usePanelLayout();
    const mySlot = useMySlot();

    return (
        <Touchable
            aria-label={t('panel.chooseHero')}
            onPress={() => router.showPicker(mySlot)}
            style={[layout.tightRow, styles.button, isLandscape ? layout.fill : styles.portrait]}>
            {isLandscape ? (
                <VerticalLabel label={t('build.title')} color="secondary" />
            ) : (
                <Text variant="overline" color="secondary">
                    {t('build.title')}
                </Text>
            )}
            <Text variant="caption" color="secondary" style={isLandscape ? layout.shrink : layout.fill}>
                {t('panel.chooseHero')}
            </Text>
            {!(isLandscape && isSmall) && <Icon name="chevron-right" size={iconSizes.md} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {height: sizes.panelTouchTarget},
    portrait: {paddingHorizontal: spacing.xs},
});
