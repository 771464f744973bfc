import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressOf, placeAt, withIdsOnly } from '../../navigation/addresses.js';
import { createGo, HOME } from '../../navigation/go.js';
import { navigatorState } from '../../navigation/navigator_state.js';
import { createStore } from '../../session/store.js';
import { openTestVault, setPasscode } from '../support/vaults.js';

const ROUTES = [
    { name: 'Note', path: 'note/:id' },
    { name: 'Transfer', path: 'transfer' },
];

const getUrl = (go) => addressOf(go.getState(), ROUTES);

// Creates `depth` nested folders with one note in the innermost.
async function createNestedLibrary({ depth = 1, paneCount = 1 } = {}) {
    const { vault } = await openTestVault();
    const folderIds = Array.from({ length: depth }, () => vault.newId());
    await vault.importBatch(
        folderIds.map((id, index) => ({ id, type: 'folder', parentId: folderIds[index - 1], title: 'F' })),
    );
    const noteId = await vault.createNote(folderIds.at(-1), { title: 'Deep', body: '' });
    const go = createGo({ store: createStore(HOME), vault, countPanes: () => paneCount });
    return { vault, folderIds, noteId, go };
}

test('a note 10,000 folders deep keeps three screens on the stack', async () => {
    const { vault, go, noteId } = await createNestedLibrary({ depth: 10_000 });
    go.item(noteId);
    const { routes } = navigatorState(go.getState(), vault).routes[0].state;
    const routeNames = routes.map(({ name }) => name);
    assert.deepEqual(routeNames, ['Browse', 'Browse', 'Note']);
});

test('Back closes the note, then visits each parent folder, and stops at the root', async () => {
    const { go, folderIds, noteId } = await createNestedLibrary({ depth: 2 });
    go.item(noteId);
    for (const expectedUrl of [`/folder/${folderIds[1]}`, `/folder/${folderIds[0]}`, '/', '/']) {
        go.back();
        assert.equal(getUrl(go), expectedUrl);
    }
});

test('Back from a note beneath a locked folder skips the folders that the lock hides', async () => {
    const { vault, go, folderIds, noteId } = await createNestedLibrary({ depth: 3 });
    await setPasscode(vault);
    await vault.lock(folderIds[0]);
    go.item(noteId);
    go.back();
    assert.equal(go.getState().folderId, folderIds[0]);
});

test('with one pane, opening a folder closes the note', async () => {
    const { go, noteId } = await createNestedLibrary({ paneCount: 1 });
    go.item(noteId);
    go.folder(null);
    assert.equal(go.getState().itemId, null);
});

test('with two panes, opening a folder keeps the note open', async () => {
    const { go, noteId } = await createNestedLibrary({ paneCount: 2 });
    go.item(noteId);
    go.folder(null);
    assert.equal(go.getState().itemId, noteId);
});

test('a note opened from Search goes back to Search', async () => {
    const { go, noteId } = await createNestedLibrary();
    go.tab('Search');
    go.item(noteId);
    go.back();
    assert.equal(getUrl(go), '/search');
});

test('text params reach neither the URL nor the history entry', async () => {
    const { go } = await createNestedLibrary();
    go.newNote(null, { prefill: { title: 'secret', body: 'secret' } });
    go.page('Transfer', { name: 'secret' });
    const serialized = JSON.stringify([withIdsOnly(go.getState()), getUrl(go)]);
    assert.doesNotMatch(serialized, /secret/);
    assert.match(serialized, new RegExp(go.getState().itemId));
});

test('a valid URL parses to a location that has the same URL', async () => {
    const { vault, folderIds, noteId } = await createNestedLibrary();
    for (const url of [`/note/${noteId}`, `/folder/${folderIds[0]}`, '/favorites', '/transfer']) {
        assert.equal(addressOf(placeAt(url, ROUTES, vault), ROUTES), url);
    }
});

test("a note's URL opens the note's folder beneath it", async () => {
    const { vault, folderIds, noteId } = await createNestedLibrary();
    assert.equal(placeAt(`/note/${noteId}`, ROUTES, vault).folderId, folderIds[0]);
});

test('an invalid URL opens the Library', async () => {
    const { vault } = await createNestedLibrary();
    for (const url of ['/note/%E0%A4%A', '/folder/constructor', '/note', '/a/b/c']) {
        assert.deepEqual(placeAt(url, ROUTES, vault), HOME);
    }
});
