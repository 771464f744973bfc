import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storedVaultIds } from '../../vault/store/stored_vaults.js';
import {
    createWorld,
    join,
    phaseOf,
    reaches,
    titlesOf,
    turnOnSync,
    until,
    vaultOf,
    write,
} from './devices.js';

async function withTwoLinked(t) {
    const world = createWorld(t);
    const devices = [world.createDevice(), world.createDevice()];
    const [first, second] = await Promise.all(devices.map((device) => device.launch()));
    const note = await write(first, 'Groceries', 'milk');
    const phrase = await turnOnSync(first);
    await join(second, phrase);
    return { world, devices, first, second, note, phrase };
}

test("joining needs the device's own passcode, and brings its notes along with their locks and photos", async (t) => {
    const { world, first, phrase } = await withTwoLinked(t);
    const device = world.createDevice();
    const session = await device.launch();
    const proof = await session.passcode.set('1234');
    const note = await write(session, 'PINs', '4821');
    await vaultOf(session).setPhoto(note, { bytes: new Uint8Array([1, 2, 3]), width: 1, height: 1 });
    await vaultOf(session).lock(note);

    await assert.rejects(join(session, phrase, { passcodeIds: [] }), { code: 'locked' });
    await assert.rejects(session.linking.reveal(), { code: 'locked' });
    await join(session, phrase, proof);
    assert.deepEqual(await storedVaultIds(device), [first.getState().vaultId]);

    await session.sync.now();
    await first.sync.now();
    assert.deepEqual(titlesOf(first), ['Groceries', 'PINs']);
    assert.ok(vaultOf(first).entry(note).isLocked);
    vaultOf(first).unlock([note], (await first.passcode.check('1234')).proof);
    assert.equal((await vaultOf(first).readNote(note)).body, '4821');
    assert.deepEqual([...(await vaultOf(first).readPhoto(note)).bytes], [1, 2, 3]);
});

test('a phrase that the server holds nothing for says so, and an empty library can be joined', async (t) => {
    const world = createWorld(t);
    const [first, second] = await Promise.all([world.createDevice().launch(), world.createDevice().launch()]);
    const { phrase } = await first.linking.reveal();
    await assert.rejects(second.linking.findLibrary(phrase), /The server holds nothing for this phrase/);
    assert.deepEqual(world.server.snapshot(), {});

    await join(second, await turnOnSync(first));
    assert.equal(second.getState().vaultId, first.getState().vaultId);
});

test('a join that loses the server shows no notes, and can be tried again or cancelled', async (t) => {
    const { world, phrase } = await withTwoLinked(t);
    const device = world.createDevice();
    const session = await device.launch();
    await write(session, 'Mine');
    const library = await session.linking.findLibrary(phrase);
    device.setTrouble({ fail: true });

    await session.linking.join(library);
    await until(session, ({ move }) => move.error);
    assert.deepEqual([phaseOf(session), vaultOf(session)], ['joining', null]);
    await session.linking.cancelMove();
    assert.deepEqual([titlesOf(session), session.sync.getState().mode], [['Mine'], 'off']);

    await session.linking.join(library);
    await until(session, ({ move }) => move.error);
    device.setTrouble({});
    await session.retry();
    await reaches(session, 'open');
    assert.deepEqual(titlesOf(session), ['Groceries', 'Mine']);
});

test('after the key is replaced, another device links again and keeps its unsent edits, once', async (t) => {
    const { world, devices, first, second, note, phrase } = await withTwoLinked(t);
    devices[1].setTrouble({ fail: true });
    await vaultOf(second).rename(note, 'Shopping');
    await write(second, 'Unsent');

    await first.linking.replaceKey();
    await reaches(first, 'open');
    assert.ok(first.sync.getState().isPhraseNew);
    const spaces = Object.values(world.server.snapshot());
    assert.deepEqual(
        spaces.map(({ closed, records }) => [closed, records.length > 0]),
        [
            [true, false],
            [false, true],
        ],
    );

    devices[1].setTrouble({});
    await assert.rejects(second.sync.now(), { kind: 'closed' });
    assert.deepEqual([second.sync.getState().mode, titlesOf(second)], ['closed', ['Shopping', 'Unsent']]);
    await assert.rejects(second.linking.findLibrary(phrase), /This phrase was replaced/);

    await join(second, (await first.linking.reveal()).phrase);
    await second.sync.now();
    await first.sync.now();
    assert.deepEqual(
        [titlesOf(first), titlesOf(second)],
        [
            ['Shopping', 'Unsent'],
            ['Shopping', 'Unsent'],
        ],
    );
});

test('the old space stays open if the server refuses any of the new copy', async (t) => {
    const { devices, first, second, note } = await withTwoLinked(t);
    devices[0].setTrouble({ reject: ({ id }) => id === note });
    await first.linking.replaceKey();
    await until(first, ({ move }) => move.error);
    assert.match(first.getState().move.error.message, /the old key is still in use/);

    await first.linking.cancelMove();
    await second.sync.now();
    assert.equal(first.getState().vaultId, second.getState().vaultId);
    assert.deepEqual(titlesOf(first), ['Groceries']);
});

test("with no address the app stays local, and a new one is tried without the vault's token", async (t) => {
    const device = createWorld(t).createDevice({ isPhone: true, address: null });
    const session = await device.launch();
    assert.equal(session.sync.getState().mode, 'no_server');

    device.setTrouble({ fail: true });
    await assert.rejects(session.linking.setAddress('typo.example.com'), { code: 'bad_address' });
    assert.equal(session.sync.getState().address, null);

    device.setTrouble({});
    await session.linking.setAddress('home.example.com');
    await turnOnSync(session);
    const [mistyped, , real] = device.connections;
    assert.equal(real.address, 'https://home.example.com');
    assert.notEqual(mistyped.token, real.token);
});
