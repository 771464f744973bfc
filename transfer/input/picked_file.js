import { Refusal } from '../../vault/refusal.js';
import { MB } from './bytes.js';
import { normalizePath } from './paths.js';

// Wraps a file from the device's picker in the interface of an archive entry, plus random access.
export function openPickedFile(pickedFile, checkpoint) {
    const { size, modifiedAt } = pickedFile;

    async function read(offset, length) {
        const expectedLength = Math.min(length, size - offset);
        if (expectedLength <= 0) return new Uint8Array(0);
        const bytes = await pickedFile.read(offset, expectedLength).catch(() => null);
        if (bytes?.length === expectedLength) return bytes;
        throw new Refusal('unreadable', 'It could not be read. It may have been moved or changed.');
    }

    async function* readRange(start, end) {
        for (let offset = start; offset < end; offset += MB) {
            yield await read(offset, Math.min(MB, end - offset));
            await checkpoint();
        }
    }

    const path = normalizePath(pickedFile.path);
    return { path, size, modifiedAt, read, readRange, readChunks: () => readRange(0, size) };
}
