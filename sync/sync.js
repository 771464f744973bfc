import { createListeners } from '../vault/listeners.js';
import { isSame } from '../vault/records/merge.js';
import { createTurns } from '../vault/turns.js';
import { createRounds } from './rounds.js';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const SMALL_JOB = 20;
const STATE_AFTER = { offline: 'offline', timeout: 'syncing', busy: 'syncing' };

// Resolves after `delayMs`, or as soon as `signal` is aborted.
const waitForDelay = (delayMs, signal) =>
    new Promise((resolve) => {
        const timer = setTimeout(stopWaiting, delayMs);
        function stopWaiting() {
            clearTimeout(timer);
            signal.removeEventListener('abort', stopWaiting);
            resolve();
        }
        signal.addEventListener('abort', stopWaiting);
        if (signal.aborted) stopWaiting();
    });

// Keeps a vault in step with a server. It makes one call at a time: a save interrupts the waiting pull.
export function createSync({ vault, client, network }) {
    const listeners = createListeners();
    const inTurn = createTurns(null);
    const rounds = createRounds({ vault, client, onProgress });
    let stopper = new AbortController();
    let waker = new AbortController();
    let running = null;
    let failures = 0;
    let state = {
        state: 'idle',
        lastSyncAt: null,
        waiting: 0,
        progress: null,
        error: null,
        closed: false,
        refused: [],
    };

    function set(patch) {
        const next = { ...state, ...patch, waiting: vault.replica.unsentCount() };
        if (isSame(state, next)) return;
        state = next;
        listeners.notify();
    }

    function onProgress(progress) {
        set({ state: 'syncing', error: null, progress: progress?.total <= SMALL_JOB ? null : progress });
    }

    async function attempt(work) {
        try {
            await work(stopper.signal);
        } catch (failure) {
            const { kind, message } = failure;
            const after = network?.isOnline() === false ? 'offline' : (STATE_AFTER[kind] ?? 'error');
            const error = after === 'error' ? message : null;
            if (kind !== 'aborted') set({ state: after, error, progress: null, closed: kind === 'closed' });
            throw failure;
        }
        failures = 0;
        const refused = rounds.rejected().map((each) => ({ ...each, title: vault.titleOf(each.id) }));
        const error = refused.length > 0 ? "The server won't take some changes. The rest are synced." : null;
        set({ state: error ? 'error' : 'idle', error, refused, progress: null, lastSyncAt: Date.now() });
    }

    async function followServer(signal) {
        const startedAt = Date.now();
        const ifWoken = (failure) =>
            failure.kind === 'aborted' && !signal.aborted ? null : Promise.reject(failure);
        const page = rounds.hasWork() ? null : await rounds.waitForPage(waker.signal).catch(ifWoken);
        if (page === null && !rounds.hasWork()) return rounds.full(signal);
        if (rounds.hasWork()) set({ state: 'syncing' });
        await rounds.afterWait(signal, page);
        // A server that won't hold a pull must not be asked in a tight loop.
        if (page?.records.length === 0 && Date.now() - startedAt < FIRST_RETRY_MS)
            await waitForDelay(FIRST_RETRY_MS, waker.signal);
    }

    function backOff({ retryAfterMs }) {
        if (retryAfterMs) return waitForDelay(retryAfterMs, stopper.signal);
        const longest = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
        return waitForDelay(longest * (0.5 + Math.random() / 2), waker.signal);
    }

    async function run({ signal }) {
        for (let isInStep = false; !signal.aborted && !state.closed;) {
            waker = new AbortController();
            try {
                await inTurn(() => attempt(isInStep ? followServer : rounds.full));
                isInStep = true;
            } catch (failure) {
                isInStep = false;
                failures += 1;
                if (!signal.aborted) waker = new AbortController();
                await backOff(failure);
            }
        }
    }

    // After a failure, saves wait for the backoff too.
    function onVaultChange() {
        set({});
        if (failures === 0 && rounds.hasWork()) waker.abort();
    }

    // The first request after a reconnect can still fail, so the backoff restarts.
    function onNetworkChange() {
        failures = 0;
        set({ state: network.isOnline() ? 'syncing' : 'offline', error: null });
        waker.abort();
    }

    return {
        getState: () => state,
        subscribe: listeners.subscribe,
        start() {
            if (running) return;
            set({ state: network?.isOnline() === false ? 'offline' : 'syncing' });
            const stops = [vault.replica.subscribe(onVaultChange), network?.subscribe(onNetworkChange)];
            running = run(stopper).finally(() => stops.forEach((stop) => stop?.()));
        },
        async stop() {
            stopper.abort();
            waker.abort();
            await running;
            await inTurn(() => {});
            running = null;
            stopper = new AbortController();
        },
        now() {
            waker.abort();
            return inTurn(() => {
                set({ state: 'syncing' });
                return attempt(rounds.full);
            });
        },
    };
}
