import { createListeners } from '../../vault/listeners.js';

export function createNetwork() {
    const { subscribe, notify } = createListeners();
    window.addEventListener('online', () => notify(true));
    window.addEventListener('offline', () => notify(false));
    return { isOnline: () => navigator.onLine, subscribe };
}
