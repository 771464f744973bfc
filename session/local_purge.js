const STARTUP_DELAY_MS = 3000;
const PURGE_INTERVAL_MS = 3_600_000;

// Purges the expired deletions of `vault` by the device's clock, and returns a function that stops the timer.
// While `isSyncEnabled()` is true, the sync engine purges instead, by the server's clock.
export function startLocalPurge(vault, isSyncEnabled) {
    let timer = setTimeout(purgeExpiredItems, STARTUP_DELAY_MS);

    function purgeExpiredItems() {
        timer = setTimeout(purgeExpiredItems, PURGE_INTERVAL_MS);
        // A failed purge is retried after PURGE_INTERVAL_MS.
        if (!isSyncEnabled()) vault.purgeExpired().catch(() => {});
    }

    return () => clearTimeout(timer);
}
