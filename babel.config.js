const importAliases = require('./importAliases');

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // React Compiler must be first, and the worklets plugin last.
    plugins: ['react-compiler', ['module-resolver', {alias: importAliases}], 'react-native-worklets/plugin'],
};
