import { Gunzip } from 'fflate';
import { createTarDecoder } from 'modern-tar';
import { LIMITS } from '../../vault/limits.js';
import { Refusal } from '../../vault/refusal.js';
import { createTooLargeError } from './bytes.js';
import { decompressChunks } from './decompress.js';

const MAX_IDLE_CURSORS = 4;

const toRefusal = (error) =>
    error instanceof Refusal
        ? error
        : new Refusal('corrupt', 'The archive is cut off or damaged. Download or export it again.');

const toReadableStream = (chunks) =>
    new ReadableStream({
        async pull(controller) {
            const { done, value } = await chunks.next();
            if (done) controller.close();
            else controller.enqueue(value);
        },
    });

// A forward-only position in a tar. `readEntry()` returns {header, bodyReader}, or undefined at the end.
function createCursor(chunks) {
    const entryReader = toReadableStream(chunks)
        .pipeThrough(createTarDecoder({ strict: true }))
        .getReader();
    let bodyReader = null;
    return {
        nextIndex: 0,
        async readEntry() {
            await bodyReader?.cancel();
            const { value: entry } = await entryReader.read();
            bodyReader = entry?.body.getReader();
            this.nextIndex++;
            return entry && { header: entry.header, bodyReader };
        },
    };
}

// A tar has no index, so an entry is reached by scanning. Cursors are pooled: reading entries in order takes a
// single pass, and seeking backward starts another.
export async function listTarEntries(file, { isGzipped, checkpoint }) {
    const openCursor = () =>
        createCursor(isGzipped ? decompressChunks(Gunzip, file.readChunks(), checkpoint) : file.readChunks());
    let idleCursors = [];

    function acquireCursor(index) {
        const [nearest] = idleCursors
            .filter(({ nextIndex }) => nextIndex <= index)
            .sort((left, right) => right.nextIndex - left.nextIndex);
        idleCursors = idleCursors.filter((cursor) => cursor !== nearest);
        return nearest ?? openCursor();
    }

    async function* readEntryChunks(index) {
        const cursor = acquireCursor(index);
        try {
            while (cursor.nextIndex < index) await cursor.readEntry();
            const { bodyReader } = await cursor.readEntry();
            for (let next = await bodyReader.read(); !next.done; next = await bodyReader.read()) {
                yield next.value;
            }
        } catch (error) {
            // A cancellation also fails the idle cursors that were reading ahead.
            idleCursors = [];
            throw toRefusal(error);
        }
        idleCursors = [cursor, ...idleCursors].slice(0, MAX_IDLE_CURSORS);
    }

    const entries = [];
    const cursor = openCursor();
    let totalSize = 0;
    try {
        for (let entry = await cursor.readEntry(); entry; entry = await cursor.readEntry()) {
            const { name, size, mtime, type } = entry.header;
            const index = cursor.nextIndex - 1;
            totalSize += size;
            if (totalSize > LIMITS.importSize) throw createTooLargeError(LIMITS.importSize);
            if (type === 'file' || type === 'directory') {
                entries.push({
                    path: name,
                    isDirectory: type === 'directory',
                    size,
                    modifiedAt: mtime?.getTime(),
                    readChunks: () => readEntryChunks(index),
                });
            }
            await checkpoint();
        }
    } catch (error) {
        throw toRefusal(error);
    }
    return entries;
}
