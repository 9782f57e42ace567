import {useState} from 'react';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {LoadoutOption} from './LoadoutOption';
import {OptionList} from './OptionList';
import {orderOptions} from './orderOptions';

/** The spell that is selected on opening leads the list, so it is visible. A tap does not reorder the rows. */
export function SpellStep({resolvedForm, onChange}) {
    const {t} = useLocalization();
    const {choices, baseBuild} = resolvedForm;
    const [initialSpellId] = useState(choices.spellId);
    const spells = orderOptions(useCatalog().pack.spells, [initialSpellId, baseBuild.spellId, baseBuild.secondSpellId]);

    return (
        <OptionList title={t('preparation.choose.spellId')}>
            {spells.map((spell) => (
                <LoadoutOption
                    key={spell.id}
                    kind="spell"
                    option={spell}
                    isSuggested={spell.id === baseBuild.spellId}
                    isSelected={spell.id === choices.spellId}
                    onPress={() => onChange({spellId: spell.id})}
                />
            ))}
        </OptionList>
    );
}
