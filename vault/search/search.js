import { LIMITS } from '../limits.js';
import { parseQuery } from './query.js';
import { createRowColumns, getFoldedTitle } from './row_columns.js';

// The first batch is small, so that the first screen of results shows early.
const FIRST_BATCH_LENGTH = 16;
const MAX_BATCH_LENGTH = 64;
const MAX_BATCH_CHARACTERS = 2_000_000;

function* splitIntoBatches(rows) {
    let maxLength = FIRST_BATCH_LENGTH;
    let batch = [];
    let characterCount = 0;
    for (const row of rows) {
        batch.push(row);
        characterCount += row.size;
        if (batch.length < maxLength && characterCount < MAX_BATCH_CHARACTERS) continue;
        yield batch;
        maxLength = Math.min(maxLength * 2, MAX_BATCH_LENGTH);
        batch = [];
        characterCount = 0;
    }
    yield batch;
}

// Title matches first, then the newest. A locked item is matched by its title alone.
export function createSearch({ store, tree, textCache, version }, gate) {
    let cachedColumns = null;
    let cachedVersion = null;

    function getColumns() {
        if (cachedVersion !== version()) {
            cachedColumns = createRowColumns([...tree.listings().everything.rows()]);
            cachedVersion = version();
        }
        return cachedColumns;
    }

    const joinItemTexts = (list) => tree.listings().items(list.id).rows().map(getFoldedTitle).join('\n');

    async function findCandidates(columns, terms, titleMasks) {
        const { load, findExcludedTextMarks } = store.signatures();
        await load();
        return columns.selectRows(
            terms.map((term, index) =>
                columns.createCandidateMask(titleMasks[index], findExcludedTextMarks(term)),
            ),
        );
    }

    async function findTextMatches(candidates, terms) {
        const rows = candidates.filter((row) => row.type !== 'folder' && gate.isOpen(row));
        const bodies = await textCache.getFoldedBodies(rows.filter((row) => row.type === 'note'));
        return rows.filter((row) => {
            const text = row.type === 'note' ? bodies.get(row) : joinItemTexts(row);
            return terms.every((term) => text?.includes(term) || getFoldedTitle(row).includes(term));
        });
    }

    async function search(query, { limit = LIMITS.searchResults, signal, onProgress, titlesOnly } = {}) {
        const terms = parseQuery(query);
        if (terms.length === 0) return { more: false, results: [] };
        const columns = getColumns();
        const titleMasks = terms.map(columns.createTitleMask);
        const titleMatches = new Set(columns.selectRows(titleMasks, limit + 1));
        const textMatches = [];
        const isPastLimit = () => titleMatches.size + textMatches.length > limit;

        // The gate is checked again because a lock may have returned while notes were being read.
        const getResults = () =>
            [
                ...[...titleMatches].map(({ id }) => ({ id, inTitle: true })),
                ...textMatches.filter(gate.isOpen).map(({ id }) => ({ id, inTitle: false })),
            ].slice(0, limit);

        if (!titlesOnly && !isPastLimit()) {
            if (titleMatches.size > 0) onProgress?.(getResults());
            for (const batch of splitIntoBatches(await findCandidates(columns, terms, titleMasks))) {
                if (signal?.aborted) break;
                const candidates = batch.filter((row) => !titleMatches.has(row));
                const matches = await findTextMatches(candidates, terms);
                textMatches.push(...matches);
                if (isPastLimit()) break;
                if (matches.length > 0) onProgress?.(getResults());
            }
        }
        const results = getResults();
        return { more: isPastLimit() && results.length === limit, results };
    }

    return {
        search,
        async warmSearch() {
            const loading = store.signatures().load();
            getColumns();
            await loading;
        },
    };
}
