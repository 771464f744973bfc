import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import { createMemoryServer } from '../../dev/memory_sync.js';
import { createHttpClient } from '../../sync/http_client.js';
import { newToken, startTestServer } from '../support/server.js';
import {
    BEFORE_WAIT_ENDS,
    MB,
    failureKinds,
    idsOf,
    newCipher,
    newPhoto,
    newRecord,
    newRecords,
    pullAll,
    pullPages,
    pushAll,
    summaryOf,
} from './records.js';

const BACKENDS = {
    'the in-memory stand-in': async () => createMemoryServer(),
    async 'the HTTP client on the real server'() {
        const { address, close } = await startTestServer();
        return { connect: ({ token }) => createHttpClient({ address, token }), close };
    },
};

const FAR_FUTURE = '2999-01-01T00:00:00.000Z';

for (const [name, start] of Object.entries(BACKENDS)) {
    describe(name, () => {
        let backend, client, otherDevice;
        before(async () => (backend = await start()));
        after(() => backend.close?.());
        beforeEach(() => {
            const token = newToken();
            [client, otherDevice] = [backend.connect({ token }), backend.connect({ token })];
        });

        const photoOf = async (device, id) => (await device.pull(null, { photos: [id] })).photos[id];

        test('an empty space gives no records, no cursor, and the time', async () => {
            const { now, ...page } = await client.pull(null);
            assert.deepEqual(page, { records: [], until: null, more: false, summary: '0', photos: {} });
            assert.equal(new Date(now).toISOString(), now);
        });

        test('a pushed record reaches another device as it was sent', async () => {
            const { base, ...record } = newRecord({ parentId: randomUUID() });
            const { changedAt, after } = await client.push({ ...record, base });
            assert.equal(after, null);
            const stored = { ...record, deletedAt: null, purged: false, changedAt };
            assert.deepEqual(await pullAll(otherDevice), [stored]);
        });

        test('calls of one tick are applied in order, each naming the change before it', async () => {
            const records = newRecords(50);
            const results = await pushAll(client, records);
            results.slice(1).forEach(({ changedAt, after }, index) => {
                assert.equal(after, results[index].changedAt);
                assert.ok(changedAt > after);
            });
            assert.deepEqual(idsOf(await pullAll(client)), idsOf(records));
        });

        test('a pull gives only later changes, with the summary of the whole space', async () => {
            const [first, second] = newRecords(2);
            const [{ changedAt: base }, { changedAt: since }] = await pushAll(client, [first, second]);
            const { changedAt } = await client.push({
                ...first,
                base,
                updatedAt: '1999-01-01T00:00:00.000Z',
            });
            const page = await otherDevice.pull(since);
            assert.deepEqual([idsOf(page.records), page.until], [[first.id], changedAt]);
            assert.equal(page.summary, summaryOf(await pullAll(client)));
        });

        test('pages cover every record once, and only the last has the summary', async () => {
            const records = newRecords(2100);
            await pushAll(client, records);
            const pages = await pullPages(otherDevice);
            const pulled = pages.flatMap((page) => page.records);
            assert.deepEqual(idsOf(pulled), idsOf(records));
            assert.deepEqual(
                pages.map((page) => page.summary),
                [undefined, undefined, summaryOf(pulled)],
            );
        });

        test('a write on an old base changes nothing and gets the current record', async () => {
            const record = newRecord();
            const { changedAt: base } = await client.push(record);
            await otherDevice.push({ ...record, base, cipher: newCipher() });
            const [current] = await pullAll(client);
            const stale = { stale: true, current };
            assert.deepEqual(await client.push({ ...record, base }), stale);
            assert.deepEqual(await client.push(record), stale);
            assert.deepEqual(
                await client.remove('note', record.id, { ...record, base, purged: true }),
                stale,
            );
            assert.deepEqual(await client.push(newRecord({ base })), { stale: true, current: null });
            assert.deepEqual(await pullAll(client), [current]);
        });

        test('of two writes on one base, exactly one is taken', async () => {
            const record = newRecord();
            const results = await Promise.all([client.push(record), otherDevice.push(record)]);
            assert.equal(results.filter(({ stale }) => stale).length, 1);
        });

        test('without a base, the later updatedAt stays', async () => {
            const record = newRecord({ base: undefined });
            await client.push(record);
            const later = { ...record, updatedAt: FAR_FUTURE, cipher: newCipher() };
            const { changedAt } = await client.push(later);
            assert.deepEqual(await client.push(record), { changedAt, ignored: true });
            assert.equal((await pullAll(client))[0].cipher, later.cipher);
        });

        test('a removal marks the record and keeps it, and a later push revives it', async () => {
            const record = newRecord();
            const { changedAt: base } = await client.push(record);
            const marked = { ...record, base, cipher: newCipher() };
            const { changedAt } = await client.remove('note', record.id, marked);
            const [{ deletedAt, cipher, purged }] = await pullAll(otherDevice);
            assert.deepEqual([deletedAt, cipher, purged], [changedAt, marked.cipher, false]);
            await client.push({ ...record, base: changedAt });
            assert.equal((await pullAll(otherDevice))[0].deletedAt, null);
        });

        test('a removal by type and id alone keeps the sealed record, until it is purged', async () => {
            const [early, late] = [newRecord({ parentId: randomUUID() }), newRecord()];
            await client.push(early);
            await Promise.all([
                client.remove('note', early.id),
                client.push(late),
                client.remove('note', late.id),
            ]);
            const facts = ({ parentId, cipher }) => ({ parentId, cipher });
            const marked = (await pullAll(client)).filter(({ deletedAt }) => deletedAt);
            assert.deepEqual(marked.map(facts), [early, late].map(facts));
            await client.remove('note', late.id, { purged: true });
            const [, { cipher, purged }] = await pullAll(client);
            assert.deepEqual([cipher, purged], [null, true]);
        });

        test("a photo's bytes come back exactly, outlive a deletion, and go with a purge", async () => {
            const photo = newPhoto();
            const bytes = photo.bytes.subarray(10, 200);
            const { changedAt } = await client.push({ ...photo, bytes });
            const mark = { ...photo, bytes: undefined };
            const deleted = await client.remove('photo', photo.id, { ...mark, base: changedAt });
            assert.deepEqual(await photoOf(otherDevice, photo.id), bytes);
            await client.remove('photo', photo.id, { ...mark, base: deleted.changedAt, purged: true });
            assert.equal(await photoOf(otherDevice, photo.id), null);
        });

        test('an oversized record or photo is rejected, and the others are taken', async () => {
            const records = [newRecord({ cipher: newCipher(8 * MB + 3) }), newPhoto(8 * MB + 1), newRecord()];
            const kinds = await failureKinds(records.map((record) => client.push(record)));
            assert.deepEqual(kinds, ['rejected', 'rejected', undefined]);
            assert.deepEqual(idsOf(await pullAll(client)), [records[2].id]);
        });

        test('a wait ends with the change that another device makes', BEFORE_WAIT_ENDS, async () => {
            const { changedAt } = await client.push(newRecord());
            const waiting = client.pull(changedAt, { wait: 12 });
            const quiet = await otherDevice.pull(changedAt, { wait: 0.05 });
            assert.deepEqual([quiet.records, quiet.until], [[], changedAt]);
            const record = newRecord();
            await otherDevice.push(record);
            assert.deepEqual(idsOf((await waiting).records), [record.id]);
        });

        test(
            'there is no wait on a cursor that the server never gave, or a photo',
            BEFORE_WAIT_ENDS,
            async () => {
                assert.equal((await client.pull(FAR_FUTURE, { wait: 12 })).until, null);
                const photo = newPhoto();
                const { changedAt } = await client.push(photo);
                assert.equal((await client.pull(FAR_FUTURE, { wait: 12 })).until, changedAt);
                const { photos } = await client.pull(changedAt, { wait: 12, photos: [photo.id] });
                assert.deepEqual(photos, { [photo.id]: photo.bytes });
            },
        );

        test("the caller's signal ends a pull", BEFORE_WAIT_ENDS, async () => {
            const stop = new AbortController();
            const waiting = client.pull(null, { wait: 12, signal: stop.signal });
            await otherDevice.pull(null);
            stop.abort();
            await assert.rejects(waiting, { kind: 'aborted' });
            await assert.rejects(client.pull(null, { signal: stop.signal }), { kind: 'aborted' });
        });

        test('another token sees and changes nothing, even with the same ids', async () => {
            const stranger = backend.connect({ token: newToken() });
            const photo = newPhoto();
            await client.push(photo);
            const before = await pullAll(client);
            assert.deepEqual([await pullAll(stranger), await photoOf(stranger, photo.id)], [[], null]);
            await stranger.push({ ...newPhoto(), id: photo.id });
            await stranger.remove('photo', photo.id, { purged: true });
            await stranger.remove('space');
            assert.deepEqual([await pullAll(client), await photoOf(client, photo.id)], [before, photo.bytes]);
        });

        test(
            'an erased space is closed to every call, a waiting one included',
            BEFORE_WAIT_ENDS,
            async () => {
                const { changedAt } = await client.push(newPhoto());
                const closed = { kind: 'closed' };
                const waiting = assert.rejects(otherDevice.pull(changedAt, { wait: 12 }), closed);
                await client.remove('space');
                await waiting;
                await assert.rejects(photoOf(client, randomUUID()), closed);
                await assert.rejects(client.push(newRecord()), closed);
                await assert.rejects(client.push(newPhoto()), closed);
                await otherDevice.remove('space');
            },
        );
    });
}
