import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryServer } from '../../dev/memory_sync.js';
import { createSync } from '../../sync/sync.js';
import {
    createPhoto,
    listTitles,
    openDevices,
    openDevicesWithNote,
    openDraft,
    readAllBodies,
    saveBody,
    setPasscode,
} from '../support/vaults.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const CLOCK_OFFSETS_MS = {
    'an hour ahead': HOUR_MS,
    'an hour behind': -HOUR_MS,
    'ten years ahead': 3650 * DAY_MS,
    'ten years behind': -3650 * DAY_MS,
};

for (const [description, offset] of Object.entries(CLOCK_OFFSETS_MS)) {
    test(`with a clock ${description}, each later edit wins without a conflict`, async () => {
        const { local, remote, id, syncAll } = await openDevicesWithNote([offset, 0]);
        for (const [index, vault] of [remote, local, remote].entries()) {
            await saveBody(vault, id, `edit ${index}`);
            await syncAll();
            assert.deepEqual(await readAllBodies(local), [`edit ${index}`]);
            assert.deepEqual(await readAllBodies(remote), [`edit ${index}`]);
        }
    });
}

test('a write whose response was lost makes no conflict copy', async () => {
    const { devices, local, remote, id, syncAll } = await openDevicesWithNote();
    await saveBody(local, id, 'second');
    devices[0].client.misbehave({ loseReplies: true });
    await assert.rejects(devices[0].sync.now(), { kind: 'timeout' });
    devices[0].client.misbehave();
    await saveBody(local, id, 'third');
    await syncAll();
    assert.deepEqual(await readAllBodies(remote), ['third']);
});

for (const failure of ['emptied', 'rolled back']) {
    test(`a server that is ${failure} is refilled with text and photos`, async () => {
        const { devices, server } = await openDevices();
        const [{ vault, sync }, newDevice] = devices;
        const id = await vault.createNote(null, { body: 'old' });
        await sync.now();
        const oldSnapshot = server.snapshot();
        await saveBody(vault, id, 'edited');
        await vault.createNote(null, { body: 'new' });
        await vault.setPhoto(id, createPhoto('photo'));
        await sync.now();

        server.restore(failure === 'emptied' ? undefined : oldSnapshot);
        await sync.now();
        await newDevice.sync.now();
        assert.deepEqual(await readAllBodies(newDevice.vault), ['edited', 'new']);
        assert.equal(Buffer.from((await newDevice.vault.readPhoto(id)).bytes).toString(), 'photo');
    });
}

// The local device's clock is ten years ahead, so a purge by device time would come at once.
async function openDevicesWithServerClock() {
    let time = Date.UTC(2027, 0, 1);
    const now = () => time;
    const setup = await openDevicesWithNote([3650 * DAY_MS, 0], { now, server: createMemoryServer({ now }) });
    async function syncLocalAfterDays(days) {
        time += days * DAY_MS;
        await setup.devices[0].sync.now();
    }
    return { ...setup, syncLocalAfterDays };
}

test('a deleted note is purged after 30 days of server time', async () => {
    const { local, id, syncLocalAfterDays } = await openDevicesWithServerClock();
    await local.remove([id]);
    await syncLocalAfterDays(0);
    await syncLocalAfterDays(29);
    assert.deepEqual(local.recentlyDeleted(), [id]);
    await syncLocalAfterDays(2);
    assert.equal(local.entry(id), null);
});

test('a device that returns after 90 days does not restore a purged note', async () => {
    const { local, remote, id, syncAll, syncLocalAfterDays } = await openDevicesWithServerClock();
    await local.remove([id]);
    await syncLocalAfterDays(0);
    await syncLocalAfterDays(90);
    await syncAll();
    assert.equal(local.entry(id), null);
    assert.equal(remote.entry(id), null);
});

test('a device that returns after 90 days delivers its edit of a purged note', async () => {
    const { local, remote, id, syncAll, syncLocalAfterDays } = await openDevicesWithServerClock();
    await saveBody(remote, id, 'written offline');
    await local.remove([id]);
    await syncLocalAfterDays(0);
    await syncLocalAfterDays(90);
    await syncAll();
    assert.deepEqual(await local.readNote(id), { title: 'Plan', body: 'written offline' });
});

test('a note edited in a concurrently deleted folder survives at its path and under its lock', async () => {
    const { local, remote, id, syncAll } = await openDevicesWithNote();
    const folderId = await local.createFolder(null, 'Private');
    await local.move([id], await local.createFolder(folderId, 'Inner'));
    await local.createNote(folderId, { body: 'not edited' });
    const proof = await setPasscode(local);
    await local.lock(folderId);
    await syncAll();
    for (const vault of [local, remote]) vault.unlock([folderId], proof);

    await local.remove([folderId]);
    await saveBody(remote, id, 'edited');
    await syncAll();
    assert.deepEqual(
        local.path(id).map(({ title }) => title),
        ['Private', 'Inner'],
    );
    assert.deepEqual(await readAllBodies(local), ['edited']);
    assert.equal(local.entry(id).isProtected, true);
});

