import { enterPasscode, field, press, text } from './support/actions.js';
import { expect, test } from './support/workbench.js';

test('an item link waits behind the app lock after a cold start', async ({ otherDevice, openWorkbench }) => {
    await otherDevice.setPasscode('1234');
    const noteId = await otherDevice.vault.createNote(null, { title: 'Lisbon', body: 'Tram 28' });
    const { app, lockApp, openUrl, toggleSwitch } = await openWorkbench();
    await lockApp();
    await toggleSwitch('App is running');

    await openUrl(`foldaway://item/${noteId}`);
    await enterPasscode(app, '1234');

    await expect(field(app, 'Note text')).toHaveValue('Tram 28');
});

test('a link to a deleted or unknown item says that it is gone', async ({ otherDevice, openWorkbench }) => {
    const { vault } = otherDevice;
    const noteId = await vault.createNote(null, { title: 'Lisbon' });
    await vault.remove([noteId]);
    const { app, openUrl } = await openWorkbench();

    await openUrl(`foldaway://item/${noteId}`);
    await expect(text(app, 'This item is in Recently deleted')).toBeVisible();

    await openUrl(`foldaway://item/${vault.newId()}`);
    await expect(text(app, 'This item is no longer in your library')).toBeVisible();
});

test('a note that a link prefills is saved only when the user saves it', async ({ openWorkbench }) => {
    const { app, openUrl } = await openWorkbench();

    await openUrl('foldaway://new-note?title=Discarded&text=First');
    await expect(field(app, 'Note text')).toHaveValue('First');
    await press(app, 'Back');
    await openUrl('foldaway://new-note?title=Confirmed&text=Second');
    await expect(field(app, 'Note text')).toHaveValue('Second');
    await press(app, 'Save', 'Back');

    await expect(text(app, 'Confirmed')).toBeVisible();
    await expect(text(app, 'Discarded')).toBeHidden();
});

test('a to-do that a link prefills is added only when the user saves it', async ({ openWorkbench }) => {
    const { app, openUrl } = await openWorkbench();

    await openUrl('foldaway://new-todo?text=Discarded');
    await press(app, 'Cancel');
    await openUrl('foldaway://new-todo?text=Confirmed');
    await expect(field(app, 'Add an item')).toHaveValue('Confirmed');
    await press(app, 'Save');

    await openUrl('foldaway://todo');
    await expect(app.getByRole('checkbox')).toHaveAccessibleName('Confirmed');
});
