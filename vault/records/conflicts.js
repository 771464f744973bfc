import { LIMITS } from '../limits.js';
import { derivedId } from './ids.js';
import { union } from './lock_sets.js';
import { mergeRecords } from './merge.js';
import {
    CONTENT_FIELDS,
    blankIfPurged,
    emptyRecord,
    isPurged,
    stampOf,
    valueOf,
    withValues,
} from './record.js';
import { hasSeen } from './stamps.js';
import { cut } from './text.js';

const SUFFIX = ' (conflict)';

export const conflictCopyId = (id, field, stamp) => derivedId(`${id}/${field}/${stamp}`);

// An untitled note's first line stays out of the title, which shows even while the copy is locked.
export const conflictTitle = (title) => cut(title || 'Untitled', LIMITS.titleLength - SUFFIX.length) + SUFFIX;

function copyOf(loser, field, merged) {
    const [stamp, value, guard] = loser.fields[field];
    const from = (name) => valueOf(loser, name);
    const values = { parent: valueOf(merged, 'parent'), editedAt: from('editedAt'), [field]: value };
    if (loser.type === 'item') {
        Object.assign(values, { position: valueOf(merged, 'position'), done: from('done') });
    } else {
        Object.assign(values, {
            title: conflictTitle(from('title')),
            createdAt: from('editedAt'),
            lock: valueOf(merged, 'lock') ?? from('lock'),
            conflictOf: loser.id,
        });
    }
    if (from('released')) values.released = from('released');
    return withValues(emptyRecord(conflictCopyId(loser.id, field, stamp), loser.type), values, stamp, guard);
}

// Merges two states of a record, and keeps as a copy each text or photo that loses without having been seen.
//
// After a merge, `seen` covers the loser although nobody has read it. So its stamp goes into `setAside`: any
// device that still holds that text makes the same copy again, and the text survives the first copy's loss.
export function reconcile(ours, theirs) {
    let merged = mergeRecords(ours, theirs);
    const copies = [];
    for (const field of CONTENT_FIELDS[ours.type] ?? []) {
        const [loser, winner] =
            stampOf(ours, field) < stampOf(theirs, field) ? [ours, theirs] : [theirs, ours];
        const stamp = stampOf(loser, field);
        const value = valueOf(loser, field);
        if (!value || value === valueOf(winner, field) || stamp === stampOf(winner, field)) continue;
        if (hasSeen(winner.seen, stamp) && !winner.setAside?.includes(stamp)) continue;
        copies.push(copyOf(loser, field, merged));
        merged = { ...merged, setAside: union(merged.setAside ?? [], [stamp]) };
    }
    // A note whose body is purged stays deleted, so a photo that the purge never saw needs a note of its own.
    if (
        isPurged(merged) &&
        valueOf(merged, 'photo') &&
        !hasSeen(merged.purged.saw, stampOf(merged, 'photo'))
    ) {
        copies.push(copyOf(merged, 'photo', merged));
    }
    return { record: blankIfPurged(merged), copies };
}
