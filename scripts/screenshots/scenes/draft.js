import {
    createDraftState,
    createMyHeroesFirstState,
    FIXABLE_CONFLICT,
    LONG_NAMES,
    MID_DRAFT,
    MY_TURN,
    PREPARED_DRAFT,
    UNFIXABLE_CONFLICT,
    VERSION_1_PACK,
} from '../storedStates';

const HERO_POOL = createMyHeroesFirstState([
    'bruno',
    'popol-and-kupa',
    'beatrix',
    'saber',
    'tigreal',
    'chou',
    'kagura',
    'estes',
    'belerick',
]);
const MY_GOLD_SLOT = {laneManual: [false, false, true], myIndex: 2};
const LONG_ENEMIES = ['esmeralda', 'guinevere', 'benedetta', 'yu-zhong', 'lapu-lapu'];

const MY_HEROES_FIRST = {
    ...HERO_POOL,
    ...createDraftState(['suyou', 'xavier'], ['jungle', 'mid', 'gold'], {
        ...MY_GOLD_SLOT,
        enemies: ['ling', 'estes', 'lesley'],
    }),
};
const MY_HEROES_BANS = {
    ...HERO_POOL,
    ...createDraftState([], [null, null, 'gold'], {...MY_GOLD_SLOT, enemies: [], bans: []}),
};
const LAST_PICK = createDraftState(
    ['minsitthar', 'popol-and-kupa', 'yi-sun-shin', 'valentina'],
    ['exp', 'jungle', 'jungle', 'mid'],
    {
        laneManual: [false, false, true],
        enemies: LONG_ENEMIES,
    },
);
const LONG_BANS = createDraftState(['ling', 'beatrix', 'kagura', 'chou'], ['jungle', 'gold', 'mid', 'exp'], {
    laneManual: [true],
    bans: ['popol-and-kupa', 'yi-sun-shin', 'minsitthar', 'gatotkaca', ...LONG_ENEMIES],
});
const TWO_CONFLICTS = createDraftState(
    ['lancelot', 'popol-and-kupa', 'ling', 'melissa'],
    ['jungle', 'gold', 'jungle', 'gold'],
);
const FULL_TEAM = createDraftState(
    ['ling', 'beatrix', 'kagura', 'chou', 'tigreal'],
    ['jungle', 'gold', 'mid', 'exp', 'roam'],
);

export function listDraftScenes(t) {
    const selectBanTab = (page) => page.getByRole('tab', {name: t('suggestions.ban')}).tap();

    return {
        'draft-empty': {},
        'draft-my-turn': {state: MY_TURN},
        draft: {state: PREPARED_DRAFT},
        'draft-my-heroes': {state: MY_HEROES_FIRST},
        'draft-bans': {state: MY_HEROES_BANS},
        'draft-bans-long-names': {state: LONG_BANS, taps: [selectBanTab]},
        'draft-bans-complete': {state: LONG_NAMES, taps: [selectBanTab]},
        'draft-conflict': {state: FIXABLE_CONFLICT},
        'draft-conflict-no-fix': {state: UNFIXABLE_CONFLICT},
        'draft-two-conflicts': {state: TWO_CONFLICTS},
        'draft-last-pick-long-names': {state: LAST_PICK},
        'draft-team-complete': {state: FULL_TEAM},
        'draft-version-1-pack': {state: {...MY_HEROES_FIRST, ...VERSION_1_PACK}},
        'sheet-filter': {state: MY_HEROES_FIRST, taps: [t('filter.title')]},
        'sheet-team-check': {state: MID_DRAFT, taps: [t('teamCheck.title')]},
        'sheet-team-check-all-gaps': {state: TWO_CONFLICTS, taps: [t('teamCheck.title')]},
        'sheet-team-check-long-names': {state: LONG_NAMES, taps: [t('teamCheck.title')]},
        'sheet-rank': {state: MID_DRAFT, taps: [t('rank.title')]},
        'sheet-lane': {state: MID_DRAFT, taps: [t('lane.ofSlot', {name: t('slot.allies', {number: 3})})]},
        'sheet-next-match': {state: MY_HEROES_FIRST, taps: [t('common.reset')]},
        'sheet-next-match-empty': {taps: [t('common.reset')]},
    };
}
