import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore, useVault } from '../../components/app_context.js';
import { useGo } from '../../components/use_go.js';
import { createWriting } from './writing.js';

export function useWriting(note) {
    const vault = useVault();
    const go = useGo();
    const [writing] = useState(() => createWriting(vault, note));
    const id = useStore(writing, (state) => state.id);

    useLayoutEffect(() => {
        const close = writing.open();
        // If the note is still the open one as its screen goes, a lock took the screen and not the user.
        return () => void close({ wasInterrupted: go.getState().itemId === writing.getState().id });
    }, [writing, go]);

    // The typing has moved to a conflict copy. The page keeps its key, so the keyboard and the caret stay.
    useEffect(() => {
        if (id === note.id) return;
        const follow = (page) => (page.params.id === note.id ? { ...page, params: { id } } : page);
        go.to({ open: go.getState().open.map(follow) }, { replace: true });
    }, [go, id, note.id]);

    return writing;
}
