import { createStore } from '../../session/store.js';

// One list's selected ids (null outside selection mode), and its cursor: the row that the keyboard is on.
export function createSelection() {
    const store = createStore({ selected: null, cursor: null, hasFocus: false });
    let anchor = null;
    const select = (ids) => store.set({ selected: new Set(ids) });
    return {
        subscribe: store.subscribe,
        getState: store.getState,
        select,
        end() {
            anchor = null;
            store.set({ selected: null });
        },
        focus: (cursor) => store.set({ cursor, hasFocus: true }),
        rest: (cursor) => void (store.getState().hasFocus || store.set({ cursor })),
        blur: () => store.set({ hasFocus: false }),

        toggle(id) {
            const selected = new Set(store.getState().selected);
            if (!selected.delete(id)) selected.add(id);
            anchor = id;
            store.set({ selected });
        },

        // Selects the run from the last toggled row, or else from `start`, to `id`.
        extend(ids, id, start = id) {
            if (!ids.includes(anchor)) anchor = ids.includes(start) ? start : id;
            const ends = [ids.indexOf(anchor), ids.indexOf(id)];
            select(ids.slice(Math.min(...ends), Math.max(...ends) + 1));
        },

        // Sync may have taken a selected item out of the list; it is then no longer acted on.
        among: (ids) => ids.filter((id) => store.getState().selected?.has(id)),
    };
}
