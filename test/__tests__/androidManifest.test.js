import {execFileSync, execSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import packageJson from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app');
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const REPEATED_TAGS = ['uses-permission', 'uses-permission-sdk-23', 'service', 'exclude'];

// Notifee's core is a prebuilt archive. To print its manifest after an upgrade:
// unzip -p node_modules/@notifee/react-native/android/libs/app/notifee/core/*/*.aar AndroidManifest.xml
const NOTIFEE_CORE_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_NOTIFICATION_POLICY',
    'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
];

function readXml(filePath) {
    const parser = new XMLParser({
        ignoreAttributes: false,
        attributeNamePrefix: '',
        isArray: (tagName) => REPEATED_TAGS.includes(tagName),
    });
    return parser.parse(readFileSync(filePath, 'utf8'));
}

function readAutolinkedManifests() {
    const config = JSON.parse(execSync('npx react-native config', {cwd: PROJECT_DIRECTORY, encoding: 'utf8'}));

    return Object.values(config.dependencies)
        .filter((dependency) => dependency.platforms.android)
        .map((dependency) => path.join(dependency.platforms.android.sourceDir, MANIFEST_PATH))
        .filter((manifestPath) => existsSync(manifestPath))
        .map((manifestPath) => readXml(manifestPath).manifest);
}

function getPermissions(manifest) {
    return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
}

const getName = (element) => element['android:name'];

const appManifest = readXml(path.join(APP_DIRECTORY, MANIFEST_PATH)).manifest;
const allManifests = [appManifest, ...readAutolinkedManifests()];

describe('permissions', () => {
    it('requests only the allowlist once the libraries are merged in', () => {
        const requestedNames = new Set([
            ...allManifests.flatMap(getPermissions).map(getName),
            ...NOTIFEE_CORE_PERMISSIONS,
        ]);
        const removedNames = getPermissions(appManifest)
            .filter((permission) => permission['tools:node'] === 'remove')
            .map(getName);

        const mergedNames = [...requestedNames].filter((name) => !removedNames.includes(name));

        expect(mergedNames.sort()).toEqual([
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.FOREGROUND_SERVICE',
            'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
            'android.permission.INTERNET',
            'android.permission.POST_NOTIFICATIONS',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WAKE_LOCK',
        ]);
    });

    it('uses the Notifee version that NOTIFEE_CORE_PERMISSIONS describes', () => {
        expect(packageJson.dependencies['@notifee/react-native']).toBe('9.1.8');
    });
});

describe('services', () => {
    const services = allManifests.flatMap((manifest) => manifest.application?.service ?? []);
    const overlayService = services.find((service) => getName(service) === 'app.notifee.core.ForegroundService');

    it('declares no accessibility service', () => {
        const bindPermissions = services.map((service) => service['android:permission']);

        expect(bindPermissions).not.toContain('android.permission.BIND_ACCESSIBILITY_SERVICE');
    });

    it('declares no screen-capture service', () => {
        const serviceTypes = services.flatMap((service) => service['android:foregroundServiceType']?.split('|') ?? []);

        expect(serviceTypes).not.toContain('mediaProjection');
    });

    it("replaces the type of Notifee's service with specialUse", () => {
        expect(overlayService).toMatchObject({
            'android:foregroundServiceType': 'specialUse',
            'tools:replace': 'android:foregroundServiceType',
        });
    });

    it('states the subtype that specialUse requires', () => {
        expect(getName(overlayService.property)).toBe('android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
    });
});

describe('backup', () => {
    it('is turned off', () => {
        expect(appManifest.application['android:allowBackup']).toBe('false');
    });

    it('follows the data extraction rules', () => {
        expect(appManifest.application['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
    });

    it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', (sectionName) => {
        const rules = readXml(path.join(APP_DIRECTORY, 'src/main/res/xml/data_extraction_rules.xml'));

        expect(rules['data-extraction-rules'][sectionName].exclude).toEqual([
            {domain: 'root', path: '.'},
            {domain: 'file', path: '.'},
            {domain: 'database', path: '.'},
            {domain: 'sharedpref', path: '.'},
            {domain: 'external', path: '.'},
            {domain: 'device_root', path: '.'},
            {domain: 'device_file', path: '.'},
            {domain: 'device_database', path: '.'},
            {domain: 'device_sharedpref', path: '.'},
        ]);
    });
});

describe('signing', () => {
    it('has no committed key', () => {
        const keyPatterns = ['*.jks', '*.keystore', '*.p12', '*.pem', '*.pk8'];

        const keyFiles = execFileSync('git', ['ls-files', ...keyPatterns], {cwd: PROJECT_DIRECTORY, encoding: 'utf8'});

        expect(keyFiles).toBe('');
    });

    it('has no password literal in the build script', () => {
        const buildScript = readFileSync(path.join(APP_DIRECTORY, 'build.gradle'), 'utf8');

        expect(buildScript).not.toMatch(/(store|key)Password[\s=(]*['"]/);
    });

    it("has no signing property in the project's Gradle properties", () => {
        const properties = readFileSync(path.join(PROJECT_DIRECTORY, 'android/gradle.properties'), 'utf8');

        expect(properties).not.toContain('LANECALL_UPLOAD_');
    });
});
