import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listTitles, openTestVault, setPasscode } from '../support/vaults.js';

const DAY_MS = 86_400_000;

// Every call of the clock advances it, so that no two edits share a time.
async function openVaultWithClock() {
    let time = 1000;
    return (await openTestVault({ now: () => (time += 1) })).vault;
}

async function openMixedLibrary() {
    const vault = await openVaultWithClock();
    const oldestNoteId = await vault.createNote(null, { title: 'Week 9' });
    await vault.defaultList();
    await vault.createNote(null, { body: '\nÉclairs\nand cream' });
    await vault.createNote(null, { title: 'week 2' });
    for (const name of ['Zoo', 'attic']) await vault.createFolder(null, name);
    await vault.rename(oldestNoteId, 'Week 10');
    return vault;
}

const EXPECTED_NOTE_ORDERS = {
    edited: ['Week 10', 'week 2', 'Éclairs'],
    created: ['week 2', 'Éclairs', 'Week 10'],
    title: ['Éclairs', 'week 2', 'Week 10'],
};

for (const [sort, expectedNotes] of Object.entries(EXPECTED_NOTE_ORDERS)) {
    test(`sorting by ${sort} lists folders, then the default list, then notes`, async () => {
        const vault = await openMixedLibrary();
        assert.deepEqual(listTitles(vault, null, sort), ['attic', 'Zoo', 'To-do', ...expectedNotes]);
    });
}

test('starring a note does not change its edit time', async () => {
    const vault = await openVaultWithClock();
    const id = await vault.createNote(null, { title: 'Note' });
    const entryBefore = vault.entry(id);
    await vault.setFavorite([id], true);
    assert.deepEqual(vault.entry(id), { ...entryBefore, favorite: true });
});

test('starring a note keeps the identity of the list and of other entries', async () => {
    const vault = await openVaultWithClock();
    const noteId = await vault.createNote(null, { title: 'Note' });
    const folderId = await vault.createFolder(null, 'Folder');
    const childrenBefore = vault.children(null);
    const folderBefore = vault.entry(folderId);
    await vault.setFavorite([noteId], true);
    assert.equal(vault.children(null), childrenBefore);
    assert.equal(vault.entry(folderId), folderBefore);
});

test('favorites include folders and list the newest first', async () => {
    const vault = await openVaultWithClock();
    const noteId = await vault.createNote(null, { title: 'Note' });
    const folderId = await vault.createFolder(null, 'Folder');
    await vault.setFavorite([noteId, folderId], true);
    assert.deepEqual(vault.favorites(), [folderId, noteId]);
});

test('an unstarred note leaves favorites', async () => {
    const vault = await openVaultWithClock();
    const id = await vault.createNote(null, { title: 'Note' });
    await vault.setFavorite([id], true);
    assert.deepEqual(vault.favorites(), [id]);
    await vault.setFavorite([id], false);
    assert.deepEqual(vault.favorites(), []);
});

