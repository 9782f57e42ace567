import releasedPack from '../../../test/fixtures/pack-1.0.0.json';
import {PREPARATIONS} from '../storedStates';

const OWN_TALENT_IDS = ['fatal', 'weapon-master', 'quantum-charge'];
const LONGEST_TALENT_IDS = ['firmness', 'pull-yourself-together', 'concussive-blast'];

function createEntry(heroId, lane, spellId, talentIds) {
    const preparation = {id: heroId, heroId, lane, emblemId: 'marksman', talentIds, spellId, updatedAt: '2027-01-01'};

    return {[`preparation/${heroId}/${lane}`]: preparation};
}

const MY_HEROES = {
    ...PREPARATIONS,
    ...createEntry('bruno', 'gold', 'purify', OWN_TALENT_IDS),
    heroPool: ['akai', 'angela', 'atlas', 'beatrix', 'bruno'],
    settings: {languageOverride: null, rankBand: 'high', handleY: 0.33, isHintDismissed: true, isMyHeroesFirst: true},
};

const LONGEST_NAMES = {
    ...createEntry('popol-and-kupa', 'gold', 'retribution', LONGEST_TALENT_IDS),
    ...createEntry('minsitthar', 'jungle', 'vengeance', LONGEST_TALENT_IDS),
    ...createEntry('gatotkaca', 'roam', 'revitalize'),
    ...createEntry('esmeralda', 'exp', 'flameshot'),
    heroPool: ['yi-sun-shin'],
};

export function listPreparationScenes(t) {
    const tab = t('tabs.Preparation');
    const save = t('preparation.advance.spellId');
    const editorTaps = [
        tab,
        t('preparation.addTitle'),
        'Alice',
        t('preparation.advance.lane'),
        t('preparation.advance.emblemId'),
    ];
    const getTalentRowName = (tier) => t('preparation.talents.tier', {tier});

    return {
        'preparation-empty': {taps: [tab]},
        preparation: {state: MY_HEROES, taps: [tab]},
        'preparation-long-names': {state: LONGEST_NAMES, taps: [tab]},
        'preparation-step-1': {taps: editorTaps.slice(0, 2)},
        'preparation-step-2': {taps: editorTaps.slice(0, 3)},
        'preparation-step-3': {taps: editorTaps.slice(0, 4)},
        'preparation-step-4': {taps: editorTaps},
        'preparation-talents': {state: MY_HEROES, taps: [tab, 'Bruno']},
        'preparation-talents-long-names': {state: LONGEST_NAMES, taps: [tab, 'Popol and Kupa']},
        'preparation-talents-incomplete': {
            taps: [...editorTaps.slice(0, 2), 'Angela', 'Jungle', 'Emblem', getTalentRowName(1), 'Fatal'],
        },
        'preparation-talent-sheet': {state: MY_HEROES, taps: [tab, 'Bruno', getTalentRowName(2)]},
        'preparation-talent-sheet-long-names': {state: MY_HEROES, taps: [tab, 'Estes', getTalentRowName(2)]},
        'preparation-first-pack': {
            state: {...MY_HEROES, contentPack: {...releasedPack, version: 9999}},
            taps: [tab, 'Bruno'],
        },
        'preparation-saved': {state: LONGEST_NAMES, taps: [tab, 'Popol and Kupa', 'Spell', save]},
        'preparation-deleted': {state: MY_HEROES, taps: [tab, 'Chou', t('common.delete')]},
        'preparation-overwrite': {state: MY_HEROES, taps: [tab, 'Chou', 'Lane', 'Roam', 'Spell', save]},
        'preparation-discard': {state: MY_HEROES, taps: [tab, 'Chou', 'Tank', t('common.back')]},
        'hero-pool': {state: MY_HEROES, taps: [tab, t('myHeroes.title')]},
        'hero-pool-empty': {taps: [tab, t('myHeroes.emptyTitle')]},
    };
}
