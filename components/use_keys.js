import { useEffect, useLayoutEffect, useRef } from 'react';
import { inBrowser, listen } from './browser.js';
import { KEYS, nameOfKey } from './key_table.js';
import { useInFront } from './use_in_front.js';

const scopes = [];
let stopListening;

const press = (name, event) => scopes.some(({ current }) => current[name] && current[name](event) !== false);

// The keys that are bound just now and make sense as commands. Ask before opening a dialog, which unbinds them.
export const boundCommands = () =>
    Object.entries(KEYS)
        .filter(
            ([name, { group }]) =>
                !['Lists', 'Writing'].includes(group) && !['commands', 'escape'].includes(name),
        )
        .filter(([name]) => scopes.some(({ current }) => current[name]))
        .map(([name, { label }]) => ({ name, label, run: () => press(name) }));

function dispatch(event) {
    const name = nameOfKey(event, ['INPUT', 'TEXTAREA'].includes(event.target.tagName));
    if (name && press(name, event)) event.preventDefault();
}

// Binds names from the key table to handlers while the caller is in front. The newest binding is asked first
// and a `fallback` one last; a handler that returns false passes the key on.
export function useKeys(bindings, { fallback = false } = {}) {
    const inFront = useInFront();
    const scope = useRef({});
    useLayoutEffect(() => {
        scope.current = inFront ? bindings : {};
    });
    useEffect(() => {
        if (!inBrowser) return undefined;
        if (scopes.length === 0) stopListening = listen(window, 'keydown', dispatch);
        scopes.splice(fallback ? scopes.length : 0, 0, scope);
        return () => {
            scopes.splice(scopes.indexOf(scope), 1);
            if (scopes.length === 0) stopListening();
        };
    }, [fallback]);
}
