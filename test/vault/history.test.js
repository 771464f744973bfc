import assert from 'node:assert/strict';
import { test } from 'node:test';
import { thin } from '../../vault/history/thinning.js';
import {
    openDevices,
    openDevicesWithNote,
    openTestVault,
    readAllBodies,
    saveBody,
} from '../support/vaults.js';

const MINUTE_MS = 60_000;
const NOW = 1000 * 24 * 60 * MINUTE_MS;

const listVersions = async (vault, id) =>
    (await vault.versions(id)).map(({ reason, body }) => `${reason}: ${body}`);

// One version every ten minutes, newest first.
const createVersions = (length, body) =>
    Array.from({ length }, (_, index) => ({
        savedAt: NOW - 1 - index * 10 * MINUTE_MS,
        body,
        reason: 'edit',
    }));

test('one version is kept for each editing session', async () => {
    let time = NOW;
    const { vault } = await openTestVault({ now: () => time });
    const id = await vault.createNote(null, { body: 'Dear' });
    await saveBody(vault, id, 'Dear diary');
    time += 30 * MINUTE_MS;
    await saveBody(vault, id, 'Dear diary, today');
    await saveBody(vault, id, 'Dear diary, today was long');
    assert.deepEqual(await listVersions(vault, id), ['edit: Dear diary']);
});

test('a version is kept before a large deletion', async () => {
    const { vault } = await openTestVault();
    const id = await vault.createNote(null, { body: 'Dear diary, today was long and full of news' });
    await saveBody(vault, id, 'D');
    assert.deepEqual(await listVersions(vault, id), [
        'deletion: Dear diary, today was long and full of news',
    ]);
});

test('restoring a version keeps the replaced text as a version', async () => {
    const { vault, reopen } = await openTestVault();
    const id = await vault.createNote(null, { body: 'first' });
    const reopened = await reopen();
    await saveBody(reopened, id, 'second');
    await reopened.restoreVersion(id, (await reopened.versions(id))[0].savedAt);
    assert.deepEqual(await readAllBodies(reopened), ['first']);
    assert.deepEqual(await listVersions(reopened, id), ['edit: second', 'edit: first']);
});

test('a version is kept before sync replaces the text', async () => {
    const { local, remote, id, syncAll } = await openDevicesWithNote();
    await saveBody(remote, id, 'second');
    await syncAll();
    assert.deepEqual(await listVersions(local, id), ['sync: first']);
});

test('versions do not sync', async () => {
    const { devices, syncAll } = await openDevices();
    const [local, remote] = devices.map(({ vault }) => vault);
    const id = await local.createNote(null, { body: 'a sentence that is about to be deleted' });
    await saveBody(local, id, 'a');
    await syncAll();
    assert.equal((await local.versions(id)).length, 1);
    assert.deepEqual(await remote.versions(id), []);
});

test('thinning keeps the last hour, then one version an hour, then one a day', () => {
    assert.equal(thin(createVersions(6 * 24 * 3, 'short'), NOW).length, 6 + 23 + 2);
});

test('thinning bounds the total size', () => {
    assert.equal(thin(createVersions(6, 'x'.repeat(1_000_000)), NOW).length, 2);
});

const EXPECTED_BODIES_BY_CHOICE = { note: 'remote', copy: 'local', both: 'remote\n\nlocal' };

async function resolveConflict(choice) {
    const { local, remote, id, syncAll } = await openDevicesWithNote([0, MINUTE_MS]);
    await saveBody(local, id, 'local');
    await saveBody(remote, id, 'remote');
    await syncAll();
    const [copyId] = local.conflictCopies(id);
    await local.settleConflict(copyId, choice);
    await syncAll();
    return { local, remote, id, copyId };
}

for (const [choice, expectedBody] of Object.entries(EXPECTED_BODIES_BY_CHOICE)) {
    test(`resolving a conflict with "${choice}" leaves one note and deletes the copy`, async () => {
        const { remote, copyId } = await resolveConflict(choice);
        assert.deepEqual(await readAllBodies(remote), [expectedBody]);
        assert.deepEqual(remote.recentlyDeleted(), [copyId]);
    });
}

test("resolving a conflict with the copy keeps the note's text as a version", async () => {
    const { local, id } = await resolveConflict('copy');
    assert.equal((await listVersions(local, id))[0], 'edit: remote');
});
