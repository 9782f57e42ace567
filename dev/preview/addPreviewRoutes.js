const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const {pipeline} = require('node:stream');
const bundledPack = require('../../src/core/data/contentPack.json');
const {createContentHandler} = require('../standIns/createContentHandler');

const SERVER_ORIGIN = `http://127.0.0.1:${(process.env.LISTEN_ADDRESS ?? ':8080').split(':').at(-1)}`;
const handleStandInRequest = createContentHandler({...bundledPack, version: bundledPack.version + 1});

/** Forwards a request to the real server, so that the server needs no CORS. */
function proxyToServer(request, response) {
    http.get(SERVER_ORIGIN + request.url, {headers: request.headers, agent: false}, (serverResponse) => {
        pipeline(serverResponse, response.writeHead(serverResponse.statusCode, serverResponse.headers), () => {});
    }).on('error', () => response.writeHead(502).end());
}

/** Adds the preview's page, the content proxy and the content stand-in to Metro's own routes. */
function addPreviewRoutes(metroMiddleware) {
    return (request, response, next) => {
        const [pathname] = request.url.split('?');
        if (pathname === '/') {
            response
                .writeHead(200, {'Content-Type': 'text/html'})
                .end(fs.readFileSync(path.join(__dirname, 'index.html')));
        } else if (pathname === '/content/pack') {
            proxyToServer(request, response);
        } else if (pathname.startsWith('/stand-in/')) {
            handleStandInRequest(request, response);
        } else {
            metroMiddleware(request, response, next);
        }
    };
}

module.exports = {addPreviewRoutes};
