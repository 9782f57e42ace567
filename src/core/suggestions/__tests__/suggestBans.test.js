import {suggestBans} from 'core/suggestions';
import {createDraft, createTestCatalog} from 'test/factories';

function suggestForDraft(draftOptions) {
    return suggestBans({catalog: createTestCatalog(), draft: createDraft(draftOptions), rankBand: 'high'});
}

it('sums the three weighted terms', () => {
    // 0.5 × 0.01 + 0.3 × 1 + 0.2 × 1/2
    expect(suggestForDraft({allies: ['fanny', 'miya']})[0].score).toBeCloseTo(0.405, 5);
});

it('names the threatened allies', () => {
    expect(suggestForDraft({allies: ['fanny', 'miya']})[0]).toMatchObject({
        heroId: 'khufra',
        threatenedAllyIds: ['fanny'],
    });
});

it('gives a dominant ban rate as the reason', () => {
    expect(suggestForDraft()[0]).toMatchObject({heroId: 'fanny', reasonType: 'banRate'});
});

it('omits a banned hero', () => {
    expect(suggestForDraft({bans: ['fanny']}).map((suggestion) => suggestion.heroId)).not.toContain('fanny');
});
