import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import {
    buildEnex,
    buildEnexNote,
    buildEnexResource,
    buildZip,
    toByteEntries,
} from '../transfer/fixtures.js';
import { enterPasscode, field, openItem, press, text } from './support/actions.js';
import { atEachSize, expect, test } from './support/fixtures.js';
import { openOtherDevice } from './support/other_device.js';

const PAGE_PATH = '/import-and-export';
const PASSCODE = '1234';
const PASSPHRASE = 'lantern river quartz';
const PNG_BYTES = await readFile('public/icons/192.png');

const TRIPS_EXPORT = {
    'Trips.enex': buildEnex(
        buildEnexNote('Packing', '<div><en-todo checked="true"/>Hat</div>'),
        buildEnexNote('Lisbon', '<div>Take tram 28</div>', {
            children: [
                buildEnexResource('tram.png', 'image/png', PNG_BYTES),
                buildEnexResource('ticket.pdf', 'application/pdf', '%PDF ticket'),
            ],
        }),
    ),
};

async function pickPaths(page, controlName, paths) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, controlName);
    await (await chooser).setFiles(paths);
}

function pickFiles(page, controlName, files) {
    const mimeType = 'application/octet-stream';
    const payloads = toByteEntries(files).map(([name, buffer]) => ({ name, mimeType, buffer }));
    return pickPaths(page, controlName, payloads);
}

async function importTrips(page) {
    await pickFiles(page, 'Import files', TRIPS_EXPORT);
    await press(page, 'Continue');
    await expect(text(page, 'Imported')).toBeVisible();
}

async function readDownload(page, startDownload) {
    const download = page.waitForEvent('download');
    await startDownload();
    return readFile(await (await download).path());
}

const getCountRows = (page) => page.getByRole('listitem').filter({ visible: true });

// Opens the page on a library with the note "Recipes" and the locked folder "Private" containing "Diary".
async function openWithLockedFolder({ openDevice, services }) {
    const { vault, account, setPasscode, sync } = await openOtherDevice(services);
    await setPasscode(PASSCODE);
    await vault.createNote(null, { title: 'Recipes', body: 'Leek soup' });
    const folderId = await vault.createFolder(null, 'Private');
    await vault.createNote(folderId, { title: 'Diary', body: 'Zebra day' });
    await vault.lock(folderId);
    await sync();
    const page = await openDevice({ account });
    await expect(text(page, 'Recipes')).toBeVisible();
    await press(page, 'Settings', 'Import and export');
    return page;
}

atEachSize(() => {
    test('an Evernote export is previewed, imported and opened', async ({ device: page }) => {
        await press(page, 'Settings', 'Import and export');
        await pickFiles(page, 'Import files', TRIPS_EXPORT);
        await expect(text(page, 'From Evernote')).toBeVisible();
        const expectedRows = ['Notes1', 'To-do lists1', 'Folders1', 'Photos1', "Attachments that won't fit1"];
        await expect(getCountRows(page)).toContainText(expectedRows);

        await press(page, 'Continue', 'Done');
        await openItem(page, 'Trips');
        await openItem(page, 'Lisbon');
        const expectedBody = 'Take tram 28\n\n[Not imported: ticket.pdf (not a photo)]';
        await expect(field(page, 'Note text')).toHaveValue(expectedBody);
        await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', 192);
    });
});

test('Undo removes the imported notes', async ({ openDevice }) => {
    const page = await openDevice({ path: PAGE_PATH });
    await importTrips(page);
    await press(page, 'Undo');
    await expect(text(page, 'Import undone.')).toBeVisible();
    await press(page, 'Back', 'Library');
    await expect(text(page, 'No notes yet — tap + to write your first')).toBeVisible();
});

test('omitted attachments are saved as a zip', async ({ openDevice }) => {
    const page = await openDevice({ path: PAGE_PATH });
    await importTrips(page);
    const files = unzipSync(await readDownload(page, () => press(page, 'Save these files as a zip')));
    expect(Buffer.from(files['Lisbon/ticket.pdf']).toString()).toBe('%PDF ticket');
});

