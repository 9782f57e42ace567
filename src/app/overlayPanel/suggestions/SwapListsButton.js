import {StyleSheet} from 'react-native';
import {Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {KindLabel} from './KindLabel';

/** The side list's heading. A tap makes that list the main one. */
export function SwapListsButton({kind, width, onPress}) {
    const {t} = useLocalization();
    const {isLandscape} = usePanelLayout();

    return (
        <Touchable
            aria-label={t(`panel.showSuggestions.${kind}`)}
            onPress={onPress}
            style={[styles.button, isLandscape ? layout.center : styles.portrait, {width}]}>
            <KindLabel
                kind={kind}
                icon={isLandscape ? 'chevron-left' : 'chevron-up'}
                iconColor="secondary"
                style={styles.label}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {justifyContent: 'center', height: sizes.panelTouchTarget, backgroundColor: colors.surface},
    portrait: {paddingHorizontal: spacing.xs},
    label: {gap: spacing.xxs},
});
