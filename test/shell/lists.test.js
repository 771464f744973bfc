import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSelection } from '../../pages/library/selection.js';
import { treeRows } from '../../pages/sidebar/tree_rows.js';

const IDS = ['a', 'b', 'c', 'd', 'e'];

test('a run is selected from the last toggled row, in either direction', () => {
    const selection = createSelection();
    selection.toggle('c');
    selection.extend(IDS, 'e');
    assert.deepEqual(selection.among(IDS), ['c', 'd', 'e']);
    selection.extend(IDS, 'b');
    assert.deepEqual(selection.among(IDS), ['b', 'c']);
});

test('an item that has left the list is no longer acted on', () => {
    const selection = createSelection();
    selection.select(['a', 'b']);
    assert.deepEqual(selection.among(['b', 'c']), ['b']);
});

test('the tree hides an expanded folder whose parent is collapsed', () => {
    const branches = new Map([
        [null, ['a', 'b']],
        ['b', ['b1', 'b2']],
        ['a1', ['hidden']],
    ]);
    assert.deepEqual(
        treeRows(branches).map(({ id, depth }) => `${depth}${id}`),
        ['0a', '0b', '1b1', '1b2'],
    );
});

test('the tree reaches 20,000 folders deep', () => {
    const branches = new Map(Array.from({ length: 20_000 }, (_, depth) => [depth || null, [depth + 1]]));
    assert.deepEqual(treeRows(branches).at(-1), { id: 20_000, depth: 19_999, expanded: false });
});
