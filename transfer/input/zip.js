// zip.js is pinned: later releases contain `import(variable)`, which the Hermes compiler rejects.
import { ZipReader } from '@zip.js/zip.js/lib/zip-core-reader.js';
import crc32 from 'crc-32';
import { Inflate } from 'fflate';
import { Refusal } from '../../vault/refusal.js';
import { createDataView, decodeUtf8, MB } from './bytes.js';
import { decompressChunks } from './decompress.js';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER = { size: 30, nameLengthOffset: 26, extraLengthOffset: 28 };
const READ_AHEAD_SIZE = MB / 4;

const toRefusal = (error, message) => (error instanceof Refusal ? error : new Refusal('corrupt', message));

// Entries are small and mostly read in order, and each read of a picked file is an IPC or native call.
function createBufferedRead(file) {
    let bufferStart = 0;
    let buffer = new Uint8Array(0);
    return async function read(offset, length) {
        if (offset < bufferStart || offset + length > bufferStart + buffer.length) {
            buffer = await file.read(offset, Math.max(length, READ_AHEAD_SIZE));
            bufferStart = offset;
        }
        return buffer.subarray(offset - bufferStart, offset - bufferStart + length);
    };
}

async function* readCompressedChunks(entry, read) {
    const header = createDataView(await read(entry.offset, LOCAL_HEADER.size));
    const nameLength = header.getUint16(LOCAL_HEADER.nameLengthOffset, true);
    const extraLength = header.getUint16(LOCAL_HEADER.extraLengthOffset, true);
    const dataStart = entry.offset + LOCAL_HEADER.size + nameLength + extraLength;
    for (let offset = 0; offset < entry.compressedSize; offset += MB) {
        const bytes = await read(dataStart + offset, Math.min(MB, entry.compressedSize - offset));
        if (bytes.length === 0) return;
        yield bytes;
    }
}

// zip.js only parses the central directory: its own inflater needs DecompressionStream or WebAssembly, and
// Hermes has neither.
async function* readEntryChunks(entry, read, checkpoint) {
    if (entry.compressionMethod !== STORE_METHOD && entry.compressionMethod !== DEFLATE_METHOD) {
        const message = 'The zip uses an uncommon compression. Unpack it and import the folder.';
        throw new Refusal('unknown_format', message);
    }
    let size = 0;
    let checksum = 0;
    try {
        const compressed = readCompressedChunks(entry, read);
        const isStored = entry.compressionMethod === STORE_METHOD || entry.compressedSize === 0;
        for await (const chunk of isStored ? compressed : decompressChunks(Inflate, compressed, checkpoint)) {
            size += chunk.length;
            if (size > entry.uncompressedSize) break;
            checksum = crc32.buf(chunk, checksum);
            yield chunk;
        }
        if (size !== entry.uncompressedSize || checksum >>> 0 !== entry.signature) {
            throw new Error(`Size or CRC-32 mismatch in the zip entry at offset ${entry.offset}`);
        }
    } catch (error) {
        throw toRefusal(error, 'It is damaged inside the zip.');
    }
}

// macOS and Linux write UTF-8 names without the UTF-8 flag, and zip.js then decodes them as CP437.
function decodeEntryPath(entry) {
    try {
        return decodeUtf8(entry.rawFilename);
    } catch {
        return entry.filename;
    }
}

export async function listZipEntries(file, checkpoint) {
    // zip.js ignores `byteOffset`, so each read is copied into its own buffer.
    const readUint8Array = async (offset, length) => new Uint8Array(await file.read(offset, length));
    const reader = new ZipReader({ size: file.size, readUint8Array });
    const entries = [];
    try {
        for await (const entry of reader.getEntriesGenerator()) {
            entries.push(entry);
            await checkpoint();
        }
    } catch (error) {
        throw toRefusal(error, 'The zip is cut off or damaged. Download or export it again.');
    }
    if (entries.some((entry) => entry.encrypted)) {
        throw new Refusal(
            'encrypted',
            'The zip is encrypted with a password. Unpack it and import the folder.',
        );
    }
    const read = createBufferedRead(file);
    return entries.map((entry) => ({
        path: entry.filenameUTF8 ? entry.filename : decodeEntryPath(entry),
        isDirectory: entry.directory,
        size: entry.uncompressedSize,
        modifiedAt: entry.lastModDate?.getTime(),
        readChunks: () => readEntryChunks(entry, read, checkpoint),
    }));
}
