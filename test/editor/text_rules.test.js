import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyChange, carryPosition, computeChange } from '../../pages/editor/text_change.js';
import { createUndoHistory } from '../../pages/editor/undo_history.js';
import { createWordCounter } from '../../pages/editor/word_count.js';

const anyText = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '京', '。', '😀'), maxLength: 20 });
const check = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 300 });

test('a change turns one text into the other', () => {
    check(anyText, anyText, (before, after) => applyChange(before, computeChange(before, after)) === after);
});

test('a change in a long text holds only what differs', () => {
    const [head, tail] = ['head '.repeat(5000), ' tail'.repeat(3000)];
    assert.deepEqual(computeChange(`${head}old${tail}`, `${head}new${tail}`), {
        start: head.length,
        removed: 'old',
        inserted: 'new',
    });
});

test('the caret stays by its words when the text changes around it', () => {
    const middle = 'The flat is up the hill, third| door after the bakery.';
    for (const [before, after] of [
        ['one two| three', 'zero one two| three'],
        ['one two| three', 'one two| three four'],
        [`Monday. ${middle} Bye`, `Tuesday, early. ${middle} See you`],
        ['all of| it goes', '|'],
    ]) {
        const position = carryPosition(before.indexOf('|'), before.replace('|', ''), after.replace('|', ''));
        assert.equal(position, after.indexOf('|'), after);
    }
});

test('words are counted in scripts with and without spaces', () => {
    assert.equal(createWordCounter()(''), 0);
    assert.equal(createWordCounter()("  it's a\nwell-known  café "), 4);
    assert.equal(createWordCounter()('東京です。 ok'), 5);
});

test('a running word count equals a fresh one after any edits', () => {
    check(fc.array(anyText), (texts) => {
        const running = createWordCounter();
        return texts.every((text) => running(text) === createWordCounter()(text));
    });
});

function typist() {
    const clock = { now: 0 };
    const history = createUndoHistory(() => clock.now);
    const texts = { title: '', body: '' };
    const put = (field, text) => {
        history.recordEdit(field, texts[field], text);
        texts[field] = text;
    };
    const type = (field, letters) => [...letters].forEach((letter) => put(field, texts[field] + letter));
    const step = (direction) => {
        const { field, text } = history[direction](texts);
        texts[field] = text;
        return { ...texts };
    };
    return { clock, history, put, type, step };
}

test('undo takes back a run of typing, of deleting or a paste at a time, in either field', () => {
    const { clock, history, put, type, step } = typist();
    type('title', 'Trip');
    type('body', 'one');
    clock.now += 1000;
    type('body', ' two');
    put('body', 'one tw');
    put('body', 'one t');
    put('body', 'one t pasted');

    const undone = [1, 2, 3, 4].map(() => step('undo').body);
    assert.deepEqual(undone, ['one t', 'one two', 'one', '']);
    assert.deepEqual(step('undo'), { title: '', body: '' });
    assert.equal(history.canUndo(), false);
    assert.deepEqual([step('redo').title, step('redo').body], ['Trip', 'one']);
});

test('typing after an undo ends what could be redone', () => {
    const { history, type, step } = typist();
    type('body', 'first');
    step('undo');
    type('body', 'second');
    assert.equal(history.canRedo(), false);
});

test('a paste of any size can be undone', () => {
    const { put, step } = typist();
    put('body', 'kept');
    put('body', 'x'.repeat(9_000_000));
    assert.equal(step('undo').body, 'kept');
});

test('undoing an insertion before the same letter restores the caret', () => {
    const history = createUndoHistory();
    history.recordEdit('body', 'Pack bags', 'Pack both bags', { start: 5, end: 5 });
    assert.deepEqual(history.undo({ body: 'Pack both bags' }), {
        field: 'body',
        text: 'Pack bags',
        caret: 5,
    });
});

test('undoing a deletion before the same letter restores the caret', () => {
    const history = createUndoHistory();
    history.recordEdit('body', 'Pack both bags', 'Pack bags', { start: 10, end: 10 });
    assert.deepEqual(history.undo({ body: 'Pack bags' }), {
        field: 'body',
        text: 'Pack both bags',
        caret: 10,
    });
});
