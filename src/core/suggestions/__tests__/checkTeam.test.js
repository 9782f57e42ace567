import {addPick} from 'core/draft';
import {checkTeam} from 'core/suggestions';
import {createDraft, createTestCatalog, HERO_OPTIONS} from 'test/factories';

const catalog = createTestCatalog({
    heroes: [
        ...HERO_OPTIONS,
        {id: 'argus', lanes: ['exp'], tier: 'D'},
        {id: 'eudora', lanes: ['mid'], damageType: 'magic', tier: 'D'},
        {id: 'harley', lanes: ['jungle'], damageType: 'magic', tier: 'D'},
        {id: 'karina', lanes: ['jungle'], damageType: 'mixed', tier: 'D'},
        {id: 'kimmy', lanes: ['gold', 'mid'], damageType: 'mixed', tier: 'A'},
    ],
});

/** Returns a draft with each ally in its first lane. */
function createTeamDraft(allies, overrides) {
    return createDraft({
        allies,
        allyLanes: allies.map((heroId) => catalog.heroesById.get(heroId).lanes[0]),
        ...overrides,
    });
}

function checkAllies(allies, overrides) {
    return checkTeam({catalog, draft: createTeamDraft(allies, overrides), rankBand: 'high'});
}

function findGap(type, allies, overrides) {
    return checkAllies(allies, overrides).gaps.find((gap) => gap.type === type);
}

it('reports nothing below three allies', () => {
    expect(checkAllies(['miya', 'ling'])).toBeNull();
});

it('offers the best-scoring free hero for each gap', () => {
    expect(checkAllies(['miya', 'ling', 'chou']).gaps).toEqual([
        {type: 'frontline', heroId: 'khufra', lane: 'roam'},
        {type: 'crowdControl', heroId: 'franco', lane: 'roam'},
        {type: 'mostlyPhysical', heroId: 'estes', lane: 'roam'},
        {type: 'openLanes', heroId: 'khufra', lane: 'roam'},
    ]);
});

it('reports no gap for a complete team', () => {
    expect(checkAllies(['miya', 'ling', 'chou', 'kagura', 'franco']).gaps).toEqual([]);
});

describe('the damage mix', () => {
    it('is the share of physical heroes', () => {
        expect(checkAllies(['miya', 'ling', 'kagura']).physicalPercent).toBe(67);
    });

    it('counts mixed damage as half physical', () => {
        expect(checkAllies(['kimmy', 'khufra', 'ling', 'argus']).physicalPercent).toBe(88);
    });

    it('is a gap at 88% physical', () => {
        expect(findGap('mostlyPhysical', ['kimmy', 'khufra', 'ling', 'argus'])).toBeDefined();
    });

    it('is a gap at 83% magic', () => {
        expect(findGap('mostlyMagic', ['kimmy', 'eudora', 'harley'])).toBeDefined();
    });

    it.each([
        [88, false, ['kimmy', 'khufra', 'ling', 'argus']],
        [80, true, ['miya', 'khufra', 'ling', 'argus', 'eudora']],
        [20, true, ['kimmy', 'eudora', 'harley', 'estes', 'karina']],
        [17, false, ['kimmy', 'eudora', 'harley']],
    ])('at %i%% physical has isDamageBalanced %s', (physicalPercent, isDamageBalanced, allies) => {
        expect(checkAllies(allies)).toMatchObject({physicalPercent, isDamageBalanced});
    });
});

describe('the offered hero', () => {
    it('brings the damage mix within 80%', () => {
        // Kimmy scores higher, but her mixed damage would leave the team at 90% physical.
        expect(findGap('mostlyPhysical', ['miya', 'franco', 'ling', 'argus']).heroId).toBe('kagura');
    });

    it('is null when no hero closes the gap in an open lane', () => {
        expect(findGap('frontline', ['miya', 'ling', 'estes'])).toEqual({type: 'frontline', heroId: null, lane: null});
    });

    it('is null for a full team', () => {
        expect(findGap('openLanes', ['miya', 'layla', 'chou', 'kagura', 'ling']).heroId).toBeNull();
    });

    it('is not banned', () => {
        expect(findGap('frontline', ['miya', 'ling', 'chou'], {bans: ['khufra']}).heroId).toBe('franco');
    });

    it('gets its first open lane', () => {
        expect(findGap('openLanes', ['miya', 'ling', 'franco'])).toEqual({
            type: 'openLanes',
            heroId: 'kimmy',
            lane: 'mid',
        });
    });

    it('plays the manual lane of the only empty slot', () => {
        const lanes = {
            allyLanes: ['gold', 'gold', 'exp', 'jungle', 'mid'],
            laneManual: [false, false, false, false, true],
        };

        expect(findGap('openLanes', ['miya', 'layla', 'argus', 'ling'], lanes).lane).toBe('mid');
    });

    it('goes to its open lane instead of my empty Gold slot', () => {
        const draft = createDraft({
            allies: [null, 'eudora', 'ling', 'argus'],
            allyLanes: ['gold', 'mid', 'jungle', 'exp'],
            laneManual: [true],
        });
        const [{heroId, lane}] = checkTeam({catalog, draft, rankBand: 'high'}).gaps;

        expect(addPick({catalog, draft, heroId, lane})).toMatchObject({
            allies: [null, 'eudora', 'ling', 'argus', 'khufra'],
            allyLanes: ['gold', 'mid', 'jungle', 'exp', 'roam'],
        });
    });
});
