import {createTypoPatterns} from '../createTypoPatterns';

const {whole, prefix} = createTypoPatterns('gord');

it.each([
    ['a replaced letter', 'gold'],
    ['a deleted letter', 'god'],
    ['an inserted letter', 'gourd'],
    ['an appended letter', 'gordo'],
    ['transposed letters', 'grod'],
])('accepts %s', (_, term) => {
    expect(term).toMatch(whole);
});

it.each(['golf', 'gordon', 'mcgord'])('rejects the two edits of "%s"', (term) => {
    expect(term).not.toMatch(whole);
});

it('accepts one edit in a prefix', () => {
    expect('golden').toMatch(prefix);
});

it('rejects a match inside a term as a prefix', () => {
    expect('marigold').not.toMatch(prefix);
});
