import {useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {getSlotHeroId, isMySlot} from 'core/draft';

/** Returns one slot's hero and texts. The caller renders again only when that slot changes. */
export function useSlot(slot) {
    const {t, getPackText, getSlotName} = useLocalization();
    const hero = useAppState(({catalog, draft}) => catalog.heroesById.get(getSlotHeroId(draft, slot)));
    const isMine = useAppState(({draft}) => isMySlot(draft, slot));
    const slotName = isMine ? t('slot.mine') : getSlotName(slot);
    const heroName = hero && getPackText(hero.names);

    return {hero, isMine, slotName, heroName, accessibilityLabel: `${slotName}, ${heroName ?? t('slot.empty')}`};
}
