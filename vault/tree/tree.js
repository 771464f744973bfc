import { NO_LOCKS, union } from '../records/lock_sets.js';
import { passcodeIdsIn } from '../locks/security.js';
import { createListings } from './listings.js';
import { createRowIndex, isInTree } from './row_index.js';
import { mayReshape, workOutShape } from './shape.js';

// The folder tree as the user sees it. It knows what is protected, but not what has been unlocked.
export function createTree(store) {
    let index = createRowIndex(store.rows());
    let derived = null;
    let wasMidPull = Boolean(store.meta().isMidPull);

    const current = () =>
        (derived ??= {
            shape: workOutShape(index, { passcodeIds: passcodeIdsIn(store), isMidPull: wasMidPull }),
            listings: createListings(tree, index),
            inherited: new WeakMap(),
            listGuards: new Map(),
        });

    const rowOf = (id) => index.rows.get(id) ?? current().shape.standIns.get(id);
    const parentOf = (row) =>
        row.parent === null || current().shape.strays.has(row) ? null : rowOf(row.parent);
    const isVisible = (row) => !row.deletedAt || current().shape.kept.has(row);

    function rowsIn(parentId) {
        const { strays, waiting } = current().shape;
        const own = [...index.beneath(parentId)];
        if (strays.size === 0) return own;
        if (parentId !== null) return own.filter((row) => !strays.has(row));
        return [...own, ...[...strays.keys()].filter((row) => !waiting.has(row))];
    }

    // Gathers `ownOf` down from the root. Folders are remembered under `memoKey`, and depth uses no stack.
    function inherit(row, memoKey, ownOf) {
        const { inherited } = current();
        if (!inherited.has(memoKey)) inherited.set(memoKey, new Map());
        const memo = inherited.get(memoKey);
        const trail = [];
        let above = row;
        for (; above && !memo.has(above); above = parentOf(above)) trail.push(above);
        let gathered = above ? memo.get(above) : NO_LOCKS;
        for (const step of trail.reverse()) {
            gathered = union(gathered, ownOf(step));
            if (step.type === 'folder') memo.set(step, gathered);
        }
        return gathered;
    }

    // One guarded to-do locks its whole list.
    function guardOf(row) {
        if (row.type !== 'list') return row.guard;
        const { listGuards } = current();
        if (!listGuards.has(row.id)) {
            const live = [...index.beneath(row.id)].filter((item) => !item.deletedAt);
            listGuards.set(
                row.id,
                live.reduce((all, item) => union(all, item.guard), NO_LOCKS),
            );
        }
        return listGuards.get(row.id);
    }

    const lockPlacedOn = (row) => union(row.lock ?? NO_LOCKS, current().shape.strays.get(row));
    const locksAt = (row) => union(lockPlacedOn(row), guardOf(row));

    // A row with what goes wherever it goes: its live contents or, once deleted, those deleted along with it.
    function subtree(top, follows) {
        const along = isVisible(top) ? isVisible : (row) => !isVisible(row) && row.batch === top.batch;
        const found = [top];
        for (const row of found) {
            for (const child of index.beneath(row.id)) {
                if (parentOf(child) && (follows ?? along)(child)) found.push(child);
            }
        }
        return found;
    }

    function countIn(container) {
        const { kept, strays } = current().shape;
        if (kept.size + strays.size === 0) return index.liveCount(container.id);
        return tree.listings().inFolder(container.id, 'edited').rows().length;
    }

    function follow({ changes, isReload }) {
        const isMidPull = Boolean(store.meta().isMidPull);
        let hasReshaped = isReload || (isMidPull !== wasMidPull && derived?.shape.strays.size > 0);
        wasMidPull = isMidPull;
        if (isReload) index = createRowIndex(store.rows());
        for (const { before, row } of changes) {
            index.update(before, row);
            hasReshaped ||= isInTree(row) ? mayReshape(index, before, row) : row.type === 'security';
        }
        if (hasReshaped) derived = null;
        for (const { before, row } of derived ? changes : []) {
            if (row.type === 'item') derived.listGuards.delete(row.parent);
            if (isInTree(row)) derived.listings.touch(before, row);
        }
        return hasReshaped;
    }

    const tree = {
        follow,
        row: rowOf,
        parentOf,
        isVisible,
        isStray: (row) => current().shape.strays.has(row),
        isAwaitingParent: (row) => current().shape.waiting.has(row),
        rowsIn,
        subtree,
        countIn,
        inherit,
        locksAt,
        locksOver: (row) => (row ? inherit(row, locksAt, locksAt) : NO_LOCKS),
        lockPlacedOn,
        editedAt: (row) => index.editedAt(row),
        deletedRows: () => [...index.deleted].filter((row) => !isVisible(row)),
        copiesOf: (id) => [...index.copiesOf(id)].filter((row) => row.conflictOf === id && isVisible(row)),
        containers: () => index.containers,
        listings: () => current().listings,
    };
    return tree;
}
