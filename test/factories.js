import {createCatalog, RANK_BANDS} from 'core/content';
import {createEmptyDraft} from 'core/draft';

const ITEMS = [
    {id: 'swift-boots', category: 'movement'},
    {id: 'tough-boots', category: 'movement'},
    {id: 'corrosion-scythe', category: 'attack'},
    {id: 'windtalker', category: 'attack'},
    {id: 'golden-staff', category: 'attack'},
    {id: 'haas-claws', category: 'attack'},
    {id: 'malefic-roar', category: 'attack', tags: ['percentPenetration']},
    {id: 'wind-of-nature', category: 'attack'},
    {id: 'rose-gold-meteor', category: 'attack'},
    {id: 'sea-halberd', category: 'attack', tags: ['antiHeal'], uniquePassive: 'lifebane'},
    {id: 'dominance-ice', category: 'defense', tags: ['antiHeal'], uniquePassive: 'lifebane'},
    {id: 'ice-retribution', category: 'jungle'},
    {id: 'conceal', category: 'roam'},
];

// Every item but a blessing has this recipe, so its combine price is 840.
const ITEM_RECIPE = {price: 2000, componentIds: ['legion-sword', 'dagger']};
const BLESSING_CATEGORIES = ['jungle', 'roam'];

const ITEM_COMPONENTS = [
    {id: 'dagger', price: 250, componentIds: []},
    {id: 'legion-sword', price: 910, componentIds: ['dagger', 'dagger']},
];

const TALENTS = [
    {id: 'swift', tier: 1},
    {id: 'rupture', tier: 1},
    {id: 'weapon-master', tier: 2},
    {id: 'tenacity', tier: 2},
    {id: 'quantum-charge', tier: 3},
    {id: 'killing-spree', tier: 3},
];

export const BASE_TALENT_IDS = ['swift', 'weapon-master', 'quantum-charge'];

export const BASE_ITEM_IDS = [
    'swift-boots',
    'corrosion-scythe',
    'windtalker',
    'golden-staff',
    'haas-claws',
    'malefic-roar',
];

/** The default roster. Its figures are test values, not statistics. */
export const HERO_OPTIONS = [
    {id: 'miya', lanes: ['gold']},
    {id: 'layla', lanes: ['gold'], tier: 'D', winRate: 46.04, pickRate: 3},
    {id: 'chou', lanes: ['exp', 'roam'], roles: ['fighter']},
    {id: 'terizla', lanes: ['exp'], roles: ['fighter'], tier: 'C'},
    {id: 'kagura', lanes: ['mid'], roles: ['mage'], damageType: 'magic', synergies: ['khufra']},
    {id: 'valir', lanes: ['mid'], roles: ['mage'], damageType: 'magic', counterPoints: {khufra: 2.1}},
    {id: 'ling', lanes: ['jungle'], roles: ['assassin'], winRate: 55},
    {id: 'fanny', lanes: ['jungle'], roles: ['assassin'], tier: 'A', banRate: 80},
    {id: 'estes', lanes: ['roam'], roles: ['support'], damageType: 'magic', tags: ['healer']},
    {id: 'franco', lanes: ['roam'], roles: ['tank'], tags: ['frontline', 'crowdControl']},
    {id: 'atlas', lanes: ['roam'], roles: ['tank'], tier: 'C', tags: ['frontline']},
    {
        id: 'khufra',
        lanes: ['roam'],
        roles: ['tank'],
        tier: 'S',
        winRate: 52.34,
        tags: ['frontline'],
        counterPoints: {fanny: 3.4, layla: 1.5},
        synergies: ['kagura'],
    },
];

function createNames(id) {
    const name = id.replaceAll('-', ' ').replace(/\b\w/g, (initial) => initial.toUpperCase());

    return {en: name, id: name};
}

function createNamedChoice(id) {
    return {id, names: createNames(id), summary: {en: `Summary of ${id}`, id: `Ringkasan ${id}`}};
}

function createItem(item) {
    const recipe = BLESSING_CATEGORIES.includes(item.category) ? {} : ITEM_RECIPE;

    return {names: createNames(item.id), tags: [], ...recipe, ...item};
}

function createHero({id, name, aliases = [], roles = ['marksman'], lanes = ['gold'], damageType = 'physical'}) {
    return {id, names: name ? {en: name, id: name} : createNames(id), aliases, roles, lanes, damageType, iconKey: id};
}

function createBaseBuilds({id, lanes = ['gold'], itemIds = BASE_ITEM_IDS}) {
    return lanes.map((lane) => ({
        heroId: id,
        lane,
        archetype: 'marksman',
        emblemId: 'marksman',
        talentIds: BASE_TALENT_IDS,
        spellId: lane === 'jungle' ? 'retribution' : 'inspire',
        secondSpellId: lane === 'jungle' ? undefined : 'flicker',
        blessingId: {jungle: 'ice-retribution', roam: 'conceal'}[lane],
        items: itemIds.map((itemId) => ({itemId, reason: {en: `Reason for ${itemId}`, id: `Alasan ${itemId}`}})),
    }));
}

