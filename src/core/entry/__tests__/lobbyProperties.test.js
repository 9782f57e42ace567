import {assert, boolean, constantFrom, integer, property, record, shuffledSubarray} from 'fast-check';
import {LANES} from 'core/content';
import {listHeroIds} from 'core/draft';
import {createTestCatalog} from 'test/factories';
import {playLobby} from 'test/playLobby';

const RUN_OPTIONS = {seed: 1, numRuns: 1000};

const heroes = Array.from({length: 20}, (_, index) => ({id: `hero-${index}`, lanes: [LANES[index % 5]]}));
const catalog = createTestCatalog({heroes});

const lobbyArbitrary = record({
    firstPickGroup: constantFrom('allies', 'enemies'),
    isFirstPickStatedLate: boolean(),
    myIndex: integer({min: 0, max: 4}),
    myLane: constantFrom(...LANES),
    myEntryTime: constantFrom('onTurn', 'beforeBans', 'afterBans'),
    doesPartnerPickFirst: boolean(),
    banCount: integer({min: 6, max: 10}),
    heroIds: shuffledSubarray(
        heroes.map((hero) => hero.id),
        {minLength: 20},
    ),
}).map(({heroIds, banCount, ...lobby}) => ({
    ...lobby,
    allies: heroIds.slice(0, 5),
    enemies: heroIds.slice(5, 10),
    bans: heroIds.slice(10, 10 + banCount),
}));

function assertEveryLobby(checkResult) {
    const lobbyProperty = property(lobbyArbitrary, (lobby) => {
        checkResult(playLobby({catalog, rankBand: 'high', lobby}), lobby);
    });

    assert(lobbyProperty, RUN_OPTIONS);
}

it('puts every hero of a lobby in its own slot', () => {
    assertEveryLobby(({draft}, {allies, enemies, bans}) =>
        expect([draft.allies, draft.enemies, listHeroIds(draft, 'bans')]).toEqual([allies, enemies, bans]),
    );
});

it('shows the suggestions throughout my turn', () => {
    assertEveryLobby(({didSuggestOnMyTurn}) => expect(didSuggestOnMyTurn).toBe(true));
});

it('gives my hero my lane', () => {
    assertEveryLobby(({draft}, {myIndex, myLane}) => expect(draft.allyLanes[myIndex]).toBe(myLane));
});

it('needs at most three taps on a slot', () => {
    assertEveryLobby(({taps}) => expect(taps.filter((tap) => tap === 'slot').length).toBeLessThanOrEqual(3));
});
