import {StyleSheet, View} from 'react-native';
import {colors, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {SideTile} from './SideTile';

export function SideTiles({kind, suggestions, width, onSelectHero}) {
    const {isLandscape} = usePanelLayout();

    return (
        <View style={[styles.tiles, !isLandscape && styles.portraitTiles, {width}]}>
            {suggestions.map(({heroId, isMyHero}, rankIndex) => (
                <SideTile
                    key={rankIndex}
                    kind={kind}
                    heroId={heroId}
                    isMyHero={isMyHero}
                    onSelectHero={onSelectHero}
                    style={isLandscape ? styles.landscapeTile : styles.portraitTile}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: {backgroundColor: colors.surface},
    portraitTiles: {flexDirection: 'row', paddingHorizontal: spacing.xxs, paddingBottom: spacing.sm},
    landscapeTile: {flex: 1, maxHeight: 40, paddingHorizontal: spacing.xs, paddingBottom: spacing.xxs},
    portraitTile: {width: '33.3%', height: 44, paddingHorizontal: spacing.xxs},
});
