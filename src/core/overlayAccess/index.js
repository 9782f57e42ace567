import {HOUR_MS, MINUTE_MS} from 'core/time';

const TRIAL_DURATION_MS = 24 * HOUR_MS;
const UNLOCK_DURATION_MS = 3 * HOUR_MS;
const EXPIRY_WARNING_MS = 15 * MINUTE_MS;

/**
 * Times are ISO 8601. Every rule uses `maxSeenAt` as the current time.
 *
 * @typedef {object} OverlayAccess
 * @property {string | null} firstOverlayUseAt
 * @property {string | null} unlockedUntil
 * @property {string | null} maxSeenAt Null before the first clock reading.
 * @property {number} elapsedRealtimeMs The time since boot at the last reading.
 * @property {number} [deviceTimeMs] The phone clock at the last reading. Absent in a value stored by app 1.0.0.
 */

/**
 * @typedef {object} AccessStatus
 * @property {'notStarted' | 'trial' | 'unlocked' | 'locked'} type
 * @property {number} remainingMs
 * @property {number} remainingMinutes Rounded up.
 * @property {number} durationMs The full length of the current trial or unlock.
 * @property {boolean} canExtend False while an unlock would end before the current access does.
 * @property {boolean} isExpiringSoon True with less than 15 minutes left, and after expiry.
 */

/** @type {OverlayAccess} */
export const INITIAL_ACCESS = {firstOverlayUseAt: null, unlockedUntil: null, maxSeenAt: null, elapsedRealtimeMs: 0};

function parseTimeMs(isoTime) {
    return isoTime === null ? -Infinity : Date.parse(isoTime);
}

function formatIsoTime(timeMs) {
    return new Date(timeMs).toISOString();
}

/** Returns the real time since the last reading, as far as the two clocks show it. */
function getPassedTimeMs(access, {deviceTimeMs, elapsedRealtimeMs}) {
    const hasRebooted = elapsedRealtimeMs < access.elapsedRealtimeMs;
    if (!hasRebooted) {
        return elapsedRealtimeMs - access.elapsedRealtimeMs;
    }

    // Only the phone clock spans a reboot. An advance that reaches maxSeenAt may be the correction of a rollback.
    const isClockBehind = deviceTimeMs < parseTimeMs(access.maxSeenAt);
    const clockAdvanceMs = deviceTimeMs - (access.deviceTimeMs ?? deviceTimeMs);

    return isClockBehind ? Math.max(elapsedRealtimeMs, clockAdvanceMs) : elapsedRealtimeMs;
}

/**
 * Advances `maxSeenAt` by at least the real time since the last reading, so a clock rollback neither extends access
 * nor stops the countdown.
 *
 * @param {OverlayAccess} access
 * @param {{deviceTimeMs: number, elapsedRealtimeMs: number}} reading
 * @returns {OverlayAccess}
 */
export function recordClockReading(access, reading) {
    const {deviceTimeMs, elapsedRealtimeMs} = reading;
    const maxSeenAtMs = Math.max(deviceTimeMs, parseTimeMs(access.maxSeenAt) + getPassedTimeMs(access, reading));

    return {...access, maxSeenAt: formatIsoTime(maxSeenAtMs), elapsedRealtimeMs, deviceTimeMs};
}

/**
 * Starts the trial unless it has started before.
 *
 * @param {OverlayAccess} access
 * @returns {OverlayAccess}
 */
export function startTrial(access) {
    return {...access, firstOverlayUseAt: access.firstOverlayUseAt ?? access.maxSeenAt};
}

/**
 * Unlocks the overlay for three hours from the last clock reading.
 *
 * @param {OverlayAccess} access
 * @returns {OverlayAccess}
 */
export function grantUnlock(access) {
    return {...access, unlockedUntil: formatIsoTime(parseTimeMs(access.maxSeenAt) + UNLOCK_DURATION_MS)};
}

function findAccessPeriod(access) {
    if (access.firstOverlayUseAt === null) {
        return {type: 'notStarted', remainingMs: TRIAL_DURATION_MS, durationMs: TRIAL_DURATION_MS};
    }

    const nowMs = parseTimeMs(access.maxSeenAt);
    const trialRemainingMs = parseTimeMs(access.firstOverlayUseAt) + TRIAL_DURATION_MS - nowMs;
    const unlockRemainingMs = parseTimeMs(access.unlockedUntil) - nowMs;
    if (trialRemainingMs <= 0 && unlockRemainingMs <= 0) {
        return {type: 'locked', remainingMs: 0, durationMs: UNLOCK_DURATION_MS};
    }

    return unlockRemainingMs >= trialRemainingMs
        ? {type: 'unlocked', remainingMs: unlockRemainingMs, durationMs: UNLOCK_DURATION_MS}
        : {type: 'trial', remainingMs: trialRemainingMs, durationMs: TRIAL_DURATION_MS};
}

/**
 * Describes whichever of the trial and the unlock ends later.
 *
 * @param {OverlayAccess} access
 * @returns {AccessStatus}
 */
export function getAccessStatus(access) {
    const period = findAccessPeriod(access);

    return {
        ...period,
        remainingMinutes: Math.ceil(period.remainingMs / MINUTE_MS),
        canExtend: period.remainingMs <= UNLOCK_DURATION_MS,
        isExpiringSoon: period.remainingMs < EXPIRY_WARNING_MS,
    };
}
