import { control, press, text } from './support/actions.js';
import { atEachSize, expect, test } from './support/synced_fixtures.js';

const EMPTY_LIBRARY = 'No notes yet — tap + to write your first';
const DARK_GREEN = 'rgb(108, 203, 115)';
const DARK_TEXT = 'rgb(224, 224, 224)';

async function expectDarkGreenTheme(page) {
    await expect(control(page, 'Dark')).toHaveCSS('background-color', DARK_GREEN);
    await expect(text(page, 'Appearance')).toHaveCSS('color', DARK_TEXT);
}

// Settings are written under this Web Lock, so acquiring it waits for the pending writes.
const waitForSettingsWrite = (page) =>
    page.evaluate(() => navigator.locks.request('session/settings', () => {}));

atEachSize(() => {
    test('acceptance 12: a theme color and dark mode apply at once and persist after a restart', async ({
        device: page,
    }) => {
        await press(page, 'Settings', 'Green');
        await waitForSettingsWrite(page);
        await press(page, 'Dark');
        await expectDarkGreenTheme(page);

        await waitForSettingsWrite(page);
        await page.reload();
        await expectDarkGreenTheme(page);
    });
});

test('deleting from this device keeps the notes on other devices', async ({
    otherDevice,
    openSyncedDevice,
}) => {
    const noteId = await otherDevice.vault.createNote(null, { title: 'Diary', body: '' });
    const page = await openSyncedDevice({ path: '/settings' });

    await press(page, 'Delete all data', 'This device', 'Delete from this device');

    await expect(text(page, EMPTY_LIBRARY)).toBeVisible();
    await otherDevice.sync();
    expect(otherDevice.vault.children(null)).toEqual([noteId]);
});

test('deleting from every device empties other devices too', async ({ otherDevice, openSyncedDevice }) => {
    await otherDevice.vault.createNote(null, { title: 'Diary', body: '' });
    const page = await openSyncedDevice({ path: '/settings' });

    await press(page, 'Delete all data', 'Every device', 'Delete from every device');

    await expect(text(page, EMPTY_LIBRARY)).toBeVisible();
    await otherDevice.sync();
    expect(otherDevice.vault.isEmpty()).toBe(true);
});
