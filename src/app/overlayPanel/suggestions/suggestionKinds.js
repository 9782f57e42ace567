import {describeBan, describePick} from 'app/i18n';

/** What differs between the two suggestion lists. A kind's label is the text `suggestions.<kind>`. */
export const SUGGESTION_KINDS = {
    pick: {icon: 'plus-circle-outline', color: 'ally', describeSuggestion: describePick},
    ban: {icon: 'cancel', color: 'enemy', describeSuggestion: describeBan},
};
