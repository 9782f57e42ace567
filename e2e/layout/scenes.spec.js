import {expect, test} from '@playwright/test';
import {isPanelScene, listVariants, openScene, showVariant} from '../../scripts/screenshots/openScene';
import {SCENES} from '../../scripts/screenshots/scenes';
import {findLayoutFaults} from './findLayoutFaults';
import {readLayout} from './readLayout';

const PORTRAIT_SIZES = ['360x780', '320x640'];
const LANDSCAPE_SIZES = ['780x360', '640x320'];
const FONT_SCALES = [1, 2];

/** Returns the panel, or else an open sheet, or else the app. */
function findTopWindow(page, sceneName) {
    return isPanelScene(sceneName) ? page.getByTestId('overlay-panel') : page.locator('#phone, [aria-modal]').last();
}

for (const sceneName of Object.keys(SCENES)) {
    test(`scene ${sceneName}`, async ({page}) => {
        const sizes = isPanelScene(sceneName) ? [...LANDSCAPE_SIZES, ...PORTRAIT_SIZES] : PORTRAIT_SIZES;
        const faults = [];
        await openScene(page, sceneName);

        for (const variant of listVariants(sizes, FONT_SCALES)) {
            await showVariant(page, sceneName, variant);
            const nodes = await findTopWindow(page, sceneName).evaluate(readLayout);
            faults.push(...findLayoutFaults(nodes).map((fault) => `${variant.name}: ${fault}`));
            if (LANDSCAPE_SIZES.includes(variant.size) && nodes.some((node) => node.isScrollable)) {
                faults.push(`${variant.name}: the landscape panel scrolls`);
            }
        }

        expect(faults).toEqual([]);
    });
}
