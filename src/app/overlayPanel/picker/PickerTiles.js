import {ScrollView, StyleSheet} from 'react-native';
import {HeroCell} from 'app/components';
import {layout} from 'app/theme';
import {useIsLandscape} from '../orientation';
import {CompactTile} from './CompactTile';

const MAX_LARGE_TILE_COUNT = 12;

export function PickerTiles({heroes, usedHeroes, onSelectHero}) {
    const isLandscape = useIsLandscape();
    const Tile = isLandscape && heroes.length > MAX_LARGE_TILE_COUNT ? CompactTile : HeroCell;

    return (
        <ScrollView contentContainerStyle={[layout.wrap, isLandscape && styles.landscapeGrid]}>
            {heroes.map((hero) => (
                <Tile
                    key={hero.id}
                    hero={hero}
                    usedGroup={usedHeroes.get(hero.id)}
                    iconSize={isLandscape ? 46 : 40}

                    onSelect={onSelectHero}
                    style={isLandscape ? styles.landscapeTile : styles.portraitTile}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    landscapeGrid: {paddingHorizontal: 4},
    landscapeTile: {width: '16.6%', paddingHorizontal: 1.5},
    portraitTile: {width: '33.3%', height: 64},
});
