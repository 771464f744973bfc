import { createStore, del, get, keys, set } from 'idb-keyval';

// Photo bytes have a database of their own, because async-storage holds only text.
export function createBlobs() {
    const store = createStore('foldaway-photos', 'photos');
    return {
        get: async (name) => (await get(name, store)) ?? null,
        // A view would be stored with the whole buffer behind it.
        put: (name, bytes) => set(name, bytes.slice(), store),
        remove: (name) => del(name, store),
        list: () => keys(store),
    };
}
