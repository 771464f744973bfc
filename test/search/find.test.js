import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findAll, findTerms } from '../../vault/search/find.js';
import { fold } from '../../vault/search/fold.js';

const cut = (text, ranges) => ranges.map(({ start, end }) => text.slice(start, end));
const found = (text, query) => cut(text, findAll(text, query));

test('each form finds the other, and the match falls on the original letters', () => {
    const pairs = [
        ['Straße', 'STRASSE'],
        ['Łódź', 'lodz'],
        ['Đà Nẵng', 'da nang'],
        ['Işık', 'isik'],
        ['İzmir', 'izmir'],
        ['كِتاب', 'كتاب'],
        ['caf\u00e9', 'cafe\u0301'],
        ['ｶﾞｲﾄﾞ', 'ガイド'],
        ['한글'.normalize('NFD'), '한글'],
        ['❤', '❤️'],
    ];
    for (const pair of pairs) {
        for (const [word, query] of [pair, pair.toReversed()]) {
            assert.deepEqual(found(`ﬃ😀\r\n${word} … ${word}`, query), [word, word]);
        }
    }
});

test('one character is enough, and pattern signs are plain', () => {
    assert.deepEqual(findAll('東京', '京'), [{ start: 1, end: 2 }]);
    for (const sign of '(*\\"') assert.deepEqual(found('a (b*) \\ "', sign), [sign]);
    assert.deepEqual(found('がっこう', 'か'), []);
    assert.deepEqual(found('anything', ''), []);
});

test('a match never cuts a letter in two', () => {
    assert.deepEqual(found('Maß', 's'), ['ß']);
    assert.deepEqual(found('किताब', 'क'), ['कि']);
    assert.deepEqual(found('👍🏽 👩‍💻', '👍'), ['👍🏽']);
    assert.deepEqual(found('👍🏽 👩‍💻', '👩'), ['👩‍💻']);
});

test('matches of several terms come in order, with overlaps merged and neighbours apart', () => {
    const text = 'Invoices, paid';
    assert.deepEqual(cut(text, findTerms(text, ['paid', 'voices', 'invo', 'oi'])), ['Invoices', 'paid']);
    assert.deepEqual(found('aaaa', 'aa'), ['aa', 'aa']);
});

test('a limit keeps the first matches whole', () => {
    const text = 'abc abc abc';
    assert.deepEqual(cut(text, findTerms(text, ['bc', 'ab'], 2)), ['abc', 'abc']);
});

test('text is found exactly when its folded form holds the query, and each match holds it', () => {
    const unit = fc.constantFrom(...'asSßﬁfiİıéeか가ｶﾞ😀… \n\r', '\u0301', '\u3099', '\u11a8', '\ufe0f');
    const property = fc.property(fc.string({ unit }), fc.string({ unit, maxLength: 2 }), (text, query) => {
        const term = fold(query);
        const ranges = findAll(text, query);
        assert.equal(ranges.length > 0, term !== '' && fold(text).includes(term));
        for (const match of cut(text, ranges)) assert.ok(fold(match).includes(term));
        ranges.slice(1).forEach(({ start }, before) => assert.ok(start >= ranges[before].end));
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
});
