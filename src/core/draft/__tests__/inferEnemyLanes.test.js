import {inferEnemyLanes} from 'core/draft';
import {createDraft, createTestCatalog} from 'test/factories';

/** Infers the lanes of enemies given by their lane lists; null is an empty slot. */
function inferLanes(lanesBySlot) {
    const enemies = lanesBySlot.map((lanes, index) => lanes && {id: `enemy-${index}`, lanes});

    return inferEnemyLanes({
        catalog: createTestCatalog({heroes: enemies.filter(Boolean)}),
        draft: createDraft({enemies: enemies.map((enemy) => enemy && enemy.id)}),
    });
}

it('returns null for an empty slot', () => {
    expect(inferLanes([null, ['mid']])).toEqual([null, 'mid', null, null, null]);
});

it('gives an enemy its first lane', () => {
    expect(inferLanes([['roam', 'exp']])[0]).toBe('roam');
});

it('puts the most enemies in a lane they play', () => {
    expect(inferLanes([['exp', 'roam'], ['roam', 'mid', 'jungle'], ['exp'], ['mid'], ['gold']])).toEqual([
        'roam',
        'jungle',
        'exp',
        'mid',
        'gold',
    ]);
});

it('takes the lowest sum of lane indexes', () => {
    expect(inferLanes([['exp', 'mid', 'roam'], ['exp', 'jungle'], ['mid']])).toEqual([
        'exp',
        'jungle',
        'mid',
        null,
        null,
    ]);
});

it('moves an earlier slot when that lowers the sum', () => {
    expect(inferLanes([['exp', 'jungle'], ['exp', 'mid', 'roam'], ['mid']])).toEqual([
        'jungle',
        'exp',
        'mid',
        null,
        null,
    ]);
});

it('gives the earlier slot its first lane on a tie', () => {
    expect(
        inferLanes([
            ['exp', 'roam'],
            ['exp', 'jungle'],
        ]),
    ).toEqual(['exp', 'jungle', null, null, null]);
});

it('gives the remaining lane to the later of two enemies that share their only lane', () => {
    expect(inferLanes([['gold'], ['exp'], ['gold'], ['roam'], ['mid']])).toEqual([
        'gold',
        'exp',
        'jungle',
        'roam',
        'mid',
    ]);
});

it('uses each lane once when all enemies share their only lane', () => {
    expect(inferLanes([['mid'], ['mid'], ['mid'], ['mid'], ['mid']])).toEqual(['mid', 'gold', 'exp', 'jungle', 'roam']);
});
