import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useLocalization} from 'app/i18n';
import {useActions, useDraftContext} from 'app/store';
import {layout, sizes, spacing} from 'app/theme';
import {isGroupFull} from 'core/draft';
import {listFreeCounters} from 'core/match';
import {usePanelLayout} from '../usePanelLayout';
import {FreeCounterCell} from './FreeCounterCell';

const LANDSCAPE_ROW_COUNT = 3;

/** The free heroes that counter an enemy. A tap picks one and calls `onChange`, unless the ally team is full. */
export function FreeCounterList({enemyId, onChange}) {
    const {t, getHeroName} = useLocalization();
    const {addPick} = useActions();
    const {catalog, draft, rankBand} = useDraftContext();
    const myHeroes = useMyHeroes();
    const {isLandscape, isSmall} = usePanelLayout();
    const counters = listFreeCounters({catalog, draft, enemyId, rankBand, myHeroes});
    const canPick = counters.length > 0 && !isGroupFull(draft, 'allies');
    const cellSize = {width: isLandscape ? '50%' : '100%', minHeight: isSmall ? sizes.panelTouchTarget : sizes.bar};

    function pickHero(heroId) {
        addPick({heroId});
        onChange();
    }

    return (
        <View style={styles.list}>
            <View style={[layout.spreadRow, styles.header]}>
                <Text role="heading" variant="overline" color="enemy">
                    {t('match.relations.weakTo')}
                </Text>
                {canPick && (
                    <Text variant="caption" color="muted">
                        {t('slotEditor.pickHint')}
                    </Text>
                )}
            </View>
            <View style={[layout.wrap, isLandscape && {height: LANDSCAPE_ROW_COUNT * cellSize.minHeight}]}>
                {counters.map((counter) => (
                    <FreeCounterCell
                        key={counter.heroId}
                        counter={counter}
                        style={cellSize}
                        canPick={canPick}
                        onPick={() => pickHero(counter.heroId)}
                    />
                ))}
                {counters.length === 0 && (
                    <Text variant="detail" color="secondary" style={styles.emptyMessage}>
                        {t('slotEditor.noCounters', {hero: getHeroName(enemyId)})}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    list: {paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
    header: {flexWrap: 'wrap', columnGap: spacing.sm},
    emptyMessage: {flex: 1, paddingVertical: spacing.sm},
});
