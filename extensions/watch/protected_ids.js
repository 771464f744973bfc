// Tracks the ids of all folders, notes and lists in `vault` that are under a lock. Finding them scans the whole
// library, so the result is cached until a changed item gains or loses its protection.
export function trackProtectedIds(vault) {
    let cachedIds = null;

    function isProtected(id) {
        const entry = vault.entry(id);
        return Boolean(entry?.isProtected) && entry.type !== 'item';
    }

    function hasProtectionChanged(changedId) {
        const entry = vault.entry(changedId);
        const id = entry?.type === 'item' ? entry.parentId : changedId;
        return isProtected(id) !== cachedIds.has(id);
    }

    const unsubscribe = vault.subscribe((changedIds) => {
        if (cachedIds && changedIds.some(hasProtectionChanged)) cachedIds = null;
    });

    function getIds() {
        cachedIds ??= new Set([...vault.newest(), ...vault.recentlyDeleted()].filter(isProtected).sort());
        return [...cachedIds];
    }

    return { getIds, unsubscribe };
}
