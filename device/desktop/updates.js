import { Workbox } from 'workbox-window';
import { createListeners } from '../../vault/listeners.js';

const CHECK_MS = 60 * 60_000;

// A new version waits in the service worker until the user takes it. No window reloads unasked.
export function createUpdates() {
    // Some private windows have no service workers. The app still runs there, online.
    if (!navigator.serviceWorker) return null;

    const workbox = new Workbox('/sw.js');
    const { subscribe, notify } = createListeners();
    let newVersion = null;
    let isApplying = false;

    function found(stage) {
        newVersion = stage;
        notify();
    }

    workbox.addEventListener('waiting', () => found('waiting'));
    workbox.addEventListener('controlling', ({ isUpdate }) => {
        if (isApplying) location.reload();
        else if (isUpdate || newVersion) found('taken by another window');
    });

    // Either call fails only while the server can't be reached, and is made again later.
    const tryLater = () => {};
    workbox.register().then(() => setInterval(() => workbox.update().catch(tryLater), CHECK_MS), tryLater);

    return {
        subscribe,
        isReady: () => newVersion !== null,
        apply() {
            isApplying = true;
            if (newVersion === 'waiting') workbox.messageSkipWaiting();
            else location.reload();
        },
    };
}
