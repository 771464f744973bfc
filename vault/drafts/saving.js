import { conflictCopyId, conflictTitle } from '../records/conflicts.js';
import { union } from '../records/lock_sets.js';
import { emptyRecord, isPurged, stampOf, textOf, valueOf } from '../records/record.js';

// The conflict copy that holds the text with this stamp, if that text lost a merge and is still as it was.
export async function findOwnCopy(read, record, stamp) {
    if (!record.setAside?.includes(stamp)) return null;
    const [copy] = await read([conflictCopyId(record.id, 'body', stamp)]);
    return copy && stampOf(copy, 'body') === stamp && !isPurged(copy) ? copy : null;
}

// Stores what was typed, and gives the record that now holds it. `base` is the body that the typing started from.
// If the note has moved on since, neither text may replace the other: the typing goes to a conflict copy.
export const saveTyping = (
    { tree, ledger, now, newId },
    { id, folderId, base, whole, changed, typedUnder },
) =>
    ledger.transact(async (edit) => {
        const [stored] = await edit.read([id]);
        const guard = union(typedUnder, tree.locksOver(tree.row(id) ?? tree.row(folderId)));
        const write = (record, values) => edit.write(record, { ...values, editedAt: now() }, guard);

        if (!tree.row(id))
            return write(emptyRecord(id, 'note'), { ...whole, parent: folderId, createdAt: now() });
        if (!stored || isPurged(stored)) return write(stored ?? edit.salvage(id), whole);

        const storedBody = textOf(stored, 'body');
        const isInStep = !('body' in changed) || storedBody === base.body || storedBody === changed.body;
        if (isInStep) return write(stored, changed);

        const ownCopy = await findOwnCopy(edit.read, stored, base.stamp);
        if (ownCopy) return write(ownCopy, changed);
        return write(emptyRecord(newId(), 'note'), {
            title: conflictTitle(whole.title),
            body: changed.body,
            parent: valueOf(stored, 'parent'),
            lock: valueOf(stored, 'lock'),
            conflictOf: id,
            createdAt: now(),
        });
    });
