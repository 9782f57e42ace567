const importAliases = require('./importAliases');

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must be last.
    plugins: [['module-resolver', {alias: importAliases}], 'react-native-worklets/plugin'],
};
