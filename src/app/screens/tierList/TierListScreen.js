import {useRef, useState} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Glow, ScreenHeader, Text} from 'app/components';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useLocalization} from 'app/i18n';
import {NoSearchResults, RoleFilter, Screen, SearchField} from 'app/screenComponents';
import {useCatalog, useRankBand} from 'app/store';
import {layout, spacing} from 'app/theme';
import {findSubmittedHeroId, isQueryBlank} from 'core/search';
import {DEFAULT_SORT, listTierRows, toggleSort} from 'core/tierList';
import {LaneFilter} from './LaneFilter';
import {RankBandSelector} from './RankBandSelector';
import {TierListLegend} from './TierListLegend';
import {TierTable} from './TierTable';

/** In a lower window, the legend would push the first search result under the keyboard. */
const MIN_HEIGHT_FOR_SEARCH_LEGEND = 720;

export function TierListScreen({onOpenHero, onOpenAbout}) {
    const {t, formatDate} = useLocalization();
    const catalog = useCatalog();
    const rankBand = useRankBand();
    const myHeroes = useMyHeroes();
    const {height} = useWindowDimensions();
    const listRef = useRef(null);
    const [filters, setFilters] = useState({query: '', role: null, lane: null, sort: DEFAULT_SORT});
    const tierRows = listTierRows({catalog, rankBand, myHeroes, ...filters});
    const hasLegend = tierRows.length > 0 && (isQueryBlank(filters.query) || height >= MIN_HEIGHT_FOR_SEARCH_LEGEND);

    function updateFilters(changes) {
        setFilters((previousFilters) => ({...previousFilters, ...changes}));
        listRef.current.getScrollResponder()?.scrollTo({y: 0, animated: false});
    }

    function openHero(heroId) {
        Keyboard.dismiss();
        onOpenHero(heroId);
    }

    function submitQuery() {
        const listedHeroIds = tierRows.map((tierRow) => tierRow.heroId);
        const heroId = findSubmittedHeroId({catalog, query: filters.query, listedHeroIds});
        if (heroId !== null) {
            openHero(heroId);
        }
    }

    return (
        <Screen>
            <Glow style={styles.glow} />
            <ScreenHeader title={t('tabs.TierList')} onOpenAbout={onOpenAbout}>
                <Text variant="caption" color="secondary" style={styles.dataDate}>
                    {t('common.dataAsOf', {date: formatDate(catalog.pack.statisticsDate)})}
                    {'\n'}
                    {t('common.patch', {patch: catalog.pack.gamePatch})}
                </Text>
            </ScreenHeader>
            <RankBandSelector />
            <View style={[layout.row, styles.searchRow]}>
                <SearchField
                    query={filters.query}
                    onChangeQuery={(query) => updateFilters({query})}
                    onSubmit={submitQuery}
                    style={layout.fill}
                />
                <LaneFilter selectedLane={filters.lane} onSelectLane={(lane) => updateFilters({lane})} />
            </View>
            <RoleFilter selectedRole={filters.role} onSelectRole={(role) => updateFilters({role})} />
            {/* The key returns the list to the top, also when the rank band changes on the Draft tab. */}
            <TierTable
                key={rankBand}
                ref={listRef}
                tierRows={tierRows}
                sort={filters.sort}
                onSortByColumn={(column) => updateFilters({sort: toggleSort(filters.sort, column)})}
                onOpenHero={openHero}
                ListHeaderComponent={hasLegend ? <TierListLegend /> : null}
                ListEmptyComponent={<NoSearchResults filters={filters} onUpdateFilters={updateFilters} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    glow: {left: -240, top: -130, width: 500, height: 300, opacity: 0.3},
    dataDate: {textAlign: 'right'},
    searchRow: {marginHorizontal: spacing.lg, marginTop: spacing.xs},
});
