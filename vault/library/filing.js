import { emptyRecord } from '../records/record.js';
import { checkedTitle, nameKey } from '../records/text.js';
import { Refusal } from '../refusal.js';
import { containerName } from '../tree/names.js';
import { findUnprotectedCopies, openGuardsWithin, releaseText } from './locking.js';

// Making folders, and naming, starring and moving anything.
export function createFiling(core, gate, drafts) {
    const { tree, ledger, now, newId } = core;

    const nameTaken = (name) => new Refusal('name_taken', `There is already a folder named "${name}" there`);
    const isTaken = (parentId, name) => tree.listings().folderNames(parentId).taken.has(nameKey(name));
    const parentIdOf = (row) => tree.parentOf(row)?.id ?? null;

    const createFolder = (parentId, name) =>
        ledger.transact((edit) => {
            const title = checkedTitle.folder(name);
            if (parentId !== null) gate.opened(parentId);
            if (isTaken(parentId, title)) throw nameTaken(title);
            const values = { parent: parentId, title, createdAt: now(), editedAt: now() };
            return edit.write(emptyRecord(newId(), 'folder'), values).id;
        });

    async function rename(id, name) {
        await drafts.flushNotes();
        await ledger.rewrite([gate.opened(id)], (edit, record, row) => {
            const title = checkedTitle[row.type](name.trim());
            if (title === row.title) return;
            if (row.type === 'folder') {
                const shown =
                    tree.listings().folderNames(parentIdOf(row)).names.get(row) ?? containerName(row);
                if (nameKey(title) !== nameKey(shown) && isTaken(parentIdOf(row), title))
                    throw nameTaken(title);
            }
            edit.write(record, { title, editedAt: now() });
        });
    }

    function checkMove(rows, folderId) {
        const moving = new Set(rows);
        for (let above = folderId && gate.existing(folderId); above; above = tree.parentOf(above)) {
            if (moving.has(above)) throw new Refusal('into_itself', "Can't move a folder into itself");
        }
        const arriving = new Set();
        for (const name of rows.filter((row) => row.type === 'folder').map(containerName)) {
            if (isTaken(folderId, name) || arriving.has(nameKey(name))) throw nameTaken(name);
            arriving.add(nameKey(name));
        }
    }

    async function place(rows, folderId) {
        checkMove(rows, folderId);
        const leavingLocks = rows.filter((row) => tree.locksOver(tree.parentOf(row)).length > 0);
        const wereOpen = leavingLocks.map((row) => openGuardsWithin(core, gate, row));
        await ledger.rewrite(rows, (edit, record) => edit.write(record, { parent: folderId }));
        for (const [at, { id }] of leavingLocks.entries())
            await releaseText(core, tree.row(id), wereOpen[at]);
    }

    async function move(ids, folderId) {
        await drafts.flushNotes();
        const isDestinationLocked = tree.locksOver(tree.row(folderId)).length > 0;
        const copies = isDestinationLocked ? ids.flatMap((id) => findUnprotectedCopies(tree, id)) : [];
        const rows = [...new Set([...ids.map(gate.opened), ...copies])].filter(
            (row) => parentIdOf(row) !== folderId,
        );
        const origins = new Map(rows.map((row) => [parentIdOf(row), []]));
        for (const row of rows) origins.get(parentIdOf(row)).push(row.id);
        await place(rows, folderId);
        // Undo asks for no passcode: it only puts back what was just readable where it was.
        return async function undo() {
            for (const [origin, moved] of origins) {
                const stillThere = moved
                    .map(tree.row)
                    .filter((row) => row.parent === folderId && tree.isVisible(row));
                await place(stillThere, origin);
            }
        };
    }

    async function setFavorite(ids, favorite) {
        const rows = ids.map(gate.existing).filter((row) => row.favorite !== favorite);
        await ledger.rewrite(rows, (edit, record) => edit.write(record, { favorite }));
    }

    return { createFolder, rename, move, setFavorite };
}
