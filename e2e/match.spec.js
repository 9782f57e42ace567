import {expect, test} from '@playwright/test';
import {createStoredDraft, openPanel, openPreview, tapControls} from './support/preview';

const DRAFT = createStoredDraft({
    allies: ['ling', 'miya', 'kagura', 'terizla', 'khufra'],
    allyLanes: ['jungle', 'gold', 'mid', 'exp', 'roam'],
    enemies: ['estes', 'layla', 'fanny', 'valir', 'chou'],
    myIndex: 1,
});

test.use({viewport: {width: 1280, height: 840}});

test.beforeEach(({page}) => openPreview(page, {storedValues: {draft: DRAFT}}));

test('one tap on the handle shows all six items on a 640×320 screen', async ({page}) => {
    await page.getByLabel('Game screen').selectOption('640x320');

    const panel = await openPanel(page);

    const itemRows = panel.getByRole('button').filter({hasText: /^[1-6][A-Z]/});
    await expect(itemRows).toHaveCount(6);
    await expect(itemRows.last()).toBeInViewport({ratio: 0.99});
});

test('an opponent chosen in the panel shows on the Match tab', async ({page}) => {
    const panel = await openPanel(page);

    await tapControls(panel, 'Matchup', /Chou/);

    await expect(page.locator('#phone').getByRole('button', {name: /^Gold opponent Chou/i})).toBeVisible();
});

test('a corrected opponent persists across a restart', async ({page, context}) => {
    await tapControls(page, 'Likely Gold opponent');
    await tapControls(page, /^Chou, EXP$/);
    await page.close();

    const restartedPage = await context.newPage();
    await openPreview(restartedPage);

    await expect(restartedPage.getByRole('button', {name: /^Gold opponent Chou/i})).toBeVisible();
});
