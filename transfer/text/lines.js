export const normalizeNewlines = (text) => text.replace(/\r\n?/g, '\n');

export const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

export const joinParagraphs = (...paragraphs) => paragraphs.filter(Boolean).join('\n\n');

// Unlike trim(), keeps the indentation of the first non-blank line.
export function trimBlankLines(text) {
    const firstIndex = text.search(/\S/);
    return firstIndex < 0 ? '' : text.slice(text.lastIndexOf('\n', firstIndex) + 1).trimEnd();
}