test('Cancel during an import removes the notes already stored', async ({ openDevice }) => {
    const page = await openDevice({ path: PAGE_PATH });
    // Blocks image decoding, which pauses the import after its first stored batch.
    await page.evaluate(() => {
        const decodeImage = window.createImageBitmap;
        const resumed = new Promise((resolve) => (window.resumeDecoding = resolve));
        window.createImageBitmap = (...args) => {
            window.isDecodingBlocked = true;
            return resumed.then(() => decodeImage(...args));
        };
    });
    const textNotes = Array.from({ length: 210 }, (_, index) => buildEnexNote(`Note ${index}`, 'Text'));
    await pickFiles(page, 'Import files', { 'Inbox.enex': buildEnex(...textNotes), ...TRIPS_EXPORT });
    await press(page, 'Continue');
    await page.waitForFunction(() => window.isDecodingBlocked);
    await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();

    await press(page, 'Cancel');
    await page.evaluate(() => window.resumeDecoding());
    await expect(text(page, 'Import cancelled. Nothing was added.')).toBeVisible();
    await press(page, 'Back', 'Library');
    await expect(text(page, 'No notes yet — tap + to write your first')).toBeVisible();
});

test('a directory is imported as a folder tree', async ({ openDevice }, testInfo) => {
    await mkdir(testInfo.outputPath('Journal/2026'), { recursive: true });
    await writeFile(testInfo.outputPath('Journal/Index.md'), 'Contents');
    await writeFile(testInfo.outputPath('Journal/2026/Monday.md'), 'Rain');
    const page = await openDevice({ path: PAGE_PATH });
    await pickPaths(page, 'Import a folder', testInfo.outputPath('Journal'));
    await press(page, 'Continue', 'Done');
    for (const title of ['Journal', '2026', 'Monday']) await openItem(page, title);
    await expect(field(page, 'Note text')).toHaveValue('Rain');
});

test('a truncated file shows the cause', async ({ openDevice }) => {
    const page = await openDevice({ path: PAGE_PATH });
    await pickFiles(page, 'Import files', { 'Trips.enex': TRIPS_EXPORT['Trips.enex'].slice(0, 300) });
    await expect(page.getByRole('alert')).toContainText("Can't import “Trips.enex”. It is cut off");
});

test('a locked folder is a destination after the passcode', async ({ openDevice, services }) => {
    const page = await openWithLockedFolder({ openDevice, services });
    await pickFiles(page, 'Import files', { 'Notes.zip': buildZip({ 'Bank.txt': 'PIN 4321' }) });
    await press(page, 'Import into');
    await openItem(page, 'Private');
    await enterPasscode(page, PASSCODE);
    await expect(text(page, 'No folders in here')).toBeVisible();
    await press(page, 'Choose', 'Continue', 'Done');
    await expect(text(page, 'Diary')).toBeVisible();
    await expect(text(page, 'Bank')).toBeVisible();
});

test('the Markdown export excludes and counts locked items', async ({ openDevice, services }) => {
    const page = await openWithLockedFolder({ openDevice, services });
    const zip = await readDownload(page, () => press(page, 'Export as Markdown', 'Leave out'));
    expect(Object.keys(unzipSync(zip))).toEqual(['Recipes.md', 'foldaway.json']);
    await expect(page.getByText('1 locked item was left out.')).toBeVisible();
});

test('the Markdown export includes locked items after the passcode', async ({ openDevice, services }) => {
    const page = await openWithLockedFolder({ openDevice, services });
    await press(page, 'Export as Markdown', 'Include');
    const files = unzipSync(await readDownload(page, () => enterPasscode(page, PASSCODE)));
    expect(Buffer.from(files['Private/Diary.md']).toString()).toContain('Zebra day');
});

test('a backup restores notes and locks on a fresh install with no server', async ({
    openDevice,
    services,
}) => {
    const source = await openWithLockedFolder({ openDevice, services });
    await press(source, 'Save encrypted backup');
    await field(source, 'Passphrase').fill(PASSPHRASE);
    await field(source, 'Repeat passphrase').fill(PASSPHRASE);
    await press(source, 'Save');
    const backup = await readDownload(source, () => enterPasscode(source, PASSCODE));

    const target = await openDevice({ cloud: 'none', path: PAGE_PATH });
    await pickFiles(target, 'Restore a backup', { 'Notes.foldaway': backup });
    await field(target, 'Passphrase').fill(PASSPHRASE);
    await press(target, 'Continue');
    await expect(target.getByText(/^Restored the backup from/)).toBeVisible();
    await press(target, 'Back', 'Library');
    await openItem(target, 'Private');
    await enterPasscode(target, PASSCODE);
    await openItem(target, 'Diary');
    await expect(field(target, 'Note text')).toHaveValue('Zebra day');
});
