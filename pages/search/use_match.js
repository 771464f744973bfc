import { useEffect, useState } from 'react';
import { useVault } from '../../components/app_context.js';

// Where a query matches an entry. While the next answer is on its way the last one stays, so that rows don't
// jump as you type, but only for the same item under the same lock.
export function useMatch(entry, query) {
    const vault = useVault();
    const [known, setKnown] = useState(null);

    useEffect(() => {
        if (!entry) return undefined;
        let current = true;
        vault.describeMatch(entry.id, query).then(
            (match) => current && setKnown({ entry, match }),
            // The row still shows its title, and opening it says what is wrong.
            () => current && setKnown(null),
        );
        return () => {
            current = false;
        };
    }, [vault, entry, query]);

    return entry && known?.entry.id === entry.id && known.entry.isLocked === entry.isLocked
        ? known.match
        : null;
}
