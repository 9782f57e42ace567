import {screen} from '@testing-library/react-native';
import {pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

let services;

beforeEach(async () => {
    ({services} = await renderApp());
    await pressButtons('About');
});

it('states that the app has no tie to the publisher', () => {
    expect(screen.getByText(/no tie to Moonton/)).toBeOnTheScreen();
});

it('shows the content version', () => {
    expect(screen.getByText('Content version 1')).toBeOnTheScreen();
});

it('states that the app collects no data', () => {
    expect(screen.getByText('Lanecall collects no data and shares none')).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
    await pressButtons('Privacy policy');

    expect(screen.getByText(/We keep no log of requests or addresses\.$/)).toBeOnTheScreen();
});

it('returns from the privacy policy', async () => {
    await pressButtons('Privacy policy', 'Back');

    expect(screen.getByRole('heading', {name: 'About'})).toBeOnTheScreen();
});

it('credits the wikis', async () => {
    await pressButtons('Credits and licenses');

    expect(screen.getByText(/Fandom wiki, Liquipedia and MLBBDex, adapted under CC BY-SA/)).toBeOnTheScreen();
});

it('overrides the phone language', async () => {
    await pressButtons('Language');

    await pressControl('radio', 'Bahasa Indonesia');

    expect(screen.getByRole('heading', {name: 'Tentang'})).toBeOnTheScreen();
});

it('follows a locale change when the app returns to the foreground', async () => {
    services.device.locale = 'id-ID';

    await runAndSettle(services.appLifecycle.enterForeground);

    expect(screen.getByRole('heading', {name: 'Tentang'})).toBeOnTheScreen();
});
