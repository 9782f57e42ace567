import {AppRegistry} from 'react-native';
import {OverlayPanel} from 'app/overlayPanel/OverlayPanel';
import {createAppStore} from 'app/store';
import bundledPack from 'core/data/contentPack.json';
import appConfig from '../../../app.json';
import {PhoneApp} from './PhoneApp';

/** The component that the native overlay module renders in the panel window. */
const PANEL_COMPONENT_NAME = 'LanecallPanel';

/**
 * Creates the one store and registers both React surfaces on it. The store starts outside React because the panel
 * outlives the Activity.
 *
 * @param {import('core/ports').Services} services
 */
export function registerPhoneApp(services) {
    const store = createAppStore({services, bundledPack});
    store.actions.startApp();

    AppRegistry.registerComponent(appConfig.name, () => () => <PhoneApp store={store} />);
    AppRegistry.registerComponent(PANEL_COMPONENT_NAME, () => () => <OverlayPanel store={store} />);
}
