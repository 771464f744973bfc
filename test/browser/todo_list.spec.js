import { ALT, control, field, openItem, press, text } from './support/actions.js';
import {
    atEachSize,
    expect,
    pasteText,
    readClipboard,
    setStorageFull,
    test as base,
    WITH_CLIPBOARD,
} from './support/editor.js';

const ROW_HEIGHT = 68;
const ITEMS = ['Milk', 'Eggs', 'Rice'];

const getAddField = (page) => field(page, 'Add an item');
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const createItems = (count) => Array.from({ length: count }, (_, index) => `Item ${index}`);

// The virtualized list's DOM order lags behind its visual order.
function readLabels(checkboxes) {
    const getTop = (checkbox) => checkbox.getBoundingClientRect().top;
    return checkboxes.sort((a, b) => getTop(a) - getTop(b)).map((checkbox) => checkbox.ariaLabel);
}

const expectItems = (page, expected) =>
    expect.poll(() => page.getByRole('checkbox').evaluateAll(readLabels)).toEqual(expected);

// Leaves the mouse button down.
async function dragBy(locator, deltaX, deltaY) {
    const { mouse } = locator.page();
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await mouse.down();
    await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 8 });
}

const test = base.extend({
    openList: ({ otherDevice: { vault }, openSyncedDevice }, use) =>
        use(async (items, deviceOptions) => {
            const id = await vault.createList(null, 'Shopping');
            await vault.addItems(id, items);
            const page = await openSyncedDevice({ path: `/list/${id}`, ...deviceOptions });
            await expect(getAddField(page)).toBeVisible();
            return page;
        }),
});

atEachSize(() => {
    test('acceptance 10: with one of three items ticked, "Hide done" shows two', async ({ device: page }) => {
        await press(page, 'New', 'New to-do list');
        await expect(field(page, 'Title')).toHaveValue('To-do');
        await expect(getAddField(page)).toBeFocused();
        await page.keyboard.type('Milk\nEggs\nRice\n');
        await expectItems(page, ITEMS);
        await press(page, 'Eggs', 'Hide done');
        await expectItems(page, ['Milk', 'Rice']);
        await expect(text(page.getByRole('main'), '1 of 3 done')).toBeVisible();
    });
});

test('an item is edited in place', async ({ openList }) => {
    const page = await openList(ITEMS);
    await press(page, 'Edit Eggs');
    await expect(field(page, 'To-do text')).toBeFocused();
    await page.keyboard.type(', six\n');
    await expectItems(page, ['Milk', 'Eggs, six', 'Rice']);
    await expect(field(page, 'To-do text')).toBeHidden();
});

test('dragging the handle reorders an item', async ({ openList }) => {
    const page = await openList(ITEMS);
    await dragBy(control(page, 'Move or delete Milk'), 0, 2 * ROW_HEIGHT);
    await page.mouse.up();
    await expect(text(page, 'Milk')).toHaveCount(1);
    await expectItems(page, ['Eggs', 'Rice', 'Milk']);
});

test('dragging an item to the edge scrolls a long list', async ({ openList }) => {
    const page = await openList(createItems(25));
    await dragBy(control(page, 'Move or delete Item 0'), 0, 8 * ROW_HEIGHT);
    await expect(getCheckbox(page, 'Item 24')).toBeInViewport();
    await page.mouse.up();
    await expect(text(page, 'Item 0')).toHaveCount(1);
    await expect(getCheckbox(page, 'Item 0')).toBeInViewport();
});

test('the menu and the keyboard reorder an item without a drag', async ({ openList }) => {
    const page = await openList(ITEMS);
    await press(page, 'Move or delete Rice', 'Move to top');
    await expectItems(page, ['Rice', 'Milk', 'Eggs']);
    await getCheckbox(page, 'Rice').press(`${ALT}+ArrowDown`);
    await expectItems(page, ['Milk', 'Rice', 'Eggs']);
});

