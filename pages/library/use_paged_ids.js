import { useState } from 'react';
import { useVaultValue } from '../../components/app_context.js';

const PAGE_SIZE = 300;

// The list's cost per data change is linear in its length, so it receives only a prefix of `readIds(vault)`.
// The prefix always includes `requiredIndex`, and never shrinks.
export function usePagedIds(readIds, requiredIndex) {
    const [limit, setLimit] = useState(PAGE_SIZE);
    const ids = useVaultValue((vault) => readIds(vault).slice(0, limit));

    function loadThroughIndex(index) {
        if (index >= limit) setLimit(index + PAGE_SIZE);
    }

    function loadNextPage() {
        if (ids.length === limit) setLimit(limit * 2);
    }

    loadThroughIndex(requiredIndex);
    return { ids, loadThroughIndex, loadNextPage };
}
