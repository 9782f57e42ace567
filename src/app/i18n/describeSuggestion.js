import {LANE_ICONS} from 'app/theme';

/**
 * @typedef {object} Evidence
 * @property {string} type
 * @property {string} icon
 * @property {string} color
 * @property {string} label
 * @property {number} nameCount The number of heroes that `label` names.
 * @property {string} [countLabel] `label` with a count instead of the names.
 * @property {boolean} [isWeakness]
 * @property {boolean} isRequired True when `fitEvidence` must not drop the entry.
 */

const EVEN_WIN_RATE = 50;
const REQUIRED_PICK_EVIDENCE_COUNT = 2;
const WEAKNESS_STYLE = {icon: 'arrow-down-bold', color: 'enemy', isWeakness: true};
const STYLES_BY_RELATION = {
    counters: {icon: 'arrow-up-bold', color: 'positive'},
    pairsWith: {icon: 'link-variant', color: 'positive'},
    weakTo: WEAKNESS_STYLE,
    countersMyHeroes: WEAKNESS_STYLE,
    countersAllies: WEAKNESS_STYLE,
};

function describeReason({reasonType, tierRow}, counteredHeroCount, t) {
    if (reasonType === 'tier') {
        return t(`suggestions.tierReasons.${tierRow.tier}`);
    }

    return t(`suggestions.reasons.${reasonType}`, {
        count: counteredHeroCount,
        number: t(`suggestions.numbers.${counteredHeroCount}`),
    });
}

function describeRelation(type, heroIds, {t, joinHeroNames}) {
    if (heroIds.length === 0) {
        return null;
    }

    return {
        type,
        ...STYLES_BY_RELATION[type],
        label: t(`suggestions.evidence.${type}`, {heroes: joinHeroNames(heroIds)}),
        countLabel: t(`suggestions.countedEvidence.${type}`, {count: heroIds.length}),
        nameCount: heroIds.length,
    };
}

function describeFilledLane(lane, {t}) {
    const label = t('suggestions.evidence.fills', {lane: t(`lanes.${lane}`)});

    return {type: 'fills', icon: LANE_ICONS[lane], color: 'secondary', label, nameCount: 0};
}

function describeWinRate({winRate}, {t, formatPercent}) {
    const style =
        winRate >= EVEN_WIN_RATE
            ? {icon: 'trending-up', color: 'positive'}
            : {icon: 'trending-down', color: 'secondary'};

    return {type: 'winRate', ...style, label: t('common.winRate', {rate: formatPercent(winRate)}), nameCount: 0};
}

function describeBanRate({banRate}, {t, formatPercent}) {
    const label = t('common.banRate', {rate: formatPercent(banRate)});

    return {type: 'banRate', icon: 'cancel', color: 'secondary', label, nameCount: 0};
}

/**
 * Returns a pick's reason and its evidence: the best favourable entry, the weakness, then the rest. The win rate stands
 * in when there is no other favourable entry.
 *
 * @returns {{reason: string, evidence: Evidence[]}}
 */
export function describePick(suggestion, localization) {
    const {tierRow, counteredEnemyIds, counteringEnemyIds, pairedAllyIds, filledLane} = suggestion;
    const [bestEntry, ...otherEntries] = [
        describeRelation('counters', counteredEnemyIds, localization),
        describeRelation('pairsWith', pairedAllyIds, localization),
        filledLane && describeFilledLane(filledLane, localization),
    ].filter(Boolean);
    const entries = [
        bestEntry ?? describeWinRate(tierRow, localization),
        describeRelation('weakTo', counteringEnemyIds, localization),
        ...otherEntries,
    ].filter(Boolean);

    return {
        reason: describeReason(suggestion, counteredEnemyIds.length, localization.t),
        evidence: entries.map((entry, index) => ({...entry, isRequired: index < REQUIRED_PICK_EVIDENCE_COUNT})),
    };
}

/**
 * Returns a ban's reason and its evidence: the threat to my heroes, the threat to the other allies, then the ban rate.
 * Without a threat, the win rate follows.
 *
 * @returns {{reason: string, evidence: Evidence[]}}
 */
export function describeBan(suggestion, localization) {
    const {tierRow, counteredAllyIds, counteredMyHeroIds} = suggestion;
    const counteredTeammateIds = counteredAllyIds.filter((heroId) => !counteredMyHeroIds.includes(heroId));
    const threats = [
        describeRelation('countersMyHeroes', counteredMyHeroIds, localization),
        describeRelation('countersAllies', counteredTeammateIds, localization),
    ].filter(Boolean);
    const banRate = describeBanRate(tierRow, localization);
    const entries = threats.length > 0 ? [...threats, banRate] : [banRate, describeWinRate(tierRow, localization)];

    return {
        reason: describeReason(suggestion, counteredAllyIds.length, localization.t),
        evidence: entries.map((entry, index) => ({...entry, isRequired: index === 0})),
    };
}
