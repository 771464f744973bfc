import { field } from './actions.js';
import { expect, test as base } from './synced_fixtures.js';

export { atEachSize, expect } from './synced_fixtures.js';

export const getBody = (page) => field(page, 'Note text');

export const getSelection = (page) =>
    getBody(page).evaluate(({ selectionStart, selectionEnd }) => [selectionStart, selectionEnd]);

export const expectSaveState = (page, expected) =>
    expect(page.getByText(new RegExp(`words? · ${expected}$`))).toBeVisible();

// Stops the page's timers, so that autosave cannot run. The clock must be installed before the page loads.
export const WITH_FAKE_CLOCK = { beforeOpen: (page) => page.clock.install() };
export async function pauseTimers(page) {
    await page.clock.setFixedTime(Date.now());
    await page.clock.pauseAt(Date.now());
}

export const setStorageFull = (page, isFull) =>
    page.evaluate((shouldFail) => {
        window.originalPut ??= IDBObjectStore.prototype.put;
        function throwQuotaError() {
            throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
        }
        IDBObjectStore.prototype.put = shouldFail ? throwQuotaError : window.originalPut;
    }, isFull);

export const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
export const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
export async function pasteText(page, text) {
    await page.evaluate((value) => navigator.clipboard.writeText(value), text);
    await page.keyboard.press('ControlOrMeta+V');
}

export async function editRemoteNote({ vault, sync }, id, body) {
    const draft = vault.openDraft(id);
    await expect.poll(() => draft.getState().status).toBe('ready');
    draft.edit({ body });
    await draft.close();
    await sync();
}

export async function readRemoteBody({ vault, sync }, id) {
    await sync();
    return (await vault.readNote(id)).body;
}

export const test = base.extend({
    // openNote({title, body}, deviceOptions) creates the note on `otherDevice` and opens it by its URL.
    openNote: ({ otherDevice, openSyncedDevice }, use) =>
        use(async (note, deviceOptions) => {
            const id = await otherDevice.vault.createNote(null, { title: 'Trip', ...note });
            const page = await openSyncedDevice({ path: `/note/${id}`, ...deviceOptions });
            await expectSaveState(page, 'Saved');
            return { page, id };
        }),
});
