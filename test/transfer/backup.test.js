import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openBackup, saveBackup } from '../../transfer/backup/backup.js';
import { previewImport } from '../../transfer/import/preview.js';
import { crypto } from '../support/node_parts.js';
import { readAllBodies, saveBody, setPasscode } from '../support/vaults.js';
import { arbitraryLibrary, buildLibrary, createUnlockedView } from './arbitrary_library.js';
import { captureOutput, openDevice, PROPERTY_SEED, snapshotLibrary, toPickedFiles } from './support.js';

const PASSPHRASE = 'café by the harbour';
const HEADER_SIZE = 31;
const CHUNK_PREFIX_SIZE = 5;

// Argon2id with minimal memory, for tests that derive many keys.
const FAST_KDF = {
    crypto: { ...crypto, argon2id: (options) => crypto.argon2id({ ...options, memoryKiB: 8 }) },
};

async function createBackup({ parts, vault }, passphrase = PASSPHRASE) {
    const { bytes } = await captureOutput((write) => saveBackup(parts, vault, passphrase, write));
    return bytes;
}

async function restoreBackup({ parts, vault }, bytes, passphrase = PASSPHRASE) {
    const { backupFile } = await previewImport(parts, toPickedFiles({ 'renamed.bin': bytes }));
    const backup = await openBackup(parts, backupFile, passphrase);
    await backup.restoreInto(vault);
}

function splitChunks(bytes) {
    const chunks = [];
    for (let offset = HEADER_SIZE; offset < bytes.length; offset += chunks.at(-1).length) {
        chunks.push(bytes.subarray(offset, offset + CHUNK_PREFIX_SIZE + bytes.readUInt32BE(offset + 1)));
    }
    return chunks;
}

async function backUpOneNote(partOverrides = FAST_KDF) {
    const device = await openDevice(partOverrides);
    const id = await device.vault.createNote(null, { title: 'Zebra', body: 'zebra stripes' });
    return { device, vault: device.vault, id, bytes: await createBackup(device) };
}

test('a backup contains no plaintext', async () => {
    const { bytes } = await backUpOneNote();
    assert.doesNotMatch(bytes.toString('latin1'), /zebra/i);
});

test('a backup decrypts by the documented format alone', async () => {
    const { bytes } = await backUpOneNote({});
    const header = bytes.subarray(0, HEADER_SIZE);
    assert.equal(header.toString('latin1', 0, 15), 'FOLDAWAY\0\x01\x00\x01\x00\x00\x03');

    const kdfInput = { password: Buffer.from(PASSPHRASE), salt: header.subarray(15) };
    const keyBytes = await crypto.argon2id({ ...kdfInput, memoryKiB: 65536, passes: 3, length: 32 });
    const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt']);
    const iv = Buffer.from('000000000000000000000101', 'hex');
    const ciphertext = splitChunks(bytes)[1].subarray(CHUNK_PREFIX_SIZE);
    const plaintext = await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv, additionalData: header },
        key,
        ciphertext,
    );
    assert.match(Buffer.from(plaintext).toString(), /zebra stripes/);
});

test('backup then restore on a fresh install preserves any library, including locks', async () => {
    const snapshotVault = async (vault, proof) => ({
        locked: await snapshotLibrary(vault),
        unlocked: await snapshotLibrary(createUnlockedView(vault, proof)),
        deleted: await snapshotLibrary(createUnlockedView(vault, proof), vault.recentlyDeleted()),
        passcodes: vault.security.passcodes(),
    });
    const property = fc.asyncProperty(arbitraryLibrary, async (entries) => {
        const source = await buildLibrary(entries, FAST_KDF);
        const target = await openDevice(FAST_KDF);
        await restoreBackup(target, await createBackup(source));
        const actual = await snapshotVault(await target.reopen(), source.proof);
        assert.deepEqual(actual, await snapshotVault(source.vault, source.proof));
    });
    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 20 });
});

test('restore keeps an edit made after the backup', async () => {
    const { device, vault, id, bytes } = await backUpOneNote();
    await saveBody(vault, id, 'edited');
    await restoreBackup(device, bytes);
    assert.deepEqual(await readAllBodies(vault), ['edited']);
});

