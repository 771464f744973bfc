import { withDeletion, withPurge } from '../records/record.js';

const bySlot = (rows) => [...new Set(rows)].sort((one, other) => one.slot - other.slot);

// Blanks these rows for good, with the photos of those that are notes. `isStillDue` is asked at the commit.
export async function purgeRows(core, rows, isStillDue = () => true) {
    const { ledger, now } = core;
    const photoIds = [];
    function purge(edit, record, row) {
        if (!isStillDue(row, record)) return;
        const mark = { stamp: ledger.stampFor(record), at: row.deletedAt || now(), batch: row.batch };
        edit.replace(record, withPurge(record, mark));
        photoIds.push(row.photoId);
    }
    await ledger.rewrite(bySlot(rows.filter((row) => !row.purged)), purge, { evenIfDamaged: true });
    await purgePhotos(core, photoIds);
}

// A note and its conflict copy can point at one photo, which then stays.
export async function purgePhotos(core, ids) {
    const rows = core.store.rows();
    const unused = new Set(ids.filter((id) => rows.has(id)));
    if (unused.size === 0) return;
    for (const row of rows.values()) if (row.photoId) unused.delete(row.photoId);
    await purgeRows(
        core,
        [...unused].map((id) => rows.get(id)),
    );
}

const isBlankNote = (row) => !row.title.trim() && !row.preview && !row.photoId;

// A purge also erases history, so a blank note with earlier versions goes to Recently deleted instead.
export async function discardIfBlank(core, noteRow) {
    const { history, ledger, now } = core;
    if (!isBlankNote(noteRow)) return;
    const [versions] = await history.readMany([noteRow.id]);
    if (versions.length === 0) return purgeRows(core, [noteRow], isBlankNote);
    await ledger.rewrite([noteRow], (edit, record, row) => {
        if (!isBlankNote(row) || row.deletedAt) return;
        const mark = { stamp: ledger.stampFor(record), at: now(), batch: row.id };
        edit.replace(record, withDeletion(record, mark));
    });
}

// Any write that the deletion mark doesn't cover brings a record back. Its folders come back with it.
export async function restoreRows({ tree, ledger, now }, rows) {
    const all = new Set(rows);
    for (const row of all) if (tree.parentOf(row)?.deletedAt) all.add(tree.parentOf(row));
    const restorable = bySlot([...all].filter((row) => row.deletedAt && !row.purged));
    const restore = (edit, record) => edit.write(record, { restoredAt: now() });
    await ledger.rewrite(restorable, restore, { evenIfDamaged: true });
}

export function createDeleting(core, gate, drafts) {
    const { tree, ledger, now, newId } = core;

    async function remove(ids) {
        await drafts.flushNotes();
        const tops = gate.openedWithContents(ids).filter(tree.isVisible);
        const rows = bySlot(tops.flatMap((top) => tree.subtree(top))).filter((row) => !row.purged);
        const [at, batch] = [now(), newId().slice(0, 8)];
        const mark = (edit, record) =>
            edit.replace(record, withDeletion(record, { stamp: ledger.stampFor(record), at, batch }));
        await ledger.rewrite(rows, mark, { evenIfDamaged: true });
        return () =>
            restoreRows(
                core,
                rows.map(({ id }) => tree.row(id)).filter((row) => row.batch === batch),
            );
    }

    async function restore(ids) {
        const tops = ids.map(gate.opened).filter((row) => !tree.isVisible(row));
        await restoreRows(
            core,
            tops.flatMap((top) => tree.subtree(top)),
        );
    }

    // Of a folder's contents, only what was deleted along with it goes, or what is named too.
    async function deleteForever(ids) {
        const named = new Set(ids.filter((id) => tree.row(id) && !tree.row(id).purged));
        const tops = gate.openedWithContents(
            [...named].filter((id) => !named.has(tree.parentOf(tree.row(id))?.id)),
        );
        const along = (top) => (row) =>
            named.has(row.id) || row.type === 'item' || (!tree.isVisible(row) && row.batch === top.batch);
        await purgeRows(
            core,
            tops.flatMap((top) => tree.subtree(top, along(top))),
        );
    }

    return { remove, restore, deleteForever };
}
