import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listTitles, openDevices, openTestVault, setPasscode } from '../support/vaults.js';

const listItemTexts = (vault, listId) => vault.items(listId).map((item) => item.text);

async function openDevicesWithList(texts) {
    const { devices, syncAll } = await openDevices();
    const [local, remote] = devices.map(({ vault }) => vault);
    const listId = await local.createList(null, 'Packing');
    const itemIds = await local.addItems(listId, texts);
    await syncAll();
    return { local, remote, listId, itemIds, syncAll };
}

test('reordering writes only the moved item', async () => {
    const { local, remote, listId, itemIds, syncAll } = await openDevicesWithList(['a', 'b', 'c']);
    await local.moveItem(itemIds[2], itemIds[0]);
    assert.equal(local.replica.unsentCount(), 1);
    await syncAll();
    assert.deepEqual(listItemTexts(remote, listId), ['c', 'a', 'b']);
});

test('an item can move between two items that have the same position', async () => {
    const { local, remote, listId, itemIds, syncAll } = await openDevicesWithList(['moved']);
    await local.addItems(listId, ['local']);
    await remote.addItems(listId, ['remote']);
    await syncAll();
    const [, first, second] = local.items(listId);
    await local.moveItem(itemIds[0], second.id);
    assert.deepEqual(listItemTexts(local, listId), [first.text, 'moved', second.text]);
});

test('a to-do edited on two devices keeps both texts', async () => {
    const { local, remote, listId, itemIds, syncAll } = await openDevicesWithList(['Milk']);
    await local.editItem(itemIds[0], 'Oat milk');
    await remote.editItem(itemIds[0], 'Two pints');
    await syncAll();
    assert.deepEqual(listItemTexts(local, listId).sort(), ['Oat milk', 'Two pints']);
});

test('default lists created on two devices merge into one without undoing a rename', async () => {
    const { devices, syncAll } = await openDevices();
    const [local, remote] = devices.map(({ vault }) => vault);
    await local.quickAdd({ kind: 'todo', text: 'local' });
    await local.rename(await local.defaultList(), 'Errands');
    await remote.quickAdd({ kind: 'todo', text: 'remote' });
    await syncAll();
    assert.deepEqual(listTitles(remote), ['Errands']);
    assert.deepEqual(listItemTexts(remote, await remote.defaultList()).sort(), ['local', 'remote']);
});

for (const method of ['remove', 'deleteForever']) {
    test(`quick add restores the default list after ${method}`, async () => {
        const { vault } = await openTestVault();
        await vault.quickAdd({ kind: 'todo', text: 'old' });
        await vault[method]([await vault.defaultList()]);
        await vault.quickAdd({ kind: 'todo', text: 'new' });
        assert.deepEqual(listTitles(vault), ['To-do']);
        assert.deepEqual(listItemTexts(vault, await vault.defaultList()), ['new']);
    });
}

test('quick add writes to a locked list without revealing it', async () => {
    const { vault } = await openTestVault();
    const proof = await setPasscode(vault);
    const listId = await vault.defaultList();
    await vault.lock(listId);
    await vault.quickAdd({ kind: 'todo', text: 'Buy milk' });
    assert.deepEqual(listItemTexts(vault, listId), []);
    vault.unlock([listId], proof);
    assert.deepEqual(listItemTexts(vault, listId), ['Buy milk']);
});

test('quick add is idempotent for one id', async () => {
    const { vault } = await openTestVault();
    const request = { id: vault.newId(), kind: 'todo', text: 'Buy milk' };
    await Promise.all([vault.quickAdd(request), vault.quickAdd(request)]);
    assert.deepEqual(listItemTexts(vault, await vault.defaultList()), ['Buy milk']);
});

test('quick add saves text past the to-do limit as a note', async () => {
    const { vault } = await openTestVault();
    const text = 'x'.repeat(501);
    const id = await vault.quickAdd({ kind: 'todo', text });
    assert.equal((await vault.readNote(id)).body, text);
});

test('one item past the limit rejects the whole batch', async () => {
    const { vault } = await openTestVault();
    const listId = await vault.defaultList();
    await assert.rejects(vault.addItems(listId, ['valid', 'x'.repeat(501)]), { message: /at most 500/ });
    assert.deepEqual(vault.items(listId), []);
});
