import { useLayoutEffect, useState } from 'react';

function createRelay(first) {
    let latest = first;
    const relay = (name) => [name, (...args) => latest[name](...args)];
    return {
        stable: Object.fromEntries(Object.keys(first).map(relay)),
        update: (next) => void (latest = next),
    };
}

// An object of callbacks that never changes and always calls the newest ones, so that rows can be memoized.
export function useStable(callbacks) {
    const [{ stable, update }] = useState(() => createRelay(callbacks));
    useLayoutEffect(() => update(callbacks));
    return stable;
}
