// Each function returns `{reason, evidence, summary}`: the reason sentence, the `{icon, color, label}` entries of the
// evidence line, and the single line that the overlay panel has room for.
import {LANE_ICONS} from 'app/theme';

function describeReason({reasonType, tierRow}, relatedHeroCount, t) {
    if (reasonType === 'tier') {
        return t(`suggestions.tierReasons.${tierRow.tier}`);
    }

    return t(`suggestions.reasons.${reasonType}`, {
        count: relatedHeroCount,
        number: t(`suggestions.numbers.${relatedHeroCount}`),
    });
}

function describeRelation(relation, heroIds, {t, joinHeroNames}) {
    return heroIds.length > 0 && t(`suggestions.evidence.${relation}`, {heroes: joinHeroNames(heroIds)});
}

function describeWinRate({winRate}, {t, formatPercent}) {
    const label = t('common.winRate', {rate: formatPercent(winRate)});

    return winRate >= 50
        ? {icon: 'trending-up', color: 'positive', label}
        : {icon: 'trending-down', color: 'secondary', label};
}

export function describePick(suggestion, localization) {
    const {t} = localization;
    const {filledLane, beatenEnemyIds} = suggestion;
    const reason = describeReason(suggestion, beatenEnemyIds.length, t);
    const beats = describeRelation('beats', beatenEnemyIds, localization);
    const weakTo = describeRelation('weakTo', suggestion.strongerEnemyIds, localization);
    const pairsWith = describeRelation('pairsWith', suggestion.pairedAllyIds, localization);
    const fills = filledLane !== null && t('suggestions.evidence.fills', {lane: t(`lanes.${filledLane}`)});

    const evidence = [
        beats && {icon: 'arrow-up-bold', color: 'positive', label: beats},
        weakTo && {icon: 'arrow-down-bold', color: 'enemy', label: weakTo},
        pairsWith && {icon: 'link-variant', color: 'ally', label: pairsWith},
        fills && {icon: LANE_ICONS[filledLane], color: 'secondary', label: fills},
        !beats && !weakTo && !pairsWith && describeWinRate(suggestion.tierRow, localization),
    ].filter(Boolean);
    const favourableEvidence = beats || pairsWith || fills;

    return {
        reason,
        evidence,
        summary: suggestion.reasonType === 'tier' && favourableEvidence ? favourableEvidence : reason,
    };
}

export function describeBan(suggestion, localization) {
    const {t, formatPercent} = localization;
    const {tierRow, threatenedAllyIds} = suggestion;
    const reason = describeReason(suggestion, threatenedAllyIds.length, t);
    const threatens = describeRelation('threatens', threatenedAllyIds, localization);
    const banRate = t('common.banRate', {rate: formatPercent(tierRow.banRate)});

    const evidence = [
        threatens && {icon: 'sword', color: 'enemy', label: threatens},
        {icon: 'cancel', color: 'secondary', label: banRate},
        describeWinRate(tierRow, localization),
    ].filter(Boolean);

    return {reason, evidence, summary: suggestion.reasonType === 'banRate' ? banRate : evidence[0].label};
}
