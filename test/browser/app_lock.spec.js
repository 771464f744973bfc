import { makePasscode } from '../../vault/locks/passcode.js';
import { createNodeParts } from '../support/node_parts.js';
import { control, enterPasscode, field, press, text } from './support/actions.js';
import { dumpPage, setPageHidden } from './support/page_state.js';
import { atEachSize, expect, test as base } from './support/synced_fixtures.js';

const test = base.extend({
    // Opens Settings on a device with one note, the passcode 1234 and app lock on.
    openWithAppLock: ({ otherDevice, openSyncedDevice }, use) =>
        use(async (options) => {
            await otherDevice.setPasscode('1234');
            await otherDevice.vault.createNote(null, { title: 'Diary', body: 'lighthouse' });
            const page = await openSyncedDevice(options);
            await expect(text(page, 'Diary')).toBeVisible();
            await press(page, 'Settings', 'App lock');
            await expect(control(page, 'App lock')).toBeChecked();
            return page;
        }),
});

const installClock = (page) => page.clock.install();

async function pauseClock(page) {
    // pauseAt rejects a time in the past, and the page's clock runs until the call arrives.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

async function enterWrongPasscodes(page, attemptCount) {
    const emptyCode = page.getByRole('img', { name: '0 digits entered' });
    await expect(emptyCode).toBeVisible();
    for (let attempt = 0; attempt < attemptCount; attempt++) {
        await page.keyboard.type('0000\n');
        await expect(emptyCode).toBeVisible();
    }
}

atEachSize(() => {
    test('acceptance 5: five wrong codes disable input for 30 s with a countdown', async ({
        openWithAppLock,
    }) => {
        const page = await openWithAppLock({ beforeOpen: installClock });
        await press(page, 'Lock now');
        await pauseClock(page);

        await enterWrongPasscodes(page, 5);

        await expect(page.getByRole('timer')).toHaveText('Too many tries. Wait 30 s');
        await page.clock.fastForward(29_000);
        await expect(page.getByRole('timer')).toHaveText('Too many tries. Wait 1 s');
        await expect(control(page, '1')).toBeDisabled();
        await page.keyboard.type('1234');
        await expect(page.getByRole('img', { name: '0 digits entered' })).toBeVisible();
        await page.clock.fastForward(1000);
        await expect(control(page, '1')).toBeEnabled();
    });
});

test('a background period under 30 s covers the app without locking it', async ({ openWithAppLock }) => {
    const page = await openWithAppLock({ beforeOpen: installClock });
    const cover = page.getByRole('heading', { name: 'Foldaway' });
    await pauseClock(page);

    await setPageHidden(page, true);
    await expect(cover).toBeVisible();
    await page.clock.fastForward(29_000);
    await setPageHidden(page, false);

    await expect(cover).toBeHidden();
    await expect(control(page, 'App lock')).toBeVisible();
});

test('after 30 s in the background only the lock screen is mounted', async ({ openWithAppLock }) => {
    const page = await openWithAppLock({ beforeOpen: installClock });

    await setPageHidden(page, true);
    await page.clock.fastForward(30_000);
    await setPageHidden(page, false);

    await expect(text(page, 'Enter your passcode')).toBeVisible();
    expect(await dumpPage(page)).not.toMatch(/Diary|lighthouse|Favorites/);
});

test('unlocking at launch opens the last tab', async ({ openWithAppLock }) => {
    const page = await openWithAppLock();
    await page.goto('/');

    await enterPasscode(page, '1234');

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test("the lock screen's scrambled heading resolves to the app's name", async ({ openWithAppLock }) => {
    const page = await openWithAppLock({ beforeOpen: installClock, reducedMotion: 'no-preference' });
    const heading = page.getByRole('heading', { name: 'Foldaway' });
    await pauseClock(page);

    await press(page, 'Lock now');

    await expect(heading).not.toHaveText('Foldaway');
    await page.clock.runFor(1000);
    await expect(heading).toHaveText('Foldaway');
});

test('a desktop that was closed while the passcode changed asks for the old one', async ({
    openWithAppLock,
    otherDevice,
}) => {
    const page = await openWithAppLock({ size: 'desktop' });
    await page.goto('about:blank');
    const { security } = otherDevice.vault;
    const [{ id }] = security.passcodes();
    await security.savePasscodes([{ id, ...(await makePasscode(createNodeParts(), '5678')) }]);
    await otherDevice.sync();

    await page.goto('/');
    await enterPasscode(page, '5678');

    await expect(page.getByText('Enter the old one here, once.')).toBeVisible();
    await page.keyboard.type('1234\n');
    await expect(control(page, 'App lock')).toBeChecked();
});

test('"Forgot passcode" starts an empty library once ERASE is typed', async ({ openWithAppLock }) => {
    const page = await openWithAppLock();
    await press(page, 'Lock now', 'Forgot passcode', 'Erase this device');
    await expect(text(page, 'Type ERASE first')).toBeVisible();

    await field(page, 'Type ERASE to confirm').fill('erase');
    await press(page, 'Erase this device');

    await expect(text(page, 'No notes yet — tap + to write your first')).toBeVisible();
    await press(page, 'Settings');
    await expect(control(page, 'Set passcode')).toBeVisible();
    await expect(control(page, 'Join your other devices')).toBeHidden();
});
