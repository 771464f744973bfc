import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import {
    createPhoto,
    listTitles,
    openDevices,
    openDevicesWithNote,
    openDraft,
    openTestVault,
    saveBody,
    setPasscode,
} from '../support/vaults.js';

const READERS_BY_ID = `entry children subfolders path items conflictCopies titleOf readNote readPhoto
    versions loadPreview`.split(/\s+/);
const READERS_BY_ID_LIST = ['countWithin', 'lockedWithin'];
const READERS_WITHOUT_ARGUMENTS = [
    'favorites',
    'newest',
    'recentlyDeleted',
    'problems',
    'strandedDrafts',
    'warmSearch',
];
const READERS_WITH_OWN_CALLS = ['describeMatch', 'openDraft', 'search', 'withOwnLocks'];
const MEMBERS_RETURNING_NO_TEXT = `id version subscribe close newId isEmpty hasLists hasOpenLocks hasUnsaved
    holdUnsaved flushDrafts createFolder createNote createList defaultList addItems editItem setDone moveItem
    quickAdd rename move setFavorite remove restore deleteForever purgeExpired setPhoto removePhoto
    restoreVersion settleConflict lock removeLock unlock relock security importIds importBatch`.split(/\s+/);
// Backup and sync copy whole records, locks included.
const MEMBERS_PRESERVING_LOCKS = ['records', 'replica'];

// Puts the word "secret" in a first line, a version, a photo, to-do items and a second note.
async function createSecretItems(vault, folderId) {
    const noteId = await vault.createNote(folderId, { body: 'secret first line, long enough for a version' });
    await saveBody(vault, noteId, 'secret');
    await vault.setPhoto(noteId, createPhoto('secret'));
    const listId = await vault.createList(folderId, 'List');
    const itemIds = await vault.addItems(listId, ['secret item', 'secret deleted item']);
    const deletedId = await vault.createNote(folderId, { body: 'secret deleted note' });
    await vault.setFavorite([noteId, listId], true);
    return { noteId, listId, itemIds, deletedId };
}

// Outer › Private (locked) › Inner holds `inherited`; the root holds `direct`, each with its own lock.
async function openUnlockedVault() {
    const { vault } = await openTestVault();
    const proof = await setPasscode(vault);
    const outerId = await vault.createFolder(null, 'Outer');
    const privateId = await vault.createFolder(outerId, 'Private');
    const innerId = await vault.createFolder(privateId, 'Inner');
    const inherited = await createSecretItems(vault, innerId);
    const direct = await createSecretItems(vault, null);
    const lockedIds = [privateId, direct.noteId, direct.listId, direct.deletedId];
    for (const id of lockedIds) await vault.lock(id);
    vault.unlock(lockedIds, proof);
    await vault.remove([inherited.deletedId, direct.deletedId, inherited.itemIds[1], direct.itemIds[1]]);
    const allIds = [
        outerId,
        privateId,
        innerId,
        ...Object.values(inherited),
        ...Object.values(direct),
    ].flat();
    return { vault, outerId, privateId, innerId, inherited, allIds };
}

async function openLockedVault() {
    const setup = await openUnlockedVault();
    await setup.vault.relock();
    return setup;
}

// Calls every reader for every id, and returns all results and error messages as one string.
async function dumpReadableText(vault, ids) {
    const calls = READERS_WITHOUT_ARGUMENTS.map((name) => () => vault[name]());
    for (const id of ids) {
        calls.push(
            ...READERS_BY_ID.map((name) => () => vault[name](id)),
            ...READERS_BY_ID_LIST.map((name) => () => vault[name]([id])),
            () => vault.describeMatch(id, 'secret'),
            async () => (await openDraft(vault, id)).getState(),
            async () => Buffer.from((await vault.readPhoto(id)).bytes).toString(),
        );
    }
    const outcomes = await Promise.allSettled(calls.map(async (call) => call()));
    const values = outcomes.map(({ value, reason }) => value ?? reason?.message);
    return inspect(values, { depth: null, maxArrayLength: null });
}

test('no reader returns locked text', async () => {
    const { vault, allIds } = await openUnlockedVault();
    assert.match(await dumpReadableText(vault, allIds), /secret first line/);
    await vault.relock();
    assert.doesNotMatch(await dumpReadableText(vault, allIds), /secret/);
});

test('every member of the vault is classified, so a new reader cannot skip the lock test', async () => {
    const { vault } = await openTestVault();
    const expected = [
        ...READERS_BY_ID,
        ...READERS_BY_ID_LIST,
        ...READERS_WITHOUT_ARGUMENTS,
        ...READERS_WITH_OWN_CALLS,
        ...MEMBERS_RETURNING_NO_TEXT,
        ...MEMBERS_PRESERVING_LOCKS,
    ];
    assert.deepEqual(Object.keys(vault).sort(), expected.sort());
});

test('search stops matching text once its lock returns', async () => {
    const { vault } = await openUnlockedVault();
    assert.equal((await vault.search('secret')).results.length, 4);
    await vault.relock();
    assert.deepEqual((await vault.search('secret')).results, []);
});

test('a library with its own locks does not inherit what the app has unlocked', async () => {
    const { vault } = await openUnlockedVault();
    assert.deepEqual((await vault.withOwnLocks().search('secret')).results, []);
});

test('a locked item is found by its title', async () => {
    const { vault, innerId } = await openLockedVault();
    assert.deepEqual((await vault.search('inner')).results, [{ id: innerId, inTitle: true }]);
});

