import { useEffect, useMemo, useState } from 'react';
import { useSession, useVaultValue } from '../../components/app_context.js';
import { treeRows } from './tree_rows.js';

const MAX_PERSISTED_COUNT = 500;

// The rows of the folder tree. The ancestors of `folderId` are expanded automatically.
export function useTree(folderId) {
    const { settings } = useSession();
    const [expanded, setExpanded] = useState(() => settings.get().expandedFolders ?? []);
    const [revealed, setRevealed] = useState(null);
    const ancestors = useVaultValue((vault) =>
        folderId && folderId !== revealed && vault.entry(folderId) ? vault.path(folderId) : null,
    );
    if (ancestors) {
        setRevealed(folderId);
        const withAncestors = new Set([...expanded, ...ancestors.map(({ id }) => id)]);
        if (withAncestors.size > expanded.length) setExpanded([...withAncestors]);
    }

    useEffect(() => {
        const persistedIds = expanded.slice(-MAX_PERSISTED_COUNT);
        if (String(persistedIds) !== String(settings.get().expandedFolders ?? []))
            settings.set({ expandedFolders: persistedIds });
    }, [settings, expanded]);

    const subfolders = useVaultValue((vault) => [null, ...expanded].map((id) => vault.subfolders(id)));
    const rows = useMemo(
        () => treeRows(new Map([null, ...expanded].map((id, index) => [id, subfolders[index]]))),
        [expanded, subfolders],
    );
    const toggle = (id) =>
        setExpanded((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]));
    return { rows, toggle };
}
