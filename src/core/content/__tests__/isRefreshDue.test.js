import {isRefreshDue} from 'core/content';
import {HOUR_MS} from 'core/time';

const NOW_MS = 100 * HOUR_MS;

it.each([
    ['is due without a previous check', null, true],
    ['is not due within 12 h', NOW_MS - 12 * HOUR_MS + 1, false],
    ['is due after 12 h', NOW_MS - 12 * HOUR_MS, true],
    ['is due when the last check is in the future', NOW_MS + 1, true],
])('%s', (_, lastCheckedAtMs, expected) => {
    expect(isRefreshDue(lastCheckedAtMs, NOW_MS)).toBe(expected);
});
