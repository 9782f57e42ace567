// Writes the committed images: the README's screenshots and the Overlay tab's illustration.
import {test} from '@playwright/test';
import sharp from 'sharp';
import {captureScreen, isPanelScene, openScene, showVariant} from './openScene';

const SCENE_NAMES_BY_OUTPUT_PATH = {
    'docs/screenshots/draft.webp': 'draft-my-heroes',
    'docs/screenshots/build.webp': 'build',
    'docs/screenshots/tier-list.webp': 'tier-list',
    'docs/screenshots/hero.webp': 'tier-list-hero',
    'docs/screenshots/panel-match.webp': 'panel-build',
    'src/app/assets/overlay.webp': 'panel',
};

for (const [outputPath, sceneName] of Object.entries(SCENE_NAMES_BY_OUTPUT_PATH)) {
    test(outputPath, async ({page}) => {
        const size = isPanelScene(sceneName) ? '780x360' : '360x780';
        await openScene(page, sceneName);
        await showVariant(page, sceneName, {language: 'en', size, fontScale: 1});
        const screenshot = await captureScreen(page, sceneName);
        await sharp(screenshot).webp({quality: 88}).toFile(outputPath);
    });
}
