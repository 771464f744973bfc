import { LIMITS } from '../limits.js';
import { fold } from './fold.js';
import { parseQuery } from './query.js';
import { mayContain, probesFor } from './signature.js';

// The first batch is small, so that the first screen of results shows early.
const FIRST_BATCH_LENGTH = 16;
const MAX_BATCH_LENGTH = 256;
const MAX_BATCH_CHARACTERS = 2_000_000;

const getFoldedTitle = (row) => (row.foldedTitle ??= fold(row.title));

function hasAllTerms(terms, title, text) {
    for (let index = 0; index < terms.length; index++) {
        if (!title.includes(terms[index]) && !text?.includes(terms[index])) return false;
    }
    return true;
}

// Stops after `limit` + 1 title matches, since no text match could then be shown.
function partitionByTitle(rows, terms, limit) {
    const titleMatches = [];
    const otherRows = [];
    for (let index = 0; index < rows.length && titleMatches.length <= limit; index++) {
        const row = rows[index];
        if (hasAllTerms(terms, getFoldedTitle(row), null)) titleMatches.push(row);
        else otherRows.push(row);
    }
    return { titleMatches, otherRows };
}

function mayMatchText(row, signature, terms, probesByTerm) {
    for (let index = 0; signature && index < terms.length; index++) {
        if (mayContain(signature, probesByTerm[index])) continue;
        if (terms.length === 1 || !getFoldedTitle(row).includes(terms[index])) return false;
    }
    return row.type !== 'folder';
}

function* splitIntoBatches(rows) {
    let maxLength = FIRST_BATCH_LENGTH;
    let batch = [];
    let characterCount = 0;
    for (const row of rows) {
        batch.push(row);
        characterCount += row.size;
        if (batch.length < maxLength && characterCount < MAX_BATCH_CHARACTERS) continue;
        yield batch;
        maxLength = Math.min(maxLength * 4, MAX_BATCH_LENGTH);
        batch = [];
        characterCount = 0;
    }
    yield batch;
}

// Title matches first, then the newest. A locked item is matched by its title alone.
export function createSearch({ store, tree, textCache }, gate) {
    const listNewestRows = () => tree.listings().everything.rows();
    const joinItemTexts = (list) => tree.listings().items(list.id).rows().map(getFoldedTitle).join('\n');

    async function findCandidates(rows, terms) {
        const { load, getSignature } = store.signatures();
        await load();
        const probesByTerm = terms.map(probesFor);
        return rows.filter((row) => mayMatchText(row, getSignature(row), terms, probesByTerm));
    }

    async function findTextMatches(candidates, terms) {
        const rows = candidates.filter(gate.isOpen);
        const bodies = await textCache.getFoldedBodies(rows.filter((row) => row.type === 'note'));
        return rows.filter((row) => {
            const text = row.type === 'note' ? bodies.get(row) : joinItemTexts(row);
            return hasAllTerms(terms, getFoldedTitle(row), text);
        });
    }

    async function search(query, { limit = LIMITS.searchResults, signal, onProgress, titlesOnly } = {}) {
        const terms = parseQuery(query);
        if (terms.length === 0) return { more: false, results: [] };
        const { titleMatches, otherRows } = partitionByTitle(listNewestRows(), terms, limit);
        const textMatches = [];
        const isPastLimit = () => titleMatches.length + textMatches.length > limit;

        // The gate is checked again because a lock may have returned while notes were being read.
        const getResults = () =>
            [
                ...titleMatches.map(({ id }) => ({ id, inTitle: true })),
                ...textMatches.filter(gate.isOpen).map(({ id }) => ({ id, inTitle: false })),
            ].slice(0, limit);

        if (!titlesOnly && !isPastLimit()) {
            if (titleMatches.length > 0) onProgress?.(getResults());
            for (const batch of splitIntoBatches(await findCandidates(otherRows, terms))) {
                if (signal?.aborted) break;
                const matches = await findTextMatches(batch, terms);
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
            listNewestRows().forEach(getFoldedTitle);
            await loading;
        },
    };
}
