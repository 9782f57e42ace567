import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {useLaneFilter} from 'app/hooks/useLaneFilter';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, layout, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {ActionMark} from './ActionMark';
import {PanelEvidenceLine} from './PanelEvidenceLine';
import {selectRowEvidence} from './selectRowEvidence';
import {SUGGESTION_KINDS} from './suggestionKinds';
import {SuggestionTitle} from './SuggestionTitle';

export function PanelSuggestionRow({kind, suggestion, width, onSelectHero}) {
    const localization = useLocalization();
    const {isLandscape, isSmall} = usePanelLayout();
    const {laneFilter} = useLaneFilter();
    const {t, getHeroName} = localization;
    const {heroId, tierRow, isMyHero} = suggestion;
    const heroName = getHeroName(heroId);
    const {reason, evidence} = SUGGESTION_KINDS[kind].describeSuggestion(suggestion, localization);
    const {laneEntry, entries} = selectRowEvidence({evidence, isLaneInTitle: isLandscape && laneFilter === null});
    const lines = isLandscape ? [entries] : entries.map((entry) => [{...entry, isRequired: true}]);
    const iconSize = isSmall ? gameIconSizes.compact : gameIconSizes.small;
    const textWidth = width - spacing.xs - iconSize - spacing.sm - spacing.xxs;
    const labelParts = [
        `${t(`suggestions.${kind}`)} ${heroName}`,
        isMyHero && t('slot.mine'),
        reason,
        ...evidence.map(({label}) => label),
    ];

    return (
        <Touchable
            aria-label={labelParts.filter(Boolean).join('. ')}
            onPress={() => onSelectHero(heroId)}
            style={[layout.row, styles.row, isLandscape ? styles.landscape : styles.portrait]}>
            <View>
                <HeroIcon heroId={heroId} size={iconSize} />
                <ActionMark kind={kind} style={styles.mark} />
            </View>
            <View style={layout.fill}>
                <SuggestionTitle
                    heroName={heroName}
                    tier={tierRow.tier}
                    isMyHero={isMyHero}
                    laneLabel={laneEntry?.label}
                    width={textWidth}
                />
                {entries.length === 0 ? (
                    <Text variant="caption" color="secondary">
                        {reason}
                    </Text>
                ) : (
                    lines.map((line, lineIndex) => (
                        <PanelEvidenceLine key={lineIndex} evidence={line} width={textWidth} />
                    ))
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {paddingLeft: spacing.xs, paddingRight: spacing.xxs},
    landscape: {flex: 1, maxHeight: sizes.panelTouchTarget},
    portrait: {minHeight: sizes.panelTouchTarget, paddingVertical: spacing.xs},
    mark: {right: -5, bottom: -3},
});
