import { createListeners } from '../../vault/listeners.js';

// How the windows of one browser take turns and tell each other of changes. A window doesn't hear itself.
export function createWindows() {
    const channel = new BroadcastChannel('foldaway');
    const { subscribe, notify } = createListeners();
    channel.onmessage = ({ data }) => notify(data);

    return {
        exclusive: (name, work) => navigator.locks.request(name, () => work()),
        announce: (topic) => channel.postMessage(topic),
        subscribe: (topic, listener) => subscribe((announced) => announced === topic && listener()),
    };
}
