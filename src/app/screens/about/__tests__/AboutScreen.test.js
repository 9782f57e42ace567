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
