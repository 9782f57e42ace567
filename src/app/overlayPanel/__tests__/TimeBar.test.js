import {screen} from '@testing-library/react-native';
import {pressButtons, renderPanel, runAndSettle} from 'test/renderApp';

async function renderFailedSave() {
    const {services} = await renderPanel({trialAgeHours: 23.8});
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
    await pressButtons(/^Ban Fanny/);
}

it('shows the time left under 15 minutes', async () => {
    await renderPanel({trialAgeHours: 23.8});

    expect(screen.getByText('Overlay: 12 min left')).toBeOnTheScreen();
});

it('shows no time at 15 minutes', async () => {
    await renderPanel({trialAgeHours: 23.75});

    expect(screen.queryByText(/min left/)).toBeNull();
});

it('stays above the picker', async () => {
    await renderPanel({trialAgeHours: 23.8});

    await pressButtons('Enter bans');

    expect(screen.getByText('Overlay: 12 min left')).toBeOnTheScreen();
});

it('says after expiry that closing ends the overlay', async () => {
    await renderPanel({trialAgeHours: 25});

    expect(screen.getByText('Time is up. Closing the panel ends the overlay.')).toBeOnTheScreen();
});

it('reports a failed save', async () => {
    await renderFailedSave();

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

it('shows the time again four seconds after a failed save', async () => {
    await renderFailedSave();

    await runAndSettle(() => jest.advanceTimersByTime(4000));

    expect(screen.getByText('Overlay: 12 min left')).toBeOnTheScreen();
});
