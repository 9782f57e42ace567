import {expect} from '@playwright/test';

export const BANS = [
    'Hirara',
    'Marcel',
    'Belerick',
    'Carmilla',
    'Saber',
    'Floryn',
    'Zhuxin',
    'Gloo',
    'X.Borg',
    'Diggie',
];

/** Slot and hero, in pick order with the enemy first and the player in the second slot. */
export const PICKS = [
    ['Enemy 1', 'Estes'],
    ['Ally 1', 'Ling'],
    ['My hero', 'Miya'],
    ['Enemy 2', 'Layla'],
    ['Enemy 3', 'Fanny'],
    ['Ally 3', 'Kagura'],
    ['Ally 4', 'Terizla'],
    ['Enemy 4', 'Valir'],
    ['Enemy 5', 'Chou'],
    ['Ally 5', 'Khufra'],
];

export async function expectSampleDraft(page) {
    const slots = [...BANS.map((heroName, index) => [`Ban ${index + 1}`, heroName]), ...PICKS];
    for (const slot of slots) {
        await expect(page.locator('#phone').getByRole('button', {name: slot.join(', '), exact: true})).toBeVisible();
    }
}
