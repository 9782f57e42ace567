const path = require('node:path');

/** One import alias per layer, shared by Babel and ESLint. */
module.exports = {
    core: path.join(__dirname, 'src/core'),
    infra: path.join(__dirname, 'src/infra'),
    app: path.join(__dirname, 'src/app'),
    dev: path.join(__dirname, 'dev'),
    test: path.join(__dirname, 'test'),
};
