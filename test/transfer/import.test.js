import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewImport } from '../../transfer/import/preview.js';
import { runImport } from '../../transfer/import/run_import.js';
import { undoImport } from '../../transfer/import/undo_import.js';
import { openDraft, setPasscode } from '../support/vaults.js';
import { buildEnex, buildEnexNote, buildEnexResource, buildImage, buildKeepNote } from './fixtures.js';
import { importFiles, openDevice, snapshotLibrary, toPickedFiles } from './support.js';

const REPEATED_NOTE = buildEnexNote('Same', 'Text');
const RESOURCES = [
    buildEnexResource('a.png', 'image/png', buildImage('a')),
    buildEnexResource('b.pdf', 'application/pdf', 'b'),
];
const FILES = {
    'Trips.enex': buildEnex(
        REPEATED_NOTE,
        REPEATED_NOTE,
        buildEnexNote('Pack', '<en-todo/>Hat'),
        buildEnexNote('Map', '', { children: RESOURCES }),
    ),
    'Trashed.json': buildKeepNote({ title: 'Trashed', isTrashed: true }),
};
// More notes than one batch of 200 records.
const LARGE_DIRECTORY = Object.fromEntries(
    Array.from({ length: 220 }, (_, index) => [`All/${index}.md`, 'Text']),
);

const listPaths = async (vault) => (await snapshotLibrary(vault)).map(({ path }) => path);
const findId = (vault, title) => vault.newest().find((id) => vault.entry(id).title === title);

// Imports LARGE_DIRECTORY, and calls `interrupt` after the first batch is stored.
async function importWithInterruption({ parts, vault }, interrupt, signal) {
    const plan = await previewImport(parts, toPickedFiles(LARGE_DIRECTORY));
    const onProgress = ({ completed }) => completed === 210 && interrupt();
    return runImport(parts, vault, plan, { signal, onProgress });
}

function importAndCancel(device) {
    const controller = new AbortController();
    return importWithInterruption(device, () => controller.abort(), controller.signal);
}

test('the preview counts match the report', async () => {
    const { plan, report } = await importFiles(FILES);
    const expected = { notes: 4, lists: 1, folders: 1, photos: 1, trashed: 1 };
    assert.deepEqual(plan.counts, { ...expected, locked: 0, omittedFiles: 1 });
    assert.deepEqual(report.counts, { ...expected, duplicates: 0, oversized: 0 });
});

test('identical notes in one export are all imported', async () => {
    const { paths } = await importFiles({ 'Trips.enex': buildEnex(REPEATED_NOTE, REPEATED_NOTE) });
    assert.deepEqual(paths, ['Trips', 'Trips/Same', 'Trips/Same']);
});

test('a repeated import adds nothing', async () => {
    const { device } = await importFiles(FILES);
    const { report } = await importFiles(FILES, { device });
    assert.equal(report.editedAtById.size, 0);
    assert.equal(report.counts.duplicates, 5);
});

test('a repeated import adds nothing under another file name and destination', async () => {
    const { device, vault } = await importFiles(FILES);
    const folderId = await vault.createFolder(null, 'Other');
    const expectedCount = vault.records.count();
    await importFiles({ 'Trips (1).enex': FILES['Trips.enex'] }, { device, folderId });
    assert.equal(vault.records.count(), expectedCount);
});

test('a later export adds its new notes to the folder of the same name', async () => {
    const { device } = await importFiles({ 'Trips.enex': buildEnex(REPEATED_NOTE) });
    const laterExport = { 'TRIPS.enex': buildEnex(REPEATED_NOTE, buildEnexNote('New', '')) };
    const { paths } = await importFiles(laterExport, { device });
    assert.deepEqual(paths, ['Trips', 'Trips/New', 'Trips/Same']);
});

test('two vaults derive different ids for the same note', async () => {
    const first = await importFiles({ 'PIN.txt': '1234' });
    const second = await importFiles({ 'PIN.txt': '1234' });
    assert.notEqual(findId(first.vault, 'PIN'), findId(second.vault, 'PIN'));
});

test('notes imported into a locked folder are locked', async () => {
    const device = await openDevice();
    const { vault } = device;
    await setPasscode(vault);
    const folderId = await vault.createFolder(null, 'Private');
    await vault.lock(folderId);
    const { report } = await importFiles({ 'Secret.txt': 'zebra' }, { device, folderId });
    const [noteId] = report.editedAtById.keys();
    assert.equal(vault.entry(noteId).isLocked, true);
});

