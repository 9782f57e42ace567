import {spawnSync} from 'node:child_process';

function listViolatedRuleIds(filePath, importedName, modulePath) {
    const {stdout} = spawnSync('npx', ['eslint', '--format', 'json', '--stdin', '--stdin-filename', filePath], {
        input: `export {${importedName}} from '${modulePath}';\n`,
    });

    return JSON.parse(stdout)[0].messages.map(({ruleId}) => ruleId);
}

it.each([
    ['src/app/overlayPanel/Example.js', 'Sheet', 'app/screenComponents'],
    ['src/app/components/Example.js', 'Sheet', '../screenComponents/Sheet'],
    ['src/app/hooks/useExample.js', 'useWindowDimensions', 'react-native'],
])('keeps %s from importing %s, which needs the Activity', (filePath, importedName, modulePath) => {
    expect(listViolatedRuleIds(filePath, importedName, modulePath)).toEqual(['no-restricted-imports']);
});
