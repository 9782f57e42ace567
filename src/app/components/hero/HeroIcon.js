import {GameIcon} from 'app/components';
import {useCatalog} from 'app/store';

/** `GameIcon` for a caller that has only the hero's id. */
export function HeroIcon({heroId, size}) {
    const {heroesById} = useCatalog();

    return <GameIcon kind="hero" iconKey={heroesById.get(heroId).iconKey} size={size} />;
}
