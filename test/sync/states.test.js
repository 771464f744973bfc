import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createSync } from '../../sync/sync.js';
import { SyncFailure } from '../../sync/sync_failure.js';
import { createListeners } from '../../vault/listeners.js';
import { createPhoto, listTitles, openDevices } from '../support/vaults.js';
import { waitUntil } from '../support/wait_until.js';

const waitForState = (sync, state) => waitUntil(() => sync.getState().state === state);

// setTimeout is mocked, so no result below depends on elapsed time.
function startSync(context, sync) {
    context.after(sync.stop);
    sync.start();
    return sync;
}

async function startFailingSync(context, kind) {
    const [{ client, sync }] = (await openDevices()).devices;
    const pull = context.mock.method(client, 'pull', () => Promise.reject(new SyncFailure(kind, 'Failed.')));
    startSync(context, sync);
    await waitUntil(() => pull.mock.callCount() === 1);
    await setImmediate();
    return { sync, pull };
}

async function openDeviceWithLargeQueue() {
    const [device] = (await openDevices()).devices;
    const { vault } = device;
    await vault.setPhoto(await vault.createNote(null, { title: 'Photo' }), createPhoto('photo'));
    await vault.importBatch(
        Array.from({ length: 300 }, () => ({ id: vault.newId(), type: 'note', body: 'x' })),
    );
    return device;
}

test.beforeEach(({ mock }) => mock.timers.enable({ apis: ['setTimeout'] }));

test('an edit reaches another running device without a manual sync', async (context) => {
    const { devices } = await openDevices();
    for (const { sync } of devices) await waitForState(startSync(context, sync), 'idle');
    await devices[0].vault.createNote(null, { title: 'Live' });
    await waitUntil(() => !devices[1].vault.isEmpty());
    assert.deepEqual(listTitles(devices[1].vault), ['Live']);
});

test('changes queued offline are sent when the network returns', async (context) => {
    const [{ vault, client }, remote] = (await openDevices()).devices;
    let isOnline = false;
    const network = { ...createListeners(), isOnline: () => isOnline };
    const sync = createSync({ vault, client, network });
    const states = new Set();
    sync.subscribe(() => states.add(sync.getState().state));
    client.misbehave({ fail: true });
    startSync(context, sync);
    await vault.createNote(null, { title: 'On a plane' });
    await setImmediate();
    assert.equal(sync.getState().waiting, 1);

    client.misbehave();
    isOnline = true;
    network.notify();
    await waitForState(sync, 'idle');
    await remote.sync.now();
    assert.deepEqual([...states], ['offline', 'syncing', 'idle']);
    assert.deepEqual(listTitles(remote.vault), ['On a plane']);
});

const EXPECTED_STATES_BY_FAILURE = {
    refused: { state: 'error', error: 'Failed.' },
    offline: { state: 'offline', error: null },
    timeout: { state: 'syncing', error: null },
};

for (const [kind, expected] of Object.entries(EXPECTED_STATES_BY_FAILURE)) {
    test(`a failure of kind "${kind}" sets the state "${expected.state}"`, async (context) => {
        const { sync } = await startFailingSync(context, kind);
        const { state, error } = sync.getState();
        assert.deepEqual({ state, error }, expected);
    });
}

test('retries back off exponentially', async (context) => {
    const { pull } = await startFailingSync(context, 'timeout');
    for (let second = 0; second < 60; second++) {
        context.mock.timers.tick(1000);
        await setImmediate();
    }
    // Delays are 1, 2, 4, 8, 16, 30, 30 s, each shortened by up to half.
    const callCount = pull.mock.callCount();
    assert.ok(callCount >= 6 && callCount <= 9, `Expected 6 to 9 calls in 60 s, got ${callCount}`);
});

test('a successful retry clears the error', async (context) => {
    const { sync, pull } = await startFailingSync(context, 'refused');
    pull.mock.restore();
    context.mock.timers.tick(1000);
    await waitForState(sync, 'idle');
    assert.equal(sync.getState().error, null);
});

test('Retry-After delays even changes saved after it', async (context) => {
    const [{ vault, client, sync }] = (await openDevices()).devices;
    await waitForState(startSync(context, sync), 'idle');
    const push = context.mock.method(client, 'push');
    push.mock.mockImplementationOnce(() =>
        Promise.reject(new SyncFailure('busy', 'Busy.', { retryAfterMs: 90_000 })),
    );
    await vault.createNote(null, { title: 'One' });
    await waitUntil(() => push.mock.callCount() === 1);
    await vault.createNote(null, { title: 'Two' });
    await setImmediate();

    context.mock.timers.tick(89_000);
    await vault.createNote(null, { title: 'Three' });
    assert.equal(push.mock.callCount(), 1);
    context.mock.timers.tick(1000);
    await waitUntil(() => sync.getState().waiting === 0);
});

test('a rejected record is named while the others sync', async () => {
    const [{ vault, client, sync }, remote] = (await openDevices()).devices;
    const rejectedId = await vault.createNote(null, { title: 'Rejected' });
    await vault.createNote(null, { title: 'Accepted' });
    client.misbehave({ reject: (record) => record.id === rejectedId });
    await sync.now();
    await remote.sync.now();
    assert.deepEqual(
        sync.getState().refused.map(({ title }) => title),
        ['Rejected'],
    );
    assert.deepEqual(listTitles(remote.vault), ['Accepted']);
});

test('a closed space stops sync and keeps the notes', async (context) => {
    const [{ vault, sync }, remote] = (await openDevices()).devices;
    await vault.createNote(null, { title: 'Local' });
    await waitForState(startSync(context, sync), 'idle');
    await remote.client.remove('space');
    await waitUntil(() => sync.getState().closed);
    assert.deepEqual(listTitles(vault), ['Local']);
});

test('a long upload reports its progress', async () => {
    const { sync } = await openDeviceWithLargeQueue();
    const reports = new Set();
    sync.subscribe(() => {
        const { progress } = sync.getState();
        if (progress) reports.add(`${progress.direction} ${progress.done}/${progress.total}`);
    });
    await sync.now();
    assert.deepEqual([...reports], ['up 250/302', 'up 301/302', 'up 302/302']);
});

test('text is uploaded before photos', async ({ mock }) => {
    const { client, sync } = await openDeviceWithLargeQueue();
    const push = mock.method(client, 'push');
    await sync.now();
    assert.equal(push.mock.calls.at(-1).arguments[0].type, 'photo');
});

test('a device does not download the records that it uploaded', async ({ mock }) => {
    const { client, sync } = await openDeviceWithLargeQueue();
    const pull = mock.method(client, 'pull');
    await sync.now();
    await sync.now();
    const pages = await Promise.all(pull.mock.calls.map((call) => call.result));
    assert.deepEqual(
        pages.flatMap((page) => page.records),
        [],
    );
});
