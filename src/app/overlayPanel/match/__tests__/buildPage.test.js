import {screen} from '@testing-library/react-native';
import {colors} from 'app/theme';
import {BASE_ITEM_IDS, createPack, createPreparation, createVersion1Pack} from 'test/factories';
import {createPackWithOptions, MATCH_DRAFT} from 'test/matchFixture';
import {PANEL_SIZES, renderSizedPanel} from 'test/renderSizedPanel';

describe.each(Object.keys(PANEL_SIZES))('in a %s panel', (sizeName) => {
    function openBuild(options) {
        return renderSizedPanel(sizeName, {draft: MATCH_DRAFT, ...options});
    }

    it('names the items in buy order', async () => {
        await openBuild();

        const itemNames = screen.getAllByText(/Swift Boots|Scythe|Windtalker|Staff|Halberd|Roar/);

        expect(itemNames.map(({props}) => props.children)).toEqual([
            'Swift Boots',
            'Corrosion Scythe',
            'Windtalker',
            'Golden Staff',
            'Sea Halberd',
            'Malefic Roar',
        ]);
    });

    it.each([
        ['the enemy that an item counters', 'Counter · Estes'],
        ['the blessing', 'Blessing · Conceal'],
        ['an item to consider', 'Tough Boots'],
        ['the enemy of an item to consider', 'vs Franco'],
        ['the lane', 'Roam'],
        ['the emblem', 'Marksman'],
        ['a talent', 'Weapon Master'],
        ['the spell', 'Inspire'],
        ['the second spell', 'Also played: Flicker'],
    ])('shows %s', async (_subject, expectedText) => {
        await openBuild();

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    describe('with a Preparation', () => {
        beforeEach(() =>
            openBuild({preparations: [createPreparation({heroId: 'khufra', lane: 'roam', spellId: 'purify'})]}),
        );

        it('shows its spell', () => {
            expect(screen.getByText('Purify')).toBeOnTheScreen();
        });

        it('shows the note', () => {
            expect(screen.getByText('Your preparation')).toBeOnTheScreen();
        });
    });

    it('shows no note without a Preparation', async () => {
        await openBuild();

        expect(screen.queryByText('Your preparation')).toBeNull();
    });

    it('names the lane of a fallback build', async () => {
        await openBuild({draft: {...MATCH_DRAFT, allyLanes: ['exp', 'gold', 'roam', 'mid', 'jungle']}});

        expect(screen.getByText('Using Roam build')).toBeOnTheScreen();
    });

    it('omits an empty "Also consider"', async () => {
        await openBuild({draft: {...MATCH_DRAFT, enemies: ['fanny', 'layla', 'valir', 'estes', 'terizla']}});

        expect(screen.queryByText('Also consider')).toBeNull();
    });

    describe('on a 1.0.0 pack', () => {
        beforeEach(() => openBuild({pack: createVersion1Pack()}));

        it('shows the counter items', () => {
            expect(screen.getByRole('button', {name: 'Sea Halberd, Counters Estes'})).toBeOnTheScreen();
        });

        it('omits the talents', () => {
            expect(screen.queryByLabelText(/^Talents/)).toBeNull();
        });
    });
});

it('counts the countered enemies that do not fit', async () => {
    const healer = {tags: ['healer']};
    const pack = createPackWithOptions({fanny: healer, layla: healer, valir: healer});

    await renderSizedPanel('landscape', {draft: MATCH_DRAFT, pack});

    expect(screen.getByText('Counter · Estes, Fanny +2')).toBeOnTheScreen();
});

it('shortens a second spell that does not fit', async () => {
    const pack = createPack();
    pack.spells.find(({id}) => id === 'flicker').names.en = 'Flicker of the Abyss';

    await renderSizedPanel('small', {draft: MATCH_DRAFT, pack});

    expect(screen.getByText('Also: Flicker of the Abyss')).toBeOnTheScreen();
});

it.each([
    ['a replacement on a gold badge', BASE_ITEM_IDS, colors.onAccent],
    ['a base item in plain text', BASE_ITEM_IDS.with(4, 'sea-halberd'), colors.secondary],
])('names the enemy of %s', async (_, itemIds, color) => {
    await renderSizedPanel('landscape', {draft: MATCH_DRAFT, pack: createPackWithOptions({khufra: {itemIds}})});

    expect(screen.getByText('Counter · Estes')).toHaveStyle({color});
});
