import {derivePatchChanges, getCurrentPatch} from '../derivePatchChanges';

const BUFF = {slug: 'archer', type: 'buff'};
const NERF = {slug: 'archer', type: 'nerf'};

/** `notesByVersion` has the newest first. A version with null notes is listed without them. */
function deriveTable(notesByVersion, oldPatch = '1.0.0') {
    const entries = Object.entries(notesByVersion);
    const patches = {
        list: entries.map(([version]) => ({version, title: `Patch ${version}`})),
        details: Object.fromEntries(
            entries.map(([version, notes]) => [version, notes && {adjustments: [], newHeroes: [], ...notes}]),
        ),
    };
    const tables = {
        heroes: [{id: 'archer', name: 'Archer'}],
        patchChanges: [{heroId: 'archer', change: 'nerfed'}],
        metadata: {gamePatch: oldPatch},
    };

    return derivePatchChanges({patches}, tables);
}

function deriveChange(notesByVersion, oldPatch) {
    return deriveTable(notesByVersion, oldPatch).rows[0]?.change;
}

it.each([
    ['buff', 'buffed'],
    ['nerf', 'nerfed'],
    ['adjust', 'adjusted'],
    [null, 'adjusted'],
])('reads the type %s as %s', (type, expectedChange) => {
    expect(deriveChange({'1.1.0': {adjustments: [{slug: 'archer', type}]}})).toBe(expectedChange);
});

it('includes the base patch of a hotfix', () => {
    expect(deriveChange({'1.1.0a': {}, '1.1.0': {adjustments: [BUFF]}})).toBe('buffed');
});

it('prefers the latest change', () => {
    expect(deriveChange({'1.1.0a': {adjustments: [NERF]}, '1.1.0': {adjustments: [BUFF]}})).toBe('nerfed');
});

it('ignores an earlier patch', () => {
    expect(deriveChange({'1.1.10': {}, '1.1.1': {adjustments: [BUFF]}})).toBeUndefined();
});

it('keeps a hero new after a hotfix changes it', () => {
    expect(deriveChange({'1.1.0a': {adjustments: [NERF]}, '1.1.0': {newHeroes: [{slug: 'archer'}]}})).toBe('new');
});

it('finds a new hero whose name is given as its epithet', () => {
    expect(deriveChange({'1.1.0': {newHeroes: [{slug: 'silent-arrow', epithet: 'Archer'}]}})).toBe('new');
});

it('marks a revamped hero as adjusted', () => {
    expect(deriveChange({'1.1.0': {newHeroes: [{slug: 'archer', anchor: 'revamp-archer'}]}})).toBe('adjusted');
});

it('drops an old row that the complete notes do not confirm', () => {
    expect(deriveChange({'1.1.0': {}}, '1.1.0')).toBeUndefined();
});

describe('for a patch without notes', () => {
    it('reports its version', () => {
        expect(deriveTable({'1.1.0a': null, '1.1.0': {}}).unmeasuredKeys).toEqual(['1.1.0a']);
    });

    it('keeps the old rows of the same patch', () => {
        expect(deriveChange({'1.1.0': null}, '1.1.0')).toBe('nerfed');
    });

    it('drops the old rows of an earlier patch', () => {
        expect(deriveChange({'1.1.0': null}, '1.0.0')).toBeUndefined();
    });
});

it.each([{title: 'Patch Notes 1.2.0 (Advanced Server)'}, {title: 'Patch 1.2.0', link: 'Notes_(Advanced_Server)'}])(
    'skips the test server patch %j',
    (fields) => {
        const list = [
            {version: '1.2.0', ...fields},
            {version: '1.1.0', title: 'Patch 1.1.0'},
        ];

        expect(getCurrentPatch({patches: {list}}).version).toBe('1.1.0');
    },
);
