import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    listTitles,
    openDevicesWithNote,
    openDraft,
    openTestVault,
    readAllBodies,
    saveBody,
    setPasscode,
} from '../support/vaults.js';
import { waitUntil } from '../support/wait_until.js';

const openNewDraft = (vault) => vault.openDraft(vault.newId(), { isNew: true });
const waitUntilSaved = (draft) => waitUntil(() => draft.getState().save === 'saved');

async function openDraftOnFullStorage(mock) {
    mock.timers.enable({ apis: ['setTimeout'] });
    const { vault, parts } = await openTestVault();
    const draft = openNewDraft(vault);
    const setMany = mock.method(parts.storage, 'setMany', () => Promise.reject(new Error('Quota exceeded')));
    draft.edit({ body: 'unsaved text' });
    return { vault, draft, freeStorage: () => setMany.mock.restore() };
}

test('text is saved 1 s after typing stops', async ({ mock }) => {
    mock.timers.enable({ apis: ['setTimeout'] });
    const { vault, reopen } = await openTestVault();
    const draft = openNewDraft(vault);
    draft.edit({ body: 'x' });
    mock.timers.tick(1000);
    await waitUntilSaved(draft);
    assert.deepEqual(await readAllBodies(await reopen()), ['x']);
});

test('text is saved within 2 s while typing never stops', async ({ mock }) => {
    mock.timers.enable({ apis: ['setTimeout'] });
    const { vault, reopen } = await openTestVault();
    const draft = openNewDraft(vault);
    for (let length = 1; length <= 19; length++) {
        draft.edit({ body: 'x'.repeat(length) });
        mock.timers.tick(100);
    }
    await waitUntilSaved(draft);
    assert.deepEqual(await readAllBodies(await reopen()), ['x'.repeat(19)]);
});

test('switching notes before the autosave puts each text in its own note', async () => {
    const { vault } = await openTestVault();
    const firstId = await vault.createNote(null, { body: 'one' });
    const secondId = await vault.createNote(null, { body: 'two' });
    const firstDraft = await openDraft(vault, firstId);
    const secondDraft = await openDraft(vault, secondId);

    firstDraft.edit({ body: 'one more' });
    const firstClosed = firstDraft.close();
    secondDraft.edit({ body: 'two more' });
    await Promise.all([firstClosed, secondDraft.close()]);

    assert.equal((await vault.readNote(firstId)).body, 'one more');
    assert.equal((await vault.readNote(secondId)).body, 'two more');
});

test('text typed during a commit is saved by the next commit', async ({ mock }) => {
    const { vault, parts } = await openTestVault();
    const draft = openNewDraft(vault);
    const { setMany } = parts.storage;
    function typeDuringWrite(entries) {
        draft.edit({ body: 'ab' });
        return setMany(entries);
    }
    mock.method(parts.storage, 'setMany', typeDuringWrite, { times: 1 });

    draft.edit({ body: 'a' });
    await draft.flush();
    assert.equal(draft.getState().save, 'unsaved');
    await draft.close();
    assert.deepEqual(await readAllBodies(vault), ['ab']);
});

test('opening and closing a note writes nothing', async () => {
    const { vault, parts } = await openTestVault();
    const id = await vault.createNote(null, { body: 'original' });
    const storageBefore = new Map(parts.storage.values);
    await (await openDraft(vault, id)).close();
    assert.deepEqual(parts.storage.values, storageBefore);
});

test('a draft cannot save over a body that has not loaded', async () => {
    const { vault } = await openTestVault();
    const draft = vault.openDraft(await vault.createNote(null, { body: 'original' }));
    assert.equal(draft.getState().status, 'loading');
    draft.edit({ body: '' });
    await draft.close();
    assert.deepEqual(await readAllBodies(vault), ['original']);
});

test('a new note that holds only whitespace is never stored', async () => {
    const { vault, parts } = await openTestVault();
    const draft = openNewDraft(vault);
    draft.edit({ body: ' \n' });
    await draft.close();
    assert.equal(parts.storage.values.size, 0);
});

