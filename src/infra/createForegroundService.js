import notifee, {AndroidImportance, EventType} from '@notifee/react-native';

const CHANNEL_ID = 'overlay';
const NOTIFICATION_ID = 'overlay';
const STOP_ACTION_ID = 'stop';
const START_TIMEOUT_MS = 10000;

/** Renames the channel when it exists. */
function createChannel(name) {
    return notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false,
    });
}

function displayNotification({title, body, stopLabel}) {
    return notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body,
        // Without foregroundServiceTypes, the service takes its type (specialUse) from the manifest.
        android: {
            channelId: CHANNEL_ID,
            asForegroundService: true,
            autoCancel: false,
            ongoing: true,
            smallIcon: 'ic_notification',
            pressAction: {id: 'default', launchActivity: 'default'},
            actions: [{title: stopLabel, pressAction: {id: STOP_ACTION_ID}}],
        },
    });
}

/**
 * Registers Notifee's runner and event handlers. Call it once at start-up, outside React.
 *
 * @returns {import('core/ports').ForegroundService}
 */
export function createForegroundService() {
    const stopActionListeners = new Set();
    let resolveStart = null;
    let resolveRunner = null;

    const isRunning = () => resolveRunner !== null;

    /** Notifee's runner. JavaScript timers run in the background for as long as its promise is pending. */
    function runServiceTask() {
        // No start is pending when Android starts the service after the timeout.
        if (resolveStart === null) {
            return Promise.resolve();
        }

        return new Promise((resolve) => {
            resolveRunner = resolve;
            resolveStart();
        });
    }

    async function handleNotificationEvent({type, detail}) {
        if (type === EventType.ACTION_PRESS && detail.pressAction.id === STOP_ACTION_ID) {
            await Promise.all([...stopActionListeners].map((listener) => listener()));
        }
    }

    /** Resolves when Notifee invokes the runner, because displayNotification resolves before the service starts. */
    function launchService(texts) {
        let timeoutId;

        return new Promise((resolve, reject) => {
            resolveStart = resolve;
            timeoutId = setTimeout(
                () => reject(new Error(`Foreground service did not start within ${START_TIMEOUT_MS} ms`)),
                START_TIMEOUT_MS,
            );
            displayNotification(texts).catch(reject);
        }).finally(() => {
            clearTimeout(timeoutId);
            resolveStart = null;
        });
    }

    async function startService(texts) {
        // Notifee does not invoke the runner again for a running service.
        if (isRunning()) {
            return;
        }

        // The result is ignored: without POST_NOTIFICATIONS the service runs with its notification hidden.
        await notifee.requestPermission();
        await createChannel(texts.channelName);

        try {
            await launchService(texts);
        } catch (error) {
            await stopService();
            throw error;
        }
    }

    async function updateNotification(texts) {
        // On a stopped service, displayNotification would start it.
        if (isRunning()) {
            await createChannel(texts.channelName);
            await displayNotification(texts);
        }
    }

    /** Resolving the runner ends the headless task, and stopForegroundService the service. Neither does both. */
    async function stopService() {
        resolveRunner?.();
        resolveRunner = null;
        await notifee.stopForegroundService();
    }

    function subscribeToStopAction(listener) {
        stopActionListeners.add(listener);
        return () => {
            stopActionListeners.delete(listener);
        };
    }

    notifee.registerForegroundService(runServiceTask);
    notifee.onForegroundEvent(handleNotificationEvent);
    notifee.onBackgroundEvent(handleNotificationEvent);

    return {start: startService, stop: stopService, updateNotification, subscribeToStopAction};
}
