import { purgePhotos, purgeRows } from '../library/deleting.js';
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

    // A note can be purged on a device that its photo has not reached.
    const isAbandoned = (row) => row.type === 'photo' && !row.purged && isOld(row, row.createdAt);
    const photos = [...store.rows().values()].filter(
        (row) => isAbandoned(row) && tree.row(row.parent)?.purged,
    );
    await purgePhotos(
        core,
        photos.map((row) => row.id),
    );
}
