import fc from 'fast-check';
import {getAccessStatus, grantUnlock, INITIAL_ACCESS, recordClockReading, startTrial} from 'core/overlayAccess';
import {HOUR_MS, MINUTE_MS} from 'core/time';

const DAY_MS = 24 * HOUR_MS;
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

    it('can be extended once exactly 3 h remain', () => {
        expect(getAccessStatus(readClocks(trialAccess, 21 * HOUR_MS)).canExtend).toBe(true);
    });

    it('is not expiring soon with 15 minutes left', () => {
        expect(getAccessStatus(readClocks(trialAccess, DAY_MS - 15 * MINUTE_MS)).isExpiringSoon).toBe(false);
    });

    it('is expiring soon with less than 15 minutes left', () => {
        expect(getAccessStatus(readClocks(trialAccess, DAY_MS - 15 * MINUTE_MS + 1)).isExpiringSoon).toBe(true);
    });

    it('rounds the remaining minutes up', () => {
        expect(getAccessStatus(readClocks(trialAccess, DAY_MS - 1)).remainingMinutes).toBe(1);
    });
});

describe('a reboot', () => {
    /** The trial's start, with the phone clock set back ten days at once. */
    const rolledBackAccess = readClocks(trialAccess, 0, -10 * DAY_MS);

    function getRemainingHours(access, {clockAdvanceMs, elapsedRealtimeMs}) {
        const deviceTimeMs = START_TIME_MS - 10 * DAY_MS + clockAdvanceMs;

        return getAccessStatus(recordClockReading(access, {deviceTimeMs, elapsedRealtimeMs})).remainingMs / HOUR_MS;
    }

    it('counts the advance of a phone clock that is still behind', () => {
        expect(getRemainingHours(rolledBackAccess, {clockAdvanceMs: 5 * HOUR_MS, elapsedRealtimeMs: HOUR_MS})).toBe(19);
    });

    it('counts the time since boot when that is larger', () => {
        expect(getRemainingHours(rolledBackAccess, {clockAdvanceMs: -DAY_MS, elapsedRealtimeMs: HOUR_MS})).toBe(23);
    });

    it('does not count the correction of a rollback', () => {
        const clockAdvanceMs = 10 * DAY_MS + 2 * HOUR_MS;

        expect(getRemainingHours(rolledBackAccess, {clockAdvanceMs, elapsedRealtimeMs: HOUR_MS})).toBe(22);
    });

    it('counts the time since boot for a value stored by app 1.0.0', () => {
        const storedAccess = {...rolledBackAccess, deviceTimeMs: undefined};

        expect(getRemainingHours(storedAccess, {clockAdvanceMs: 5 * HOUR_MS, elapsedRealtimeMs: HOUR_MS})).toBe(23);
    });

    it('on each of 48 days does not stretch a trial that began with the clock a year ahead', () => {
        const sessionMs = 30 * MINUTE_MS;
        let access = startTrial(readClocks(INITIAL_ACCESS, 0, 365 * DAY_MS));
        const daysWithAccess = [];

        for (let day = 0; day < 48; day += 1) {
            const bootTimeMs = START_TIME_MS + day * DAY_MS;
            access = recordClockReading(access, {deviceTimeMs: bootTimeMs, elapsedRealtimeMs: 0});
            if (getAccessStatus(access).type === 'trial') {
                daysWithAccess.push(day);
            }
            access = recordClockReading(access, {deviceTimeMs: bootTimeMs + sessionMs, elapsedRealtimeMs: sessionMs});
        }

        expect(daysWithAccess).toEqual([0]);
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
