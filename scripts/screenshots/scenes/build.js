import {createDraftState, FALLBACK_BUILD, LONG_NAMES, PREPARED_DRAFT, VERSION_1_PACK} from '../storedStates';

const COUNTERED_MARKSMAN = createDraftState([null, 'bruno'], [null, 'gold'], {
    enemies: ['ling', 'estes', 'odette', 'edith'],
});

// The longest talent name, and an item that counters four enemies.
const COUNTERED_TANK = createDraftState([null, 'tigreal'], [null, 'roam'], {
    enemies: ['popol-and-kupa', 'benedetta', 'yi-sun-shin', 'lapu-lapu', 'lancelot'],
});

export function listBuildScenes(t) {
    const myHero = t('slot.mine');

    return {
        build: {state: COUNTERED_MARKSMAN, taps: [myHero]},
        'build-prepared': {state: PREPARED_DRAFT, taps: [myHero]},
        'build-jungle': {state: LONG_NAMES, taps: [myHero]},
        'build-tank': {state: COUNTERED_TANK, taps: [myHero]},
        'build-fallback': {state: FALLBACK_BUILD, taps: [myHero]},
        'build-version-1-pack': {state: {...COUNTERED_MARKSMAN, ...VERSION_1_PACK}, taps: [myHero]},
        'build-item': {state: COUNTERED_MARKSMAN, taps: [myHero, /^4 ?Sea Halberd/]},
        'build-item-long-names': {state: COUNTERED_TANK, taps: [myHero, /^4 ?Antique Cuirass/]},
        'build-item-version-1-pack': {
            state: {...COUNTERED_MARKSMAN, ...VERSION_1_PACK},
            taps: [myHero, /^5 ?Sea Halberd/],
        },
    };
}
