import {FlatList, StyleSheet} from 'react-native';
import {useCatalog, useDraft} from 'app/store';
import {spacing} from 'app/theme';
import {indexSlotGroupsByHeroId} from 'core/draft';
import {LIKELY_TILE_COUNT, listHeroesForKey} from 'core/search';
import {usePanelLayout} from '../usePanelLayout';
import {PickerTile} from './PickerTile';

/** Every hero of a keypad key. It is a list because a later pack may give a key more heroes than fit. */
export function KeyTiles({selectedKey, myHeroes, onSelectHero}) {
    const {isLandscape} = usePanelLayout();
    const catalog = useCatalog();
    const slotGroupsByHeroId = indexSlotGroupsByHeroId(useDraft());
    const columnCount = isLandscape ? 6 : 3;

    return (
        <FlatList
            key={`${selectedKey}/${columnCount}`}
            data={listHeroesForKey({catalog, key: selectedKey})}
            numColumns={columnCount}
            renderItem={({item: hero}) => (
                <PickerTile
                    hero={hero}
                    slotGroup={slotGroupsByHeroId.get(hero.id)}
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
    landscapeRow: {aspectRatio: 7.3},
    portraitRow: {height: 60},
    landscapeTile: {width: '16.6%'},
    portraitTile: {width: '33.3%'},
});
