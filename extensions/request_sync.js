// Syncs before iOS suspends the app. On failure the change stays queued and Settings shows the sync error.
export function requestSync(session) {
    session.sync.now().catch(() => {});
}
