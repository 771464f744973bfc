import { NO_LOCKS, includesAll, union } from '../records/lock_sets.js';
import { Refusal } from '../refusal.js';

// Decides what may be read or changed. A row is open when every passcode that locks it has been entered at it
// or at a folder above it. What has been entered lives only here, in memory.
export function createGate(tree, onChange) {
    let entered = new Map();

    const enteredAt = (row) => entered.get(row.id);
    const enteredFor = (row) => (entered.size === 0 ? NO_LOCKS : tree.inherit(row, entered, enteredAt));

    function isOpen(row) {
        const locks = tree.locksOver(row);
        return locks.length === 0 || includesAll(enteredFor(row), locks);
    }

    // A new map each time, since the tree remembers what it gathered under the old one.
    function enter(ids, passcodeIds) {
        entered = new Map(entered);
        for (const id of ids) entered.set(id, union(entered.get(id) ?? NO_LOCKS, passcodeIds));
        onChange();
    }

    function outermostClosed(row) {
        let closed = row;
        while (tree.parentOf(closed) && !isOpen(tree.parentOf(closed))) closed = tree.parentOf(closed);
        return closed;
    }

    function existing(id) {
        const row = tree.row(id);
        if (!row || (row.purged && !tree.isVisible(row)))
            throw new Refusal('gone', 'This item no longer exists');
        return row;
    }

    // The closed locks at, above or beneath these rows.
    function closedWithin(tops) {
        const closed = new Set();
        for (const top of tops) {
            if (!isOpen(top)) closed.add(outermostClosed(top));
            for (const row of tree.subtree(top)) {
                if (!isOpen(row) && isOpen(tree.parentOf(row))) closed.add(row);
            }
        }
        return [...closed];
    }

    const refuse = () => new Refusal('locked', 'Enter the passcode to open this first');

    return {
        isOpen,
        enteredFor,
        existing,
        outermostClosed,
        closedWithin,
        opened(id) {
            const row = existing(id);
            if (!isOpen(row)) throw refuse();
            return row;
        },
        openedWithContents(ids) {
            const rows = ids.map(existing);
            if (closedWithin(rows).length > 0) throw refuse();
            return rows;
        },
        unlock(ids, { passcodeIds }) {
            const rows = ids.map(tree.row).filter((row) => row && !isOpen(row));
            if (rows.length > 0)
                enter(
                    rows.map((row) => outermostClosed(row).id),
                    passcodeIds,
                );
            return rows.every(isOpen);
        },
        // Text that moves to a conflict copy stays open for whoever is typing it.
        extend(fromId, toId) {
            if (entered.has(fromId)) enter([toId], entered.get(fromId));
        },
        forget(id) {
            entered = new Map([...entered].filter(([each]) => each !== id));
        },
        relock() {
            if (entered.size === 0) return;
            entered = new Map();
            onChange();
        },
        hasOpenLocks: () => entered.size > 0,
    };
}
