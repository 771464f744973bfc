const PHOTOS_A_PULL = 3;

// Photos whose record is here and whose bytes are not.
export function trackMissingPhotos(replica) {
    const unavailable = new Set();
    let photoRows = null;

    replica.subscribe(({ changes, isReload }) => {
        if (isReload) photoRows = null;
        for (const { row } of changes) {
            if (row.type !== 'photo') continue;
            photoRows?.add(row);
            unavailable.delete(row.id);
        }
    });

    return {
        async next() {
            const stored = await replica.photos.storedIds();
            photoRows ??= new Set([...replica.rows().values()].filter((row) => row.type === 'photo'));
            const isMissing = ({ id, base, purged }) =>
                base && !purged && !stored.has(id) && !unavailable.has(id);
            return [...photoRows]
                .filter(isMissing)
                .slice(0, PHOTOS_A_PULL)
                .map((row) => row.id);
        },
        async takeIn(ids, photos) {
            for (const id of ids) {
                if (replica.rows().get(id)?.purged) continue;
                if (!(await replica.photos.putIfGenuine(id, photos[id]))) unavailable.add(id);
            }
        },
        retryUnavailable: () => unavailable.clear(),
    };
}
