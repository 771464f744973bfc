import { purgeRows } from '../library/deleting.js';
import { LIMITS } from '../limits.js';

const KEPT_MS = LIMITS.daysUntilPurge * 86_400_000;

// With `serverNow`, the days run from when the server took the deletion, so no device's clock can shorten them.
// A device that doesn't sync has only its own.
export async function purgeExpired(core, serverNow) {
    const { store, tree, now } = core;
    const isOld = (row, since) =>
        serverNow ? row.base && !row.pending && serverNow - row.base >= KEPT_MS : now() - since >= KEPT_MS;

    const isExpired = (row) => !tree.isVisible(row) && isOld(row, row.deletedAt);
    await purgeRows(core, tree.deletedRows().filter(isExpired), isExpired);

    // A photo attached here to a note that was being purged elsewhere belongs to nothing.
    const rows = [...store.rows().values()];
    const isAbandoned = (row) => row.type === 'photo' && !row.purged && tree.row(row.parent)?.purged;
    const abandoned = rows.filter((row) => isAbandoned(row) && isOld(row, row.createdAt));
    const attached = new Set(abandoned.length > 0 ? rows.map((row) => row.photoId) : []);
    await purgeRows(
        core,
        abandoned.filter((row) => !attached.has(row.id)),
    );
}
