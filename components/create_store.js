// A value that components can watch through `useStore`, each for the part that it selects.
export function createStore(initial) {
    const listeners = new Set();
    let state = initial;
    return {
        getState: () => state,
        setState(patch) {
            state = { ...state, ...patch };
            listeners.forEach((listener) => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
