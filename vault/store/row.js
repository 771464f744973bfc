import {
    emptyRecord,
    guardOn,
    isDeleted,
    isPurged,
    stampOf,
    textOf,
    valueOf,
    withValues,
} from '../records/record.js';
import { STAMP_ZERO } from '../records/stamps.js';

// A row is what lists, locks and sync need of a record. Every row is in memory; records are read when needed.
// Rows are stored as arrays, with 0 for what is absent and trailing zeros left off.

const PREVIEW_LENGTH = 110;

export const createPreview = (record) =>
    textOf(record, 'body')
        .trimStart()
        .slice(0, PREVIEW_LENGTH)
        .replace(/[\ud800-\udbff]$/, '');

// Names one state of a note's body, so that whatever is derived from the body can tell when it is stale.
export function textMarkOf(record) {
    const source = `${record.id}${stampOf(record, 'body')}${textOf(record, 'body').length}`;
    let hash = 0;
    for (let index = 0; index < source.length; index++) {
        hash = Math.imul(hash ^ source.charCodeAt(index), 0x01000193);
    }
    return hash & 0x3fffffff;
}

export function packRow(row) {
    // prettier-ignore
    const packed = [
        row.id, row.type, row.parent, row.title, row.preview, row.createdAt, row.editedAt, row.size,
        row.textMark, row.base, row.pending, row.favorite, row.position, row.done, row.movedAt, row.photoId,
        row.deletedAt, row.batch, row.purged, row.lock, row.guard, row.conflictOf, row.values,
    ].map((value) => value || 0);
    while (packed.at(-1) === 0) packed.pop();
    return packed;
}

export function unpackRow(packed, slot) {
    return {
        slot,
        id: packed[0],
        type: packed[1],
        parent: packed[2] || null,
        title: packed[3] || '',
        preview: packed[4] || '',
        createdAt: packed[5] || 0,
        editedAt: packed[6] || 0,
        size: packed[7] || 0,
        textMark: packed[8] || 0,
        base: packed[9] || 0, // The server's changedAt that this state builds on.
        pending: packed[10] || 0, // The number of the commit that still has to be sent.
        favorite: Boolean(packed[11]),
        position: packed[12] || null,
        done: Boolean(packed[13]),
        movedAt: packed[14] || null,
        photoId: packed[15] || null,
        deletedAt: packed[16] || 0,
        batch: packed[17] || null,
        purged: Boolean(packed[18]),
        lock: packed[19] || null,
        guard: packed[20] || null,
        conflictOf: packed[21] || null,
        values: packed[22] || null,
        foldedTitle: null,
    };
}

const plainValues = (record) =>
    Object.fromEntries(Object.keys(record.fields).map((name) => [name, valueOf(record, name)]));

export function rowOf(record, { base, pending }) {
    const { id, type } = record;
    const body = textOf(record, 'body');
    const guard = guardOn(record);
    const deletion = isDeleted(record) && record.deleted;
    return {
        id,
        type,
        base,
        pending,
        parent: valueOf(record, 'parent'),
        title: valueOf(record, type === 'item' ? 'text' : 'title'),
        preview: createPreview(record),
        // Integers, so that a row pack's differences add up exactly.
        createdAt: Math.round(valueOf(record, 'createdAt')),
        editedAt: Math.round(valueOf(record, 'editedAt')),
        size: body.length,
        textMark: type === 'note' && textMarkOf(record),
        favorite: valueOf(record, 'favorite'),
        position: valueOf(record, 'position'),
        done: valueOf(record, 'done'),
        movedAt: type === 'folder' && stampOf(record, 'parent'),
        photoId: valueOf(record, 'photo'),
        deletedAt: deletion && (deletion.at || 1),
        batch: deletion && deletion.batch,
        purged: isPurged(record),
        lock: valueOf(record, 'lock'),
        guard: guard.length > 0 && guard,
        conflictOf: valueOf(record, 'conflictOf'),
        values: type === 'security' && plainValues(record),
    };
}

// What is left of a record that can't be read. With stamp zero, any true copy wins over it.
export function recordFrom(row) {
    const { parent, lock, createdAt, editedAt, position, done, favorite } = row;
    const title = { [row.type === 'item' ? 'text' : 'title']: row.title };
    const values = row.values ?? { parent, lock, createdAt, editedAt, position, done, favorite, ...title };
    return withValues(emptyRecord(row.id, row.type), values, STAMP_ZERO, row.guard ?? undefined);
}
