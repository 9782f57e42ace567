import {getVersion, isLowRamDevice} from 'react-native-device-info';

/** @returns {import('core/ports').Device} */
export function createDevice() {
    return {
        // I18nManager's locale is a constant, so it would miss a change of language while the app runs.
        getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
        getAppVersion: getVersion,
        isLowRamDevice,
    };
}
