import {findPackErrors} from 'core/content';
import {createPack, createVersion1Pack} from 'test/factories';

function findErrorsAfter(mutatePack) {
    const pack = createPack();
    mutatePack(pack);

    return findPackErrors(pack);
}

it('accepts a pack with every optional field', () => {
    expect(findPackErrors(createPack())).toEqual([]);
});

it('accepts a pack without the optional fields', () => {
    expect(findPackErrors(createVersion1Pack())).toEqual([]);
});

it('accepts a patch change that this app does not know', () => {
    expect(findErrorsAfter((pack) => (pack.heroMeta[0].patchChange = 'revamped'))).toEqual([]);
});

it.each([
    ['jungleSpellId', (pack) => (pack.jungleSpellId = 'missing')],
    ['defaultSpellId', (pack) => (pack.defaultSpellId = 'missing')],
    ['items.componentIds', (pack) => pack.items[0].componentIds.push('missing')],
    ['itemComponents.componentIds', (pack) => pack.itemComponents[0].componentIds.push('missing')],
    ['baseBuilds.heroId', (pack) => pack.baseBuilds.push({...pack.baseBuilds[0], heroId: 'missing'})],
    ['baseBuilds.emblemId', (pack) => (pack.baseBuilds[0].emblemId = 'missing')],
    ['baseBuilds.talentIds', (pack) => (pack.baseBuilds[0].talentIds[2] = 'missing')],
    ['baseBuilds.spellId', (pack) => (pack.baseBuilds[0].spellId = 'missing')],
    ['baseBuilds.secondSpellId', (pack) => (pack.baseBuilds[0].secondSpellId = 'missing')],
    ['baseBuilds.blessingId', (pack) => (pack.baseBuilds[0].blessingId = 'missing')],
    ['baseBuilds.items.itemId', (pack) => (pack.baseBuilds[0].items[5].itemId = 'missing')],
    ['counterRules.itemId', (pack) => (pack.counterRules[0].itemId = 'missing')],
    ['heroMeta.heroId', (pack) => pack.heroMeta.push({...pack.heroMeta[0], heroId: 'missing'})],
    ['heroMeta.counters', (pack) => pack.heroMeta[0].counters.push('missing')],
    ['heroMeta.counterPoints', (pack) => (pack.heroMeta[0].counterPoints.missing = 2)],
    ['heroMeta.synergies', (pack) => pack.heroMeta[0].synergies.push('missing')],
    ['tierRows.heroId', (pack) => pack.tierRows.push({...pack.tierRows[0], heroId: 'missing'})],
])('rejects an unknown id in %s', (field, mutatePack) => {
    expect(findErrorsAfter(mutatePack)).toEqual([`${field}: unknown id "missing"`]);
});

it.each([
    ['heroes', 'miya'],
    ['items', 'swift-boots'],
    ['itemComponents', 'dagger'],
    ['emblems', 'marksman'],
    ['talents', 'swift'],
    ['spells', 'flicker'],
    ['baseBuilds', 'miya/gold'],
    ['heroMeta', 'miya'],
    ['tierRows', 'miya/low'],
])('rejects a duplicate entry in %s', (arrayName, key) => {
    const errors = findErrorsAfter((pack) => pack[arrayName].push(pack[arrayName][0]));

    expect(errors).toEqual([`${arrayName}: duplicate entry "${key}"`]);
});

it.each([
    ['pack/counterRules: must NOT have fewer than 1 items', (pack) => (pack.counterRules = [])],
    ['pack/tierRows/0/winRate: must be <= 100', (pack) => (pack.tierRows[0].winRate = 101)],
    ['pack/counterRules/0/buyPosition: must be >= 3', (pack) => (pack.counterRules[0].buyPosition = 2)],
    ['pack/baseBuilds/0/talentIds: must NOT have fewer than 3 items', (pack) => pack.baseBuilds[0].talentIds.pop()],
    ['baseBuilds: hero "miya" has no build for its first lane "gold"', (pack) => pack.baseBuilds.shift()],
    ['heroMeta: hero "miya" has no entry', (pack) => pack.heroMeta.shift()],
    ['tierRows: hero "miya" has no row for rank band "low"', (pack) => pack.tierRows.shift()],
    ['baseBuilds.talentIds: "miya/gold" is not in tier order', (pack) => pack.baseBuilds[0].talentIds.reverse()],
    [
        'heroMeta.winRatesByDuration: hero "miya" does not have 6 rates',
        (pack) => pack.heroMeta[0].winRatesByDuration.pop(),
    ],
])('reports: %s', (expectedError, mutatePack) => {
    expect(findErrorsAfter(mutatePack)).toEqual([expectedError]);
});