test("of two passcodes, an imported locked note takes this device's", async () => {
    const device = await openDevice();
    await setPasscode(device.vault, 'another device');
    const proof = await setPasscode(device.vault, 'this device');
    const files = { 'Diary.md': '---\nlocked: true\nfoldaway: note 1\n---\n\nText' };
    const { vault } = await importFiles(files, { device });
    const [noteId] = vault.lockedWithin(null);
    vault.unlock([noteId], proof);
    assert.equal((await vault.readNote(noteId)).body, 'Text');
});

test('importing a purged locked folder again does not unlock its deleted notes', async () => {
    const files = { 'Diary/Monday.md': 'Text' };
    const { device, vault } = await importFiles(files);
    const proof = await setPasscode(vault);
    const folderId = findId(vault, 'Diary');
    const noteId = await vault.createNote(folderId, { body: 'secret' });
    await vault.remove([noteId]);
    await vault.lock(folderId);
    vault.unlock([folderId], proof);
    await vault.remove([folderId]);
    await vault.deleteForever([folderId]);
    await vault.relock();

    await importFiles(files, { device });
    await assert.rejects(vault.readNote(noteId), { code: 'locked' });
});

test('undo removes everything that was added', async () => {
    const { vault, report } = await importFiles(FILES);
    await undoImport(vault, report);
    assert.deepEqual([vault.newest(), vault.recentlyDeleted()], [[], []]);
});

test('a file can be imported again after undo', async () => {
    const first = await importFiles(FILES);
    await undoImport(first.vault, first.report);
    const second = await importFiles(FILES, { device: first.device });
    assert.deepEqual([second.notes, second.trash], [first.notes, first.trash]);
});

test('undo retains a list that was edited', async () => {
    const { vault, report } = await importFiles(FILES);
    await vault.addItems(findId(vault, 'Pack'), ['Boots']);
    assert.deepEqual(await undoImport(vault, report), { editedCount: 1 });
    assert.deepEqual(await listPaths(vault), ['Trips', 'Trips/Pack']);
});

test('undo retains an edited list whose imported date is in the future', async () => {
    const { vault, report } = await importFiles({ 'Pack.md': '---\ndate: 2999-01-01\n---\n- [ ] Hat' });
    await vault.addItems(findId(vault, 'Pack'), ['Boots']);
    await undoImport(vault, report);
    assert.deepEqual(await listPaths(vault), ['Pack']);
});

test('undo retains a note with an unsaved edit', async () => {
    const { vault, report } = await importFiles(FILES);
    const draft = await openDraft(vault, findId(vault, 'Map'));
    draft.edit({ body: 'Unsaved' });
    await undoImport(vault, report);
    await draft.close();
    assert.deepEqual(await listPaths(vault), ['Trips', 'Trips/Map']);
});

test('undo retains an imported folder that contains a new note', async () => {
    const { vault, report } = await importFiles(FILES);
    await vault.createNote(findId(vault, 'Trips'), { title: 'New' });
    await undoImport(vault, report);
    assert.deepEqual(await listPaths(vault), ['Trips', 'Trips/New']);
});

test('a cancelled import reports the records that it stored', async () => {
    const device = await openDevice();
    const report = await importAndCancel(device);
    assert.equal(report.stopReason.code, 'cancelled');
    assert.equal(report.editedAtById.size, 200);
    assert.equal(device.vault.newest().length, 200);
});

test('importing again completes a cancelled import', async () => {
    const device = await openDevice();
    await importAndCancel(device);
    const { notes } = await importFiles(LARGE_DIRECTORY, { device });
    assert.equal(notes.length, 220);
});

test('a storage failure stops the import and reports the records that it stored', async () => {
    const device = await openDevice();
    const report = await importWithInterruption(device, () => {
        device.parts.storage.setMany = () => Promise.reject(new Error('Quota exceeded'));
    });
    assert.ok(report.stopReason);
    assert.equal(report.editedAtById.size, 200);
    assert.equal(device.vault.newest().length, 200);
});

test('an undated note with the same text and a different image is not a duplicate', async () => {
    const buildFiles = (imageContent) => ({
        'Scan.md': '![](scan.png)',
        'scan.png': buildImage(imageContent),
    });
    const { device } = await importFiles(buildFiles('first page'));
    const { report } = await importFiles(buildFiles('another page'), { device });
    assert.equal(report.counts.photos, 1);
});
