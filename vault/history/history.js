import { includesAll, union } from '../records/lock_sets.js';
import { guardOnField, isPurged, stampOf, textOf, valueOf } from '../records/record.js';
import { writerOf } from '../records/stamps.js';
import { thin } from './thinning.js';

const SITTING_MS = 10 * 60_000;
const LARGE_DELETION = 200;
const SMALLEST_DELETION = 20;

const historyName = (noteId) => `history/${noteId}`;

function isLargeDeletion(before, after) {
    const shorter = Math.min(before.length, after.length);
    let start = 0;
    while (start < shorter && before.charCodeAt(start) === after.charCodeAt(start)) start += 1;
    let end = 0;
    const fromEnd = (text) => text.charCodeAt(text.length - 1 - end);
    while (end < shorter - start && fromEnd(before) === fromEnd(after)) end += 1;
    const replaced = before.length - start - end;
    // Two small edits far apart span much, but leave the middle of that span in place.
    const middle = start + (replaced >> 1);
    const isLarge = replaced >= Math.min(LARGE_DELETION, Math.max(SMALLEST_DELETION, before.length / 2));
    const hasShrunk = before.length - after.length >= replaced / 2;
    return isLarge && (hasShrunk || !after.includes(before.slice(middle - 10, middle + 10)));
}

// Earlier versions of notes. They stay on this device, sealed, and are committed with the change that ends them.
export function createHistory(store, now) {
    const lastKeptAt = new Map();

    function reasonToKeep({ before, after, isIncoming }) {
        const [oldBody, newBody] = [textOf(before, 'body'), textOf(after, 'body')];
        if (oldBody === newBody) return null;
        if (!oldBody) {
            if (!isIncoming) lastKeptAt.set(after.id, now());
            return null;
        }
        const isNewSitting = Math.abs(now() - (lastKeptAt.get(after.id) ?? 0)) >= SITTING_MS;
        const hasNewWriter = writerOf(stampOf(before, 'body')) !== writerOf(stampOf(after, 'body'));
        const isDeletion = isLargeDeletion(oldBody, newBody);
        if (!isNewSitting && !hasNewWriter && !isDeletion) return null;
        return isIncoming ? 'sync' : isDeletion ? 'deletion' : 'edit';
    }

    const readMany = async (noteIds) =>
        (await store.readValues(noteIds.map(historyName))).map((all) => all ?? []);

    async function keep(change, steps) {
        const kept = [];
        for (const step of steps.filter(({ after }) => after.type === 'note')) {
            if (isPurged(step.after)) change.putValue(historyName(step.after.id), null);
            else kept.push({ ...step, reason: reasonToKeep(step) });
        }
        const due = kept.filter(({ reason }) => reason);
        const histories = await readMany(due.map(({ after }) => after.id));
        due.forEach(({ before, reason }, at) => {
            const version = {
                savedAt: Math.max(now(), (histories[at][0]?.savedAt ?? 0) + 1),
                title: textOf(before, 'title'),
                body: textOf(before, 'body'),
                reason,
                stamp: stampOf(before, 'body'),
                guard: guardOnField(before, 'body'),
            };
            change.putValue(historyName(before.id), thin([version, ...histories[at]], now()));
        });
        return () => due.forEach(({ after }) => lastKeptAt.set(after.id, now()));
    }

    return {
        keep,
        keepNext: (noteId) => lastKeptAt.delete(noteId),
        readMany,
        put: (change, noteId, versions) => change.putValue(historyName(noteId), versions),
        // Text saved under a lock stays hidden until its passcode is entered, or has since removed the lock.
        async readable(record, enteredIds) {
            const [versions] = await readMany([record.id]);
            const released = union(enteredIds, valueOf(record, 'released')?.locks);
            return versions
                .filter(({ stamp, guard }) =>
                    includesAll(stamp < stampOf(record, 'released') ? released : enteredIds, guard),
                )
                .map(({ savedAt, title, body, reason }) => ({ savedAt, title, body, reason }));
        },
    };
}
