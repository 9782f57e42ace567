import {FlatList, StyleSheet} from 'react-native';
import {useCatalog} from 'app/store';
import {spacing} from 'app/theme';
import {LIKELY_TILE_COUNT, listHeroesForKey} from 'core/search';
import {usePanelLayout} from '../usePanelLayout';
import {PickerTile} from './PickerTile';

/** Every hero of a keypad key. In landscape the list scrolls only if a later pack gives a key more than 18. */
export function KeyTiles({selectedKey, myHeroes, onSelectHero}) {
    const {isLandscape} = usePanelLayout();
    const catalog = useCatalog();
    const columnCount = isLandscape ? 6 : 3;

    return (
        <FlatList
            key={`${selectedKey}/${columnCount}`}
            data={listHeroesForKey({catalog, key: selectedKey})}
            numColumns={columnCount}
            renderItem={({item: hero}) => (
                <PickerTile
                    heroId={hero.id}
                    isMyHero={myHeroes?.has(hero.id)}
                    onSelectHero={onSelectHero}
                    style={isLandscape ? styles.landscapeTile : styles.portraitTile}
                />
            )}
            initialNumToRender={LIKELY_TILE_COUNT / columnCount}
            columnWrapperStyle={isLandscape ? styles.landscapeRow : styles.portraitRow}
            contentContainerStyle={styles.grid}
        />
    );
}

const styles = StyleSheet.create({
    grid: {paddingHorizontal: spacing.xs},
    landscapeRow: {aspectRatio: 8.2},
    portraitRow: {height: 56},
    landscapeTile: {width: '16.6%'},
    portraitTile: {width: '33.3%'},
});
