import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {SectionHeader} from 'app/components';
import {HeroCell} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {layout, spacing} from 'app/theme';
import {searchHeroes} from 'core/search';
import {NoSearchResults} from './NoSearchResults';
import {RoleFilter} from './RoleFilter';
import {SearchField} from './SearchField';

const COLUMN_COUNT = 5;

// Keying by index lets a keystroke update the mounted cells instead of mounting new ones.
function getCellKey(_, index) {
    return String(index);
}

/**
 * The searchable hero grid. `usedHeroes` maps greyed-out heroes to their slot group. `likely` is `{heroes, note}`, for
 * a first row that shows while nothing is typed.
 */
export function HeroSearch({usedHeroes, likely, onSelectHero}) {
    const {t} = useLocalization();
    const catalog = useCatalog();
    const [query, setQuery] = useState('');
    const [role, setRole] = useState(null);
    const heroes = searchHeroes({catalog, query, role});
    const isBrowsing = query.trim() === '';

    function renderCell(hero, key) {
        return (
            <HeroCell
                key={key}
                hero={hero}
                usedGroup={usedHeroes?.get(hero.id)}
                onSelect={onSelectHero}
                style={styles.cell}
            />
        );
    }

    function renderBrowsingHeader() {
        const likelyHeroes = likely?.heroes.filter((hero) => role === null || hero.roles.includes(role));

        return (
            <>
                {likely && <SectionHeader title={t('picker.likely')} note={likely.note} />}
                {likely && <View style={layout.wrap}>{likelyHeroes.slice(0, COLUMN_COUNT).map(renderCell)}</View>}
                <SectionHeader
                    title={role ? t(`roles.${role}`) : t('picker.allHeroes')}
                    note={t('picker.alphabetical')}
                />
            </>
        );
    }

    function selectBestMatch() {
        if (!isBrowsing && heroes.length > 0 && !usedHeroes?.has(heroes[0].id)) {
            onSelectHero(heroes[0].id);
        }
    }

    return (
        <>
            <SearchField query={query} onChangeQuery={setQuery} onSubmit={selectBestMatch} />
            <RoleFilter selectedRole={role} onSelectRole={setRole} />
            <FlatList
                key={role}
                data={heroes}
                numColumns={COLUMN_COUNT}
                keyExtractor={getCellKey}
                renderItem={({item}) => renderCell(item)}
                ListHeaderComponent={isBrowsing ? renderBrowsingHeader() : <View style={styles.resultsSpacer} />}
                ListEmptyComponent={
                    <NoSearchResults
                        query={query.trim()}
                        role={role}
                        onClearRole={() => setRole(null)}
                        onClearQuery={() => setQuery('')}
                    />
                }
                initialNumToRender={6}
                maxToRenderPerBatch={2}
                windowSize={2}
                keyboardShouldPersistTaps="handled"
            />
        </>
    );
}

const styles = StyleSheet.create({
    cell: {width: `${94 / COLUMN_COUNT}%`, left: '3%', height: 82},
    resultsSpacer: {height: spacing.md},
});