/** `counters` alone gives each countered hero 2 points, and `counterPoints` alone lists its heroes as countered. */
function createHeroMeta({
    id,
    tags = [],
    counterPoints = {},
    counters = Object.keys(counterPoints),
    synergies = [],
    winRatesByDuration = [50, 50, 50, 50, 50, 50],
    patchChange,
}) {
    return {
        heroId: id,
        tags,
        counters,
        counterPoints: Object.fromEntries(counters.map((heroId) => [heroId, counterPoints[heroId] ?? 2])),
        synergies,
        winRatesByDuration,
        patchChange,
    };
}

function createTierRows({id, tier = 'B', tiersByBand = {}, winRate = 50, pickRate = 1, banRate = 1}) {
    return RANK_BANDS.map((rankBand) => ({
        heroId: id,
        rankBand,
        tier: tiersByBand[rankBand] ?? tier,
        winRate,
        pickRate,
        banRate,
    }));
}

export function createCounterRule({enemyTag, itemId, ...overrides}) {
    const reason = {en: `${itemId} counters ${enemyTag}`, id: `${itemId} melawan ${enemyTag}`};

    return {enemyTag, itemId, archetypes: ['marksman'], replacesCategory: 'attack', weight: 0.5, reason, ...overrides};
}

const COUNTER_RULES = [
    createCounterRule({enemyTag: 'healer', itemId: 'sea-halberd', weight: 1}),
    createCounterRule({
        enemyTag: 'crowdControl',
        itemId: 'tough-boots',
        replacesCategory: 'movement',
        isAdvisory: true,
    }),
];

/** Builds a valid pack. Each entry of `heroes` holds the options for that hero's rows in every array. */
export function createPack({version = 1, heroes = HERO_OPTIONS, counterRules = COUNTER_RULES} = {}) {
    const pack = {
        version,
        publishedAt: '2027-01-05',
        statisticsDate: '2027-01-04',
        gamePatch: '1.2.3',
        jungleSpellId: 'retribution',
        defaultSpellId: 'flicker',
        durationStartMinutes: [10, 12, 14, 16, 18, 20],
        heroes: heroes.map(createHero),
        items: ITEMS.map(createItem),
        itemComponents: ITEM_COMPONENTS.map((component) => ({...component, names: createNames(component.id)})),
        emblems: ['marksman', 'assassin'].map(createNamedChoice),
        talents: TALENTS.map(({id, tier}) => ({...createNamedChoice(id), tier})),
        spells: ['flicker', 'inspire', 'purify', 'retribution'].map(createNamedChoice),
        baseBuilds: heroes.flatMap(createBaseBuilds),
        counterRules,
        heroMeta: heroes.map(createHeroMeta),
        tierRows: heroes.flatMap(createTierRows),
    };

    // A deep copy, so a test that mutates its pack affects no other.
    return JSON.parse(JSON.stringify(pack));
}

const FIELDS_ADDED_AFTER_1_0_0 = [
    'buyPosition',
    'componentIds',
    'counterPoints',
    'durationStartMinutes',
    'isAdvisory',
    'itemComponents',
    'patchChange',
    'price',
    'secondSpellId',
    'talentIds',
    'talents',
    'winRatesByDuration',
];

/** Builds the pack of createPack with only the fields of schema 1.0.0. */
export function createVersion1Pack(packOptions) {
    const omitAddedField = (field, value) => (FIELDS_ADDED_AFTER_1_0_0.includes(field) ? undefined : value);

    return JSON.parse(JSON.stringify(createPack(packOptions), omitAddedField));
}

export function createTestCatalog(packOptions) {
    return createCatalog(createPack(packOptions));
}

/** Builds a draft from partial arrays, padded with empty slots. */
export function createDraft(overrides = {}) {
    const emptyDraft = createEmptyDraft();
    const paddedEntries = Object.entries(overrides).map(([field, value]) => [
        field,
        Array.isArray(value) ? [...value, ...emptyDraft[field].slice(value.length)] : value,
    ]);

    return {...emptyDraft, ...Object.fromEntries(paddedEntries)};
}

export function createPreparation(overrides = {}) {
    return {
        id: '3f0c1f0e-5b1d-4c57-9a53-0d6f3a1c2b7e',
        heroId: 'kagura',
        lane: 'mid',
        emblemId: 'assassin',
        spellId: 'purify',
        updatedAt: '2027-01-01T00:00:00.000Z',
        ...overrides,
    };
}
