import { enterPasscode, openItem, press, text } from './support/actions.js';
import { dumpPage } from './support/page_state.js';
import { expect, test } from './support/synced_fixtures.js';

const getRow = (page, name) => page.getByRole('group', { name });

test('a restored folder brings back its contents', async ({ otherDevice: { vault }, openSyncedDevice }) => {
    const folderId = await vault.createFolder(null, 'Taxes');
    await vault.createNote(folderId, { title: 'Receipts', body: '' });
    await vault.remove([folderId]);
    const page = await openSyncedDevice({ path: '/settings' });
    await press(page, 'Recently deleted');
    await expect(getRow(page, 'Taxes')).toContainText('30 days left');

    await press(page, 'Restore');

    await expect(text(page, 'Nothing to restore')).toBeVisible();
    await press(page, 'Back', 'Library');
    await openItem(page, 'Taxes');
    await expect(text(page, 'Receipts')).toBeVisible();
});

test.describe('a note deleted from a locked folder', () => {
    test.beforeEach(async ({ otherDevice: { vault, setPasscode } }) => {
        await setPasscode('1234');
        const folderId = await vault.createFolder(null, 'Private');
        const noteId = await vault.createNote(folderId, { title: 'Diary', body: 'lighthouse' });
        await vault.remove([noteId]);
        await vault.lock(folderId);
    });

    test('is listed without its title or text', async ({ openSyncedDevice }) => {
        const page = await openSyncedDevice({ path: '/recently-deleted' });

        await expect(getRow(page, 'Locked note')).toBeVisible();
        expect(await dumpPage(page)).not.toMatch(/Diary|lighthouse/);
    });

    test('is deleted forever only after the passcode and a confirmation', async ({ openSyncedDevice }) => {
        const page = await openSyncedDevice({ path: '/recently-deleted' });

        await press(page, 'Delete forever');
        await enterPasscode(page, '1234');
        await page.getByRole('dialog').getByRole('button', { name: 'Delete forever' }).click();

        await expect(text(page, 'Nothing to restore')).toBeVisible();
    });
});
