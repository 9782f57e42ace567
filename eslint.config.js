const javascript = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const importAliases = require('./importAliases');

const matchDirectories = (...directories) => `^(\\.\\.?/)*(src/)?(${directories.join('|')})(/|$)`;

const NO_DEV_TOOLING = {regex: matchDirectories('dev', 'test'), message: 'Release code imports no dev tooling.'};
const NO_INFRA = {regex: matchDirectories('infra'), message: 'Use the injected services (core/ports).'};
const NO_APP = {regex: matchDirectories('app'), message: 'Only entry points import the app layer.'};
const NO_PLATFORM = {regex: '^(@?react|@notifee|zustand|axios|node:)', message: 'core has no React and no I/O.'};
const NO_NAVIGATION = {regex: '^@react-navigation', message: 'Only app/navigation imports the navigation library.'};
const NO_ACTIVITY_LIBRARIES = {
    regex: '^react-native-(reanimated|gesture-handler|safe-area-context)',
    message: 'This library does not run while the Activity is paused (docs/overlay.md).',
};
const NO_ACTIVITY_COMPONENTS = {
    regex: '^react-native$',
    importNames: ['Alert', 'Animated', 'Dimensions', 'Modal', 'TextInput', 'TouchableOpacity', 'useWindowDimensions'],
    message: 'This API does not work in the overlay window (docs/overlay.md).',
};

const NO_SCREEN_CODE = {
    regex: '(^|/)(screenComponents|screens|navigation)(/|$)',
    message: 'The panel also renders this file, and screen code needs the Activity (docs/overlay.md).',
};
const NO_NATIVE_TEXT = {
    regex: '^react-native$',
    importNames: ['Text'],
    message: 'Use Text from app/components, which applies the font scale.',
};
const PANEL_LIMITS = [NO_INFRA, NO_NAVIGATION, NO_ACTIVITY_LIBRARIES, NO_ACTIVITY_COMPONENTS, NO_SCREEN_CODE];

const LITERAL_SIZE_SELECTORS = [
    'Property[key.name=/^(margin|padding|gap$|rowGap|columnGap)/] > Literal[raw=/^[1-9]/]',
    'Property[key.name=/^margin/] > UnaryExpression > Literal',
    'JSXAttribute[name.name=/^(size|iconSize)$/] > JSXExpressionContainer > Literal',
    'JSXAttribute[name.name=/^(size|iconSize)$/] ConditionalExpression > Literal',
];
const LITERAL_TEXT_SELECTORS = [
    'JSXText[value=/[a-z]/i]',
    'JSXAttribute[name.name=/(label|title|description|message|note|caption|placeholder)$/i] > Literal',
];

function restrictImports(files, patterns) {
    return {
        files,
        ignores: ['**/__tests__/**'],
        rules: {'no-restricted-imports': ['error', {patterns: [NO_DEV_TOOLING, ...patterns]}]},
    };
}

module.exports = [
    {ignores: ['android/', 'build/', 'coverage/', 'test-results/', '**/generated/']},
    javascript.configs.recommended,
    ...reactNativeConfig,
    {
        plugins: {import: importPlugin},
        settings: {
            'import/resolver': {'babel-module': {alias: importAliases}},
            'import/ignore': ['node_modules'],
        },
        rules: {
            'import/default': 'error',
            'import/export': 'error',
            'import/named': 'error',
            'import/no-duplicates': 'error',
            // The resolver does not read package "exports" maps, so only project paths are checked.
            'import/no-unresolved': ['error', {ignore: [`^(?!\\.|(${Object.keys(importAliases).join('|')})/)`]}],
            'no-nested-ternary': 'error',
            'no-undef': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: ['src/**'],
        languageOptions: {globals: {TextEncoder: 'readonly'}},
        rules: {'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'crypto']},
    },
    {
        files: ['src/app/**'],
        rules: {
            // React Compiler silently skips a component that breaks one of these.
            'react-hooks/immutability': 'error',
            'react-hooks/refs': 'error',
            'react-hooks/todo': 'error',
            'react-hooks/unsupported-syntax': 'error',
            'no-restricted-syntax': [
                'error',
                ...LITERAL_TEXT_SELECTORS.map((selector) => ({
                    selector,
                    message: 'Player-facing text belongs in app/i18n.',
                })),
                ...LITERAL_SIZE_SELECTORS.map((selector) => ({selector, message: 'Use a token from app/theme.'})),
            ],
        },
    },
    {files: ['src/app/theme/**'], rules: {'no-restricted-syntax': 'off'}},
    restrictImports(['index.js', 'src/**'], []),
    restrictImports(['src/core/**'], [NO_PLATFORM, NO_INFRA, NO_APP]),
    restrictImports(['src/infra/**'], [NO_APP]),
    // The panel may import any file of app/ that is not listed below, so these limits are the default.
    restrictImports(['src/app/**'], [...PANEL_LIMITS, NO_NATIVE_TEXT]),
    restrictImports(['src/app/components/Text.js'], PANEL_LIMITS),
    restrictImports(
        ['src/app/App.js', 'src/app/{screens,screenComponents}/**'],
        [NO_INFRA, NO_NAVIGATION, NO_NATIVE_TEXT],
    ),
    restrictImports(['src/app/composition/**'], [NO_NAVIGATION]),
    restrictImports(['src/app/navigation/**'], [NO_INFRA, NO_NATIVE_TEXT]),
    {
        files: ['*.js', 'scripts/**', 'benchmarks/**', 'dev/**', 'e2e/**', 'test/**', '**/__tests__/**'],
        languageOptions: {globals: globals.node},
    },
    {files: ['dev/**', 'e2e/**', 'scripts/screenshots/**'], languageOptions: {globals: globals.browser}},
    {files: ['test/**', 'benchmarks/interactions/**'], languageOptions: {globals: globals.jest}},
];
