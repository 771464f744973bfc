import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { saveOmittedFiles } from '../../transfer/import/omitted_files.js';
import {
    buildEnex,
    buildEnexMedia,
    buildEnexNote,
    buildEnexResource,
    buildImage,
    buildTar,
    buildZip,
} from './fixtures.js';
import { captureOutput, importFiles } from './support.js';

// Larger than one read of a picked file.
const PDF_BYTES = Buffer.alloc(1_200_000, 'a long document ');

const buildImageResource = (name) => buildEnexResource(`${name}.png`, 'image/png', buildImage(name));
const buildFiles = (html, ...children) => ({
    'Trips.enex': buildEnex(buildEnexNote('A', html, { children })),
});

async function unzipOmittedFiles(report) {
    const { bytes } = await captureOutput((write) => saveOmittedFiles(report, write));
    return unzipSync(bytes);
}

test('the first image in the body becomes the photo, whatever the resource order', async () => {
    const files = buildFiles(
        buildEnexMedia(buildImage('first')),
        buildImageResource('second'),
        buildImageResource('first'),
    );
    assert.equal((await importFiles(files)).notes[0].photo, 'image first');
});

test('an image in a data URL becomes the photo', async () => {
    const files = buildFiles(`<img src="data:image/png;base64,${buildImage('inline').toString('base64')}"/>`);
    assert.equal((await importFiles(files)).notes[0].photo, 'image inline');
});

test('an undecodable image is skipped in favor of the next one', async () => {
    const files = buildFiles(
        '',
        buildEnexResource('bad.png', 'image/png', 'invalid'),
        buildImageResource('good'),
    );
    const [{ photo, body }] = (await importFiles(files)).notes;
    assert.equal(photo, 'image good');
    assert.equal(body, "[Not imported: bad.png (a picture that this device can't read)]");
});

test('further images and other files are named in the note', async () => {
    const pdf = buildEnexResource('terms.pdf', 'application/pdf', 'pdf');
    const { notes } = await importFiles(
        buildFiles('', buildImageResource('a'), buildImageResource('b'), pdf),
    );
    const expected =
        '[Not imported: b.png (a note holds one photo)]\n[Not imported: terms.pdf (not a photo)]';
    assert.equal(notes[0].body, expected);
});

test('an encrypted block is replaced by its hint', async () => {
    const { notes } = await importFiles(buildFiles('<en-crypt hint="pet">U0VDUkVU</en-crypt>'));
    const expected =
        '[Encrypted text. Hint: pet]\n\n[Not imported: Encrypted text.txt (encrypted by Evernote)]';
    assert.equal(notes[0].body, expected);
});

test('the ciphertext of an encrypted block can be saved', async () => {
    const { report } = await importFiles(buildFiles('<en-crypt>U0VDUkVU</en-crypt>'));
    const saved = await unzipOmittedFiles(report);
    assert.equal(Buffer.from(saved['A/Encrypted text.txt']).toString(), 'U0VDUkVU');
});

test('the text of a note over the body limit can be saved', async () => {
    const text = 'x'.repeat(2_200_000);
    const { report } = await importFiles({ 'Huge.txt': text });
    assert.equal(report.counts.oversized, 1);
    assert.equal((await unzipOmittedFiles(report))['Huge/Huge.txt'].length, text.length);
});

const FILES_WITH_PDF = buildFiles(
    '',
    buildEnexResource('../terms.pdf', 'application/pdf', PDF_BYTES),
    buildImageResource('a'),
);
const CONTAINERS = {
    'plain file': FILES_WITH_PDF,
    zip: { 'all.zip': buildZip(FILES_WITH_PDF) },
    tar: { 'all.tar': await buildTar(FILES_WITH_PDF) },
};

for (const [container, files] of Object.entries(CONTAINERS)) {
    test(`an omitted file from a ${container} is saved intact under a safe path`, async () => {
        const saved = await unzipOmittedFiles((await importFiles(files)).report);
        assert.deepEqual(Object.keys(saved), ['A/terms.pdf']);
        assert.ok(PDF_BYTES.equals(saved['A/terms.pdf']));
    });
}

test('saving omitted files can be retried after a cancellation', async () => {
    const { report } = await importFiles(CONTAINERS.zip);
    const cancelled = saveOmittedFiles(report, async () => {}, { signal: AbortSignal.abort() });
    await assert.rejects(cancelled, { code: 'cancelled' });
    assert.ok(PDF_BYTES.equals((await unzipOmittedFiles(report))['A/terms.pdf']));
});
