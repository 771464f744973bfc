export function createListeners() {
    const listeners = new Set();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        notify(event) {
            for (const listener of [...listeners]) listener(event);
        },
    };
}
