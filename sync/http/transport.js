import axios from 'axios';
import { SyncFailure } from '../sync_failure.js';

const SILENCE_MS = 15_000;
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

// Gives request(config), which resolves to the body of a success and throws a SyncFailure otherwise.
// With `mayBeAbsent`, our server's 404 resolves to null.
export function createTransport({ address, token }) {
    const http = axios.create({
        baseURL: address,
        headers: { Authorization: `Bearer ${token}` },
        maxRedirects: 0,
        validateStatus: null,
        withXSRFToken: false,
    });

    // The timeout counts silence, not the whole call, so a large one can finish on a slow link.
    async function exchange({ signal, ...config }) {
        const call = new AbortController();
        const abort = () => call.abort();
        let timer;
        let isOver = false;
        function heard() {
            clearTimeout(timer);
            if (!isOver) timer = setTimeout(abort, SILENCE_MS);
        }
        heard();
        if (signal?.aborted) abort();
        signal?.addEventListener('abort', abort);
        try {
            const progress = { onUploadProgress: config.data && heard, onDownloadProgress: heard };
            return await http.request({ ...config, ...progress, signal: call.signal });
        } catch {
            if (signal?.aborted) throw new SyncFailure('aborted', 'Sync was stopped.');
            if (call.signal.aborted) throw new SyncFailure('timeout', 'The server took too long to answer.');
            throw new SyncFailure('offline', "The server can't be reached.");
        } finally {
            isOver = true;
            clearTimeout(timer);
            signal?.removeEventListener('abort', abort);
        }
    }

    return async ({ mayBeAbsent, ...config }) => {
        const response = await exchange(config);
        const isOurs = Boolean(response.headers['foldaway-api']);
        if (isOurs && response.status < 300) return response.data;
        if (isOurs && response.status === 404 && mayBeAbsent) return null;
        throw failureOf(response, isOurs);
    };
}
