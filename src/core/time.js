/** One minute in milliseconds. */
export const MINUTE_MS = 60 * 1000;

/** One hour in milliseconds. */
export const HOUR_MS = 60 * MINUTE_MS;
