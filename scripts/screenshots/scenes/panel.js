import {
    createDraftState,
    createMyHeroesFirstState,
    LONG_NAMES,
    MID_DRAFT,
    PREPARATIONS,
    UNFIXABLE_CONFLICT,
    VERSION_1_PACK,
} from '../storedStates';
import {skipToExpiry, skipToLastMinutes} from '../trialSteps';

const HERO_POOL = createMyHeroesFirstState(['granger', 'melissa', 'popol-and-kupa', 'khufra', 'tigreal']);
const BANS = ['hirara', 'marcel', 'sun', 'belerick', 'carmilla', 'obsidia', 'estes', 'nolan'];
const ENEMIES = ['rafaela', 'lesley', 'fanny', 'luo-yi'];

/** A lobby in which the player is fourth, with a manual lane and a hero pool. */
function createLobbyState(allies, allyLanes, draftFields) {
    const lobbyFields = {myIndex: 3, laneManual: [false, false, false, true], bans: BANS, enemies: ENEMIES};

    return {...HERO_POOL, ...createDraftState(allies, allyLanes, {...lobbyFields, ...draftFields})};
}

const ALLIES = ['yi-sun-shin', 'kagura', 'benedetta'];
const LANES = ['jungle', 'mid', 'exp', 'gold'];
const BAN_PHASE = createLobbyState([], [null, null, null, 'gold'], {enemies: [], bans: ['hirara']});
const MY_TURN = createLobbyState(ALLIES, LANES, {firstPickGroup: 'allies'});
const AFTER_MY_PICK = {...createLobbyState([...ALLIES, 'beatrix'], LANES), ...PREPARATIONS};
const LONG_ENEMIES = ['esmeralda', 'guinevere', 'minsitthar', 'yi-sun-shin', 'gatotkaca'];

function failStorageWrites(page) {
    return page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('Storage is full');
        };
    });
}

export function listPanelScenes(t) {
    const lastEnemy = t('slot.enemies', {number: 5});
    const enterBans = t('panel.enterBans');

    return {
        panel: {state: MY_TURN},
        'panel-empty': {},
        'panel-ban-phase': {state: BAN_PHASE},
        'panel-lane-filter': {state: MY_TURN, taps: [skipToLastMinutes, t('panel.laneFilter')]},
        'panel-after-my-pick': {state: AFTER_MY_PICK},
        'panel-open-lanes': {state: MID_DRAFT},
        'panel-conflict': {
            state: {
                ...createLobbyState(
                    ['popol-and-kupa', 'lancelot', 'kagura', 'chou'],
                    ['jungle', 'jungle', 'mid', 'roam'],
                ),
                ...PREPARATIONS,
            },
            taps: [skipToLastMinutes],
        },
        'panel-conflict-without-fix': {state: UNFIXABLE_CONFLICT},
        'panel-long-names': {state: createLobbyState(['valentina'], ['mid'], {enemies: LONG_ENEMIES, laneManual: []})},
        'panel-ten-bans': {state: createLobbyState(ALLIES, LANES, {bans: [...BANS, 'saber', 'kaja']})},
        'panel-team-full': {state: createLobbyState([...ALLIES, 'beatrix', 'khufra'], [...LANES, 'roam'])},
        'panel-complete': {state: LONG_NAMES, taps: [skipToLastMinutes, t('tabs.Draft')]},
        'panel-complete-conflict': {
            state: createLobbyState([...ALLIES, 'beatrix', 'miya'], [...LANES, 'gold'], {
                enemies: [...ENEMIES, 'chou'],
            }),
            taps: [t('tabs.Draft')],
        },
        'panel-time-is-up': {state: MY_TURN, taps: [skipToExpiry]},
        'panel-save-failed': {state: BAN_PHASE, taps: [failStorageWrites, /^Ban \w+\. /]},
        'panel-version-1-pack': {state: {...AFTER_MY_PICK, ...VERSION_1_PACK}},
        'panel-picker': {state: BAN_PHASE, taps: [enterBans, 'Marcel', 'Sun', 'Belerick']},
        'panel-picker-question': {state: BAN_PHASE, taps: [skipToLastMinutes, enterBans, t('panel.groups.enemies')]},
        'panel-picker-initial': {state: MY_TURN, taps: [skipToLastMinutes, lastEnemy, /^L$/]},
        'panel-picker-long-name': {taps: [lastEnemy, 'P Q', 'Popol and Kupa']},
        'panel-picker-undo': {
            state: MY_TURN,
            taps: [skipToLastMinutes, t('panel.chooseHero'), 'Popol and Kupa', t('common.undo')],
        },
        'panel-bans': {state: MID_DRAFT, taps: [skipToLastMinutes, t('nextMatch.banCount', {count: 8})]},
        'panel-reset': {state: AFTER_MY_PICK, taps: [skipToLastMinutes, t('common.reset')]},
        'panel-reset-empty': {taps: [t('common.reset')]},
    };
}
