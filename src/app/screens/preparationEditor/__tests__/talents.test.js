import {screen} from '@testing-library/react-native';
import {createPreparation, createVersion1Pack} from 'test/factories';
import {pressButtons, pressControl, renderApp} from 'test/renderApp';

const OWN_TALENT_IDS = ['rupture', 'tenacity', 'killing-spree'];

let store;

async function editPreparation(overrides, pack) {
    ({store} = await renderApp({preparations: [createPreparation(overrides)], pack}));
    await pressControl('tab', 'Preparation');
    await pressButtons(/^Kagura, /);
}

async function selectTalent(tier, name) {
    await pressButtons(new RegExp(`^Tier ${tier} talent`));
    await pressControl('radio', name);
}

async function saveTalentIds() {
    await pressButtons('Next: spell', 'Save');

    return store.getState().preparations[0].talentIds;
}

it("starts with the build's talents", async () => {
    await editPreparation();

    expect(screen.getByRole('button', {name: 'Tier 2 talent, Weapon Master'})).toHaveTextContent(/Suggested/);
});

it('stores no talents until one is changed', async () => {
    await editPreparation();

    expect(await saveTalentIds()).toBeUndefined();
});

it('stores all three talents when one is changed', async () => {
    await editPreparation();

    await selectTalent(2, 'Tenacity');

    expect(await saveTalentIds()).toEqual(['swift', 'tenacity', 'quantum-charge']);
});

it('closes the sheet on a choice', async () => {
    await editPreparation();

    await selectTalent(2, 'Tenacity');

    expect(screen.queryByText('Any talent fits any emblem')).toBeNull();
});

it("lists a tier's talents with the suggested one first", async () => {
    await editPreparation({talentIds: OWN_TALENT_IDS});

    await pressButtons('Tier 2 talent, Tenacity');

    expect(screen.getAllByRole('radio', {name: /^Summary of/})[0]).toHaveTextContent(/^Weapon Master/);
});

it('lists no talent of another tier', async () => {
    await editPreparation();

    await pressButtons('Tier 2 talent, Weapon Master');

    expect(screen.queryByRole('radio', {name: 'Rupture'})).toBeNull();
});

it("offers no return to the build's talents while they are in use", async () => {
    await editPreparation();

    expect(screen.queryByText('Use the build’s talents')).toBeNull();
});

it("clears the stored talents on a return to the build's", async () => {
    await editPreparation({talentIds: OWN_TALENT_IDS});

    await pressButtons('Use the build’s talents');

    expect(await saveTalentIds()).toBeUndefined();
});

it('has no talent section with a pack that has no talents', async () => {
    await editPreparation({}, createVersion1Pack());

    expect(screen.queryByText('Talents')).toBeNull();
});

describe('for a build without talents', () => {
    beforeEach(() => editPreparation({lane: 'jungle'}));

    it('asks for a talent in each tier', () => {
        expect(screen.getAllByText('Choose a talent')).toHaveLength(3);
    });

    it.each([
        ['button', 'Next: spell'],
        ['tab', 'Spell'],
    ])('disables the %s "%s" while one talent is chosen', async (role, name) => {
        await selectTalent(1, 'Rupture');

        expect(screen.getByRole(role, {name})).toBeDisabled();
    });

    it('stores three chosen talents', async () => {
        await selectTalent(1, 'Rupture');
        await selectTalent(2, 'Tenacity');
        await selectTalent(3, 'Killing Spree');

        expect(await saveTalentIds()).toEqual(['rupture', 'tenacity', 'killing-spree']);
    });
});
