import {deriveSynergies} from '../deriveSynergies';

const HEROES = [
    {id: 'archer', lanes: ['gold'], pickRates: [0.4, 0.6]},
    {id: 'gunner', lanes: ['mid', 'gold'], pickRates: [5, 5]},
    {id: 'hermit', lanes: ['mid'], pickRates: [0.09, 0.09]},
    {id: 'knight', lanes: ['exp'], pickRates: [0.1, 0.1]},
    {id: 'abbot', lanes: ['roam'], pickRates: [5, 5]},
];

/** Only the archer has lists of best allies. */
function deriveTable({duoIds = [], teammateIds = [], oldSynergies = []}) {
    const createAllies = (heroIds) => heroIds.map((slug) => ({slug}));
    const source = {
        duos: {heroes: {archer: {all: {best: createAllies(duoIds)}}}},
        statistics: {teammates: {archer: {all: createAllies(teammateIds)}}},
    };
    const rates = HEROES.flatMap(({id, pickRates}) => pickRates.map((pickRate) => ({heroId: id, pickRate})));

    return deriveSynergies(source, {heroes: HEROES, rates, synergies: oldSynergies});
}

it('joins both lists into pairs in id order', () => {
    expect(deriveTable({duoIds: ['knight'], teammateIds: ['abbot']}).rows).toEqual([
        {heroId: 'archer', allyId: 'knight'},
        {heroId: 'abbot', allyId: 'archer'},
    ]);
});

it('omits a pair that shares a lane', () => {
    expect(deriveTable({duoIds: ['gunner']}).rows).toEqual([]);
});

it('omits a pair whose mean pick rates multiply to less than 0.05', () => {
    expect(deriveTable({duoIds: ['hermit']}).rows).toEqual([]);
});

it('reports a hero that lacks one of the lists', () => {
    expect(deriveTable({duoIds: ['knight']}).unmeasuredKeys).toContain('archer');
});

it('keeps the old pairs of a hero without lists', () => {
    const oldSynergies = [{heroId: 'archer', allyId: 'hermit'}];

    expect(deriveTable({duoIds: ['gunner'], teammateIds: ['gunner'], oldSynergies}).rows).toEqual(oldSynergies);
});

it('drops an old pair with a hero that was removed', () => {
    expect(deriveTable({oldSynergies: [{heroId: 'dragon', allyId: 'hermit'}]}).rows).toEqual([]);
});
