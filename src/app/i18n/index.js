export {describeBan, describePick} from './describeSuggestion';
export {fitEvidence} from './fitEvidence';
export {LocalizationProvider, useLocalization} from './LocalizationProvider';
export {LANGUAGES, selectDeviceLanguage} from './translator';
