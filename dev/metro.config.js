// The browser preview's bundler. It maps react-native to react-native-web and swaps nothing else.
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');
const {addPreviewRoutes} = require('./preview/addPreviewRoutes');

module.exports = mergeConfig(phoneConfig, {
    resolver: {
        platforms: ['web'],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                {...context, preferNativePlatform: false},
                moduleName === 'react-native' ? 'react-native-web' : moduleName,
                platform,
            ),
    },
    transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
    server: {enhanceMiddleware: addPreviewRoutes},
});
