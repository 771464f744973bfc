import { Refusal } from '../../vault/refusal.js';
import { computeSha256 } from '../digest.js';
import { createScheduler } from '../scheduler.js';
import { createNameAllocator } from './file_names.js';
import {
    createManifestEntry,
    formatList,
    formatManifest,
    formatNote,
    MANIFEST_NAME,
} from './markdown_format.js';
import { createZipWriter } from './zip_writer.js';

// Windows cannot extract a path longer than 260 characters, but folders nest without limit. A directory that
// would exceed the limit moves to OVERFLOW_DIRECTORY, and the manifest records its real parent.
const MAX_DIRECTORY_PATH_LENGTH = 200;
const MAX_FILE_PATH_LENGTH = 235;
const MIN_NAME_LENGTH = 16;
const OVERFLOW_DIRECTORY = 'Deeper folders';

// Returns the child ids of every readable folder, by folder id. Listing a folder only when its turn comes would
// miss an entry that moves during the export.
function snapshotTree(library) {
    const childIdsByFolder = new Map();
    const folderIds = [null];
    for (const folderId of folderIds) {
        // Oldest first, so that a duplicate title keeps its numeric suffix from one export to the next.
        const childIds = [...library.children(folderId, 'created')].reverse();
        childIdsByFolder.set(folderId, childIds);
        for (const subfolderId of library.subfolders(folderId)) folderIds.push(subfolderId);
    }
    return childIdsByFolder;
}

// Writes a zip of Markdown files through `write(bytes)`. `library` comes from vault.withOwnLocks(): entries that
// are locked in it are skipped and counted.
export async function exportMarkdown(parts, library, write, { signal, onProgress } = {}) {
    const zip = createZipWriter(write, createScheduler(signal).checkpoint);
    const counts = { notes: 0, lists: 0, folders: 0, photos: 0, locked: 0 };
    const corruptTitles = [];
    const manifestEntries = [];
    const allocateOverflowName = createNameAllocator();
    const folderQueue = [{ folderId: null, directory: '' }];
    let pendingPhotoCount = 0;

    const addText = (path, text, modifiedAt) => zip.addCompressed(path, parts.codec.toUtf8(text), modifiedAt);

    // Returns null, and records the title, if the vault cannot decrypt the entry.
    async function tryRead(entry, read) {
        try {
            return await read(entry.id);
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            corruptTitles.push(entry.title);
            return null;
        }
    }

    async function addFolder(entry, parentDirectory, allocateName) {
        const maxLength = MAX_DIRECTORY_PATH_LENGTH - parentDirectory.length;
        const directory =
            maxLength < Math.min(entry.title.length, MIN_NAME_LENGTH)
                ? `${OVERFLOW_DIRECTORY}/${allocateOverflowName(entry.title)}/`
                : `${parentDirectory}${allocateName(entry.title, { maxLength })}/`;
        await zip.addDirectory(directory, entry.editedAt);
        manifestEntries.push(createManifestEntry(entry, directory, parentDirectory));
        folderQueue.push({ folderId: entry.id, directory });
        counts.folders++;
    }

    async function addPhoto(entry, directory, name) {
        const photo = await tryRead(entry, library.readPhoto);
        if (!photo) return null;
        if (!photo.bytes) {
            pendingPhotoCount++;
            return null;
        }
        await zip.addUncompressed(directory + name, [photo.bytes], entry.editedAt);
        counts.photos++;
        return { ...photo, name, digest: await computeSha256(parts, photo.bytes) };
    }

    async function addNote(entry, directory, name) {
        const note = await tryRead(entry, library.readNote);
        if (!note) return;
        const photo = entry.hasPhoto ? await addPhoto(entry, directory, `${name}.jpg`) : null;
        await addText(`${directory}${name}.md`, formatNote(entry, note, photo), entry.editedAt);
        counts.notes++;
    }

    async function addList(entry, directory, name) {
        await addText(`${directory}${name}.md`, formatList(entry, library.items(entry.id)), entry.editedAt);
        counts.lists++;
    }

    function addEntry(entry, directory, allocateName) {
        if (entry.type === 'folder') return addFolder(entry, directory, allocateName);
        const maxLength = MAX_FILE_PATH_LENGTH - directory.length;
        const name = allocateName(entry.title, { extensions: ['.md', '.jpg'], maxLength });
        return entry.type === 'note' ? addNote(entry, directory, name) : addList(entry, directory, name);
    }

    const childIdsByFolder = snapshotTree(library);
    const total = [...childIdsByFolder.values()].reduce((count, ids) => count + ids.length, 0);
    let completed = 0;
    for (let index = 0; index < folderQueue.length; index++) {
        const { folderId, directory } = folderQueue[index];
        const allocateName = createNameAllocator(directory ? [] : [MANIFEST_NAME, OVERFLOW_DIRECTORY]);
        for (const id of childIdsByFolder.get(folderId)) {
            const entry = library.entry(id);
            if (entry?.isLocked) counts.locked++;
            else if (entry) await addEntry(entry, directory, allocateName);
            completed++;
            onProgress?.({ completed, total });
        }
    }
    await addText(MANIFEST_NAME, formatManifest(manifestEntries));
    await zip.close();
    return { counts, pendingPhotoCount, corruptTitles };
}