test('folders moved into each other form the same tree on both devices', async () => {
    const { devices, syncAll } = await openDevices([0, HOUR_MS]);
    const [local, remote] = devices.map(({ vault }) => vault);
    const idA = await local.createFolder(null, 'A');
    const idB = await local.createFolder(null, 'B');
    await syncAll();
    await local.move([idA], idB);
    await remote.move([idB], idA);
    await syncAll();
    for (const vault of [local, remote]) {
        assert.deepEqual(listTitles(vault), ['B']);
        assert.deepEqual(listTitles(vault, idB), ['A']);
        assert.deepEqual(listTitles(vault, idA), []);
    }
});

test('sibling folders created concurrently with one name are numbered', async () => {
    const { devices, syncAll } = await openDevices([0, HOUR_MS]);
    await devices[0].vault.createFolder(null, 'Work');
    await devices[1].vault.createFolder(null, 'work');
    await syncAll();
    for (const { vault } of devices) assert.deepEqual(listTitles(vault), ['Work', 'work (2)']);
});

for (const savesPerSync of [1, 3]) {
    test(`30 concurrent autosaves make at most two conflict copies (${savesPerSync} per sync)`, async () => {
        let time = Date.UTC(2027, 0, 1);
        const { devices, local, id, syncAll } = await openDevicesWithNote([0, 0], {
            now: () => (time += 10),
        });
        const drafts = await Promise.all(devices.map(({ vault }) => openDraft(vault, id)));
        const typedWords = [];
        for (let saveNumber = 1; saveNumber <= 30; saveNumber++) {
            for (const index of saveNumber % 2 ? [0, 1] : [1, 0]) {
                const word = ` ${index}:${saveNumber};`;
                typedWords.push(word);
                drafts[index].edit({ body: drafts[index].getState().body + word });
                await drafts[index].flush();
            }
            if (saveNumber % savesPerSync === 0) for (const { sync } of devices) await sync.now();
        }
        await syncAll();

        const bodies = await readAllBodies(local);
        assert.ok(bodies.length <= 3, `Expected at most 3 notes, got ${bodies.length}`);
        const lostWords = typedWords.filter((word) => !bodies.join().includes(word));
        assert.deepEqual(lostWords, []);
    });
}

// The new device gets the first page (two notes) before its connection fails; their folder is on the last page.
async function interruptFirstPull() {
    const { devices } = await openDevices([0, 0], { server: createMemoryServer({ pageSize: 2 }) });
    const [author, { sync, client, reopen }] = devices;
    const folderId = await author.vault.createFolder(null, 'Old name');
    for (const body of 'abcd') await author.vault.createNote(folderId, { body });
    await author.sync.now();
    await author.vault.rename(folderId, 'Letters');
    await author.sync.now();

    sync.subscribe(() => {
        if (sync.getState().progress) client.misbehave({ fail: true });
    });
    await assert.rejects(sync.now(), { kind: 'offline' });
    client.misbehave();
    return { vault: await reopen(), client };
}

test('during a pull, notes whose folder has not arrived are hidden and locked', async () => {
    const { vault } = await interruptFirstPull();
    assert.deepEqual(listTitles(vault), []);
    assert.deepEqual(
        vault.newest().map((id) => vault.entry(id).isLocked),
        [true, true],
    );
});

test('a note whose folder has not arrived stays hidden when it changes', async () => {
    const { vault } = await interruptFirstPull();
    assert.deepEqual(listTitles(vault), []);
    await vault.setFavorite(vault.newest(), true);
    assert.deepEqual(listTitles(vault), []);
});

test('an interrupted pull resumes from its cursor after a restart', async ({ mock }) => {
    const { vault, client } = await interruptFirstPull();
    const pull = mock.method(client, 'pull');
    await createSync({ vault, client }).now();
    const pages = await Promise.all(pull.mock.calls.map((call) => call.result));
    assert.equal(pages.flatMap((page) => page.records).length, 3);
    assert.deepEqual(await readAllBodies(vault), [...'abcd']);
});

test('a corrupt note is fetched again from the server', async () => {
    const { devices, keys, id } = await openDevicesWithNote();
    const [{ parts, client, reopen }] = devices;
    parts.storage.values.set(`vault/${keys.id}/record/note/${id}`, 'corrupt');
    const vault = await reopen();
    await createSync({ vault, client }).now();
    assert.deepEqual(await readAllBodies(vault), ['first']);
    assert.deepEqual(vault.problems(), []);
});
