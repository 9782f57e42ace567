import {ScrollView} from 'react-native';
import {useDraftContext} from 'app/store';
import {layout} from 'app/theme';
import {LIKELY_TILE_COUNT, rankLikelyHeroes} from 'core/search';
import {PickerTile} from './PickerTile';

export function LikelyTiles({slot, onSelectHero, gridStyle}) {
    const draftContext = useDraftContext();
    const heroes = rankLikelyHeroes({...draftContext, ...slot}).slice(0, LIKELY_TILE_COUNT);

    return (
        <ScrollView contentContainerStyle={[layout.wrap, gridStyle]}>
            {heroes.map((hero) => (
                <PickerTile key={hero.id} hero={hero} tileCount={heroes.length} onSelect={onSelectHero} />
            ))}
        </ScrollView>
    );
}
