import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { comparePieces, toBlocks } from '../../pages/history/differences.js';

const without = (pieces, hidden) => pieces.map(({ kind, text }) => (kind === hidden ? '' : text)).join('');
const MARKS = { same: (text) => text, removed: (text) => `[-${text}]`, added: (text) => `[+${text}]` };
const marked = (pieces) => pieces.map(({ kind, text }) => MARKS[kind](text)).join('');
const numberedLines = (count) =>
    Array.from({ length: count }, (_, index) => `Line number ${index} of the note\n`);

function assertFaithful(before, after) {
    const blocks = toBlocks(comparePieces(before, after), { folded: false });
    const pieces = blocks.flatMap((block) => block.pieces);
    assert.ok(without(pieces, 'added') === before && without(pieces, 'removed') === after);
    return blocks;
}

test('only the words that differ are marked, and a rewritten phrase is one mark', () => {
    const pieces = comparePieces(
        'Land at nine.\nTake the red bus home.\n',
        'Land at nine.\nTake the slow tram home.\nRest.\n',
    );
    assert.equal(marked(pieces), 'Land at nine.\nTake the [-red bus][+slow tram] home.\n[+Rest.\n]');
});

test('both texts can be read whole from their differences', () => {
    const anyText = fc.string({
        unit: fc.constantFrom('cat', 'dog', ' ', '\n', '\r\n', '.', '😀', '京'),
        size: 'medium',
    });
    fc.assert(
        fc.property(anyText, anyText, (before, after) => void assertFaithful(before, after)),
        { seed: 1, numRuns: 300 },
    );
});

test('a small change in a 2 MB note shows with the rest folded away', () => {
    const before = numberedLines(68_000).join('');
    const blocks = toBlocks(comparePieces(before, before.replace('number 30000', 'number thirty')), {
        folded: true,
    });
    assert.deepEqual(
        blocks.map((block) => Boolean(block.isFold)),
        [true, false, true],
    );
    assert.match(without(blocks[1].pieces, 'same'), /30000.*thirty/s);
});

test('2 MB notes that defeat line matching still give true, small blocks', () => {
    const lines = numberedLines(68_000);
    for (const [before, after] of [
        [lines.join(''), [...lines].reverse().join('')],
        [`a${'😀'.repeat(500_000)}`, 'word '.repeat(400_000)],
    ]) {
        for (const { pieces } of assertFaithful(before, after)) {
            assert.ok(without(pieces).length < 2500 && without(pieces).isWellFormed());
        }
    }
});
