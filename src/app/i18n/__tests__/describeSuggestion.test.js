import {createTestCatalog} from 'test/factories';
import {createLocalization} from '../createLocalization';
import {describeBan, describePick} from '../describeSuggestion';
import {fitEvidence} from '../fitEvidence';
import {getTranslator} from '../translator';

const catalog = createTestCatalog();
const SUGGESTION = {reasonType: 'tier', tierRow: {tier: 'S', winRate: 52.3, banRate: 27.7}};
const PICK = {...SUGGESTION, counteredEnemyIds: [], counteringEnemyIds: [], pairedAllyIds: [], filledLane: null};
const BAN = {...SUGGESTION, counteredAllyIds: [], counteredMyHeroIds: []};

function createTestLocalization(language = 'en') {
    return createLocalization({t: getTranslator(language), language, catalog});
}

function describeTestPick(overrides, language) {
    return describePick({...PICK, ...overrides}, createTestLocalization(language));
}

function describeTestBan(overrides) {
    return describeBan({...BAN, ...overrides}, createTestLocalization());
}

function listLabels(entries) {
    return entries.map(({label}) => label);
}

describe('describePick', () => {
    it.each([
        ['en', ['fanny'], 'Counters one enemy'],
        ['en', ['fanny', 'layla'], 'Counters two enemies'],
        ['id', ['fanny', 'layla'], 'Counter untuk dua musuh'],
    ])('gives the reason in %s for countering %j', (language, counteredEnemyIds, expectedReason) => {
        expect(describeTestPick({reasonType: 'counter', counteredEnemyIds}, language).reason).toBe(expectedReason);
    });

    it('puts the weakness after the best favourable evidence', () => {
        const {evidence} = describeTestPick({
            counteringEnemyIds: ['valir'],
            pairedAllyIds: ['kagura'],
            filledLane: 'roam',
        });

        expect(listLabels(evidence)).toEqual(['Pairs with Kagura', 'Weak to Valir', 'Fills Roam']);
    });

    it('never shows a weakness alone', () => {
        expect(listLabels(describeTestPick({counteringEnemyIds: ['valir']}).evidence)).toEqual([
            '52.3% win rate',
            'Weak to Valir',
        ]);
    });

    it.each([
        [50, 'positive'],
        [49.9, 'secondary'],
    ])('colours a win rate of %d as %s', (winRate, expectedColor) => {
        expect(describeTestPick({tierRow: {tier: 'B', winRate}}).evidence[0].color).toBe(expectedColor);
    });
});

describe('describeBan', () => {
    it('names my hero once, before the teammates', () => {
        const {evidence} = describeTestBan({counteredAllyIds: ['fanny', 'layla'], counteredMyHeroIds: ['layla']});

        expect(listLabels(evidence)).toEqual(['Counters your Layla', 'Counters Fanny', '27.7% ban rate']);
    });

    it('gives both rates without a threat', () => {
        expect(listLabels(describeTestBan().evidence)).toEqual(['27.7% ban rate', '52.3% win rate']);
    });
});

describe('fitEvidence', () => {
    const ENTRY_GAP = 1;
    const {evidence: pickEvidence} = describeTestPick({
        counteredEnemyIds: ['fanny', 'layla'],
        counteringEnemyIds: ['valir', 'ling'],
        filledLane: 'roam',
    });

    /** A character is 1 wide, or 0.5 in the micro variant. */
    function fitToWidth(evidence, width, options) {
        const measureText = (text, variant) => text.length * (variant === 'micro' ? 0.5 : 1);

        return fitEvidence({evidence, width, measureText, variants: ['caption'], gap: ENTRY_GAP, ...options});
    }

    it.each([
        ['keeps the names that just fit', 52, ['Counters Fanny, Layla', 'Weak to Valir, Ling', 'Fills Roam']],
        ['counts the favourable names first', 51, ['Counters 2', 'Weak to Valir, Ling', 'Fills Roam']],
        ['counts the weakness before it drops an entry', 40, ['Counters 2', 'Weak to 2', 'Fills Roam']],
        ['gives the width of a dropped entry back to the names', 30, ['Counters 2', 'Weak to Valir, Ling']],
        ['never drops the first two entries of a pick', 1, ['Counters 2', 'Weak to 2']],
    ])('%s', (_, width, expectedLabels) => {
        expect(listLabels(fitToWidth(pickEvidence, width).entries)).toEqual(expectedLabels);
    });

    it('takes the smaller variant before it counts names', () => {
        expect(fitToWidth(pickEvidence, 30, {variants: ['caption', 'micro']})).toEqual({
            entries: pickEvidence,
            variant: 'micro',
        });
    });

    it('allows for the width of each icon', () => {
        expect(fitToWidth(pickEvidence, 54, {iconWidth: 1}).entries[0].label).toBe('Counters 2');
    });

    it.each([
        ['drops an entry before it counts a single name', 28, ['Counters Fanny', 'Weak to Valir']],
        ['counts a single name as the last step', 27, ['Counters 1', 'Weak to Valir']],
    ])('%s', (_, width, expectedLabels) => {
        const {evidence} = describeTestPick({
            counteredEnemyIds: ['fanny'],
            counteringEnemyIds: ['valir'],
            filledLane: 'roam',
        });

        expect(listLabels(fitToWidth(evidence, width).entries)).toEqual(expectedLabels);
    });

    it('drops the ban rate for a threat that needs the width', () => {
        const {evidence} = describeTestBan({counteredMyHeroIds: ['layla']});

        expect(listLabels(fitToWidth(evidence, 20).entries)).toEqual(['Counters your Layla']);
    });
});
