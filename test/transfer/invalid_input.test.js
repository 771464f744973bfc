import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { previewImport } from '../../transfer/import/preview.js';
import { Refusal } from '../../vault/refusal.js';
import {
    buildEnex,
    buildEnexNote,
    buildEnexResource,
    buildImage,
    buildJoplinFile,
    buildKeepNote,
    buildSimplenoteJson,
    buildStandardNotesItem,
    buildStandardNotesJson,
    buildTar,
    buildZip,
    STANDARD_NOTES_FILE_NAME,
} from './fixtures.js';
import { importFiles, openDevice, PROPERTY_SEED } from './support.js';

const CENTRAL_HEADER = { signature: 'PK\x01\x02', flagsOffset: 8, sizeOffset: 24 };

function buildZipWithField(offset, byteLength, value) {
    const zip = buildZip({ 'a.md': 'Some text '.repeat(50) });
    zip.writeUIntLE(value, zip.indexOf(CENTRAL_HEADER.signature) + offset, byteLength);
    return zip;
}

const VALID_EXPORTS = {
    'a.enex': buildEnex(
        buildEnexNote('A', '<ul><li><a href="x">b</a></li></ul>', {
            children: [buildEnexResource('a.png', 'image/png', buildImage('a'))],
        }),
        buildEnexNote('B', 'c'),
    ),
    'keep.zip': buildZip({
        'Keep/a.json': buildKeepNote({ attachments: [{ filePath: 'a.png' }] }),
        'Keep/a.png': buildImage('a'),
    }),
    'keep.tgz': gzipSync(await buildTar({ 'a.json': buildKeepNote({ listContent: [{ text: 'a' }] }) })),
    'a.jex': await buildTar({
        ...buildJoplinFile(1, 'note', 'Title\n\nBody'),
        ...buildJoplinFile(2, 'folder', 'Folder'),
    }),
    'notes.json': buildSimplenoteJson([{ content: 'A\r\nb', tags: ['c'] }]),
    [STANDARD_NOTES_FILE_NAME]: buildStandardNotesJson(
        buildStandardNotesItem('Note', 'a', { title: 'A', text: '<p>b</p>' }),
    ),
};
const VALID_MARKDOWN =
    '---\ntitle: &a A\ntags: [*a, "c"]\ncreated: 2020-01-01\nfoldaway: list 1\n---\n- [x] ![](a.png)';

function testRejection(description, files, message) {
    test(`rejects ${description} and names the cause`, () =>
        assert.rejects(importFiles(files), { name: 'Refusal', message }));
}

testRejection('an unknown file', { 'report.pdf': '%PDF-1.7' }, /“report\.pdf” holds no notes in a format/);
testRejection('a zip with no notes', { 'a.docx': buildZip({ 'word/document.xml': '<w/>' }) }, /no notes/);
testRejection('an empty file', { 'a.enex': '' }, /is empty/);
testRejection('an ENEX file with no notes', { 'a.enex': buildEnex() }, /no notes in it/);
testRejection('text named as an ENEX file', { 'a.enex': 'Hello there' }, /not an Evernote export/);
testRejection('Latin-1 text', { 'a.txt': Buffer.from('café', 'latin1') }, /“a\.txt”\. It is not UTF-8/);
testRejection('truncated UTF-16 text', { 'a.txt': Buffer.from('fffe610062', 'hex') }, /cut off/);
testRejection('UTF-16 text with a lone surrogate', { 'a.txt': Buffer.from('fffe3dd8', 'hex') }, /not UTF-8/);
testRejection('UTF-32 text', { 'a.txt': Buffer.from('fffe000061000000', 'hex') }, /not UTF-8/);
testRejection('UTF-16 text without a BOM', { 'a.md': Buffer.from('cafe', 'utf16le') }, /not UTF-8/);
testRejection(
    'a UTF-16 ENEX file',
    { 'a.enex': Buffer.from(`\ufeff${buildEnex()}`, 'utf16le') },
    /not UTF-8/,
);
testRejection(
    'an encrypted zip',
    { 'a.zip': buildZipWithField(CENTRAL_HEADER.flagsOffset, 2, 1) },
    /encrypted with a password/,
);
testRejection(
    'an encrypted Standard Notes backup',
    { 'a.txt': buildStandardNotesJson(buildStandardNotesItem('Note', 'a', '004:ab')) },
    /decrypted backup/,
);
testRejection(
    'encrypted Joplin notes',
    buildJoplinFile(1, 'note', null, { encryption_applied: 1 }),
    /encrypted/,
);
testRejection(
    'a zip that expands past the limit',
    { 'a.zip': buildZipWithField(CENTRAL_HEADER.sizeOffset, 4, 2 ** 31 + 1) },
    /limit of 2 GB/,
);
testRejection(
    'a zip that expands past its declared size',
    { 'a.zip': buildZipWithField(CENTRAL_HEADER.sizeOffset, 4, 9) },
    /damaged/,
);
for (const [name, content] of Object.entries(VALID_EXPORTS)) {
    const truncated = Buffer.from(content).subarray(0, content.length * 0.45);
    testRejection(`a truncated ${name}`, { [name]: truncated }, /cut off/);
}

