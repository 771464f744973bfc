import { useEffect, useLayoutEffect, useRef } from 'react';
import { inBrowser, listen } from './browser.js';
import { nameOfKey } from './key_table.js';
import { useInFront } from './use_in_front.js';

const scopes = [];
let stopListening;

function dispatch(event) {
    const name = nameOfKey(event, ['INPUT', 'TEXTAREA'].includes(event.target.tagName));
    const takes = ({ current }) => current[name] && current[name](event) !== false;
    if (name && scopes.some(takes)) event.preventDefault();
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
