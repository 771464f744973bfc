import { EMPTY_SUMMARY, updateSummary } from '../sync/summary.js';
import { SyncFailure } from '../sync/sync_failure.js';
import { checkSize } from '../sync/http/write_size.js';

const toIso = (time) => new Date(time).toISOString();

function createSpace({ closed = false, records = [], photos = {} } = {}) {
    const space = { closed, records: new Map(), photos: { ...photos }, last: null, summary: EMPTY_SUMMARY };
    for (const record of records) store(space, { ...record });
    return space;
}

// Keeps the map in the order of change.
function store(space, record) {
    const { id, changedAt } = record;
    const before = space.records.get(id)?.changedAt;
    space.summary = updateSummary(space.summary, id, before && Date.parse(before), Date.parse(changedAt));
    space.records.delete(id);
    space.records.set(id, record);
    space.last = changedAt;
}

// The server's rules in memory. `now` gives its time in milliseconds.
export function createMemoryServer({ now = Date.now, pageSize = 1000 } = {}) {
    const spaces = new Map();
    const waits = new Set();
    // Outlives a restore, so that no changedAt is given twice.
    let lastGiven = 0;

    const recheckWaits = () => [...waits].forEach((recheck) => recheck());

    function openSpace(token) {
        const space = spaces.get(token) ?? createSpace();
        if (space.closed) throw new SyncFailure('closed', 'This data space was erased.');
        return space;
    }

    function waitForChange(token, since, seconds, signal) {
        return new Promise((resolve) => {
            const timer = setTimeout(end, seconds * 1000);
            function end() {
                clearTimeout(timer);
                waits.delete(recheck);
                signal?.removeEventListener('abort', end);
                resolve();
            }
            function recheck() {
                const space = spaces.get(token);
                if (signal?.aborted || space?.closed || (space?.last ?? null) !== since) end();
            }
            waits.add(recheck);
            signal?.addEventListener('abort', end);
            recheck();
        });
    }

    async function read(token, since = null, { wait, signal, photos = [] } = {}) {
        const hasPhoto = photos.some((id) => openSpace(token).photos[id]);
        if (wait && !hasPhoto) await waitForChange(token, since, wait, signal);
        if (signal?.aborted) throw new SyncFailure('aborted', 'Sync was stopped.');
        const space = openSpace(token);
        const changed = [...space.records.values()].filter(({ changedAt }) => !since || changedAt > since);
        const records = changed.slice(0, pageSize).map((record) => ({ ...record }));
        const more = changed.length > pageSize;
        return {
            records,
            until: records.at(-1)?.changedAt ?? space.last,
            more,
            ...(!more && { summary: space.summary }),
            now: toIso(now()),
            photos: Object.fromEntries(photos.map((id) => [id, space.photos[id]?.slice() ?? null])),
        };
    }

    function write(token, change, isRemoval) {
        checkSize(change);
        const { id, base, bytes } = change;
        const space = openSpace(token);
        spaces.set(token, space);
        if (bytes) space.photos[id] = new Uint8Array(bytes);

        const current = space.records.get(id);
        if (base === undefined) {
            if (change.updatedAt < current?.updatedAt) return { changedAt: current.changedAt, ignored: true };
        } else if (base !== (current?.changedAt ?? null)) {
            return { stale: true, current: current ? { ...current } : null };
        }

        lastGiven = Math.max(Math.floor(now()), lastGiven + 1);
        const changedAt = toIso(lastGiven);
        const after = space.last;
        const { type, parentId = null, cipher = null } = change.cipher ? change : (current ?? change);
        const purged = isRemoval && Boolean(change.purged || (!change.cipher && current?.purged));
        store(space, {
            id,
            type,
            parentId,
            updatedAt: change.updatedAt ?? (current?.updatedAt > changedAt ? current.updatedAt : changedAt),
            deletedAt: isRemoval ? changedAt : null,
            purged,
            cipher: purged ? (change.cipher ?? null) : cipher,
            changedAt,
        });
        if (purged) delete space.photos[id];
        recheckWaits();
        return { changedAt, after };
    }

    function closeSpace(token) {
        spaces.set(token, createSpace({ closed: true }));
        recheckWaits();
    }

    function connect({ token }) {
        let trouble = {};

        async function call(work, record) {
            const { delayMs, fail, refuse, reject, loseReplies } = trouble;
            if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
            if (fail) throw new SyncFailure('offline', "The server can't be reached.");
            if (refuse) throw new SyncFailure('refused', 'The server refused to sync.');
            if (record && reject?.(record)) throw new SyncFailure('rejected', "The server won't take this.");
            const answer = await work();
            if (loseReplies) throw new SyncFailure('timeout', 'The server took too long to answer.');
            return answer;
        }

        return {
            pull: (since, options) => call(() => read(token, since, options)),
            push: (record) => call(() => write(token, record, false), record),
            remove(type, id, record) {
                if (type === 'space') return call(() => closeSpace(token));
                const change = { ...record, type, id };
                return call(() => write(token, change, true), change);
            },
            // Takes any of {delayMs, fail, refuse, reject(record), loseReplies}; none ends the trouble.
            misbehave(settings = {}) {
                trouble = settings;
            },
        };
    }

    return {
        connect,
        // Plain data: {[token]: {closed, records, photos}}, with records in the order of change.
        snapshot() {
            const copy = ({ closed, records, photos }) => ({
                closed,
                records: [...records.values()].map((record) => ({ ...record })),
                photos: { ...photos },
            });
            return Object.fromEntries([...spaces].map(([token, space]) => [token, copy(space)]));
        },
        // Without a snapshot, it empties the server.
        restore(snapshot = {}) {
            spaces.clear();
            for (const [token, space] of Object.entries(snapshot)) spaces.set(token, createSpace(space));
            recheckWaits();
        },
    };
}
