import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSealer } from '../../vault/keys/sealer.js';
import { eraseVault, storedVaultIds } from '../../vault/store/stored_vaults.js';
import { createTurns } from '../../vault/turns.js';
import { createMemoryStorage, createNodeParts } from '../support/node_parts.js';
import { createPhoto, listTitles, openTestVault, readAllBodies, saveBody } from '../support/vaults.js';

// More commits than the log holds, so that the store has both packs and log entries.
const NOTE_COUNT = 52;
const SECRET_WORDS = /quokka|wombat|numbat|bilby/;

const createRange = (length) => Array.from({ length }, (_, index) => index);

async function openPopulatedVault() {
    const device = await openTestVault();
    for (const index of createRange(NOTE_COUNT)) {
        await device.vault.createNote(null, { title: `Note ${index}`, body: `body${index}x` });
    }
    return device;
}

// Puts SECRET_WORDS in a title, an earlier version, a body and a photo.
async function createSecretNote(vault) {
    const id = await vault.createNote(null, { title: 'quokka', body: 'wombat and other animals' });
    await saveBody(vault, id, 'numbat');
    await vault.setPhoto(id, createPhoto('bilby'));
    return id;
}

async function decryptStorage({ parts, keys }) {
    const sealer = createSealer(parts, keys.sealingKey);
    let plaintext = '';
    for (const [key, value] of parts.storage.values) {
        plaintext += Buffer.from((await sealer.open(key.replace(`vault/${keys.id}/`, ''), value)) ?? []);
    }
    return plaintext;
}

async function openVaultWithCorruptNote() {
    const { vault, parts, keys, reopen } = await openTestVault();
    const corruptId = await vault.createNote(null, { title: 'Corrupt' });
    const intactId = await vault.createNote(null, { body: 'intact' });
    parts.storage.values.set(`vault/${keys.id}/record/note/${corruptId}`, 'AAAA');
    const reopened = await reopen();
    await assert.rejects(reopened.readNote(corruptId), { code: 'damaged' });
    return { vault: reopened, corruptId, intactId };
}

test('a relaunch finds every note, across packs and the log', async () => {
    const { vault, reopen } = await openPopulatedVault();
    await vault.importBatch(
        createRange(2100).map((index) => ({ id: vault.newId(), type: 'note', body: `more${index}x` })),
    );
    await vault.createNote(null, { body: 'last of all' });
    await vault.close();

    const reopened = await reopen();
    assert.equal(reopened.children(null).length, NOTE_COUNT + 2101);
    assert.deepEqual(listTitles(reopened), listTitles(vault));
    for (const query of ['body3x', 'more2099x', 'last of']) {
        assert.equal((await reopened.search(query)).results.length, 1, query);
    }
});

async function reopenFromPacks(items) {
    const { vault, reopen } = await openTestVault();
    const ids = await vault.importBatch(items.map((item) => ({ id: vault.newId(), type: 'note', ...item })));
    const entries = ids.map(vault.entry);
    // A purge compacts the log into packs.
    await vault.deleteForever([await vault.createNote(null, { title: 'Purged' })]);
    await vault.close();
    return { vault: await reopen(), ids, entries };
}

test('entries are unchanged by a round trip through row packs', async () => {
    const { vault, ids, entries } = await reopenFromPacks([
        { title: 'Titled', body: 'text', createdAt: 5000.4, editedAt: 1_800_000_000_000, favorite: true },
        { body: 'Untitled\nsecond line', createdAt: -86_400_000, editedAt: 0 },
        { type: 'list', title: 'List', items: [{ text: 'Item', done: true }] },
        { type: 'folder', title: 'Folder', trashed: true },
    ]);
    await Promise.all(ids.map(vault.loadPreview));
    assert.deepEqual(ids.map(vault.entry), entries);
});

test('previews requested together cause one notification', async ({ mock }) => {
    const { vault, ids } = await reopenFromPacks(createRange(3).map(() => ({ title: 'Note', body: 'text' })));
    const listener = mock.fn();
    vault.subscribe(listener);
    await Promise.all(ids.map(vault.loadPreview));
    assert.equal(listener.mock.callCount(), 1);
});

