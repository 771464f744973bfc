import { fold } from './fold.js';

const PHRASE_OR_WORD = /"([^"]+)"|[^ ]+/g;

// Gives the folded terms that must all match. Folding comes first, so curly quotes make a phrase too.
export function parseQuery(query) {
    const terms = Array.from(fold(query).matchAll(PHRASE_OR_WORD), ([word, phrase]) => phrase ?? word);
    return [...new Set(terms)];
}
