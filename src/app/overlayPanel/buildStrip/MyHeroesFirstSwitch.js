import {StyleSheet} from 'react-native';
import {IconLabel, SwitchIndicator, Touchable} from 'app/components';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useLocalization} from 'app/i18n';
import {useActions, useAppState} from 'app/store';
import {colors, layout, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';

/** Renders nothing for a player without heroes, since the pool cannot be edited in the panel. */
export function MyHeroesFirstSwitch() {
    const {t} = useLocalization();
    const {updateSettings} = useActions();
    const {isLandscape, isSmall} = usePanelLayout();
    const isMyHeroesFirst = useAppState((state) => state.settings.isMyHeroesFirst);
    const myHeroes = useMyHeroes();
    if (myHeroes.size === 0) {
        return null;
    }

    return (
        <Touchable
            role="switch"
            aria-checked={isMyHeroesFirst}
            onPress={() => updateSettings({isMyHeroesFirst: !isMyHeroesFirst})}
            style={[layout.spreadRow, styles.control, isLandscape ? styles.landscape : styles.portrait]}>
            <IconLabel
                icon="star"
                iconColor="accent"
                variant={isLandscape && isSmall ? 'caption' : 'label'}
                color="text"
                label={t('myHeroes.first')}
            />
            <SwitchIndicator isOn={isMyHeroesFirst} isCompact />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    control: {gap: spacing.xs, height: sizes.panelTouchTarget, paddingHorizontal: spacing.xs, borderColor: colors.chip},
    landscape: {borderLeftWidth: 1},
    portrait: {borderTopWidth: 1},
});
