import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fold } from '../../vault/search/fold.js';
import { mayContain, probesFor, signatureOf } from '../../vault/search/signature.js';
import { openTestVault, saveBody } from '../support/vaults.js';

const searchTitles = async (vault, query) =>
    (await vault.search(query)).results.map(({ id }) => vault.entry(id).title);
const formatHighlights = (segments) =>
    segments.map(({ text, match }) => (match ? `[${text}]` : text)).join('');

// Later entries of `items` are newer.
async function openVaultWith(items) {
    const device = await openTestVault();
    const { newId, importBatch } = device.vault;
    const ids = await importBatch(
        items.map((item, index) => ({ id: newId(), type: 'note', editedAt: index + 1, ...item })),
    );
    return { ...device, ids };
}

const WINE_NOTES = [
    { title: 'Łódź', body: 'red\nwine (dry)' },
    { title: 'Other', body: 'wine, red' },
];

test('title matches come first, then the newest, over notes, folders and to-dos', async () => {
    const { vault } = await openVaultWith([
        { title: 'Invoice template' },
        { type: 'folder', title: 'Invoices' },
        { title: 'Kitchen', body: 'paid invoice 42' },
        { type: 'list', title: 'Chores', items: [{ text: 'Send the invoice' }] },
        { title: 'Other', body: 'nothing' },
    ]);
    assert.deepEqual(await searchTitles(vault, 'INVOICE'), [
        'Invoices',
        'Invoice template',
        'Chores',
        'Kitchen',
    ]);
});

test('deleted notes do not match', async () => {
    const { vault } = await openVaultWith([{ title: 'Old invoice', trashed: true }]);
    assert.deepEqual(await searchTitles(vault, 'invoice'), []);
});

const QUERY_CASES = [
    ['a blank query matches nothing', '  ', []],
    ['words match in any order', 'wine red', ['Other', 'Łódź']],
    ['every word must match', 'red beer', []],
    ['one word may match the title and another the body', 'lodz wine', ['Łódź']],
    ['a quoted phrase matches across a line break', '"red wine"', ['Łódź']],
    ['a parenthesis is a literal character', '(', ['Łódź']],
];

for (const [behaviour, query, expected] of QUERY_CASES) {
    test(behaviour, async () => {
        const { vault } = await openVaultWith(WINE_NOTES);
        assert.deepEqual(await searchTitles(vault, query), expected);
    });
}

for (const [matchCount, expectedMore] of [
    [200, false],
    [201, true],
]) {
    test(`${matchCount} matches give the newest 200 results with more = ${expectedMore}`, async () => {
        const { vault, ids } = await openVaultWith(Array(matchCount).fill({ title: 'Note', body: 'match' }));
        const { results, more } = await vault.search('match');
        assert.deepEqual(
            results.map(({ id }) => id),
            ids.toReversed().slice(0, 200),
        );
        assert.equal(more, expectedMore);
    });
}

test('results follow an edit of a body that was already searched', async () => {
    const { vault, ids } = await openVaultWith([{ title: 'Bird', body: 'a heron' }]);
    assert.deepEqual(await searchTitles(vault, 'heron'), ['Bird']);
    await saveBody(vault, ids[0], 'a kingfisher');
    assert.deepEqual(await searchTitles(vault, 'heron'), []);
    assert.deepEqual(await searchTitles(vault, 'gfish'), ['Bird']);
});

test('after a relaunch a search reads only the notes whose signature matches', async ({ mock }) => {
    const otherNotes = Array(300).fill({ title: 'Other', body: 'an ordinary note' });
    const { parts, reopen } = await openVaultWith([{ title: 'Bird', body: 'a kingfisher' }, ...otherNotes]);
    const vault = await reopen();
    const getMany = mock.method(parts.storage, 'getMany');
    assert.deepEqual(await searchTitles(vault, 'kingfisher'), ['Bird']);
    const readKeys = getMany.mock.calls.flatMap((call) => call.arguments[0]);
    assert.equal(readKeys.filter((key) => key.includes('/note/')).length, 1);
});

test('a signature has no false negatives', () => {
    const texts = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });
    const property = fc.property(texts, fc.nat(300), fc.nat(12), (text, start, length) =>
        mayContain(signatureOf(text), probesFor(fold(text).slice(start, start + length))),
    );
    fc.assert(property, { seed: 3, numRuns: 300 });
});

test('a match in a note is highlighted on the original characters', async () => {
    const body = `${'Filler words. '.repeat(9)}On Friday we paid for the Straße works`;
    const { vault, ids } = await openVaultWith([{ title: 'Strasse plans', body }]);
    const { title, snippet, at: range } = await vault.describeMatch(ids[0], 'STRASSE');
    assert.equal(formatHighlights(title), '[Strasse] plans');
    assert.equal(formatHighlights(snippet), '…Friday we paid for the [Straße] works');
    assert.equal(body.slice(range.start, range.end), 'Straße');
});

test('a match in a list names the matching item', async () => {
    const { vault, ids } = await openVaultWith([
        { type: 'list', title: 'Chores', items: [{ text: 'Dust' }, { text: 'Sweep' }] },
    ]);
    const match = await vault.describeMatch(ids[0], 'sweep');
    assert.deepEqual(match.at, { itemId: vault.items(ids[0])[1].id });
});