test('the path of a locked item stops at the locked folder', async () => {
    const { vault, inherited } = await openLockedVault();
    assert.deepEqual(
        vault.path(inherited.noteId).map((entry) => entry.title),
        ['Outer', 'Private'],
    );
});

test('counts exclude the contents of a locked folder', async () => {
    const { vault, outerId, privateId } = await openLockedVault();
    assert.equal(vault.entry(privateId).count, undefined);
    assert.deepEqual(vault.countWithin([outerId]), { folders: 1, notes: 0, lists: 0 });
});

const LOCKED_MUTATIONS = {
    'moving a note out': ({ vault, inherited }) => vault.move([inherited.noteId], null),
    'renaming a note': ({ vault, inherited }) => vault.rename(inherited.noteId, 'Other'),
    'removing the lock': ({ vault, privateId }) => vault.removeLock(privateId),
    'replacing the lock': ({ vault, privateId }) => vault.lock(privateId, 'another passcode'),
    'deleting the parent folder': ({ vault, outerId }) => vault.remove([outerId]),
    'purging the parent folder': ({ vault, outerId }) => vault.deleteForever([outerId]),
    'purging a deleted note': ({ vault, inherited }) => vault.deleteForever([inherited.deletedId]),
    'restoring a deleted note': ({ vault, inherited }) => vault.restore([inherited.deletedId]),
    'removing a photo': ({ vault, inherited }) => vault.removePhoto(inherited.noteId),
    'ticking a to-do': ({ vault, inherited }) => vault.setDone(inherited.itemIds, true),
};

for (const [name, mutate] of Object.entries(LOCKED_MUTATIONS)) {
    test(`a locked folder rejects ${name}`, async () => {
        await assert.rejects(mutate(await openLockedVault()), { code: 'locked' });
    });
}

test('moving items out of a locked folder releases their text and history', async () => {
    const { vault, innerId } = await openUnlockedVault();
    const { noteId, listId } = await createSecretItems(vault, innerId);
    await vault.move([noteId, listId], null);
    await vault.relock();
    assert.equal(vault.entry(noteId).isProtected, false);
    assert.equal(vault.entry(listId).isProtected, false);
    assert.equal((await vault.versions(noteId)).length, 1);
});

test('removing a lock releases a deleted note without restoring it', async () => {
    const { vault, privateId, innerId } = await openUnlockedVault();
    const { deletedId } = await createSecretItems(vault, innerId);
    await vault.remove([deletedId]);
    await vault.removeLock(privateId);
    await vault.relock();
    assert.equal(vault.entry(deletedId).isProtected, false);
    assert.equal(vault.entry(deletedId).deleted, true);
});

async function moveOutConcurrentlyWithLock() {
    const { devices, syncAll } = await openDevices();
    const [local, remote] = devices.map(({ vault }) => vault);
    const folderId = await local.createFolder(null, 'Private');
    const noteId = await local.createNote(folderId, { title: 'Diary' });
    await syncAll();
    const proof = await setPasscode(local);
    await local.lock(folderId);
    local.unlock([folderId], proof);
    await saveBody(local, noteId, 'secret');
    await remote.move([noteId], null);
    await syncAll();
    return { vault: remote, noteId, proof };
}

test('text written in a locked folder stays locked when another device concurrently moves it out', async () => {
    const { vault, noteId } = await moveOutConcurrentlyWithLock();
    assert.deepEqual(listTitles(vault), ['Private', 'Diary']);
    await assert.rejects(vault.readNote(noteId), { code: 'locked' });
});

test('a lock that text carried out of its folder can be removed with the passcode', async () => {
    const { vault, noteId, proof } = await moveOutConcurrentlyWithLock();
    vault.unlock([noteId], proof);
    assert.equal(vault.entry(noteId).hasLock, true);
    await vault.removeLock(noteId);
    assert.equal(vault.entry(noteId).isProtected, false);
});

test("of two passcodes set concurrently, neither opens the other's text", async () => {
    const { devices, syncAll } = await openDevices();
    const proofs = [];
    const noteIds = [];
    for (const [index, { vault }] of devices.entries()) {
        proofs.push(await setPasscode(vault, `passcode ${index}`));
        noteIds.push(await vault.createNote(null, { body: 'x' }));
        await vault.lock(noteIds[index]);
    }
    await syncAll();
    const { vault } = devices[0];
    assert.equal(vault.unlock([noteIds[0]], proofs[0]), true);
    assert.equal(vault.unlock([noteIds[1]], proofs[0]), false);
    assert.equal(vault.unlock([noteIds[1]], proofs[1]), true);
});

async function openVaultWithConflict() {
    const { local, remote, id, syncAll } = await openDevicesWithNote();
    await saveBody(local, id, 'local secret');
    await saveBody(remote, id, 'remote secret');
    await syncAll();
    await setPasscode(local);
    return { vault: local, noteId: id, copyId: local.conflictCopies(id)[0] };
}

test('locking a note also locks its conflict copy', async () => {
    const { vault, noteId, copyId } = await openVaultWithConflict();
    await vault.lock(noteId);
    await assert.rejects(vault.readNote(copyId), { code: 'locked' });
});

test('moving a note into a locked folder also moves its conflict copy', async () => {
    const { vault, noteId, copyId } = await openVaultWithConflict();
    const folderId = await vault.createFolder(null, 'Private');
    await vault.lock(folderId);
    await vault.move([noteId], folderId);
    await assert.rejects(vault.readNote(copyId), { code: 'locked' });
});
