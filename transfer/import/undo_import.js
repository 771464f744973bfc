// Permanently deletes what an import added, except notes and lists edited since, and folders that now contain
// other records. Returns {editedCount}, the number of notes and lists that were retained.
export async function undoImport(vault, { editedAtById }) {
    await vault.flushDrafts();
    const imported = [...editedAtById.keys()].map((id) => vault.entry(id)).filter(Boolean);
    const editedIds = imported
        .filter(({ id, type, editedAt }) => type !== 'folder' && editedAt !== editedAtById.get(id))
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