test('a corrupt index value loses no note and no search match', async () => {
    const { vault, parts, keys } = await openPopulatedVault();
    const expectedBodies = [...(await readAllBodies(vault)), 'zz afterwards'];
    const indexKeys = [...parts.storage.values.keys()].filter((key) => !key.includes('/record/'));
    assert.ok(indexKeys.length > 5);

    for (const key of indexKeys) {
        const storage = createMemoryStorage(new Map(parts.storage.values).set(key, 'corrupt'));
        const repaired = await openTestVault({ parts: { ...parts, storage }, keys });
        await repaired.vault.createNote(null, { body: 'zz afterwards' });
        const reopened = await repaired.reopen();
        assert.deepEqual(await readAllBodies(reopened), expectedBodies, key);
        assert.equal((await reopened.search('body')).results.length, NOTE_COUNT, key);
    }
});

test('a corrupt note is reported by title', async () => {
    const { vault } = await openVaultWithCorruptNote();
    assert.deepEqual(
        vault.problems().map(({ title }) => title),
        ['Corrupt'],
    );
});

test('a corrupt note does not block other notes', async () => {
    const { vault, intactId } = await openVaultWithCorruptNote();
    assert.equal((await vault.readNote(intactId)).body, 'intact');
});

test('a corrupt note rejects edits that would overwrite its body', async () => {
    const { vault, corruptId } = await openVaultWithCorruptNote();
    await assert.rejects(vault.setFavorite([corruptId], true), { code: 'damaged' });
});

test('a corrupt note can be deleted', async () => {
    const { vault, corruptId } = await openVaultWithCorruptNote();
    await vault.remove([corruptId]);
    assert.deepEqual(listTitles(vault), ['intact']);
    assert.deepEqual(vault.problems(), []);
});

test('a failed commit changes nothing', async ({ mock }) => {
    const { vault, parts, reopen } = await openTestVault();
    mock.method(parts.storage, 'setMany', () => Promise.reject(new Error('Quota exceeded')), { times: 1 });
    await assert.rejects(vault.createFolder(null, 'Rejected'), { code: 'storage' });
    await vault.createFolder(null, 'Committed');
    assert.deepEqual(listTitles(vault), ['Committed']);
    assert.deepEqual(listTitles(await reopen()), ['Committed']);
});

test('two windows never overwrite each other, even without change notifications', async () => {
    const runExclusive = createTurns(null);
    const windows = {
        exclusive: (name, task) => runExclusive(task),
        announce() {},
        subscribe: () => () => {},
    };
    const { vault: firstWindow, reopen } = await openTestVault({ parts: createNodeParts({ windows }) });
    const secondWindow = await reopen();

    await Promise.all(
        createRange(120).map((index) =>
            (index % 3 ? firstWindow : secondWindow).createNote(null, { body: `${index}` }),
        ),
    );
    await secondWindow.createNote(null, { body: '120' });

    const expected = createRange(121).map(String).sort();
    assert.deepEqual(await readAllBodies(secondWindow), expected);
    assert.deepEqual(await readAllBodies(await reopen()), expected);
});

test('storage holds no plaintext', async () => {
    const { vault, parts } = await openPopulatedVault();
    await createSecretNote(vault);
    for (const [key, value] of parts.storage.values) {
        assert.doesNotMatch(`${key} ${Buffer.from(value, 'base64')}`, SECRET_WORDS);
    }
    for (const bytes of parts.blobs.values.values())
        assert.doesNotMatch(Buffer.from(bytes).toString(), SECRET_WORDS);
});

test('a purged note cannot be recovered from storage even with the vault key', async () => {
    const device = await openPopulatedVault();
    const id = await createSecretNote(device.vault);
    assert.match(await decryptStorage(device), /wombat/);

    await device.vault.deleteForever([id]);
    await device.vault.close();
    assert.doesNotMatch(await decryptStorage(device), SECRET_WORDS);
    assert.equal(device.parts.blobs.values.size, 0);
});

test('erasing one vault leaves another on the same device', async () => {
    const first = await openTestVault();
    const second = await openTestVault({ parts: first.parts });
    for (const { vault } of [first, second]) await vault.createNote(null, { body: 'text' });
    await eraseVault(first.parts, first.keys.id);
    assert.deepEqual(await storedVaultIds(first.parts), [second.keys.id]);
    assert.deepEqual(await readAllBodies(await second.reopen()), ['text']);
});
