import { expect, test as base } from './fixtures.js';
import { openOtherDevice } from './other_device.js';

const MINUTE_MS = 60_000;

export const getRows = (page) =>
    page.locator('button[data-row][aria-roledescription]').filter({ visible: true });

export const getRow = (page, title) => getRows(page).filter({ has: page.getByText(title, { exact: true }) });

export const getBreadcrumbs = (page) => page.getByRole('navigation', { name: 'Path' });

export const getTreeItem = (page, name) => page.getByRole('treeitem', { name, exact: true });

// Recycled rows are in arbitrary DOM order, so they are sorted by screen position. Line 0 is the icon glyph.
function readTitles(rows) {
    const getTop = (row) => row.getBoundingClientRect().top;
    return rows.sort((a, b) => getTop(a) - getTop(b)).map((row) => row.innerText.split('\n')[1]);
}

export async function expectRows(page, expectedTitles) {
    await expect.poll(() => getRows(page).evaluateAll(readTitles)).toEqual(expectedTitles);
}

export async function chooseRowAction(page, title, action) {
    await getRow(page, title).click({ button: 'right' });
    await page.getByRole('menuitem', { name: action, exact: true }).click();
}

export const test = base.extend({
    // openLibrary(paths, deviceOptions) opens a device on a library that `otherDevice` has synced to it.
    // 'Work/' is a folder and 'Work/Plan' a note in it. Earlier paths are newer. `ids` maps each path to its id.
    openLibrary: ({ openDevice, services }, use) =>
        use(async (paths, deviceOptions) => {
            const otherDevice = await openOtherDevice(services);
            const ids = Object.fromEntries(paths.map((path) => [path, otherDevice.vault.newId()]));
            const records = paths.map((path, index) => {
                const [, parentPath, title] = path.match(/^(.*\/)?([^/]+)\/?$/);
                const type = path.endsWith('/') ? 'folder' : 'note';
                const editedAt = Date.now() - (index + 1) * MINUTE_MS;
                return { id: ids[path], type, parentId: ids[parentPath], title, editedAt };
            });
            await otherDevice.vault.importBatch(records);
            await otherDevice.sync();
            const page = await openDevice({ account: otherDevice.account, ...deviceOptions });
            await expect(getRows(page).first()).toBeVisible();
            return { page, otherDevice, ids };
        }),
});
