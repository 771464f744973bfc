import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unwrap } from '../../session/key_wrap.js';
import { createNodeParts } from '../support/node_parts.js';
import { createWorld, join, lockApp, phaseOf, titlesOf, turnOnSync, vaultOf, write } from './devices.js';

test('a phone starts locked, with its vault open behind the lock for quick add', async (t) => {
    const device = createWorld(t).createDevice({ isPhone: true });
    const before = await device.launch();
    await assert.rejects(before.appLock.turnOn(), /Set a passcode first/);
    await lockApp(before, '1234');

    const session = await device.relaunch(before);
    await vaultOf(session).quickAdd({ kind: 'note', text: 'Call Sam' });
    assert.ok((await session.passcode.check('1234')).proof);
    assert.deepEqual(await session.appLock.unlock('1111'), { wrong: true });
    await assert.rejects(session.appLock.turnOff(), { code: 'locked' });
    assert.equal(phaseOf(session), 'locked');

    await session.appLock.unlock('1234');
    assert.deepEqual([phaseOf(session), titlesOf(session)], ['open', ['Call Sam']]);
});

test('with app lock on, nothing stored on a desktop gives the vault key without the passcode', async (t) => {
    const device = createWorld(t).createDevice();
    const before = await device.launch();
    await write(before, 'Diary');
    const key = JSON.parse(device.secrets.get('keyring')).keys.current;
    await lockApp(before, '1234');
    await before.appLock.setBiometric(true);

    const stored = [...device.secrets.values()].join();
    const { sealedKeys, wraps, biometric } = JSON.parse(device.secrets.get('keyring'));
    assert.ok(![stored, ...device.storage.values.values()].join().includes(key));
    assert.doesNotMatch(stored, /"[\w+/]{43}="/, 'no bare 256-bit value is left');
    const [{ hash }] = vaultOf(before).security.passcodes();
    const lockKey = await unwrap(createNodeParts(), hash, wraps[0].wrapped);
    assert.equal(await unwrap(createNodeParts(), device.sensor.secret, biometric.wrapped), lockKey);
    assert.ok((await unwrap(createNodeParts(), lockKey, sealedKeys)).includes(key));

    const session = await device.relaunch(before);
    assert.deepEqual([phaseOf(session), vaultOf(session)], ['locked', null]);
    await session.appLock.unlock('1234');
    await session.appLock.turnOff();
    assert.deepEqual(titlesOf(await device.relaunch(session)), ['Diary']);
});

test('a desktop that was closed while the passcode changed needs the old one once', async (t) => {
    const world = createWorld(t);
    const phone = await world.createDevice({ isPhone: true }).launch();
    const proof = await lockApp(phone, '1234');
    const desktop = world.createDevice();
    const joined = await desktop.launch();
    await join(joined, await turnOnSync(phone, proof));
    assert.equal(phaseOf(joined), 'locked', 'a joining device starts with app lock on');
    await joined.close();
    await phone.passcode.change(proof, '5678');
    await phone.sync.now();

    const first = await desktop.launch();
    assert.deepEqual(await first.appLock.unlock('5678'), { wrong: true, mayNeedOldPasscode: true });
    await first.appLock.unlock('1234');
    await first.sync.now();

    const second = await desktop.relaunch(first);
    assert.ok((await second.appLock.unlock('1234')).wrong);
    await second.appLock.unlock('5678');
    assert.equal(phaseOf(second), 'open');
});

for (const isPhone of [true, false]) {
    test(`changed biometrics fall back to the passcode on a ${isPhone ? 'phone' : 'desktop'}`, async (t) => {
        const device = createWorld(t).createDevice({ isPhone });
        const before = await device.launch();
        await write(before, 'Diary');
        await before.passcode.change(await lockApp(before, '1111'), '1234');
        assert.ok(await before.appLock.setBiometric(true));

        const enrolled = await device.relaunch(before);
        device.sensor.accepts = false;
        assert.equal(await enrolled.appLock.unlockWithBiometrics(), false);
        device.sensor.accepts = true;
        assert.equal(await enrolled.appLock.unlockWithBiometrics(), true);
        assert.equal(phaseOf(enrolled), 'open');

        device.sensor.secret = null;
        const changed = await device.relaunch(enrolled);
        assert.equal(await changed.appLock.unlockWithBiometrics(), false);
        assert.deepEqual([phaseOf(changed), changed.settings.get().biometric], ['locked', false]);
        await changed.appLock.unlock('1234');
        assert.deepEqual(titlesOf(changed), ['Diary']);
    });
}
