import axios from 'axios';

const REQUEST_TIMEOUT_MS = 8000;
const STATUS_OK = 200;
const STATUS_NOT_MODIFIED = 304;

/**
 * @param {{serverUrl: string, requiresHttps: boolean, timeoutMs?: number}} options
 * @returns {import('core/ports').ContentClient}
 */
export function createContentClient({serverUrl, requiresHttps, timeoutMs = REQUEST_TIMEOUT_MS}) {
    return {
        async fetchPack(currentVersion) {
            if (requiresHttps && !serverUrl.startsWith('https://')) {
                throw new Error(`fetch content pack: serverUrl "${serverUrl}" is not HTTPS`);
            }

            const response = await axios.get('/content/pack', {
                baseURL: serverUrl,
                timeout: timeoutMs,
                withCredentials: false,
                responseType: 'text',
                // no-store keeps OkHttp from caching a second copy of the pack.
                headers: {'If-None-Match': `"${currentVersion}"`, 'Cache-Control': 'no-store'},
                validateStatus: (status) => status === STATUS_OK || status === STATUS_NOT_MODIFIED,
            });

            return response.status === STATUS_NOT_MODIFIED ? null : response.data;
        },
    };
}
