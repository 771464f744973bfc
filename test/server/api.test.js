import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import fc from 'fast-check';
import {
    MB,
    idsOf,
    newCipher,
    newRecord,
    newRecords,
    pullAll,
    pullPages,
    pushAll,
} from '../contract/records.js';
import { newToken, startTestServer } from '../support/server.js';
import { userOf } from './calls.js';

const server = await startTestServer({ WEB_DIR: '/nowhere' });
after(server.close);

const NOTE = `/records/note/${randomUUID()}`;
const json = { parentId: null, updatedAt: '2026-03-01T12:00:00.000Z', cipher: newCipher() };
const noteWith = (fields) => ({ json: { ...json, ...fields } });

test('single writes obey If-Match and If-None-Match', async () => {
    const { call } = userOf(server);
    const isNew = { json, headers: { 'if-none-match': '*' } };
    const { changedAt } = (await call('PUT', NOTE, isNew)).body;
    const again = await call('PUT', NOTE, isNew);
    assert.deepEqual([again.status, again.body.current.changedAt], [412, changedAt]);

    const edit = await call('PUT', NOTE, { json, headers: { 'if-match': `"${changedAt}"` } });
    assert.equal(edit.body.after, changedAt);
    assert.equal((await call('DELETE', NOTE, { headers: { 'if-match': changedAt } })).status, 412);
    assert.equal((await call('DELETE', NOTE, { headers: { 'if-match': edit.body.changedAt } })).status, 200);
    const [record] = (await call('GET', '/changes')).body.records;
    assert.deepEqual([record.deletedAt, record.cipher], [record.changedAt, json.cipher]);
});

test('ids and times in other valid spellings name the same things', async () => {
    const user = userOf(server);
    const id = randomUUID();
    await user.call('PUT', `/records/note/${id}`, { json });
    await user.call(
        'PUT',
        `/records/note/${id.toUpperCase()}`,
        noteWith({ updatedAt: '2026-03-01T15:00:00+02:00' }),
    );
    const { records } = await user.pull('1969-01-01T00:00:00Z');
    assert.deepEqual([idsOf(records), records[0].updatedAt], [[id], '2026-03-01T13:00:00.000Z']);
});

test('a bad request gets a 4xx whose message names the fault, and stores nothing', async () => {
    const user = userOf(server);
    const cases = [
        [401, /token/, 'GET', '/changes', { headers: { authorization: '' } }],
        [401, /token/, 'DELETE', '/space', { headers: { authorization: 'Bearer short' } }],
        [400, /since/, 'GET', '/changes?since=yesterday'],
        [400, /since/, 'GET', '/changes?since=2026-02-30T00:00:00Z'],
        [400, /"wait" must be 0 to 12/, 'GET', '/changes?wait=13'],
        [400, /wait/, 'GET', '/changes?wait=1&wait=2'],
        [400, /type/, 'PUT', `/records/poem/${randomUUID()}`, { json }],
        [400, /UUID/, 'PUT', '/records/note/%00', { json }],
        [400, /url/, 'PUT', '/records/note/%E0%A4', { json }],
        [400, /parentId/, 'PUT', NOTE, noteWith({ parentId: 7 })],
        [400, /updatedAt/, 'PUT', NOTE, noteWith({ updatedAt: undefined })],
        [400, /cipher/, 'PUT', NOTE, noteWith({ cipher: 'plain words' })],
        [400, /cipher/, 'PUT', NOTE, noteWith({ cipher: '' })],
        [400, /purged/, 'DELETE', NOTE, noteWith({ purged: 'yes' })],
        [400, /JSON object/, 'DELETE', NOTE, { json: [] }],
        [400, /JSON/, 'PUT', NOTE, { body: '{"cipher":' }],
        [400, /If-Match/, 'PUT', NOTE, { json, headers: { 'if-match': 'soon' } }],
        [400, /If-None-Match/, 'PUT', NOTE, { json, headers: { 'if-none-match': '"x"' } }],
        [415, /Media Type/, 'PUT', NOTE, { json, headers: { 'content-type': 'text/xml' } }],
        [413, /8 MB/, 'PUT', NOTE, noteWith({ cipher: newCipher(8 * MB + 1) })],
        [400, /at most 1000/, 'POST', '/records', { json: { writes: Array(1001).fill({}) } }],
        [400, /JSON object/, 'POST', '/records'],
        [400, /bytes/, 'PUT', `/photos/${randomUUID()}`],
        [400, /UUID/, 'GET', '/photos/1'],
        [404, /nothing/, 'PATCH', NOTE, { json }],
    ];
    for (const [expected, message, ...sent] of cases) {
        const { status, body } = await user.call(...sent);
        assert.equal(status, expected, `${sent[0]} ${sent[1]}: ${body.message}`);
        assert.match(body.message, message);
    }
    assert.deepEqual(await pullAll(user), []);
});

