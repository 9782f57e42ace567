import {createStoredDraft} from '../../e2e/support/preview';
import version1Pack from '../../test/fixtures/pack-1.0.0.json';

const HOUR_MS = 3600000;
const BANS = ['zhuxin', 'hayabusa', 'angela', 'lukas', 'gloo', 'kalea', 'granger', 'arlott'];
const COMMON_DRAFT = {enemies: ['estes', 'layla', 'fanny', 'valir'], bans: BANS, myIndex: 1};

export function createDraftState(allies, allyLanes, overrides) {
    return {draft: createStoredDraft({...COMMON_DRAFT, allies, allyLanes, ...overrides})};
}

export function createPreparationState(heroId, lane, emblemId, spellId, talentIds) {
    const key = `preparation/${heroId}/${lane}`;

    return {[key]: {id: key, heroId, lane, emblemId, talentIds, spellId, updatedAt: '2027-01-01'}};
}

/** Returns a hero pool with "My heroes first" switched on. */
export function createMyHeroesFirstState(heroPool) {
    return {
        heroPool,
        settings: {
            languageOverride: null,
            rankBand: 'high',
            handleY: 0.5,
            isHintDismissed: true,
            isMyHeroesFirst: true,
        },
    };
}

export function createTrialState(trialAgeHours) {
    const firstOverlayUseAt = new Date(Date.now() - trialAgeHours * HOUR_MS).toISOString();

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

export const PREPARATIONS = {
    ...createPreparationState('beatrix', 'gold', 'marksman', 'flicker'),
    ...createPreparationState('chou', 'exp', 'assassin', 'flicker'),
    ...createPreparationState('chou', 'roam', 'tank', 'flicker'),
    ...createPreparationState('estes', 'roam', 'support', 'revitalize'),
    ...createPreparationState('kagura', 'mid', 'mage', 'purify'),
    ...createPreparationState('ling', 'jungle', 'assassin', 'retribution'),
    ...createPreparationState('popol-and-kupa', 'gold', 'marksman', 'inspire'),
};

export const PREPARED_DRAFT = {...MID_DRAFT, ...PREPARATIONS};

/** The 1.0.0 pack as a download, with a version above the bundled pack's. */
export const VERSION_1_PACK = {contentPack: {...version1Pack, version: 9999}};
