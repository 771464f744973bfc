import { cut } from '../vault/records/text.js';

function trimToBoundary(chunk) {
    const separator = ['\n', ' '].find((candidate) => chunk.includes(candidate));
    return separator ? chunk.slice(0, chunk.lastIndexOf(separator) + 1) : chunk;
}

// Returns chunks of at most `maxLength` characters that concatenate to `text`. A chunk ends at a line or word
// boundary if it contains one.
export function splitText(text, maxLength) {
    const chunks = [];
    let offset = 0;
    while (offset < text.length) {
        // A character takes at most two UTF-16 code units.
        const candidate = cut(text.slice(offset, offset + maxLength * 2), maxLength);
        const isLastChunk = offset + candidate.length === text.length;
        const chunk = isLastChunk ? candidate : trimToBoundary(candidate);
        chunks.push(chunk);
        offset += chunk.length;
    }
    return chunks;
}
