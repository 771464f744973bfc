import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_LIST_ID } from '../../vault/records/ids.js';
import { createPhoto, openTestVault, setPasscode } from '../support/vaults.js';

// One clock for every vault, so that a later call always has the later stamp.
let time = Date.UTC(2026, 0);
const now = () => (time += 1000);

async function openVaultWithTodo(passcodeId) {
    const { vault } = await openTestVault({ now });
    const proof = await setPasscode(vault, passcodeId);
    await vault.quickAdd({ kind: 'todo', text: `Text of ${passcodeId}` });
    return { vault, proof };
}

async function moveIntoLockedFolder(vault, id) {
    const folderId = await vault.createFolder(null, 'Private');
    await vault.move([id], folderId);
    await vault.lock(folderId);
}

async function removeLock({ vault, proof }, id) {
    vault.unlock([id], proof);
    await vault.removeLock(id);
    await vault.relock();
}

// Writes the default list's `lock` and `parent` fields, and leaves the list unlocked.
async function openVaultWithUnlockedTodo() {
    const device = await openVaultWithTodo('other');
    await device.vault.lock(DEFAULT_LIST_ID);
    await removeLock(device, DEFAULT_LIST_ID);
    await device.vault.move([DEFAULT_LIST_ID], await device.vault.createFolder(null, 'Public'));
    return device.vault;
}

const LOCK_METHODS = {
    'its own lock': (vault, id) => vault.lock(id),
    "its folder's lock": moveIntoLockedFolder,
};

for (const [lockName, addLock] of Object.entries(LOCK_METHODS)) {
    test(`the default list keeps ${lockName} when another vault is copied in`, async () => {
        const { vault } = await openVaultWithTodo('own');
        await addLock(vault, DEFAULT_LIST_ID);
        const source = await openVaultWithUnlockedTodo();
        await source.records.copyInto(vault);
        assert.equal(vault.entry(DEFAULT_LIST_ID).isLocked, true);
    });

    test(`the default list keeps ${lockName} when it is copied into another vault`, async () => {
        const { vault } = await openVaultWithTodo('own');
        await addLock(vault, DEFAULT_LIST_ID);
        const target = await openVaultWithUnlockedTodo();
        await vault.records.copyInto(target);
        assert.equal(target.entry(DEFAULT_LIST_ID).isLocked, true);
    });
}

test("another vault's passcode does not open the locked default list", async () => {
    const own = await openVaultWithTodo('own');
    const other = await openVaultWithTodo('other');
    await own.vault.lock(DEFAULT_LIST_ID);
    await other.vault.lock(DEFAULT_LIST_ID);
    await other.vault.records.copyInto(own.vault);
    assert.equal(own.vault.unlock([DEFAULT_LIST_ID], other.proof), false);
});

test('an older copy of the default list does not bring back a removed lock', async () => {
    const device = await openVaultWithTodo('own');
    const { vault: olderCopy } = await openTestVault({ now });
    await device.vault.lock(DEFAULT_LIST_ID);
    await device.vault.records.copyInto(olderCopy);
    await removeLock(device, DEFAULT_LIST_ID);
    await olderCopy.records.copyInto(device.vault);
    assert.equal(device.vault.entry(DEFAULT_LIST_ID).isLocked, false);
});

async function readAllRecords(vault) {
    const records = [];
    for await (const batch of vault.records.readAll()) records.push(...batch);
    return records;
}

for (const [lockName, addLock] of Object.entries(LOCK_METHODS)) {
    test(`a purged note is restored locked from a backup that predates ${lockName}`, async () => {
        const device = await openVaultWithTodo('own');
        const { vault, proof } = device;
        const noteId = await vault.createNote(null, { body: 'secret' });
        // The backup then holds an explicit `lock: null`.
        await vault.lock(noteId);
        await removeLock(device, noteId);
        const backup = await readAllRecords(vault);

        await addLock(vault, noteId);
        vault.unlock([noteId], proof);
        await vault.deleteForever([noteId]);
        await vault.relock();
        await vault.records.absorb(backup, { revive: true });
        await assert.rejects(vault.readNote(noteId), { code: 'locked' });
    });
}

async function backUpNoteWithPhoto() {
    const { vault, parts } = await openTestVault({ now });
    const noteId = await vault.createNote(null, { body: 'text' });
    await vault.setPhoto(noteId, createPhoto('photo'));
    return { vault, parts, noteId, backup: await readAllRecords(vault) };
}

test('a restore brings back the photo of a purged note', async () => {
    const { vault, noteId, backup } = await backUpNoteWithPhoto();
    await vault.deleteForever([noteId]);
    await vault.records.absorb(backup, { revive: true });
    assert.equal(Buffer.from((await vault.readPhoto(noteId)).bytes).toString(), 'photo');
});

test('a restore stores no bytes for a photo that was since removed from its note', async () => {
    const { vault, parts, noteId, backup } = await backUpNoteWithPhoto();
    await vault.removePhoto(noteId);
    await vault.records.absorb(backup, { revive: true });
    assert.deepEqual(await parts.blobs.list(), []);
});