test('a swipe deletes an item, and Undo restores it at its index', async ({ openList }) => {
    const page = await openList(ITEMS);
    await dragBy(control(page, 'Edit Eggs'), -140, 0);
    await page.mouse.up();
    await text(page, 'Delete').click();
    await expectItems(page, ['Milk', 'Rice']);
    await press(page, 'Undo');
    await expectItems(page, ITEMS);
});

test('the Delete key moves the focus on, so a second press deletes the next item', async ({ openList }) => {
    const page = await openList(ITEMS, { size: 'desktop' });
    await getCheckbox(page, 'Milk').press('ArrowDown');
    await page.keyboard.press('Delete');
    await expectItems(page, ['Milk', 'Rice']);
    await page.keyboard.press('Delete');
    await expectItems(page, ['Milk']);
});

test('"Untick all" unticks every item', async ({ openList }) => {
    const page = await openList(ITEMS);
    await press(page, 'Milk', 'Rice');
    await expect(text(page, '2 of 3 done')).toBeVisible();
    await press(page, 'More', 'Untick all');
    await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
});

test('"Clear done" deletes only the ticked items', async ({ openList }) => {
    const page = await openList(ITEMS);
    await press(page, 'Milk', 'Rice');
    await expect(text(page, '2 of 3 done')).toBeVisible();
    await press(page, 'More', 'Clear done');
    await expectItems(page, ['Eggs']);
});

test('pasted lines become one item each, with markup kept as text', async ({ openList }) => {
    const page = await openList([], WITH_CLIPBOARD);
    await getAddField(page).focus();
    await pasteText(page, 'Milk\r\n\r\n  <b>Eggs</b>\nRice');
    await expectItems(page, ['Milk', '<b>Eggs</b>', 'Rice']);
    await expect(text(page, '<b>Eggs</b>')).toBeVisible();
});

test('lines pasted into an item are inserted after it', async ({ openList }) => {
    const page = await openList(ITEMS, WITH_CLIPBOARD);
    await press(page, 'Edit Milk');
    await pasteText(page, ', whole\nButter\nCream');
    await page.keyboard.press('Enter');
    await expectItems(page, ['Milk, whole', 'Butter', 'Cream', 'Eggs', 'Rice']);
});

test('the list scrolls to a new item', async ({ openList }) => {
    const page = await openList(createItems(100));
    await getAddField(page).fill('Milk');
    await press(page, 'Add');
    await expect(getCheckbox(page, 'Milk')).toBeInViewport({ ratio: 1 });
});

test('an item past the limit stays in the field under an error', async ({ openList }) => {
    const page = await openList([]);
    const longText = 'a'.repeat(501);
    await getAddField(page).fill(longText);
    await press(page, 'Add');
    await expect(text(page, 'A to-do can have at most 500 characters')).toBeVisible();
    await expect(getAddField(page)).toHaveValue(longText);
});

test('with full storage a new item stays in the field under an error', async ({ openList }) => {
    const page = await openList([]);
    await setStorageFull(page, true);
    await getAddField(page).fill('Milk');
    await press(page, 'Add');
    await expect(page.getByRole('alert')).toContainText('storage is full');
    await expect(getAddField(page)).toHaveValue('Milk');
});

test('leaving the list adds the item that was being typed', async ({ openList }) => {
    const page = await openList([]);
    await getAddField(page).fill('Milk');
    await press(page, 'Back');
    await openItem(page, 'Shopping');
    await expectItems(page, ['Milk']);
});

test('"Copy text" copies the items with their ticks', async ({ openList }) => {
    const page = await openList(['Milk', 'Eggs'], WITH_CLIPBOARD);
    await press(page, 'Milk');
    await expect(getCheckbox(page, 'Milk')).toBeChecked();
    await press(page, 'More', 'Copy text');
    await expect(text(page, 'Text copied')).toBeVisible();
    expect(await readClipboard(page)).toBe('Shopping\n\n[x] Milk\n[ ] Eggs');
});
