import { getParentFolderId } from '../components/folders/parent_folder.js';

export const TABS = ['Library', 'Favorites', 'Search', 'Settings'];

// A place is a tab, the Library's folder, and the pages open over that tab, the top one last.
export const HOME = { tab: 'Library', folderId: null, open: [], itemId: null };

const isItem = ({ name }) => name === 'Note' || name === 'List';

// Where Back leads: off the top page, then up the folders or over to the Library. Null at the root.
function placeBehind(place, vault) {
    if (place.open.length > 0) return { ...place, open: place.open.slice(0, -1) };
    if (place.tab !== 'Library') return { ...place, tab: 'Library' };
    return place.folderId ? { ...place, folderId: getParentFolderId(vault, place.folderId) } : null;
}

let pagesOpened = 0;

// The key is the page's identity on screen: it stays mounted for as long as it keeps it.
export const openPage = (name, params = {}) => ({ key: `page-${++pagesOpened}`, name, params });

export function createGo({ store, vault, countPanes }) {
    // `replace` overwrites the browser's history entry. `isBack` pops it if the previous entry is the target.
    function to(change, { replace = false, isBack = false } = {}) {
        const open = change.open ?? store.getState().open;
        store.set({ ...change, itemId: open.findLast(isItem)?.params.id ?? null, replace, isBack });
    }

    function folder(folderId, options) {
        const besideList = countPanes() > 1 && store.getState().tab === 'Library';
        to(
            { tab: 'Library', folderId, open: besideList ? store.getState().open.filter(isItem) : [] },
            options,
        );
    }

    function item(id, { at, replace } = {}) {
        const type = vault.entry(id)?.type;
        if (type === 'folder') return folder(id, { replace });
        const { tab, open } = store.getState();
        const shown = open.find((page) => isItem(page) && page.params.id === id);
        const page = shown
            ? { ...shown, params: { ...shown.params, at } }
            : openPage(type === 'list' ? 'List' : 'Note', { id, at });
        const staysInTab = tab === 'Favorites' || tab === 'Search';
        return to(
            { open: [page], ...(!staysInTab && { tab: 'Library', folderId: getParentFolderId(vault, id) }) },
            { replace },
        );
    }

    return {
        subscribe: store.subscribe,
        getState: store.getState,
        to,
        folder,
        item,
        tab: (tab) => to({ tab, open: [] }),
        up: () => folder(getParentFolderId(vault, store.getState().folderId), { isBack: true }),

        newNote(folderId = null, { prefill } = {}) {
            const page = openPage('Note', { id: vault.newId(), folderId, isNew: true, prefill });
            to({ tab: 'Library', folderId, open: [page] });
        },

        page(name, params, options) {
            const { open } = store.getState();
            const beneath = (options?.replace ? open.slice(0, -1) : open).filter(
                (page) => page.name !== name,
            );
            to({ open: [...beneath, openPage(name, params)] }, options);
        },

        back() {
            const behind = placeBehind(store.getState(), vault);
            if (behind) to(behind, { isBack: true });
        },
    };
}
