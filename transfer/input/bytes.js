import { Refusal } from '../../vault/refusal.js';

export const MB = 1024 * 1024;
const GB = 1024 * MB;

const UTF16_LE_BOM = '\xff\xfe';
const UTF16_BE_BOM = '\xfe\xff';
// Keeps String.fromCharCode below the engine's argument limit.
const UTF16_CHUNK_LENGTH = 8192;
// NUL indicates UTF-32, whose byte-order mark starts like UTF16_LE_BOM.
const NUL_OR_LONE_SURROGATE = /[\0\ud800-\udfff]/u;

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

// `bytes` starts with a byte-order mark. TextDecoder is not used because on phones it supports only UTF-8.
function decodeUtf16(bytes, isLittleEndian) {
    if (bytes.length % 2 !== 0) throw new Refusal('truncated', 'It is cut off. Save or copy it again.');
    const view = createDataView(bytes);
    const codeUnits = new Uint16Array(bytes.length / 2 - 1);
    for (let index = 0; index < codeUnits.length; index++) {
        codeUnits[index] = view.getUint16((index + 1) * 2, isLittleEndian);
    }
    let text = '';
    for (let start = 0; start < codeUnits.length; start += UTF16_CHUNK_LENGTH) {
        text += String.fromCharCode(...codeUnits.subarray(start, start + UTF16_CHUNK_LENGTH));
    }
    if (NUL_OR_LONE_SURROGATE.test(text)) throw createEncodingError();
    return text;
}

function decodeText(bytes) {
    const isUtf16Le = hasAsciiAt(bytes, 0, UTF16_LE_BOM);
    const isUtf16Be = hasAsciiAt(bytes, 0, UTF16_BE_BOM);
    return isUtf16Le || isUtf16Be ? decodeUtf16(bytes, isUtf16Le) : decodeUtf8(bytes);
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
    return decodeText(await readAllBytes(file));
}
