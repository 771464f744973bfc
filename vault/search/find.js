import { fold, foldTraced } from './fold.js';

// What is drawn as part of the letter before it: marks, skin tones and the rest of a joined emoji.
const REST_OF_LETTER = /(?:\p{M}|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic}){0,30}/uy;
const FIRST_MARK = 0x300;

function endOfLetter(text, end) {
    if (end === text.length || text.charCodeAt(end) < FIRST_MARK) return end;
    REST_OF_LETTER.lastIndex = end;
    return end + REST_OF_LETTER.exec(text)[0].length;
}

// Gives a function from a place in the folded text to the original letter there. Places must not go back.
function letterFinder(resized) {
    let passed = 0;
    return (place) => {
        while (passed < resized.length && resized[passed].foldedStart <= place) passed++;
        const last = resized[passed - 1];
        if (last && place < last.foldedEnd) return last;
        const start = last ? last.end + place - last.foldedEnd : place;
        return { start, end: start + 1 };
    };
}

// The first `limit` stretches of `text` that match any of the folded terms, in order, with overlaps merged.
export function findTerms(text, terms, limit = Infinity) {
    const resized = [];
    const folded = foldTraced(text, (letter) => resized.push(letter));
    const firstLetterAt = letterFinder(resized);
    let cursors = terms
        .map((term) => ({ term, place: folded.indexOf(term), lastLetterAt: letterFinder(resized) }))
        .filter(({ term, place }) => term !== '' && place >= 0);
    const ranges = [];
    let previous = { end: 0 };

    while (cursors.length > 0) {
        const next = cursors.reduce((first, cursor) => (cursor.place < first.place ? cursor : first));
        const foldedEnd = next.place + next.term.length;
        const { start } = firstLetterAt(next.place);
        const end = endOfLetter(text, next.lastLetterAt(foldedEnd - 1).end);

        if (start < previous.end) {
            previous.end = Math.max(previous.end, end);
        } else if (ranges.length < limit) {
            previous = { start, end };
            ranges.push(previous);
        } else {
            break;
        }

        next.place = folded.indexOf(next.term, foldedEnd);
        if (next.place < 0) cursors = cursors.filter((cursor) => cursor !== next);
    }
    return ranges;
}

// Finds the whole query as one phrase, with its spaces and quotes.
export function findAll(text, query) {
    return findTerms(text, [fold(query)]);
}
