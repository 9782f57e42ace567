import {createStore} from 'zustand/vanilla';
import {getDefaultValue} from 'core/storedValues';
import {createAccessActions} from './accessActions';
import {createContentActions, INITIAL_CONTENT_STATE} from './contentActions';
import {createRepository} from './createRepository';
import {createValueBinding} from './createValueBinding';
import {createDraftActions, INITIAL_DRAFT_STATE} from './draftActions';
import {createHeroPoolActions} from './heroPoolActions';
import {createOverlayActions, INITIAL_OVERLAY_STATE} from './overlayActions';
import {createPreparationActions, INITIAL_PREPARATION_STATE} from './preparationActions';
import {createSettingsActions} from './settingsActions';
import {createToastActions} from './toastActions';

function createInitialState(services) {
    return {
        isLoaded: false,
        /** True from a panel opening over another app until this app returns to the foreground. */
        isAppHidden: false,
        ...INITIAL_CONTENT_STATE,
        ...INITIAL_DRAFT_STATE,
        ...INITIAL_PREPARATION_STATE,
        poolHeroIds: getDefaultValue('heroPool'),
        settings: getDefaultValue('settings'),
        access: getDefaultValue('overlayAccess'),
        deviceTimeMs: services.clock.getDeviceTimeMs(),
        deviceLocale: services.device.getLocale(),
        appVersion: services.device.getAppVersion(),
        overlay: INITIAL_OVERLAY_STATE,
        toast: null,
    };
}

function createActions({store, services, bundledPack}) {
    const repository = createRepository(services.storage);
    const {showToast, reportSaveResult} = createToastActions(store);
    const bindStoredValue = (options) => createValueBinding({store, repository, reportSaveResult, ...options});
    const dependencies = {store, services, bundledPack, repository, bindStoredValue, showToast, reportSaveResult};

    const draftActions = createDraftActions(dependencies);
    const settingsActions = createSettingsActions(dependencies);
    const accessActions = createAccessActions(dependencies);

    return {
        ...draftActions,
        ...settingsActions,
        ...accessActions,
        ...createPreparationActions(dependencies),
        ...createHeroPoolActions({...dependencies, updateSettings: settingsActions.updateSettings}),
        ...createContentActions({...dependencies, replaceCatalog: draftActions.replaceCatalog}),
        ...createOverlayActions({...dependencies, updateAccess: accessActions.updateAccess}),
    };
}

/**
 * Creates the zustand store that the app and the overlay panel share, with its `actions`. The state holds inputs
 * only; builds, suggestions and conflicts are derived. Nothing renders until `actions.startApp` has set `isLoaded`.
 *
 * @param {{services: import('core/ports').Services, bundledPack: import('core/content').ContentPack}} options
 */
export function createAppStore({services, bundledPack}) {
    const store = createStore(() => createInitialState(services));
    const actions = createActions({store, services, bundledPack});

    /** A later call repeats only the reads and writes that failed. */
    function loadStoredValues() {
        return Promise.all([
            actions.loadCatalog().then(actions.loadDraft),
            actions.loadSettings(),
            actions.loadHeroPool(),
            actions.loadPreparations(),
            actions.loadAccess(),
        ]);
    }

    function resumeApp() {
        return Promise.all([actions.resumeOverlay(), loadStoredValues().then(actions.refreshContent)]);
    }

    function handleForeground() {
        store.setState({isAppHidden: false, deviceLocale: services.device.getLocale()});
        resumeApp();
    }

    /** Loads the stored state, which shows the first screen, and then refreshes the content. */
    async function startApp() {
        await loadStoredValues();
        services.appLifecycle.subscribeToForeground(handleForeground);
        actions.subscribeToOverlayEvents(actions.updateSettings);
        store.setState({isLoaded: true});

        await resumeApp();
    }

    return {...store, actions: {...actions, startApp}};
}
