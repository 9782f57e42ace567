import {ScrollView, StyleSheet, View} from 'react-native';
import {useDraftContext} from 'app/store';
import {layout, spacing} from 'app/theme';
import {indexSlotGroupsByHeroId} from 'core/draft';
import {listTileHeroes} from 'core/entry';
import {usePanelLayout} from '../usePanelLayout';
import {PickerTile} from './PickerTile';

export function LikelyTiles({slot, myHeroes, onSelectHero}) {
    const {isLandscape} = usePanelLayout();
    const draftContext = useDraftContext();
    const slotGroupsByHeroId = indexSlotGroupsByHeroId(draftContext.draft);

    const tiles = listTileHeroes({...draftContext, slot, myHeroes}).map((hero) => (
        <PickerTile
            key={hero.id}
            hero={hero}
            slotGroup={slotGroupsByHeroId.get(hero.id)}
            isMyHero={myHeroes?.has(hero.id)}
            onSelectHero={onSelectHero}
            style={isLandscape ? styles.landscapeTile : styles.portraitTile}
        />
    ));

    return isLandscape ? (
        <View style={[layout.fill, layout.wrap, styles.grid]}>{tiles}</View>
    ) : (
        <ScrollView contentContainerStyle={[layout.wrap, styles.grid]}>{tiles}</ScrollView>
    );
}

const styles = StyleSheet.create({
    grid: {paddingHorizontal: spacing.xs},
    landscapeTile: {width: '16.6%', height: '33.3%'},
    portraitTile: {width: '33.3%', height: 60},
});
