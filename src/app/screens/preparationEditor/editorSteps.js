/** Each step is named after the field of the Preparation that it sets. */
export const EDITOR_STEPS = ['heroId', 'lane', 'emblemId', 'spellId'];

/** An edit opens on the emblem, and a known hero on the lane. */
export function getFirstStepIndex({preparation, heroId}) {
    if (preparation) {
        return EDITOR_STEPS.indexOf('emblemId');
    }

    return EDITOR_STEPS.indexOf(heroId ? 'lane' : 'heroId');
}
