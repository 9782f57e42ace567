import {createCatalog} from 'core/content';
import {resolveForm, setFormHero, setFormLane} from 'core/preparationForm';
import {createPreparation, createTestCatalog, createVersion1Pack} from 'test/factories';

const catalog = createTestCatalog();
const OWN_TALENT_IDS = ['rupture', 'tenacity', 'killing-spree'];
const MIYA_GOLD = createPreparation({heroId: 'miya', lane: 'gold', talentIds: OWN_TALENT_IDS});
const MIYA_MID = createPreparation({heroId: 'miya', lane: 'mid', spellId: 'flicker'});
const preparations = [MIYA_GOLD, MIYA_MID];

const NEW_FORM = {heroId: 'estes', lane: 'roam'};
const EDIT_FORM = {heroId: 'miya', lane: 'gold', editedPreparation: MIYA_GOLD};

function resolveTestForm(form) {
    return resolveForm({catalog, preparations, form});
}

it("starts a new entry from the hero's build, without talents", () => {
    expect(resolveTestForm(NEW_FORM).choices).toEqual({
        heroId: 'estes',
        lane: 'roam',
        emblemId: 'marksman',
        talentIds: null,
        spellId: 'inspire',
    });
});

it('resolves to null for a hero that the catalog lacks', () => {
    expect(resolveTestForm({heroId: 'removed-hero', lane: 'mid'})).toBeNull();
});

it.each([
    ['emblemId', 'marksman'],
    ['spellId', 'inspire'],
])("replaces an unknown %s with the build's", (field, expectedId) => {
    expect(resolveTestForm({...NEW_FORM, [field]: 'removed-id'}).choices[field]).toBe(expectedId);
});

describe('setFormHero', () => {
    const changedForm = {...NEW_FORM, emblemId: 'marksman', spellId: 'retribution'};

    it("starts from the other hero's stored values", () => {
        const form = setFormHero({catalog, form: changedForm, heroId: 'miya'});

        expect(resolveTestForm(form).choices).toMatchObject({lane: 'gold', emblemId: 'assassin', spellId: 'purify'});
    });

    it('keeps the choices for the same hero', () => {
        expect(setFormHero({catalog, form: changedForm, heroId: 'estes'}).spellId).toBe('retribution');
    });

    it('does not move the opened entry to another hero', () => {
        expect(setFormHero({catalog, form: EDIT_FORM, heroId: 'chou'})).toEqual({heroId: 'chou', lane: 'exp'});
    });
});

describe('setFormLane', () => {
    const changedForm = {heroId: 'miya', lane: 'gold', spellId: 'retribution'};

    it.each([
        ['a prepared lane', 'mid', 'flicker'],
        ['an unprepared lane', 'exp', 'retribution'],
        ['the same lane', 'gold', 'retribution'],
    ])('while adding, gives %s (%s) the spell %s', (_, lane, expectedSpellId) => {
        const form = setFormLane({preparations, form: changedForm, lane});

        expect(resolveTestForm(form).choices.spellId).toBe(expectedSpellId);
    });

    it("keeps the opened entry's values in a prepared lane", () => {
        const form = setFormLane({preparations, form: EDIT_FORM, lane: 'mid'});

        expect(resolveTestForm(form).choices.spellId).toBe('purify');
    });
});

it.each([
    ['an edit moved to a prepared lane', true, {...EDIT_FORM, lane: 'mid'}],
    ['an edit moved to an unprepared lane', false, {...EDIT_FORM, lane: 'exp'}],
    ['an edit in its own lane', false, EDIT_FORM],
    ['an entry that is added again', false, {heroId: 'miya', lane: 'mid'}],
])('for %s, overwritesAnother is %s', (_, expectedValue, form) => {
    expect(resolveTestForm(form).overwritesAnother).toBe(expectedValue);
});

it.each([
    ['a new entry with no choice', false, NEW_FORM],
    ['a new entry with another emblem', true, {...NEW_FORM, emblemId: 'assassin'}],
    ['an unchanged edit', false, EDIT_FORM],
    ['an edit that chooses the stored spell', false, {...EDIT_FORM, spellId: 'purify'}],
    ['an edit of the spell', true, {...EDIT_FORM, spellId: 'flicker'}],
    ['an edit of the lane', true, {...EDIT_FORM, lane: 'exp'}],
    ['an edit that clears the talents', true, {...EDIT_FORM, talentIds: null}],
])('for %s, hasUnsavedChanges is %s', (_, expectedValue, form) => {
    expect(resolveTestForm(form).hasUnsavedChanges).toBe(expectedValue);
});

describe('talents', () => {
    it("are displayed as the build's until they are changed", () => {
        expect(resolveTestForm(NEW_FORM).displayedTalentIds).toEqual(['swift', 'weapon-master', 'quantum-charge']);
    });

    it('are displayed as stored', () => {
        expect(resolveTestForm(EDIT_FORM).displayedTalentIds).toEqual(['rupture', 'tenacity', 'killing-spree']);
    });

    it('are displayed as empty for a build that has none', () => {
        expect(resolveTestForm({heroId: 'estes', lane: 'jungle'}).displayedTalentIds).toEqual([null, null, null]);
    });

    it('are incomplete with one of three chosen', () => {
        const form = {heroId: 'estes', lane: 'jungle', talentIds: ['swift', null, null]};

        expect(resolveTestForm(form).hasIncompleteTalents).toBe(true);
    });

    it('stay stored through an edit with a pack that has no talents', () => {
        const form = {...EDIT_FORM, spellId: 'flicker'};

        const {choices} = resolveForm({catalog: createCatalog(createVersion1Pack()), preparations, form});

        expect(choices.talentIds).toEqual(['rupture', 'tenacity', 'killing-spree']);
    });
});
