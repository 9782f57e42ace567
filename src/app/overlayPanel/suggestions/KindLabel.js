import {IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';
import {SUGGESTION_KINDS} from './suggestionKinds';

/** The heading of the pick or ban list. */
export function KindLabel({kind, ...iconLabelProps}) {
    const {t} = useLocalization();
    const {icon, color} = SUGGESTION_KINDS[kind];

    return (
        <IconLabel icon={icon} color={color} variant="overline" label={t(`suggestions.${kind}`)} {...iconLabelProps} />
    );
}
