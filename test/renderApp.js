import {DeviceEventEmitter} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from 'app/App';
import {OverlayPanel} from 'app/overlayPanel/OverlayPanel';
import {createTestServices, flushPromises, startStore} from './startStore';

const INSETS = {top: 24, bottom: 12, left: 0, right: 0};

/** Runs `action`, then waits for the state changes and renders that follow from it. */
export function runAndSettle(action) {
    return act(async () => {
        action();
        await flushPromises();
    });
}

async function renderSurface(renderRoot, {pack, services: givenServices, ...storedState}) {
    const services = givenServices ?? createTestServices(storedState);
    const store = await startStore(services, pack);
    render(renderRoot(store));
    await runAndSettle(() => {});

    return {store, services};
}

/** `options` are those of `createTestServices`, or ready `services`, and an optional `pack`. */
export function renderApp(options = {}) {
    return renderSurface(
        (store) => (
            <SafeAreaInsetsContext value={INSETS}>
                <App store={store} />
            </SafeAreaInsetsContext>
        ),
        options,
    );
}

/** Renders the panel alone, as the overlay window does: without the app's providers. */
export function renderPanel(options = {}) {
    return renderSurface((store) => <OverlayPanel store={store} />, options);
}

export function getButton(name) {
    return screen.getByRole('button', {name});
}

/** Presses the first match, since a hero in the picker's "Likely" row is also in its grid. */
export function pressControl(role, name) {
    const [control] = screen.getAllByRole(role, {name});

    return runAndSettle(() => fireEvent.press(control));
}

export async function pressButtons(...names) {
    for (const name of names) {
        await pressControl('button', name);
    }
}

export function pressAndroidBack() {
    return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function typeQuery(query) {
    return runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Search heroes'), query));
}

export async function submitQuery(query) {
    await typeQuery(query);
    await runAndSettle(() => fireEvent(screen.getByLabelText('Search heroes'), 'submitEditing'));
}
