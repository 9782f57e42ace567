import {StyleSheet} from 'react-native';
import {HeroCell} from 'app/components/hero';
import {gameIconSizes, spacing} from 'app/theme';
import {useIsLandscape} from '../orientation';
import {CompactTile} from './CompactTile';

const MAX_LARGE_TILE_COUNT = 12;

/** One of `tileCount` tiles: a sixth of the row in landscape, and a third in portrait. */
export function PickerTile({tileCount, ...tileProps}) {
    const isLandscape = useIsLandscape();

    if (!isLandscape) {
        return <HeroCell iconSize={gameIconSizes.row} style={styles.portrait} {...tileProps} />;
    }

    return tileCount > MAX_LARGE_TILE_COUNT ? (
        <CompactTile style={styles.landscape} {...tileProps} />
    ) : (
        <HeroCell iconSize={gameIconSizes.card} style={[styles.landscape, styles.large]} {...tileProps} />
    );
}

const styles = StyleSheet.create({
    landscape: {width: '16.6%', paddingHorizontal: spacing.xxs},
    large: {height: 70},
    portrait: {width: '33.3%', height: 64},
});
