// `npm run dev`. Each process is independent: when one fails it says why, and the others keep running.
const {spawnSync} = require('node:child_process');
const {concurrently} = require('concurrently');

const SERVER_BINARY = 'server/lanecall-server';
const PREVIEW_PORT = 8082;

const SERVER_COMMAND = [
    'go -C server build ./cmd/lanecall-server',
    `${SERVER_BINARY} migrate`,
    `(${SERVER_BINARY} publish src/core/data/contentPack.json; ${SERVER_BINARY} serve)`,
].join(' && ');

// Compiles edits to content/. An invalid table is reported and leaves the previous pack unchanged.
spawnSync('npm run --silent generate:pack', {shell: true, stdio: 'inherit'});

console.log(`
  Browser preview    http://127.0.0.1:${PREVIEW_PORT}
  Metro for a phone  http://127.0.0.1:8081
  Content server     http://${process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080'}
`);

concurrently([
    {name: 'server', command: SERVER_COMMAND},
    {name: 'metro', command: 'react-native start --no-interactive --host 127.0.0.1'},
    {name: 'preview', command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`},
]).result.catch(() => {
    process.exitCode = 1;
});
