import {View} from 'react-native';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {useCatalog} from 'app/store';
import {sortByKey} from 'core/sortByKey';
import {LoadoutOption} from './LoadoutOption';
import {orderOptions} from './orderOptions';

/** The suggested and selected talents lead, so both are visible on a small screen. */
export function TalentSheet({tier, selectedId, suggestedId, onSelect, onClose}) {
    const {t, getPackText} = useLocalization();
    const tierTalents = useCatalog().pack.talents.filter((talent) => talent.tier === tier);
    const sortedTalents = sortByKey(tierTalents, (talent) => getPackText(talent.names));

    return (
        <Sheet
            title={t('preparation.talents.tier', {tier})}
            note={t('preparation.talents.anyEmblem')}
            onClose={onClose}>
            <View role="radiogroup">
                {orderOptions(sortedTalents, [suggestedId, selectedId]).map((talent) => (
                    <LoadoutOption
                        key={talent.id}
                        kind="talent"
                        option={talent}
                        isSuggested={talent.id === suggestedId}
                        isSelected={talent.id === selectedId}
                        onPress={() => onSelect(talent.id)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
