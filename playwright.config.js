const {defineConfig} = require('@playwright/test');
const which = require('which');
const {PREVIEW_PORT, SERVER_ADDRESS} = require('./e2e/support/addresses');

const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', {nothrow: true});
if (executablePath === null) {
    throw new Error('chromium is not on PATH; install it, or set CHROMIUM_PATH to a Chromium or Chrome executable');
}

module.exports = defineConfig({
    timeout: 120000,
    expect: {timeout: 15000},
    fullyParallel: true,
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: {width: 360, height: 780},
        hasTouch: true,
        locale: 'en-US',
        actionTimeout: 15000,
        // Without hinting, glyph widths are the font's own, as on a phone.
        launchOptions: {executablePath, args: ['--font-render-hinting=none']},
    },
    projects: [
        {name: 'e2e', testDir: 'e2e', testIgnore: 'layout/*'},
        {name: 'layout', testDir: 'e2e/layout', use: {contextOptions: {reducedMotion: 'reduce'}}},
        {
            name: 'screenshots',
            testDir: 'scripts/screenshots',
            testMatch: 'capture*.js',
            use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
        },
    ],
    webServer: {
        command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        // Waiting for the bundle ends the cold transform before the first test.
        url: `${PREVIEW_URL}/dev/previewEntry.bundle?platform=web&dev=true&minify=false`,
        env: {LISTEN_ADDRESS: SERVER_ADDRESS},
        timeout: 600000,
        reuseExistingServer: !process.env.CI,
    },
});
