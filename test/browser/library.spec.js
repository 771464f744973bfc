import { backToList, createFolder, field, press, text, writeNote } from './support/actions.js';
import { atEachSize, expect } from './support/fixtures.js';
import { chooseRowAction, expectRows, getBreadcrumbs, getRow, getRows, test } from './support/library.js';

const getDialogError = (page) => page.getByRole('dialog').getByRole('alert');

atEachSize(() => {
    test('acceptance 1: a fresh install is empty, and the first note appears in the root', async ({
        device,
    }) => {
        await expect(text(device, 'No notes yet — tap + to write your first')).toBeVisible();
        await writeNote(device, 'Groceries');
        await backToList(device);
        await expectRows(device, ['Groceries']);
    });

    test('acceptance 2: a note three folders deep opens under its breadcrumbs', async ({ device }) => {
        for (const name of ['A', 'B', 'C']) {
            await createFolder(device, name);
            await getRow(device, name).click();
        }
        await writeNote(device, 'Deep', 'Three folders down');
        await device.goBack();
        await expect(getBreadcrumbs(device)).toHaveText('Library › A › B › C');
        await getRow(device, 'Deep').click();
        await expect(field(device, 'Note text')).toHaveValue('Three folders down');
    });

    test('acceptance 3: a folder cannot move into its own descendant', async ({ openLibrary }) => {
        const { page } = await openLibrary(['A/', 'A/B/']);
        await chooseRowAction(page, 'A', 'Move');
        await press(page, 'A', 'B', 'Move here');
        await expect(getDialogError(page)).toHaveText("Can't move a folder into itself");
        await press(page, 'Cancel');
        await expectRows(page, ['A']);
    });
});

test('an invalid folder name shows its error and stays in the field', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Work/']);
    const invalidNames = [
        { name: '   ', expectedError: /name/ },
        { name: 'x'.repeat(101), expectedError: /100/ },
        { name: 'WORK', expectedError: /already/ },
    ];
    await press(page, 'New', 'New folder');
    for (const { name, expectedError } of invalidNames) {
        await field(page, 'Folder name').fill(name);
        await page.keyboard.press('Enter');
        await expect(getDialogError(page)).toHaveText(expectedError);
        await expect(field(page, 'Folder name')).toHaveValue(name);
    }
});

test('a click outside a dialog does not discard the typed name', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Work/']);
    await chooseRowAction(page, 'Work', 'Rename');
    await field(page, 'Folder name').fill('<b>Job</b>');
    await page.mouse.click(5, 5);
    await press(page, 'Save');
    await expectRows(page, ['<b>Job</b>']);
});

test('Undo restores a deleted folder with its contents', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Trip/', 'Trip/Maps/', 'Trip/Plan', 'Idea']);
    await chooseRowAction(page, 'Trip', 'Delete');
    await press(page, 'Delete');
    await expectRows(page, ['Idea']);
    await press(page, 'Undo');
    await getRow(page, 'Trip').click();
    await expectRows(page, ['Maps', 'Plan']);
});

test('the sort order applies below the folders and survives a reload', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Pear', 'Apple', 'Fig', 'Zoo/']);
    await expectRows(page, ['Zoo', 'Pear', 'Apple', 'Fig']);
    await press(page, 'More');
    await page.getByRole('menuitemradio', { name: 'Sort by title' }).click();
    await expectRows(page, ['Zoo', 'Apple', 'Fig', 'Pear']);
    await page.reload();
    await expectRows(page, ['Zoo', 'Apple', 'Fig', 'Pear']);
});

test('selected items are starred together', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Pear', 'Apple', 'Box/']);
    await press(page, 'More', 'Select');
    await getRow(page, 'Box').click();
    await getRow(page, 'Pear').click();
    await expect(text(page, '2 selected')).toBeVisible();
    await press(page, 'Favorite', 'Favorites', 'Show as rows');
    await expectRows(page, ['Pear', 'Box']);
});

test('a Shift-click selects a range, which moves together', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Pear', 'Apple', 'Fig', 'Plum', 'Box/']);
    await getRow(page, 'Pear').click({ modifiers: ['ControlOrMeta'] });
    await getRow(page, 'Fig').click({ modifiers: ['Shift'] });
    await press(page, 'Move', 'Box', 'Move here');
    await expect(text(page, '3 items moved')).toBeVisible();
    await expectRows(page, ['Box', 'Plum']);
});

test('Select all and Delete empty the folder', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Pear', 'Apple']);
    await press(page, 'More', 'Select', 'Select all', 'Delete');
    await expect(text(page, '2 items deleted')).toBeVisible();
    await expect(getRows(page)).toHaveCount(0);
});

test("a row's time becomes Yesterday when the date changes", async ({ openDevice }) => {
    const page = await openDevice({
        beforeOpen: ({ clock }) => clock.install({ time: '2030-03-04T12:00:00' }),
    });
    await createFolder(page, 'Work');
    await expect(getRow(page, 'Work')).toContainText('12:0');
    await page.clock.setSystemTime('2030-03-05T08:00:00');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getRow(page, 'Work')).toContainText('Yesterday');
});
