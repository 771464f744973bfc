import { control, enterPasscode, openItem, press, text } from './support/actions.js';
import { expect, test } from './support/synced_fixtures.js';

test('a code shortened to three digits with Backspace is rejected', async ({ device: page }) => {
    await press(page, 'Settings', 'Set passcode');
    await expect(text(page, 'A forgotten passcode cannot be recovered.')).toBeVisible();

    await page.keyboard.type('12345');
    await page.keyboard.press('Backspace');
    await press(page, 'Backspace', 'Continue');

    await expect(text(page, 'A passcode has 4 to 8 digits')).toBeVisible();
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
