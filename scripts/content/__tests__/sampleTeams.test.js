import {createTestCatalog} from 'test/factories';
import {sampleTeams} from '../sampleTeams';

const catalog = createTestCatalog({
    heroes: [
        {id: 'miya', lanes: ['gold'], pickRate: 1},
        {id: 'layla', lanes: ['gold'], pickRate: 4},
        {id: 'chou', lanes: ['exp', 'roam']},
        {id: 'kagura', lanes: ['mid']},
        {id: 'ling', lanes: ['jungle']},
        {id: 'estes', lanes: ['roam']},
    ],
});
const options = {catalog, rankBand: 'high', teamCount: 1000};
const teams = sampleTeams(options);

it("samples a lane's heroes in proportion to their pick rates", () => {
    expect(teams.filter((team) => team.includes('layla')).length / teams.length).toBeCloseTo(0.8, 1);
});

it('never puts a hero in two lanes', () => {
    expect(teams.filter((team) => new Set(team).size < 5)).toEqual([]);
});

it('returns the same teams on every call', () => {
    expect(sampleTeams(options)).toEqual(teams);
});
