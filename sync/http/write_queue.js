import { SyncFailure } from '../sync_failure.js';
import { notOurServer } from './transport.js';
import { checkSize } from './write_size.js';

const BATCH_LENGTH = 1000;
const BATCH_CHARACTERS = 4 * 1024 * 1024;

// Takes the next request's worth from the front of `calls`: always at least one.
function takeBatch(calls) {
    const sizeOf = (call) => call.write.cipher?.length ?? 0;
    let length = 1;
    let size = sizeOf(calls[0]);
    while (length < Math.min(calls.length, BATCH_LENGTH)) {
        size += sizeOf(calls[length]);
        if (size > BATCH_CHARACTERS) break;
        length++;
    }
    return calls.splice(0, length);
}

function settle({ resolve, reject }, { status, message, current, ...answer }) {
    if (status === 200) resolve(answer);
    else if (status === 412) resolve({ stale: true, current });
    else reject(new SyncFailure(status === 403 ? 'refused' : 'rejected', message));
}

// Gives enqueue(write, bytes). Calls made in one tick travel together and are applied in their order.
export function createWriteQueue(request) {
    let waiting = [];

    const upload = ({ write, bytes }) =>
        request({
            method: 'PUT',
            url: `/photos/${write.id}`,
            headers: { 'Content-Type': 'application/octet-stream' },
            // A copy, since axios would send the whole buffer that a view lies in.
            data: new Uint8Array(bytes).buffer,
        });

    // A photo's bytes go first, so that no device sees its record and finds nothing behind it.
    // Gives the calls that can go on: a photo that is too large, or has no room, holds up no text.
    async function uploadPhotos(calls) {
        const ready = [];
        let refusal;
        for (const call of calls) {
            try {
                if (call.bytes && refusal) throw refusal;
                if (call.bytes) await upload(call);
                ready.push(call);
            } catch (failure) {
                if (failure.kind === 'refused') refusal = failure;
                else if (failure.kind !== 'rejected') throw failure;
                call.reject(failure);
            }
        }
        return ready;
    }

    async function post(calls) {
        if (!calls.length) return;
        let answer;
        try {
            const data = { writes: calls.map(({ write }) => write) };
            answer = await request({ method: 'POST', url: '/records', data });
        } catch (failure) {
            if (failure.kind !== 'rejected') throw failure;
            if (calls.length === 1) return calls[0].reject(failure);
            // A proxy may take less than the server does.
            await post(calls.slice(0, calls.length >> 1));
            return post(calls.slice(calls.length >> 1));
        }

        const results = answer?.results;
        if (!Array.isArray(results) || results.length !== calls.length) throw notOurServer();
        // An answer has room for only so many current records. The other stale writes ask again.
        const again = [];
        results.forEach((result, index) => {
            if (result.status === 412 && result.current === undefined) again.push(calls[index]);
            else settle(calls[index], result);
        });
        if (again.length === calls.length) throw notOurServer();
        await post(again);
    }

    async function flush() {
        const calls = waiting;
        waiting = [];
        try {
            const left = [...calls];
            while (left.length) await post(await uploadPhotos(takeBatch(left)));
        } catch (failure) {
            // Those already settled keep their result.
            calls.forEach(({ reject }) => reject(failure));
        }
    }

    return (write, bytes) =>
        new Promise((resolve, reject) => {
            checkSize({ cipher: write.cipher, bytes });
            if (waiting.push({ write, bytes, resolve, reject }) === 1) Promise.resolve().then(flush);
        });
}
