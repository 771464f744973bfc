import { createTransport, notOurServer } from './http/transport.js';
import { createWriteQueue } from './http/write_queue.js';

const LONGEST_WAIT_SECONDS = 12;
const PHOTOS_AT_ONCE = 3;

// The sync interface over the server's API. Failures are SyncFailures.
export function createHttpClient({ address, token }) {
    const request = createTransport({ address, token });
    const enqueue = createWriteQueue(request);

    const send = (method, { type, id, parentId, updatedAt, cipher, base, purged, bytes }) =>
        enqueue({ method, type, id, parentId, updatedAt, cipher, base, purged }, bytes);

    async function fetchPhotos(ids, signal) {
        const photos = {};
        async function fetchOne(id) {
            const url = `/photos/${id}`;
            const data = await request({ url, responseType: 'arraybuffer', mayBeAbsent: true, signal });
            photos[id] = data && new Uint8Array(data);
        }
        for (let at = 0; at < ids.length; at += PHOTOS_AT_ONCE) {
            await Promise.all(ids.slice(at, at + PHOTOS_AT_ONCE).map(fetchOne));
        }
        return photos;
    }

    async function eraseSpace() {
        try {
            await request({ method: 'DELETE', url: '/space' });
        } catch (failure) {
            if (failure.kind !== 'closed') throw failure;
        }
    }

    return {
        async pull(since, { wait, signal, photos: photoIds = [] } = {}) {
            const photos = await fetchPhotos(photoIds, signal);
            // Photos that have arrived aren't held back by a wait.
            const mayWait = wait && !Object.values(photos).some(Boolean);
            const params = { since, wait: mayWait ? Math.min(wait, LONGEST_WAIT_SECONDS) : null };
            const page = await request({ url: '/changes', params, signal });
            if (!Array.isArray(page?.records)) throw notOurServer();
            return { ...page, photos };
        },

        push: (record) => send('PUT', record),

        // remove('space') erases everything, and closes the space for good.
        remove: (type, id, record) =>
            type === 'space' ? eraseSpace() : send('DELETE', { ...record, type, id }),
    };
}
