import { control, field, press, text } from './support/actions.js';
import {
    expect,
    expectSaveState,
    getBody,
    getSelection,
    readClipboard,
    test,
    WITH_CLIPBOARD,
} from './support/editor.js';

const LINE_HEIGHT = 26;

const createLines = (count) => Array.from({ length: count }, (_, index) => `Line ${index}`).join('\n');

const clickLine = (page, lineIndex) =>
    getBody(page).click({ position: { x: 200, y: (lineIndex + 0.5) * LINE_HEIGHT } });

async function isLineInViewport(page, lineIndex) {
    const lineTop = (await getBody(page).boundingBox()).y + lineIndex * LINE_HEIGHT;
    return lineTop >= 0 && lineTop + LINE_HEIGHT <= page.viewportSize().height;
}

test('a new note takes typing at once, and is listed by its first line', async ({ device: page }) => {
    await press(page, 'New', 'New note');
    await expect(getBody(page)).toBeFocused();
    await page.keyboard.type('Call Ana\nat six');
    await expect(page.getByText(/^Edited .+ · 4 words · Saved$/)).toBeVisible();
    await press(page, 'Back');
    await expect(text(page, 'Call Ana')).toBeVisible();
});

test('a new note that is emptied again leaves nothing behind', async ({ device: page }) => {
    await press(page, 'New', 'New note');
    await getBody(page).fill('Never mind');
    await getBody(page).blur();
    await expectSaveState(page, 'Saved');
    await getBody(page).clear();
    await press(page, 'Back');
    await expect(text(page, 'No notes yet — tap + to write your first')).toBeVisible();
});

test('Return in the title moves the caret to the body', async ({ openNote }) => {
    const { page } = await openNote({ title: 'Trip' });
    await field(page, 'Title').press('Enter');
    await expect(getBody(page)).toBeFocused();
    await expect(field(page, 'Title')).toHaveValue('Trip');
});

test('the arrow keys move the caret between the title and the body', async ({ openNote }) => {
    const { page } = await openNote({ title: 'Trip' });
    await getBody(page).press('ArrowUp');
    await expect(field(page, 'Title')).toBeFocused();
    await page.keyboard.press('ArrowDown');
    await expect(getBody(page)).toBeFocused();
});

test('typing right-to-left text switches the direction and keeps the focus', async ({ openNote }) => {
    const { page } = await openNote({});
    await getBody(page).pressSequentially('שלום');
    await expect(getBody(page)).toHaveValue('שלום');
    await expect(getBody(page)).toHaveCSS('direction', 'rtl');
});

test('undo and redo work by key and by button', async ({ openNote }) => {
    const { page } = await openNote({ body: 'Pack bags' });
    await getBody(page).click();
    for (let count = 0; count < 'bags'.length; count++) await page.keyboard.press('ArrowLeft');
    await page.keyboard.insertText('both ');

    await page.keyboard.press('ControlOrMeta+Z');
    await expect(getBody(page)).toHaveValue('Pack bags');
    expect(await getSelection(page)).toEqual([5, 5]);

    await press(page, 'Redo typing');
    await expect(getBody(page)).toHaveValue('Pack both bags');
    expect(await getSelection(page)).toEqual([10, 10]);
});

test('undo scrolls to a change that is out of view', async ({ openNote }) => {
    const { page } = await openNote({ body: createLines(100) });
    await clickLine(page, 0);
    await page.keyboard.type('!');
    await page.mouse.wheel(0, 5000);
    await expect.poll(() => isLineInViewport(page, 99)).toBe(true);
    await press(page, 'Undo typing');
    await expect.poll(() => isLineInViewport(page, 0)).toBe(true);
});

test('find starts at the caret', async ({ openNote }) => {
    const { page } = await openNote({ body: createLines(10) });
    await clickLine(page, 4);
    await page.keyboard.press('ControlOrMeta+F');
    await field(page, 'Find in note').fill('line');
    await expect(text(page, '6 of 10')).toBeVisible();
});

test('find steps through matches, ignoring case and accents, and selects the last one shown', async ({
    openNote,
}) => {
    const { page } = await openNote({ body: 'Café, tea, CAFE' });
    await page.keyboard.press('ControlOrMeta+F');
    await field(page, 'Find in note').fill('cafe');
    await expect(text(page, '1 of 2')).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(text(page, '2 of 2')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(getBody(page)).toBeFocused();
    expect(await getSelection(page)).toEqual([11, 15]);
});

test('find scrolls to a match far down a long note', async ({ openNote }) => {
    const { page } = await openNote({ body: createLines(1000) });
    await press(page, 'More', 'Find in note');
    await field(page, 'Find in note').fill('line 876');
    await expect.poll(() => isLineInViewport(page, 876)).toBe(true);
});

test('the caret stays in view when the keyboard shortens the screen', async ({ openNote }) => {
    const { page } = await openNote({ body: createLines(100) });
    await clickLine(page, 22);
    await page.setViewportSize({ width: 390, height: 500 });
    await expect.poll(() => isLineInViewport(page, 22)).toBe(true);
});

test('"Copy text" copies the title and the body', async ({ openNote }) => {
    const { page } = await openNote({ title: 'Trip', body: 'Pack' }, WITH_CLIPBOARD);
    await press(page, 'More', 'Copy text');
    await expect(text(page, 'Text copied')).toBeVisible();
    expect(await readClipboard(page)).toBe('Trip\n\nPack');
});

test('"Share" passes the text to the share sheet', async ({ openNote }) => {
    const stubShareSheet = (page) =>
        page.addInitScript(() => (navigator.share = async (data) => void (window.sharedData = data)));
    const { page } = await openNote({ title: 'Trip', body: 'Pack' }, { beforeOpen: stubShareSheet });
    await press(page, 'More', 'Share');
    await expect
        .poll(() => page.evaluate(() => window.sharedData))
        .toEqual({ title: 'Trip', text: 'Trip\n\nPack' });
});

test('an open note that another device deletes can be restored in place', async ({
    openNote,
    otherDevice,
}) => {
    const { page, id } = await openNote({ body: 'Pack' });
    await otherDevice.vault.remove([id]);
    await otherDevice.sync();
    await control(page, 'Restore').click();
    await expect(getBody(page)).toHaveValue('Pack');
});
