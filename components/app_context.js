import { createContext, useCallback, useContext, useState, useSyncExternalStore } from 'react';

export const PartsContext = createContext(null);
export const SessionContext = createContext(null);
export const VaultContext = createContext(null);

export const useParts = () => useContext(PartsContext);
export const useSession = () => useContext(SessionContext);
export const useVault = () => useContext(VaultContext);

// `read` must give the same value until something changes.
export function useSubscription(source, read) {
    const subscribe = useCallback((listener) => source.subscribe(listener), [source]);
    return useSyncExternalStore(subscribe, read);
}

export const useStore = (store, select = (state) => state) =>
    useSubscription(store, () => select(store.getState()));

export function useSettings(select = (all) => all) {
    const { settings } = useSession();
    return useSubscription(settings, () => select(settings.get()));
}

const isPlain = (value) => Array.isArray(value) || value?.constructor === Object;

function isAlike(a, b) {
    if (Object.is(a, b)) return true;
    if (!isPlain(a) || !isPlain(b)) return false;
    if (Array.isArray(a)) return a.length === b.length && a.every((each, index) => each === b[index]);
    const keys = Object.keys(a);
    return keys.length === Object.keys(b).length && keys.every((key) => a[key] === b[key]);
}

function createReader() {
    let last = {};
    return (vault, select) => {
        const version = vault.version();
        if (last.vault !== vault || last.select !== select || last.version !== version) {
            const value = select(vault);
            last = { vault, select, version, value: isAlike(last.value, value) ? last.value : value };
        }
        return last.value;
    };
}

// Renders again only when the selected value changes. `select` may build a new array or object: while its
// members are the same, the earlier one is kept.
export function useVaultValue(select) {
    const vault = useVault();
    const [read] = useState(createReader);
    return useSubscription(vault, () => read(vault, select));
}
