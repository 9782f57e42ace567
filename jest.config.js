const TRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    'react-native-.*',
    '@react-native.*',
    '@react-navigation',
    '@notifee',
];

const reactNativeProject = {
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
    transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
    // The first screen test of a run transforms React Native with a cold cache.
    testTimeout: 240000,
    projects: [
        {displayName: 'core', testMatch: ['<rootDir>/src/core/**/*.test.js']},
        {displayName: 'infra', testMatch: ['<rootDir>/src/infra/**/*.test.js'], ...reactNativeProject},
        {
            displayName: 'app',
            testMatch: ['<rootDir>/src/app/**/*.test.js'],
            ...reactNativeProject,
            resolver: 'react-native-reanimated/jest/resolver',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            fakeTimers: {enableGlobally: true},
        },
        {displayName: 'tooling', testMatch: ['<rootDir>/(scripts|test)/**/*.test.js']},
    ],
};
