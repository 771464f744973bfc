import { NO_LOCKS, union } from '../records/lock_sets.js';
import { packRow, unpackRow } from '../store/row.js';

// No passcode opens this lock. It holds what waits for the rest of a pull.
const UNTIL_PULLED = ['until pulled'];

function* findCycles(index) {
    const walkOf = new Map();
    for (const start of index.containers) {
        const trail = [];
        let row = start;
        for (; row && !walkOf.has(row); row = index.rows.get(row.parent)) {
            walkOf.set(row, start);
            trail.push(row);
        }
        if (row && walkOf.get(row) === start) yield trail.slice(trail.indexOf(row));
    }
}

const movedLater = (one, other) => (one.movedAt + one.id > other.movedAt + other.id ? one : other);

// Where the tree differs from what the records say. Every device works out the same, and writes nothing.
//   strays     rows that show at the root, each with the locks that it may have been beneath
//   waiting    those of them that don't show yet, because their folder may still arrive
//   standIns   rows for unknown lists that have items
//   kept       deleted folders and lists that still hold something live
export function workOutShape(index, { passcodeIds, isMidPull }) {
    const shape = { strays: new Map(), waiting: new Set(), standIns: new Map(), kept: new Set() };

    for (const cycle of findCycles(index)) {
        const locks = cycle.reduce((all, row) => union(all, row.lock), NO_LOCKS);
        shape.strays.set(cycle.reduce(movedLater), locks);
    }

    function standInFor(id) {
        const packed = packRow({ id, type: 'list', deletedAt: 1, purged: true });
        if (!shape.standIns.has(id)) shape.standIns.set(id, unpackRow(packed, -1));
        return shape.standIns.get(id);
    }

    // An unknown folder may be a locked one.
    for (const parentId of index.parentIds()) {
        if (parentId === null || index.rows.has(parentId)) continue;
        for (const child of index.beneath(parentId)) {
            const orphan = child.type === 'item' ? standInFor(parentId) : child;
            shape.strays.set(orphan, isMidPull ? UNTIL_PULLED : passcodeIds);
            if (isMidPull) shape.waiting.add(orphan);
        }
    }

    for (const start of [...index.containers, ...shape.standIns.values()]) {
        if (!start.deletedAt || index.liveCount(start.id) === 0) continue;
        for (let row = start; row?.deletedAt && !shape.kept.has(row); row = index.rows.get(row.parent)) {
            shape.kept.add(row);
        }
    }
    return shape;
}

// Errs towards yes. Making, editing and moving ordinary notes, and making a folder, never reshape.
export function mayReshape(index, before, row) {
    const isSound = (parentId) => parentId === null || index.rows.get(parentId)?.deletedAt === 0;
    if (!before) return !isSound(row.parent) || index.beneath(row.id).size > 0;
    const hasMoved = before.parent !== row.parent || Boolean(before.deletedAt) !== Boolean(row.deletedAt);
    if (index.containers.has(row)) return hasMoved || String(before.lock) !== String(row.lock);
    return hasMoved && !(isSound(before.parent) && isSound(row.parent));
}
