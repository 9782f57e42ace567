// Writes every scene to build/screenshots/, for a visual review.
import fs from 'node:fs/promises';
import {test} from '@playwright/test';
import {captureScreen, isPanelScene, listVariants, openScene, showVariant} from './openScene';
import {SCENES} from './scenes';

// 360x1800 shows a scrolling screen at its full length.
const APP_VARIANTS = [...listVariants(['360x780', '360x1800'], [1]), ...listVariants(['320x640'], [1, 2])];
const PANEL_VARIANTS = listVariants(['780x360', '640x320', '360x780', '320x640'], [1]);

for (const sceneName of Object.keys(SCENES)) {
    test(`scene ${sceneName}`, async ({page}) => {
        const outputDirectory = `build/screenshots/${sceneName}`;
        await fs.mkdir(outputDirectory, {recursive: true});
        await openScene(page, sceneName);

        for (const variant of isPanelScene(sceneName) ? PANEL_VARIANTS : APP_VARIANTS) {
            await showVariant(page, sceneName, variant);
            await fs.writeFile(`${outputDirectory}/${variant.name}.png`, await captureScreen(page, sceneName));
        }
    });
}
