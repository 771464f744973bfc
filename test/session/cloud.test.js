import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    createCloudAccount,
    createWorld,
    join,
    lockApp,
    reaches,
    titlesOf,
    turnOnSync,
    until,
    write,
} from './devices.js';

const isShared = (cloud, session) => until(cloud, () => cloud.items.has(`key.${session.getState().vaultId}`));
const isOffered = (session) => until(session.sync, ({ hasOffer }) => hasOffer);

async function withOnePhone(t) {
    const world = createWorld(t);
    const cloud = createCloudAccount();
    const first = await world.createDevice({ isPhone: true, cloud }).launch();
    await write(first, 'Groceries');
    await first.sync.now();
    await isShared(cloud, first);
    return { world, cloud, first };
}

// A keychain that has yet to hear from the first phone.
async function withLateKeychain(t) {
    const { world, cloud, first } = await withOnePhone(t);
    const late = createCloudAccount();
    const second = await world.createDevice({ isPhone: true, cloud: late }).launch();
    await isShared(late, second);
    function deliver() {
        const all = [...cloud.items, ...late.items];
        for (const each of [cloud, late]) {
            all.forEach(([name, value]) => each.items.set(name, value));
            each.notify();
        }
    }
    return { first, second, deliver };
}

test('a second device on the cloud account opens with the same notes, and shares no key of its own', async (t) => {
    const { world, cloud } = await withOnePhone(t);
    const second = await world.createDevice({ isPhone: true, cloud }).launch();
    await second.sync.now();
    assert.deepEqual(titlesOf(second), ['Groceries']);
    assert.equal(cloud.items.size, 1);
});

test('signed out, the app is local only, and signing in starts sync', async (t) => {
    const world = createWorld(t);
    const cloud = createCloudAccount();
    cloud.setSignedIn(false);
    const device = world.createDevice({ isPhone: true, cloud });
    const session = await device.launch();
    await write(session, 'Groceries');
    assert.deepEqual(
        [session.sync.getState().mode, device.connections, cloud.items.size],
        ['cloud_signed_out', [], 0],
    );

    cloud.setSignedIn(true);
    await isShared(cloud, session);
    await session.sync.now();
    assert.equal(Object.keys(world.server.snapshot()).length, 1);
});

test('an empty device that made its key too soon joins the older one by itself', async (t) => {
    const { first, second, deliver } = await withLateKeychain(t);
    deliver();
    await until(second, ({ vaultId }) => vaultId === first.getState().vaultId);
    assert.deepEqual(titlesOf(second), ['Groceries']);
});

test('a device with notes asks before it joins the older key, and the older one stays put', async (t) => {
    const { first, second, deliver } = await withLateKeychain(t);
    await write(second, 'Ideas');
    deliver();
    await isOffered(second);
    assert.deepEqual(titlesOf(second), ['Ideas']);

    await second.linking.joinOffer();
    await reaches(second, 'open');
    await second.sync.now();
    await first.sync.now();
    assert.deepEqual([titlesOf(first), first.sync.getState().hasOffer], [['Groceries', 'Ideas'], false]);
});

test("the server's address travels with the key", async (t) => {
    const { world, cloud, first } = await withOnePhone(t);
    await first.linking.setAddress('home.example.com');
    const second = await world.createDevice({ isPhone: true, cloud, address: null }).launch();
    assert.deepEqual(
        [titlesOf(second), second.sync.getState().address],
        [['Groceries'], 'https://home.example.com'],
    );

    await second.linking.setAddress('moved.example.com');
    await until(first.sync, ({ address }) => address === 'https://moved.example.com');
});

test('a replaced key is marked as superseded and never overwritten, and other devices follow', async (t) => {
    const { world, cloud, first } = await withOnePhone(t);
    const second = await world.createDevice({ isPhone: true, cloud }).launch();
    const [[oldName, oldItem]] = cloud.items;

    await first.linking.replaceKey();
    await isOffered(second);
    await second.linking.joinOffer();
    await reaches(second, 'open');
    const third = await world.createDevice({ isPhone: true, cloud }).launch();

    assert.equal(cloud.items.get(oldName), oldItem);
    assert.equal(new Set([first, second, third].map((session) => session.getState().vaultId)).size, 1);
    assert.deepEqual([titlesOf(second), titlesOf(third)], [['Groceries'], ['Groceries']]);
});

test('a library joined by phrase becomes the one that the cloud account hands on', async (t) => {
    const { world, cloud, first } = await withOnePhone(t);
    const oldId = first.getState().vaultId;
    const android = await world.createDevice({ isPhone: true }).launch();
    await join(first, await turnOnSync(android));
    await until(cloud, () => cloud.items.has(`superseded.${oldId}`));

    const tablet = await world.createDevice({ isPhone: true, cloud }).launch();
    assert.equal(tablet.getState().vaultId, android.getState().vaultId);
});

test('a locked device gives its key to no cloud account', async (t) => {
    const cloud = createCloudAccount();
    cloud.setSignedIn(false);
    const session = await createWorld(t).createDevice({ isPhone: true, cloud }).launch();
    await lockApp(session, '1234');
    await session.appLock.lockNow();

    cloud.setSignedIn(true);
    await until(session.sync, ({ lastSyncAt }) => lastSyncAt);
    assert.equal(cloud.items.size, 0);
    await session.appLock.unlock('1234');
    await isShared(cloud, session);
});
