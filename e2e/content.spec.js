import {expect} from '@playwright/test';
import bundledPack from '../src/core/data/contentPack.json';
import {test} from './support/contentServer';
import {openPreview, tapControls} from './support/preview';

const NEWER_PACK = {...bundledPack, version: bundledPack.version + 1, gamePatch: '9.9.9'};

test('keeps using a published pack after a restart without the server', async ({page, contentServer}) => {
    await contentServer.servePack(NEWER_PACK);
    await openPreview(page, {query: 'content=server'});
    await tapControls(page, 'Tier List');
    await expect(page.getByText('Patch 9.9.9')).toBeVisible();

    await contentServer.stopServer();
    // Makes the next refresh due, so the restart requests the pack and fails.
    await tapControls(page, '+23 h');
    await page.reload();
    await tapControls(page, 'Tier List');

    await expect(page.getByText('Patch 9.9.9')).toBeVisible();
});

test.describe('a 500 from the content server', () => {
    test.beforeEach(async ({page}) => {
        await Promise.all([
            page.waitForResponse((response) => response.status() === 500),
            openPreview(page, {query: 'content=server-error', storedValues: {contentPack: NEWER_PACK}}),
        ]);
        await tapControls(page, 'Tier List');
    });

    test('leaves the cached pack in use', async ({page}) => {
        await expect(page.getByText('Patch 9.9.9')).toBeVisible();
    });

    test('shows no dialog', async ({page}) => {
        expect(await page.getByRole('alert').or(page.getByRole('dialog')).count()).toBe(0);
    });
});
