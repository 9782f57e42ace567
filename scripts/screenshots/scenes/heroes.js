import {LONG_NAMES, MID_DRAFT, MY_TURN, PREPARATIONS, VERSION_1_PACK} from '../storedStates';

const HERO_POOL = {heroPool: ['akai', 'bruno', 'claude', 'saber']};

export function listHeroesScenes(t) {
    const tierList = t('tabs.TierList');
    const lastEnemy = t('slot.enemies', {number: 5});
    const listLaneSteps = (laneName) => [tierList, t('tierList.lane'), laneName];
    const listHeroSteps = (heroName) => [tierList, (page) => page.getByRole('textbox').fill(heroName), heroName];

    return {
        picker: {state: MID_DRAFT, taps: [lastEnemy]},
        'picker-my-heroes': {state: {...MY_TURN, ...PREPARATIONS, ...HERO_POOL}, taps: [t('slot.mine')]},
        'picker-filled-slot': {state: LONG_NAMES, taps: [/^Ally 1, Popol/]},
        'picker-change-hero': {state: MID_DRAFT, taps: [t('slot.mine'), t('slot.changeHero')], query: 'la'},
        'picker-no-results': {state: MID_DRAFT, taps: [lastEnemy, 'Mage'], query: 'franco'},
        'tier-list': {taps: [tierList]},
        'tier-list-lane': {taps: listLaneSteps('Roam')},
        'tier-list-lane-sheet': {taps: [tierList, t('tierList.lane')]},
        'tier-list-search': {taps: [tierList], query: 'dor'},
        'tier-list-long-names': {taps: [...listLaneSteps('Jungle'), 'Marksman']},
        'tier-list-no-results': {taps: listLaneSteps('Roam'), query: 'fanny'},
        'tier-list-empty': {taps: [...listLaneSteps('Gold'), 'Support']},
        'tier-list-version-1-pack': {state: VERSION_1_PACK, taps: [tierList]},
        'tier-list-hero': {state: HERO_POOL, taps: listHeroSteps('Saber')},
        'hero-expanded': {taps: [...listHeroSteps('Minsitthar'), /^Counters, All/]},
        'hero-long-name': {state: PREPARATIONS, taps: listHeroSteps('Popol and Kupa')},
        'hero-version-1-pack': {state: VERSION_1_PACK, taps: listHeroSteps('Yi Sun-shin')},
    };
}
