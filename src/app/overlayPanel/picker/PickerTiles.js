import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import {RetainedView} from 'app/components';
import {useDraftContext} from 'app/store';
import {layout, spacing} from 'app/theme';
import {indexSlotGroupsByHeroId} from 'core/draft';
import {LIKELY_TILE_COUNT, listHeroesForKey, rankLikelyHeroes} from 'core/search';
import {useIsLandscape} from '../orientation';
import {PickerTile} from './PickerTile';

/** The heroes of `selectedKey`, or without one the likeliest heroes for `slot`. */
export function PickerTiles({slot, selectedKey, onSelectHero}) {
    const {catalog, draft, rankBand} = useDraftContext();
    const isLandscape = useIsLandscape();
    const likelyHeroes = rankLikelyHeroes({catalog, draft, rankBand, ...slot}).slice(0, LIKELY_TILE_COUNT);
    const keyHeroes = selectedKey ? listHeroesForKey({catalog, key: selectedKey}) : [];
    const usedHeroes = indexSlotGroupsByHeroId(draft);
    const columnCount = isLandscape ? 6 : 3;
    const gridStyle = isLandscape && styles.landscapeGrid;

    return (
        <View style={layout.fill}>
            <RetainedView isHidden={selectedKey !== null}>
                <ScrollView contentContainerStyle={[layout.wrap, gridStyle]}>
                    {likelyHeroes.map((hero) => (
                        <PickerTile key={hero.id} hero={hero} tileCount={likelyHeroes.length} onSelect={onSelectHero} />
                    ))}
                </ScrollView>
            </RetainedView>
            {selectedKey && (
                <FlatList
                    key={`${selectedKey}/${columnCount}`}
                    data={keyHeroes}
                    numColumns={columnCount}
                    renderItem={({item: hero}) => (
                        <PickerTile
                            hero={hero}
                            tileCount={keyHeroes.length}
                            usedGroup={usedHeroes.get(hero.id)}
                            onSelect={onSelectHero}
                        />
                    )}
                    initialNumToRender={LIKELY_TILE_COUNT / columnCount}
                    windowSize={3}
                    contentContainerStyle={gridStyle}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    landscapeGrid: {paddingHorizontal: spacing.xs},
});
