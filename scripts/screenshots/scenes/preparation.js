import {createMyHeroesFirstState, createPreparationState, PREPARATIONS, VERSION_1_PACK} from '../storedStates';

const OWN_TALENT_IDS = ['fatal', 'weapon-master', 'quantum-charge'];
const LONGEST_TALENT_IDS = ['firmness', 'pull-yourself-together', 'concussive-blast'];

const MY_HEROES = {
    ...PREPARATIONS,
    ...createPreparationState('bruno', 'gold', 'marksman', 'purify', OWN_TALENT_IDS),
    ...createMyHeroesFirstState(['akai', 'angela', 'atlas', 'beatrix', 'bruno']),
};

const LONGEST_NAMES = {
    ...createPreparationState('popol-and-kupa', 'gold', 'marksman', 'retribution', LONGEST_TALENT_IDS),
    ...createPreparationState('minsitthar', 'jungle', 'marksman', 'vengeance', LONGEST_TALENT_IDS),
    ...createPreparationState('gatotkaca', 'roam', 'marksman', 'revitalize'),
    ...createPreparationState('esmeralda', 'exp', 'marksman', 'flameshot'),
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
        'preparation-version-1-pack': {
            state: {...MY_HEROES, ...VERSION_1_PACK},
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
