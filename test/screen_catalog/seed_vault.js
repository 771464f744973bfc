import { openTestVault, saveBody } from '../support/vaults.js';

export const PASSCODE = '2468';

// A 1 × 1 JPEG.
const PHOTO_BASE64 =
    '/9j/4AAQSkZJRgABAQEASABIAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wgALCAABAAEBAREA/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQABPxA=';

async function addEntry(vault, fields) {
    const id = vault.newId();
    await vault.importBatch([{ id, ...fields }]);
    return id;
}

async function addConflict(vault) {
    const noteId = await addEntry(vault, { type: 'note', title: 'Plan', body: 'Leave early' });
    const { vault: otherVault } = await openTestVault();
    await vault.records.copyInto(otherVault);
    await saveBody(vault, noteId, 'Leave on Friday');
    await saveBody(otherVault, noteId, 'Leave on Sunday');
    await otherVault.records.copyInto(vault);
    await otherVault.close();
}

async function addNestedFolders(vault) {
    let parentId = null;
    for (const title of ['Travel', 'Europe', 'Portugal', 'Lisbon']) {
        parentId = await addEntry(vault, { type: 'folder', title, parentId });
    }
}

// Adds the entries that the catalog's steps name. `vault` must already have a passcode.
export async function seedVault(vault) {
    const photo = { bytes: new Uint8Array(Buffer.from(PHOTO_BASE64, 'base64')), width: 1, height: 1 };
    const items = [{ text: 'Passport', done: true }, { text: 'Sun cream' }];
    const body = 'Oat milk, rye bread, six eggs and a bag of lemons';

    await addConflict(vault);
    await addNestedFolders(vault);
    await addEntry(vault, { type: 'note', title: 'Groceries', body, photo, favorite: true });
    await addEntry(vault, { type: 'note', title: 'Diary', body: 'Private', locked: true, favorite: true });
    await addEntry(vault, { type: 'list', title: 'Packing', items, favorite: true });
    await vault.remove([await addEntry(vault, { type: 'note', title: 'Old draft', body: 'Deleted' })]);
}
