import { useEffect, useState } from 'react';
import { useSession, useVault } from '../components/app_context.js';
import { inBrowser } from '../components/browser.js';
import { createStore } from '../session/store.js';
import { GoContext } from '../components/use_go.js';
import { countPanes } from '../components/use_layout.js';
import { restoreFromHistory, syncHistory } from './browser_history.js';
import { createGo, HOME } from './go.js';

// Clears each page's `at` param, so that after an unlock a note restores its caret and not a search match.
const clearSearchMatches = (location) => ({
    ...location,
    open: location.open.map((page) => ({ ...page, params: { ...page.params, at: undefined } })),
});

function initializeNavigation({ vault, settings, lastPlace }) {
    const isResuming = lastPlace.getState().vaultId === vault.id;
    const store = createStore(
        isResuming ? clearSearchMatches(lastPlace.getState()) : { ...HOME, vaultId: vault.id },
    );
    const go = createGo({ store, vault, countPanes });
    const hasUrlLocation = inBrowser && (window.history.state?.location || window.location.pathname !== '/');
    const { appLock, lastTab } = settings.get();
    if (hasUrlLocation) restoreFromHistory(go, vault);
    else if (!isResuming && appLock && lastTab) go.tab(lastTab);
    return go;
}

// Holds the user's place while the vault is open. `lastPlace` outlives a lock, so that unlocking returns there.
export default function Places({ lastPlace, children }) {
    const vault = useVault();
    const { settings } = useSession();
    const [go] = useState(() => initializeNavigation({ vault, settings, lastPlace }));

    useEffect(() => (inBrowser ? syncHistory(go, vault) : undefined), [go, vault]);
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
