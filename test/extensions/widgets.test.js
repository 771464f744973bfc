import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildNote, startPhone, waitUntil } from './support/phone.js';

const publishContent = async (phone) => (await phone.enterBackground()).widgetContent;
const getFavoriteTitles = (content) => content.favorites.rows.map((row) => row.title);

// Later titles are newer.
function importFavorites(vault, titles, parentId = null) {
    const notes = titles.map((title, index) =>
        buildNote(vault, { parentId, title, favorite: true, editedAt: Date.UTC(2020, 0, index + 1) }),
    );
    return vault.importBatch(notes);
}

test('the medium widget shows the three newest favorites', async (t) => {
    const phone = await startPhone(t);
    await importFavorites(phone.vault, ['A', 'B', 'C', 'D']);
    assert.deepEqual(getFavoriteTitles(await publishContent(phone)), ['D', 'C', 'B']);
});

test('the widgets update while the app is in the foreground', async (t) => {
    const { vault, system } = await startPhone(t);
    await importFavorites(vault, ['Lisbon']);
    await waitUntil(system, ({ widgetContent }) => widgetContent?.favorites.rows.length > 0);
    assert.deepEqual(getFavoriteTitles(system.getState().widgetContent), ['Lisbon']);
});

const CHANGES = [
    { name: 'renamed', applyChange: (vault, id) => vault.rename(id, 'Porto'), expected: ['Porto'] },
    { name: 'locked', applyChange: (vault, id) => vault.lock(id), expected: ['Locked'] },
    { name: 'unstarred', applyChange: (vault, id) => vault.setFavorite([id], false), expected: [] },
    { name: 'deleted', applyChange: (vault, id) => vault.remove([id]), expected: [] },
];

for (const { name, applyChange, expected } of CHANGES) {
    test(`the medium widget updates when a favorite is ${name}`, async (t) => {
        const phone = await startPhone(t, { passcode: '1234' });
        const [id] = await importFavorites(phone.vault, ['Lisbon']);
        await publishContent(phone);
        await applyChange(phone.vault, id);
        assert.deepEqual(getFavoriteTitles(await publishContent(phone)), expected);
    });
}

test('widget storage has no protected title or count, even while the item is unlocked', async (t) => {
    const phone = await startPhone(t, { passcode: '1234' });
    const { vault, system } = phone;
    const folderId = await vault.createFolder(null, 'Secret folder');
    await importFavorites(vault, ['Secret title'], folderId);
    const untitledId = await vault.createNote(folderId, { body: 'Secret first line' });
    await vault.setFavorite([folderId, untitledId], true);
    const listId = await vault.defaultList();
    await vault.addItems(listId, ['Secret item']);
    await vault.rename(listId, 'Secret list');
    await vault.move([listId], folderId);
    await vault.lock(folderId);
    vault.unlock([folderId], phone.proof);

    // Entering the background would end the unlock, so this waits for the foreground update.
    await waitUntil(system, ({ widgetContent }) => widgetContent?.todo.title === 'Locked');
    const { widgetContent } = system.getState();
    assert.deepEqual(getFavoriteTitles(widgetContent), ['Locked', 'Locked', 'Locked']);
    assert.doesNotMatch(JSON.stringify(widgetContent), /Secret|1 to do/);
});

test('the small widget counts the open items of the default list', async (t) => {
    const phone = await startPhone(t);
    const itemIds = await phone.vault.addItems(await phone.vault.defaultList(), ['Milk', 'Eggs']);
    assert.equal((await publishContent(phone)).todo.detail, '2 to do');
    await phone.vault.setDone(itemIds, true);
    assert.equal((await publishContent(phone)).todo.detail, 'All done');
});

test('widget content contains no null, which UserDefaults rejects', async (t) => {
    const phone = await startPhone(t);
    await importFavorites(phone.vault, ['']);
    assert.doesNotMatch(JSON.stringify(await publishContent(phone)), /null/);
});

test('the widgets use the theme color', async (t) => {
    const phone = await startPhone(t);
    await phone.session.settings.set({ themeColor: 'green' });
    const { light, dark } = (await publishContent(phone)).colors;
    assert.deepEqual([light.accent, dark.accent], ['#23692A', '#6CCB73']);
});

test('the dark appearance overrides the system color scheme in the widgets', async (t) => {
    const phone = await startPhone(t);
    await phone.session.settings.set({ appearance: 'dark' });
    const { light, dark } = (await publishContent(phone)).colors;
    assert.deepEqual([light.page, dark.page], ['#0A0A0A', '#0A0A0A']);
});

test('a save that does not affect the widgets does not update them', async (t) => {
    const phone = await startPhone(t);
    const previousContent = await publishContent(phone);
    await phone.vault.createNote(null, { title: 'Not starred' });
    assert.equal(await publishContent(phone), previousContent);
});

test('erasing the device empties the widgets', async (t) => {
    const phone = await startPhone(t);
    await importFavorites(phone.vault, ['Diary']);
    await publishContent(phone);
    await phone.session.erase('device');
    assert.deepEqual(getFavoriteTitles(await publishContent(phone)), []);
});
