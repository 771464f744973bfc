import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storedVaultIds } from '../../vault/store/stored_vaults.js';
import {
    createCloudAccount,
    createWorld,
    lockApp,
    phaseOf,
    reaches,
    titlesOf,
    turnOnSync,
    until,
    write,
} from './devices.js';

test('a fresh install makes a key, and opens the same notes and settings after a restart', async (t) => {
    const device = createWorld(t).createDevice();
    const first = await device.launch();
    await write(first, 'Groceries');
    await first.settings.set({ themeColor: 'rose', sort: 'title' });

    const second = await device.relaunch(first);
    assert.deepEqual(titlesOf(second), ['Groceries']);
    assert.equal(second.settings.get().themeColor, 'rose');
    assert.equal(second.sync.getState().mode, 'off');
    assert.deepEqual(device.connections, []);
});

test('damaged settings fall back to the defaults, and cannot turn the app lock off', async (t) => {
    const device = createWorld(t).createDevice({ isPhone: true });
    let session = await device.launch();
    await lockApp(session, '1234');

    for (const stored of ['{"themeColor', '{"appLock": false}']) {
        device.storage.values.set('session/settings', stored);
        session = await device.relaunch(session);
        assert.equal(phaseOf(session), 'locked');
        assert.deepEqual([session.settings.get().themeColor, session.settings.get().appLock], ['blue', true]);
    }
});

test('notes restored without the keychain open recovery, and only their own phrase opens them', async (t) => {
    const world = createWorld(t);
    const device = world.createDevice({ isPhone: true });
    const before = await device.launch();
    await write(before, 'Passport');
    const phrase = await turnOnSync(before);
    const otherPhrase = await turnOnSync(await world.createDevice().launch());
    await before.close();
    device.secrets.clear();

    const session = await device.launch();
    assert.equal(phaseOf(session), 'recovery');
    await assert.rejects(session.linking.recover(otherPhrase), /isn't the one for the notes on this device/);
    assert.equal(device.secrets.size, 0);

    await session.linking.recover(phrase);
    assert.deepEqual(titlesOf(session), ['Passport']);
});

test('recovery ends by itself when the key arrives from the cloud, and keeps the app lock', async (t) => {
    const cloud = createCloudAccount();
    const device = createWorld(t).createDevice({ isPhone: true, cloud });
    const before = await device.launch();
    await write(before, 'Passport');
    await lockApp(before, '1234');
    await until(cloud, () => cloud.items.size > 0);
    await before.close();
    device.secrets.clear();
    cloud.setSignedIn(false);

    const session = await device.launch();
    assert.equal(phaseOf(session), 'recovery');
    cloud.setSignedIn(true);
    await reaches(session, 'locked');
    await session.appLock.unlock('1234');
    assert.deepEqual(titlesOf(session), ['Passport']);
});

test("another phone's notes restored over this one's key open recovery", async (t) => {
    const world = createWorld(t);
    const [old, current] = [world.createDevice({ isPhone: true }), world.createDevice({ isPhone: true })];
    await write(await old.launch(), 'Passport');
    await (await current.launch()).close();
    old.storage.values.forEach((value, key) => current.storage.values.set(key, value));

    assert.equal(phaseOf(await current.launch()), 'recovery');
    assert.equal((await storedVaultIds(current)).length, 1);
});

test('recovery can be left by erasing the device', async (t) => {
    const device = createWorld(t).createDevice();
    const before = await device.launch();
    await write(before, 'Passport');
    await before.close();
    device.secrets.clear();

    const session = await device.launch();
    await session.erase('device');
    assert.deepEqual(titlesOf(session), []);
    assert.deepEqual(await storedVaultIds(device), []);
});

test('a keychain error is not taken for a missing key', async (t) => {
    const device = createWorld(t).createDevice({ isPhone: true });
    const before = await device.launch();
    const { vaultId } = before.getState();
    const stored = new Map(device.secrets);
    const failing = t.mock.method(device.keychain, 'get', () =>
        Promise.reject(new Error('Not yet unlocked')),
    );

    const session = await device.relaunch(before);
    assert.equal(phaseOf(session), 'failed');
    assert.deepEqual(device.secrets, stored);

    failing.mock.restore();
    session.lifecycle.become('active');
    await reaches(session, 'open');
    assert.equal(session.getState().vaultId, vaultId);
});

test('a reinstall that keeps the keychain fetches the notes again, behind the same app lock', async (t) => {
    const device = createWorld(t).createDevice({ isPhone: true });
    const before = await device.launch();
    await write(before, 'Passport');
    await turnOnSync(before, await lockApp(before, '1234'));
    await before.close();
    device.storage.values.clear();

    const session = await device.launch();
    assert.equal(phaseOf(session), 'locked');
    await session.appLock.unlock('1234');
    assert.deepEqual(titlesOf(session), ['Passport']);
});

test('a reinstall of an app that never synced starts fresh, with no lock left over', async (t) => {
    const device = createWorld(t).createDevice({ isPhone: true });
    const before = await device.launch();
    await lockApp(before, '1234');
    await before.close();
    device.storage.values.clear();

    const session = await device.launch();
    assert.deepEqual([phaseOf(session), session.passcode.isSet()], ['open', false]);
});
