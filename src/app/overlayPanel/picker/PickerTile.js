import {StyleSheet} from 'react-native';
import {HeroCell} from 'app/components';
import {useIsLandscape} from '../orientation';
import {CompactTile} from './CompactTile';

const MAX_LARGE_TILE_COUNT = 12;

/** One of `tileCount` tiles: a sixth of the row in landscape, and a third in portrait. */
export function PickerTile({tileCount, ...tileProps}) {
    const isLandscape = useIsLandscape();

    if (!isLandscape) {
        return <HeroCell iconSize={40} style={styles.portrait} {...tileProps} />;
    }

    return tileCount > MAX_LARGE_TILE_COUNT ? (
        <CompactTile style={styles.landscape} {...tileProps} />
    ) : (
        <HeroCell iconSize={46} style={[styles.landscape, styles.large]} {...tileProps} />
    );
}

const styles = StyleSheet.create({
    landscape: {width: '16.6%', paddingHorizontal: 1.5},
    large: {height: 70},
    portrait: {width: '33.3%', height: 64},
});
