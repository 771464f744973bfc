import assert from 'node:assert/strict';
import { test } from 'node:test';
import { argon2Verify } from 'hash-wasm';
import { makePasscode } from '../../vault/locks/passcode.js';
import { createNodeParts } from '../support/node_parts.js';
import { createWorld, installClock, join, lockApp, turnOnSync, vaultOf, write } from './devices.js';

async function miss(check, times) {
    let result;
    for (let count = 0; count < times; count++) result = await check('0000');
    return result;
}

async function withPasscode(t) {
    const clock = installClock(t);
    const device = createWorld(t).createDevice();
    const session = await device.launch();
    await session.passcode.set('1234');
    return { clock, device, session };
}

async function withTwoFirstPasscodes(t, codes) {
    const world = createWorld(t);
    const devices = [world.createDevice(), world.createDevice()];
    const sessions = await Promise.all(devices.map((device) => device.launch()));
    await join(sessions[1], await turnOnSync(sessions[0]));
    const notes = [];
    devices.forEach((device) => device.setTrouble({ fail: true }));
    for (const [index, session] of sessions.entries()) {
        await session.sync.now().catch(() => {});
        await session.passcode.set(codes[index]);
        notes.push(await write(session, `Note ${index}`, 'secret'));
        await vaultOf(session).lock(notes[index]);
    }
    devices.forEach((device) => device.setTrouble({}));
    for (const session of [...sessions, sessions[0]]) await session.sync.now();
    const [session] = sessions;
    async function opens(code) {
        await vaultOf(session).relock();
        const { proof } = await session.passcode.check(code);
        return notes.map((id) => Boolean(proof) && vaultOf(session).unlock([id], proof));
    }
    return { session, opens };
}

test('the passcode hash is salted Argon2id with 64 MiB and 3 passes', async () => {
    const { hash, salt } = await makePasscode(createNodeParts(), '1234');
    const encoded = `$argon2id$v=19$m=65536,t=3,p=1$${[salt, hash].join('$').replaceAll('=', '')}`;
    assert.ok(await argon2Verify({ password: '1234', hash: encoded }));
});

test('a passcode has 4 to 8 digits', async (t) => {
    const session = await createWorld(t).createDevice().launch();
    for (const code of ['', '123', '123456789', '12a4', '1234\n']) {
        await assert.rejects(session.passcode.set(code), /4 to 8 digits/);
    }
    await session.passcode.set('00000000');
    await assert.rejects(session.passcode.set('1234'), /already been set/);
    assert.ok((await session.passcode.check('00000000')).proof);
});

test('a changed passcode needs the old one, and opens what the old one locked', async (t) => {
    const { session } = await withPasscode(t);
    const note = await write(session, 'PINs', '4821');
    await vaultOf(session).lock(note);
    await vaultOf(session).relock();

    await assert.rejects(session.passcode.change({ passcodeIds: [] }, '5678'), { code: 'locked' });
    await session.passcode.change((await session.passcode.check('1234')).proof, '5678');

    assert.deepEqual(await session.passcode.check('1234'), { wrong: true });
    assert.ok(vaultOf(session).unlock([note], (await session.passcode.check('5678')).proof));
});

test("two first passcodes don't open each other's notes until both are entered", async (t) => {
    const { session, opens } = await withTwoFirstPasscodes(t, ['1111', '2222']);
    assert.ok(session.passcode.getState().isSplit);
    assert.deepEqual(
        [await opens('1111'), await opens('2222')],
        [
            [true, false],
            [false, true],
        ],
    );

    const [kept, other] = [await session.passcode.check('2222'), await session.passcode.check('1111')];
    await assert.rejects(session.passcode.unite(kept.proof, kept.proof), /the other passcode/);
    await session.passcode.unite(kept.proof, other.proof);

    assert.ok(!session.passcode.getState().isSplit);
    assert.deepEqual(
        [await opens('2222'), await opens('1111')],
        [
            [true, true],
            [false, false],
        ],
    );
});

test('two first passcodes with the same digits become one at their first use', async (t) => {
    const { session, opens } = await withTwoFirstPasscodes(t, ['1111', '1111']);
    assert.deepEqual(await opens('1111'), [true, true]);
    assert.ok(!session.passcode.getState().isSplit);
});

test('knowing one of two passcodes buys no free guesses at the other', async (t) => {
    const { session } = await withTwoFirstPasscodes(t, ['1111', '2222']);
    await miss(session.passcode.check, 4);
    assert.ok((await session.passcode.check('1111')).proof);
    assert.deepEqual(await session.passcode.check('0000'), { wrong: true, waitMs: 30_000 });
});

test('five wrong codes wait 30 s, each further one doubles it, and a right one clears the count', async (t) => {
    const { clock, session } = await withPasscode(t);
    const { check } = session.passcode;
    assert.deepEqual(await miss(check, 4), { wrong: true });
    assert.deepEqual(await miss(check, 1), { wrong: true, waitMs: 30_000 });

    await clock.run(29_000);
    assert.equal(session.passcode.getState().waitSeconds, 1);
    assert.deepEqual(await check('1234'), { waitMs: 1000 });
    await clock.run(1000);
    assert.deepEqual(await miss(check, 1), { wrong: true, waitMs: 60_000 });
    await clock.run(60_000);
    assert.deepEqual(await miss(check, 1), { wrong: true, waitMs: 120_000 });

    await clock.run(120_000);
    assert.ok((await check('1234')).proof);
    assert.deepEqual(await miss(check, 4), { wrong: true });
});

test('the app lock and item locks share one count, also for codes entered at once', async (t) => {
    installClock(t);
    const session = await createWorld(t).createDevice().launch();
    await lockApp(session, '1234');
    await miss(session.passcode.check, 3);
    await session.appLock.lockNow();

    const results = await Promise.all(['0001', '0002', '0003', '1234'].map(session.appLock.unlock));
    assert.deepEqual(results, [
        { wrong: true },
        { wrong: true, waitMs: 30_000 },
        { waitMs: 30_000 },
        { waitMs: 30_000 },
    ]);
});

test('neither killing the app nor moving the clock shortens a wait or clears the count', async (t) => {
    const { clock, device, session } = await withPasscode(t);
    await miss(session.passcode.check, 5);
    await clock.run(12_000);
    clock.moveDate(24 * 3_600_000);
    assert.equal(session.passcode.waitMs(), 18_000);

    const again = await device.relaunch(session);
    assert.deepEqual(await again.passcode.check('1234'), { waitMs: 18_000 });
    await clock.run(18_000);

    const later = await device.relaunch(again);
    assert.deepEqual(await miss(later.passcode.check, 1), { wrong: true, waitMs: 60_000 });
});

test('a guess counts even if the app is killed before it is judged', async (t) => {
    const { device, session } = await withPasscode(t);
    await miss(session.passcode.check, 4);
    session.power.writesLeft = 1;
    await assert.rejects(session.passcode.check('1234'));

    assert.equal((await device.relaunch(session)).passcode.waitMs(), 30_000);
});

test("no code is checked while the count can't be stored", async (t) => {
    const { device, session } = await withPasscode(t);
    t.mock.method(device.keychain, 'set', () => Promise.reject(new Error('Disk full')));
    await assert.rejects(session.passcode.check('1234'), /Free some space/);
});
