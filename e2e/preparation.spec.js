import {expect, test} from '@playwright/test';
import {dragByTouch, findControl, openPreview, tapControls} from './support/preview';

const SAVED_ROW = 'Akai, Mid, Mage, Purify';

async function reloadPreparations(page) {
    await page.reload();
    await tapControls(page, 'Preparation');
}

test.beforeEach(async ({page}) => {
    await openPreview(page);
    await tapControls(page, 'Preparation', 'Add preparation', 'Akai', 'Mid', 'Next', 'Mage', 'Next', 'Purify', 'Save');
});

test('keeps an edit after a reload', async ({page}) => {
    await tapControls(page, SAVED_ROW, 'Next', 'Sprint', 'Save');

    await reloadPreparations(page);

    await expect(findControl(page, 'Akai, Mid, Mage, Sprint')).toBeVisible();
});

test('deletes an entry on a long swipe', async ({page}) => {
    await dragByTouch(findControl(page, SAVED_ROW), {offsetX: -170});

    await expect(page.getByText('No preparations yet')).toBeVisible();
});

test('keeps an entry on a short swipe', async ({page}) => {
    await dragByTouch(findControl(page, SAVED_ROW), {offsetX: -80});

    await reloadPreparations(page);

    await expect(findControl(page, SAVED_ROW)).toBeVisible();
});

test('keeps a restored entry after a reload', async ({page}) => {
    await dragByTouch(findControl(page, SAVED_ROW), {offsetX: -170});
    await tapControls(page, 'Undo');

    await reloadPreparations(page);

    await expect(findControl(page, SAVED_ROW)).toBeVisible();
});

test('keeps a chosen talent after a reload', async ({page}) => {
    await tapControls(page, SAVED_ROW, 'Tier 2 talent', 'Weapon Master', 'Next', 'Save');

    await reloadPreparations(page);
    await tapControls(page, SAVED_ROW);

    await expect(findControl(page, 'Tier 2 talent, Weapon Master')).toBeVisible();
});

test('keeps a starred hero after a reload', async ({page}) => {
    await tapControls(page, 'My heroes');
    await page.getByRole('checkbox', {name: 'Angela'}).check();

    await reloadPreparations(page);

    await expect(findControl(page, 'My heroes, 2 heroes')).toContainText('Angela');
});
