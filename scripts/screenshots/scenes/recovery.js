import {LONG_NAMES} from '../storedStates';

/** Makes every view that shows a number with one decimal throw while it renders. */
function failNumberFormatting(page) {
    return page.evaluate(() => {
        const {toFixed} = Number.prototype;
        // eslint-disable-next-line no-extend-native
        Number.prototype.toFixed = function (fractionDigits) {
            if (fractionDigits === 1) {
                throw new Error(`format number ${this}: failure injected by the scene`);
            }

            return toFixed.call(this, fractionDigits);
        };
    });
}

export function listRecoveryScenes(t) {
    return {
        recovery: {taps: [failNumberFormatting, t('tabs.TierList')]},
        'panel-recovery': {state: LONG_NAMES, taps: [failNumberFormatting, t('match.panel.pages.matchup')]},
    };
}
