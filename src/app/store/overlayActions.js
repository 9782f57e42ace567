// Imported by path, because the index of app/i18n imports the store.
import {getTranslator, selectLanguage} from 'app/i18n/translator';
import {getAccessStatus, grantUnlock, startTrial} from 'core/overlayAccess';
import {MINUTE_MS} from 'core/time';
import {applyTimeout} from './applyTimeout';
import {createTaskQueue} from './createTaskQueue';

const OVERLAY_CHECK_INTERVAL_MS = 10000;
const AD_TIMEOUT_MS = 2 * MINUTE_MS;

export const INITIAL_OVERLAY_STATE = {
    /** @type {'stopped' | 'starting' | 'running' | 'failed'} */
    runState: 'stopped',
    /** @type {'granted' | 'missing' | 'unavailable'} */
    permission: 'missing',
    isExplainerVisible: false,
    isAdPending: false,
    panelCloseCount: 0,
};

export function createOverlayActions({store, services, showToast, updateAccess}) {
    const {overlay, foregroundService, appLifecycle, adGate, device} = services;
    // Starts, stops, checks, text updates and panel events run one at a time.
    const enqueueTransition = createTaskQueue();
    let checkTimer = null;
    let isPanelOpen = false;
    let shouldStartOnResume = false;

    const getOverlayState = () => store.getState().overlay;
    const setOverlayState = (changes) => store.setState({overlay: {...getOverlayState(), ...changes}});
    const isRunning = () => getOverlayState().runState === 'running';
    const hasPermission = () => getOverlayState().permission === 'granted';
    const isLocked = () => getAccessStatus(store.getState().access).type === 'locked';

    async function readPermission() {
        if (await overlay.canDraw()) {
            return 'granted';
        }

        return device.isLowRamDevice() ? 'unavailable' : 'missing';
    }

    async function hideHandle(runState = 'stopped') {
        clearInterval(checkTimer);
        isPanelOpen = false;
        await Promise.allSettled([overlay.stop(), foregroundService.stop()]);
        setOverlayState({runState});
    }

    async function showHandle() {
        const t = getTranslator(selectLanguage(store.getState()));
        setOverlayState({runState: 'starting'});
        try {
            await foregroundService.start(t('overlay.notification'));
            await overlay.start({handleY: store.getState().settings.handleY, handleLabel: t('overlay.handleLabel')});
        } catch {
            await hideHandle('failed');

            return;
        }
        await updateAccess(startTrial);
        checkTimer = setInterval(checkOverlay, OVERLAY_CHECK_INTERVAL_MS);
        setOverlayState({runState: 'running'});
    }

    /** A failure leaves the previous language, which is no reason to stop the overlay. */
    async function updateNativeTexts() {
        const t = getTranslator(selectLanguage(store.getState()));
        await Promise.allSettled([
            foregroundService.updateNotification(t('overlay.notification')),
            overlay.setHandleLabel(t('overlay.handleLabel')),
        ]);
    }

    /** Reads the clocks and the permission, and stops an overlay that may no longer run. An open panel defers expiry. */
    async function enforceAccess() {
        await updateAccess();
        setOverlayState({permission: await readPermission()});
        if (isRunning() && (!hasPermission() || (isLocked() && !isPanelOpen))) {
            await hideHandle();
        }
    }

    function checkOverlay() {
        return enqueueTransition(enforceAccess);
    }

    function startOverlay() {
        return enqueueTransition(async () => {
            await enforceAccess();
            if (isLocked()) {
                showToast('overlayLocked');
            } else if (!hasPermission()) {
                setOverlayState({isExplainerVisible: true});
            } else if (!appLifecycle.isInForeground()) {
                // Android refuses to start a foreground service from the background, such as behind a closing ad.
                shouldStartOnResume = !isRunning();
            } else if (!isRunning()) {
                await showHandle();
            }
        });
    }

    function stopOverlay() {
        return enqueueTransition(() => hideHandle());
    }

    async function resumeOverlay() {
        const shouldStart = shouldStartOnResume;
        shouldStartOnResume = false;
        await checkOverlay();
        if (shouldStart && hasPermission()) {
            await startOverlay();
        }
    }

    async function openPermissionSettings() {
        shouldStartOnResume ||= getOverlayState().isExplainerVisible;
        setOverlayState({isExplainerVisible: false});
        await overlay.openPermissionSettings().catch(() => showToast('settingsUnavailable'));
    }

    async function unlockOverlay() {
        await updateAccess(grantUnlock);
        await startOverlay();
    }

    async function unlockIfCompleted(outcomePromise) {
        if ((await outcomePromise) === 'completed') {
            await unlockOverlay();
        }
    }

    async function watchAd() {
        if (getOverlayState().isAdPending) {
            return;
        }

        setOverlayState({isAdPending: true});
        const outcomePromise = adGate.showRewarded().catch(() => 'failed');
        const outcome = await applyTimeout(outcomePromise, AD_TIMEOUT_MS).catch(() => 'failed');
        if (outcome === 'completed') {
            await unlockOverlay();
        } else {
            showToast('adUnavailable');
            // Not awaited: an ad that timed out may complete later, or never settle.
            unlockIfCompleted(outcomePromise);
        }
        setOverlayState({isAdPending: false});
    }

    function handlePanelChange(isOpen) {
        return enqueueTransition(async () => {
            // The check sees a closed panel in both cases: a panel opened after expiry must not defer it.
            isPanelOpen = false;
            await enforceAccess();
            isPanelOpen = isOpen && isRunning();
        });
    }

    function subscribeToOverlayEvents(updateSettings) {
        overlay.subscribe('panelOpened', () => {
            store.setState({isAppHidden: !appLifecycle.isInForeground()});
            handlePanelChange(true);
        });
        overlay.subscribe('panelClosed', () => {
            setOverlayState({panelCloseCount: getOverlayState().panelCloseCount + 1});
            handlePanelChange(false);
        });
        overlay.subscribe('handleMoved', (handleY) => updateSettings({handleY}));
        overlay.subscribe('overlayFailed', () => enqueueTransition(() => hideHandle('failed')));
        foregroundService.subscribeToStopAction(stopOverlay);
        store.subscribe((state, previousState) => {
            if (selectLanguage(state) !== selectLanguage(previousState)) {
                enqueueTransition(updateNativeTexts);
            }
        });
    }

    return {
        startOverlay,
        stopOverlay,
        checkOverlay,
        resumeOverlay,
        openPermissionSettings,
        watchAd,
        subscribeToOverlayEvents,
        closePanel: () => overlay.closePanel(),
        dismissExplainer: () => setOverlayState({isExplainerVisible: false}),
    };
}
