import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSimplenoteJson, buildZip, prefixPaths } from './fixtures.js';
import { importFiles } from './support.js';

const CONTENT = 'Soup\r\n\r\nLeek\r\nSalt';

const importJson = (activeNotes, trashedNotes) =>
    importFiles({ 'notes.json': buildSimplenoteJson(activeNotes, trashedNotes) });

test('the first line of CRLF content becomes the title', async () => {
    const [{ title, body }] = (await importJson([{ content: CONTENT }])).notes;
    assert.deepEqual({ title, body }, { title: 'Soup', body: 'Leek\nSalt' });
});

test('a pinned note becomes a favorite', async () => {
    const { notes } = await importJson([{ content: CONTENT, pinned: true }]);
    assert.equal(notes[0].favorite, true);
});

test('trashedNotes go to Recently deleted', async () => {
    const { paths, trash } = await importJson([], [{ content: CONTENT }]);
    assert.deepEqual(paths, []);
    assert.equal(trash[0].title, 'Soup');
});

test('the text copy of each note is ignored', async () => {
    const files = {
        'source/notes.json': buildSimplenoteJson([{ content: CONTENT }], [{ content: 'Old' }]),
        'Soup.txt': CONTENT,
        'trash/Old.txt': 'Old',
    };
    const { paths } = await importFiles({ 'notes.zip': buildZip(prefixPaths('export', files)) });
    assert.deepEqual(paths, ['Soup']);
});

test('a note without content is reported and the import continues', async () => {
    const { paths, report } = await importJson([{ content: null }, { content: CONTENT }]);
    assert.deepEqual(paths, ['Soup']);
    assert.equal(report.errors[0].name, 'Note 1 of notes.json');
});
