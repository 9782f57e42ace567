import {readFileSync} from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';

function readProjectFile(relativePath) {
    return readFileSync(path.resolve(__dirname, '../..', relativePath), 'utf8');
}

function listCaptures(text, pattern) {
    return Array.from(text.matchAll(pattern), ([, capture]) => capture);
}

it('has the version of package.json', () => {
    const versionNames = listCaptures(readProjectFile('android/app/build.gradle'), /versionName = "(.+)"/g);

    expect(versionNames).toEqual([packageJson.version]);
});

it("protects the notification's icon from resource shrinking", () => {
    const [iconName] = listCaptures(readProjectFile('src/infra/createForegroundService.js'), /smallIcon: '(\w+)'/g);

    const keepRules = readProjectFile('android/app/src/main/res/raw/com_lanecall_keep.xml');

    expect(listCaptures(keepRules, /@drawable\/(\w+)/g)).toContain(iconName);
});

it('exports exactly the native overlay methods that JavaScript calls', () => {
    const adapterSource = ['src/infra/createOverlay.js', 'src/infra/createClock.js'].map(readProjectFile).join('');
    const moduleSource = readProjectFile('android/app/src/main/java/com/lanecall/overlay/OverlayModule.kt');

    const calledNames = listCaptures(adapterSource, /LanecallOverlay\.(\w+)\(/g);
    const exportedNames = listCaptures(moduleSource, /@ReactMethod\s+fun (\w+)/g);

    expect(exportedNames.sort()).toEqual(calledNames.sort());
});
