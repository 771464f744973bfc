import { control, enterPasscode, openItem, press, text } from './support/actions.js';
import { expect, test } from './support/synced_fixtures.js';

test.describe('passcode setup', () => {
    test.beforeEach(async ({ device: page }) => {
        await press(page, 'Settings', 'Set passcode');
        await expect(text(page, 'A forgotten passcode cannot be recovered.')).toBeVisible();
    });

    test('rejects a code shortened to three digits', async ({ device: page }) => {
        await page.keyboard.type('12345');
        await page.keyboard.press('Backspace');
        await press(page, 'Backspace', 'Continue');

        await expect(text(page, 'A passcode has 4 to 8 digits')).toBeVisible();
    });

    test('rejects a confirmation that differs from the code', async ({ device: page }) => {
        await page.keyboard.type('1234\n1243\n');

        await expect(text(page, "Codes don't match")).toBeVisible();
    });
});

test('locking an item without a passcode opens passcode setup first', async ({
    otherDevice,
    openSyncedDevice,
}) => {
    await otherDevice.vault.createNote(null, { title: 'Diary', body: 'lighthouse' });
    const page = await openSyncedDevice();

    await text(page, 'Diary').click({ button: 'right' });
    await press(page, 'Lock');
    await expect(text(page, 'Set a passcode')).toBeVisible();
    await page.keyboard.type('1234\n1234\n');

    await expect(page.getByText('lighthouse')).toBeHidden();
    await openItem(page, 'Diary');
    await expect(text(page, 'This note is locked')).toBeVisible();
});

test('changing the passcode requires the current one', async ({ otherDevice, openSyncedDevice }) => {
    await otherDevice.setPasscode('1234');
    const page = await openSyncedDevice({ path: '/settings' });

    await press(page, 'Change passcode');
    await enterPasscode(page, '1111');
    await expect(text(page, 'Wrong passcode')).toBeVisible();
    await page.keyboard.type('1234\n');
    await expect(text(page, 'Set a new passcode')).toBeVisible();
    await page.keyboard.type('24680135\n24680135\n');

    await expect(text(page, 'Passcode changed')).toBeVisible();
});

test('passcodes set on two devices merge once both are entered', async ({
    otherDevice,
    openSyncedDevice,
}) => {
    await otherDevice.setPasscode('1234');
    await otherDevice.setPasscode('5678');
    const page = await openSyncedDevice({ path: '/settings' });

    await press(page, 'Make your passcodes one');
    await enterPasscode(page, '1234');
    await expect(text(page, 'Second passcode')).toBeVisible();
    await page.keyboard.type('5678\n');

    await expect(text(page, 'The passcodes are now one')).toBeVisible();
    await expect(control(page, 'Make your passcodes one')).toBeHidden();
});
