import { Refusal } from '../../vault/refusal.js';

export const MB = 1024 * 1024;
const GB = 1024 * MB;

export const createDataView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function concatBytes(chunks) {
    if (chunks.length === 1) return chunks[0];
    const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

export function createByteBuffer() {
    const chunks = [];
    let size = 0;
    return {
        getSize: () => size,
        append(bytes) {
            chunks.push(bytes);
            size += bytes.length;
        },
        drain() {
            size = 0;
            return concatBytes(chunks.splice(0));
        },
    };
}

export function hasAsciiAt(bytes, offset, ascii) {
    for (let index = 0; index < ascii.length; index++) {
        if (bytes[offset + index] !== ascii.charCodeAt(index)) return false;
    }
    return true;
}

export function createTooLargeError(maxSize) {
    const limit = maxSize >= GB ? `${maxSize / GB} GB` : `${maxSize / MB} MB`;
    return new Refusal('too_large', `It is larger than the limit of ${limit}.`);
}

const createEncodingError = () =>
    new Refusal('not_utf8', 'It is not UTF-8 text. Save it as UTF-8 and import it again.');

export function decodeUtf8(bytes) {
    let text;
    try {
        text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw createEncodingError();
    }
    // NUL is valid UTF-8, but in the first line it indicates UTF-16 or binary data.
    if (/^[^\n\0]*\n?\0/.test(text.slice(0, 1024))) throw createEncodingError();
    return text;
}

// Throughout transfer/, a file is {size, readChunks()}, where readChunks yields Uint8Arrays from the start.
export const createMemoryFile = (bytes) => ({
    isInMemory: true,
    size: bytes.length,
    async *readChunks() {
        yield bytes;
    },
});

export async function readAllBytes(file) {
    const chunks = [];
    for await (const chunk of file.readChunks()) chunks.push(chunk);
    return concatBytes(chunks);
}

export async function readText(file, maxSize) {
    if (file.size > maxSize) throw createTooLargeError(maxSize);
    return decodeUtf8(await readAllBytes(file));
}
