import {Chip} from 'app/components';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useLocalization} from 'app/i18n';
import {useActions, useAppState} from 'app/store';

/** Adds the hero to the pool or removes it. A bookmark means that the hero is mine only through a Preparation. */
export function HeroPoolChip({heroId}) {
    const {t} = useLocalization();
    const {togglePoolHero} = useActions();
    const isInPool = useAppState((state) => state.poolHeroIds.includes(heroId));
    const isMyHero = useMyHeroes().has(heroId);
    const unstarredIcon = isMyHero ? 'bookmark' : 'star-outline';

    return (
        <Chip
            role="switch"
            aria-checked={isInPool}
            icon={isInPool ? 'star' : unstarredIcon}
            label={t(isMyHero ? 'picker.marks.star' : 'hero.addToMyHeroes')}
            isActive={isMyHero}
            onPress={() => togglePoolHero(heroId)}
        />
    );
}
