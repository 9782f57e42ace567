import {createStore} from 'zustand/vanilla';
import {createEmptyDraft} from 'core/draft';
import {INITIAL_ACCESS} from 'core/overlayAccess';
import {createAccessActions} from './accessActions';
import {createContentActions} from './contentActions';
import {createRepository} from './createRepository';
import {createDraftActions} from './draftActions';
import {createOverlayActions, INITIAL_OVERLAY_STATE} from './overlayActions';
import {createPreparationActions} from './preparationActions';
import {createSettingsActions, DEFAULT_SETTINGS} from './settingsActions';
import {createToastActions} from './toastActions';

/**
 * Creates the zustand store that the app and the overlay panel share, with its `actions`. The state holds inputs
 * only; builds, suggestions and conflicts are derived. Nothing renders until `actions.startApp` has set `isLoaded`.
 *
 * @param {{services: import('core/ports').Services, bundledPack: import('core/content').ContentPack}} options
 */
export function createAppStore({services, bundledPack}) {
    const store = createStore(() => ({
        isLoaded: false,
        /** True from a panel opening over another app until this app returns to the foreground. */
        isAppHidden: false,
        catalog: null,
        draft: createEmptyDraft(),
        draftHistory: [],
        preparations: [],
        settings: DEFAULT_SETTINGS,
        access: INITIAL_ACCESS,
        deviceTimeMs: services.clock.getDeviceTimeMs(),
        deviceLocale: services.device.getLocale(),
        appVersion: services.device.getAppVersion(),
        overlay: INITIAL_OVERLAY_STATE,
        toast: null,
    }));
    const toast = createToastActions(store);
    const dependencies = {store, services, repository: createRepository(services.storage), showToast: toast.showToast};

    const draft = createDraftActions(dependencies);
    const settings = createSettingsActions(dependencies);
    const preparations = createPreparationActions(dependencies);
    const access = createAccessActions(dependencies);
    const content = createContentActions({...dependencies, bundledPack, replaceCatalog: draft.replaceCatalog});
    const overlay = createOverlayActions({...dependencies, updateAccess: access.updateAccess});

    function handleForeground() {
        store.setState({isAppHidden: false, deviceLocale: services.device.getLocale()});
        overlay.resumeOverlay();
    }

    /** Loads the stored state, which shows the first screen, and then refreshes the content. */
    async function startApp() {
        await Promise.all([
            content.loadCatalog().then(draft.loadDraft),
            settings.loadSettings(),
            preparations.loadPreparations(),
        ]);
        services.appLifecycle.subscribeToForeground(handleForeground);
        overlay.subscribeToOverlayEvents(settings.updateSettings);
        store.setState({isLoaded: true});

        await Promise.all([overlay.checkOverlay(), content.refreshContent()]);
    }

    return {...store, actions: {...toast, ...draft, ...settings, ...preparations, ...content, ...overlay, startApp}};
}
