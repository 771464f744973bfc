import { isPurged } from '../../vault/records/record.js';
import { Refusal } from '../../vault/refusal.js';
import { createByteBuffer, createDataView, MB } from '../input/bytes.js';
import { createScheduler } from '../scheduler.js';
import { createEncryptedFile, openEncryptedFile } from './encrypted_file.js';

const MIN_PASSPHRASE_LENGTH = 10;
const TARGET_CHUNK_SIZE = MB / 2;
const RECORD_PREFIX_SIZE = 8;

export const PASSPHRASE_RULE = `Use at least ${MIN_PASSPHRASE_LENGTH} characters`;
export const isValidPassphrase = (passphrase) => [...passphrase.trim()].length >= MIN_PASSPHRASE_LENGTH;

function encodeRecord(buffer, { record, bytes }, codec) {
    const json = codec.toUtf8(JSON.stringify(record));
    const prefix = new Uint8Array(RECORD_PREFIX_SIZE);
    createDataView(prefix).setUint32(0, json.length);
    createDataView(prefix).setUint32(4, bytes?.length ?? 0);
    buffer.append(prefix);
    buffer.append(json);
    if (bytes) buffer.append(bytes);
}

function decodeRecords(chunk, codec) {
    const view = createDataView(chunk);
    const batch = [];
    let offset = 0;
    while (offset < chunk.length) {
        const jsonStart = offset + RECORD_PREFIX_SIZE;
        const jsonEnd = jsonStart + view.getUint32(offset);
        const end = jsonEnd + view.getUint32(offset + 4);
        const record = JSON.parse(codec.fromUtf8(chunk.subarray(jsonStart, jsonEnd)));
        batch.push(end > jsonEnd ? { record, bytes: chunk.slice(jsonEnd, end) } : { record });
        offset = end;
    }
    return batch;
}

const isPendingPhoto = ({ record, bytes }) => record.type === 'photo' && !bytes && !isPurged(record);

// Writes every record of `vault` through `write(bytes)`. This bypasses the lock gate, so the caller must verify
// the passcode first.
export async function saveBackup(parts, vault, passphrase, write, { signal, onProgress } = {}) {
    if (!isValidPassphrase(passphrase)) throw new Refusal('passphrase', PASSPHRASE_RULE);
    await vault.flushDrafts();
    const { checkpoint } = createScheduler(signal);
    const appendChunk = await createEncryptedFile(parts, passphrase, write);
    await appendChunk(parts.codec.toUtf8(JSON.stringify({ savedAt: new Date().toISOString() })));

    const buffer = createByteBuffer();
    const total = vault.records.count();
    let completed = 0;
    let pendingPhotoCount = 0;
    for await (const batch of vault.records.readAll()) {
        for (const stored of batch) {
            if (isPendingPhoto(stored)) pendingPhotoCount++;
            encodeRecord(buffer, stored, parts.codec);
            if (buffer.getSize() < TARGET_CHUNK_SIZE) continue;
            await appendChunk(buffer.drain());
            await checkpoint();
        }
        completed += batch.length;
        onProgress?.({ completed, total });
    }
    await checkpoint();
    await appendChunk(buffer.drain(), { isFinal: true });
    return { pendingPhotoCount, corruptTitles: vault.problems().map(({ title }) => title) };
}

// Checks `passphrase` against `file`, which is {size, read(offset, length)}.
// Returns {savedAt, verify(options), restoreInto(vault, options)}.
export async function openBackup(parts, file, passphrase) {
    const readChunks = await openEncryptedFile(parts, passphrase, file);
    const { value: metadataChunk } = await readChunks().next();
    const { savedAt } = JSON.parse(parts.codec.fromUtf8(metadataChunk.plaintext));
    let isVerified = false;

    async function forEachRecordChunk({ signal, onProgress }, callback) {
        const { checkpoint } = createScheduler(signal);
        for await (const { index, plaintext, endOffset } of readChunks()) {
            if (index !== metadataChunk.index) await callback(plaintext);
            onProgress?.({ completed: endOffset, total: file.size });
            await checkpoint();
        }
    }

    async function verify(options = {}) {
        await forEachRecordChunk(options, () => {});
        isVerified = true;
    }

    // The whole file is authenticated first, so that a corrupt backup changes nothing.
    async function restoreInto(vault, options = {}) {
        if (!isVerified) await verify();
        const hadAppLock = vault.security.appLockForNewDevices();
        await forEachRecordChunk(options, (chunk) =>
            vault.records.absorb(decodeRecords(chunk, parts.codec), { revive: true }),
        );
        // Another vault's later setting must not let new devices join this one without the app lock.
        if (hadAppLock && !vault.security.appLockForNewDevices()) {
            await vault.security.setAppLockForNewDevices(true);
        }
    }

    return { savedAt: Date.parse(savedAt), verify, restoreInto };
}
