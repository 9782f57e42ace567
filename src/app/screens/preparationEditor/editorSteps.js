/** Each step is named after the field of the Preparation that it sets. */
export const EDITOR_STEPS = ['heroId', 'lane', 'emblemId', 'spellId'];
