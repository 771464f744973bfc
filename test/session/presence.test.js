import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorld, installClock, phaseOf, until, vaultOf, write } from './devices.js';

async function withOpenLock(t, { isPhone = true, appLock = true } = {}) {
    const clock = installClock(t);
    const device = createWorld(t).createDevice({ isPhone });
    const session = await device.launch();
    const vault = vaultOf(session);
    const proof = await session.passcode.set('1234');
    if (appLock) await session.appLock.turnOn();
    const note = await write(session, 'PINs', '4821');
    await vault.lock(note);
    vault.unlock([note], proof);
    const isLocked = () => vault.entry(note).isLocked;
    return { clock, device, session, vault, note, proof, isLocked, become: session.lifecycle.become };
}

test('the app locks after 30 s in the background, and not sooner', async (t) => {
    const { clock, session, become } = await withOpenLock(t);
    for (const [awayMs, phase] of [
        [29_000, 'open'],
        [29_000, 'open'],
        [30_000, 'locked'],
    ]) {
        become('background');
        await clock.run(awayMs);
        become('active');
        assert.equal(phaseOf(session), phase);
    }
});

for (const [situation, dateMs, lateMs] of [
    ['the device slept', 31_000, 0],
    ['the date was set back', -3_600_000, 0],
    ['a computer noticed late that it was idle', 0, 31_000],
]) {
    test(`the app locks on return when ${situation}`, async (t) => {
        const { clock, session, become } = await withOpenLock(t);
        become('background', lateMs);
        clock.moveDate(dateMs);
        become('active');
        assert.equal(phaseOf(session), 'locked');
    });
}

test('going to the background saves the draft, ends unlocks, and covers the screen until they end', async (t) => {
    const { session, vault, note, proof, isLocked, become } = await withOpenLock(t, { appLock: false });
    const draft = vault.openDraft(note, {});
    await until(draft, ({ status }) => status === 'ready');
    draft.edit({ body: '4821 and 9930' });

    become('background');
    become('active');
    assert.ok(session.getState().covered || isLocked());
    await until(session, ({ covered }) => !covered);
    assert.ok(isLocked());

    await vault.flushDrafts();
    vault.unlock([note], proof);
    assert.equal((await vault.readNote(note)).body, '4821 and 9930');
});

test('losing focus saves at once', async (t) => {
    const { vault, note, become } = await withOpenLock(t, { isPhone: false });
    const draft = vault.openDraft(note, {});
    await until(draft, ({ status }) => status === 'ready');
    draft.edit({ body: 'typed' });
    become('inactive');
    await until(draft, ({ save }) => save === 'saved');
    assert.equal((await vault.readNote(note)).body, 'typed');
});

test("a phone's inactive state only shows the cover, and a desktop's not even that", async (t) => {
    const { clock, session, isLocked, become } = await withOpenLock(t);
    become('inactive');
    await clock.run(60_000);
    assert.deepEqual([session.getState().covered, phaseOf(session), isLocked()], [true, 'open', false]);
    become('active');
    assert.equal(session.getState().covered, false);

    const desktop = await createWorld(t).createDevice().launch();
    desktop.showingSecret(() => {});
    desktop.lifecycle.become('inactive');
    assert.equal(desktop.getState().covered, false);
});

test('the app switcher is hidden only while app lock is on, a lock is open or the key is shown', async (t) => {
    const { device, session, vault, become } = await withOpenLock(t, { appLock: false });
    assert.equal(device.isHiddenInSwitcher, true);
    await vault.relock();
    assert.equal(device.isHiddenInSwitcher, false);

    const stopShowing = session.showingSecret(() => stopShowing());
    assert.equal(device.isHiddenInSwitcher, true);
    become('background');
    assert.deepEqual([device.isHiddenInSwitcher, session.getState().covered], [false, false]);

    await session.appLock.turnOn();
    assert.deepEqual([device.isHiddenInSwitcher, session.getState().covered], [true, true]);
});

test('a picker that the app opened keeps locks open for a while', async (t) => {
    const { clock, session, isLocked, become } = await withOpenLock(t);
    await session.duringPrompt(async () => {
        become('background');
        await clock.run(90_000);
    });
    become('active');
    await clock.run(1);
    assert.deepEqual([phaseOf(session), isLocked()], ['open', false]);
});

test('the grace ends after two minutes, even if the picker never answers', async (t) => {
    const { clock, session, vault, isLocked, become } = await withOpenLock(t);
    session.duringPrompt(() => new Promise(() => {}));
    become('background');
    await clock.run(120_000);
    await until(vault, isLocked);
    assert.equal(phaseOf(session), 'locked');

    become('active');
    await session.appLock.unlock('1234');
    become('background');
    await clock.run(30_000);
    assert.equal(phaseOf(session), 'locked');
});

test('the grace ends when the picker closes and the user stays away', async (t) => {
    const { clock, session, vault, isLocked, become } = await withOpenLock(t);
    await session.duringPrompt(async () => become('background'));
    await clock.run(2000);
    await until(vault, isLocked);
    assert.equal(phaseOf(session), 'open');
    await clock.run(28_000);
    assert.equal(phaseOf(session), 'locked');
});
