import assert from 'node:assert/strict';
import { openVault } from '../../vault/vault.js';
import { createMemoryStorage, createNodeParts } from '../support/node_parts.js';

const REOPEN_PROBABILITY = 0.15;

function readListings(vault, recordIds, passcodeIds) {
    const library = vault.withOwnLocks();
    const ids = recordIds.filter(library.entry);
    library.unlock(ids, { passcodeIds });
    const selectIds = (type) => ids.filter((id) => library.entry(id).type === type);
    return {
        entries: ids.map((id) => ({ ...library.entry(id), preview: null })),
        folders: [null, ...selectIds('folder')].map((id) => ({
            byEditTime: library.children(id),
            byTitle: library.children(id, 'title'),
            subfolders: library.subfolders(id),
        })),
        items: selectIds('list').map(library.items),
        favorites: library.favorites(),
        newest: library.newest(),
        recentlyDeleted: library.recentlyDeleted(),
    };
}

// Listings are updated incrementally once they have been read. They must equal those of a vault that is
// opened from the same storage.
export async function checkListings(device, { random, crypto, passcodeIds }) {
    const recordIds = [...device.records().keys()];
    const actual = readListings(device.vault, recordIds, passcodeIds);
    if (!random.chance(REOPEN_PROBABILITY)) return;
    const storage = createMemoryStorage(new Map(device.disk.values));
    const reopened = await openVault(createNodeParts({ storage, crypto }), device.keys);
    assert.deepEqual(actual, readListings(reopened, recordIds, passcodeIds));
}
