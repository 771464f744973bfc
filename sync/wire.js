// The sync interface speaks ISO times, and the vault milliseconds, with 0 for none.
export const toTime = (iso) => (iso ? Date.parse(iso) : 0);
export const toIso = (time) => (time ? new Date(time).toISOString() : null);

export const fromWire = ({ id, type, cipher, changedAt, deletedAt, purged }) => ({
    id,
    type,
    cipher,
    changedAt: toTime(changedAt),
    deleted: Boolean(deletedAt),
    purged: Boolean(purged),
});

export const toWire = ({ id, type, parentId, updatedAt, cipher, base, purged, bytes }) => ({
    id,
    type,
    parentId,
    updatedAt: new Date(updatedAt).toISOString(),
    cipher,
    base: toIso(base),
    ...(purged && { purged }),
    ...(bytes && { bytes }),
});
