import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from '../../../components/app_context.js';
import { inBrowser } from '../../../components/browser.js';
import { useKeys } from '../../../components/use_keys.js';
import { findAll } from '../../../vault/search/find.js';

const NO_MATCHES = [];

// A match from Search is marked for as long as the text is the one that it was found in.
function useSearchMarks(writing, at) {
    const found = useMemo(
        () => at?.end > 0 && { text: writing.getState().body, matches: [at], current: 0, request: at },
        [writing, at],
    );
    return useStore(writing, (state) => (found && state.body === found.text ? found : null));
}

// Counts `steps` from the first match at or after the caret, wrapping around both ends.
function getMatchIndex(matches, { caretIndex, steps }) {
    const firstIndex = Math.max(
        0,
        matches.findIndex(({ start }) => start >= caretIndex),
    );
    return (firstIndex + (steps % matches.length) + matches.length) % matches.length;
}

// Finding within a note. `marks` is what to highlight; its `request` changes when the user asks to be taken there.
export function useFind(writing, at) {
    const [typed, setTyped] = useState(null);
    const request = useDeferredValue(typed);
    const query = typed && request?.query;
    const [passedMatch, setPassedMatch] = useState(null);
    const searchMarks = useSearchMarks(writing, at === passedMatch ? null : at);
    const text = useStore(writing, (state) => (query ? state.settledBody : ''));
    const isSettled = useStore(writing, (state) => !query || state.body === state.settledBody);
    const matches = useMemo(() => (query ? findAll(text, query) : NO_MATCHES), [text, query]);
    const count = matches.length;
    const current = count > 0 ? getMatchIndex(matches, request) : -1;
    const findMarks = count > 0 ? { text, matches, current, request, isStale: !isSettled } : null;

    function open() {
        setPassedMatch(at);
        setTyped({ query: '', steps: 0, caretIndex: writing.getBodyCaretIndex() });
    }
    useKeys({ findInNote: !typed && open });

    return {
        isOpen: typed !== null,
        query: typed?.query,
        count,
        current,
        marks: typed ? findMarks : searchMarks,
        open,
        setQuery: (next) => setTyped((last) => ({ ...last, query: next, steps: 0 })),
        step: (by) => setTyped((last) => ({ ...last, steps: last.steps + by })),
        close() {
            setTyped(null);
            if (count > 0 && isSettled) writing.place('body', matches[current], inBrowser);
        },
    };
}
