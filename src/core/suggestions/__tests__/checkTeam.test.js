import {checkTeam} from 'core/suggestions';
import {createDraft, createTestCatalog} from 'test/factories';

function checkAllies(allies, allyLanes) {
    return checkTeam({catalog: createTestCatalog(), draft: createDraft({allies, allyLanes}), rankBand: 'high'});
}

it('reports nothing below three allies', () => {
    expect(checkAllies(['miya', 'ling'], ['gold', 'jungle'])).toBeNull();
});

it('reports the damage mix', () => {
    expect(checkAllies(['miya', 'ling', 'kagura'], ['gold', 'jungle', 'mid']).physicalPercent).toBe(67);
});

it('offers the best-scoring free hero for each gap', () => {
    expect(checkAllies(['miya', 'ling', 'chou'], ['gold', 'jungle', 'exp']).gaps).toEqual([
        {type: 'frontline', heroId: 'khufra'},
        {type: 'magic', heroId: 'estes'},
        {type: 'crowdControl', heroId: 'franco'},
        {type: 'openLanes', heroId: 'khufra'},
    ]);
});

it('offers no hero to a full team', () => {
    const {gaps} = checkAllies(['miya', 'ling', 'chou', 'kagura', 'atlas'], ['gold', 'jungle', 'exp', 'mid', 'roam']);

    expect(gaps).toEqual([{type: 'crowdControl', heroId: null}]);
});
