import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp, runAndSettle} from 'test/renderApp';

const FIRST_TOUCH = {pageX: 40, pageY: 300, timestamp: 1000};

function tapButton(name, nativeEvent) {
    const [button] = screen.getAllByRole('button', {name});

    return runAndSettle(() => fireEvent.press(button, {nativeEvent, timeStamp: Date.now()}));
}

/** Taps an empty slot and then the hero that the picker puts there. Resolves to the slot's hero. */
async function tapSlotThenHero(secondTouch, handlerDelayMs = 0) {
    const {store} = await renderApp();
    await tapButton('Enemy 1, empty', FIRST_TOUCH);
    await runAndSettle(() => jest.advanceTimersByTime(handlerDelayMs));
    await tapButton('Chou', secondTouch);

    return store.getState().draft.enemies[0];
}

it('ignores the second half of a double tap', async () => {
    expect(await tapSlotThenHero({...FIRST_TOUCH, timestamp: 1150})).toBeNull();
});

it('ignores the second half of a double tap that is handled late', async () => {
    expect(await tapSlotThenHero({...FIRST_TOUCH, timestamp: 1150}, 900)).toBeNull();
});

it('accepts a tap at the same position after 250 ms', async () => {
    expect(await tapSlotThenHero({...FIRST_TOUCH, timestamp: 1250})).toBe('chou');
});

it('accepts a quick tap at another position', async () => {
    expect(await tapSlotThenHero({...FIRST_TOUCH, pageX: 56, timestamp: 1150})).toBe('chou');
});

it('accepts a press without a position', async () => {
    expect(await tapSlotThenHero({})).toBe('chou');
});

it('accepts a quick second tap on the same control', async () => {
    const {store} = await renderApp();
    await runAndSettle(() => ['miya', 'chou'].forEach((heroId) => store.actions.addBan({heroId})));

    await tapButton('Undo', FIRST_TOUCH);
    await tapButton('Undo', {...FIRST_TOUCH, timestamp: 1150});

    expect(store.getState().draft.bans[0]).toBeNull();
});
