import fc from 'fast-check';
import {getAccessStatus, grantUnlock, INITIAL_ACCESS, recordClockReading, startTrial} from 'core/overlayAccess';
import {HOUR_MS} from 'core/time';

const START_TIME_MS = Date.parse('2027-01-08T00:00:00Z');
const START_UPTIME_MS = 50 * HOUR_MS;

/** Reads the clocks `passedMs` of real time after the start, with the device clock wrong by `clockOffsetMs`. */
function readClocks(access, passedMs, clockOffsetMs = 0) {
    return recordClockReading(access, {
        deviceTimeMs: START_TIME_MS + passedMs + clockOffsetMs,
        elapsedRealtimeMs: START_UPTIME_MS + passedMs,
    });
}

const trialAccess = startTrial(readClocks(INITIAL_ACCESS, 0));

describe('status', () => {
    it('does not count down before the first start', () => {
        expect(getAccessStatus(readClocks(INITIAL_ACCESS, 99 * HOUR_MS))).toMatchObject({
            type: 'notStarted',
            remainingMs: 24 * HOUR_MS,
        });
    });

    it('locks at exactly 24 h', () => {
        expect(getAccessStatus(readClocks(trialAccess, 24 * HOUR_MS)).type).toBe('locked');
    });

    it('keeps the first start time on a later start', () => {
        expect(startTrial(readClocks(trialAccess, HOUR_MS)).firstOverlayUseAt).toBe('2027-01-08T00:00:00.000Z');
    });

    it('shows the unlock when it ends after the trial', () => {
        expect(getAccessStatus(grantUnlock(readClocks(trialAccess, 23 * HOUR_MS)))).toMatchObject({
            type: 'unlocked',
            remainingMs: 3 * HOUR_MS,
        });
    });

    it('shows the trial when it ends after the unlock', () => {
        expect(getAccessStatus(grantUnlock(trialAccess)).type).toBe('trial');
    });

    it('cannot be extended while more than 3 h remain', () => {
        expect(getAccessStatus(readClocks(trialAccess, 21 * HOUR_MS - 1)).canExtend).toBe(false);
    });

    it('counts the time since boot from zero after a reboot', () => {
        const access = recordClockReading(trialAccess, {deviceTimeMs: 0, elapsedRealtimeMs: 2 * HOUR_MS});

        expect(getAccessStatus(access).remainingMs).toBe(22 * HOUR_MS);
    });
});

describe('clock changes within one boot', () => {
    function assertForClockChanges(maxOffsetMs, assertResult) {
        const clockChange = fc.record({
            intervalMs: fc.integer({min: 1, max: HOUR_MS}),
            offsetMs: fc.integer({min: -100 * HOUR_MS, max: maxOffsetMs}),
        });

        function applyClockChanges(clockChanges) {
            let access = trialAccess;
            let passedMs = 0;
            clockChanges.forEach(({intervalMs, offsetMs}) => {
                const previousAccess = access;
                passedMs += intervalMs;
                access = readClocks(access, passedMs, offsetMs);
                assertResult({previousAccess, access, intervalMs, passedMs});
            });
        }

        fc.assert(fc.property(fc.array(clockChange, {maxLength: 20}), applyClockChanges), {seed: 1, numRuns: 300});
    }

    it('reduces the remaining time by at least the real time passed', () => {
        assertForClockChanges(5 * HOUR_MS, ({previousAccess, access, intervalMs}) => {
            const expectedMaxMs = Math.max(0, getAccessStatus(previousAccess).remainingMs - intervalMs);

            expect(getAccessStatus(access).remainingMs).toBeLessThanOrEqual(expectedMaxMs);
        });
    });

    it('costs no time when a rollback is corrected', () => {
        assertForClockChanges(0, ({access, passedMs}) => {
            expect(getAccessStatus(readClocks(access, passedMs)).remainingMs).toBe(24 * HOUR_MS - passedMs);
        });
    });
});
