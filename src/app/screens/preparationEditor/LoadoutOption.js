import {GameIcon, OptionRow} from 'app/components';
import {useLocalization} from 'app/i18n';
import {gameIconSizes} from 'app/theme';
import {SuggestedLabel} from './SuggestedLabel';

/** `option` is the pack's record of a spell or talent, as `kind` says. */
export function LoadoutOption({kind, option, isSuggested, isSelected, onPress}) {
    const {getPackText} = useLocalization();

    return (
        <OptionRow
            leading={<GameIcon kind={kind} iconKey={option.id} size={gameIconSizes.card} />}
            title={getPackText(option.names)}
            titleNote={isSuggested && <SuggestedLabel />}
            description={getPackText(option.summary)}
            isSelected={isSelected}
            onPress={onPress}
        />
    );
}
