import { createListeners } from '../../vault/listeners.js';

// Buffers the most recent link until LinkHandler mounts, after the launch and the app lock.
export function createPendingLink() {
    const { subscribe, notify } = createListeners();
    let pendingLink = null;
    return {
        subscribe,
        setLink(link) {
            if (!link) return;
            pendingLink = link;
            notify();
        },
        consumeLink() {
            const link = pendingLink;
            pendingLink = null;
            return link;
        },
    };
}
