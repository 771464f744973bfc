import { NO_LOCKS, includesAll, union } from '../records/lock_sets.js';
import { stampOf, valueOf } from '../records/record.js';
import { hasSeen } from '../records/stamps.js';

// Returns the locks on `record` and its ancestors. The tree does not show uncommitted records, so this reads `edit`.
async function readInheritedLocks(edit, record) {
    const visitedIds = new Set();
    let locks = NO_LOCKS;
    let ancestor = record;
    while (ancestor && !visitedIds.has(ancestor.id)) {
        visitedIds.add(ancestor.id);
        locks = union(locks, valueOf(ancestor, 'lock'));
        [ancestor] = await edit.read([valueOf(ancestor, 'parent')]);
    }
    return locks;
}

async function readUnseenLocks(edit, record, otherRecord) {
    const isSeen = ['lock', 'parent'].every((name) => hasSeen(otherRecord.seen, stampOf(record, name)));
    return isSeen ? NO_LOCKS : readInheritedLocks(edit, record);
}

// Every vault's default list has the same id, so a join or a restore can merge two unrelated lists, `local` and
// `incoming`. Call after that merge: it restores each lock that lost to a side that had never seen it.
export async function preserveDefaultListLocks(edit, local, incoming) {
    const requiredLocks = union(
        await readUnseenLocks(edit, local, incoming),
        await readUnseenLocks(edit, incoming, local),
    );
    const [merged] = await edit.read([local.id]);
    if (includesAll(await readInheritedLocks(edit, merged), requiredLocks)) return;
    edit.write(merged, { lock: union(requiredLocks, valueOf(merged, 'lock')) });
}
