import { control, press, text } from './support/actions.js';
import { expect } from './support/fixtures.js';
import { expectRows, getBreadcrumbs, getRow, getTreeItem, test } from './support/library.js';

async function getCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

async function startMouseDrag(page, source, target) {
    const { x, y } = await getCenter(target);
    await source.hover();
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 8 });
}

async function dragWithMouse(page, source, target) {
    await startMouseDrag(page, source, target);
    await page.mouse.up();
}

// Playwright's touchscreen can only tap, so other touches go through the DevTools protocol.
async function startTouch(page, locator) {
    const client = await page.context().newCDPSession(page);
    await client.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [await getCenter(locator)],
    });
    return () => client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function swipeLeft(page, locator) {
    const client = await page.context().newCDPSession(page);
    const start = await getCenter(locator);
    await client.send('Input.synthesizeScrollGesture', {
        ...start,
        xDistance: -120,
        gestureSourceType: 'touch',
    });
}

test('a swipe deletes a folder after a confirmation with its counts', async ({ openLibrary }) => {
    const paths = ['Trip/', 'Trip/Maps/', 'Trip/Maps/Metro', 'Trip/Plan', 'Idea'];
    const { page } = await openLibrary(paths, { hasTouch: true });
    await swipeLeft(page, getRow(page, 'Trip'));
    await control(page, 'Delete').tap();
    await expect(page.getByRole('dialog')).toContainText('1 folder and 2 notes');
    await control(page, 'Delete').tap();
    await expectRows(page, ['Idea']);
});

test("a long press opens the row's menu and not the note", async ({ openLibrary }) => {
    const { page } = await openLibrary(['Idea'], { hasTouch: true });
    const endTouch = await startTouch(page, getRow(page, 'Idea'));
    await expect(page.getByRole('menu')).toBeVisible();
    await endTouch();
    await control(page, 'Select').tap();
    await expect(text(page, '1 selected')).toBeVisible();
});

test.describe('with a mouse', () => {
    test.use({ size: 'desktop' });

    test('a note dropped on a folder row moves there without opening', async ({ openLibrary }) => {
        const { page } = await openLibrary(['Home/', 'Lease']);
        await dragWithMouse(page, getRow(page, 'Lease'), getRow(page, 'Home'));
        await expect(getRow(page, 'Home')).toContainText('1 item');
        await expect(text(page, 'Nothing is open')).toBeVisible();
    });

    test('a note dropped on the folder tree moves there', async ({ openLibrary }) => {
        const { page } = await openLibrary(['Work/', 'Memo']);
        await dragWithMouse(page, getRow(page, 'Memo'), getTreeItem(page, 'Work'));
        await getTreeItem(page, 'Work').click();
        await expectRows(page, ['Memo']);
    });

    test('a collapsed tree folder expands while a drag hovers over it', async ({ openLibrary }) => {
        const { page } = await openLibrary(['Work/', 'Work/Old/', 'Memo']);
        await startMouseDrag(page, getRow(page, 'Memo'), getTreeItem(page, 'Work'));
        await expect(getTreeItem(page, 'Old')).toBeVisible();
    });

    test('a folder dropped on its own subfolder is refused', async ({ openLibrary }) => {
        const { page } = await openLibrary(['Work/', 'Work/Old/']);
        await getTreeItem(page, 'Work').press('ArrowRight');
        await dragWithMouse(page, getRow(page, 'Work'), getTreeItem(page, 'Old'));
        await expect(text(page, "Can't move a folder into itself")).toBeVisible();
    });

    test('Undo reverts a drop on a breadcrumb', async ({ openLibrary }) => {
        const { page } = await openLibrary(['Work/', 'Work/Memo', 'Work/Plan']);
        await getRow(page, 'Work').click();
        const rootCrumb = getBreadcrumbs(page).getByRole('button', { name: 'Library' });
        await dragWithMouse(page, getRow(page, 'Memo'), rootCrumb);
        await expectRows(page, ['Plan']);
        await press(page, 'Undo');
        await expectRows(page, ['Memo', 'Plan']);
    });
});
