import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseQuery } from '../../vault/search/query.js';

test('words are folded and listed once', () => {
    assert.deepEqual(parseQuery('  Café\tINVOICE\u3000cafe '), ['cafe', 'invoice']);
});

test('straight or curly quotes make a phrase', () => {
    assert.deepEqual(parseQuery('paid "Invoice 42" “on Friday”'), ['paid', 'invoice 42', 'on friday']);
});

test('a lone quote and pattern signs are plain characters', () => {
    assert.deepEqual(parseQuery('5" by 7" ( * \\'), ['5"', 'by', '7"', '(', '*', '\\']);
    assert.deepEqual(parseQuery('"'), ['"']);
    assert.deepEqual(parseQuery('"open ended'), ['"open', 'ended']);
});

test('a query with nothing to look for has no terms', () => {
    for (const query of ['', '   ', '\u0301', '\ufe0f']) assert.deepEqual(parseQuery(query), []);
});