const INVALID_INPUTS = {
    'a blank folder name': [(vault) => vault.createFolder(null, '  '), /can't be empty/],
    'a 101-character folder name': [(vault) => vault.createFolder(null, 'x'.repeat(101)), /at most 100/],
    'a 201-character title': [(vault) => vault.createNote(null, { title: 'x'.repeat(201) }), /at most 200/],
    'a body over 2 MB of UTF-8': [(vault) => vault.createNote(null, { body: 'é'.repeat(1_048_577) }), /2 MB/],
};

for (const [name, [submit, message]] of Object.entries(INVALID_INPUTS)) {
    test(`${name} is rejected with its reason`, async () => {
        await assert.rejects(submit(await openVaultWithClock()), { message });
    });
}

test('the folder name limit counts code points', async () => {
    const vault = await openVaultWithClock();
    await vault.createFolder(null, '🙂'.repeat(100));
    assert.deepEqual(listTitles(vault), ['🙂'.repeat(100)]);
});

test("a sibling's name in another case is rejected on create and on move", async () => {
    const vault = await openVaultWithClock();
    const parentId = await vault.createFolder(null, 'Straße');
    const childId = await vault.createFolder(parentId, 'straße');
    await assert.rejects(vault.createFolder(null, ' STRASSE '), { code: 'name_taken' });
    await assert.rejects(vault.move([childId], null), { code: 'name_taken' });
});

test('a folder can be renamed to its own name in another case', async () => {
    const vault = await openVaultWithClock();
    await vault.rename(await vault.createFolder(null, 'Straße'), 'STRASSE');
    assert.deepEqual(listTitles(vault), ['STRASSE']);
});

test('a folder cannot move into itself or its descendant', async () => {
    const vault = await openVaultWithClock();
    const parentId = await vault.createFolder(null, 'A');
    const childId = await vault.createFolder(parentId, 'B');
    for (const targetId of [parentId, childId]) {
        await assert.rejects(vault.move([parentId], targetId), {
            message: "Can't move a folder into itself",
        });
    }
});

test('a move can be undone', async () => {
    const vault = await openVaultWithClock();
    const parentId = await vault.createFolder(null, 'A');
    const undoMove = await vault.move([await vault.createFolder(parentId, 'B')], null);
    assert.deepEqual(listTitles(vault), ['A', 'B']);
    await undoMove();
    assert.deepEqual(listTitles(vault, parentId), ['B']);
});

describe('in a tree 10,000 folders deep', async () => {
    const vault = await openVaultWithClock();
    const folderIds = Array.from({ length: 10_000 }, vault.newId);
    await vault.importBatch(
        folderIds.map((id, index) => ({
            id,
            type: 'folder',
            title: `${index}`,
            parentId: folderIds[index - 1],
        })),
    );
    const noteId = await vault.createNote(folderIds.at(-1), { title: 'Deep' });

    test('the path lists every ancestor', () => {
        assert.equal(vault.path(noteId).length, 10_000);
    });

    test('counts cover every descendant', () => {
        assert.deepEqual(vault.countWithin([folderIds[0]]), { folders: 9999, notes: 1, lists: 0 });
    });

    test('the top folder cannot move into the deepest', async () => {
        await assert.rejects(vault.move([folderIds[0]], folderIds.at(-1)), { code: 'into_itself' });
    });

    test('a lock on the top folder reaches the deepest note', async () => {
        await setPasscode(vault);
        await vault.lock(folderIds[0]);
        assert.equal(vault.entry(noteId).isLocked, true);
    });
});

test('restoring a folder restores only what was deleted along with it', async () => {
    const vault = await openVaultWithClock();
    const folderId = await vault.createFolder(null, 'Trips');
    const noteId = await vault.createNote(folderId, { title: 'Deleted earlier' });
    const listId = await vault.createList(folderId, 'Packing');
    await vault.addItems(listId, ['Socks']);
    await vault.remove([noteId]);
    await vault.remove([folderId]);

    await vault.restore([folderId]);
    assert.deepEqual(listTitles(vault, folderId), ['Packing']);
    assert.equal(vault.items(listId)[0].text, 'Socks');
    assert.deepEqual(vault.recentlyDeleted(), [noteId]);
});

test('a note restored after its folder was purged gets a placeholder folder', async () => {
    const vault = await openVaultWithClock();
    const folderId = await vault.createFolder(null, 'Trips');
    const noteId = await vault.createNote(folderId, { title: 'Rome' });
    await vault.remove([noteId]);
    await vault.remove([folderId]);
    await vault.deleteForever([folderId]);

    await vault.restore([noteId]);
    assert.deepEqual(listTitles(vault), ['Recovered folder']);
    assert.deepEqual(listTitles(vault, folderId), ['Rome']);
});

test('a device with no server purges after 30 days on its own clock', async () => {
    let day = 1;
    const { vault } = await openTestVault({ now: () => day * DAY_MS });
    await vault.remove([await vault.createNote(null, { title: 'Old' })]);
    day = 30;
    await vault.purgeExpired();
    assert.equal(vault.recentlyDeleted().length, 1);
    day = 31;
    await vault.purgeExpired();
    assert.equal(vault.isEmpty(), true);
});
