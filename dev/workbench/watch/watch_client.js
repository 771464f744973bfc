import { createPageCache, isReadable, ROOT_ID } from './page_cache.js';

const MAX_IDS_PER_REQUEST = 100;

const createRequestError = (status) =>
    Object.assign(new Error(`Request failed with status "${status}"`), { status });
const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

// In-memory equivalent of WatchClient.swift. Both are tested against test/extensions/watch_protocol.jsonl.
export function createWatchClient(transport) {
    const cache = createPageCache();
    let outbox = [];
    let token;
    let cachedRevision;
    let context;

    async function sendExpectingOk(request) {
        const reply = await transport.sendRequest(request);
        if (reply.status !== 'ok') throw createRequestError(reply.status);
        return reply;
    }

    async function fetchPages(ids, requestToken) {
        const { pages } = await sendExpectingOk({ type: 'read', ids, token: requestToken });
        let lastPage = pages.at(-1);
        while (lastPage.nextOffset) {
            const reply = await sendExpectingOk({
                type: 'read',
                ids: [lastPage.id],
                offset: lastPage.nextOffset,
                token: requestToken,
            });
            const [chunk] = reply.pages;
            if (chunk.revision !== lastPage.revision) throw createRequestError('stale');
            lastPage = { ...chunk, rows: lastPage.rows.concat(chunk.rows) };
        }
        return [...pages.slice(0, -1), lastPage];
    }

    async function fetchUnlockedPage(id) {
        const requestToken = token;
        if (!requestToken) return null;
        try {
            const [page] = await fetchPages([id], requestToken);
            return token === requestToken ? page : null;
        } catch (error) {
            if (error.status === 'expired' && token === requestToken) token = undefined;
            return null;
        }
    }

    async function fetchStalePages(rows) {
        const remainingIds = rows
            .filter((row) => cache.readPage(row.id)?.revision !== row.revision)
            .map((row) => row.id);
        while (remainingIds.length > 0) {
            const requestContext = context;
            const pages = await fetchPages(remainingIds.slice(0, MAX_IDS_PER_REQUEST));
            if (context !== requestContext) throw createRequestError('stale');
            pages.forEach(cache.savePage);
            remainingIds.splice(0, pages.length);
        }
    }

    function applyPendingChanges(page) {
        const rows = page.rows.map((row) => {
            const request = outbox.findLast(({ itemId }) => itemId === row.id);
            return request ? { ...row, done: request.done } : row;
        });
        return { ...page, rows };
    }

    const makeResult = (page) => (isReadable(page) ? applyPendingChanges(page) : { type: page.type });

    // Returns a page, or { type: 'locked' | 'missing' | 'unreachable' }.
    async function loadPage({ id, isLocked }) {
        const unlockedPage = await fetchUnlockedPage(id);
        if (unlockedPage) return makeResult(unlockedPage);
        if (context?.appLock) return { type: 'locked' };
        if (cache.readPage(id)) return makeResult(cache.readPage(id));
        try {
            const [page] = await fetchPages([id]);
            return makeResult(page);
        } catch (error) {
            return { type: isLocked || error.status === 'locked' ? 'locked' : 'unreachable' };
        }
    }

    function applyContext({ cacheKey, appLock, accent, evictedIds }) {
        const newContext = { cacheKey, appLock, accent, evictedIds };
        if (isEqual(newContext, context)) return;
        cachedRevision = null;
        if (appLock || cacheKey !== context?.cacheKey) cache.retainPages(new Set());
        else if (!isEqual(evictedIds, context.evictedIds)) cache.evictPages(new Set(evictedIds));
        context = newContext;
    }

    async function refreshCache() {
        const reply = await sendExpectingOk({ type: 'status' });
        applyContext(reply.context);
        if (!reply.revision || reply.revision === cachedRevision) return;

        const visitedIds = new Set([ROOT_ID]);
        let leafRows = [];
        let folderRows = [{ id: ROOT_ID, revision: reply.revision }];
        while (folderRows.length > 0) {
            await fetchStalePages(folderRows);
            const childRows = folderRows
                .flatMap(({ id }) => cache.readPage(id)?.rows ?? [])
                .filter((row) => !row.locked && !visitedIds.has(row.id));
            childRows.forEach((row) => visitedIds.add(row.id));
            folderRows = childRows.filter((row) => row.type === 'folder');
            leafRows = leafRows.concat(childRows.filter((row) => row.type !== 'folder'));
        }
        cache.retainPages(visitedIds);
        await fetchStalePages(leafRows.filter((row) => row.type === 'list'));
        await fetchStalePages(leafRows.filter((row) => row.type === 'note'));
        cachedRevision = reply.revision;
    }

    function addText({ kind, text, id = crypto.randomUUID() }) {
        outbox = [...outbox, { type: 'add', id, kind, text }];
    }

    function setDone({ listId, itemId, done, id = crypto.randomUUID() }) {
        outbox = [...outbox, { type: 'setDone', id, listId, itemId, done }];
    }

    async function flushOutbox() {
        const lockedListIds = new Set();
        for (const request of outbox) {
            if (lockedListIds.has(request.listId)) continue;
            const { status } = await transport.sendRequest({ ...request, token });
            if (status === 'locked') {
                lockedListIds.add(request.listId);
                continue;
            }
            if (status !== 'ok') throw createRequestError(status);
            const list = cache.readPage(request.listId);
            if (list) {
                cachedRevision = null;
                cache.saveDirtyPage(applyPendingChanges(list));
            }
            outbox = outbox.filter(({ id }) => id !== request.id);
        }
    }

    async function submitPasscode({ code }) {
        const reply = await transport
            .sendRequest({ type: 'unlock', code, token })
            .catch(() => ({ status: 'unreachable' }));
        if (reply.status === 'ok') token = reply.token;
        return reply;
    }

    function enterBackground() {
        for (const request of outbox) transport.transferRequest(request);
        if (token) transport.transferRequest({ type: 'lock', token });
        token = undefined;
    }

    return {
        listCachedPages: cache.listPages,
        listPendingRequests: () => outbox,
        getContext: () => context,
        loadPage,
        applyContext,
        refreshCache,
        addText,
        setDone,
        flushOutbox,
        submitPasscode,
        enterBackground,
    };
}
