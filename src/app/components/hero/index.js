export {HeroCard} from './HeroCard';
export {HeroCell} from './HeroCell';
export {HeroIcon} from './HeroIcon';
export {HeroTitle} from './HeroTitle';
