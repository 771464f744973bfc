import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildApplicationContext, MAX_EVICTED_IDS } from '../../extensions/watch/application_context.js';
import { TOKEN_LIFETIME_MS } from '../../extensions/watch/request_handler.js';
import { dumpWatchStorage, getRowTexts, getTodoTexts, ROOT, startPhone } from './support/phone.js';

// Everything in `folderId` contains the word "Secret". The folder is not locked yet.
async function startPhoneWithSecrets(t) {
    const phone = await startPhone(t, { passcode: '1234' });
    const { vault } = phone;
    const folderId = await vault.createFolder(null, 'Secret folder');
    const noteId = await vault.createNote(folderId, { title: 'Secret title', body: 'Secret text' });
    const listId = await vault.createList(folderId, 'Secret list');
    const [itemId] = await vault.addItems(listId, ['Secret item']);
    await vault.createNote(null, { title: 'Public' });
    return Object.assign(phone, { folderId, noteId, listId, itemId });
}

describe('a locked folder', () => {
    async function startWithLockedFolder(t) {
        const phone = await startPhoneWithSecrets(t);
        await phone.vault.lock(phone.folderId);
        return phone;
    }

    test('is listed without its name', async (t) => {
        const { watch } = await startWithLockedFolder(t);
        assert.deepEqual(getRowTexts(await watch.loadPage(ROOT)), ['Locked folder', 'Public']);
    });

    test('is unreadable without a token, even while it is unlocked on the phone', async (t) => {
        const { vault, transport, proof, folderId, noteId, listId, itemId } = await startWithLockedFolder(t);
        vault.unlock([folderId], proof);
        const { pages } = await transport.sendRequest({
            type: 'read',
            ids: [folderId, noteId, listId, itemId],
        });
        assert.equal(pages.length, 4);
        assert.doesNotMatch(JSON.stringify(pages), /Secret/);
    });

    test('is unreadable with an unknown token', async (t) => {
        const { transport, noteId } = await startWithLockedFolder(t);
        const reply = await transport.sendRequest({ type: 'read', ids: [noteId], token: 'unknown' });
        assert.deepEqual(reply, { status: 'expired' });
    });

    test('stays locked after a wrong passcode', async (t) => {
        const { watch, noteId } = await startWithLockedFolder(t);
        assert.deepEqual(await watch.submitPasscode({ code: '1111' }), { status: 'rejected' });
        assert.deepEqual(await watch.loadPage({ id: noteId }), { type: 'locked' });
    });

    test('is readable but never cached after the passcode', async (t) => {
        const { watch, noteId } = await startWithLockedFolder(t);
        await watch.submitPasscode({ code: '1234' });
        await watch.refreshCache();
        assert.deepEqual(getRowTexts(await watch.loadPage({ id: noteId })), ['Secret text']);
        assert.doesNotMatch(dumpWatchStorage(watch), /Secret/);
    });

    test('stays locked on the phone when the watch unlocks it', async (t) => {
        const { vault, watch, noteId } = await startWithLockedFolder(t);
        await watch.submitPasscode({ code: '1234' });
        assert.equal(vault.entry(noteId).isLocked, true);
    });

    test('keeps a setDone request queued until the passcode, without blocking other requests', async (t) => {
        const { vault, watch, listId, itemId } = await startWithLockedFolder(t);
        watch.setDone({ listId, itemId, done: true });
        watch.addText({ kind: 'todo', text: 'Milk' });
        await watch.flushOutbox();
        assert.deepEqual(getTodoTexts(vault), ['Milk']);
        assert.equal(watch.listPendingRequests().length, 1);
        await watch.submitPasscode({ code: '1234' });
        await watch.flushOutbox();
        assert.deepEqual(watch.listPendingRequests(), []);
    });
});

describe('an unlock token', () => {
    async function startWithToken(t) {
        const phone = await startPhone(t, { passcode: '1234' });
        const { token } = await phone.watch.submitPasscode({ code: '1234' });
        const readWithToken = () => phone.transport.sendRequest({ type: 'read', ids: [ROOT.id], token });
        assert.equal((await readWithToken()).status, 'ok');
        return { phone, readWithToken };
    }

    test('is revoked when the watch app enters the background', async (t) => {
        const { phone, readWithToken } = await startWithToken(t);
        phone.watch.enterBackground();
        assert.deepEqual(await readWithToken(), { status: 'expired' });
    });

    test('expires after its lifetime', async (t) => {
        const { readWithToken } = await startWithToken(t);
        const expiryTime = Date.now() + TOKEN_LIFETIME_MS + 1;
        t.mock.method(Date, 'now', () => expiryTime);
        assert.deepEqual(await readWithToken(), { status: 'expired' });
    });

    test('is revoked when the phone is erased', async (t) => {
        const { phone, readWithToken } = await startWithToken(t);
        await phone.session.erase('device', phone.proof);
        assert.deepEqual(await readWithToken(), { status: 'expired' });
    });
});

