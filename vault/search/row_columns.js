import { fold } from './fold.js';

export const getFoldedTitle = (row) => (row.foldedTitle ??= fold(row.title));

// Copies what a search reads of every row into contiguous columns. Visiting the row objects on each keystroke
// costs several cache misses a row.
export function createRowColumns(rows) {
    const slots = new Int32Array(rows.length);
    const textMarks = new Int32Array(rows.length);
    const titleEnds = new Int32Array(rows.length);
    let titleEnd = 0;
    const titles = rows.map((row, index) => {
        titleEnd += getFoldedTitle(row).length + 1;
        titleEnds[index] = titleEnd;
        slots[index] = row.slot;
        textMarks[index] = row.textMark;
        return getFoldedTitle(row);
    });
    // Folding replaces line breaks, so no term can match across two titles.
    const joinedTitles = titles.join('\n');

    // A mask has a 1 at the index of each row that it selects.
    function createTitleMask(term) {
        const mask = new Uint8Array(rows.length);
        let index = 0;
        let offset = joinedTitles.indexOf(term);
        while (offset >= 0) {
            while (titleEnds[index] <= offset) index++;
            mask[index] = 1;
            offset = joinedTitles.indexOf(term, titleEnds[index]);
        }
        return mask;
    }

    // Extends `titleMask` to the rows whose text may contain the term.
    function createCandidateMask(titleMask, excludedTextMarks) {
        const mask = titleMask.slice();
        for (let index = 0; index < mask.length; index++) {
            if (excludedTextMarks[slots[index]] !== textMarks[index]) mask[index] = 1;
        }
        return mask;
    }

    // Returns the first `limit` rows that every mask selects.
    function selectRows([firstMask, ...otherMasks], limit = Infinity) {
        const selected = [];
        let index = firstMask.indexOf(1);
        while (index >= 0 && selected.length < limit) {
            if (otherMasks.every((mask) => mask[index])) selected.push(rows[index]);
            index = firstMask.indexOf(1, index + 1);
        }
        return selected;
    }

    return { createTitleMask, createCandidateMask, selectRows };
}
