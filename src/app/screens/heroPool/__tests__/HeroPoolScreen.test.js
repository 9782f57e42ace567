import {screen} from '@testing-library/react-native';
import {createPreparation} from 'test/factories';
import {pressButtons, pressControl, renderApp} from 'test/renderApp';

async function openHeroPool(storedState) {
    await renderApp(storedState);
    await pressControl('tab', 'Preparation');
    await pressButtons(/^My heroes|^Star the heroes you play/);
}

it('stars a hero with one tap', async () => {
    await openHeroPool();

    await pressControl('checkbox', 'Miya');

    expect(screen.getByRole('checkbox', {name: 'Miya'})).toBeChecked();
});

it('removes a starred hero with one tap', async () => {
    await openHeroPool({poolHeroIds: ['miya']});

    await pressControl('checkbox', 'Miya');

    expect(screen.getByRole('checkbox', {name: 'Miya'})).not.toBeChecked();
});

it('counts the prepared heroes too', async () => {
    await openHeroPool({poolHeroIds: ['miya'], preparations: [createPreparation()]});

    expect(screen.getByText('2 heroes')).toBeOnTheScreen();
});

it('marks a hero that is mine only through a Preparation', async () => {
    await openHeroPool({preparations: [createPreparation()]});

    expect(screen.getByRole('checkbox', {name: /^Kagura, .*preparation/i})).not.toBeChecked();
});

it('stars a bookmarked hero', async () => {
    await openHeroPool({preparations: [createPreparation()]});

    await pressControl('checkbox', /^Kagura/);

    expect(screen.getByRole('checkbox', {name: 'Kagura'})).toBeChecked();
});

it.each([true, false])('switches "My heroes first" from %s', async (isMyHeroesFirst) => {
    await openHeroPool({poolHeroIds: ['miya'], settings: {isMyHeroesFirst}});

    await pressControl('switch', 'My heroes first');

    expect(screen.getByRole('switch', {name: 'My heroes first', checked: !isMyHeroesFirst})).toBeOnTheScreen();
});

it("updates the Preparation tab's card", async () => {
    await openHeroPool();
    await pressControl('checkbox', 'Miya');

    await pressButtons('Back');

    expect(screen.getByRole('button', {name: 'My heroes, 1 hero'})).toHaveTextContent(/Miya/);
});
