import { listen } from '../components/browser.js';
import { addressOf, placeAt, withIdsOnly } from './addresses.js';
import { openPage } from './go.js';
import { ROUTES } from './routes.js';

// React Navigation's own linking adds an entry only when a stack grows. Ours stays short while the user goes
// from folder to folder and note to note, so each entry holds its place instead.

const isEntryFor = (place) =>
    JSON.stringify(window.history.state?.place) === JSON.stringify(withIdsOnly(place));

export function readHistory(go, vault) {
    const { place, vaultId } = window.history.state ?? {};
    if (!place) go.to(placeAt(window.location.pathname, ROUTES, vault), { replace: true });
    else if (vaultId === go.getState().vaultId && !isEntryFor(go.getState())) {
        const known = place.open.filter((page) => ROUTES.some(({ name }) => name === page.name));
        go.to({ ...place, open: known.map(({ name, params }) => openPage(name, params)) }, { replace: true });
    }
}

export function followHistory(go, vault) {
    function write(replace) {
        const place = go.getState();
        const entry = { place: withIdsOnly(place), vaultId: place.vaultId };
        const method = replace || isEntryFor(place) ? 'replaceState' : 'pushState';
        window.history[method](entry, '', addressOf(place, ROUTES));
    }
    write(true);
    const stops = [
        go.subscribe(() => write(go.getState().replace)),
        listen(window, 'popstate', () => readHistory(go, vault)),
    ];
    return () => stops.forEach((stop) => stop());
}
