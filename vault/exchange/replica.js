import { isSame } from '../records/merge.js';
import { isDeleted, isPurged, valueOf } from '../records/record.js';
import { timeOf } from '../records/stamps.js';
import { inTravelOrder, rowSlices, slices } from '../store/batches.js';
import { recordName } from '../store/shelf.js';

const PHOTOS_A_PASS = 3;

const latestTimeIn = (record) =>
    Math.max(0, ...Object.values(record.seen), record.deleted ? timeOf(record.deleted.stamp) : 0);

// What sync sees of a vault: sealed records going out and coming in. Server times are in milliseconds.
export function createReplica({ store, ledger, sealer, photoStore }) {
    let unsent = null;

    store.subscribe(({ changes, isReload }) => {
        if (isReload) unsent = null;
        for (const { row } of unsent ? changes : []) {
            if (row.pending) unsent.add(row);
            else unsent.delete(row);
        }
    });

    const unsentRows = () => (unsent ??= new Set([...store.rows().values()].filter((row) => row.pending)));

    // Records on the server that don't open here, with their times. They are reported and never overwritten.
    const unreadable = () => store.meta().unreadable ?? {};

    const canGo = ({ id }) => !store.damaged.has(id) && !unreadable()[id];

    function hasOutgoing(isHeldBack) {
        for (const row of unsentRows()) if (canGo(row) && !isHeldBack(row)) return true;
        return false;
    }

    // All unsent text, then a few photos, so that new text never waits behind many of them.
    function* outgoingSlices(isHeldBack) {
        const rows = [...unsentRows()].filter((row) => canGo(row) && !isHeldBack(row));
        // Purges go first, since they make room in a space that is full.
        const ordered = [
            ...rows.filter((row) => row.purged),
            ...inTravelOrder(rows.filter((row) => !row.purged)),
        ];
        const isPhoto = (row) => row.type === 'photo' && !row.purged;
        for (const slice of rowSlices(ordered.filter((row) => !isPhoto(row))))
            yield slice.map((row) => row.id);
        const photos = ordered.filter(isPhoto).slice(0, PHOTOS_A_PASS);
        if (photos.length > 0) yield photos.map((row) => row.id);
    }

    // Each is opened before it goes, so that damage here never replaces a sound copy there.
    const readOutgoing = (ids) =>
        store.transact(async () => {
            const sealed = await store.readSealed(ids.filter((id) => store.rows().get(id)?.pending));
            const described = sealed.filter(Boolean).map(async ({ record, cipher }) => {
                const { id, type, base, pending, purged } = store.rows().get(record.id);
                const bytes = type === 'photo' && !purged ? await photoStore.readSealed(id) : undefined;
                const outside = { parentId: valueOf(record, 'parent'), updatedAt: latestTimeIn(record) };
                return {
                    id,
                    type,
                    ...outside,
                    cipher,
                    bytes,
                    base,
                    pending,
                    purged,
                    deleted: isDeleted(record),
                };
            });
            return Promise.all(described);
        });

    // `after` is the server's change before this one. While the chain is unbroken, nothing needs pulling.
    const acknowledge = (receipts) =>
        store.transact((change) => {
            let cursor = store.meta().cursor ?? 0;
            for (const { sent, changedAt, after } of receipts) {
                const row = store.rows().get(sent.id);
                if (row?.base === sent.base)
                    change.setSyncState(sent.id, changedAt, row.pending && row.pending !== sent.pending);
                if (after === cursor) change.setMeta({ cursor: (cursor = changedAt) });
            }
        });

    async function takeInSlice(edit, slice) {
        const fresh = slice.filter(
            ({ id, changedAt }) => store.rows().get(id)?.base !== changedAt || store.damaged.has(id),
        );
        const records = await Promise.all(
            fresh.map((each) => sealer.openJson(recordName(each), each.cipher)),
        );
        const opened = fresh.map((each, at) => ({ ...each, record: records[at] }));
        const genuine = opened.filter(({ record }) => record);
        await edit.takeIn(genuine);

        // Only the sealed copy is trusted. Where the server's differs from ours, or its marks lie, ours goes back.
        const held = await edit.read(genuine.map(({ id }) => id));
        genuine.forEach(({ id, record, changedAt, deleted, purged }, at) => {
            const isTrue = deleted === isDeleted(record) && purged === isPurged(record);
            edit.setSyncState(id, changedAt, !isTrue || !isSame(held[at], record));
        });

        const setAside = { ...unreadable() };
        for (const { id, record, cipher, changedAt } of opened) {
            delete setAside[id];
            if (record) continue;
            const row = store.rows().get(id);
            const canMend = row && !store.damaged.has(id) && !sealer.isNewerFormat(cipher);
            if (!canMend) setAside[id] = changedAt;
            if (row) edit.setSyncState(id, canMend ? changedAt : 0, true);
        }
        if (!isSame(setAside, unreadable())) edit.setMeta({ unreadable: setAside });
    }

    // A page and its cursor commit together. Gives false where another window has already moved the cursor.
    async function takeIn(incoming, page) {
        const newest = new Map(incoming.map((each) => [each.id, each]));
        const all = [...slices(newest.values(), ({ cipher }) => cipher?.length ?? 0)];
        if (all.length === 0) all.push([]);
        for (const slice of all) {
            const isCurrent = await ledger.transact(async (edit) => {
                const { cursor = 0, isMidPull = false } = store.meta();
                if (page && cursor !== page.since) return false;
                await takeInSlice(edit, slice);
                const next =
                    slice === all.at(-1)
                        ? { cursor: page?.until, isMidPull: page?.more }
                        : { cursor, isMidPull: true };
                if (page && !isSame(next, { cursor, isMidPull })) edit.setMeta(next);
                return true;
            });
            if (!isCurrent) return false;
        }
        return true;
    }

    // Absence is never deletion: what the server lacks is sent again.
    async function markAbsent(ids) {
        for (const slice of slices(ids)) {
            await store.transact((change) => {
                const setAside = { ...unreadable() };
                for (const id of slice) {
                    delete setAside[id];
                    if (store.rows().has(id)) change.setSyncState(id, 0, true);
                }
                change.setMeta({ unreadable: setAside });
            });
        }
    }

    return {
        subscribe: store.subscribe,
        rows: store.rows,
        damaged: store.damaged,
        photos: photoStore,
        unreadable,
        cursor: () => store.meta().cursor ?? 0,
        rewind: () => store.transact((change) => change.setMeta({ cursor: 0 })),
        unsentCount: () => unsentRows().size,
        hasOutgoing,
        outgoingSlices,
        readOutgoing,
        acknowledge,
        takeIn,
        markAbsent,
        async check(ids) {
            for (const rows of rowSlices(ids.map((id) => store.rows().get(id))))
                await store.read(rows.map((row) => row.id));
        },
    };
}
