import axios from 'axios';
import { SyncFailure } from '../sync_failure.js';

const IDLE_TIMEOUT_MS = 15_000;
const USUAL_PAUSE_MS = 5_000;
const LONGEST_PAUSE_MS = 3_600_000;

export const notOurServer = () =>
    new SyncFailure(
        'refused',
        "The answer didn't come from a Foldaway server. Check the address, or sign in to this network.",
    );

// Retry-After is a number of seconds, or a date.
function pauseOf(header) {
    const ms = /^\d+$/.test(header) ? header * 1000 : Date.parse(header) - Date.now();
    return Math.min(ms >= 0 ? ms : USUAL_PAUSE_MS, LONGEST_PAUSE_MS);
}

function failureOf({ status, headers, data }, isOurs) {
    const said = isOurs && typeof data?.message === 'string' ? data.message : null;
    const retryAfter = headers['retry-after'];
    if (status === 429 || (status === 503 && retryAfter)) {
        return new SyncFailure('busy', said ?? 'The server is busy.', { retryAfterMs: pauseOf(retryAfter) });
    }
    if (status === 413) return new SyncFailure('rejected', 'This is too large for the server to take.');
    if (status === 410 && isOurs) return new SyncFailure('closed', said ?? 'This data space was erased.');
    if (status >= 500)
        return new SyncFailure('refused', said ?? `The server has a problem (error ${status}).`);
    if (!isOurs && status !== 401 && status !== 403) return notOurServer();
    return new SyncFailure('refused', said ?? `The server refused to sync (error ${status}).`);
}

// Returns request(config), which resolves to the response body or throws a SyncFailure.
// With `config.mayBeAbsent`, a 404 from the API resolves to null.
export function createTransport({ address, token }) {
    const http = axios.create({
        baseURL: address,
        // Without no-cache, the browser's cache lock serializes two windows' identical long polls.
        headers: { Authorization: `Bearer ${token}`, 'Cache-Control': 'no-cache' },
        maxRedirects: 0,
        validateStatus: null,
        withXSRFToken: false,
    });

    // Each progress event resets the timeout, so a large transfer can finish on a slow connection.
    async function sendRequest({ signal, ...config }) {
        const controller = new AbortController();
        const abortRequest = () => controller.abort();
        let timer;
        let isSettled = false;
        function resetTimeout() {
            clearTimeout(timer);
            if (!isSettled) timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
        }
        resetTimeout();
        if (signal?.aborted) abortRequest();
        signal?.addEventListener('abort', abortRequest);
        try {
            return await http.request({
                ...config,
                onUploadProgress: config.data && resetTimeout,
                onDownloadProgress: resetTimeout,
                signal: controller.signal,
            });
        } catch {
            if (signal?.aborted) throw new SyncFailure('aborted', 'Sync was stopped.');
            if (controller.signal.aborted) {
                throw new SyncFailure('timeout', 'The server took too long to answer.');
            }
            throw new SyncFailure('offline', "The server can't be reached.");
        } finally {
            isSettled = true;
            clearTimeout(timer);
            signal?.removeEventListener('abort', abortRequest);
        }
    }

    return async ({ mayBeAbsent, ...config }) => {
        const response = await sendRequest(config);
        const isApiResponse = Boolean(response.headers['foldaway-api']);
        if (isApiResponse && response.status < 300) return response.data;
        if (isApiResponse && response.status === 404 && mayBeAbsent) return null;
        throw failureOf(response, isApiResponse);
    };
}
