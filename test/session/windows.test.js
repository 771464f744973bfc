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
    vaultOf,
    write,
} from './devices.js';

async function withTwoWindows(t) {
    const world = createWorld(t);
    const browser = world.createDevice();
    const [left, right] = await Promise.all([browser.launch(), browser.launch()]);
    const rightFollows = () => until(right, ({ vaultId }) => vaultId === left.getState().vaultId);
    return { world, browser, left, right, rightFollows };
}

test('two windows opened at once on a fresh profile share one key', async (t) => {
    const { left, right } = await withTwoWindows(t);
    assert.equal(left.getState().vaultId, right.getState().vaultId);
    await write(left, 'Groceries');
    await until(vaultOf(right), () => titlesOf(right).length > 0);
    assert.deepEqual(titlesOf(right), ['Groceries']);
});

test("windows follow each other's settings, and neither undoes the other's", async (t) => {
    const { browser, left, right } = await withTwoWindows(t);
    await Promise.all([
        left.settings.set({ themeColor: 'teal' }),
        right.settings.set({ appearance: 'dark' }),
    ]);
    const hasBoth = ({ themeColor, appearance }) => themeColor === 'teal' && appearance === 'dark';
    await Promise.all([until(left.settings, hasBoth), until(right.settings, hasBoth)]);
    assert.ok(hasBoth((await browser.launch()).settings.get()));
});

test('windows share the app lock and its lockout, and each is unlocked by itself', async (t) => {
    const { left, right } = await withTwoWindows(t);
    await lockApp(left, '1234');
    await reaches(right, 'locked');
    assert.equal(phaseOf(left), 'open');
    await right.appLock.unlock('1234');

    await right.appLock.lockNow();
    await reaches(left, 'locked');
    for (const window of [left, right, left, right, left]) await window.appLock.unlock('0000');
    await until(right.passcode, ({ waitSeconds }) => waitSeconds > 0);
    assert.ok((await right.appLock.unlock('1234')).waitMs > 0);
});

test('a join in one window takes the other along, with its notes', async (t) => {
    const { world, browser, left, right, rightFollows } = await withTwoWindows(t);
    const phone = await world.createDevice({ isPhone: true }).launch();
    await write(phone, 'From the phone');
    await write(right, 'From the right');

    await join(left, await turnOnSync(phone));
    await rightFollows();
    assert.deepEqual(titlesOf(right), ['From the phone', 'From the right']);
    assert.deepEqual(await storedVaultIds(browser), [phone.getState().vaultId]);
});

test('an erasure in one window empties the other', async (t) => {
    const { browser, left, right, rightFollows } = await withTwoWindows(t);
    await write(right, 'Diary');
    await left.erase('device');
    await rightFollows();
    assert.deepEqual([titlesOf(right), await storedVaultIds(browser)], [[], []]);
});
