// Returns {readRange(start, end), close()} for `file`. An archive entry has no random access, so the reader
// keeps its position between calls: ranges in ascending order take a single pass. A closed reader reopens on use.
export function createRangeReader(file) {
    if (file.readRange) return { readRange: file.readRange, close: async () => {} };

    let iterator = null;
    let chunk = null;
    let chunkOffset = 0;

    async function close() {
        await iterator?.return();
        iterator = null;
        chunk = null;
    }

    async function rewind() {
        await close();
        iterator = file.readChunks();
        chunk = new Uint8Array(0);
        chunkOffset = 0;
    }

    async function readNextChunk() {
        try {
            return (await iterator.next()).value;
        } catch (error) {
            // A generator that has thrown reports `done`, which would truncate the next range.
            await close();
            throw error;
        }
    }

    async function* readRange(start, end) {
        if (!chunk || start < chunkOffset) await rewind();
        while (chunk) {
            const chunkEnd = chunkOffset + chunk.length;
            if (chunkEnd > start) yield chunk.subarray(Math.max(start - chunkOffset, 0), end - chunkOffset);
            if (chunkEnd >= end) return;
            chunk = await readNextChunk();
            chunkOffset = chunkEnd;
        }
    }

    return { readRange, close };
}
