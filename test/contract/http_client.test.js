import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createHttpClient } from '../../sync/http_client.js';
import { MB, failureKinds, newPhoto, newRecord, newRecords, pushAll } from './records.js';

const OURS = { 'foldaway-api': '1' };

async function clientOf(t, handle) {
    const server = createServer(handle);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.after(() => server.close().closeAllConnections());
    const address = `http://127.0.0.1:${server.address().port}/`;
    return { server, ...createHttpClient({ address, token: 'token' }) };
}

// Takes every write, and lists what each request held.
async function clientOfRecorder(t, { largest = Infinity } = {}) {
    const requests = [];
    const client = await clientOf(t, async (request, response) => {
        const writes = request.method === 'POST' ? (await json(request)).writes : null;
        if (request.headers['content-length'] > largest) return response.writeHead(413).end('Too large');
        requests.push(writes?.length ?? 'photo');
        response.writeHead(200, OURS).end(JSON.stringify({ results: writes?.map(() => ({ status: 200 })) }));
    });
    return { client, requests };
}

test('each kind of answer becomes its kind of failure, in plain words', async (t) => {
    const said = JSON.stringify({ message: 'As the server put it.' });
    const notOurs = { kind: 'refused', message: /didn't come from a Foldaway server/ };
    const cases = [
        [200, {}, '<h1>Sign in to the hotel network</h1>', notOurs],
        [200, {}, '{"records":[],"results":[{"status":200}]}', notOurs],
        [200, OURS, '{"records":[', notOurs],
        [302, { location: '/login' }, '', notOurs],
        [404, {}, said, notOurs],
        [410, {}, said, notOurs],
        [410, OURS, said, { kind: 'closed' }],
        [401, {}, 'Unauthorized', { kind: 'refused', message: /refused to sync \(error 401\)/ }],
        [403, OURS, said, { kind: 'refused', message: 'As the server put it.' }],
        [502, {}, '<h1>Bad Gateway</h1>', { kind: 'refused', message: /has a problem \(error 502\)/ }],
        [503, {}, '', { kind: 'refused' }],
        [503, { 'retry-after': '7' }, '', { kind: 'busy', retryAfterMs: 7000 }],
        [
            429,
            { 'retry-after': 'Tue, 01 Jan 2999 00:00:00 GMT' },
            '',
            { kind: 'busy', retryAfterMs: 3_600_000 },
        ],
        [429, {}, '', { kind: 'busy', retryAfterMs: 5000 }],
    ];
    for (const [status, headers, body, failure] of cases) {
        const client = await clientOf(t, (request, response) =>
            response.writeHead(status, headers).end(body),
        );
        await assert.rejects(client.pull(null), failure);
        await assert.rejects(client.push(newRecord()), failure);
    }
});

test("a stranger's answer passes neither for a photo, nor for its upload, nor for an erased space", async (t) => {
    const client = await clientOf(t, (request, response) => {
        const isSound = /changes|records/.test(request.url);
        response.writeHead(200, isSound ? OURS : {}).end('{"records":[],"results":[{"status":200}]}');
    });
    const calls = [
        client.pull(null, { photos: [randomUUID()] }),
        client.push(newPhoto()),
        client.remove('space'),
    ];
    assert.deepEqual(await failureKinds(calls), ['refused', 'refused', 'refused']);
});

async function capturePullRequest(t, options) {
    const client = await clientOf(t, (request, response) =>
        response.writeHead(200, OURS).end('{"records":[]}'),
    );
    const requestEvent = once(client.server, 'request');
    await client.pull(null, options);
    const [request] = await requestEvent;
    return request;
}

test('a pull clamps `wait` to 12 s', async (t) => {
    const request = await capturePullRequest(t, { wait: 60 });
    assert.equal(request.url, '/changes?wait=12');
});

test('a pull bypasses the browser cache', async (t) => {
    const request = await capturePullRequest(t);
    assert.equal(request.headers['cache-control'], 'no-cache');
});

test('a lost connection is offline, and no later part of the batch is sent', async (t) => {
    let requests = 0;
    const client = await clientOf(t, (request) => (requests++, request.destroy()));
    const kinds = await failureKinds(newRecords(1001).map(client.push));
    assert.deepEqual([new Set(kinds), requests], [new Set(['offline']), 1]);
    client.server.close();
    await assert.rejects(client.pull(null), { kind: 'offline' });
});

test('calls of one tick share a request, split by count and size, with photo bytes ahead', async (t) => {
    const { client, requests } = await clientOfRecorder(t);
    await Promise.all([
        client.push(newRecord()),
        client.push(newPhoto()),
        client.remove('note', randomUUID()),
    ]);
    await pushAll(client, newRecords(1200));
    await pushAll(client, newRecords(3, 1.25 * MB));
    assert.deepEqual(requests, ['photo', 3, 1000, 200, 2, 1]);
});

test('behind a proxy with a small limit, only what is too large by itself is rejected', async (t) => {
    const { client } = await clientOfRecorder(t, { largest: 2000 });
    const records = [...newRecords(3, 1000), ...newRecords(1, 3000), newPhoto(3000), newRecord()];
    const kinds = await failureKinds(records.map(client.push));
    assert.deepEqual(kinds, [undefined, undefined, undefined, 'rejected', 'rejected', undefined]);
});

// Catches the client's 15 s timers, and leaves every other timer real.
function catchTimeouts(t) {
    const { setTimeout: start, clearTimeout: clear } = globalThis;
    const timers = [];
    let onStart;
    t.mock.method(globalThis, 'clearTimeout', (timer) =>
        timer?.expire ? (timer.expire = () => {}) : clear(timer),
    );
    t.mock.method(globalThis, 'setTimeout', (expire, ms) => {
        if (ms !== 15_000) return start(expire, ms);
        timers.push({ expire });
        onStart?.();
        return timers.at(-1);
    });
    return {
        restarted: () => new Promise((resolve) => (onStart = resolve)),
        expireAll: () => timers.forEach((timer) => timer.expire()),
        expireAllButNewest: () => timers.slice(0, -1).forEach((timer) => timer.expire()),
    };
}

test('15 s of silence is a timeout, before the answer or part-way through it', async (t) => {
    const timeouts = catchTimeouts(t);
    const client = await clientOf(t);
    for (const beginning of ['', '{"records":']) {
        const pulled = client.pull(null);
        const [, response] = await once(client.server, 'request');
        if (beginning)
            await Promise.all([timeouts.restarted(), response.writeHead(200, OURS).write(beginning)]);
        timeouts.expireAll();
        await assert.rejects(pulled, { kind: 'timeout' });
    }
});

test('an upload and an answer that keep moving may take longer than 15 s', { timeout: 30_000 }, async (t) => {
    const timeouts = catchTimeouts(t);
    const client = await clientOf(t);
    const pushed = client.push(newRecords(1, 8 * MB)[0]);
    const [request, response] = await once(client.server, 'request');
    await Promise.all([timeouts.restarted(), once(request.resume(), 'end')]);
    timeouts.expireAllButNewest();
    response.writeHead(200, OURS);
    for (const part of ['{"results":', '[{"status":200,"after":null}']) {
        await Promise.all([timeouts.restarted(), response.write(part)]);
        timeouts.expireAllButNewest();
    }
    response.end(']}');
    assert.deepEqual(await pushed, { after: null });
});
