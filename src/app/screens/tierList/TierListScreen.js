import {useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState, Glow, ScreenHeader, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {RoleFilter, Screen} from 'app/screenComponents';
import {useCatalog, useRankBand} from 'app/store';
import {createRateScale, DEFAULT_SORT, listTierRows, toggleSort} from 'core/tierList';
import {RankBandSelector} from './RankBandSelector';
import {TierListHeader} from './TierListHeader';
import {TIER_ROW_HEIGHT, TierListRow} from './TierListRow';

function getRowLayout(_, index) {
    return {length: TIER_ROW_HEIGHT, offset: TIER_ROW_HEIGHT * index, index};
}

// Keying by index lets a filter or sort update the mounted rows instead of mounting new ones.
function getRowKey(_, index) {
    return String(index);
}

export function TierListScreen({onOpenHero, onOpenAbout}) {
    const {t, formatDate} = useLocalization();
    const catalog = useCatalog();
    const rankBand = useRankBand();
    const listRef = useRef(null);
    const [role, setRole] = useState(null);
    const [sort, setSort] = useState(DEFAULT_SORT);
    const tierRows = listTierRows({catalog, rankBand, role, sort});
    const barColumn = sort.column === 'tier' ? 'winRate' : sort.column;
    const getBarShare = createRateScale(tierRows, barColumn);
    const scrollToTop = () => listRef.current.scrollToOffset({offset: 0, animated: false});

    function selectRole(selectedRole) {
        setRole(selectedRole);
        scrollToTop();
    }

    function sortByColumn(column) {
        setSort(toggleSort(sort, column));
        scrollToTop();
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
            <RoleFilter selectedRole={role} onSelectRole={selectRole} />
            <TierListHeader sort={sort} onSortByColumn={sortByColumn} />
            <FlatList
                ref={listRef}
                data={tierRows}
                keyExtractor={getRowKey}
                getItemLayout={getRowLayout}
                renderItem={({item}) => (
                    <TierListRow
                        hero={catalog.heroesById.get(item.heroId)}
                        tierRow={item}
                        barColumn={barColumn}
                        barShare={getBarShare(item)}
                        onOpenHero={onOpenHero}
                    />
                )}
                ListEmptyComponent={<EmptyState title={t('tierList.empty')} />}
                initialNumToRender={10}
                maxToRenderPerBatch={6}
                windowSize={2}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    glow: {left: -240, top: -130, width: 500, height: 300, opacity: 0.3},
    dataDate: {textAlign: 'right'},
});
