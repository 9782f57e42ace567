module.exports = {
    bracketSameLine: true,
    bracketSpacing: false,
    printWidth: 120,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
    overrides: [{files: ['*.json', '*.md', '*.yaml'], options: {tabWidth: 2}}],
};
