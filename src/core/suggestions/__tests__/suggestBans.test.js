import {suggestBans} from 'core/suggestions';
import {createDraft, createTestCatalog} from 'test/factories';

function suggestForDraft(draftOptions, myHeroes) {
    return suggestBans({catalog: createTestCatalog(), draft: createDraft(draftOptions), rankBand: 'high', myHeroes});
}

it('sums the three weighted terms', () => {
    // 0.5 × 0.01 + 0.3 × 1 + 0.2 × 1/2
    expect(suggestForDraft({allies: ['fanny', 'miya']})[0].score).toBeCloseTo(0.405, 5);
});

it('names the countered allies', () => {
    expect(suggestForDraft({allies: ['fanny', 'miya']})[0]).toMatchObject({
        heroId: 'khufra',
        counteredAllyIds: ['fanny'],
    });
});

it('gives a dominant ban rate as the reason', () => {
    expect(suggestForDraft()[0]).toMatchObject({heroId: 'fanny', reasonType: 'banRate'});
});

it('omits a banned hero', () => {
    expect(suggestForDraft({bans: ['fanny']}).map((suggestion) => suggestion.heroId)).not.toContain('fanny');
});

it('returns five heroes', () => {
    expect(suggestForDraft()).toHaveLength(5);
});

describe('with my heroes', () => {
    const myHeroes = new Map([
        ['layla', ['gold']],
        ['fanny', ['jungle']],
    ]);
    const MY_GOLD_LANE = {allyLanes: ['gold'], laneManual: [true]};

    function findKhufra(draftOptions) {
        return suggestForDraft(draftOptions, myHeroes).find(({heroId}) => heroId === 'khufra');
    }

    it('names the countered ones of my lane', () => {
        expect(findKhufra(MY_GOLD_LANE).counteredMyHeroIds).toEqual(['layla']);
    });

    it('names those of every lane when I have no lane', () => {
        expect(findKhufra().counteredMyHeroIds).toEqual(['layla', 'fanny']);
    });

    it('does not name one that is banned', () => {
        expect(findKhufra({...MY_GOLD_LANE, bans: ['layla']}).counteredMyHeroIds).toEqual([]);
    });

    it('names the hero in my slot', () => {
        expect(findKhufra({...MY_GOLD_LANE, allies: ['layla']}).counteredMyHeroIds).toEqual(['layla']);
    });

    it('marks a suggestion that is one of them', () => {
        const myRows = suggestForDraft({}, myHeroes).filter(({isMyHero}) => isMyHero);

        expect(myRows.map(({heroId}) => heroId)).toEqual(['fanny']);
    });

    it('changes no score', () => {
        expect(findKhufra(MY_GOLD_LANE).score).toBeCloseTo(0.305, 9);
    });
});
