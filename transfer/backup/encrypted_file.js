import { Refusal } from '../../vault/refusal.js';
import { concatBytes, createDataView, hasAsciiAt, MB } from '../input/bytes.js';

// A sequence of chunks encrypted under a passphrase. docs/import_export.md specifies the layout.

const MAGIC = 'FOLDAWAY\0';
const FORMAT_VERSION = 1;
const HEADER_OFFSETS = { version: 9, memoryKiB: 10, passes: 14, salt: 15 };
const HEADER_SIZE = 31;
const SALT_SIZE = 16;
const CHUNK_PREFIX_SIZE = 5;
const MAX_CHUNK_SIZE = 64 * MB;
const KDF_COST = { memoryKiB: 64 * 1024, passes: 3 };
// The header states the cost, so a corrupt header could otherwise demand hours and gigabytes.
const MAX_KDF_COST = { memoryKiB: 256 * 1024, passes: 10 };

export const hasBackupMagic = (bytes) => hasAsciiAt(bytes, 0, MAGIC);

const createTruncatedError = () => new Refusal('truncated', 'This backup is cut off. Copy the file again.');
const createCorruptError = () =>
    new Refusal('corrupt', 'This backup is damaged. Copy the file again, or use another.');

async function deriveKey({ crypto, codec }, passphrase, header) {
    const memoryKiB = createDataView(header).getUint32(HEADER_OFFSETS.memoryKiB);
    const passes = header[HEADER_OFFSETS.passes];
    if (memoryKiB < 8 || memoryKiB > MAX_KDF_COST.memoryKiB) throw createCorruptError();
    if (passes < 1 || passes > MAX_KDF_COST.passes) throw createCorruptError();
    // Keyboards differ in how they compose accents.
    const password = codec.toUtf8(passphrase.normalize('NFKC'));
    const salt = header.slice(HEADER_OFFSETS.salt);
    const keyBytes = await crypto.argon2id({ password, salt, memoryKiB, passes, length: 32 });
    return crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

// The nonce holds `chunkIndex` and `finalFlag`, so a reordered, dropped or appended chunk fails to decrypt.
function getCipherParams(header, chunkIndex, finalFlag) {
    const iv = new Uint8Array(12);
    createDataView(iv).setUint32(7, chunkIndex);
    iv[11] = finalFlag;
    return { name: 'AES-GCM', iv, additionalData: header };
}

function createHeader({ crypto, codec }) {
    const header = new Uint8Array(HEADER_SIZE);
    header.set(codec.toUtf8(MAGIC));
    header[HEADER_OFFSETS.version] = FORMAT_VERSION;
    createDataView(header).setUint32(HEADER_OFFSETS.memoryKiB, KDF_COST.memoryKiB);
    header[HEADER_OFFSETS.passes] = KDF_COST.passes;
    header.set(crypto.getRandomValues(new Uint8Array(SALT_SIZE)), HEADER_OFFSETS.salt);
    return header;
}

// Writes the header through `write(bytes)`. Returns `appendChunk(plaintext, {isFinal})`.
export async function createEncryptedFile(parts, passphrase, write) {
    const header = createHeader(parts);
    const key = await deriveKey(parts, passphrase, header);
    await write(header);

    let chunkIndex = 0;
    return async function appendChunk(plaintext, { isFinal = false } = {}) {
        const finalFlag = isFinal ? 1 : 0;
        const params = getCipherParams(header, chunkIndex++, finalFlag);
        const ciphertext = new Uint8Array(await parts.crypto.subtle.encrypt(params, key, plaintext));
        const prefix = new Uint8Array(CHUNK_PREFIX_SIZE);
        prefix[0] = finalFlag;
        createDataView(prefix).setUint32(1, ciphertext.length);
        await write(concatBytes([prefix, ciphertext]));
    };
}

async function readExactly(file, offset, length) {
    const bytes = await file.read(offset, length);
    if (bytes.length < length) throw createTruncatedError();
    return bytes;
}

// Returns `readChunks()`, which yields {index, plaintext, endOffset} and throws at the first invalid chunk.
export async function openEncryptedFile(parts, passphrase, file) {
    const header = Uint8Array.from(await readExactly(file, 0, HEADER_SIZE));
    if (header[HEADER_OFFSETS.version] !== FORMAT_VERSION) {
        throw new Refusal(
            'unsupported_version',
            'A newer version of Foldaway made this backup. Update the app to restore it.',
        );
    }
    const key = await deriveKey(parts, passphrase, header);

    async function decryptChunk(index, finalFlag, ciphertext) {
        try {
            const params = getCipherParams(header, index, finalFlag);
            return new Uint8Array(await parts.crypto.subtle.decrypt(params, key, ciphertext));
        } catch {
            if (index > 0) throw createCorruptError();
            throw new Refusal('passphrase', "That passphrase doesn't open this backup");
        }
    }

    return async function* readChunks() {
        let offset = HEADER_SIZE;
        let finalFlag = 0;
        for (let index = 0; finalFlag === 0; index++) {
            const prefix = await readExactly(file, offset, CHUNK_PREFIX_SIZE);
            const size = createDataView(prefix).getUint32(1);
            if (size > MAX_CHUNK_SIZE) throw createCorruptError();
            const ciphertext = await readExactly(file, offset + CHUNK_PREFIX_SIZE, size);
            finalFlag = prefix[0];
            offset += CHUNK_PREFIX_SIZE + size;
            yield { index, plaintext: await decryptChunk(index, finalFlag, ciphertext), endOffset: offset };
        }
        if (offset !== file.size) throw createCorruptError();
    };
}
