import {FlatList} from 'react-native';
import {useDraftContext} from 'app/store';
import {indexSlotGroupsByHeroId} from 'core/draft';
import {LIKELY_TILE_COUNT, listHeroesForKey} from 'core/search';
import {useIsLandscape} from '../orientation';
import {PickerTile} from './PickerTile';

/** Every hero of a keypad key, with the used ones greyed out. */
export function KeyTiles({selectedKey, onSelectHero, gridStyle}) {
    const {catalog, draft} = useDraftContext();
    const columnCount = useIsLandscape() ? 6 : 3;
    const heroes = listHeroesForKey({catalog, key: selectedKey});
    const usedHeroes = indexSlotGroupsByHeroId(draft);

    return (
        <FlatList
            key={`${selectedKey}/${columnCount}`}
            data={heroes}
            numColumns={columnCount}
            renderItem={({item: hero}) => (
                <PickerTile
                    hero={hero}
                    tileCount={heroes.length}
                    usedGroup={usedHeroes.get(hero.id)}
                    onSelect={onSelectHero}
                />
            )}
            initialNumToRender={LIKELY_TILE_COUNT / columnCount}
            windowSize={3}
            contentContainerStyle={gridStyle}
        />
    );
}
