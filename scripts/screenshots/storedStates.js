import {createStoredDraft} from '../../e2e/support/preview';

const HOUR_MS = 3600000;
const BANS = ['zhuxin', 'hayabusa', 'angela', 'lukas', 'gloo', 'kalea', 'granger', 'arlott'];
const COMMON_DRAFT = {enemies: ['estes', 'layla', 'fanny', 'valir'], bans: BANS, myIndex: 1};

export function createDraftState(allies, allyLanes, overrides) {
    return {draft: createStoredDraft({...COMMON_DRAFT, allies, allyLanes, ...overrides})};
}

function createPreparationEntry(description) {
    const [heroId, lane, emblemId, spellId] = description.split(' ');

    return [
        `preparation/${heroId}/${lane}`,
        {id: description, heroId, lane, emblemId, spellId, updatedAt: '2027-01-01'},
    ];
}

export function createTrialState(usedHours) {
    const firstOverlayUseAt = new Date(Date.now() - usedHours * HOUR_MS).toISOString();

    return {overlayAccess: {firstOverlayUseAt, unlockedUntil: null, maxSeenAt: null, elapsedRealtimeMs: 0}};
}

export const MID_DRAFT = createDraftState(['ling', 'beatrix', 'kagura'], ['jungle', 'gold', 'mid']);

export const MY_TURN = createDraftState(['ling', null, 'kagura'], ['jungle', 'gold', 'mid'], {
    laneManual: [false, true],
});

export const FIXABLE_CONFLICT = createDraftState(
    ['ling', 'beatrix', 'chou', 'terizla'],
    ['jungle', 'gold', 'exp', 'exp'],
);

export const UNFIXABLE_CONFLICT = createDraftState(
    ['ling', 'beatrix', 'kagura', 'miya'],
    ['jungle', 'gold', 'mid', 'gold'],
);

export const FALLBACK_BUILD = createDraftState([null, 'popol-and-kupa'], [null, 'roam'], {laneManual: [false, true]});

export const LONG_NAMES = createDraftState(
    ['popol-and-kupa', 'yi-sun-shin', 'minsitthar', 'gatotkaca', 'valentina'],
    ['gold', 'jungle', 'exp', 'roam', 'mid'],
    {
        enemies: ['esmeralda', 'guinevere', 'floryn', 'tigreal', 'belerick'],
        bans: [...BANS, 'benedetta', 'yu-zhong'],
    },
);

export const PREPARATIONS = Object.fromEntries(
    [
        'beatrix gold marksman flicker',
        'chou exp assassin flicker',
        'chou roam tank flicker',
        'estes roam support revitalize',
        'kagura mid mage purify',
        'ling jungle assassin retribution',
        'popol-and-kupa gold marksman inspire',
    ].map(createPreparationEntry),
);

export const PREPARED_DRAFT = {...MID_DRAFT, ...PREPARATIONS};
