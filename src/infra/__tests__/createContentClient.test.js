import axios from 'axios';
import {createContentClient} from '../createContentClient';

async function getRequestConfig() {
    const getSpy = jest.spyOn(axios, 'get').mockResolvedValue({status: 304});
    await createContentClient({serverUrl: 'https://127.0.0.1', requiresHttps: true}).fetchPack(7);

    return getSpy.mock.lastCall[1];
}

it('sends no cookie', async () => {
    expect((await getRequestConfig()).withCredentials).toBe(false);
});

it('sets no header that identifies the phone', async () => {
    expect((await getRequestConfig()).headers).toEqual({'If-None-Match': '"7"', 'Cache-Control': 'no-store'});
});

it('times out after 8 s', async () => {
    expect((await getRequestConfig()).timeout).toBe(8000);
});
