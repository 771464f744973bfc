import { useEffect, useState } from 'react';
import { useSession, useVault } from '../components/app_context.js';
import { inBrowser } from '../components/browser.js';
import { createStore } from '../session/store.js';
import { GoContext } from '../components/use_go.js';
import { countPanes } from '../components/use_layout.js';
import { followHistory, readHistory } from './browser_history.js';
import { createGo, HOME } from './go.js';

function startGo({ vault, settings, lastPlace }) {
    const resumed = lastPlace.getState().vaultId === vault.id;
    const store = createStore(resumed ? lastPlace.getState() : { ...HOME, vaultId: vault.id });
    const go = createGo({ store, vault, countPanes });
    const hasAddress = inBrowser && (window.history.state?.place || window.location.pathname !== '/');
    const { appLock, lastTab } = settings.get();
    if (hasAddress) readHistory(go, vault);
    else if (!resumed && appLock && lastTab) go.tab(lastTab);
    return go;
}

// Holds the user's place while the vault is open. `lastPlace` outlives a lock, so that unlocking returns there.
export default function Places({ lastPlace, children }) {
    const vault = useVault();
    const { settings } = useSession();
    const [go] = useState(() => startGo({ vault, settings, lastPlace }));

    useEffect(() => (inBrowser ? followHistory(go, vault) : undefined), [go, vault]);
    useEffect(() => {
        function remember() {
            const place = go.getState();
            lastPlace.replace(place);
            if (place.tab !== (settings.get().lastTab ?? HOME.tab)) settings.set({ lastTab: place.tab });
        }
        remember();
        return go.subscribe(remember);
    }, [go, lastPlace, settings]);

    return <GoContext value={go}>{children}</GoContext>;
}
