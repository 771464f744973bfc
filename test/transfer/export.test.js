import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { parse } from 'yaml';
import { exportMarkdown } from '../../transfer/export/export_markdown.js';
import { previewImport } from '../../transfer/import/preview.js';
import { runImport } from '../../transfer/import/run_import.js';
import { setPasscode } from '../support/vaults.js';
import { arbitraryLibrary, buildLibrary, createUnlockedView } from './arbitrary_library.js';
import { buildImage } from './fixtures.js';
import {
    captureOutput,
    importFiles,
    openDevice,
    PROPERTY_SEED,
    snapshotLibrary,
    toPickedFiles,
} from './support.js';

const NOTE_STEM = 'Home/Travel/Lisbon May';

async function exportZip({ parts, vault }, view = vault.withOwnLocks()) {
    const result = await captureOutput((write) => exportMarkdown(parts, view, write));
    // Collected in the filter, because the returned object would hide duplicate paths.
    const paths = [];
    const files = unzipSync(result.bytes, { filter: ({ name }) => paths.push(name) });
    return { ...result, paths, readText: (path) => Buffer.from(files[path]).toString() };
}

async function exportSampleLibrary() {
    const device = await openDevice({ now: () => Date.UTC(2026, 0, 2) });
    const { vault } = device;
    const folderId = await vault.createFolder(await vault.createFolder(null, 'Home'), 'Travel');
    const noteId = await vault.createNote(folderId, { title: 'Lisbon: "May"', body: 'Trams\n' });
    await vault.setPhoto(noteId, { bytes: buildImage('tram'), width: 4, height: 3 });
    const [itemId] = await vault.addItems(await vault.createList(null, '001'), ['Hat', 'Map']);
    await vault.setDone([itemId], true);
    return { device, ...(await exportZip(device)) };
}

// Calls `check({source, view, bytes, paths})` with the export of each generated library.
function checkExports(numRuns, check) {
    const property = fc.asyncProperty(arbitraryLibrary, async (entries) => {
        const source = await buildLibrary(entries);
        const view = createUnlockedView(source.vault, source.proof);
        await check({ source, view, ...(await exportZip(source, view)) });
    });
    return fc.assert(property, { seed: PROPERTY_SEED, numRuns });
}

