import {SectionList, useWindowDimensions} from 'react-native';
import {useCatalog, useRankBand} from 'app/store';
import {createRateScale, getPatchChange} from 'core/tierList';
import {getNameColumnWidth} from './columns';
import {TierListHeader} from './TierListHeader';
import {TierListRow} from './TierListRow';

/** `tierRows` under a sticky column header. A bar spans the whole rank band, so a filter does not change it. */
export function TierTable({tierRows, sort, onSortByColumn, onOpenHero, ...listProps}) {
    const catalog = useCatalog();
    const rankBand = useRankBand();
    const nameWidth = getNameColumnWidth(useWindowDimensions().width);
    const barColumn = sort.column === 'tier' ? 'winRate' : sort.column;
    const getBarShare = createRateScale(Array.from(catalog.tierRowsByBand[rankBand].values()), barColumn);

    return (
        <SectionList
            sections={tierRows.length > 0 ? [{data: tierRows}] : []}
            keyExtractor={(tierRow) => tierRow.heroId}
            renderSectionHeader={() => <TierListHeader sort={sort} onSortByColumn={onSortByColumn} />}
            renderItem={({item}) => (
                <TierListRow
                    hero={catalog.heroesById.get(item.heroId)}
                    tierRow={item}
                    patchChange={getPatchChange(catalog, item.heroId)}
                    barColumn={barColumn}
                    barShare={getBarShare(item)}
                    nameWidth={nameWidth}
                    onOpenHero={onOpenHero}
                />
            )}
            stickySectionHeadersEnabled
            keyboardShouldPersistTaps="handled"
            {...listProps}
        />
    );
}
