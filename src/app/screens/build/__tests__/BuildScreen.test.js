import {screen} from '@testing-library/react-native';
import {pressButtons, pressControl, renderApp} from 'test/renderApp';

beforeEach(async () => {
    await renderApp({draft: {allies: ['ling'], allyLanes: ['jungle'], enemies: ['estes', 'franco']}});
    await pressButtons('My hero, Ling');
});

it('shows the blessing on the boots', () => {
    expect(screen.getByRole('listitem', {name: 'Swift Boots'})).toHaveTextContent(/Blessing · Ice Retribution/);
});

it('names the item that a counter replaced', () => {
    expect(screen.getByRole('listitem', {name: 'Sea Halberd'})).toHaveTextContent(/ReplacesHaas Claws/);
});

it('lists a counter that got no slot', () => {
    expect(screen.getByText('Against Franco')).toBeOnTheScreen();
});

it('says when it falls back to another lane', async () => {
    await pressButtons('Jungle');

    await pressControl('radio', 'Gold, Open');

    expect(screen.getByText('No Gold build for Ling. This is the Jungle build.')).toBeOnTheScreen();
});

it('shows the new build after Change hero', async () => {
    await pressButtons('Change hero', 'Miya');

    expect(screen.getByRole('heading', {name: 'Miya'})).toBeOnTheScreen();
});
