import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';
import {createAdGate} from 'infra/createAdGate';
import {createAppLifecycle} from 'infra/createAppLifecycle';
import {createClock} from 'infra/createClock';
import {createContentClient} from 'infra/createContentClient';
import {createDevice} from 'infra/createDevice';
import {createForegroundService} from 'infra/createForegroundService';
import {createOverlay} from 'infra/createOverlay';
import appConfig from '../../../app.json';

/** @returns {import('core/ports').Services} */
export function createDeviceServices() {
    return {
        storage: createAsyncStorage('lanecall'),
        contentClient: createContentClient({serverUrl: appConfig.contentServerUrl, requiresHttps: !__DEV__}),
        clock: createClock(),
        device: createDevice(),
        appLifecycle: createAppLifecycle(),
        adGate: createAdGate(),
        overlay: createOverlay(),
        foregroundService: createForegroundService(),
        createId: () => uuid.v4(),
    };
}
