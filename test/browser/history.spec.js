import { control, field, press, text } from './support/actions.js';
import { editRemoteNote, expect, expectSaveState, getBody, test as base } from './support/editor.js';

const getRemovedText = (page) => page.getByRole('deletion').last();
const getAddedText = (page) => page.getByRole('insertion').last();

async function saveBody(page, body) {
    await getBody(page).fill(body);
    await getBody(page).blur();
    await expectSaveState(page, 'Saved');
}

const test = base.extend({
    // The Compare screen for a note that says "Leave on Sunday" and its copy, which says "Leave on Friday".
    comparePage: async ({ openNote, otherDevice }, use) => {
        const { page, id } = await openNote({ title: 'Trip', body: 'Leave' });
        await page.context().setOffline(true);
        await saveBody(page, 'Leave on Friday');
        await editRemoteNote(otherDevice, id, 'Leave on Sunday');
        await page.context().setOffline(false);
        await expect(field(page, 'Title')).toHaveValue('Trip (conflict)');
        await press(page, 'Compare');
        await use(page);
    },
});

test('a conflict copy is compared with its note, with the differences marked', async ({
    comparePage: page,
}) => {
    await expect(getRemovedText(page)).toHaveText('Sunday');
    await expect(getAddedText(page)).toHaveText('Friday');
});

for (const [choice, expectedBody] of [
    ['Keep the note', 'Leave on Sunday'],
    ['Keep the copy', 'Leave on Friday'],
    ['Keep both', 'Leave on Sunday\n\nLeave on Friday'],
]) {
    test(`"${choice}" resolves a conflict in one step`, async ({ comparePage: page }) => {
        await press(page, choice);
        await expect(field(page, 'Title')).toHaveValue('Trip');
        await expect(getBody(page)).toHaveValue(expectedBody);
        await expect(control(page, 'Compare')).toBeHidden();
    });
}

test('the text from before a large deletion is restored from History', async ({ openNote }) => {
    const body = 'Land on the 12th, then take the train into town.';
    const { page } = await openNote({ body });
    await saveBody(page, 'Land');
    await press(page, 'More', 'History');
    await page.getByText('Before a large deletion · 10 words').click();
    await press(page, 'Restore this version');
    await expect(getBody(page)).toHaveValue(body);
});

test('History steps between versions, each marked against the current text', async ({
    openNote,
    otherDevice,
}) => {
    const { page, id } = await openNote({ body: 'Leave on Friday' });
    await editRemoteNote(otherDevice, id, 'Leave on Sunday');
    await expect(getBody(page)).toHaveValue('Leave on Sunday');
    await saveBody(page, 'Leave on Monday');
    await press(page, 'More', 'History');

    await page.getByText('Before a sync').click();
    await expect(getAddedText(page)).toHaveText('Friday');
    await press(page, 'Newer version');
    await expect(getAddedText(page)).toHaveText('Sunday');
    await expect(getRemovedText(page)).toHaveText('Monday');
});

test('markup in an earlier version is shown as text', async ({ openNote }) => {
    const markup = '<img src="missing.png"><b>**bold**</b>&amp;';
    const { page } = await openNote({ body: markup });
    await saveBody(page, 'Plain');
    await press(page, 'More', 'History');
    await text(page, markup).last().click();
    await expect(getAddedText(page)).toHaveText(markup);
});
