import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpClient } from '../../sync/http_client.js';
import { newToken } from '../support/server.js';

// A user of the API: the app's client, and `call` for requests made by hand.
export function userOf({ address }, token = newToken()) {
    async function call(method, path, { json, body = JSON.stringify(json), headers } = {}) {
        const usual = {
            authorization: `Bearer ${token}`,
            ...(body && { 'content-type': 'application/json' }),
        };
        const response = await fetch(address + path, { method, body, headers: { ...usual, ...headers } });
        const isJson = method !== 'HEAD' && response.headers.get('content-type')?.includes('json');
        const answer = await (isJson ? response.json() : response.text());
        return { status: response.status, headers: Object.fromEntries(response.headers), body: answer };
    }
    return { token, call, ...createHttpClient({ address, token }) };
}

export async function until(isSo) {
    for (let tries = 0; !(await isSo()); tries++) {
        if (tries === 3000) throw new Error(`Never came true: ${isSo}`);
        await sleep(10);
    }
}
