import {getTranslator} from '../../src/app/i18n/translator';

/** Longer than the interval in which the app takes a second tap at one position for half of a double tap. */
const TAP_INTERVAL_MS = 260;

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'link'];

function padSlots(values, length, emptyValue = null) {
    return Array.from({length}, (_, index) => values?.[index] ?? emptyValue);
}

export function createStoredDraft({allies, allyLanes, laneManual, enemies, bans, myIndex = 0, firstPickGroup = null}) {
    return {
        allies: padSlots(allies, 5),
        allyLanes: padSlots(allyLanes, 5),
        laneManual: padSlots(laneManual, 5, false),
        enemies: padSlots(enemies, 5),
        bans: padSlots(bans, 10),
        myIndex,
        firstPickGroup,
    };
}

/** Opens the preview. `storedValues` maps storage keys to the values that each page load starts with. */
export async function openPreview(page, {query = 'content=not-modified', storedValues = {}} = {}) {
    await page.addInitScript((values) => {
        Object.entries(values).forEach(([key, value]) =>
            localStorage.setItem(key, JSON.stringify({formatVersion: 1, value})),
        );
    }, storedValues);
    await page.goto(`/?${query}`);
    await page.getByRole('tab', {name: 'Draft'}).waitFor();
}

/** Finds the first control in `scope` whose accessible name matches `name`: a pattern, or its first words. */
export function findControl(scope, name) {
    const pattern = name instanceof RegExp ? name : new RegExp(`^${name.replace(/[.*+?()]/g, '\\$&')}(?![\\w'])`, 'i');

    return CONTROL_ROLES.map((role) => scope.getByRole(role, {name: pattern}))
        .reduce((combined, locator) => combined.or(locator))
        .first();
}

export async function tapControls(scope, ...names) {
    for (const name of names) {
        const control = findControl(scope, name);
        await control.tap();
        await control.page().waitForTimeout(TAP_INTERVAL_MS);
    }
}

/** Touches the centre of `locator`, holds for `holdMs`, moves by the offsets and lifts. */
export async function dragByTouch(locator, {offsetX = 0, offsetY = 0, holdMs = 0}) {
    const page = locator.page();
    const session = await page.context().newCDPSession(page);
    const box = await locator.boundingBox();
    const getPoints = (progress) => [
        {x: box.x + box.width / 2 + offsetX * progress, y: box.y + box.height / 2 + offsetY * progress},
    ];
    const stepCount = 10;

    await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: getPoints(0)});
    await page.waitForTimeout(holdMs);
    for (let step = 1; step <= stepCount; step += 1) {
        await session.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: getPoints(step / stepCount)});
    }
    // Without a pause Chromium starts a fling, which consumes the next tap.
    await page.waitForTimeout(TAP_INTERVAL_MS);
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}

/** Starts the overlay, taps its handle and returns the panel. */
export async function openPanel(page, language = 'en') {
    const t = getTranslator(language);
    await tapControls(page, t('tabs.Overlay'), t('overlay.start'), t('tabs.Draft'), t('overlay.handleLabel'));

    return page.getByTestId('overlay-panel');
}
