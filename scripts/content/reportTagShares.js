import {createCatalog, hasHeroTag} from 'core/content';
import pack from 'core/data/contentPack.json';
import {sampleTeams} from './sampleTeams';

const RANK_BAND = 'high';
const TEAM_COUNT = 10000;

function reportTagShares() {
    const catalog = createCatalog(pack);
    const teams = sampleTeams({catalog, rankBand: RANK_BAND, teamCount: TEAM_COUNT});
    const ruleTags = new Set(pack.counterRules.map((rule) => rule.enemyTag));

    const rows = Array.from(ruleTags, (tag) => {
        const hasTag = (heroId) => hasHeroTag(catalog, heroId, tag);
        const teamCount = teams.filter((team) => team.some(hasTag)).length;

        return {
            tag,
            heroCount: pack.heroes.filter((hero) => hasTag(hero.id)).length,
            teamPercent: Math.round((100 * teamCount) / TEAM_COUNT),
        };
    });

    console.log(`${TEAM_COUNT} teams with one hero per lane, sampled by pick rate in rank band "${RANK_BAND}"`);
    console.table(rows.sort((first, second) => second.teamPercent - first.teamPercent));
}

reportTagShares();
