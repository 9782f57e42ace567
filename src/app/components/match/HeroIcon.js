import {useCatalog} from 'app/store';
import {GameIcon} from '../GameIcon';

export function HeroIcon({heroId, size}) {
    const {heroesById} = useCatalog();

    return <GameIcon kind="hero" iconKey={heroesById.get(heroId).iconKey} size={size} />;
}
