// Metro injects this polyfill on phones. zip.js extends TransformStream on load, so it must come first.
import 'expo/virtual/streams.js';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { gzipSync } from 'fflate';
import { Platform } from 'react-native';
import { createFiles } from '../../device/phone/files.js';
import { exportMarkdown } from '../../transfer/export/export_markdown.js';
import { previewImport } from '../../transfer/import/preview.js';
import {
    buildEnex,
    buildEnexNote,
    buildEnexResource,
    buildImage,
    buildTar,
    buildZip,
} from '../transfer/fixtures.js';
import { importFiles, openDevice } from '../transfer/support.js';

// Runs transfer/ as Babel compiles it for Hermes, with Expo's TextDecoder and web streams.

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// This loads the real module. It is exported only under the `import` condition, which Metro has and Jest lacks.
jest.mock(
    '@zip.js/zip.js/lib/zip-core-reader.js',
    () => jest.requireActual('../../node_modules/@zip.js/zip.js/lib/zip-core-reader.js'),
    { virtual: true },
);

const files = createFiles();
const directory = new Directory(Paths.document, 'Notes');

const EXPORT_FILES = {
    'Trips.enex': buildEnex(
        buildEnexNote('Café', '<div>東京 &amp; 😀</div>', {
            children: [buildEnexResource('a.png', 'image/png', buildImage('a'))],
        }),
    ),
    // Larger than the tar decoder's buffer, so that it applies backpressure.
    'padding.bin': Buffer.alloc(3_000_000),
    'Été.md': '\ufeff---\ntitle: 001\n---\nChaud',
};

const ARCHIVE_BUILDERS = {
    'a.zip': async () => buildZip(EXPORT_FILES),
    'a.tar': () => buildTar(EXPORT_FILES),
    'a.tgz': async () => gzipSync(await buildTar(EXPORT_FILES)),
};

function writeFile(path, text) {
    const file = new File(directory, path);
    file.create({ intermediates: true });
    file.write(text);
    return file;
}

beforeEach(() => {
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
});

afterEach(() => directory.delete());

test.each(Object.keys(ARCHIVE_BUILDERS))('%s is imported', async (name) => {
    const { notes } = await importFiles({ [name]: await ARCHIVE_BUILDERS[name]() });
    expect(notes).toMatchObject([
        { path: '001', body: 'Chaud' },
        { path: 'Trips/Café', body: '東京 & 😀', photo: 'image a' },
    ]);
});

test('invalid UTF-8 is rejected', async () => {
    await expect(importFiles({ 'a.txt': Buffer.from('café', 'latin1') })).rejects.toThrow('not UTF-8');
});

test('an export written to a picked directory can be imported', async () => {
    const { parts, vault } = await openDevice();
    await vault.createNote(null, { title: 'Été', body: '東京' });
    const output = await files.createFile('Export.zip', 'application/zip');
    await exportMarkdown(parts, vault.withOwnLocks(), output.write);
    const { notes } = await importFiles({ 'Export.zip': await new File(directory, 'Export.zip').bytes() });
    expect(notes).toMatchObject([{ title: 'Été', body: '東京' }]);
});

test('createFile does not overwrite an existing file', async () => {
    writeFile('Export.zip', 'old');
    const output = await files.createFile('Export.zip', 'application/zip');
    expect(output.name).toBe('Export (2).zip');
});

test('discard deletes a partial file', async () => {
    const output = await files.createFile('Export.zip', 'application/zip');
    await output.discard();
    expect(directory.list()).toEqual([]);
});

test('a picked directory is read recursively', async () => {
    writeFile('A.md', 'one');
    writeFile('Work/B.md', 'two');
    const { parts } = await openDevice();
    const plan = await previewImport(parts, (await files.pickDirectory()).files);
    expect(plan.counts).toMatchObject({ notes: 2, folders: 2 });
});

test('cancelling the directory picker returns null', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
    expect(await files.pickDirectory()).toBeNull();
});

test("pickFiles deletes the picker's copy on iOS, and never the original on Android", async () => {
    const file = writeFile('A.md', 'one');
    getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri: file.uri, name: 'A.md', size: 3 }],
    });
    await files.pickFiles();
    expect(file.exists).toBe(Platform.OS === 'android');
});
