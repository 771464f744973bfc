import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpClient } from '../../sync/http_client.js';
import { newToken } from '../support/server.js';

const MAX_POLL_ATTEMPTS = 3000;
const POLL_INTERVAL_MS = 10;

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

export async function waitUntil(predicate) {
    for (let attemptCount = 0; !(await predicate()); attemptCount++) {
        if (attemptCount === MAX_POLL_ATTEMPTS) throw new Error(`waitUntil timed out: ${predicate}`);
        await sleep(POLL_INTERVAL_MS);
    }
}
