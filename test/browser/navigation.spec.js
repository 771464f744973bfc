import { ALT, control, enterPasscode, field, press, text } from './support/actions.js';
import { expect, SIZES } from './support/fixtures.js';
import { expectRows, getBreadcrumbs, getRow, getTreeItem, test } from './support/library.js';

const TRAVEL_PATHS = ['Personal/', 'Personal/Travel/', 'Personal/Travel/Lisbon'];
const NUMBERED_TITLES = Array.from({ length: 60 }, (_, index) => `Note ${index + 1}`);
const DEEP_SEGMENTS = Array.from({ length: 30 }, (_, index) => `Level ${index + 1}/`);
const DEEP_PATHS = DEEP_SEGMENTS.map((_, index) => DEEP_SEGMENTS.slice(0, index + 1).join(''));

async function openLisbonNote(page) {
    for (const title of ['Personal', 'Travel', 'Lisbon']) await getRow(page, title).click();
    await expect(field(page, 'Title')).toHaveValue('Lisbon');
}

async function setCaretInParentheses(page) {
    await field(page, 'Note text').fill('()');
    await page.keyboard.press('ArrowLeft');
}

test('reload, Back and Forward restore the location', async ({ openLibrary }) => {
    const { page, ids } = await openLibrary(TRAVEL_PATHS);
    await openLisbonNote(page);
    await page.reload();
    await expect(field(page, 'Title')).toHaveValue('Lisbon');
    await press(page, 'Back');
    await expect(page).toHaveURL(`/folder/${ids['Personal/Travel/']}`);
    await page.goBack();
    await expect(getBreadcrumbs(page)).toHaveText('Library › Personal');
    await page.goForward();
    await page.goForward();
    await expect(field(page, 'Title')).toHaveValue('Lisbon');
});

test('the URL, the history entry and the window title contain no names', async ({ openLibrary }) => {
    const { page, ids } = await openLibrary(TRAVEL_PATHS);
    await openLisbonNote(page);
    await expect(page).toHaveURL(`/note/${ids['Personal/Travel/Lisbon']}`);
    const browserState = await page.evaluate(() => JSON.stringify([history.state, document.title]));
    expect(browserState).not.toMatch(/Personal|Travel|Lisbon/);
});

test('the open note keeps its caret across one, two and three panes', async ({ openLibrary }) => {
    const { page } = await openLibrary(TRAVEL_PATHS);
    await openLisbonNote(page);
    await setCaretInParentheses(page);
    for (const [size, paneCount] of Object.entries({ tablet: 2, desktop: 3, phone: 1 })) {
        await page.setViewportSize(SIZES[size]);
        await expect(getRow(page, 'Lisbon')).toBeVisible({ visible: paneCount > 1 });
        await expect(getTreeItem(page, 'Travel')).toBeVisible({ visible: paneCount > 2 });
        await page.keyboard.type(String(paneCount));
    }
    await expect(field(page, 'Note text')).toHaveValue('(231)');
});

test('unlocking the app returns to the same note and caret', async ({ openLibrary }) => {
    const { page } = await openLibrary(TRAVEL_PATHS);
    await press(page, 'Settings', 'App lock');
    await enterPasscode(page, '1234');
    await enterPasscode(page, '1234');
    await expect(control(page, 'App lock')).toBeChecked();
    await press(page, 'Library');
    await openLisbonNote(page);
    await setCaretInParentheses(page);

    await page.keyboard.press(`${ALT}+l`);
    await expect(text(page, 'Enter your passcode')).toBeVisible();
    await enterPasscode(page, '1234');
    await expect(field(page, 'Note text')).toBeFocused();
    await page.keyboard.type('!');
    await expect(field(page, 'Note text')).toHaveValue('(!)');
});

test('the breadcrumbs of a 30-deep path reach a collapsed ancestor', async ({ openLibrary }) => {
    const { page, ids } = await openLibrary(DEEP_PATHS, { size: 'small' });
    await page.goto(`/folder/${ids[DEEP_PATHS.at(-1)]}`);
    await expect(getBreadcrumbs(page)).toHaveText('Library › … › Level 29 › Level 30');
    await press(page, 'Folders above', 'Level 25');
    await expectRows(page, ['Level 26']);
});

test('the folder tree stays expanded after a reload', async ({ openLibrary }) => {
    const { page } = await openLibrary(TRAVEL_PATHS, { size: 'desktop' });
    await getTreeItem(page, 'Personal').press('ArrowRight');
    await expect(getTreeItem(page, 'Travel')).toBeVisible();
    await page.reload();
    await expect(getTreeItem(page, 'Travel')).toBeVisible();
});

test('an open folder that another device deletes offers the Library', async ({ openLibrary }) => {
    const { page, otherDevice, ids } = await openLibrary(['Trip/', 'Idea']);
    await getRow(page, 'Trip').click();
    await otherDevice.vault.remove([ids['Trip/']]);
    await otherDevice.sync();
    await expect(text(page, 'This folder is gone')).toBeVisible();
    await press(page, 'Open the Library');
    await expectRows(page, ['Idea']);
});

test('a list keeps its scroll position while another folder is visited', async ({ openLibrary }) => {
    const { page } = await openLibrary(['Box/', ...NUMBERED_TITLES], { size: 'desktop' });
    await page.keyboard.press('End');
    await expect(getRow(page, 'Note 60')).toBeInViewport();
    await getTreeItem(page, 'Box').click();
    await expectRows(page, []);
    await page.goBack();
    await expect(getRow(page, 'Note 58')).toBeInViewport();
});

test("a note's URL scrolls the list to that note", async ({ openLibrary }) => {
    const { page, ids } = await openLibrary(NUMBERED_TITLES, { size: 'desktop' });
    await page.goto(`/note/${ids['Note 50']}`);
    await expect(getRow(page, 'Note 50')).toBeInViewport();
});

test("a deep folder's URL expands and scrolls the tree to that folder", async ({ openLibrary }) => {
    const { page, ids } = await openLibrary(DEEP_PATHS, { size: 'desktop' });
    await page.goto(`/folder/${ids[DEEP_PATHS.at(-1)]}`);
    await expect(getTreeItem(page, 'Level 30')).toBeInViewport();
});
