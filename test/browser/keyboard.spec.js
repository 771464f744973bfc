import { ALT, control, field, text } from './support/actions.js';
import { expect } from './support/fixtures.js';
import { expectRows, getBreadcrumbs, getRow, getRows, test } from './support/library.js';

test.use({ size: 'desktop' });

async function expectFocusAfterKey(page, key, expectedLocator) {
    await page.keyboard.press(key);
    await expect(expectedLocator).toBeFocused();
}

const typeLine = (page, line) => page.keyboard.type(`${line}\n`);

test('a note is written, filed, locked and found by keyboard alone', async ({ device: page }) => {
    const dialog = page.getByRole('dialog');
    await expect(control(page, 'New')).toBeVisible();

    await test.step('create a folder', async () => {
        await expectFocusAfterKey(page, `${ALT}+Shift+N`, field(page, 'Folder name'));
        await typeLine(page, 'Private');
        await expect(dialog).toBeHidden();
    });

    await test.step('write the note', async () => {
        await expectFocusAfterKey(page, `${ALT}+n`, field(page, 'Note text'));
        await expectFocusAfterKey(page, 'Shift+Tab', field(page, 'Title'));
        await typeLine(page, 'Safe');
        await page.keyboard.type('left 12, right 40');
    });

    await test.step('move it into the folder', async () => {
        await expectFocusAfterKey(page, `${ALT}+m`, control(page, 'Move here'));
        await expectFocusAfterKey(page, 'ArrowDown', control(page, 'Private'));
        await expectFocusAfterKey(page, 'Enter', control(page, 'Move here'));
        await expectFocusAfterKey(page, 'Enter', field(page, 'Note text'));
    });

    await test.step('lock it', async () => {
        await page.keyboard.press(`${ALT}+p`);
        await expect(dialog).toBeVisible();
        await typeLine(page, '2468');
        await typeLine(page, '2468');
        await expect(dialog).toBeHidden();
        await expect(field(page, 'Note text')).toBeHidden();
    });

    await test.step('find it from another note', async () => {
        await expectFocusAfterKey(page, `${ALT}+n`, field(page, 'Note text'));
        await page.keyboard.press('ControlOrMeta+k');
        await page.keyboard.type('safe');
        await expect(dialog.getByRole('option', { name: /Safe.*Private/ })).toBeVisible();
        await page.keyboard.press('Enter');
        await expect(text(page, 'Enter your passcode')).toBeVisible();
        await typeLine(page, '2468');
        await expect(field(page, 'Note text')).toHaveValue('left 12, right 40');
    });
});

test('End and Home reach both ends of a virtualized list', async ({ openLibrary }) => {
    const titles = Array.from({ length: 700 }, (_, index) => `Note ${index + 1}`);
    const { page } = await openLibrary(titles);
    await expect(control(page, 'Up to date')).toBeVisible();
    await expectFocusAfterKey(page, 'End', getRow(page, 'Note 700'));
    await expect(getRow(page, 'Note 700')).toBeInViewport();
    expect(await getRows(page).count()).toBeLessThan(50);
    await expectFocusAfterKey(page, 'Home', getRow(page, 'Note 1'));
});

test('Delete moves the focus to the next row, and the undo key restores the note', async ({
    openLibrary,
}) => {
    const { page } = await openLibrary(['First', 'Second']);
    await expectFocusAfterKey(page, 'ArrowDown', getRow(page, 'First'));
    await expectFocusAfterKey(page, 'Delete', getRow(page, 'Second'));
    await expectRows(page, ['Second']);
    await page.keyboard.press('ControlOrMeta+z');
    await expectRows(page, ['First', 'Second']);
});

test('keys extend, fill and clear the selection', async ({ openLibrary }) => {
    const { page } = await openLibrary(['First', 'Second', 'Third']);
    await expectFocusAfterKey(page, 'ArrowDown', getRow(page, 'First'));
    await page.keyboard.press('Shift+ArrowDown');
    await expect(text(page, '2 selected')).toBeVisible();
    await page.keyboard.press('ControlOrMeta+a');
    await expect(text(page, '3 selected')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(text(page, '3 selected')).toBeHidden();
});

test('the right and left arrows enter and leave a folder', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Box/', 'Idea']);
    await expectFocusAfterKey(page, 'ArrowDown', getRow(page, 'Box'));
    await page.keyboard.press('ArrowRight');
    await expect(getBreadcrumbs(page)).toHaveText('Library › Box');
    await page.keyboard.press('ArrowLeft');
    await expectRows(page, ['Box', 'Idea']);
});

test('menus and dialogs trap the focus, and Escape restores it', async ({ device: page }) => {
    await control(page, 'New').focus();
    await expectFocusAfterKey(page, 'Enter', control(page, 'New note'));
    await expectFocusAfterKey(page, 'ArrowUp', control(page, 'New folder'));
    await expectFocusAfterKey(page, 'Space', field(page, 'Folder name'));
    await expectFocusAfterKey(page, 'Tab', control(page, 'Cancel'));
    await expectFocusAfterKey(page, 'Tab', control(page, 'Create'));
    await expectFocusAfterKey(page, 'Tab', field(page, 'Folder name'));
    await expectFocusAfterKey(page, 'Escape', control(page, 'New'));
});
