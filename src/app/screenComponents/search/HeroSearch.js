import {useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SectionHeader} from 'app/components';
import {HeroCell} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {spacing} from 'app/theme';
import {findSubmittedHeroId, isQueryBlank, matchesRole, searchHeroes} from 'core/search';
import {NoSearchResults} from './NoSearchResults';
import {RoleFilter} from './RoleFilter';
import {SearchField} from './SearchField';

const COLUMN_COUNT = 5;
const VISIBLE_ROW_COUNT = 6;

/**
 * The searchable hero grid. `header` and `likelySection` show above it while the query is blank.
 *
 * @param {object} props
 * @param {{heroes: import('core/content').Hero[], note: string}} [props.likelySection]
 * @param {Map<string, import('core/draft').SlotGroup>} [props.slotGroupsByHeroId] The heroes that are disabled.
 * @param {(hero: import('core/content').Hero) => object} [props.getCellProps] Further props for a hero's HeroCell.
 */
export function HeroSearch({header, likelySection, slotGroupsByHeroId, getCellProps, onSelectHero}) {
    const {t} = useLocalization();
    const catalog = useCatalog();
    const listRef = useRef(null);
    const [filters, setFilters] = useState({query: '', role: null});
    const {query, role} = filters;
    const heroes = searchHeroes({catalog, query, role});

    function updateFilters(changes) {
        setFilters((previousFilters) => ({...previousFilters, ...changes}));
        listRef.current.scrollToOffset({offset: 0, animated: false});
    }

    function submitQuery() {
        const heroId = findSubmittedHeroId({catalog, query, listedHeroIds: heroes.map((hero) => hero.id)});
        if (heroId !== null && !slotGroupsByHeroId?.has(heroId)) {
            onSelectHero(heroId);
        }
    }

    function renderCell(hero) {
        return (
            <HeroCell
                key={hero.id}
                hero={hero}
                slotGroup={slotGroupsByHeroId?.get(hero.id)}
                onSelect={onSelectHero}
                style={styles.cell}
                {...getCellProps?.(hero)}
            />
        );
    }

    function renderLikelySection({heroes: rankedHeroes, note}) {
        const likelyHeroes = rankedHeroes.filter((hero) => matchesRole(hero, role)).slice(0, COLUMN_COUNT);

        return (
            <>
                <SectionHeader title={t('picker.likely')} note={note} />
                <View role="group" aria-label={t('picker.likely')} style={styles.row}>
                    {likelyHeroes.map(renderCell)}
                </View>
                <SectionHeader
                    title={role ? t(`roles.${role}`) : t('picker.allHeroes')}
                    note={t('picker.alphabetical')}
                />
            </>
        );
    }

    return (
        <>
            <SearchField
                query={query}
                onChangeQuery={(text) => updateFilters({query: text})}
                onSubmit={submitQuery}
                style={styles.field}
            />
            <RoleFilter selectedRole={role} onSelectRole={(selectedRole) => updateFilters({role: selectedRole})} />
            <FlatList
                ref={listRef}
                data={heroes}
                numColumns={COLUMN_COUNT}
                initialNumToRender={VISIBLE_ROW_COUNT}
                keyExtractor={(hero) => hero.id}
                renderItem={({item}) => renderCell(item)}
                ListHeaderComponent={
                    <View style={styles.listHeader}>
                        {isQueryBlank(query) && header}
                        {isQueryBlank(query) && likelySection && renderLikelySection(likelySection)}
                    </View>
                }
                ListEmptyComponent={<NoSearchResults filters={filters} onUpdateFilters={updateFilters} />}
                columnWrapperStyle={styles.row}
                keyboardShouldPersistTaps="handled"
            />
        </>
    );
}

const styles = StyleSheet.create({
    field: {marginHorizontal: spacing.lg, marginTop: spacing.xs},
    listHeader: {minHeight: spacing.sm},
    // The top padding reserves space for a cell's corner mark.
    row: {flexDirection: 'row', paddingHorizontal: spacing.md, paddingTop: spacing.xs},
    cell: {width: `${100 / COLUMN_COUNT}%`, height: 78},
});
