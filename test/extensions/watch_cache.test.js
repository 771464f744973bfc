import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serializeMessage } from '../../extensions/watch/messages.js';
import { buildNote, dumpWatchStorage, getRowTexts, ROOT, startPhone, waitUntil } from './support/phone.js';

const getRequestedIds = (mock) => mock.calls.flatMap((call) => call.arguments[0].ids ?? []);

function importNotes(vault, noteCount) {
    const notes = Array.from({ length: noteCount }, (_, index) =>
        buildNote(vault, { title: `東京 ${index}`, body: `Text ${index}` }),
    );
    return vault.importBatch(notes);
}

test('a note 300 folders deep is readable while the phone is unreachable', async (t) => {
    const { vault, connectivity, watch } = await startPhone(t);
    const folders = [];
    for (let depth = 0; depth < 300; depth++) {
        folders.push({
            id: vault.newId(),
            type: 'folder',
            parentId: folders.at(-1)?.id ?? null,
            title: `Level ${depth}`,
        });
    }
    await vault.importBatch([
        ...folders,
        buildNote(vault, { parentId: folders.at(-1).id, title: 'Deep', body: 'At the bottom' }),
    ]);
    await watch.refreshCache();
    connectivity.setReachable(false);

    let page = await watch.loadPage(ROOT);
    while (page.type === 'folder') page = await watch.loadPage(page.rows[0]);
    assert.deepEqual(getRowTexts(page), ['At the bottom']);
});

// The stand-in transport throws on any message above WatchConnectivity's size limit.
test('10,000 notes in one folder are cached within the message size limit', async (t) => {
    const { vault, watch } = await startPhone(t);
    await importNotes(vault, 10_000);
    await watch.refreshCache();
    assert.equal(watch.listCachedPages().length, 10_001);
});

test('a note that spans several messages arrives unchanged', async (t) => {
    const { vault, watch } = await startPhone(t);
    const body = `${'😀'.repeat(40_001)}\n\n${'\u0001"'.repeat(30_000)} ${'كِتاب '.repeat(20_000)}`;
    const id = await vault.createNote(null, { title: 'Long', body });
    const page = await watch.loadPage({ id });
    assert.ok(getRowTexts(page).join('') === body, 'the concatenated rows differ from the note body');
});

test('a refresh after one edit fetches only that note and its folder', async (t) => {
    const { vault, transport, watch } = await startPhone(t);
    const [noteId] = await importNotes(vault, 20);
    await watch.refreshCache();
    const draft = vault.openDraft(noteId, {});
    await waitUntil(draft, ({ status }) => status === 'ready');
    draft.edit({ body: 'Edited' });
    await draft.close();

    const { mock } = t.mock.method(transport, 'sendRequest');
    await watch.refreshCache();
    assert.deepEqual(getRequestedIds(mock), [ROOT.id, noteId]);
    assert.deepEqual(getRowTexts(await watch.loadPage({ id: noteId })), ['Edited']);
});

test('an interrupted refresh resumes without fetching cached pages again', async (t) => {
    const { vault, transport, watch } = await startPhone(t);
    await importNotes(vault, 250);
    const { mock } = t.mock.method(transport, 'sendRequest');
    // Calls 0 to 2 fetch the status, the root folder and the first 100 notes.
    mock.mockImplementationOnce(() => Promise.reject(new Error('The phone is unreachable')), 3);
    await assert.rejects(watch.refreshCache());
    mock.resetCalls();
    await watch.refreshCache();
    assert.equal(getRequestedIds(mock).length, 150);
});

test('a refresh picks up a ticked item in a nested list', async (t) => {
    const { vault, watch } = await startPhone(t);
    const kitchenId = await vault.createFolder(await vault.createFolder(null, 'Home'), 'Kitchen');
    const listId = await vault.createList(kitchenId, 'Shop');
    const itemIds = await vault.addItems(listId, ['Milk']);
    await watch.refreshCache();
    await vault.setDone(itemIds, true);
    await watch.refreshCache();
    assert.equal((await watch.loadPage({ id: listId })).rows[0].done, true);
});

test('a refresh picks up a moved note', async (t) => {
    const { vault, watch } = await startPhone(t);
    const folderId = await vault.createFolder(null, 'Home');
    const noteId = await vault.createNote(null, { title: 'Moved' });
    await watch.refreshCache();
    await vault.move([noteId], folderId);
    await watch.refreshCache();
    assert.deepEqual(getRowTexts(await watch.loadPage(ROOT)), ['Home']);
    assert.deepEqual(getRowTexts(await watch.loadPage({ id: folderId })), ['Moved']);
});

test('a refresh removes a deleted note from the cache', async (t) => {
    const { vault, watch } = await startPhone(t);
    const noteId = await vault.createNote(null, { title: 'Deleted' });
    await watch.refreshCache();
    await vault.remove([noteId]);
    await watch.refreshCache();
    assert.doesNotMatch(dumpWatchStorage(watch), /Deleted/);
});

test('the phone sends one context update between two refreshes, for any number of saves', async (t) => {
    const phone = await startPhone(t);
    await phone.enterBackground();
    const { mock } = t.mock.method(phone.connectivity.phoneEndpoint, 'updateContext');
    for (const expectedCount of [1, 2]) {
        await phone.watch.refreshCache();
        for (const title of ['A', 'B', 'C']) await phone.vault.createNote(null, { title });
        await phone.enterBackground();
        assert.equal(mock.callCount(), expectedCount);
    }
});

test('a request that arrives during the launch is answered once the vault is open', async (t) => {
    const phone = await startPhone(t);
    await phone.vault.createNote(null, { title: 'Groceries' });
    await phone.terminateApp();
    const [, page] = await Promise.all([phone.launchApp(), phone.watch.loadPage(ROOT)]);
    assert.deepEqual(getRowTexts(page), ['Groceries']);
});

test('a malformed request gets the status "invalid"', async (t) => {
    const { transport } = await startPhone(t);
    const requests = [
        null,
        7,
        { type: 'toString' },
        { type: 'read' },
        { type: 'read', ids: ['root'], offset: -1 },
        { type: 'add', id: 'x', kind: 'note', text: 'a' },
    ];
    for (const request of requests)
        assert.deepEqual(await transport.sendRequest(request), { status: 'invalid' });
});

test('serializeMessage replaces a lone surrogate', () => {
    assert.equal(serializeMessage({ text: 'a\uD83D 😀' }), '{"text":"a\uFFFD 😀"}');
});
