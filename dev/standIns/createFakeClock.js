/** A Clock that follows `getRealTimeMs`. The time since boot counts from the epoch, so it never reports a reboot. */
export function createFakeClock(getRealTimeMs) {
    const clock = {
        /** Simulated real time: moves both clocks. */
        skippedMs: 0,
        /** A change of the phone's clock setting: moves the device time only. */
        deviceOffsetMs: 0,
        getDeviceTimeMs: () => getRealTimeMs() + clock.skippedMs + clock.deviceOffsetMs,
        getElapsedRealtimeMs: async () => getRealTimeMs() + clock.skippedMs,
    };

    return clock;
}
