import {MID_DRAFT} from '../storedStates';

export function listHeroesScenes(t) {
    const tierList = t('tabs.TierList');
    const lastEnemy = t('slot.enemies', {number: 5});

    return {
        picker: {state: MID_DRAFT, taps: [lastEnemy]},
        'picker-change-hero': {state: MID_DRAFT, taps: [t('slot.mine'), t('slot.changeHero')], query: 'la'},
        'picker-no-results': {state: MID_DRAFT, taps: [lastEnemy, 'Mage'], query: 'franco'},
        'tier-list': {taps: [tierList]},
        'tier-list-hero': {taps: [tierList, 'Fighter', /, Tier S,/]},
    };
}
