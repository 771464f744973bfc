import { control, enterPasscode, field, openItem, press, text } from './support/actions.js';
import { atEachSize, expect, test } from './support/workbench.js';

atEachSize((size) => {
    test('acceptance 6: a starred note appears in the Favorites tab and the medium widget', async ({
        otherDevice,
        openWorkbench,
    }) => {
        await otherDevice.vault.createNote(null, { title: 'Lisbon' });
        await otherDevice.vault.createNote(null, { title: 'Groceries' });
        const { app, mediumWidget } = await openWorkbench();
        await expect(mediumWidget).toContainText('Star a note to pin it here');

        await openItem(app, 'Lisbon');
        await press(app, 'Favorite');
        if (size === 'phone') await press(app, 'Back');
        await press(app, 'Favorites');

        await expect(app.getByRole('button').filter({ hasText: 'Groceries' })).toBeHidden();
        await expect(app.getByRole('button').filter({ hasText: 'Lisbon' })).toBeVisible();
        await expect(mediumWidget).toContainText('Lisbon');
        await expect(mediumWidget).not.toContainText('Groceries');
    });
});

test('the small widget opens the default list from a cold start', async ({ otherDevice, openWorkbench }) => {
    await otherDevice.vault.quickAdd({ kind: 'todo', text: 'Buy milk' });
    const { app, smallWidget, toggleSwitch } = await openWorkbench();
    await expect(smallWidget).toContainText('1 to do');
    await toggleSwitch('App is running');

    await smallWidget.click();

    await expect(app.getByRole('checkbox', { name: 'Buy milk' })).toBeVisible();
});

test('a locked favorite shows as "Locked" and opens only after the passcode', async ({
    otherDevice,
    openWorkbench,
}) => {
    const { vault } = otherDevice;
    await otherDevice.setPasscode('1234');
    const noteId = await vault.createNote(null, { title: 'Card PINs', body: 'Visa 4821' });
    await vault.setFavorite([noteId], true);
    await vault.lock(noteId);
    const { app, mediumWidget } = await openWorkbench();

    await text(mediumWidget, 'Locked').click();

    await expect(control(app, 'Continue')).toBeVisible();
    await expect(field(app, 'Note text')).toBeHidden();
    await enterPasscode(app, '1234');
    await expect(field(app, 'Note text')).toHaveValue('Visa 4821');
});