test('failed attempts on the watch and on the phone share one lockout', async (t) => {
    const { session, watch } = await startPhone(t, { passcode: '1234' });
    for (const code of ['0001', '0002', '0003']) await session.passcode.check(code);
    assert.equal((await watch.submitPasscode({ code: '0004' })).status, 'rejected');
    assert.equal((await watch.submitPasscode({ code: '0005' })).status, 'lockout');
    assert.equal((await watch.submitPasscode({ code: '1234' })).status, 'lockout');
    assert.equal((await session.passcode.check('1234')).proof, undefined);
});

describe('the application context, without a refresh,', () => {
    async function startWithCachedSecrets(t) {
        const phone = await startPhoneWithSecrets(t);
        await phone.watch.refreshCache();
        assert.match(dumpWatchStorage(phone.watch), /Secret text/);
        return phone;
    }

    test('evicts a folder that was locked, and keeps the other pages', async (t) => {
        const phone = await startWithCachedSecrets(t);
        await phone.vault.lock(phone.folderId);
        await phone.deliverContext();
        phone.connectivity.setReachable(false);
        assert.doesNotMatch(dumpWatchStorage(phone.watch), /Secret/);
        assert.deepEqual(getRowTexts(await phone.watch.loadPage(ROOT)), ['Public']);
    });

    test('evicts a note that moved into a folder in one launch and was locked with it in the next', async (t) => {
        const phone = await startWithCachedSecrets(t);
        const diaryId = await phone.vault.createFolder(null, 'Diary');
        await phone.vault.move([phone.noteId], diaryId);
        await phone.restartApp();
        await phone.vault.lock(diaryId);
        await phone.deliverContext();
        assert.doesNotMatch(dumpWatchStorage(phone.watch), /Secret title|Secret text/);
    });

    test('evicts a note that was locked and then deleted', async (t) => {
        const phone = await startWithCachedSecrets(t);
        await phone.vault.lock(phone.noteId);
        phone.vault.unlock([phone.noteId], phone.proof);
        await phone.vault.remove([phone.noteId]);
        await phone.restartApp();
        await phone.deliverContext();
        assert.doesNotMatch(dumpWatchStorage(phone.watch), /Secret title|Secret text/);
    });

    test('clears the cache when there are too many protected ids to list', async (t) => {
        const { vault, session, watch } = await startWithCachedSecrets(t);
        const protectedIds = Array.from({ length: MAX_EVICTED_IDS + 1 }, () => vault.newId());
        watch.applyContext(
            buildApplicationContext({ vaultId: vault.id, protectedIds, settings: session.settings.get() }),
        );
        assert.deepEqual(watch.listCachedPages(), []);
    });

    test('clears the cache when app lock is turned on', async (t) => {
        const phone = await startWithCachedSecrets(t);
        await phone.session.appLock.turnOn();
        await phone.deliverContext();
        assert.deepEqual(phone.watch.listCachedPages(), []);
    });

    test('clears the cache when the phone is erased', async (t) => {
        const phone = await startWithCachedSecrets(t);
        await phone.session.erase('device', phone.proof);
        await phone.deliverContext();
        assert.deepEqual(phone.watch.listCachedPages(), []);
    });
});

describe('with app lock on', () => {
    async function startWithAppLock(t) {
        const phone = await startPhoneWithSecrets(t);
        await phone.session.appLock.turnOn();
        await phone.restartApp();
        await phone.watch.refreshCache();
        return phone;
    }

    test('the phone rejects a read without a token', async (t) => {
        const { transport } = await startWithAppLock(t);
        assert.deepEqual(await transport.sendRequest({ type: 'read', ids: [ROOT.id] }), { status: 'locked' });
    });

    test('the phone applies setDone only after the passcode', async (t) => {
        const { vault, watch, listId, itemId } = await startWithAppLock(t);
        watch.setDone({ listId, itemId, done: true });
        await watch.flushOutbox();
        assert.equal(vault.items(listId)[0].done, false);
        await watch.submitPasscode({ code: '1234' });
        await watch.flushOutbox();
        assert.equal(vault.items(listId)[0].done, true);
    });

    test('quick add needs no passcode', async (t) => {
        const { vault, watch } = await startWithAppLock(t);
        watch.addText({ kind: 'todo', text: 'Milk' });
        await watch.flushOutbox();
        assert.deepEqual(getTodoTexts(vault), ['Milk']);
    });

    test('the library is readable but never cached after the passcode', async (t) => {
        const { watch } = await startWithAppLock(t);
        await watch.submitPasscode({ code: '1234' });
        await watch.refreshCache();
        assert.deepEqual(getRowTexts(await watch.loadPage(ROOT)), ['Secret folder', 'Public']);
        assert.deepEqual(watch.listCachedPages(), []);
    });

    test('the passcode on the watch does not unlock the phone', async (t) => {
        const { session, watch } = await startWithAppLock(t);
        await watch.submitPasscode({ code: '1234' });
        assert.equal(session.getState().phase, 'locked');
    });
});
