import { enterPasscode, field, openItem, press, text } from './support/actions.js';
import { dumpPage, setPageHidden } from './support/page_state.js';
import { atEachSize, expect, test } from './support/synced_fixtures.js';

async function createNestedNote(vault) {
    const personalId = await vault.createFolder(null, 'Personal');
    const houseId = await vault.createFolder(personalId, 'House');
    return vault.createNote(houseId, { title: 'Kitchen works', body: 'We paid invoice 42 on Friday' });
}

// Creates "Day 1" to "Day <noteCount>". A higher number has a later edit time.
function createDailyNotes(vault, noteCount) {
    const notes = Array.from({ length: noteCount }, (_, index) => ({
        id: vault.newId(),
        type: 'note',
        parentId: null,
        title: `Day ${index + 1}`,
        body: 'Walked around Łódź',
        createdAt: 1,
        editedAt: 1000 * (index + 1),
    }));
    return vault.importBatch(notes);
}

atEachSize(() => {
    test('acceptance 7: search matches the body of a nested note, until it is locked', async ({
        otherDevice,
        openSyncedDevice,
    }) => {
        await otherDevice.setPasscode('1234');
        const noteId = await createNestedNote(otherDevice.vault);
        const page = await openSyncedDevice();

        await press(page, 'Search');
        await expect(field(page, 'Search notes')).toBeFocused();
        await page.keyboard.type('INVOICE');
        await expect(text(page, '1 result')).toBeVisible();
        await expect(text(page, 'Personal › House')).toBeVisible();

        await otherDevice.vault.lock(noteId);
        await otherDevice.sync();
        await expect(text(page, 'Nothing found')).toBeVisible();
    });
});

test('a result opens at its highlighted match', async ({ otherDevice, openSyncedDevice }) => {
    const body = `${'On the train\n'.repeat(100)}Walked around Łódź`;
    await otherDevice.vault.createNote(null, { title: 'Journey', body });
    const page = await openSyncedDevice({ path: '/search' });
    const snippetHighlight = page.getByText('Łódź', { exact: true }).nth(0);
    const editorHighlight = page.getByText('Łódź', { exact: true }).nth(1);

    await field(page, 'Search notes').fill('lodz');
    await expect(snippetHighlight).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
    await openItem(page, 'Journey');

    await expect(field(page, 'Note text')).toHaveValue(body);
    await expect(editorHighlight).toBeInViewport();
});

test("a result's snippet is removed when its note locks again", async ({ otherDevice, openSyncedDevice }) => {
    await otherDevice.setPasscode('1234');
    await otherDevice.vault.lock(await createNestedNote(otherDevice.vault));
    const page = await openSyncedDevice({ size: 'desktop', path: '/search' });
    await field(page, 'Search notes').fill('kitchen');
    await openItem(page, 'Kitchen works');
    await enterPasscode(page, '1234');
    await expect(page.getByRole('search')).toContainText('on Friday');

    await setPageHidden(page, true);

    await expect(page.getByRole('search').getByRole('img', { name: 'Locked', exact: true })).toBeVisible();
    expect(await dumpPage(page)).not.toContain('on Friday');
});

test('search reports when there are more than 200 results', async ({ otherDevice, openSyncedDevice }) => {
    await createDailyNotes(otherDevice.vault, 201);
    const page = await openSyncedDevice({ path: '/search' });

    await field(page, 'Search notes').fill('day');

    await expect(text(page, 'More than 200 results. Add a word to narrow them.')).toBeVisible();
});

test('arrow keys move through the results, newest first', async ({ otherDevice, openSyncedDevice }) => {
    await createDailyNotes(otherDevice.vault, 3);
    const page = await openSyncedDevice({ size: 'desktop', path: '/search' });
    await field(page, 'Search notes').fill('walked');
    await expect(text(page, 'Day 1')).toBeVisible();

    await page.keyboard.press('ArrowDown');
    await expect(page.getByRole('button', { name: 'Day 3' })).toBeFocused();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');

    await expect(field(page, 'Title')).toHaveValue('Day 2');
});
