import { concatBytes, hasAsciiAt } from '../../input/bytes.js';
import { MAX_NOTE_SOURCE_SIZE } from '../parse_results.js';

const LESS_THAN = '<'.charCodeAt(0);
const GREATER_THAN = '>'.charCodeAt(0);
const SPACE = ' '.charCodeAt(0);
const CDATA_START = '<![CDATA[';
// Longer than any tag below, so that a tag is never matched across a chunk boundary.
const LOOKAHEAD = 16;

// The scanner's state machine. The states 'dataTag' and 'data' end at the next '>' and '<'.
const TRANSITIONS = {
    root: [
        { tag: '<note', nextState: 'note' },
        { tag: '</en-export', nextState: 'end' },
    ],
    note: [
        { tag: '<content', nextState: 'content' },
        { tag: '<data', nextState: 'dataTag' },
        { tag: '</note', nextState: 'root' },
        { tag: '<note', nextState: 'note' },
    ],
    content: [{ tag: '</content', nextState: 'note' }],
    end: [{ tag: '<en-export', nextState: 'root' }],
};

function hasTagAt(bytes, index, tag) {
    if (!hasAsciiAt(bytes, index, tag)) return false;
    const end = index + tag.length;
    return bytes[end] === GREATER_THAN || (bytes[end] <= SPACE && !hasAsciiAt(bytes, end, ' />'));
}

// Splits an ENEX `file` into the XML of each note, so that a malformed note cannot affect the next one.
// Attachment data is skipped: `dataRanges` holds the byte range of each attachment's base64.
// Yields {xml, dataRanges, isOversized} per note, then {isTruncated: true} if </en-export> is missing.
export async function* splitNotes(file) {
    let state = 'root';
    let note = null;
    let buffer = new Uint8Array(0);
    let bufferOffset = 0;
    let consumedLength = 0;

    function consumeUntil(end) {
        if (note && state !== 'data') {
            note.size += end - consumedLength;
            if (note.size <= MAX_NOTE_SOURCE_SIZE) note.chunks.push(buffer.subarray(consumedLength, end));
        }
        consumedLength = end;
    }

    function startData(index) {
        consumeUntil(index);
        note.dataRanges.push({ start: bufferOffset + index });
        state = 'data';
    }

    function handleTagInData(index) {
        const range = note.dataRanges[note.dataRanges.length - 1];
        if (hasAsciiAt(buffer, index, CDATA_START)) {
            range.start = bufferOffset + index + CDATA_START.length;
        } else {
            consumeUntil(index);
            range.end = bufferOffset + index;
            state = 'note';
        }
    }

    // Returns the note that ends at `index`, if any.
    function handleTag(index) {
        if (state === 'data') handleTagInData(index);
        const transition = TRANSITIONS[state]?.find(({ tag }) => hasTagAt(buffer, index, tag));
        if (!transition) return null;
        state = transition.nextState;
        if (transition.tag !== '<note' && transition.tag !== '</note') return null;
        consumeUntil(index);
        const completedNote = note;
        note = transition.tag === '<note' ? { chunks: [], dataRanges: [], size: 0 } : null;
        return completedNote;
    }

    function* scanBuffer(end) {
        const findDelimiter = (start) =>
            buffer.indexOf(state === 'dataTag' ? GREATER_THAN : LESS_THAN, start);
        for (let index = findDelimiter(0); index >= 0 && index < end; index = findDelimiter(index + 1)) {
            if (state === 'dataTag') {
                startData(index + 1);
                continue;
            }
            const completedNote = handleTag(index);
            if (!completedNote) continue;
            const { chunks, dataRanges, size } = completedNote;
            yield { xml: concatBytes(chunks), dataRanges, isOversized: size > MAX_NOTE_SOURCE_SIZE };
        }
        consumeUntil(end);
        buffer = buffer.subarray(end);
        bufferOffset += end;
        consumedLength = 0;
    }

    for await (const chunk of file.readChunks()) {
        buffer = concatBytes([buffer, chunk]);
        yield* scanBuffer(Math.max(buffer.length - LOOKAHEAD, 0));
    }
    yield* scanBuffer(buffer.length);
    if (state !== 'end') yield { isTruncated: true };
}
