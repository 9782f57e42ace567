import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, sizes} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {BanHeader} from './BanHeader';
import {LaneFilterOptions} from './LaneFilterOptions';
import {NoSuggestions} from './NoSuggestions';
import {PanelSuggestionRow} from './PanelSuggestionRow';
import {PickHeader} from './PickHeader';
import {SideTiles} from './SideTiles';
import {SwapListsButton} from './SwapListsButton';
import {useSuggestionLists} from './useSuggestionLists';

const SIDE_COLUMN_WIDTH = 62;
const SMALL_SIDE_COLUMN_WIDTH = 52;

/** The main list's rows with evidence, and the other list's heroes: beside them in landscape, below in portrait. */
export function SuggestionLists({router, width}) {
    const {isLandscape, isSmall} = usePanelLayout();
    const {mainList, sideList, swapLists, offeredLanes, isTeamFull} = useSuggestionLists();
    const [isFilterOpen, setIsFilterOpen] = useState(false);
    const hasSideList = sideList.suggestions.length > 0;
    const hasSideColumn = hasSideList && isLandscape;
    const sideWidth = isSmall ? SMALL_SIDE_COLUMN_WIDTH : SIDE_COLUMN_WIDTH;
    const mainWidth = hasSideColumn ? width - sideWidth : width;

    const mainHeader =
        mainList.kind === 'ban' ? (
            <BanHeader router={router} />
        ) : (
            <PickHeader
                hasFilter={!isTeamFull}
                offeredLanes={offeredLanes}
                router={router}
                width={mainWidth}
                onOpenFilter={() => setIsFilterOpen(true)}
            />
        );

    return (
        <>
            <View style={styles.header}>
                {isFilterOpen && mainList.kind === 'pick' && !isTeamFull ? (
                    <LaneFilterOptions onClose={() => setIsFilterOpen(false)} />
                ) : (
                    <>
                        {mainHeader}
                        {hasSideColumn && (
                            <SwapListsButton kind={sideList.kind} width={sideWidth} onPress={swapLists} />
                        )}
                    </>
                )}
            </View>
            <View style={[styles.body, isLandscape && layout.fill]}>
                <View style={layout.fill}>
                    {mainList.suggestions.map((suggestion, rankIndex) => (
                        <PanelSuggestionRow
                            key={rankIndex}
                            kind={mainList.kind}
                            suggestion={suggestion}
                            width={mainWidth}
                            onSelectHero={mainList.onSelectHero}
                        />
                    ))}
                    {mainList.suggestions.length === 0 && <NoSuggestions isTeamFull={isTeamFull} />}
                </View>
                {hasSideColumn && <SideTiles {...sideList} width={sideWidth} />}
            </View>
            {hasSideList && !isLandscape && (
                <>
                    <SwapListsButton kind={sideList.kind} width={width} onPress={swapLists} />
                    <SideTiles {...sideList} width={width} />
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', minHeight: sizes.panelTouchTarget},
    body: {flexDirection: 'row'},
});
