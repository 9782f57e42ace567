import {StyleSheet} from 'react-native';
import {Touchable} from 'app/components';
import {HeroCard} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {spacing} from 'app/theme';

export function CompactTile({hero, usedGroup, onSelect, style}) {
    const {getPackText} = useLocalization();

    return (
        <Touchable
            aria-label={getPackText(hero.names)}
            disabled={Boolean(usedGroup)}
            onPress={() => onSelect(hero.id)}
            style={[styles.tile, style]}>
            <HeroCard hero={hero} plateColor="divider" isCompact />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {height: 47, paddingBottom: spacing.xs},
});
