export {describeBan, describePick} from './describeSuggestion';
export {describeTierRow} from './describeTierRow';
export {fitEvidence} from './fitEvidence';
export {LocalizationProvider, useLocalization} from './LocalizationProvider';
export {LANGUAGES, selectDeviceLanguage} from './translator';
