import {screen} from '@testing-library/react-native';
import {createVersion1Pack} from 'test/factories';
import {MATCH_DRAFT} from 'test/matchFixture';
import {pressButtons} from 'test/renderApp';
import {renderSizedPanel} from 'test/renderSizedPanel';

describe.each(['landscape', 'portrait'])('in a %s panel', (sizeName) => {
    async function openItem(name, options) {
        await renderSizedPanel(sizeName, {draft: MATCH_DRAFT, ...options});
        await pressButtons(name);
    }

    it.each([
        ['position', 'Item 5'],
        ['price', '2,000'],
        ['tab in the shop', 'Shop › Attack'],
        ['reason', /^sea-halberd \w+ healer/],
        ['countered enemy', 'Counter · Estes'],
        ['replaced item', 'Haas Claws'],
    ])('shows an item’s %s', async (_, expectedText) => {
        await openItem(/^Sea Halberd/);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        ['a component with its own', 0, 'Legion SwordDagger + Dagger910'],
        ['a basic component', 1, 'Dagger250'],
        ['the cost of combining', 2, 'Cost to combine840'],
    ])('lists %s', async (_, rowIndex, expectedText) => {
        await openItem('Windtalker');

        expect(screen.getAllByRole('listitem')[rowIndex]).toHaveTextContent(expectedText);
    });

    it('shows the blessing of the boots', async () => {
        await openItem('Swift Boots, Blessing · Conceal');

        expect(screen.getByText('Blessing · Conceal')).toBeOnTheScreen();
    });

    it.each([
        ['Next item', 'Golden Staff'],
        ['Previous item', 'Corrosion Scythe'],
    ])('steps with %s', async (buttonName, expectedName) => {
        await openItem('Windtalker');

        await pressButtons(buttonName);

        expect(screen.getByRole('heading', {name: expectedName})).toBeOnTheScreen();
    });

    it.each([
        ['Previous item', /^Swift Boots/],
        ['Next item', 'Malefic Roar'],
    ])('disables %s at the end of the build', async (buttonName, itemName) => {
        await openItem(itemName);

        expect(screen.getByRole('button', {name: buttonName})).toBeDisabled();
    });

    it('opens an item to consider', async () => {
        await openItem(/^Tough Boots/);

        expect(screen.getByRole('heading', {name: 'Tough Boots'})).toBeOnTheScreen();
    });

    it('has no arrows on an item to consider', async () => {
        await openItem(/^Tough Boots/);

        expect(screen.queryByRole('button', {name: 'Next item'})).toBeNull();
    });

    it('goes back to the build', async () => {
        await openItem('Windtalker');

        await pressButtons('Back');

        expect(screen.getByRole('tab', {name: 'Build'})).toBeSelected();
    });

    describe('on a 1.0.0 pack', () => {
        beforeEach(() => openItem('Windtalker', {pack: createVersion1Pack()}));

        it('shows the reason', () => {
            expect(screen.getByText('Reason for windtalker')).toBeOnTheScreen();
        });

        it('omits the price', () => {
            expect(screen.queryByLabelText(/gold$/)).toBeNull();
        });

        it('omits the components', () => {
            expect(screen.queryByText('Built from')).toBeNull();
        });
    });
});
