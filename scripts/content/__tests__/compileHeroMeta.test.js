import {compileHeroMeta} from '../compileHeroMeta';

function compileKhufraMeta(tables) {
    const emptyTables = {matchups: [], synergies: [], editorialSynergies: [], durations: [], patchChanges: []};

    return compileHeroMeta({heroes: [{id: 'khufra', tags: []}], ...emptyTables, ...tables})[0];
}

function createMatchup(winRateDelta, opponentId = 'fanny') {
    return {heroId: 'khufra', opponentId, winRateDelta};
}

it('counts a matchup of 1.0 points as a counter', () => {
    expect(compileKhufraMeta({matchups: [createMatchup(1)]}).counters).toEqual(['fanny']);
});

it('ignores a matchup below 1.0 points', () => {
    expect(compileKhufraMeta({matchups: [createMatchup(0.9)]}).counters).toEqual([]);
});

it("gives a counter the matchup's points", () => {
    expect(compileKhufraMeta({matchups: [createMatchup(2.4)]}).counterPoints).toEqual({fanny: 2.4});
});

it('ignores the order of the matchup rows', () => {
    const matchups = [createMatchup(3, 'ling'), createMatchup(2, 'fanny')];

    expect(compileKhufraMeta({matchups}).counters).toEqual(['fanny', 'ling']);
});

it("ignores a matchup in the opponent's favour", () => {
    const matchups = [{heroId: 'fanny', opponentId: 'khufra', winRateDelta: 3}];

    expect(compileKhufraMeta({matchups}).counters).toEqual([]);
});

it.each(['synergies', 'editorialSynergies'])('mirrors a pair from %s', (tableName) => {
    expect(compileKhufraMeta({[tableName]: [{heroId: 'fanny', allyId: 'khufra'}]}).synergies).toEqual(['fanny']);
});

it('lists an ally once when both tables have the pair', () => {
    const pairs = [{heroId: 'khufra', allyId: 'fanny'}];

    expect(compileKhufraMeta({synergies: pairs, editorialSynergies: pairs}).synergies).toEqual(['fanny']);
});
