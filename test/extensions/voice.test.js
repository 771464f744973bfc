import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_LIST_ID } from '../../vault/records/ids.js';
import { createWorld, join, lockApp, turnOnSync } from '../session/devices.js';
import { getTodoTexts, startPhone, waitUntil } from './support/phone.js';

const waitForEmptyInbox = (system) => waitUntil(system, ({ inboxItems }) => inboxItems.length === 0);

async function readRootNoteBodies(vault) {
    const noteIds = vault.children(null).filter((id) => vault.entry(id).type === 'note');
    const notes = await Promise.all(noteIds.map((id) => vault.readNote(id)));
    return notes.map((note) => note.body);
}

test('"New note" saves to the root folder', async (t) => {
    const { vault, system } = await startPhone(t);
    system.addInboxItem('note', 'A thought');
    await waitForEmptyInbox(system);
    assert.deepEqual(await readRootNoteBodies(vault), ['A thought']);
});

test('items queued while the app is closed are imported in order at the next launch', async (t) => {
    const phone = await startPhone(t);
    await phone.terminateApp();
    for (const text of ['First', 'Second', 'Third']) phone.system.addInboxItem('todo', text);
    await phone.launchApp();
    await waitForEmptyInbox(phone.system);
    assert.deepEqual(getTodoTexts(phone.vault), ['First', 'Second', 'Third']);
});

test('a blank item is discarded and does not block the queue', async (t) => {
    const { vault, system } = await startPhone(t);
    for (const text of ['  ', 'Buy milk']) system.addInboxItem('todo', text);
    await waitForEmptyInbox(system);
    assert.deepEqual(getTodoTexts(vault), ['Buy milk']);
});

test('an item is imported while the app stays locked', async (t) => {
    const phone = await startPhone(t);
    await lockApp(phone.session, '1234');
    await phone.restartApp();
    phone.system.addInboxItem('todo', 'Buy milk');
    await waitForEmptyInbox(phone.system);
    assert.equal(phone.session.getState().phase, 'locked');
    assert.deepEqual(getTodoTexts(phone.vault), ['Buy milk']);
});

test('a to-do is appended to a locked default list without unlocking it', async (t) => {
    const { vault, system, proof } = await startPhone(t, { passcode: '1234' });
    await vault.lock(await vault.defaultList());
    system.addInboxItem('todo', 'Buy milk');
    await waitForEmptyInbox(system);
    assert.equal(vault.entry(DEFAULT_LIST_ID).isLocked, true);
    vault.unlock([DEFAULT_LIST_ID], proof);
    assert.deepEqual(getTodoTexts(vault), ['Buy milk']);
});

test('a crash between the save and the inbox removal creates no duplicate', async (t) => {
    const phone = await startPhone(t);
    await new Promise((resolve) => {
        function hangForever() {
            resolve();
            return new Promise(() => {});
        }
        t.mock.method(phone.system.parts.inbox, 'removeItem', hangForever, { times: 1 });
        phone.system.addInboxItem('todo', 'Buy milk');
    });
    await phone.restartApp();
    await waitForEmptyInbox(phone.system);
    assert.deepEqual(getTodoTexts(phone.vault), ['Buy milk']);
});

test('items stay in the inbox until storage accepts writes again', async (t) => {
    const phone = await startPhone(t);
    await new Promise((resolve) => {
        t.mock.method(phone.device.storage, 'setMany', async () => {
            setImmediate(resolve);
            throw new Error('ENOSPC');
        });
        for (const text of ['First', 'Second']) phone.system.addInboxItem('todo', text);
    });
    assert.equal(phone.system.getState().inboxItems.length, 2);
    t.mock.restoreAll();
    await phone.enterBackground();
    await waitForEmptyInbox(phone.system);
    assert.deepEqual(getTodoTexts(phone.vault), ['First', 'Second']);
});

test('text above the to-do length limit is saved unchanged as a note', async (t) => {
    const { vault, system } = await startPhone(t);
    const text = 'word '.repeat(120);
    system.addInboxItem('todo', text);
    await waitForEmptyInbox(system);
    assert.deepEqual(getTodoTexts(vault), []);
    assert.deepEqual(await readRootNoteBodies(vault), [text]);
});

test('text above the note size limit is split into several notes without loss', async (t) => {
    const { vault, system } = await startPhone(t);
    const text = [...'abcde'].map((letter) => `${letter.repeat(500_000)}\n`).join('');
    system.addInboxItem('note', text);
    await waitForEmptyInbox(system);
    const bodies = await readRootNoteBodies(vault);
    assert.ok(bodies.sort().join('') === text, 'the concatenated bodies differ from the input text');
});

test('an imported item syncs while the app is in the background', async (t) => {
    const world = createWorld(t);
    const phone = await startPhone(t, { world });
    await phone.vault.defaultList();
    const desktop = await world.createDevice().launch();
    await join(desktop, await turnOnSync(phone.session));
    const desktopVault = desktop.getState().vault;

    await phone.enterBackground();
    phone.system.addInboxItem('todo', 'Buy milk');
    await waitUntil(desktopVault, () => getTodoTexts(desktopVault).length > 0);
    assert.deepEqual(getTodoTexts(desktopVault), ['Buy milk']);
});
