import { findTerms } from './find.js';
import { parseQuery } from './query.js';

const LEAD = 24;
const LENGTH = 160;

function highlight(text, terms) {
    const pieces = [];
    let at = 0;
    for (const { start, end } of findTerms(text, terms, 50)) {
        if (start > at) pieces.push({ text: text.slice(at, start), match: false });
        pieces.push({ text: text.slice(start, end), match: true });
        at = end;
    }
    if (at < text.length) pieces.push({ text: text.slice(at), match: false });
    return pieces;
}

// Starts on the match's own line, at a whole word where there is one.
function snippetAround(text, { start }, terms) {
    const lineStart = text.lastIndexOf('\n', start) + 1;
    let lead = text.slice(Math.max(lineStart, start - LEAD), start);
    if (start - lineStart > LEAD) lead = `…${lead.replace(/^\S*\s|^[\udc00-\udfff]/, '')}`;
    const rest = text.slice(start, start + LENGTH).replace(/[\ud800-\udbff]$/, '');
    const pieces = highlight(lead.trimStart() + rest.trimEnd(), terms);
    return pieces.map((piece) => ({ ...piece, text: piece.text.replace(/\s+/g, ' ') }));
}

// Reads only through the library, so it can show no more than the lock gate allows.
export async function describeMatch(library, id, query) {
    const terms = parseQuery(query);
    const entry = library.entry(id);
    const described = { title: highlight(entry?.title ?? '', terms), snippet: null, at: null };
    if (entry?.type === 'list') {
        for (const item of library.items(id)) {
            const [found] = findTerms(item.text, terms, 1);
            if (found)
                return {
                    ...described,
                    snippet: snippetAround(item.text, found, terms),
                    at: { itemId: item.id },
                };
        }
    }
    if (entry?.type !== 'note' || entry.isLocked) return described;
    const { body } = await library.readNote(id).catch(() => ({ body: '' }));
    if (library.entry(id) !== entry) return describeMatch(library, id, query);
    const [found = null] = findTerms(body, terms, 1);
    const firstWord = { start: body.length - body.trimStart().length };
    return body.trim()
        ? { ...described, snippet: snippetAround(body, found ?? firstWord, terms), at: found }
        : described;
}
