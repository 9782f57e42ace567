// CommonJS, because the preview's Metro configuration loads it without Babel.

const DELAY_MS = 10000;

/** Each scenario maps the fixture pack to a response. */
const RESPONSES_BY_SCENARIO = {
    fixture: (pack) => ({body: JSON.stringify(pack)}),
    'not-modified': () => ({status: 304}),
    'server-error': () => ({status: 500}),
    'not-found': () => ({status: 404}),
    delay: (pack) => ({body: JSON.stringify(pack), delayMs: DELAY_MS}),
    malformed: (pack) => ({body: JSON.stringify(pack).slice(0, -20)}),
    html: () => ({body: '<!doctype html><title>Wi-Fi login</title>', contentType: 'text/html'}),
    'dangling-id': (pack) => ({body: JSON.stringify({...pack, jungleSpellId: 'missing'})}),
    oversized: (pack) => ({body: JSON.stringify({...pack, padding: 'x'.repeat(1500000)})}),
};

/** Returns an HTTP handler that stands in for the content server at `/<scenario>/content/pack`. */
function createContentHandler(fixturePack) {
    return (request, response) => {
        const scenario = request.url.split('/').at(-3);
        const createResponse = RESPONSES_BY_SCENARIO[scenario] ?? RESPONSES_BY_SCENARIO['not-found'];
        const {status = 200, body, contentType = 'application/json', delayMs = 0} = createResponse(fixturePack);

        const timer = setTimeout(() => response.writeHead(status, {'Content-Type': contentType}).end(body), delayMs);
        response.on('close', () => clearTimeout(timer));
    };
}

module.exports = {CONTENT_SCENARIOS: Object.keys(RESPONSES_BY_SCENARIO), createContentHandler};
