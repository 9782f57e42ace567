import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useDraftContext} from 'app/store';
import {layout, spacing} from 'app/theme';
import {indexSlotGroupsByHeroId, isMySlot} from 'core/draft';
import {listTileHeroes} from 'core/entry';
import {LIKELY_TILE_COUNT, listHeroesForKey} from 'core/search';
import {usePanelLayout} from '../usePanelLayout';
import {PickerTile} from './PickerTile';

/** The likely heroes for `slot`, or every hero of `selectedKey`. */
export function PickerTiles({slot, selectedKey, onSelectHero}) {
    const {isLandscape} = usePanelLayout();
    const {catalog, draft, rankBand} = useDraftContext();
    const myHeroes = useMyHeroes();
    const slotGroupsByHeroId = indexSlotGroupsByHeroId(draft);
    const heroes = selectedKey
        ? listHeroesForKey({catalog, key: selectedKey})
        : listTileHeroes({catalog, draft, rankBand, slot, myHeroes});

    function renderTile(hero, tileIndex, style) {
        return (
            <PickerTile
                key={tileIndex}
                hero={hero}
                slotGroup={slotGroupsByHeroId.get(hero.id)}
                isMyHero={isMySlot(draft, slot) && myHeroes.has(hero.id)}
                onSelectHero={onSelectHero}
                style={isLandscape ? style : styles.portraitTile}
            />
        );
    }

    // A later pack may give a key more heroes than the grid has tiles.
    if (heroes.length > LIKELY_TILE_COUNT) {
        return (
            <FlatList
                key={`${selectedKey}/${isLandscape}`}
                data={heroes}
                numColumns={isLandscape ? 6 : 3}
                initialNumToRender={isLandscape ? 3 : 6}
                renderItem={({item, index}) => renderTile(item, index, styles.listTile)}
                contentContainerStyle={styles.grid}
            />
        );
    }
    const tiles = heroes.map((hero, tileIndex) => renderTile(hero, tileIndex, styles.gridTile));

    return isLandscape ? (
        <View style={[layout.fill, layout.wrap, styles.grid]}>{tiles}</View>
    ) : (
        <ScrollView key={selectedKey} style={layout.fill} contentContainerStyle={[layout.wrap, styles.grid]}>
            {tiles}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    grid: {paddingHorizontal: spacing.xs},
    gridTile: {width: '16.6%', height: '33.3%'},
    listTile: {width: '16.6%', aspectRatio: 1.2},
    portraitTile: {width: '33.3%', height: 60},
});
