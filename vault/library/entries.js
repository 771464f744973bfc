import { DEFAULT_LIST_ID } from '../records/ids.js';
import { includesAll } from '../records/lock_sets.js';
import { isSame } from '../records/merge.js';
import { containerName, firstLine } from '../tree/names.js';
import { isInTree } from '../tree/row_index.js';

const NOTHING = Object.freeze([]);
const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

// What screens may know of the tree. Text and counts appear only for rows that the gate has open.
export function createEntries({ tree, store }, gate) {
    const shown = new WeakMap();

    function steady(key, value) {
        if (!isSame(shown.get(key), value)) shown.set(key, Object.freeze(value));
        return shown.get(key);
    }

    function describeNote(row, isOpen) {
        const title = row.title.trim();
        if (!isOpen) return { title: title || 'Untitled' };
        const photoId = store.rows().get(row.photoId)?.purged ? null : row.photoId;
        return {
            title: title || firstLine(row) || 'Untitled',
            preview: oneLine(title ? row.preview : row.preview.replace(/^.*/, '')),
            hasPhoto: Boolean(photoId),
            photoId,
            bodyRevision: row.textMark,
        };
    }

    function describe(row, parentId, isOpen) {
        if (row.type === 'note') return describeNote(row, isOpen);
        if (row.type === 'item') return isOpen ? { title: row.title } : { title: 'To-do', ownTitle: '' };
        if (row.type === 'folder') {
            const title = tree.listings().folderNames(parentId).names.get(row) ?? containerName(row);
            return isOpen ? { title, count: tree.countIn(row) } : { title };
        }
        if (!isOpen) return { title: containerName(row) };
        const items = tree.listings().items(row.id).rows();
        return {
            title: containerName(row),
            count: items.length,
            doneCount: items.filter((item) => item.done).length,
        };
    }

    function entry(id) {
        const row = tree.row(id);
        if (!row || !isInTree(row) || (row.purged && !tree.isVisible(row))) return null;
        const parent = tree.parentOf(row);
        const isOpen = gate.isOpen(row);
        const deleted = !tree.isVisible(row);
        return steady(row, {
            id,
            type: row.type,
            parentId: parent?.id ?? null,
            ownTitle: row.title,
            createdAt: row.createdAt,
            editedAt: tree.editedAt(row),
            favorite: row.favorite,
            isDefault: id === DEFAULT_LIST_ID,
            deleted,
            deletedAt: deleted ? row.deletedAt : null,
            conflictOf: row.conflictOf,
            hasLock: Boolean(row.lock) || !includesAll(tree.locksOver(parent), tree.locksAt(row)),
            isProtected: tree.locksOver(row).length > 0,
            isLocked: !isOpen,
            ...describe(row, parent?.id ?? null, isOpen),
        });
    }

    const isReadable = (id) => id === null || (Boolean(tree.row(id)) && gate.isOpen(tree.row(id)));
    const rowsOf = (ids) => ids.map(tree.row).filter(Boolean);
    const idsOf = (rows) => rows.map((row) => row.id);

    function path(id) {
        const row = tree.row(id);
        const parent = row && tree.parentOf(row);
        const above = [];
        let step = !parent || gate.isOpen(parent) ? parent : gate.outermostClosed(parent);
        for (; step; step = tree.parentOf(step)) above.push(entry(step.id));
        return above.filter(Boolean).reverse();
    }

    const shownItems = new WeakMap();
    function items(listId) {
        if (!isReadable(listId)) return NOTHING;
        const listing = tree.listings().items(listId);
        const all = listing.rows().map((row) => {
            const known = shownItems.get(row);
            if (known?.text === row.title && known.done === row.done) return known;
            shownItems.set(row, Object.freeze({ id: row.id, text: row.title, done: row.done }));
            return shownItems.get(row);
        });
        return steady(listing, all);
    }

    function recentlyDeleted() {
        const tops = tree.deletedRows().filter((row) => {
            const parent = tree.parentOf(row);
            const wentWithParent =
                parent && !tree.isVisible(parent) && !parent.purged && parent.batch === row.batch;
            return !wentWithParent && (row.type !== 'item' || gate.isOpen(row));
        });
        return idsOf(tops.sort((one, other) => other.deletedAt - one.deletedAt || one.slot - other.slot));
    }

    function countWithin(ids) {
        const counts = { folders: 0, notes: 0, lists: 0 };
        const within = new Set(rowsOf(ids).flatMap((top) => tree.subtree(top).slice(1)));
        for (const row of within) {
            if (row.type !== 'item' && gate.isOpen(tree.parentOf(row))) counts[`${row.type}s`] += 1;
        }
        return counts;
    }

    const rootRows = () => tree.listings().inFolder(null, 'edited').rows();

    return {
        entry,
        path,
        items,
        recentlyDeleted,
        countWithin,
        children: (id, sort = 'edited') =>
            isReadable(id) ? tree.listings().inFolder(id, sort).ids() : NOTHING,
        subfolders: (id) => (isReadable(id) ? tree.listings().subfolders(id).ids() : NOTHING),
        favorites: () => tree.listings().favorites.ids(),
        newest: () => tree.listings().everything.ids(),
        conflictCopies: (noteId) => idsOf(tree.copiesOf(noteId)),
        lockedWithin: (ids) => idsOf(gate.closedWithin(ids ? rowsOf(ids) : rootRows())),
        hasLists: () => [...tree.containers()].some((row) => row.type === 'list' && tree.isVisible(row)),
        isEmpty: () => rootRows().length === 0 && tree.deletedRows().length === 0,
    };
}
