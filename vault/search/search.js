import { LIMITS } from '../limits.js';
import { fold } from './fold.js';
import { parseQuery } from './query.js';
import { mayContain, probesFor } from './signature.js';

// The first read is small, so that the first screen of results shows early.
const FIRST_READ = 16;
const LARGEST_READ = 256;
const MOST_CHARACTERS_A_READ = 2_000_000;

const foldedTitleOf = (row) => (row.foldedTitle ??= fold(row.title));

function hasAll(terms, title, text) {
    for (let at = 0; at < terms.length; at++) {
        if (!text.includes(terms[at]) && !title.includes(terms[at])) return false;
    }
    return true;
}

// Title matches first, then the newest. Whatever the gate holds closed is matched by its title alone.
export function createSearch({ store, tree, textCache }, gate) {
    const newestFirst = () => tree.listings().everything.rows().slice();
    const itemsText = (list) => tree.listings().items(list.id).rows().map(foldedTitleOf).join('\n');

    function splitByTitle(rows, terms, limit) {
        const [matches, others] = [[], []];
        for (let at = 0; at < rows.length && matches.length <= limit; at++) {
            (hasAll(terms, '', foldedTitleOf(rows[at])) ? matches : others).push(rows[at]);
        }
        return { matches, others };
    }

    function createSifter(terms) {
        const probes = terms.map(probesFor);
        const { bitsOf } = store.signatures();

        function mayMatch(row) {
            const bits = bitsOf(row);
            for (let at = 0; bits && at < terms.length; at++) {
                if (mayContain(bits, probes[at])) continue;
                if (terms.length === 1 || !foldedTitleOf(row).includes(terms[at])) return false;
            }
            return true;
        }

        // True or false, or undefined where only reading the note can tell.
        return function sift(row) {
            if (row.type === 'folder' || (row.type === 'note' && !mayMatch(row)) || !gate.isOpen(row))
                return false;
            const text = row.type === 'list' ? itemsText(row) : textCache.get(row);
            return text === undefined ? undefined : hasAll(terms, foldedTitleOf(row), text);
        };
    }

    // Yields the rows that match by their text, in order, a read at a time.
    async function* matchTexts(rows, terms, wanted) {
        const sift = createSifter(terms);
        for (
            let at = 0, readSize = FIRST_READ;
            at < rows.length;
            readSize = Math.min(readSize * 4, LARGEST_READ)
        ) {
            const [likely, unread] = [[], []];
            let characters = 0;
            const hasRoom = () => unread.length < readSize && characters < MOST_CHARACTERS_A_READ;
            for (; at < rows.length && likely.length < Math.max(wanted(), FIRST_READ) && hasRoom(); at++) {
                const matches = sift(rows[at]);
                if (matches !== false) likely.push(rows[at]);
                if (matches === undefined) {
                    unread.push(rows[at]);
                    characters += rows[at].size;
                }
            }
            if (unread.length === 0) {
                yield likely;
                continue;
            }
            const texts = await textCache.load(unread);
            const misses = new Set(
                unread.filter((row, place) => !hasAll(terms, foldedTitleOf(row), texts[place])),
            );
            yield likely.filter((row) => !misses.has(row));
        }
    }

    async function search(query, { limit = LIMITS.searchResults, signal, onProgress, titlesOnly } = {}) {
        const terms = parseQuery(query);
        if (terms.length === 0) return { more: false, results: [] };
        const { matches, others } = splitByTitle(newestFirst(), terms, limit);
        const inText = [];
        const wanted = () => limit + 1 - matches.length - inText.length;

        // A lock may have returned while notes were being read.
        const results = () =>
            [
                ...matches.map(({ id }) => ({ id, inTitle: true })),
                ...inText.filter(gate.isOpen).map(({ id }) => ({ id, inTitle: false })),
            ].slice(0, limit);

        if (!titlesOnly && wanted() > 0) {
            if (matches.length > 0) onProgress?.(results());
            await store.signatures().load();
            for await (const found of matchTexts(others, terms, wanted)) {
                for (const row of found) inText.push(row);
                if (signal?.aborted || wanted() <= 0) break;
                if (found.length > 0) onProgress?.(results());
            }
        }
        const found = results();
        return { more: wanted() <= 0 && found.length === limit, results: found };
    }

    return {
        search,
        async warmSearch() {
            const loading = store.signatures().load();
            newestFirst().forEach(foldedTitleOf);
            await loading;
        },
    };
}
