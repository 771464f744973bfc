import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createWatchClient } from '../../dev/workbench/watch/watch_client.js';
import { TOKEN_LIFETIME_MS } from '../../extensions/watch/request_handler.js';
import { startPhone } from './support/phone.js';

// swift/ProtocolReplay.swift runs the Swift client on the same fixture. UPDATE_FIXTURE=1 regenerates it.
const FIXTURE_URL = new URL('./watch_protocol.jsonl', import.meta.url);

const buildRequestId = (index) => `aaaaaaaa-0000-4000-8000-00000000000${index}`;
const parseJsonLines = (text) =>
    text
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));

// `runStep` calls a client method and records its messages, its result, and the cache and outbox afterwards.
// `network.mode` is 'connected', 'unreachable' or 'dropReplies'.
function createRecorder(transport) {
    const steps = [];
    const network = { mode: 'connected' };
    const watch = createWatchClient({
        transferRequest: (request) => steps.at(-1).messages.push({ request }),
        async sendRequest(request) {
            const message = { request };
            steps.at(-1).messages.push(message);
            if (network.mode === 'unreachable') throw new Error('The phone is unreachable');
            const reply = await transport.sendRequest(request);
            if (network.mode === 'dropReplies') throw new Error('Reply timed out');
            message.reply = reply;
            return reply;
        },
    });

    async function runStep(method, input = {}) {
        const step = { method, input, messages: [] };
        steps.push(step);
        step.result = await Promise.resolve(watch[method](input)).catch(() => ({ status: 'failed' }));
        step.cachedPages = watch.listCachedPages().map(({ id, revision }) => ({ id, revision }));
        step.pendingIds = watch.listPendingRequests().map(({ id }) => id);
    }

    return { steps, network, runStep };
}

// Replaces the values that differ between runs with stable aliases, and shortens the long note.
function serializeSteps(steps, idsByAlias) {
    const aliases = new Map();
    function replaceValue(match, key, value) {
        if (!aliases.has(value)) aliases.set(value, `${key}${aliases.size}`);
        return `"${key}":"${aliases.get(value)}"`;
    }

    let text = steps.map((step) => `${JSON.stringify(step)}\n`).join('');
    for (const [alias, id] of Object.entries(idsByAlias)) text = text.replaceAll(id, alias);
    return text
        .replace(/"(revision|token|cacheKey)":"(?!dirty)([^"]+)"/g, replaceValue)
        .replace(/(?<="evictedIds":)\[.*?\]/g, (json) => JSON.stringify(JSON.parse(json).sort()))
        .replace(/"sequence":\d+/g, '"sequence":1')
        .replace(/😀+/gu, '😀');
}

async function createLibrary(vault) {
    const travel = await vault.createFolder(null, 'Travel');
    const lisbon = await vault.createNote(travel, { title: 'Lisbon', body: 'Cais do Sodré\n"3rd" door' });
    const long = await vault.createNote(null, { title: 'Long', body: '😀'.repeat(15_000) });
    const todo = await vault.defaultList();
    const [milk] = await vault.addItems(todo, ['Milk']);
    const diary = await vault.createFolder(null, 'Diary');
    const gifts = await vault.createList(diary, 'Gifts');
    const [ring] = await vault.addItems(gifts, ['Ring']);
    await vault.lock(diary);
    return { travel, lisbon, long, todo, milk, diary, gifts, ring };
}

async function recordFirstRefresh({ network, runStep }) {
    network.mode = 'unreachable';
    await runStep('loadPage', { id: 'root' });
    network.mode = 'connected';
    await runStep('refreshCache');
    await runStep('refreshCache');
}

async function recordOfflineWrites({ network, runStep }, ids) {
    network.mode = 'unreachable';
    await runStep('loadPage', { id: ids.long });
    await runStep('loadPage', { id: ids.diary, isLocked: true });
    await runStep('submitPasscode', { code: '1234' });
    await runStep('addText', { id: buildRequestId(1), kind: 'todo', text: 'Eggs' });
    await runStep('setDone', { id: buildRequestId(2), listId: ids.todo, itemId: ids.milk, done: false });
    await runStep('setDone', { id: buildRequestId(3), listId: ids.todo, itemId: ids.milk, done: true });
    await runStep('enterBackground');
    await runStep('loadPage', { id: ids.todo });
    network.mode = 'dropReplies';
    await runStep('flushOutbox');
    network.mode = 'connected';
    await runStep('flushOutbox');
    await runStep('loadPage', { id: ids.todo });
    await runStep('refreshCache');
}

async function recordUnlock({ runStep }, ids, clock) {
    await runStep('submitPasscode', { code: '1111' });
    await runStep('submitPasscode', { code: '1234' });
    await runStep('loadPage', { id: ids.gifts });
    await runStep('setDone', { id: buildRequestId(4), listId: ids.gifts, itemId: ids.ring, done: true });
    clock.now += TOKEN_LIFETIME_MS + 1;
    await runStep('addText', { id: buildRequestId(5), kind: 'note', text: 'A thought' });
    await runStep('flushOutbox');
    await runStep('loadPage', { id: ids.gifts });
    await runStep('submitPasscode', { code: '1234' });
    await runStep('flushOutbox');
    await runStep('enterBackground');
}

async function recordEviction({ runStep }, ids, phone) {
    await phone.vault.lock(ids.travel);
    await phone.vault.remove([ids.long]);
    await runStep('applyContext', (await phone.enterBackground()).context);
    await runStep('loadPage', { id: 'root' });
    await runStep('refreshCache');
    await runStep('loadPage', { id: ids.long });
}

async function recordAppLock({ runStep }, ids, phone) {
    await phone.session.appLock.turnOn();
    await runStep('loadPage', { id: ids.lisbon });
    await runStep('applyContext', (await phone.enterBackground()).context);
    await runStep('refreshCache');
    await runStep('loadPage', { id: 'root' });
    for (const code of ['0001', '0002', '0003', '0004']) await phone.session.passcode.check(code);
    await runStep('submitPasscode', { code: '0005' });
}

test('the phone and the stand-in watch exchange the messages in the fixture', async (t) => {
    const clock = { now: Date.now() };
    t.mock.method(Date, 'now', () => clock.now);
    t.mock.method(performance, 'now', () => 0);
    const phone = await startPhone(t, { passcode: '1234' });
    const ids = await createLibrary(phone.vault);
    const recorder = createRecorder(phone.transport);

    await recordFirstRefresh(recorder);
    await recordOfflineWrites(recorder, ids);
    await recordUnlock(recorder, ids, clock);
    await recordEviction(recorder, ids, phone);
    await recordAppLock(recorder, ids, phone);

    const actual = serializeSteps(recorder.steps, ids);
    if (process.env.UPDATE_FIXTURE) await writeFile(FIXTURE_URL, actual);
    const expected = await readFile(FIXTURE_URL, 'utf8');
    assert.deepEqual(parseJsonLines(actual), parseJsonLines(expected));
});
