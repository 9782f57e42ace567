import {expect, test} from '@playwright/test';
import {findControl, openPreview, tapControls} from './support/preview';

const KEYBOARD_HEIGHT = 260;

function getRows(page) {
    return page.getByRole('button', {name: /, Tier /});
}

for (const {width, height} of [
    {width: 360, height: 780},
    {width: 320, height: 640},
]) {
    test(`shows a hero's counters after three taps at ${width}x${height}`, async ({page}) => {
        await page.setViewportSize({width, height});
        await openPreview(page);

        await tapControls(page, 'Tier List');
        await page.getByRole('textbox').tap();
        // The browser has no on-screen keyboard, so the window loses a keyboard's height instead.
        await page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});
        await page.keyboard.type('fan');
        await expect(findControl(page, 'Fanny')).toBeInViewport({ratio: 0.75});
        await tapControls(page, 'Fanny');
        await page.setViewportSize({width, height});

        const counters = page.getByRole('group', {name: 'Weak to'}).getByRole('button', {name: /, −\d\.\d$/});
        await expect(counters.first()).toBeInViewport();
    });
}

test("returns from a related hero's page to the first hero", async ({page}) => {
    await openPreview(page);
    await tapControls(page, 'Tier List');
    await page.getByRole('textbox').fill('fanny');
    await page.keyboard.press('Enter');

    await tapControls(page, /, −\d\.\d$/, 'Back');

    await expect(page.getByRole('heading', {name: 'Fanny', exact: true})).toBeVisible();
});

test.describe('a scrolled Tier List', () => {
    const getLegend = (page) => page.getByText(/^Win: of the hero/);
    const CHANGES = {
        role: (page) => tapControls(page, 'Fighter'),
        lane: (page) => tapControls(page, 'Lane', 'Jungle'),
        query: (page) => page.getByRole('textbox').fill('an'),
        sort: (page) => tapControls(page, 'Sort by Win'),
        'rank band': (page) => tapControls(page, 'Low'),
        'rank band on the Draft tab': (page) => tapControls(page, 'Draft', 'Your rank', 'Low', 'Tier List'),
    };

    test.beforeEach(async ({page}) => {
        await openPreview(page);
        await tapControls(page, 'Tier List');
        await getRows(page).nth(30).scrollIntoViewIfNeeded();
        await expect(getLegend(page)).not.toBeInViewport();
    });

    test('keeps its column header in view', async ({page}) => {
        await expect(findControl(page, 'Sort by Win')).toBeInViewport();
    });

    for (const [filterName, changeFilter] of Object.entries(CHANGES)) {
        test(`returns to the top after a change of ${filterName}`, async ({page}) => {
            await changeFilter(page);

            await expect(getLegend(page)).toBeInViewport();
        });
    }
});

test('returns a scrolled picker to the top after a change of role', async ({page}) => {
    const firstHeading = page.getByRole('heading', {name: 'Likely'});
    await openPreview(page);
    await tapControls(page, 'Enemy 1');
    await page.getByRole('button', {name: 'Zilong'}).last().scrollIntoViewIfNeeded();
    await expect(firstHeading).not.toBeInViewport();

    await tapControls(page, 'Fighter');

    await expect(firstHeading).toBeInViewport();
});
