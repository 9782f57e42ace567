/**
 * No ad network is integrated, so every ad fails. docs/release.md describes what a real adapter must do.
 *
 * @returns {import('core/ports').AdGate}
 */
export function createAdGate() {
    return {showRewarded: async () => 'failed'};
}
