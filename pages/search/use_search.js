import { useEffect, useState } from 'react';
import { useVault, useVaultValue } from '../../components/app_context.js';
import { parseQuery } from '../../vault/search/query.js';
import { followSearch } from './follow_search.js';

const NOT_SEARCHED = { query: '', results: [], more: false, done: false };

// The latest results, which stay until the next ones come. Their `query` is the one that they answer.
export function useSearch(query, { limit, titlesOnly, paused } = {}) {
    const vault = useVault();
    const [found, setFound] = useState(NOT_SEARCHED);
    const isBlank = parseQuery(query).length === 0;
    if (isBlank && found !== NOT_SEARCHED) setFound(NOT_SEARCHED);

    // If warming up fails, so does the search, which then says why.
    useEffect(() => {
        if (!paused) vault.warmSearch().catch(() => {});
    }, [vault, paused]);

    useEffect(
        () => (isBlank || paused ? undefined : followSearch(vault, query, { limit, titlesOnly }, setFound)),
        [vault, query, limit, titlesOnly, isBlank, paused],
    );

    // A lock takes a result away at once, without waiting for the next search.
    const results = useVaultValue(() =>
        found.results.filter(({ id, inTitle }) => {
            const entry = vault.entry(id);
            return entry && !entry.deleted && (!entry.isLocked || inTitle);
        }),
    );
    return { ...found, results, isBlank };
}
