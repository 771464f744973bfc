import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_LIST_ID as listId } from '../../vault/records/ids.js';
import { getTodoTexts, startPhone, waitUntil } from './support/phone.js';

function dropNextReply(t, transport) {
    const { sendRequest } = transport;
    async function sendAndDropReply(request) {
        await sendRequest(request);
        throw new Error('Reply timed out');
    }
    t.mock.method(transport, 'sendRequest', sendAndDropReply, { times: 1 });
}

test('dictation stays queued while the phone is unreachable, then arrives in order', async (t) => {
    const { vault, connectivity, watch } = await startPhone(t);
    connectivity.setReachable(false);
    for (const text of ['Milk', 'Eggs', 'Milk']) watch.addText({ kind: 'todo', text });
    await assert.rejects(watch.flushOutbox());
    connectivity.setReachable(true);
    await watch.flushOutbox();
    assert.deepEqual(getTodoTexts(vault), ['Milk', 'Eggs', 'Milk']);
    assert.deepEqual(watch.listPendingRequests(), []);
});

test('an add request that is retried after a lost reply is applied once', async (t) => {
    const { vault, transport, watch } = await startPhone(t);
    watch.addText({ kind: 'todo', text: 'Milk' });
    dropNextReply(t, transport);
    await assert.rejects(watch.flushOutbox());
    assert.equal(watch.listPendingRequests().length, 1);
    await watch.flushOutbox();
    assert.deepEqual(getTodoTexts(vault), ['Milk']);
});

test('concurrent flushes apply each request once', async (t) => {
    const { vault, watch } = await startPhone(t);
    for (const text of ['Milk', 'Eggs']) watch.addText({ kind: 'todo', text });
    await Promise.all([watch.flushOutbox(), watch.flushOutbox()]);
    assert.deepEqual(getTodoTexts(vault), ['Milk', 'Eggs']);
});

test('a request that a background transfer delivered is not applied again by the next flush', async (t) => {
    const { vault, watch } = await startPhone(t);
    for (const text of ['Milk', 'Eggs']) watch.addText({ kind: 'todo', text });
    watch.enterBackground();
    await waitUntil(vault, () => getTodoTexts(vault).length === 2);
    assert.equal(watch.listPendingRequests().length, 2);
    await watch.flushOutbox();
    assert.deepEqual(getTodoTexts(vault), ['Milk', 'Eggs']);
});

test('a setDone request retried after a restart does not overwrite a later change on the phone', async (t) => {
    const phone = await startPhone(t);
    const itemId = await phone.vault.quickAdd({ kind: 'todo', text: 'Milk' });
    phone.watch.setDone({ listId, itemId, done: true });
    dropNextReply(t, phone.transport);
    await assert.rejects(phone.watch.flushOutbox());
    assert.equal(phone.vault.items(listId)[0].done, true);

    await phone.vault.setDone([itemId], false);
    await phone.restartApp();
    await phone.watch.flushOutbox();
    assert.equal(phone.vault.items(listId)[0].done, false);
});

test('a delayed duplicate of a setDone request does not overwrite a later one', async (t) => {
    const { vault, transport, watch } = await startPhone(t);
    const itemId = await vault.quickAdd({ kind: 'todo', text: 'Milk' });
    for (const done of [true, false]) watch.setDone({ listId, itemId, done });
    const [firstRequest] = watch.listPendingRequests();
    await watch.flushOutbox();
    await transport.sendRequest(firstRequest);
    assert.equal(vault.items(listId)[0].done, false);
});

test('a setDone request for a deleted or purged item is confirmed and ignored', async (t) => {
    const { vault, watch } = await startPhone(t);
    const itemIds = await vault.addItems(await vault.defaultList(), ['Deleted', 'Purged']);
    await vault.remove(itemIds);
    await vault.deleteForever([itemIds[1]]);
    for (const itemId of itemIds) watch.setDone({ listId, itemId, done: true });
    await watch.flushOutbox();
    assert.deepEqual(getTodoTexts(vault), []);
    assert.deepEqual(watch.listPendingRequests(), []);
});

test('a request stays queued until the phone can save it', async (t) => {
    const { vault, device, watch } = await startPhone(t);
    watch.addText({ kind: 'todo', text: 'Milk' });
    const { mock } = t.mock.method(device.storage, 'setMany', () => Promise.reject(new Error('ENOSPC')));
    await assert.rejects(watch.flushOutbox(), { status: 'unavailable' });
    mock.restore();
    await watch.flushOutbox();
    assert.deepEqual(getTodoTexts(vault), ['Milk']);
});
