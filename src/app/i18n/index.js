export {describeBan, describePick} from './describeSuggestion';
export {LocalizationProvider, useLocalization} from './LocalizationProvider';
export {LANGUAGES, selectDeviceLanguage} from './translator';
