import { LIMITS } from '../../vault/limits.js';
import { field, openItem, press, text } from './support/actions.js';
import {
    editRemoteNote,
    expect,
    expectSaveState,
    getBody,
    getSelection,
    pauseTimers,
    readRemoteBody,
    setStorageFull,
    test,
    WITH_FAKE_CLOCK,
} from './support/editor.js';

test('typing without a pause is saved within two seconds', async ({ openNote }) => {
    const { page } = await openNote({ title: 'Trip' }, { ...WITH_FAKE_CLOCK, size: 'desktop' });
    await getBody(page).focus();
    await pauseTimers(page);
    for (const key of 'wxyz') {
        await page.keyboard.press(key);
        await page.clock.runFor(500);
    }
    await expectSaveState(page, 'Saved');
    await expect(page.getByText(/· wxyz$/)).toBeVisible();
});

test('losing the focus saves without waiting for autosave', async ({ openNote }) => {
    const { page } = await openNote({}, WITH_FAKE_CLOCK);
    await pauseTimers(page);
    await getBody(page).fill('Pack');
    await expectSaveState(page, 'Saving…');
    await getBody(page).blur();
    await expectSaveState(page, 'Saved');
});

test('Back saves without waiting for autosave', async ({ openNote }) => {
    const { page } = await openNote({}, WITH_FAKE_CLOCK);
    await press(page, 'Back');
    await openItem(page, 'Trip');
    await expectSaveState(page, 'Saved');
    await pauseTimers(page);
    await getBody(page).fill('Pack');
    await page.goBack();
    await expect(page.getByText(/· Pack$/)).toBeAttached();
});

test('closing a window with unsaved text asks first and starts the save', async ({ openNote }) => {
    const { page } = await openNote({}, WITH_FAKE_CLOCK);
    await getBody(page).click();
    await pauseTimers(page);
    await page.keyboard.type('Pack');
    const dialogEvent = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    const dialog = await dialogEvent;
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
    await expectSaveState(page, 'Saved');
});

test('switching notes before autosave puts each text in its own note', async ({ openNote, otherDevice }) => {
    const secondId = await otherDevice.vault.createNote(null, { title: 'Second' });
    const { page, id: firstId } = await openNote({ title: 'First' }, { size: 'desktop' });
    await getBody(page).fill('For the first');
    await openItem(page, 'Second');
    await expect(field(page, 'Title')).toHaveValue('Second');
    await getBody(page).fill('For the second');
    await openItem(page, 'First');

    await expect.poll(() => readRemoteBody(otherDevice, secondId)).toBe('For the second');
    expect(await readRemoteBody(otherDevice, firstId)).toBe('For the first');
});

test('opening a note by its link and leaving writes nothing', async ({ openNote, otherDevice }) => {
    const { page, id } = await openNote({ body: 'Pack' });
    const original = otherDevice.vault.entry(id);
    await getBody(page).click();
    await press(page, 'Back', 'New', 'New note');

    // Writes sync in order, so a write to the first note would arrive no later than this one.
    await getBody(page).fill('Marker');
    await getBody(page).blur();
    await expect(async () => {
        await otherDevice.sync();
        expect(otherDevice.vault.children(null)).toHaveLength(2);
    }).toPass();
    expect(otherDevice.vault.entry(id)).toEqual(original);
});

test('a clean editor follows a remote edit and keeps the caret', async ({ openNote, otherDevice }) => {
    const { page, id } = await openNote({ body: 'Pack\nLeave' });
    await getBody(page).click({ position: { x: 200, y: 10 } });
    await editRemoteNote(otherDevice, id, 'Book\nPack\nLeave early');
    await expect(getBody(page)).toHaveValue('Book\nPack\nLeave early');
    await expect(getBody(page)).toBeFocused();
    expect(await getSelection(page)).toEqual([9, 9]);
});

test('unsaved text and an edit from a second window are both kept', async ({ openNote }) => {
    const { page } = await openNote({ title: 'Trip', body: 'Pack' });
    const secondWindow = await page.context().newPage();
    await secondWindow.goto(page.url());

    // A failing save is what keeps the first window's text unsaved for as long as the test needs.
    await setStorageFull(page, true);
    await getBody(page).fill('From the first window');
    await getBody(page).blur();
    await getBody(secondWindow).fill('From the second window');
    await getBody(secondWindow).blur();
    await expectSaveState(secondWindow, 'Saved');
    await setStorageFull(page, false);
    await getBody(page).focus();
    await getBody(page).blur();

    await expect(field(page, 'Title')).toHaveValue('Trip (conflict)');
    await expect(getBody(page)).toHaveValue('From the first window');
    await expect(text(secondWindow, 'Compare')).toBeVisible();
    await expect(getBody(secondWindow)).toHaveValue('From the second window');
});

test('with full storage the text stays under an error until a save succeeds', async ({ openNote }) => {
    const { page } = await openNote({});
    const error = page.getByText(/storage is full/).filter({ visible: true });
    await setStorageFull(page, true);
    await getBody(page).fill('Pack');
    await getBody(page).blur();
    await expectSaveState(page, 'Not saved');
    await expect(error).toBeVisible();

    await press(page, 'Back', 'Open');
    await expect(getBody(page)).toHaveValue('Pack');
    await expect(error).toBeVisible();

    await setStorageFull(page, false);
    await getBody(page).focus();
    await getBody(page).blur();
    await expectSaveState(page, 'Saved');
    await expect(error).toBeHidden();
});

test('a body past the limit stays on screen under an error', async ({ openNote }) => {
    const { page } = await openNote({});
    // Three UTF-8 bytes a character reach the limit with a third of the text to lay out.
    const word = `${'€'.repeat(21)} `;
    const oversizedBody = word.repeat(LIMITS.bodySize / Buffer.byteLength(word) + 1);
    await getBody(page).fill(oversizedBody);
    await expect(page.getByRole('alert')).toContainText('A note can hold at most 2 MB of text');
    expect(await getBody(page).evaluate((input) => input.value.length)).toBe(oversizedBody.length);
});
