import {expect, test} from '@playwright/test';
import {createStoredDraft, dragByTouch, findControl, openPreview, tapControls} from './support/preview';
import {BANS, expectSampleDraft, PICKS} from './support/sampleDraft';

const COMPLETE_DRAFT = createStoredDraft({
    allies: ['ling', 'beatrix', 'kagura', 'chou', 'tigreal'],
    allyLanes: ['jungle', 'gold', 'mid', 'exp', 'roam'],
    enemies: ['estes', 'miya', 'fanny', 'valir', 'terizla'],
});

/** The events carry their own timestamps, so a slow machine does not lengthen `intervalMs`. */
async function clickTwice(locator, {intervalMs}) {
    const session = await locator.page().context().newCDPSession(locator.page());
    const box = await locator.boundingBox();
    const click = {x: box.x + box.width / 2, y: box.y + box.height / 2, button: 'left', clickCount: 1};
    const startTimeMs = Date.now();

    for (const timeMs of [startTimeMs, startTimeMs + intervalMs]) {
        await session.send('Input.dispatchMouseEvent', {...click, type: 'mousePressed', timestamp: timeMs / 1000});
        await session.send('Input.dispatchMouseEvent', {...click, type: 'mouseReleased', timestamp: timeMs / 1000});
    }
}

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

    await clickTwice(findControl(page, /^Ban [^,]+\./), {intervalMs: 150});

    await expect(page.getByText('1/10')).toBeVisible();
});

test('puts a hero of my pool in my slot of the next match', async ({page}) => {
    await openPreview(page, {storedValues: {draft: COMPLETE_DRAFT}});
    await tapControls(page, 'Next match');
    await tapControls(page.getByRole('dialog'), '4', 'Gold', 'Reset draft');
    await tapControls(page, 'Filter suggestions', 'Edit my heroes');
    await page.getByRole('textbox').fill('lay');
    await tapControls(page, 'Layla', 'Back');

    await tapControls(page, 'Pick Layla');

    await expect(findControl(page, 'My hero, Layla')).toBeVisible();
});

test('scrolls back to the slots for the next match', async ({page}) => {
    await openPreview(page, {storedValues: {draft: COMPLETE_DRAFT}});

    await tapControls(page, 'Next match', 'Reset draft');

    await expect(findControl(page, 'I am ally 1')).toBeInViewport();
});
