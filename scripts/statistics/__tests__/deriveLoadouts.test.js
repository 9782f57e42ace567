import {deriveLoadouts} from '../deriveLoadouts';
import {listCombinations} from '../listCombinations';
import {createCombination} from './sourceFixture';

const BUILD = {heroId: 'archer', lane: 'gold'};
const OLD_LOADOUT = {...BUILD, emblemId: 'fighter', spellId: 'sprint'};

function createSource(overridesList) {
    return {statistics: {builds: {archer: {Gold: {all: overridesList.map(createCombination)}}}}};
}

function deriveLoadout(...overridesList) {
    return deriveLoadouts(createSource(overridesList), {builds: [BUILD], loadouts: [OLD_LOADOUT]}).rows[0];
}

const SPLIT_COMBINATIONS = [
    {emblem: 'Support', spell: 'Flicker', talents: ['Agility', 'Tenacity', 'War Cry'], pickRate: 7},
    {emblem: 'Assassin', spell: 'Purify', talents: ['Rupture', 'Tenacity', 'Brave Smite'], pickRate: 4},
    {emblem: 'Assassin', spell: 'Purify', talents: ['Thrill', 'Tenacity', 'Impure Rage'], pickRate: 6},
];

it('chooses the emblem with the largest summed share', () => {
    expect(deriveLoadout(...SPLIT_COMBINATIONS).emblemId).toBe('assassin');
});

it('weighs an emblem by share, not by its number of combinations', () => {
    const loadout = deriveLoadout(
        {emblem: 'Mage', pickRate: 20},
        {emblem: 'Tank', pickRate: 5},
        {emblem: 'Tank', pickRate: 4},
    );

    expect(loadout.emblemId).toBe('mage');
});

it('takes the talents from the most played combination with that emblem', () => {
    expect(deriveLoadout(...SPLIT_COMBINATIONS)).toMatchObject({
        talent1: 'thrill',
        talent2: 'tenacity',
        talent3: 'impure-rage',
    });
});

it('ranks the spells by summed share', () => {
    expect(deriveLoadout(...SPLIT_COMBINATIONS)).toMatchObject({spellId: 'purify', secondSpellId: 'flicker'});
});

it('has no second spell when every combination has the same spell', () => {
    expect(deriveLoadout({spell: 'Flicker'}, {spell: 'Flicker'}).secondSpellId).toBeUndefined();
});

it('gives a tie to the most played combination', () => {
    const loadout = deriveLoadout(
        {emblem: 'Tank', pickRate: 8},
        {emblem: 'Mage', pickRate: 4},
        {emblem: 'Mage', pickRate: 4},
    );

    expect(loadout.emblemId).toBe('tank');
});

it.each([{emblem: null}, {spell: ''}, {talents: ['Swift']}, {talents: ['Swift', null, 'War Cry']}, {pickRate: null}])(
    'keeps the old loadout when the only combination has %j',
    (overrides) => {
        expect(deriveLoadout(overrides)).toEqual(OLD_LOADOUT);
    },
);

it.each([
    ["Berserker's Fury", 'berserkers-fury'],
    ["Haas' Claws", 'haas-claws'],
    ['Fury hammer', 'fury-hammer'],
    ["Valkyrie's Shield", 'athenas-shield'],
    ['Magic Shoes', 'magic-boots'],
    ['Demon Shoes', 'demon-boots'],
])('reads the item "%s" as %s', (name, expectedId) => {
    expect(listCombinations(createSource([{items: [name]}]), BUILD)[0].itemIds).toEqual([expectedId]);
});
