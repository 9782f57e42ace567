import {deriveMatchups} from '../deriveMatchups';
import {createOpponents} from './sourceFixture';

const HEROES = [{id: 'archer'}, {id: 'knight'}, {id: 'priest'}];
const ARCHER_COUNTERS_KNIGHT = {heroId: 'archer', opponentId: 'knight', winRateDelta: 2.4};
const PRIEST_COUNTERS_ARCHER = {heroId: 'priest', opponentId: 'archer', winRateDelta: 3.1};

const COUNTERS = {
    archer: createOpponents({knight: 2.4}, {priest: -3.1}),
    knight: createOpponents({}, {archer: -2.4}),
    priest: createOpponents({archer: 3.1}, {}),
};

function deriveTable(counterOverrides, oldMatchups = []) {
    const source = {statistics: {counters: {...COUNTERS, ...counterOverrides}}};

    return deriveMatchups(source, {heroes: HEROES, matchups: oldMatchups});
}

it('lists each pair once, with the hero that gains first', () => {
    expect(deriveTable({}).rows).toEqual([ARCHER_COUNTERS_KNIGHT, PRIEST_COUNTERS_ARCHER]);
});

it('drops an old pair that neither hero lists any more', () => {
    expect(deriveTable({}, [{heroId: 'knight', opponentId: 'priest', winRateDelta: 5}]).rows).toHaveLength(2);
});

it('ignores an opponent that is not one of our heroes', () => {
    expect(deriveTable({priest: createOpponents({dragon: 4}, {})}).rows).toHaveLength(2);
});

it.each([undefined, {}, {all: null}, createOpponents({}, {}), createOpponents({archer: null}, {})])(
    'reports a hero whose opponents are %j',
    (opponents) => {
        expect(deriveTable({priest: opponents}).unmeasuredKeys).toEqual(['priest']);
    },
);

describe('for a hero without measured opponents', () => {
    it.each([
        {heroId: 'priest', opponentId: 'knight', winRateDelta: 5},
        {heroId: 'knight', opponentId: 'priest', winRateDelta: 5},
    ])('keeps the old pair $heroId/$opponentId', (oldMatchup) => {
        expect(deriveTable({priest: undefined}, [oldMatchup]).rows).toContainEqual(oldMatchup);
    });

    it("prefers the opponent's measurement to the old pair", () => {
        const {rows} = deriveTable({priest: undefined}, [{heroId: 'archer', opponentId: 'priest', winRateDelta: 5}]);

        expect(rows).toEqual([ARCHER_COUNTERS_KNIGHT, PRIEST_COUNTERS_ARCHER]);
    });
});
