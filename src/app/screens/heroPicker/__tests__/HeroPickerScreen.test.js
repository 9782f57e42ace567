import {fireEvent, screen} from '@testing-library/react-native';
import {pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

function typeQuery(query) {
    return runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Search heroes'), query));
}

beforeEach(async () => {
    await renderApp({draft: {enemies: ['estes'], bans: ['fanny']}});
    await pressButtons('Enemy 1, Estes');
});

it('disables a used hero', () => {
    expect(screen.getByRole('button', {name: 'Fanny, Banned'})).toBeDisabled();
});

it('chooses the best match on submit', async () => {
    await typeQuery('kufra');

    await runAndSettle(() => fireEvent(screen.getByLabelText('Search heroes'), 'submitEditing'));

    expect(screen.getByRole('button', {name: 'Enemy 1, Khufra'})).toBeOnTheScreen();
});

it('widens a search without results to all roles', async () => {
    await pressControl('tab', 'Mage');
    await typeQuery('franco');

    await pressButtons('Search all roles');

    expect(screen.getByRole('button', {name: 'Franco'})).toBeOnTheScreen();
});

it.each(['$t(common.back)', '{{role}}', '<b>$&</b>'])('shows the query %s as typed', async (query) => {
    await typeQuery(query);

    expect(screen.getByText(`No hero named “${query}”`)).toBeOnTheScreen();
});

it('clears the slot without a long press', async () => {
    await pressButtons('Clear slot');

    expect(screen.getByRole('button', {name: 'Enemy 1, empty'})).toBeOnTheScreen();
});
