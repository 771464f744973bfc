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
    until,
    vaultOf,
    write,
} from './devices.js';

async function withTwoPhones(t) {
    const world = createWorld(t);
    const cloud = createCloudAccount();
    const device = world.createDevice({ isPhone: true, cloud });
    const session = await device.launch();
    const note = await write(session, 'Diary');
    await vaultOf(session).setPhoto(note, { bytes: new Uint8Array([1, 2, 3]), width: 1, height: 1 });
    await lockApp(session, '1234');
    await vaultOf(session).lock(note);
    await vaultOf(session).relock();
    await session.settings.set({ themeColor: 'rose' });
    await session.sync.now();
    const other = await world.createDevice({ isPhone: true, cloud }).launch();
    return { world, cloud, device, session, other };
}

async function assertFresh(device, session) {
    assert.deepEqual([phaseOf(session), titlesOf(session), session.passcode.isSet()], ['open', [], false]);
    assert.deepEqual([session.settings.get().themeColor, session.sync.getState().mode], ['blue', 'off']);
    assert.deepEqual([await storedVaultIds(device), await device.blobs.list()], [[], []]);
}

test('erasing this device leaves a fresh install that rejoins only when asked', async (t) => {
    const { device, session, other } = await withTwoPhones(t);
    await session.erase('device');
    await assertFresh(device, session);
    const again = await device.relaunch(session);
    await other.sync.now();
    await assertFresh(device, again);
    assert.deepEqual(titlesOf(other), ['Diary']);

    await again.linking.followCloud();
    await reaches(again, 'locked');
    assert.deepEqual(titlesOf(again), ['Diary']);
});

test('erasing everywhere also deletes what this device had not seen, and keeps the passcode elsewhere', async (t) => {
    const { world, device, session, other } = await withTwoPhones(t);
    await write(other, 'Written elsewhere');
    await other.sync.now();

    await session.erase('everywhere');
    await assertFresh(device, session);
    await other.sync.now();
    assert.deepEqual(
        [titlesOf(other), vaultOf(other).recentlyDeleted(), other.passcode.isSet()],
        [[], [], true],
    );
    const [{ records, photos }] = Object.values(world.server.snapshot());
    assert.deepEqual(
        [records.filter(({ purged }) => !purged).map(({ type }) => type), photos],
        [['security'], {}],
    );
});

test("erasing everywhere deletes nothing while the server can't be reached", async (t) => {
    const { device, session } = await withTwoPhones(t);
    device.setTrouble({ fail: true });
    await assert.rejects(session.erase('everywhere'), /Nothing was deleted/);
    assert.deepEqual(titlesOf(session), ['Diary']);
});

test('a forgotten passcode starts an empty vault, and the cloud account never reopens the old one', async (t) => {
    const { cloud, device, session, other } = await withTwoPhones(t);
    await session.appLock.lockNow();
    for (let count = 0; count < 5; count++) await session.appLock.unlock('0000');

    await session.forgotPasscode();
    await assertFresh(device, session);
    assert.equal(session.passcode.waitMs(), 0);

    await session.erase('device');
    await session.linking.followCloud();
    await until(cloud, () => cloud.items.has(`key.${session.getState().vaultId}`));
    assert.deepEqual([titlesOf(session), session.sync.getState().hasOffer], [[], false]);
    assert.deepEqual(titlesOf(other), ['Diary']);
});