test('restore keeps the notes of an unrelated library', async () => {
    const { bytes } = await backUpOneNote();
    const target = await openDevice(FAST_KDF);
    await target.vault.createNote(null, { body: 'existing' });
    await restoreBackup(target, bytes);
    assert.deepEqual(await readAllBodies(target.vault), ['existing', 'zebra stripes']);
});

for (const method of ['remove', 'deleteForever']) {
    test(`restore recovers a note after vault.${method}`, async () => {
        const { device, vault, id, bytes } = await backUpOneNote();
        await vault[method]([id]);
        await restoreBackup(device, bytes);
        assert.deepEqual(await readAllBodies(vault), ['zebra stripes']);
    });
}

test('restore keeps a passcode that was changed after the backup', async () => {
    const device = await openDevice(FAST_KDF);
    await setPasscode(device.vault, 'own');
    const bytes = await createBackup(device);
    const expected = [{ id: 'own', hash: 'new hash', salt: 'new salt' }];
    await device.vault.security.savePasscodes(expected);
    await restoreBackup(device, bytes);
    assert.deepEqual(device.vault.security.passcodes(), expected);
});

test("another vault's backup does not turn off the app lock for new devices", async () => {
    const target = await openDevice({ ...FAST_KDF, now: () => Date.UTC(2025, 0) });
    await target.vault.security.setAppLockForNewDevices(true);
    const source = await openDevice({ ...FAST_KDF, now: () => Date.UTC(2026, 0) });
    await source.vault.security.setAppLockForNewDevices(false);
    await restoreBackup(target, await createBackup(source));
    assert.equal(target.vault.security.appLockForNewDevices(), true);
});

test('restore is idempotent', async () => {
    const { bytes } = await backUpOneNote();
    const target = await openDevice(FAST_KDF);
    await restoreBackup(target, bytes);
    await restoreBackup(target, bytes);
    assert.deepEqual(await readAllBodies(target.vault), ['zebra stripes']);
});

test('a short passphrase is rejected', async () => {
    await assert.rejects(createBackup(await openDevice(), 'short'), /at least 10 characters/);
});

test('a wrong passphrase is rejected', async () => {
    const { device, bytes } = await backUpOneNote();
    await assert.rejects(restoreBackup(device, bytes, 'cafe by the harbour'), { code: 'passphrase' });
});

test('a passphrase matches in any Unicode normalization form', async () => {
    const { device, bytes } = await backUpOneNote();
    await assert.doesNotReject(restoreBackup(device, bytes, PASSPHRASE.normalize('NFD')));
});

test('a modified backup is rejected and changes nothing', async (context) => {
    const source = await openDevice(FAST_KDF);
    for (const letter of 'ab') await source.vault.createNote(null, { body: letter.repeat(600_000) });
    const bytes = await createBackup(source);
    const [metadata, first, second, final] = splitChunks(bytes);
    const foreignSecond = splitChunks(await createBackup(source))[2];
    const joinChunks = (...chunks) => Buffer.concat([bytes.subarray(0, HEADER_SIZE), metadata, ...chunks]);
    const replaceByte = (buffer, index, value) => Buffer.from(buffer).fill(value, index, index + 1);

    const cases = [
        ['truncated header', bytes.subarray(0, 20), 'truncated'],
        ['truncated chunk', bytes.subarray(0, -1), 'truncated'],
        ['missing final chunk', joinChunks(first, second), 'truncated'],
        ['forged final flag', joinChunks(replaceByte(first, 0, 1)), 'corrupt'],
        ['reordered chunks', joinChunks(second, first, final), 'corrupt'],
        ['dropped chunk', joinChunks(second, final), 'corrupt'],
        ['appended chunk', joinChunks(first, second, final, final), 'corrupt'],
        ['flipped bit', joinChunks(first, replaceByte(second, 99, second[99] ^ 1), final), 'corrupt'],
        ['chunk from another backup', joinChunks(first, foreignSecond, final), 'corrupt'],
        ['excessive KDF cost', replaceByte(bytes, 10, 0xff), 'corrupt'],
        ['later format version', replaceByte(bytes, 9, 2), 'unsupported_version'],
    ];
    for (const [name, modifiedBytes, code] of cases) {
        await context.test(name, async () => {
            const target = await openDevice(FAST_KDF);
            await assert.rejects(restoreBackup(target, modifiedBytes), { code });
            assert.equal(target.vault.records.count(), 0);
        });
    }
});
