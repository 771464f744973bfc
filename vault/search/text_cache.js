import { textOf } from '../records/record.js';
import { textMarkOf } from '../store/row.js';
import { fold } from './fold.js';

const MAX_CHARACTERS = 32_000_000;

// Folded bodies that searches have decrypted, kept in memory for the next keystroke. Eviction is first in,
// first out.
export function createTextCache(store) {
    const cache = new Map();
    let characterCount = 0;

    function evictRow(row) {
        characterCount -= cache.get(row)?.length ?? 0;
        cache.delete(row);
    }

    store.subscribe(({ changes }) => {
        for (const { before, row } of changes) if (before && before.textMark !== row.textMark) evictRow(row);
    });

    // A damaged note, or one that changed while it was read, stays out of the cache.
    async function loadRows(rows) {
        const records = await store.read(rows.map((row) => row.id));
        rows.forEach((row, index) => {
            if (!records[index] || textMarkOf(records[index]) !== row.textMark) return;
            const foldedBody = fold(textOf(records[index], 'body'));
            evictRow(row);
            cache.set(row, foldedBody);
            characterCount += foldedBody.length;
        });
    }

    // Returns a Map from each row to its folded body, or to undefined if the body could not be read.
    async function getFoldedBodies(rows) {
        await loadRows(rows.filter((row) => !cache.has(row)));
        const bodies = new Map();
        for (const row of rows) bodies.set(row, cache.get(row));
        for (const oldestRow of cache.keys()) {
            if (characterCount <= MAX_CHARACTERS) break;
            evictRow(oldestRow);
        }
        return bodies;
    }

    return { getFoldedBodies };
}
