import { isSame } from '../../vault/records/merge.js';

function isEditedSinceImport(vault, { id, type, editedAt }, { editedAtById, itemsByListId }) {
    if (type === 'folder') return false;
    if (editedAt !== editedAtById.get(id)) return true;
    if (type === 'note') return false;
    // A list's `editedAt` is the latest of its own and its items', so a future date hides every edit.
    const items = vault.items(id).map(({ text, done }) => ({ text, done }));
    return items.length > 0 && !isSame(items, itemsByListId.get(id));
}

// Permanently deletes what an import added, except notes and lists edited since, and folders that now contain
// other records. Returns {editedCount}, the number of notes and lists that were retained.
export async function undoImport(vault, report) {
    const { editedAtById } = report;
    await vault.flushDrafts();
    const imported = [...editedAtById.keys()].map((id) => vault.entry(id)).filter(Boolean);
    const editedIds = imported
        .filter((entry) => isEditedSinceImport(vault, entry, report))
        .map(({ id }) => id);
    const childIds = imported.filter(({ type }) => type === 'folder').flatMap(({ id }) => vault.children(id));
    const unrelatedIds = [...childIds, ...vault.recentlyDeleted()].filter((id) => !editedAtById.has(id));

    const retainedIds = new Set();
    for (const leafId of [...editedIds, ...unrelatedIds]) {
        for (let id = leafId; id && !retainedIds.has(id); id = vault.entry(id)?.parentId) retainedIds.add(id);
    }
    await vault.deleteForever(imported.map(({ id }) => id).filter((id) => !retainedIds.has(id)));
    return { editedCount: editedIds.length };
}
