import { NO_LOCKS, union } from './lock_sets.js';
import { STAMP_ZERO, hasSeen, hasSeenAll, makeStamp, seenWith, timeOf } from './stamps.js';

// A record is { id, type, fields, seen, deleted?, purged?, setAside? }, and is never changed in place.
// A field is [stamp, value, guard?], where the guard is the lock that the value was saved under.

// What a lock hides, and what is kept as a copy when it loses a conflict.
export const CONTENT_FIELDS = { note: ['body', 'photo'], item: ['text'] };

// What a purge blanks. A write to the first of them, unseen by the purge, brings the record back.
const PURGED_FIELDS = {
    folder: ['title'],
    list: ['title'],
    note: ['body', 'title', 'photo'],
    item: ['text'],
    photo: ['size'],
};

export const emptyRecord = (id, type) => ({ id, type, fields: {}, seen: {} });
export const valueOf = (record, name) => record.fields[name]?.[1] ?? null;
export const stampOf = (record, name) => record.fields[name]?.[0] ?? STAMP_ZERO;
export const textOf = (record, name) => valueOf(record, name) ?? '';

// Later than all that the record holds, whatever the clock says.
export function nextStamp(record, now, writer) {
    let latest = record.deleted ? timeOf(record.deleted.stamp) : 0;
    for (const time of Object.values(record.seen)) latest = Math.max(latest, time);
    return makeStamp(Math.max(Math.floor(now), latest + 1), writer);
}

export function withValues(record, values, stamp, guard = NO_LOCKS) {
    const fields = { ...record.fields };
    for (const name of Object.keys(values)) {
        const isGuarded = guard.length > 0 && CONTENT_FIELDS[record.type]?.includes(name);
        fields[name] = isGuarded ? [stamp, values[name], guard] : [stamp, values[name]];
    }
    return { ...record, fields, seen: seenWith(record.seen, stamp) };
}

export function guardOnField(record, name) {
    const [stamp, , guard] = record.fields[name] ?? [];
    return !guard || valueOf(record, 'released')?.stamps.includes(stamp) ? NO_LOCKS : guard;
}

export const guardOn = (record) =>
    (CONTENT_FIELDS[record.type] ?? []).reduce(
        (all, name) => union(all, guardOnField(record, name)),
        NO_LOCKS,
    );

// The value for the `released` field that frees the text that the record holds now, and no other.
export const releaseOf = (record) => ({
    stamps: CONTENT_FIELDS[record.type].map((name) => stampOf(record, name)),
    locks: union(guardOn(record), valueOf(record, 'released')?.locks),
});

export const isPurged = (record) =>
    Boolean(record.purged) && hasSeen(record.purged.saw, stampOf(record, PURGED_FIELDS[record.type]?.[0]));

export const isDeleted = (record) =>
    isPurged(record) || (Boolean(record.deleted) && hasSeenAll(record.deleted.saw, record.seen));

// `batch` is shared by all that one action deleted, so that they come back together.
export const withDeletion = (record, { stamp, at, batch }) => ({
    ...record,
    deleted: { stamp, at, batch, saw: record.seen },
});

export function blankIfPurged(record) {
    if (!isPurged(record)) return record;
    const fields = { ...record.fields };
    for (const name of PURGED_FIELDS[record.type] ?? []) {
        if (fields[name]) fields[name] = [fields[name][0], null, ...fields[name].slice(2)];
    }
    return { ...record, fields };
}

export const withPurge = (record, mark) =>
    blankIfPurged({ ...withDeletion(record, mark), purged: { stamp: mark.stamp, saw: record.seen } });
