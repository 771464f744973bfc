import { useEffect } from 'react';
import { useVault, useVaultValue } from './app_context.js';

// The entry for `id`. A note's `preview` may be empty on the first render, while it loads from storage.
export function useEntryWithPreview(id) {
    const vault = useVault();
    const entry = useVaultValue(() => vault.entry(id));
    useEffect(() => {
        // After a storage error the row still shows its title, and opening the note reports the error.
        vault.loadPreview(entry?.id).catch(() => {});
    }, [vault, entry]);
    return entry;
}
