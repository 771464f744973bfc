import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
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
    pushAll,
} from '../contract/records.js';
import { startServerOn, startTestServer } from '../support/server.js';
import { userOf, waitUntil } from './calls.js';

const server = await startTestServer({ SPACE_QUOTA_MB: 1 });
const { query } = server.database;
after(server.close);

async function anotherServer(t, variables) {
    const other = await startServerOn(server.database, variables);
    t.after(other.close);
    return other;
}

const nameOf = ({ token }) => hash('sha256', token, 'base64url');
const spaceOf = async (user) => (await query('SELECT * FROM spaces WHERE id = $1', [nameOf(user)]))[0];
const photosOf = (user) => query('SELECT id, sweep_at FROM photos WHERE space = $1', [nameOf(user)]);

async function isStored(text) {
    const rows = `SELECT r::text AS row FROM records r UNION ALL SELECT p::text FROM photos p
        UNION ALL SELECT s::text FROM spaces s`;
    return (await query(`SELECT FROM (${rows}) AS rows WHERE strpos(row, $1) > 0`, [text])).length > 0;
}
const hexOf = (content) => Buffer.from(content, 'base64').toString('hex');

test('the database knows a space only by the hash of its token, and only once it is written to', async () => {
    const user = userOf(server);
    await user.pull(null, { photos: [randomUUID()] });
    assert.equal(await spaceOf(user), undefined);
    await user.push(newRecord());
    assert.deepEqual([await isStored(nameOf(user)), await isStored(user.token)], [true, false]);
});

test('purged text and photos leave the database', async () => {
    const user = userOf(server);
    const [note, photo] = [newRecord(), newPhoto()];
    const findThem = () => Promise.all([note.cipher, photo.bytes].map(hexOf).map(isStored));
    await pushAll(user, [note, photo]);
    assert.deepEqual(await findThem(), [true, true]);
    for (const { type, id } of [note, photo])
        await user.remove(type, id, { cipher: newCipher(), purged: true });
    assert.deepEqual(await findThem(), [false, false]);
});

test('erasing a space leaves nothing of it but its closed name', async () => {
    const user = userOf(server);
    await pushAll(user, [...newRecords(600), newPhoto()]);
    assert.equal((await user.call('DELETE', '/space')).status, 204);
    assert.deepEqual(await query('SELECT FROM records WHERE space = $1', [nameOf(user)]), []);
    assert.deepEqual(await photosOf(user), []);
    const closed = { id: nameOf(user), closed: true, last_changed_at: null, size: '0', summary: '0' };
    assert.deepEqual(await spaceOf(user), closed);
    assert.equal((await user.call('DELETE', '/space')).status, 410);
});

test('the sweep drops day-old photo bytes that no record owns, and finishes a cut-off erase', async (t) => {
    const [user, leaver] = [userOf(server), userOf(server)];
    const upload = (id) => user.call('PUT', `/photos/${id}`, { body: 'sealed' });
    const [owned, purged, recent] = [newPhoto(), newPhoto(), newPhoto()];
    await Promise.all([
        user.push(owned),
        user.remove('photo', purged.id, { purged: true }),
        upload(recent.id),
    ]);
    const { size } = await spaceOf(user);
    await Promise.all([upload(purged.id), upload(randomUUID()), leaver.push(newPhoto())]);
    await query(`UPDATE photos SET sweep_at = sweep_at - interval '25 hours' WHERE id <> $1`, [recent.id]);
    await query('UPDATE spaces SET closed = true WHERE id = $1', [nameOf(leaver)]);

    await anotherServer(t);
    await waitUntil(async () => (await photosOf(user)).length < 4);
    assert.deepEqual(idsOf(await photosOf(user)).sort(), idsOf([owned, recent]).sort());
    assert.equal((await spaceOf(user)).size, size);
    assert.deepEqual(await photosOf(leaver), []);
});

test('a full space refuses growth, still takes deletions, and has room again after a purge', async () => {
    const user = userOf(server);
    const [photo, note, large] = [newPhoto(MB - 1000), newRecord(), newRecord({ cipher: newCipher(MB / 2) })];
    await pushAll(user, [photo, note]);
    await assert.rejects(user.push(newPhoto(1000)), { kind: 'refused', message: /is full/ });
    const kinds = await failureKinds([
        user.push(large),
        user.push({ ...note, base: undefined, cipher: newCipher(1) }),
        user.remove('note', note.id, { cipher: newCipher(1000) }),
        user.remove('note', note.id, { cipher: large.cipher }),
    ]);
    assert.deepEqual(kinds, ['refused', 'refused', undefined, 'refused']);

    await user.remove('photo', photo.id, { purged: true });
    await user.push(large);
    assert.deepEqual(idsOf(await pullAll(user)), idsOf([note, photo, large]));
});

test('an address past its request rate is told when to come back, whatever token it shows', async (t) => {
    const limited = await anotherServer(t, { REQUESTS_PER_MINUTE: 2 });
    await userOf(limited).pull(null);
    await userOf(limited).push(newRecord());
    const isPause = ({ kind, retryAfterMs }) => kind === 'busy' && retryAfterMs > 0 && retryAfterMs <= 60_000;
    await assert.rejects(userOf(limited).pull(null), isPause);
    const throughProxy = { headers: { 'x-forwarded-for': '127.0.0.9' } };
    assert.equal((await userOf(limited).call('GET', '/changes', throughProxy)).status, 200);
});

test('the rate of new spaces holds back only new spaces', async (t) => {
    const limited = await anotherServer(t, { NEW_SPACES_PER_HOUR: 1 });
    const user = userOf(limited);
    await user.push(newRecord());
    const newcomer = userOf(limited);
    const kinds = await failureKinds([
        newcomer.push(newRecord()),
        newcomer.remove('space'),
        user.push(newRecord()),
    ]);
    assert.deepEqual(kinds, ['busy', 'busy', undefined]);

    const shut = await anotherServer(t, { NEW_SPACES_PER_HOUR: 0 });
    await assert.rejects(userOf(shut).push(newPhoto()), { kind: 'refused', message: /new users/ });
    await userOf(shut, user.token).push(newRecord());
});

test('the default rates admit as many requests as a first sync of 100,000 notes makes', async (t) => {
    const user = userOf(await anotherServer(t, { REQUESTS_PER_MINUTE: '', NEW_SPACES_PER_HOUR: '' }));
    const batches = newRecords(100_000 / 500);
    for (const record of batches) await user.push(record);
    assert.deepEqual(idsOf(await pullAll(user)), idsOf(batches));
});

test(
    'a change ends only the waits on its own space, and a device that hangs up leaves none',
    BEFORE_WAIT_ENDS,
    async () => {
        const [user, stranger] = [userOf(server), userOf(server)];
        const hangUps = Array.from({ length: 20 }, () => new AbortController());
        const strangers = failureKinds(
            hangUps.map(({ signal }) => stranger.pull(null, { wait: 12, signal })),
        );
        const own = user.pull(null, { wait: 12 });
        await waitUntil(() => server.countWaiting() === 21);
        await user.push(newRecord());
        await own;
        assert.equal(server.countWaiting(), 20);

        hangUps.forEach((hangUp) => hangUp.abort());
        assert.deepEqual(new Set(await strangers), new Set(['aborted']));
        await waitUntil(() => server.countWaiting() === 0);
    },
);
