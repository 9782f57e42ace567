import {
    createDraftState,
    createPreparationState,
    FALLBACK_BUILD,
    FIXABLE_CONFLICT,
    LONG_NAMES,
    MY_TURN,
    PREPARED_DRAFT,
    VERSION_1_PACK,
} from '../storedStates';
import {skipToLastMinutes} from '../trialSteps';

const ALLY_LANES = ['mid', 'jungle', 'gold', 'exp', 'roam'];

const MATCH = {
    ...createPreparationState('nolan', 'jungle', 'assassin', 'retribution'),
    ...createDraftState(['cecilion', 'nolan', 'lesley', 'aldous', 'hylos'], ALLY_LANES, {
        enemies: ['estes', 'saber', 'valir', 'popol-and-kupa', 'khaleed'],
    }),
};

const PARTIAL_TEAM = createDraftState([null, 'yi-sun-shin', 'beatrix'], [null, 'jungle', 'gold'], {
    enemies: ['popol-and-kupa', 'guinevere', 'floryn', 'minsitthar', 'gatotkaca'],
});

const LONG_NAME_MATCH = {draft: {...PARTIAL_TEAM.draft, laneOpponentId: 'popol-and-kupa'}};

const TANK_MATCH = createDraftState([null, 'gatotkaca'], [null, 'roam'], {
    enemies: ['popol-and-kupa', 'esmeralda', 'floryn', 'yi-sun-shin', 'eudora'],
});

const SIX_COUNTER_ITEMS = createDraftState([null, 'johnson'], [null, 'roam'], {
    enemies: ['wanwan', 'khaleed', 'harley', 'layla', 'alucard'],
    bans: [],
});

const FIVE_BURST_ENEMIES = createDraftState([null, 'lunox'], [null, 'mid'], {
    enemies: ['nolan', 'suyou', 'benedetta', 'melissa', 'popol-and-kupa'],
    bans: [],
});

const FALLBACK_MATCH = {draft: {...FALLBACK_BUILD.draft, enemies: LONG_NAMES.draft.enemies}};

const CROWDED_LANE = createDraftState(['yi-sun-shin', 'lancelot', 'popol-and-kupa'], ['jungle', 'jungle', 'jungle'], {
    laneManual: [false, false, true],
});

const LESLEY_DRAFT = {
    heroPool: ['popol-and-kupa'],
    ...createDraftState(['ling', null, 'terizla', 'kagura'], ['jungle', null, 'exp', 'mid'], {
        enemies: ['lesley'],
        bans: [],
    }),
};

const LESLEY_COUNTERS_BANNED = {
    ...VERSION_1_PACK,
    ...createDraftState([], [], {
        enemies: ['lesley'],
        bans: VERSION_1_PACK.contentPack.heroMeta
            .filter(({counters}) => counters.includes('lesley'))
            .map(({heroId}) => heroId),
    }),
};

function undoInApp(page) {
    return page.locator('#phone').getByRole('button', {name: 'Undo'}).dispatchEvent('click');
}

function listAppScenes(t) {
    const matchTab = /^Match$/;

    return {
        match: {state: MATCH, taps: [matchTab]},
        'match-long-names': {state: LONG_NAME_MATCH, taps: [matchTab]},
        'match-fallback': {state: FALLBACK_MATCH, taps: [matchTab]},
        'match-version-1-pack': {state: {...MATCH, ...VERSION_1_PACK}, taps: [matchTab]},
        'match-opponent-sheet': {state: MATCH, taps: [matchTab, /opponent/]},
        'match-points-sheet': {state: MATCH, taps: [matchTab, t('match.points.title')]},
    };
}

function listMatchViewScenes(t) {
    const buildStrip = /build/i;
    const matchupTab = t('match.panel.pages.matchup');

    return {
        'panel-build': {state: MATCH},
        'panel-build-mid-draft': {state: PREPARED_DRAFT, taps: [buildStrip]},
        'panel-build-long-names': {state: LONG_NAME_MATCH, taps: [skipToLastMinutes, buildStrip]},
        'panel-build-six-counters': {state: SIX_COUNTER_ITEMS, taps: [skipToLastMinutes, buildStrip]},
        'panel-build-fallback': {state: FALLBACK_MATCH, taps: [skipToLastMinutes, buildStrip]},
        'panel-build-version-1-pack': {state: {...MATCH, ...VERSION_1_PACK}},
        'panel-build-no-hero': {state: MY_TURN, taps: [/^Pick .+\. /, buildStrip, undoInApp]},
        'panel-matchup': {state: MATCH, taps: [matchupTab]},
        'panel-matchup-long-names': {state: LONG_NAME_MATCH, taps: [skipToLastMinutes, buildStrip, matchupTab]},
        'panel-matchup-tank': {state: TANK_MATCH, taps: [skipToLastMinutes, buildStrip, matchupTab]},
        'panel-matchup-version-1-pack': {state: {...MATCH, ...VERSION_1_PACK}, taps: [matchupTab]},
        'panel-item': {state: MATCH, taps: ['Sea Halberd']},
        'panel-item-boots': {state: TANK_MATCH, taps: [skipToLastMinutes, buildStrip, /Boots/]},
        'panel-item-five-enemies': {
            state: FIVE_BURST_ENEMIES,
            taps: [skipToLastMinutes, buildStrip, /, Counters Benedetta/],
        },
        'panel-item-also-consider': {state: MATCH, taps: [(page) => page.getByText(/^vs /).first().tap()]},
        'panel-item-version-1-pack': {state: {...MATCH, ...VERSION_1_PACK}, taps: ['Sea Halberd']},
    };
}

function listSlotEditorScenes(t) {
    const firstEnemy = t('slot.enemies', {number: 1});
    const thirdEnemy = t('slot.enemies', {number: 3});
    const thirdAlly = t('slot.allies', {number: 3});

    return {
        'panel-slot-editor': {state: FIXABLE_CONFLICT, taps: [thirdAlly]},
        'panel-slot-editor-long-names': {state: CROWDED_LANE, taps: [skipToLastMinutes, thirdAlly]},
        'panel-slot-editor-empty': {state: MY_TURN, taps: [t('panel.lanes')]},
        'panel-enemy-editor': {state: MY_TURN, taps: [thirdEnemy]},
        'panel-enemy-editor-long-names': {state: LESLEY_DRAFT, taps: [skipToLastMinutes, firstEnemy]},
        'panel-enemy-editor-full-team': {state: MATCH, taps: [skipToLastMinutes, t('match.panel.draft'), thirdEnemy]},
        'panel-enemy-editor-no-counters': {state: LESLEY_COUNTERS_BANNED, taps: [firstEnemy]},
        'panel-enemy-editor-version-1-pack': {state: {...MY_TURN, ...VERSION_1_PACK}, taps: [thirdEnemy]},
    };
}

export function listMatchScenes(t) {
    return {...listAppScenes(t), ...listMatchViewScenes(t), ...listSlotEditorScenes(t)};
}
