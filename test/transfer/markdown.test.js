import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildImage, buildZip, FILE_MODIFIED_AT, prefixPaths } from './fixtures.js';
import { importFiles, importSingleNote } from './support.js';

const importMarkdown = (text) => importSingleNote({ 'File.md': text });

const NOTE = '---\ntitle: Crème\ncreated: 2020-01-02T03:04:05Z\n---\n\nBrûlée\nSucre';
const CLEAN_FILES = { 'Café/one.md': NOTE, 'Été.txt': 'Chaud' };

const mapFiles = (transform) =>
    Object.fromEntries(Object.entries(CLEAN_FILES).map(([path, text]) => transform(path, text)));

const encodeUtf16Le = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

const VARIANTS = {
    'CRLF line endings': mapFiles((path, text) => [path, `${text.replaceAll('\n', '\r\n')}\r\n`]),
    'a byte-order mark': mapFiles((path, text) => [path, `\ufeff${text}`]),
    'UTF-16 LE text': mapFiles((path, text) => [path, encodeUtf16Le(text)]),
    'UTF-16 BE text': mapFiles((path, text) => [path, encodeUtf16Le(text).swap16()]),
    'decomposed accents': mapFiles((path, text) => [path.normalize('NFD'), text.normalize('NFD')]),
    'upper-case extensions': { 'Café/one.MD': NOTE, 'Été.TXT': 'Chaud' },
    'backslash separators': mapFiles((path, text) => [path.replace('/', '\\'), text]),
    'wrapping directories': prefixPaths('Export/My notes', CLEAN_FILES),
    'hidden files': {
        ...CLEAN_FILES,
        '.obsidian/help.md': 'x',
        '.DS_Store': '\0',
        '__MACOSX/._one.md': '\0',
    },
};

for (const [variant, files] of Object.entries(VARIANTS)) {
    test(`a zip with ${variant} imports like a clean one`, async () => {
        const expected = await importFiles({ 'a.zip': buildZip(CLEAN_FILES) });
        const actual = await importFiles({ 'a.zip': buildZip(files) });
        assert.deepEqual(actual.paths, ['Café', 'Café/Crème', 'Été']);
        assert.deepEqual(actual.notes, expected.notes);
        assert.deepEqual([actual.report.skippedPaths, actual.report.errors], [[], []]);
    });
}

test('a picked directory becomes a folder, without its hidden directories', async () => {
    const { paths } = await importFiles({ 'Diary/Monday.md': 'x', 'Diary/.trash/Old.md': 'x' });
    assert.deepEqual(paths, ['Diary', 'Diary/Monday']);
});

test('a picked directory that holds only one subdirectory keeps both names', async () => {
    const { paths } = await importFiles({ 'Diary/2026/Monday.md': 'x' });
    assert.deepEqual(paths, ['Diary', 'Diary/2026', 'Diary/2026/Monday']);
});

test('a long UTF-16 file keeps every surrogate pair', async () => {
    const expected = '京😀'.repeat(10_000);
    assert.equal((await importMarkdown(encodeUtf16Le(expected))).body, expected);
});

test('an empty file becomes an empty note', async () => {
    const { title, body } = await importMarkdown('');
    assert.deepEqual({ title, body }, { title: 'File', body: '' });
});

test('a note without dates takes the modification time of its file', async () => {
    assert.equal((await importMarkdown('Text')).editedAt, FILE_MODIFIED_AT);
});

test('a title that YAML could parse as another type stays a string', async () => {
    for (const title of ['001', '1e3', '2020-01-01', 'no', 'null']) {
        assert.equal((await importMarkdown(`---\ntitle: ${title}\n---\nText`)).title, title);
    }
});

test('a pinned note becomes a favorite', async () => {
    assert.equal((await importMarkdown('---\npinned: true\n---\nText')).favorite, true);
});

test('unmapped front matter stays in the body', async () => {
    const { body } = await importMarkdown(
        '---\nTitle: A\nrating: 7\nplaces:\n  - Kyoto\ntags: [x, y]\n---\nText',
    );
    assert.equal(body, 'rating: 7\nplaces:\n  - Kyoto\n\nText\n\nTags: x, y');
});

test('invalid front matter stays in the body', async () => {
    for (const text of [
        '---\ntags:\n\t- a\n- b\n---\n\nText',
        '---\nBetween two rules\n---\nText',
        '---\ntitle: Unclosed',
    ]) {
        assert.equal((await importMarkdown(text)).body, text);
    }
});

test('an ambiguous date stays in the body with a warning', async () => {
    const { notes, report } = await importFiles({ 'A.md': '---\nupdated: 02/01/2024\n---\nText' });
    assert.equal(notes[0].body, 'updated: 02/01/2024\n\nText');
    assert.match(report.details[0].warnings[0], /unclear/);
});

test('a linked image becomes the photo, in each link syntax', async () => {
    for (const link of [
        '![x](../Files/my%20cat.png "Cat")',
        '![](<../Files/my cat.png>)',
        '![[my cat.png|200]]',
        '<img src="Files/my cat.png">',
    ]) {
        const files = { 'Vault/Notes/A.md': link, 'Vault/Files/my cat.png': buildImage('cat') };
        assert.equal((await importSingleNote(files)).photo, 'image cat', link);
    }
});

test('files that no note links to are reported as skipped', async () => {
    const files = {
        'A.md': '[terms](t.pdf)',
        't.pdf': 'pdf',
        'budget.xlsx': 'sheet',
        'data.json': '{"a": 1}',
    };
    const { report } = await importFiles(prefixPaths('Vault', files));
    assert.deepEqual(report.skippedPaths, ['budget.xlsx', 'data.json']);
});

test('a file of only checkboxes becomes a to-do list', async () => {
    const { items } = await importMarkdown('- [x] Milk\n\n* [ ] Eggs\n- [ ] \n');
    assert.deepEqual(items.flat(), ['Milk', true, 'Eggs', false]);
});

test('a zip in a subdirectory is treated as an attachment', async () => {
    const files = { 'A.md': '[code](Files/code.zip)', 'Files/code.zip': buildZip({ 'README.md': 'x' }) };
    const { paths } = await importFiles(prefixPaths('Vault', files));
    assert.deepEqual(paths, ['Vault', 'Vault/A']);
});

test('a note that contains JSON resembling an export stays text', async () => {
    for (const text of ['{"textContent": "a", "id": 1}', '{"items": [{"content_type": "image/png"}]}']) {
        assert.equal((await importMarkdown(text)).body, text);
    }
});

test('a UTF-8 name is decoded when the zip entry lacks the UTF-8 flag', async () => {
    const zip = buildZip({ 'Été 東京.md': 'Text' });
    const centralFlagsOffset = zip.indexOf('PK\x01\x02') + 8;
    zip.writeUInt16LE(0, centralFlagsOffset);
    assert.equal((await importSingleNote({ 'a.zip': zip })).title, 'Été 東京');
});
