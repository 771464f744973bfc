import { backToList, control, field, openItem, press, text, writeNote } from './support/actions.js';
import { corruptStoredValues } from './support/browser_storage.js';
import { getSyncStatus } from './support/linking.js';
import { atEachSize, expect, test } from './support/synced_fixtures.js';

// Returns a handle to the list of rendered sync states. "Syncing" can be too brief for polling to observe.
const recordSyncStates = (page) =>
    getSyncStatus(page).evaluateHandle((element) => {
        const states = [];
        function recordState() {
            const [state] = /Offline|Syncing|Up to date|Sync error/.exec(element.textContent);
            if (state !== states.at(-1)) states.push(state);
        }
        new MutationObserver(recordState).observe(element, {
            subtree: true,
            childList: true,
            characterData: true,
        });
        recordState();
        return states;
    });

const failServerRequests = (page, serverAddress) =>
    page.route(`${serverAddress}/**`, (route) =>
        route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );

atEachSize(() => {
    test('acceptance 9: an offline edit syncs on reconnect and reaches a second device', async ({
        otherDevice,
        openSyncedDevice,
    }) => {
        const noteId = await otherDevice.vault.createNote(null, { title: 'Groceries', body: 'milk' });
        const first = await openSyncedDevice({ path: `/note/${noteId}` });
        const second = await openSyncedDevice({ path: `/note/${noteId}` });
        await expect(field(first, 'Note text')).toHaveValue('milk');

        await first.context().setOffline(true);
        await field(first, 'Note text').fill('milk and eggs');
        await backToList(first);
        await press(first, 'Settings');
        await expect(getSyncStatus(first)).toContainText(/Offline.*1 change waiting/);
        const states = await recordSyncStates(first);
        await first.context().setOffline(false);

        await expect(field(second, 'Note text')).toHaveValue('milk and eggs');
        await expect(getSyncStatus(first)).toContainText(/Up to date.*Last synced/);
        expect((await states.jsonValue()).join(' → ')).toContain('Offline → Syncing → Up to date');
    });
});

test('Settings describes a server error', async ({ openDevice, services, expectedErrors }) => {
    expectedErrors.push(/status of 500/);

    const page = await openDevice({
        path: '/settings',
        beforeOpen: (newPage) => failServerRequests(newPage, services.serverAddress),
    });

    await expect(getSyncStatus(page)).toContainText('Sync error');
    await expect(text(page, 'The server has a problem (error 500).')).toBeVisible();
});

test('a corrupted stored note is reported until it is fetched again from the server', async ({
    device: page,
    services,
    expectedErrors,
}) => {
    expectedErrors.push(/status of 500/);
    await writeNote(page, 'Groceries', 'milk');
    await press(page, 'Back', 'Settings');
    await expect(getSyncStatus(page)).toHaveText(/Up to dateLast synced/);
    await failServerRequests(page, services.serverAddress);

    expect(await corruptStoredValues(page, '/record/note/')).toBe(1);
    await page.goto('/');
    await openItem(page, 'Groceries');
    await press(page, 'Back');
    await expect(page.getByText(/Groceries.*Damaged on this device/)).toBeVisible();
    await press(page, 'Settings');
    await expect(text(page, "Can't be read")).toBeVisible();

    await page.unrouteAll();
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect(text(page, "Can't be read")).toBeHidden();
    await press(page, 'Library');
    await openItem(page, 'Groceries');
    await expect(field(page, 'Note text')).toHaveValue('milk');
});

test.describe('a browser that holds the only copy', () => {
    test('requests persistent storage when the first note is saved', async ({ openDevice }) => {
        const page = await openDevice({ cloud: 'none' });
        const persistSpy = await page.evaluateHandle(() => {
            const spy = { callCount: 0 };
            navigator.storage.persist = async () => {
                spy.callCount += 1;
                return false;
            };
            return spy;
        });

        await writeNote(page, 'Groceries');

        expect(await persistSpy.jsonValue()).toEqual({ callCount: 1 });
    });

    test('offers sync or a backup', async ({ productionDevice: page }) => {
        await writeNote(page, 'Groceries');
        await backToList(page);

        await expect(text(page, 'This browser holds the only copy of your notes')).toBeVisible();
        await expect(control(page, 'Turn on sync')).toBeVisible();
        await expect(control(page, 'Save a backup')).toBeVisible();
    });
});
