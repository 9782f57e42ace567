// These differ from the ports of `npm run dev`, so both can run at once.
module.exports = {PREVIEW_PORT: process.env.E2E_PREVIEW_PORT ?? 8092, SERVER_ADDRESS: '127.0.0.1:8090'};
