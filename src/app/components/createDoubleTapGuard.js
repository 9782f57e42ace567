const DOUBLE_TAP_INTERVAL_MS = 250;
const DOUBLE_TAP_DISTANCE = 16;

function isRetargetedDoubleTap(previousTap, tap) {
    return (
        tap.controlId !== previousTap.controlId &&
        tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY) < DOUBLE_TAP_DISTANCE
    );
}

/**
 * Returns a function that accepts every tap but the second half of a double tap whose first half put another control
 * under the finger, such as the next suggestion or a hero of the picker that just opened. A press from TalkBack has no
 * position and is always accepted.
 *
 * @returns {(tap: {controlId: string, timeMs: number, pageX?: number, pageY?: number}) => boolean}
 */
export function createDoubleTapGuard() {
    let previousTap = null;

    return (tap) => {
        if (previousTap !== null && isRetargetedDoubleTap(previousTap, tap)) {
            return false;
        }
        previousTap = tap;

        return true;
    };
}
