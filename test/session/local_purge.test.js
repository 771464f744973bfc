import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCloudAccount, createWorld, installClock, vaultOf, write } from './devices.js';

const DAY_MS = 86_400_000;

// Returns a device, with the app closed, that has one note in Recently deleted.
async function createDeviceWithDeletedNote(t, deviceOptions) {
    const device = createWorld(t).createDevice(deviceOptions);
    const session = await device.launch();
    await vaultOf(session).remove([await write(session, 'Receipts')]);
    await session.close();
    return device;
}

// Launches the app under a mock clock. `advanceTime` also waits for each purge that it starts.
async function launchWithMockClock(t, device, dateOffsetMs = 0) {
    const clock = installClock(t);
    clock.moveDate(dateOffsetMs);
    const vault = vaultOf(await device.launch());
    const purgeSpy = t.mock.method(vault, 'purgeExpired');

    async function advanceTime(durationMs) {
        await clock.run(durationMs);
        await Promise.all(purgeSpy.mock.calls.map(({ result }) => result));
    }

    return { vault, advanceTime };
}

test('a local-only device purges a 30-day-old deletion after launch', async (t) => {
    const device = await createDeviceWithDeletedNote(t);
    const { vault, advanceTime } = await launchWithMockClock(t, device, 30 * DAY_MS);

    await advanceTime(3000);

    assert.equal(vault.recentlyDeleted().length, 0);
});

test('a local-only device that stays open purges on day 30 and not on day 29', async (t) => {
    const device = await createDeviceWithDeletedNote(t);
    const { vault, advanceTime } = await launchWithMockClock(t, device);

    await advanceTime(29 * DAY_MS);
    assert.equal(vault.recentlyDeleted().length, 1);

    await advanceTime(DAY_MS);
    assert.equal(vault.recentlyDeleted().length, 0);
});

test('a device that synced and then signed out purges by its own clock', async (t) => {
    const cloud = createCloudAccount();
    const device = await createDeviceWithDeletedNote(t, { isPhone: true, cloud });
    cloud.setSignedIn(false);
    const { vault, advanceTime } = await launchWithMockClock(t, device);

    await advanceTime(30 * DAY_MS);

    assert.equal(vault.recentlyDeleted().length, 0);
});

test('an offline device with sync on does not purge by its own clock', async (t) => {
    const device = await createDeviceWithDeletedNote(t, { isPhone: true, cloud: createCloudAccount() });
    device.setTrouble({ fail: true });
    const { vault, advanceTime } = await launchWithMockClock(t, device);

    await advanceTime(30 * DAY_MS);

    assert.equal(vault.recentlyDeleted().length, 1);
});
