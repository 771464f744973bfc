import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { buildImage, buildKeepNote, buildTar, buildZip, prefixPaths } from './fixtures.js';
import { importFiles, importSingleNote } from './support.js';

const importNote = (fields, otherFiles) =>
    importSingleNote({ 'a.json': buildKeepNote(fields), ...otherFiles });

const TAKEOUT = {
    'Takeout/archive_browser.html': '<html></html>',
    ...prefixPaths('Takeout/Google Notizen', {
        'beach.jpg': buildImage('beach'),
        'Beach.json': buildKeepNote({ title: 'Beach', attachments: [{ filePath: 'beach.jpg' }] }),
        'Beach.html': '<html>Sand</html>',
        'Labels.txt': 'Urlaub\n',
    }),
};

const CONTAINERS = {
    zip: { 'takeout.zip': buildZip(TAKEOUT) },
    tgz: { 'takeout.tgz': gzipSync(await buildTar(TAKEOUT)) },
    directory: TAKEOUT,
    'zip without an extension': { download: buildZip(TAKEOUT) },
};

for (const [container, files] of Object.entries(CONTAINERS)) {
    test(`a Takeout ${container} with a localized directory name is imported`, async () => {
        const { paths, notes } = await importFiles(files);
        assert.deepEqual(paths, ['Beach']);
        assert.equal(notes[0].photo, 'image beach');
    });
}

test('HTML copies and the label list are not reported as skipped', async () => {
    assert.deepEqual((await importFiles(CONTAINERS.zip)).report.skippedPaths, []);
});

test('times are converted from microseconds', async () => {
    const { createdAt, editedAt } = await importNote({ createdTimestampUsec: 1500000000000999 });
    assert.deepEqual([createdAt, editedAt], [1500000000000, 1600000000123]);
});

test('a missing creation time falls back to the edit time', async () => {
    assert.equal((await importNote({})).createdAt, 1600000000123);
});

test('an attachment named .jpeg is found when stored as .jpg', async () => {
    const note = await importNote({ attachments: [{ filePath: 'a.jpeg' }] }, { 'a.jpg': buildImage('a') });
    assert.equal(note.photo, 'image a');
});

test('a missing attachment is named in the note', async () => {
    const { body } = await importNote({ attachments: [{ filePath: 'a.png' }] });
    assert.equal(body, '[Not imported: a.png (missing from the export)]');
});

test('a link annotation is appended to the body', async () => {
    const annotations = [{ title: 'Tides', url: 'https://example.com/tides' }];
    const { body } = await importNote({ textContent: 'Sand', annotations });
    assert.equal(body, 'Sand\n\nTides (https://example.com/tides)');
});

test('a pinned note becomes a favorite', async () => {
    assert.equal((await importNote({ isPinned: true })).favorite, true);
});

test('an untitled checklist becomes a to-do list named Checklist', async () => {
    const { title, items } = await importNote({ listContent: [{ text: 'Milk', isChecked: true }] });
    assert.deepEqual({ title, items }, { title: 'Checklist', items: [['Milk', true]] });
});

test('an archived note goes to the Archive folder', async () => {
    assert.equal((await importNote({ title: 'Old', isArchived: true })).path, 'Archive/Old');
});

test('a trashed note goes to Recently deleted', async () => {
    const { paths, trash } = await importFiles({
        'a.json': buildKeepNote({ title: 'Old', isTrashed: true }),
    });
    assert.deepEqual(paths, []);
    assert.equal(trash[0].title, 'Old');
});
