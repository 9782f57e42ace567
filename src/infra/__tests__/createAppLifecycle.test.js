import {AppState} from 'react-native';
import {createAppLifecycle} from '../createAppLifecycle';

function emitAppState(appState) {
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    handleChange(appState);
}

it('reports a return to the foreground', () => {
    const listener = jest.fn();
    createAppLifecycle().subscribeToForeground(listener);

    emitAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
});

it('does not report a move to the background', () => {
    const listener = jest.fn();
    createAppLifecycle().subscribeToForeground(listener);

    emitAppState('background');

    expect(listener).not.toHaveBeenCalled();
});

it.each([
    ['active', true],
    ['background', false],
])('maps the app state %s to isInForeground %s', (appState, expectedResult) => {
    AppState.currentState = appState;

    expect(createAppLifecycle().isInForeground()).toBe(expectedResult);
});
