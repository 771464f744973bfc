import { purgePhotos, purgeRows } from '../library/deleting.js';
import { passcodeIdsIn } from '../locks/security.js';
import { reconcile } from '../records/conflicts.js';
import { DEFAULT_LIST_ID } from '../records/ids.js';
import { NO_LOCKS, union } from '../records/lock_sets.js';
import { isSame } from '../records/merge.js';
import { guardOn, isDeleted, isPurged, valueOf } from '../records/record.js';
import { inTravelOrder, slices } from '../store/batches.js';
import { preserveDefaultListLocks } from './default_list_locks.js';

const TYPICAL_PHOTO_SIZE = 1_000_000;

// Whole records, past the lock gate: for backups and for moving into another vault, where the locks go along.
export function createWholeRecords(core) {
    const { store, tree, ledger, history, photoStore, now } = core;

    async function* readAll() {
        const sizeOf = (row) => (row.type === 'photo' && !row.purged ? TYPICAL_PHOTO_SIZE : row.size);
        for (const rows of slices(inTravelOrder(store.rows().values()), sizeOf)) {
            const records = (await store.read(rows.map((row) => row.id))).filter(Boolean);
            yield Promise.all(
                records.map(async (record) => {
                    const bytes = record.type === 'photo' && (await photoStore.read(record.id));
                    return bytes ? { record, bytes } : { record };
                }),
            );
        }
    }

    // A backup can predate a lock, or a move into a locked folder. The restored record stays locked in both cases.
    function getRevivedLock(current, saved) {
        const ownLock = valueOf(current, 'lock') ?? valueOf(saved, 'lock') ?? NO_LOCKS;
        if (valueOf(current, 'parent') === valueOf(saved, 'parent')) return ownLock;
        // During a pull, the tree can also report a temporary lock that is not a passcode id.
        const inheritedLocks = tree.locksOver(tree.row(current.id));
        const passcodeIds = passcodeIdsIn(store).filter((id) => inheritedLocks.includes(id));
        return union(ownLock, passcodeIds);
    }

    function reviveRecord(edit, current, saved) {
        if (!isPurged(current)) return edit.write(current, { restoredAt: now() });
        const names = Object.keys(saved.fields).filter((name) => name !== 'released');
        const values = Object.fromEntries(names.map((name) => [name, valueOf(saved, name)]));
        const lock = getRevivedLock(current, saved);
        if (lock.length > 0) values.lock = lock;
        edit.write(current, values, guardOn(saved));
    }

    async function absorb(batch, options = {}) {
        for (const slice of slices(new Map(batch.map((each) => [each.record.id, each])).values())) {
            for (const { record, bytes } of slice) {
                const isPhotoNeeded = options.revive || !store.rows().get(record.id)?.purged;
                if (bytes && isPhotoNeeded) await photoStore.put(record.id, bytes);
            }
            const purgedPhotoIds = slice
                .filter(({ record }) => record.type === 'photo' && store.rows().get(record.id)?.purged)
                .map(({ record }) => record.id);
            const incomingList = slice.find(({ record }) => record.id === DEFAULT_LIST_ID)?.record;
            await ledger.transact(async (edit) => {
                const [localList] = incomingList ? await edit.read([DEFAULT_LIST_ID]) : [];
                await edit.takeIn(slice.map(({ record }) => ({ record })));
                const live = options.revive ? slice.filter(({ record }) => !isDeleted(record)) : [];
                const merged = await edit.read(live.map(({ record }) => record.id));
                live.forEach(({ record }, index) => {
                    if (isDeleted(merged[index])) reviveRecord(edit, merged[index], record);
                });
                if (localList) await preserveDefaultListLocks(edit, localList, incomingList);
            });
            // Notes precede photos, so a revived photo that no note uses by now was removed or replaced.
            if (options.revive) await purgePhotos(core, purgedPhotoIds);
        }
    }

    async function holds(batch) {
        const held = await store.read(batch.map(({ record }) => record.id));
        const photoIds = await photoStore.storedIds();
        return batch.every(({ record, bytes }, at) => {
            const hasRecord = held[at] && isSame(reconcile(held[at], record).record, held[at]);
            return hasRecord && (!bytes || isPurged(held[at]) || photoIds.has(record.id));
        });
    }

    const adoptHistories = (noteIds, histories) =>
        store.transact(async (change) => {
            const own = await history.readMany(noteIds);
            noteIds.forEach((id, at) => {
                const isWanted = own[at].length === 0 && !store.rows().get(id).purged;
                if (isWanted && histories[at].length > 0) history.put(change, id, histories[at]);
            });
        });

    async function copyInto(other, { onProgress } = {}) {
        let done = 0;
        for await (const batch of readAll()) {
            await other.records.absorb(batch);
            const noteIds = batch
                .filter(({ record }) => record.type === 'note')
                .map(({ record }) => record.id);
            await other.records.adoptHistories(noteIds, await history.readMany(noteIds));
            done += batch.length;
            onProgress?.({ done, total: store.rows().size });
        }
    }

    async function isContainedIn(other) {
        for await (const batch of readAll()) if (!(await other.records.holds(batch))) return false;
        return true;
    }

    return {
        readAll,
        absorb,
        holds,
        adoptHistories,
        copyInto,
        isContainedIn,
        count: () => store.rows().size,
        purgeEverything: () =>
            purgeRows(
                core,
                [...store.rows().values()].filter((row) => row.type !== 'security'),
            ),
    };
}
