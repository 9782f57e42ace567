export {HeroCard} from './HeroCard';
export {HeroCell} from './HeroCell';
export {HeroTitle} from './HeroTitle';
