import { deflateSync, Zip, ZipPassThrough } from 'fflate';
import { createByteBuffer, MB } from '../input/bytes.js';

const DEFLATE_METHOD = 8;
// The range of a zip entry's DOS timestamp, with a margin for time zones.
const MIN_MODIFIED_AT = Date.UTC(1980, 0, 3);
const MAX_MODIFIED_AT = Date.UTC(2099, 0);

// fflate's ZipDeflate allocates streaming buffers, which takes longer than compressing a typical note.
class SingleChunkDeflate extends ZipPassThrough {
    compression = DEFLATE_METHOD;

    process(bytes, isFinal) {
        this.ondata(null, deflateSync(bytes), isFinal);
    }
}

// Streams a zip to `write(bytes)` in chunks of about 1 MB.
export function createZipWriter(write, checkpoint) {
    const buffer = createByteBuffer();
    const zip = new Zip((error, bytes) => {
        if (error) throw error;
        buffer.append(bytes);
    });

    async function flushIfFull() {
        await checkpoint();
        if (buffer.getSize() >= MB) await write(buffer.drain());
    }

    function addEntry(entry, modifiedAt = Date.now()) {
        entry.mtime = Math.min(Math.max(modifiedAt, MIN_MODIFIED_AT), MAX_MODIFIED_AT);
        zip.add(entry);
        return entry;
    }

    async function addCompressed(path, bytes, modifiedAt) {
        addEntry(new SingleChunkDeflate(path), modifiedAt).push(bytes, true);
        await flushIfFull();
    }

    // For images and documents, which are already compressed.
    async function addUncompressed(path, chunks, modifiedAt) {
        const entry = addEntry(new ZipPassThrough(path), modifiedAt);
        for await (const chunk of chunks) {
            entry.push(chunk);
            await flushIfFull();
        }
        entry.push(new Uint8Array(0), true);
        await flushIfFull();
    }

    return {
        addCompressed,
        addUncompressed,
        addDirectory: (path, modifiedAt) => addUncompressed(path, [], modifiedAt),
        async close() {
            zip.end();
            await write(buffer.drain());
        },
    };
}
