import { getParentFolderId } from '../components/folders/parent_folder.js';
import { TABS } from './go.js';

const listRoute = (folderId = null) => ({ key: `list-${folderId}`, name: 'Browse', params: { folderId } });

// Only a folder and the one above it are on the stack, whatever the depth: enough to slide in and swipe back.
function listRoutes(tab, { folderId }, vault) {
    if (tab !== 'Library') return [{ key: `list-${tab}`, name: 'Browse' }];
    return folderId ? [listRoute(getParentFolderId(vault, folderId)), listRoute(folderId)] : [listRoute()];
}

// React Navigation's state for a place: four tabs, each with a stack.
export function navigatorState(place, vault) {
    return {
        index: TABS.indexOf(place.tab),
        routes: TABS.map((tab) => {
            const routes = [...listRoutes(tab, place, vault), ...(tab === place.tab ? place.open : [])];
            return { key: tab, name: tab, state: { index: routes.length - 1, routes } };
        }),
    };
}

export const frontKey = (place, vault) =>
    (place.open.at(-1) ?? listRoutes(place.tab, place, vault).at(-1)).key;
