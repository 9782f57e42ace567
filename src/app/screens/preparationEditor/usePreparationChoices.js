import {useState} from 'react';
import {useCatalog, useUsablePreparations} from 'app/store';
import {composeBuild} from 'core/build';

/**
 * Holds the editor's choices. A field that the player has not set follows the hero's saved Preparation or base build.
 * `choices` is null until there is a hero.
 */
export function usePreparationChoices(initialChoices) {
    const catalog = useCatalog();
    const preparations = useUsablePreparations();
    const [explicitChoices, setExplicitChoices] = useState(initialChoices);
    const setChoice = (field, value) => setExplicitChoices({...explicitChoices, [field]: value});

    const hero = catalog.heroesById.get(explicitChoices.heroId);
    if (!hero) {
        return {hero, choices: null, setChoice};
    }

    const {emblemId, spellId} = explicitChoices;
    const lane = explicitChoices.lane ?? hero.lanes[0];
    const build = composeBuild({catalog, heroId: hero.id, lane, preparations});
    const choices = {
        heroId: hero.id,
        lane,
        emblemId: catalog.emblemsById.has(emblemId) ? emblemId : build.emblemId,
        spellId: catalog.spellsById.has(spellId) ? spellId : build.spellId,
    };

    return {hero, choices, setChoice};
}
