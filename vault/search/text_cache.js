import { textOf } from '../records/record.js';
import { textMarkOf } from '../store/row.js';
import { fold } from './fold.js';

const MOST_CHARACTERS = 32_000_000;

// Folded bodies that searches have opened, so that the next keystroke needn't open them again. Memory only.
export function createTextCache(store) {
    const texts = new Map();
    let characters = 0;

    function forget(row) {
        characters -= texts.get(row)?.length ?? 0;
        texts.delete(row);
    }

    store.subscribe(({ changes }) => {
        for (const { before, row } of changes) if (before && before.textMark !== row.textMark) forget(row);
    });

    return {
        get: (row) => texts.get(row),
        // A damaged note, or one that changed while it was read, counts as empty for now.
        async load(rows) {
            const records = await store.read(rows.map((row) => row.id));
            const folded = rows.map((row, at) => {
                if (!records[at] || textMarkOf(records[at]) !== row.textMark) return '';
                const text = fold(textOf(records[at], 'body'));
                forget(row);
                texts.set(row, text);
                characters += text.length;
                return text;
            });
            for (const oldest of texts.keys()) {
                if (characters <= MOST_CHARACTERS) break;
                forget(oldest);
            }
            return folded;
        },
    };
}