test('a new note that is saved and then emptied is removed on close', async () => {
    const { vault } = await openTestVault();
    const draft = openNewDraft(vault);
    draft.edit({ body: 'temporary' });
    await draft.flush();
    draft.edit({ body: '' });
    await draft.close();
    assert.equal(vault.isEmpty(), true);
});

test('a long text that is cleared from a new note can be recovered from Recently deleted', async () => {
    const { vault } = await openTestVault();
    const expected = 'A long first draft. '.repeat(20);
    const draft = openNewDraft(vault);
    draft.edit({ body: expected });
    await draft.flush();
    draft.edit({ body: '' });
    await draft.close();
    const [version] = await vault.versions(vault.recentlyDeleted()[0]);
    assert.equal(version.body, expected);
});

test('a clean draft follows a remote edit', async () => {
    const { local, remote, id, syncAll } = await openDevicesWithNote();
    const draft = await openDraft(local, id);
    await saveBody(remote, id, 'second');
    await syncAll();
    await draft.flush();
    assert.equal(draft.getState().body, 'second');
});

test('unsaved text and a remote edit are both kept', async () => {
    const { local, remote, id, syncAll } = await openDevicesWithNote();
    const draft = await openDraft(local, id);
    await saveBody(remote, id, 'remote');
    draft.edit({ body: 'local' });
    await syncAll();
    assert.equal(draft.getState().body, 'local');

    await draft.close();
    await syncAll();
    assert.deepEqual(await readAllBodies(remote), ['local', 'remote']);
    assert.deepEqual(listTitles(remote).sort(), ['Plan', 'Plan (conflict)']);
});

test('unsaved text survives a remote purge of its note', async () => {
    const { local, remote, id, syncAll } = await openDevicesWithNote();
    const draft = await openDraft(local, id);
    draft.edit({ body: 'still typing' });
    await remote.deleteForever([id]);
    await syncAll();
    await draft.close();
    await syncAll();
    assert.deepEqual(await remote.readNote(id), { title: 'Plan', body: 'still typing' });
});

test('on full storage the draft keeps its text and reports the failed save', async ({ mock }) => {
    const { draft } = await openDraftOnFullStorage(mock);
    assert.equal(await draft.flush(), false);
    assert.equal(draft.getState().body, 'unsaved text');
    assert.equal(draft.getState().save, 'failed');
});

test('a draft closed on full storage is saved once storage is freed', async ({ mock }) => {
    const { vault, draft, freeStorage } = await openDraftOnFullStorage(mock);
    await draft.close();
    assert.match(vault.strandedDrafts()[0].error, /storage is full/);
    freeStorage();
    mock.timers.tick(5000);
    await waitUntil(() => vault.strandedDrafts().length === 0);
    assert.deepEqual(await readAllBodies(vault), ['unsaved text']);
});

test('a title past the limit does not block saving the body', async () => {
    const { vault } = await openTestVault();
    const draft = openNewDraft(vault);
    draft.edit({ title: 'x'.repeat(201), body: 'valid' });
    await draft.flush();
    assert.match(draft.getState().error, /at most 200/);
    assert.equal(draft.getState().title.length, 201);
    assert.deepEqual(await readAllBodies(vault), ['valid']);
});

test('relocking saves the draft and hides its text', async () => {
    const { vault } = await openTestVault();
    const proof = await setPasscode(vault);
    const id = await vault.createNote(null, { body: 'first' });
    await vault.lock(id);
    vault.unlock([id], proof);
    const draft = await openDraft(vault, id);
    draft.edit({ body: 'secret' });

    await vault.relock();
    assert.equal(draft.getState().status, 'locked');
    assert.equal(draft.getState().body, '');
    vault.unlock([id], proof);
    assert.deepEqual(await readAllBodies(vault), ['secret']);
});
