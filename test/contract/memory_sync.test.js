import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryServer } from '../../dev/memory_sync.js';
import { failureKinds, idsOf, newPhoto, newRecord, newRecords, pullAll } from './records.js';

function setUp() {
    const server = createMemoryServer({ now: () => 1000 });
    return { server, client: server.connect({ token: 'one' }), witness: server.connect({ token: 'one' }) };
}

test('the stand-in can fail, refuse, reject one record or lose its reply', async () => {
    const { client, witness } = setUp();
    const records = newRecords(5);
    const troubles = [
        { fail: true },
        { refuse: true },
        { reject: ({ id }) => id === records[2].id },
        { loseReplies: true },
        undefined,
    ];
    const calls = troubles.map((trouble, index) => {
        client.misbehave(trouble);
        return client.push(records[index]);
    });
    assert.deepEqual(await failureKinds(calls), ['offline', 'refused', 'rejected', 'timeout', undefined]);
    assert.deepEqual(idsOf(await pullAll(witness)), idsOf(records.slice(3)));
});

test('the stand-in can delay a call', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { client, witness } = setUp();
    client.misbehave({ delayMs: 500 });
    const pushed = client.push(newRecord());
    t.mock.timers.tick(499);
    assert.deepEqual(await pullAll(witness), []);
    t.mock.timers.tick(1);
    assert.equal((await pushed).changedAt, (await witness.pull(null)).until);
});

test('a restore rolls the stand-in back, and it never gives a changedAt twice', async () => {
    const { server, client } = setUp();
    const photo = newPhoto();
    await client.push(photo);
    const [snapshot, page] = [server.snapshot(), await client.pull(null, { photos: [photo.id] })];
    const lost = await client.remove('photo', photo.id, { purged: true });

    server.restore();
    assert.deepEqual(await pullAll(client), []);
    server.restore(snapshot);
    assert.deepEqual(await client.pull(null, { photos: [photo.id] }), page);
    assert.ok((await client.push(newRecord())).changedAt > lost.changedAt);
});
