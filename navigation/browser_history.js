import { listen } from '../components/browser.js';
import { addressOf, placeAt, withIdsOnly } from './addresses.js';
import { openPage } from './go.js';
import { ROUTES } from './routes.js';

// React Navigation's linking pushes a history entry only when a stack grows, and our stack has a fixed depth.
// Each history entry therefore stores its own `location`, and the `previousLocation` that it was pushed from.

const isSameLocation = (stored, location) => JSON.stringify(stored) === JSON.stringify(withIdsOnly(location));

const hasRoute = (page) => ROUTES.some(({ name }) => name === page.name);

// Navigates to the current history entry. An entry with another `vaultId` is ignored.
export function restoreFromHistory(go, vault) {
    const { location, vaultId } = window.history.state ?? {};
    if (!location) {
        go.to(placeAt(window.location.pathname, ROUTES, vault), { replace: true });
    } else if (vaultId === vault.id && !isSameLocation(location, go.getState())) {
        const open = location.open.filter(hasRoute).map(({ name, params }) => openPage(name, params));
        go.to({ ...location, open }, { replace: true });
    }
}

// Keeps `go` and the browser's history in sync, in both directions. Returns the unsubscribe function.
export function syncHistory(go, vault) {
    let isBackPending = false;

    function writeEntry({ replace, isBack }) {
        const current = go.getState();
        const { location, previousLocation } = window.history.state ?? {};
        const entry = { location: withIdsOnly(current), vaultId: vault.id };
        const url = addressOf(current, ROUTES);
        if (replace || isSameLocation(location, current)) {
            window.history.replaceState({ ...entry, previousLocation }, '', url);
        } else if (isBack && isSameLocation(previousLocation, current)) {
            isBackPending = true;
            window.history.back();
        } else {
            window.history.pushState({ ...entry, previousLocation: location }, '', url);
        }
    }

    function handleLocationChange() {
        if (!isBackPending) writeEntry(go.getState());
    }

    // history.back() is asynchronous, so the location may have changed again before its popstate event.
    function handlePopState() {
        if (isBackPending) {
            isBackPending = false;
            writeEntry(go.getState());
        } else {
            restoreFromHistory(go, vault);
        }
    }

    writeEntry({ replace: true });
    const unsubscribe = go.subscribe(handleLocationChange);
    const removeListener = listen(window, 'popstate', handlePopState);
    return () => {
        unsubscribe();
        removeListener();
    };
}
