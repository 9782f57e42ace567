import {useLocalization} from 'app/i18n';
import {PointsNote} from 'app/screenComponents';
import {useCatalog} from 'app/store';
import {listMatchups} from 'core/content';
import {RelatedHeroes} from './RelatedHeroes';

/** The heroes that a hero counters, is weak to and pairs with. The first list that has points explains them. */
export function HeroRelations({heroId, onOpenHero}) {
    const {t} = useLocalization();
    const catalog = useCatalog();
    const pairs = catalog.metaByHeroId.get(heroId).synergies.map((allyId) => ({heroId: allyId, points: null}));
    const sections = [
        {relation: 'counters', entries: listMatchups(catalog, heroId, 'counters')},
        {relation: 'weakTo', entries: listMatchups(catalog, heroId, 'weakTo')},
        {relation: 'pairsWith', entries: pairs},
    ];
    const firstMeasuredSection = sections.find(({entries}) => entries.some(({points}) => points !== null));

    return sections.map((section) => (
        <RelatedHeroes
            key={section.relation}
            title={t(`hero.${section.relation}`)}
            entries={section.entries}
            caption={section === firstMeasuredSection && <PointsNote heroId={heroId} />}
            onOpenHero={onOpenHero}
        />
    ));
}
