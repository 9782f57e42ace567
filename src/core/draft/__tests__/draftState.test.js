import {arePicksComplete, isBanPhase} from 'core/draft';
import {createDraft} from 'test/factories';

function createHeroIds(prefix, count) {
    return Array.from({length: count}, (_, index) => `${prefix}-${index}`);
}

describe('isBanPhase', () => {
    it('holds while a ban slot is empty', () => {
        expect(isBanPhase(createDraft({bans: createHeroIds('ban', 9)}))).toBe(true);
    });

    it.each([
        ['the tenth ban', {bans: createHeroIds('ban', 10)}],
        ['the player ending the bans', {areBansEnded: true}],
        ['an ally pick', {allies: ['miya']}],
        ['an enemy pick', {enemies: ['miya']}],
    ])('ends with %s', (_, draftOptions) => {
        expect(isBanPhase(createDraft(draftOptions))).toBe(false);
    });
});

describe('arePicksComplete', () => {
    it.each([
        [5, 5, true],
        [4, 5, false],
        [5, 4, false],
    ])('for %i allies against %i enemies is %s', (allyCount, enemyCount, expected) => {
        const draft = createDraft({
            allies: createHeroIds('ally', allyCount),
            enemies: createHeroIds('enemy', enemyCount),
        });

        expect(arePicksComplete(draft)).toBe(expected);
    });
});
