import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storedVaultIds } from '../../vault/store/stored_vaults.js';
import {
    createWorld,
    join,
    lockApp,
    phaseOf,
    reaches,
    titlesOf,
    turnOnSync,
    until,
    write,
} from './devices.js';

// Cuts the power before the first write of `change`, then before the second, and so on until it gets through.
// Each time, `check` gets the app as it is after the next launch.
async function crashAtEachWrite(t, { prepare, change, check }) {
    for (let writes = 0; ; writes++) {
        const world = createWorld(t);
        const device = world.createDevice();
        const session = await device.launch();
        await write(session, 'Mine');
        const prepared = await prepare(session, world);

        session.power.writesLeft = writes;
        const isCut = until(session.power, () => session.power.isCut);
        await Promise.race([isCut, change(session, prepared)]);
        const hasCrashed = session.power.isCut;

        const after = await device.relaunch(session);
        await check(after, { device, prepared, hasCrashed });
        await after.close();
        if (!hasCrashed) return assert.ok(writes > 1, 'the change has several steps');
    }
}

test('a first launch survives a crash at any step', async (t) => {
    for (const writesLeft of [0, 1, 2]) {
        const device = createWorld(t).createDevice();
        const crashed = device.start({ writesLeft });
        await reaches(crashed, 'failed');
        const session = await device.relaunch(crashed);
        await write(session, 'Mine');
        assert.deepEqual(titlesOf(await device.relaunch(session)), ['Mine']);
    }
});

test('joining survives a crash at any step', (t) =>
    crashAtEachWrite(t, {
        async prepare(session, world) {
            const other = await world.createDevice().launch();
            await write(other, 'Theirs');
            return { phrase: await turnOnSync(other), vaultId: other.getState().vaultId };
        },
        change: (session, { phrase }) => join(session, phrase),
        async check(session, { device, prepared, hasCrashed }) {
            const { vaultId } = session.getState();
            const hasJoined = vaultId === prepared.vaultId;
            assert.ok(hasJoined || hasCrashed);
            assert.deepEqual(titlesOf(session), hasJoined ? ['Mine', 'Theirs'] : ['Mine']);
            assert.deepEqual(await storedVaultIds(device), [vaultId]);
        },
    }));

test('replacing the key survives a crash at any step', (t) =>
    crashAtEachWrite(t, {
        prepare: (session, world) => turnOnSync(session).then(() => world),
        change: (session) => session.linking.replaceKey().then(() => reaches(session, 'open')),
        async check(session, { device, prepared: world }) {
            const other = await world.createDevice().launch();
            await join(other, (await session.linking.reveal()).phrase);
            assert.deepEqual([titlesOf(session), titlesOf(other)], [['Mine'], ['Mine']]);
            assert.deepEqual(await storedVaultIds(device), [session.getState().vaultId]);
        },
    }));

test('erasing survives a crash at any step: it has either not begun or it finishes', (t) =>
    crashAtEachWrite(t, {
        prepare: (session) => session.settings.set({ themeColor: 'rose' }),
        change: (session) => session.erase('device'),
        async check(session, { device, hasCrashed }) {
            const left = [
                titlesOf(session),
                session.settings.get().themeColor,
                (await storedVaultIds(device)).length,
            ];
            const isUntouched = hasCrashed && left[0].length > 0;
            assert.deepEqual(left, isUntouched ? [['Mine'], 'rose', 1] : [[], 'blue', 0]);
        },
    }));

test('changing the passcode under app lock survives a crash at any step', (t) =>
    crashAtEachWrite(t, {
        prepare: (session) => lockApp(session, '1234'),
        change: (session, proof) => session.passcode.change(proof, '5678'),
        async check(session, { device, hasCrashed }) {
            const opensWithOld = Boolean((await session.appLock.unlock('1234')).proof);
            if (!opensWithOld) await session.appLock.unlock('5678');
            assert.deepEqual([titlesOf(session), opensWithOld], [['Mine'], hasCrashed]);

            const isChanged = Boolean((await session.passcode.check('5678')).proof);
            const [right, wrong] = isChanged ? ['5678', '1234'] : ['1234', '5678'];
            const later = await device.relaunch(session);
            assert.ok((await later.appLock.unlock(wrong)).wrong);
            await later.appLock.unlock(right);
            assert.equal(phaseOf(later), 'open');
        },
    }));
