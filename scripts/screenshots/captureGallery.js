// Writes every screen and state, in both languages and three screen sizes, for a visual review.
import fs from 'node:fs/promises';
import {test} from '@playwright/test';
import {LANGUAGES} from '../../src/app/i18n/translator';
import {captureScene, isPanelScene, SCENE_NAMES} from './scenes';

const PORTRAIT_SIZES = ['320x640', '360x780', '412x915'];
const LANDSCAPE_SIZES = ['640x320', '780x360', '915x412'];

for (const sceneName of SCENE_NAMES) {
    for (const size of isPanelScene(sceneName) ? [...LANDSCAPE_SIZES, ...PORTRAIT_SIZES] : PORTRAIT_SIZES) {
        for (const language of LANGUAGES) {
            test(`${language}-${size} ${sceneName}`, async ({page}) => {
                const outputDirectory = `build/screenshots/${language}-${size}`;
                await fs.mkdir(outputDirectory, {recursive: true});
                await fs.writeFile(
                    `${outputDirectory}/${sceneName}.png`,
                    await captureScene(page, {sceneName, language, size}),
                );
            });
        }
    }
}
