import { field, text } from './support/actions.js';
import { expect, test as base } from './support/synced_fixtures.js';

const test = base.extend({
    // A desktop whose library holds Personal › House › Kitchen works.
    desktop: async ({ otherDevice: { vault }, openSyncedDevice }, use) => {
        const personalId = await vault.createFolder(null, 'Personal');
        const houseId = await vault.createFolder(personalId, 'House');
        await vault.createNote(houseId, { title: 'Kitchen works', body: 'Tiles arrive on Friday' });
        const page = await openSyncedDevice({ size: 'desktop' });
        await expect(page.getByRole('heading', { name: 'Library', exact: true })).toBeVisible();
        await use(page);
    },
});

async function typeInPalette(page, input) {
    await page.keyboard.press('ControlOrMeta+k');
    await expect(page.getByRole('combobox')).toBeFocused();
    await page.keyboard.type(input);
}

test('the palette opens a note found by its body', async ({ desktop: page }) => {
    await typeInPalette(page, 'friday\n');

    await expect(field(page, 'Title')).toHaveValue('Kitchen works');
});

test('the palette opens a nested folder', async ({ desktop: page }) => {
    await typeInPalette(page, 'house\n');

    await expect(page.getByRole('heading', { name: 'House' })).toBeVisible();
});

test('the palette runs the command selected with the arrow keys', async ({ desktop: page }) => {
    await typeInPalette(page, 'new');
    await expect(page.getByRole('option')).toHaveText([/New note/, /New to-do list/, /New folder/]);

    await page.keyboard.press('ArrowUp');
    await page.keyboard.press('Enter');

    await expect(field(page, 'Folder name')).toBeFocused();
});

test('the palette reports a query with no matches', async ({ desktop: page }) => {
    await typeInPalette(page, 'zzz');

    await expect(text(page, 'Nothing found')).toBeVisible();
});

test('the shortcut sheet lists each command with its key', async ({ desktop: page }) => {
    await page.keyboard.press('ControlOrMeta+/');

    await expect(page.getByRole('listitem').filter({ hasText: 'Rename' })).toHaveText(/F2$/);
});
