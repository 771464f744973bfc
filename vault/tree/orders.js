import { DEFAULT_LIST_ID } from '../records/ids.js';
import { fold } from '../search/fold.js';

const ascending = (one, other) => (one < other ? -1 : one > other ? 1 : 0);
const byId = (one, other) => ascending(one.id, other.id);

export const byPosition = (one, other) => ascending(one.position, other.position) || byId(one, other);

// Every order ends on the id, so that all devices show the same. `titleOf` gives the text to sort a row by.
export function createOrders({ editedAt, titleOf }) {
    const sortKeys = new WeakMap();

    // Worked out once a row, since localeCompare is slow on phones. Padding puts "Week 2" before "Week 10".
    function sortKeyOf(row) {
        if (!sortKeys.has(row)) {
            const key = fold(titleOf(row)).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
            sortKeys.set(row, key || '\uffff');
        }
        return sortKeys.get(row);
    }

    const within = {
        edited: (one, other) => editedAt(other) - editedAt(one) || byId(one, other),
        created: (one, other) => other.createdAt - one.createdAt || byId(one, other),
        title: (one, other) =>
            ascending(sortKeyOf(one), sortKeyOf(other)) ||
            one.createdAt - other.createdAt ||
            byId(one, other),
    };
    const groupOf = (row) => (row.type === 'folder' ? 0 : row.id === DEFAULT_LIST_ID && !row.parent ? 1 : 2);

    return {
        newestFirst: within.edited,
        byTitle: within.title,
        inFolder(sort) {
            // A folder's own date doesn't move with its contents, so by default folders keep to their names.
            const forFolders = sort === 'created' ? within.created : within.title;
            return (one, other) =>
                groupOf(one) - groupOf(other) ||
                (one.type === 'folder' ? forFolders : within[sort])(one, other);
        },
        forget: (row) => sortKeys.delete(row),
    };
}