function assertPortablePaths(paths) {
    const trimmedPaths = paths.map((path) => path.replace(/\/$/, ''));
    for (const name of trimmedPaths.flatMap((path) => path.split('/'))) {
        assert.doesNotMatch(name, /[\0-\x1f<>:"\\|?*]|^[. ]|[. ]$|^$|^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i);
        assert.ok(Buffer.byteLength(name) <= 255);
    }
    assert.ok(paths.every((path) => path.length < 260));
    assert.equal(new Set(trimmedPaths.map((path) => path.normalize('NFD').toUpperCase())).size, paths.length);
}

test('the zip mirrors the folder tree, with each photo beside its note', async () => {
    const { paths } = await exportSampleLibrary();
    const expected = [
        '001.md',
        'Home/',
        'Home/Travel/',
        `${NOTE_STEM}.jpg`,
        `${NOTE_STEM}.md`,
        'foldaway.json',
    ];
    assert.deepEqual(paths.sort(), expected);
});

test('the front matter is YAML with title, created and updated', async () => {
    const { readText } = await exportSampleLibrary();
    const { title, created, updated } = parse(readText(`${NOTE_STEM}.md`).split('---\n')[1]);
    const date = '2026-01-02T00:00:00.000Z';
    assert.deepEqual({ title, created, updated }, { title: 'Lisbon: "May"', created: date, updated: date });
});

test('a to-do list is exported as a Markdown task list', async () => {
    const { readText } = await exportSampleLibrary();
    assert.match(readText('001.md'), /---\n\n- \[x\] Hat\n- \[ \] Map\n$/);
});

test('locked items are excluded and counted, even while unlocked on screen', async () => {
    const device = await openDevice();
    const { vault } = device;
    const proof = await setPasscode(vault);
    const folderId = await vault.createFolder(null, 'Zebra folder');
    const noteId = await vault.createNote(null, { title: 'Zebra' });
    await vault.createNote(folderId, { title: 'Inside', body: 'zebra' });
    await vault.lock(folderId);
    await vault.lock(noteId);
    vault.unlock([folderId, noteId], proof);

    const { paths, counts, readText } = await exportZip(device);
    assert.deepEqual(paths, ['foldaway.json']);
    assert.doesNotMatch(readText('foldaway.json'), /zebra/i);
    assert.equal(counts.locked, 2);
});

test('of two passcodes, only the entered one adds its notes to the export', async () => {
    const device = await openDevice();
    for (const passcodeId of ['first', 'second']) {
        await setPasscode(device.vault, passcodeId);
        await device.vault.lock(await device.vault.createNote(null, { title: passcodeId }), passcodeId);
    }
    const { paths } = await exportZip(device, createUnlockedView(device.vault, { passcodeIds: ['first'] }));
    assert.deepEqual(paths, ['first.md', 'foldaway.json']);
});

// Awaits `mutate({vault, folderId, noteId})` on Later/Target while the export reads Earlier/Trigger.
async function exportDuringMutation(mutate) {
    let time = Date.UTC(2026, 0);
    const device = await openDevice({ now: () => (time += 1000) });
    const { vault } = device;
    await setPasscode(vault);
    const triggerId = await vault.createNote(await vault.createFolder(null, 'Earlier'), { title: 'Trigger' });
    const folderId = await vault.createFolder(null, 'Later');
    const noteId = await vault.createNote(folderId, { title: 'Target' });
    const view = vault.withOwnLocks();
    async function readNote(id) {
        if (id === triggerId) await mutate({ vault, folderId, noteId });
        return view.readNote(id);
    }
    return exportZip(device, { ...view, readNote });
}

test('a note that moves during the export is still exported', async () => {
    const { paths } = await exportDuringMutation(({ vault, noteId }) => vault.move([noteId], null));
    assert.deepEqual(paths, ['Earlier/', 'Later/', 'Earlier/Trigger.md', 'Later/Target.md', 'foldaway.json']);
});

test('a note whose folder is locked during the export is excluded and counted', async () => {
    const { counts } = await exportDuringMutation(({ vault, folderId }) => vault.lock(folderId));
    assert.deepEqual({ notes: counts.notes, locked: counts.locked }, { notes: 1, locked: 1 });
});

test('relocking the app does not exclude notes from an export that has their passcode', async () => {
    const device = await openDevice();
    const { vault } = device;
    const proof = await setPasscode(vault);
    const noteId = await vault.createNote(null, { title: 'Diary' });
    await vault.lock(noteId);
    vault.unlock([noteId], proof);
    const view = createUnlockedView(vault, proof);
    await vault.relock();
    assert.deepEqual((await exportZip(device, view)).paths, ['Diary.md', 'foldaway.json']);
});

test('export then import preserves any library', () =>
    checkExports(30, async ({ view, bytes }) => {
        const device = await openDevice();
        const proof = await setPasscode(device.vault);
        await importFiles({ 'export.zip': bytes }, { device });
        const actual = await snapshotLibrary(createUnlockedView(device.vault, proof));
        assert.deepEqual(actual, await snapshotLibrary(view));
    }));

test('exported paths are unique and valid on Windows, macOS and Linux', () =>
    checkExports(20, ({ paths }) => assertPortablePaths(paths)));

test('importing an export into its source library adds nothing', async () => {
    const { device, bytes } = await exportSampleLibrary();
    const { report } = await importFiles({ 'export.zip': bytes }, { device });
    assert.equal(report.editedAtById.size, 0);
});

test('a tree deeper than the path limit round-trips through portable paths', async () => {
    const source = await openDevice();
    const ids = Array.from({ length: 300 }, source.vault.newId);
    const titles = ids.map((id, index) => `Level ${index}`);
    await source.vault.importBatch(
        ids.map((id, index) => ({ id, type: 'folder', parentId: ids[index - 1], title: titles[index] })),
    );
    await source.vault.createNote(ids.at(-1), { title: 'Leaf' });
    const { bytes, paths } = await exportZip(source);
    assertPortablePaths(paths);

    const { parts, vault } = await openDevice();
    await runImport(parts, vault, await previewImport(parts, toPickedFiles({ 'export.zip': bytes })));
    const noteId = vault.newest().find((id) => vault.entry(id).type === 'note');
    const actualTitles = vault.path(noteId).map(({ title }) => title);
    assert.deepEqual(actualTitles, titles);
});
