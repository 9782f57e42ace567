import {expect, test} from '@playwright/test';
import {createStoredDraft, dragByTouch, findControl, openPreview, tapControls} from './support/preview';
import {BANS, expectSampleDraft, PICKS} from './support/sampleDraft';

async function enterHero(page, slotName, heroName) {
    await tapControls(page, slotName);
    await page.getByRole('textbox').fill(heroName.slice(0, 3));
    await tapControls(page, heroName, ...(slotName === 'My hero' ? ['Back'] : []));
}

test('enters a whole draft by touch', async ({page}) => {
    await openPreview(page);

    await tapControls(page, 'I am ally 2');
    for (const [index, heroName] of BANS.entries()) {
        await enterHero(page, `Ban ${index + 1}`, heroName);
    }
    for (const [slotName, heroName] of PICKS) {
        await enterHero(page, slotName, heroName);
    }

    await expectSampleDraft(page);
});

test("badges Miya's anti-heal item against Estes", async ({page}) => {
    await openPreview(page);
    await enterHero(page, 'My hero', 'Miya');
    await enterHero(page, 'Enemy 1', 'Estes');

    await tapControls(page, 'My hero');

    await expect(page.getByRole('listitem').filter({hasText: 'Sea Halberd'})).toContainText('Counter · Estes');
});

test('clears a slot on a long press', async ({page}) => {
    await openPreview(page, {storedValues: {draft: createStoredDraft({enemies: ['estes']})}});

    await dragByTouch(findControl(page, 'Enemy 1, Estes'), {holdMs: 1200});

    await expect(findControl(page, 'Enemy 1, empty')).toBeVisible();
});

test('moves the marker by dragging', async ({page}) => {
    await openPreview(page);

    await dragByTouch(page.getByText('Me', {exact: true}), {offsetX: 150});

    await expect(findControl(page, 'I am ally 3')).toBeChecked();
});

test('bans one hero on a double tap of a suggestion', async ({page}) => {
    await openPreview(page);
    // A stopped clock keeps the two taps within the double-tap interval on a slow machine.
    await page.evaluate(() => (performance.now = () => 0));

    await findControl(page, /^Ban [^,]+\./).dblclick();

    await expect(page.getByText('1/10')).toBeVisible();
});
