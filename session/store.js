// State that screens can follow: getState() gives the same object until a value in it changes.
export function createStore(initial) {
    const listeners = new Set();
    let state = initial;

    function replace(next) {
        state = next;
        [...listeners].forEach((listener) => listener());
    }

    return {
        getState: () => state,
        replace,
        set(patch) {
            if (Object.keys(patch).some((name) => patch[name] !== state[name]))
                replace({ ...state, ...patch });
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
