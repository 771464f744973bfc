import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryServer } from '../../dev/memory_sync.js';
import { openDevices, readAllBodies, saveBody } from '../support/vaults.js';

function incrementByte(cipher, index) {
    const bytes = Buffer.from(cipher, 'base64');
    bytes[index] += 1;
    return bytes.toString('base64');
}

// Syncs two notes from the first device, then overwrites one on the server with the fields from `tamper`.
async function openTamperedServer(tamper) {
    let time = Date.UTC(2027, 0, 1);
    const now = () => (time += 1000);
    const { devices, server, keys } = await openDevices([0, 0], { server: createMemoryServer({ now }) });
    const [{ vault, sync }] = devices;
    const getServerRecord = (id) => server.snapshot()[keys.token].records.find((record) => record.id === id);

    const id = await vault.createNote(null, { body: 'old' });
    const otherId = await vault.createNote(null, { body: 'other' });
    await sync.now();
    const old = getServerRecord(id);
    await saveBody(vault, id, 'current');
    await sync.now();

    const current = getServerRecord(id);
    const other = getServerRecord(otherId);
    const forged = {
        ...current,
        ...tamper({ current, old, other }),
        changedAt: new Date(now()).toISOString(),
    };
    server.restore({ [keys.token]: { records: [other, forged] } });
    return { devices, id, forged, getServerRecord };
}

const TAMPERINGS = {
    'swaps two ciphertexts': ({ other }) => ({ cipher: other.cipher }),
    'replays an old ciphertext': ({ old }) => ({ cipher: old.cipher }),
    'alters a ciphertext': ({ current }) => ({ cipher: incrementByte(current.cipher, 40) }),
    'changes a type': () => ({ type: 'folder' }),
    'forges a deletion': ({ current }) => ({ deletedAt: current.changedAt }),
    'forges a purge': ({ current }) => ({ deletedAt: current.changedAt, purged: true, cipher: null }),
};

for (const [description, tamper] of Object.entries(TAMPERINGS)) {
    test(`a server that ${description} changes nothing on any device`, async () => {
        const { devices } = await openTamperedServer(tamper);
        for (const { vault, sync } of devices) {
            await sync.now();
            assert.deepEqual(await readAllBodies(vault), ['current', 'other']);
            assert.deepEqual(vault.problems(), []);
        }
    });
}

test('a record that fails to decrypt is reported and blocks no other record', async () => {
    const [, newDevice] = (await openTamperedServer(TAMPERINGS['alters a ciphertext'])).devices;
    await newDevice.sync.now();
    assert.deepEqual(await readAllBodies(newDevice.vault), ['other']);
    assert.equal(newDevice.vault.problems().length, 1);
});

test('the report of an undecryptable record clears once a valid copy arrives', async () => {
    const [author, newDevice] = (await openTamperedServer(TAMPERINGS['alters a ciphertext'])).devices;
    await newDevice.sync.now();
    await author.sync.now();
    await newDevice.sync.now();
    assert.deepEqual(await readAllBodies(newDevice.vault), ['current', 'other']);
    assert.deepEqual(newDevice.vault.problems(), []);
});

test('a record with a newer format version is never overwritten', async () => {
    const raiseVersion = ({ current }) => ({ cipher: incrementByte(current.cipher, 0) });
    const { devices, id, forged, getServerRecord } = await openTamperedServer(raiseVersion);
    await saveBody(devices[0].vault, id, 'edited locally');
    await devices[0].sync.now();
    assert.equal(getServerRecord(id).cipher, forged.cipher);
    assert.match(devices[0].vault.problems()[0].message, /newer Foldaway/);
});
