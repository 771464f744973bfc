import { enterPasscode, field, openItem, press, text } from './support/actions.js';
import { dumpPage, setPageHidden } from './support/page_state.js';
import { atEachSize, expect, test } from './support/synced_fixtures.js';

// Sets the passcode 1234 and creates the note "Diary" in the folder "Private", both unlocked.
async function seedLibrary({ vault, setPasscode }) {
    await setPasscode('1234');
    const folderId = await vault.createFolder(null, 'Private');
    const noteId = await vault.createNote(folderId, { title: 'Diary', body: 'lighthouse' });
    return { folderId, noteId };
}

async function expectNoteLocked(page) {
    await expect(text(page, 'This note is locked')).toBeVisible();
    expect(await dumpPage(page)).not.toMatch(/Diary|lighthouse/);
}

atEachSize(() => {
    test('acceptance 4: a locked folder rejects a wrong passcode and opens with the correct one', async ({
        otherDevice,
        openSyncedDevice,
    }) => {
        const { folderId } = await seedLibrary(otherDevice);
        await otherDevice.vault.lock(folderId);
        const page = await openSyncedDevice();

        await openItem(page, 'Private');
        await enterPasscode(page, '1111');
        await expect(text(page, 'Wrong passcode')).toBeVisible();
        expect(await dumpPage(page)).not.toMatch(/Diary|lighthouse/);

        await enterPasscode(page, '1234');
        await openItem(page, 'Diary');
        await expect(field(page, 'Note text')).toHaveValue('lighthouse');
    });
});

test('a lock synced from another device closes the open note', async ({ otherDevice, openSyncedDevice }) => {
    const { folderId, noteId } = await seedLibrary(otherDevice);
    const page = await openSyncedDevice({ path: `/note/${noteId}` });
    await expect(field(page, 'Note text')).toHaveValue('lighthouse');

    await otherDevice.vault.lock(folderId);
    await otherDevice.sync();

    await expectNoteLocked(page);
});

test('a link to a locked note asks for the passcode first', async ({ otherDevice, openSyncedDevice }) => {
    const { folderId, noteId } = await seedLibrary(otherDevice);
    await otherDevice.vault.lock(folderId);

    const page = await openSyncedDevice({ size: 'desktop', path: `/note/${noteId}` });

    await expectNoteLocked(page);
    await page.keyboard.type('1234\n');
    await expect(field(page, 'Note text')).toHaveValue('lighthouse');
});

test('going to the background saves an unlocked note and locks it again', async ({
    otherDevice,
    openSyncedDevice,
}) => {
    const { folderId, noteId } = await seedLibrary(otherDevice);
    await otherDevice.vault.lock(folderId);
    const page = await openSyncedDevice({ path: `/note/${noteId}` });
    await enterPasscode(page, '1234');
    await field(page, 'Note text').fill('lighthouse at dawn');

    await setPageHidden(page, true);
    await expectNoteLocked(page);
    await setPageHidden(page, false);

    await enterPasscode(page, '1234');
    await expect(field(page, 'Note text')).toHaveValue('lighthouse at dawn');
});

test("the browser's Back button does not bypass a lock", async ({ otherDevice, openSyncedDevice }) => {
    const { folderId, noteId } = await seedLibrary(otherDevice);
    await otherDevice.vault.lock(folderId);
    const page = await openSyncedDevice({ size: 'desktop', path: `/note/${noteId}` });
    await enterPasscode(page, '1234');
    await expect(field(page, 'Note text')).toBeVisible();
    await press(page, 'Settings', 'Lock now');

    await page.goBack();

    await expectNoteLocked(page);
});

test('a locked note without a title does not show its first line', async ({
    otherDevice,
    openSyncedDevice,
}) => {
    await otherDevice.setPasscode('1234');
    const noteId = await otherDevice.vault.createNote(null, { title: '', body: 'lighthouse' });
    await otherDevice.vault.lock(noteId);
    const page = await openSyncedDevice({ size: 'desktop' });

    await openItem(page, 'Untitled');

    await expectNoteLocked(page);
});
