import { computeChange } from './text_change.js';

// Chinese and Japanese put no spaces between words, so each of their characters counts as one.
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|[^\s\u3000-\u30ff\u3400-\u9fff\uff01-\uff0f\uff1a-\uff1f]+/g;

export function countWords(text) {
    let count = 0;
    while (WORD.test(text)) count++;
    return count;
}

// After its first text, a counter reads only the stretch that changed. One letter on each side of that
// stretch shows whether words were joined or split.
export function createWordCounter() {
    let counted = '';
    let count = 0;
    return (text) => {
        const { start, removed, inserted } = computeChange(counted, text);
        const inPlace = (stretch) => text.charAt(start - 1) + stretch + text.charAt(start + inserted.length);
        count += countWords(inPlace(inserted)) - countWords(inPlace(removed));
        counted = text;
        return count;
    };
}
