import { createListing } from './listing.js';
import { containerName, firstLine, numberTwins } from './names.js';
import { byPosition, createOrders } from './orders.js';
import { isContainer } from './row_index.js';

// The sorted lists that screens ask for. Each is made on first use, and lasts until the tree changes shape.
export function createListings(tree, index) {
    const byParent = new Map();
    const twinsByParent = new Map();

    function titleOf(row) {
        if (isContainer(row)) return containerName(row);
        // Even its place in a list must not give away a protected note's first line.
        return row.title.trim() || (tree.locksOver(row).length > 0 ? '' : firstLine(row));
    }

    const orders = createOrders({ editedAt: index.editedAt, titleOf });

    function getChildListing(parentId, kind, compare, isIncluded = () => true) {
        if (!byParent.has(parentId)) byParent.set(parentId, {});
        const isChild = (row) => (tree.parentOf(row)?.id ?? null) === parentId && !tree.isAwaitingParent(row);
        return (byParent.get(parentId)[kind] ??= createListing({
            candidates: () => tree.rowsIn(parentId),
            belongs: (row) => isIncluded(row) && tree.isVisible(row) && isChild(row),
            compare,
        }));
    }

    const isListed = (row) => (row.type === 'note' || isContainer(row)) && tree.isVisible(row);
    const favorites = createListing({
        candidates: () => index.favorites,
        belongs: (row) => row.favorite && isListed(row),
        compare: orders.newestFirst,
    });
    const everything = createListing({
        candidates: () => index.rows.values(),
        belongs: isListed,
        compare: orders.newestFirst,
    });
    const subfolders = (parentId) =>
        getChildListing(parentId, 'folders', orders.byTitle, (row) => row.type === 'folder');

    function touch(before, row) {
        orders.forget(row);
        for (const parentId of new Set([before?.parent, tree.parentOf(row)?.id ?? null])) {
            for (const listing of Object.values(byParent.get(parentId) ?? {})) listing.touch(row);
            if (row.type === 'folder') twinsByParent.delete(parentId);
        }
        // A list's date follows its items'.
        if (row.type === 'item') return touch(null, tree.parentOf(row));
        if (row.favorite || before?.favorite) favorites.touch(row);
        everything.touch(row);
    }

    return {
        touch,
        favorites,
        everything,
        subfolders,
        inFolder: (parentId, sort) => getChildListing(parentId, sort, orders.inFolder(sort)),
        items: (listId) => getChildListing(listId, 'items', byPosition),
        folderNames(parentId) {
            if (!twinsByParent.has(parentId))
                twinsByParent.set(parentId, numberTwins(subfolders(parentId).rows()));
            return twinsByParent.get(parentId);
        },
    };
}
