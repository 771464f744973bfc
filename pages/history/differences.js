import { diffLines, diffWordsWithSpace } from 'diff';

const TIME_BUDGET_MS = 300;
const MAX_REFINED_LENGTH = 100_000;
const CONTEXT_LENGTH = 240;
const MIN_FOLDED_LENGTH = 600;
const BLOCK_LENGTH = 2000;

const kindOf = ({ added, removed }) => (added ? 'added' : removed ? 'removed' : 'same');
const toPieces = (changes) => changes?.map((change) => ({ kind: kindOf(change), text: change.value }));
const replacement = (removed, added) =>
    [
        { kind: 'removed', text: removed },
        { kind: 'added', text: added },
    ].filter(({ text }) => text);

// Joins changes that only a space keeps apart, so a rewritten phrase reads as one.
function mapReplacements(pieces, present) {
    const groups = [];
    let removed = '';
    let added = '';
    for (const { kind, text } of [...pieces, { kind: 'same', text: '' }]) {
        if (kind === 'same' && !(text === ' ' && removed && added)) {
            groups.push(present(removed, added), text ? [{ kind, text }] : []);
            removed = added = '';
        } else {
            if (kind !== 'added') removed += text;
            if (kind !== 'removed') added += text;
        }
    }
    return groups.flat();
}

// Lines first, then the words within changed lines. What can't be matched in time is shown as replaced
// whole, which is coarser but still true.
export function comparePieces(before, after) {
    const deadline = Date.now() + TIME_BUDGET_MS;
    const lines = toPieces(diffLines(before, after, { timeout: TIME_BUDGET_MS }));
    return mapReplacements(lines ?? replacement(before, after), (removed, added) => {
        const timeout = deadline - Date.now();
        const canRefine =
            removed && added && timeout > 0 && removed.length + added.length <= MAX_REFINED_LENGTH;
        const words = canRefine && toPieces(diffWordsWithSpace(removed, added, { timeout }));
        return words ? mapReplacements(words, replacement) : replacement(removed, added);
    });
}

// The first good place to cut at or after `index`: a line's end, else a word's, and never inside an emoji.
function cutPoint(text, index) {
    const ahead = text.slice(index, index + CONTEXT_LENGTH);
    const gap = ahead.includes('\n') ? ahead.indexOf('\n') : ahead.indexOf(' ');
    return gap >= 0 ? index + gap + 1 : index + Number(/^[\udc00-\udfff]/.test(ahead));
}

function foldUnchanged(pieces) {
    return pieces.flatMap((piece, index) => {
        const { kind, text } = piece;
        if (kind !== 'same' || text.length < MIN_FOLDED_LENGTH) return [piece];
        const from = index === 0 ? 0 : cutPoint(text, CONTEXT_LENGTH);
        const to =
            index === pieces.length - 1 ? text.length : cutPoint(text, text.length - 2 * CONTEXT_LENGTH);
        if (to - from < MIN_FOLDED_LENGTH) return [piece];
        return [{ kind, text: text.slice(0, from) }, { kind: 'fold' }, { kind, text: text.slice(to) }];
    });
}

// Rows for a virtual list: each is a fold, or a few paragraphs of pieces.
export function toBlocks(pieces, { folded }) {
    const blocks = [];
    let room = 0;
    for (const { kind, text } of folded && pieces.length > 1 ? foldUnchanged(pieces) : pieces) {
        if (kind === 'fold') {
            blocks.push({ isFold: true });
            room = 0;
            continue;
        }
        for (let from = 0; from < text.length;) {
            if (room <= 0) {
                blocks.push({ pieces: [] });
                room = BLOCK_LENGTH;
            }
            const to = Math.min(text.length, cutPoint(text, from + room));
            blocks[blocks.length - 1].pieces.push({ kind, text: text.slice(from, to) });
            room -= to - from;
            from = to;
        }
    }
    return blocks;
}