test('an oversized request is refused before its body is sent', async () => {
    for (const [path, size] of [
        [NOTE, 16 * MB + 1],
        [`/photos/${randomUUID()}`, 8 * MB + 1],
    ]) {
        const headers = {
            authorization: `Bearer ${newToken()}`,
            'content-type': 'application/json',
            'content-length': size,
        };
        const upload = request(server.address + path, { method: 'PUT', headers });
        upload.flushHeaders();
        const [{ statusCode }] = await once(upload, 'response');
        upload.destroy();
        assert.equal(statusCode, 413);
    }
});

test('whatever a batch holds, each write gets a result and the sound ones are stored', async () => {
    const user = userOf(server);
    const field = fc.constantFrom(
        'method',
        'type',
        'id',
        'parentId',
        'updatedAt',
        'cipher',
        'base',
        'purged',
    );
    const oddTime = fc.constantFrom('0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.9999999-23:59');
    const value = fc.oneof(
        fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' }),
        oddTime,
        fc.constant(undefined),
    );
    const spoilt = fc.tuple(fc.constantFrom('PUT', 'DELETE'), field, value);
    const writes = fc
        .sample(spoilt, { seed: 1, numRuns: 990 })
        .map(([method, name, odd]) => newRecord({ method, [name]: odd }))
        .concat([null, 7, 'note', []]);

    const { results } = (await user.call('POST', '/records', { json: { writes } })).body;
    assert.deepEqual(new Set(results.map(({ status }) => status)), new Set([200, 400, 412]));
    assert.ok(results.every(({ status, message }) => status === 200 || message));
    const taken = writes.filter((_, index) => results[index].status === 200);
    assert.deepEqual(idsOf(await pullAll(user)), idsOf(taken));
});

test('answers are bounded in bytes, and the largest record still gets through', async () => {
    const user = userOf(server);
    const records = [...newRecords(1, 8 * MB), ...newRecords(2)];
    await pushAll(user, records);
    const pages = await pullPages(user);
    assert.deepEqual(
        pages.map((page) => page.records.length),
        [1, 2],
    );

    const stale = records.map(({ id }) => newRecord({ id, method: 'PUT' }));
    const { results } = (await user.call('POST', '/records', { json: { writes: [...stale, stale[0]] } }))
        .body;
    assert.deepEqual(
        results.map(({ current }) => Boolean(current)),
        [true, false, false, false],
    );
    const answers = await pushAll(user, stale);
    assert.ok(answers.every(({ current }, index) => current.cipher === records[index].cipher));
});

const DEV_ORIGIN = 'http://localhost:8081';

test('a CORS preflight from a loopback origin succeeds without a token', async () => {
    const { status, headers } = await userOf(server).call('OPTIONS', NOTE, {
        headers: { origin: DEV_ORIGIN, authorization: '', 'access-control-request-method': 'PUT' },
    });
    assert.equal(status, 204);
    assert.match(headers['access-control-allow-methods'], /PUT.*DELETE/);
    assert.match(headers['access-control-allow-headers'], /Authorization, Cache-Control/);
});

test('a loopback origin can read error responses', async () => {
    const { headers } = await userOf(server).call('GET', '/changes', {
        headers: { origin: DEV_ORIGIN, authorization: '' },
    });
    assert.equal(headers['access-control-allow-origin'], DEV_ORIGIN);
    assert.equal(headers['access-control-allow-credentials'], undefined);
    assert.match(headers['access-control-expose-headers'], /Foldaway-Api, Retry-After/);
});

test('CORS allows no origin other than loopback', async () => {
    const { headers } = await userOf(server).call('GET', '/changes', {
        headers: { origin: 'http://localhost.example' },
    });
    assert.equal(headers['access-control-allow-origin'], undefined);
});

test('API responses are not cacheable', async () => {
    const { headers } = await userOf(server).call('GET', '/changes');
    assert.equal(headers['cache-control'], 'no-store');
});

test('the health check needs no token', async () => {
    assert.equal((await fetch(`${server.address}/health`)).status, 200);
});
