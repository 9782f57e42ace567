import {act, screen} from '@testing-library/react-native';
import {MINUTE_MS} from 'core/time';
import {pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

const AD_BUTTON = 'Watch ad to unlock 3 h';

async function openOverlayTab(trialAgeHours) {
    const {services} = await renderApp({trialAgeHours});
    await pressControl('tab', 'Overlay');

    return services;
}

it('offers 24 free hours before the first start', async () => {
    await openOverlayTab();

    expect(screen.getByText('24 h free')).toBeOnTheScreen();
});

it('shows the time left in the trial', async () => {
    await openOverlayTab(5.6);

    expect(screen.getByText('18 h 24 min left')).toBeOnTheScreen();
});

it("shows the end time on the phone's clock after a rollback", async () => {
    const services = await openOverlayTab(20);
    services.clock.deviceOffsetMs = -3600000;

    await runAndSettle(services.appLifecycle.enterForeground);

    expect(screen.getByText('Free until 13:00')).toBeOnTheScreen();
});

describe('the countdown', () => {
    let services;

    beforeEach(async () => {
        services = await openOverlayTab(20);
    });

    function advanceOneMinute() {
        services.clock.skippedMs += MINUTE_MS;

        return act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
    }

    it('follows the clock', async () => {
        await advanceOneMinute();

        expect(screen.getByText('3 h 59 min left')).toBeOnTheScreen();
    });

    it('is current as soon as the tab is shown again', async () => {
        await pressControl('tab', 'Draft');
        await advanceOneMinute();

        await pressControl('tab', 'Overlay');

        expect(screen.getByText('3 h 59 min left')).toBeOnTheScreen();
    });

    it('stops behind another tab', async () => {
        await pressControl('tab', 'Draft');
        const clockSpy = jest.spyOn(services.clock, 'getElapsedRealtimeMs');

        await advanceOneMinute();

        expect(clockSpy).not.toHaveBeenCalled();
    });

    it.each([
        ['behind another tab', () => pressControl('tab', 'Draft')],
        ['under the About screen', () => pressButtons('About')],
    ])('writes nothing to storage %s', async (_, hideTab) => {
        await hideTab();
        const writeSpy = jest.spyOn(services.storage, 'setItem');

        await advanceOneMinute();

        expect(writeSpy).not.toHaveBeenCalled();
    });
});

it('says when the trial ends tomorrow', async () => {
    await openOverlayTab(5);

    expect(screen.getByText('Free until tomorrow, 05:00')).toBeOnTheScreen();
});

it('hides the handle on Stop', async () => {
    const services = await openOverlayTab();

    await pressButtons('Start overlay', 'Stop overlay');

    expect(services.overlay.windows.getState().isHandleVisible).toBe(false);
});

it('opens the system setting from the permission row', async () => {
    const services = await openOverlayTab();
    const openSpy = jest.spyOn(services.overlay, 'openPermissionSettings');

    await pressControl('link', 'Display over other apps');

    expect(openSpy).toHaveBeenCalledTimes(1);
});

it('closes the permission explainer on "Not now"', async () => {
    const services = await openOverlayTab();
    services.overlay.hasPermission = false;

    await pressButtons('Start overlay', 'Not now');

    expect(screen.queryByText('Allow display over apps')).not.toBeOnTheScreen();
});

it('disables the ad while more than 3 h remain', async () => {
    await openOverlayTab(20);

    expect(screen.getByRole('button', {name: AD_BUTTON})).toBeDisabled();
});

it('disables the ad while one is pending', async () => {
    const services = await openOverlayTab(25);
    services.adGate.outcome = new Promise(() => {});

    await pressButtons(AD_BUTTON);

    expect(screen.getByRole('button', {name: 'Loading ad…'})).toBeDisabled();
});

describe.each(['skipped', 'failed'])('a %s ad', (outcome) => {
    beforeEach(async () => {
        const services = await openOverlayTab(25);
        services.adGate.outcome = outcome;
        await pressButtons(AD_BUTTON);
    });

    it('shows a message', () => {
        expect(screen.getByText('Ad not available, try again later')).toBeOnTheScreen();
    });

    it('leaves the overlay locked', () => {
        expect(screen.getByText('Locked')).toBeOnTheScreen();
    });
});

it('reports a failed start', async () => {
    const services = await openOverlayTab();
    services.overlay.failsToStart = true;

    await pressButtons('Start overlay');

    expect(screen.getByText(/^The overlay could not run/)).toBeOnTheScreen();
});

describe('returning from the permission settings', () => {
    let services;

    beforeEach(async () => {
        services = await openOverlayTab();
        services.overlay.hasPermission = false;
        await pressButtons('Start overlay', 'Open settings');
    });

    it('starts once the permission is granted', async () => {
        services.overlay.hasPermission = true;

        await runAndSettle(services.appLifecycle.enterForeground);

        expect(screen.getByRole('button', {name: 'Stop overlay'})).toBeOnTheScreen();
    });

    it('stays off without the permission', async () => {
        await runAndSettle(services.appLifecycle.enterForeground);

        expect(screen.getByRole('button', {name: 'Start overlay'})).toBeOnTheScreen();
    });

    it('explains a phone that cannot grant it', async () => {
        services.device.hasLowRam = true;

        await runAndSettle(services.appLifecycle.enterForeground);

        expect(screen.getByText(/Android Go withholds it/)).toBeOnTheScreen();
    });
});