test('a file over the size limit is rejected after reading only its signature', async () => {
    let bytesRead = 0;
    async function read(offset, length) {
        bytesRead += length;
        return Buffer.alloc(length, '<en-export>');
    }
    const { parts } = await openDevice();
    await assert.rejects(previewImport(parts, [{ path: 'a.enex', size: 3e9, read }]), /limit of 2 GB/);
    assert.equal(bytesRead, 1024);
});

test('a zip entry with a wrong checksum is reported and not imported', async () => {
    const zip = buildZip({ 'a.md': 'Pay 100', 'b.md': 'Intact' }, { level: 0 });
    zip.write('9', zip.indexOf('100'));
    const { paths, report } = await importFiles({ 'a.zip': zip });
    assert.deepEqual(paths, ['b']);
    assert.equal(report.errors[0].name, 'a.md');
});

async function assertRejectedOrFullyReported(files) {
    let report;
    try {
        ({ report } = await importFiles(files));
    } catch (error) {
        assert.ok(error instanceof Refusal && /^Can't import|no notes/.test(error.message), error);
        return;
    }
    const { notes, lists, duplicates, oversized } = report.counts;
    assert.equal(notes + lists + duplicates + oversized, report.total);
}

function applyMutation(bytes, { offset, deleteCount, inserted, preservesLength }) {
    const start = offset % bytes.length;
    const end = start + (preservesLength ? inserted.length : deleteCount);
    return Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(end)]);
}

test('corrupt bytes never hang or crash a reader', async () => {
    const arbitraryMutation = fc.record({
        offset: fc.nat(),
        deleteCount: fc.nat(40),
        inserted: fc.uint8Array({ maxLength: 6 }),
        preservesLength: fc.boolean(),
    });
    const property = fc.asyncProperty(
        fc.constantFrom(...Object.entries({ ...VALID_EXPORTS, 'a.md': VALID_MARKDOWN })),
        fc.array(arbitraryMutation, { minLength: 1, maxLength: 3 }),
        ([name, content], mutations) =>
            assertRejectedOrFullyReported({ [name]: mutations.reduce(applyMutation, Buffer.from(content)) }),
    );
    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 250, unbiased: true });
});

test('JSON values of the wrong type never crash a reader', async () => {
    const generateObject = (...keys) =>
        fc.record(Object.fromEntries(keys.map((key) => [key, fc.jsonValue({ maxDepth: 2 })])));
    const keepKeys = ['title', 'textContent', 'listContent', 'labels', 'attachments', 'annotations'];
    const arbitraryJson = fc.oneof(
        generateObject(...keepKeys, 'createdTimestampUsec').map(buildKeepNote),
        generateObject('content', 'tags', 'creationDate').map((note) => buildSimplenoteJson([note, null])),
        generateObject('title', 'text', 'references', 'appData').map((content) =>
            buildStandardNotesJson(
                buildStandardNotesItem('Note', 'a', content),
                buildStandardNotesItem('Tag', 'b', content),
                7,
            ),
        ),
    );
    const property = fc.asyncProperty(arbitraryJson, (json) =>
        assertRejectedOrFullyReported({ 'a.json': json }),
    );
    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 80 });
});
