import { useEffect, useMemo, useState } from 'react';
import { useSession, useVaultValue } from '../../components/app_context.js';
import { treeRows } from './tree_rows.js';

const MOST_REMEMBERED = 500;

// The rows of the folder tree. The way down to `folderId` opens by itself.
export function useTree(folderId) {
    const { settings } = useSession();
    const [expanded, setExpanded] = useState(() => settings.get().expandedFolders ?? []);
    const [revealed, setRevealed] = useState(null);
    const way = useVaultValue((vault) =>
        folderId && folderId !== revealed && vault.entry(folderId) ? vault.path(folderId) : null,
    );
    if (way) {
        setRevealed(folderId);
        setExpanded([...new Set([...expanded, ...way.map(({ id }) => id)])]);
    }

    useEffect(() => {
        const kept = expanded.slice(-MOST_REMEMBERED);
        if (String(kept) !== String(settings.get().expandedFolders ?? []))
            settings.set({ expandedFolders: kept });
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
