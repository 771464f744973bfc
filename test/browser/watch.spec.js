import { control, enterPasscode, field, openItem, press, text } from './support/actions.js';
import { atEachSize, expect, test } from './support/workbench.js';

async function dictateText(watch, buttonName, spokenText) {
    await press(watch, buttonName);
    await field(watch, 'Dictation').fill(spokenText);
    await field(watch, 'Dictation').press('Enter');
}

async function createLockedNote(otherDevice) {
    await otherDevice.setPasscode('1234');
    const noteId = await otherDevice.vault.createNote(null, { title: 'Card PINs', body: 'Visa 4821' });
    await otherDevice.vault.lock(noteId);
}

test('a note in nested folders is readable away from the phone', async ({ otherDevice, openWorkbench }) => {
    const { vault } = otherDevice;
    const folderId = await vault.createFolder(await vault.createFolder(null, 'Travel'), 'Portugal');
    await vault.createNote(folderId, { title: 'Lisbon', body: 'Tram 28' });
    const { watch, toggleSwitch, openStorageInspector } = await openWorkbench();
    await expect(await openStorageInspector('Stored on the watch')).toContainText('Tram 28');

    await toggleSwitch('Near the phone');
    await press(watch, 'Travel', 'Portugal', 'Lisbon');

    await expect(text(watch, 'Tram 28')).toBeVisible();
});

atEachSize(() => {
    test('an item ticked on the watch is ticked in the app', async ({ otherDevice, openWorkbench }) => {
        await otherDevice.vault.quickAdd({ kind: 'todo', text: 'Buy milk' });
        const { app, watch } = await openWorkbench();
        await openItem(app, 'To-do');

        await press(watch, 'To-do', 'Buy milk');

        await expect(app.getByRole('checkbox', { name: 'Buy milk' })).toBeChecked();
    });
});

test('a to-do dictated away from the phone arrives exactly once', async ({ openWorkbench }) => {
    const { app, watch, toggleSwitch, reopenWatchApp } = await openWorkbench();
    await toggleSwitch('Near the phone');
    await dictateText(watch, 'New to-do', 'Buy milk');
    // Queues a background transfer too, so the phone receives the request twice.
    await reopenWatchApp();
    await expect(text(watch, '1 waiting for your iPhone')).toBeVisible();

    await toggleSwitch('Near the phone');

    await expect(text(watch, '1 waiting for your iPhone')).toBeHidden();
    await openItem(app, 'To-do');
    await expect(app.getByRole('checkbox', { name: 'Buy milk' })).toHaveCount(1);
});

test('a locked note that is opened on the watch is not stored there', async ({
    otherDevice,
    openWorkbench,
}) => {
    await createLockedNote(otherDevice);
    const { watch, openStorageInspector } = await openWorkbench();

    await press(watch, 'Locked note');
    await enterPasscode(watch, '1234');

    await expect(text(watch, 'Visa 4821')).toBeVisible();
    const storage = await openStorageInspector('Stored on the watch');
    await expect(storage).toContainText('Locked note');
    await expect(storage).not.toContainText(/Card PINs|Visa/);
});

test('leaving the watch app locks an opened note again', async ({ otherDevice, openWorkbench }) => {
    await createLockedNote(otherDevice);
    const { watch, reopenWatchApp } = await openWorkbench();
    await press(watch, 'Locked note');
    await enterPasscode(watch, '1234');
    await expect(text(watch, 'Visa 4821')).toBeVisible();

    await reopenWatchApp();

    await expect(text(watch, 'Enter your passcode')).toBeVisible();
});

test('five wrong passcodes on the watch start the lockout on the phone too', async ({
    otherDevice,
    openWorkbench,
}) => {
    await createLockedNote(otherDevice);
    const { app, watch } = await openWorkbench();
    await press(watch, 'Locked note');

    for (let attempt = 0; attempt < 5; attempt++) await enterPasscode(watch, '0000');

    await expect(watch.getByRole('status')).toHaveText(/^Try again in \d+ s$/);
    await expect(control(watch, '1')).toBeDisabled();
    await openItem(app, 'Card PINs');
    await expect(app.getByRole('timer')).toHaveText(/^Too many tries/);
});

test('app lock requires the passcode for everything on the watch except quick add', async ({
    otherDevice,
    openWorkbench,
}) => {
    await otherDevice.setPasscode('1234');
    await otherDevice.vault.createNote(null, { title: 'Lisbon' });
    const { watch, smallWidget, lockApp } = await openWorkbench();
    await expect(control(watch, 'Lisbon')).toBeVisible();

    await lockApp();

    await expect(control(watch, 'Lisbon')).toBeHidden();
    await dictateText(watch, 'New to-do', 'Buy milk');
    await expect(smallWidget).toContainText('1 to do');
    await press(watch, 'Enter passcode');
    await enterPasscode(watch, '1234');
    await expect(control(watch, 'Lisbon')).toBeVisible();
});
