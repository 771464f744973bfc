import { ROW_SIZE } from '../limits.js';

// A deletion mark makes a record a little larger, and a full space must still take deletions.
const DELETION_HEADROOM = 1.1;

const summaryWeight = (id) => BigInt(`0x${id.slice(-12)}`) + 1n;

function recordAfter(write, current, changedAt) {
    const { id, cipher, purged } = write;
    const isBareMark = !cipher && current;
    const keepsCipher = isBareMark && !purged;
    return {
        id,
        type: isBareMark ? current.type : write.type,
        parentId: isBareMark ? current.parentId : write.parentId,
        updatedAt: write.updatedAt ?? Math.max(changedAt, current?.updatedAt ?? 0),
        deletedAt: write.method === 'DELETE' ? changedAt : null,
        changedAt,
        purged: keepsCipher ? current.purged : Boolean(purged),
        // Undefined stands for the stored ciphertext, which is never loaded.
        cipher: keepsCipher ? current.cipher : (cipher ?? null),
        size: keepsCipher ? current.size : (cipher?.length ?? 0),
    };
}

// Applies one request's writes, in order, to a locked space: {last, summary, size, records, changed}.
// Gives each an outcome: {changedAt, after}, {changedAt, ignored}, {stale, exists} or {full}.
export function applyWrites(space, writes, { now, quota }) {
    // Once a write doesn't fit, later ones that may build on it are refused too, deletions apart.
    let isFull = false;

    return writes.map((write) => {
        const current = space.records.get(write.id);
        if (write.base === undefined) {
            if (write.updatedAt < current?.updatedAt) return { changedAt: current.changedAt, ignored: true };
        } else if (write.base !== (current?.changedAt ?? null)) {
            return { stale: true, exists: Boolean(current) };
        }

        const after = space.last;
        const changedAt = Math.max(now, after + 1);
        const record = recordAfter(write, current, changedAt);

        const growth = current ? record.size - current.size : record.size + ROW_SIZE;
        const exceeds = (room) => growth > 0 && space.size + growth > room;
        if (write.method === 'DELETE' ? exceeds(quota * DELETION_HEADROOM) : isFull || exceeds(quota)) {
            isFull = true;
            return { full: true };
        }

        const moved = BigInt(changedAt - (current?.changedAt ?? 0));
        space.summary = BigInt.asUintN(64, space.summary + summaryWeight(write.id) * moved);
        space.size += growth;
        space.last = changedAt;
        space.records.set(write.id, record);
        space.changed.add(write.id);
        return { changedAt, after };
    });
}
