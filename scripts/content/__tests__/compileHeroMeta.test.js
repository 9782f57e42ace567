import {compileHeroMeta} from '../compileHeroMeta';

const KHUFRA_BEATS_FANNY = {heroId: 'khufra', opponentId: 'fanny'};
const FANNY_BEATS_KHUFRA = {heroId: 'fanny', opponentId: 'khufra'};

function compileKhufraMeta(tables) {
    const emptyTables = {matchups: [], editorialCounters: [], synergies: [], editorialSynergies: []};

    return compileHeroMeta({heroes: [{id: 'khufra', tags: []}], ...emptyTables, ...tables})[0];
}

it('counts a matchup of 2.0 points as a counter', () => {
    expect(compileKhufraMeta({matchups: [{...KHUFRA_BEATS_FANNY, winRateDelta: 2}]}).counters).toEqual(['fanny']);
});

it('ignores a matchup below 2.0 points', () => {
    expect(compileKhufraMeta({matchups: [{...KHUFRA_BEATS_FANNY, winRateDelta: 1.9}]}).counters).toEqual([]);
});

it('accepts an unmeasured editorial counter', () => {
    expect(compileKhufraMeta({editorialCounters: [KHUFRA_BEATS_FANNY]}).counters).toEqual(['fanny']);
});

it('drops an editorial counter that a measurement contradicts', () => {
    const meta = compileKhufraMeta({
        editorialCounters: [KHUFRA_BEATS_FANNY],
        matchups: [{...FANNY_BEATS_KHUFRA, winRateDelta: 0.5}],
    });

    expect(meta.counters).toEqual([]);
});

it('drops editorial counters that contradict each other', () => {
    expect(compileKhufraMeta({editorialCounters: [KHUFRA_BEATS_FANNY, FANNY_BEATS_KHUFRA]}).counters).toEqual([]);
});

it('settles contradictory editorial counters by measurement', () => {
    const meta = compileKhufraMeta({
        editorialCounters: [KHUFRA_BEATS_FANNY, FANNY_BEATS_KHUFRA],
        matchups: [{...KHUFRA_BEATS_FANNY, winRateDelta: 0.5}],
    });

    expect(meta.counters).toEqual(['fanny']);
});

it.each(['synergies', 'editorialSynergies'])('mirrors a pair from %s', (tableName) => {
    expect(compileKhufraMeta({[tableName]: [{heroId: 'fanny', allyId: 'khufra'}]}).synergies).toEqual(['fanny']);
});
