const NONE = new Set();

export const isContainer = (row) => row.type === 'folder' || row.type === 'list';
export const isInTree = (row) => row.type === 'note' || row.type === 'item' || isContainer(row);

function include(set, row, belongs) {
    if (belongs) set.add(row);
    else set.delete(row);
}

function setIn(map, key) {
    let set = map.get(key);
    if (!set) map.set(key, (set = new Set()));
    return set;
}

// Rows by what their records say, kept current one change at a time. The tree's rules are not applied here.
export function createRowIndex(rows) {
    const byParent = new Map();
    const copiesByNote = new Map();
    const deletedCounts = new Map();
    const itemsEditedAt = new Map();
    const containers = new Set();
    const favorites = new Set();
    const deleted = new Set();

    const countDeleted = ({ parent, deletedAt }, step) =>
        deletedAt && deletedCounts.set(parent, (deletedCounts.get(parent) ?? 0) + step);

    function update(before, row) {
        if (!isInTree(row)) return;
        if (before) countDeleted(before, -1);
        countDeleted(row, 1);
        if (before && before.parent !== row.parent) byParent.get(before.parent).delete(row);
        setIn(byParent, row.parent).add(row);
        if (isContainer(row)) containers.add(row);
        if (row.conflictOf) setIn(copiesByNote, row.conflictOf).add(row);
        if (row.favorite || before) include(favorites, row, row.favorite);
        if (row.deletedAt || before) include(deleted, row, row.deletedAt && !row.purged);
        if (row.type === 'item') itemsEditedAt.delete(row.parent);
    }

    for (const row of rows.values()) update(null, row);

    const beneath = (parentId) => byParent.get(parentId) ?? NONE;

    function editedAt(row) {
        if (row.type !== 'list') return row.editedAt;
        if (!itemsEditedAt.has(row.id)) {
            itemsEditedAt.set(
                row.id,
                [...beneath(row.id)].reduce((latest, item) => Math.max(latest, item.editedAt), 0),
            );
        }
        return Math.max(row.editedAt, itemsEditedAt.get(row.id));
    }

    return {
        rows,
        containers,
        favorites,
        deleted,
        update,
        beneath,
        parentIds: () => byParent.keys(),
        copiesOf: (noteId) => copiesByNote.get(noteId) ?? NONE,
        liveCount: (parentId) => beneath(parentId).size - (deletedCounts.get(parentId) ?? 0),
        editedAt,
    };
}
