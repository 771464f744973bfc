import { createListeners } from '../vault/listeners.js';

// State that screens can follow: getState() gives the same object until a value in it changes.
export function createStore(initial) {
    const { subscribe, notify } = createListeners();
    let state = initial;

    function replace(next) {
        state = next;
        notify();
    }

    return {
        getState: () => state,
        subscribe,
        replace,
        set(patch) {
            const hasChanged = Object.keys(patch).some((name) => patch[name] !== state[name]);
            if (hasChanged) replace({ ...state, ...patch });
        },
    };
}
