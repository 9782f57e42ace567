import uuid from 'react-native-uuid';
import packageManifest from '../../package.json';
import {createEventEmitter} from './createEventEmitter';
import {createFakeAdGate} from './createFakeAdGate';
import {createFakeClock} from './createFakeClock';
import {createFakeOverlay} from './createFakeOverlay';
import {createMemoryStorage} from './createMemoryStorage';

function createFakeDevice() {
    const device = {
        locale: 'en-US',
        hasLowRam: false,
        getLocale: () => device.locale,
        getAppVersion: () => packageManifest.version,
        isLowRamDevice: () => device.hasLowRam,
    };

    return device;
}

function createFakeAppLifecycle() {
    const events = createEventEmitter();
    let isInForeground = true;

    return {
        isInForeground: () => isInForeground,
        subscribeToForeground: (listener) => events.subscribe('foreground', listener),
        enterBackground() {
            isInForeground = false;
        },
        enterForeground() {
            isInForeground = true;
            events.emit('foreground');
        },
    };
}

function createFakeForegroundService() {
    const events = createEventEmitter();
    const foregroundService = {
        /** Null while the service is stopped. */
        notificationTexts: null,
        async start(texts) {
            foregroundService.notificationTexts = texts;
        },
        async updateNotification(texts) {
            foregroundService.notificationTexts &&= texts;
        },
        async stop() {
            foregroundService.notificationTexts = null;
        },
        subscribeToStopAction: (listener) => events.subscribe('stopAction', listener),
        pressStopAction: () => events.emit('stopAction'),
    };

    return foregroundService;
}

/**
 * Returns an offline phone made of stand-ins, for the preview and the tests.
 *
 * @returns {import('core/ports').Services}
 */
export function createStandInServices({getRealTimeMs}) {
    return {
        storage: createMemoryStorage(),
        contentClient: {fetchPack: () => Promise.reject(new Error('fetch content pack: the network is offline'))},
        clock: createFakeClock(getRealTimeMs),
        device: createFakeDevice(),
        appLifecycle: createFakeAppLifecycle(),
        adGate: createFakeAdGate(),
        overlay: createFakeOverlay(),
        foregroundService: createFakeForegroundService(),
        createId: () => uuid.v4(),
    };
}
