import { LIMITS } from '../../vault/limits.js';
import { Refusal } from '../../vault/refusal.js';
import { createParseError } from '../readers/parse_results.js';
import { createTooLargeError } from './bytes.js';
import { detectFileType, getTypeFromPath, isArchiveType } from './file_types.js';
import { findCommonDirectory, getBaseName, getParentDirectory, normalizePath } from './paths.js';
import { openPickedFile } from './picked_file.js';
import { listTarEntries } from './tar.js';
import { listZipEntries } from './zip.js';

const HIDDEN_PATH = /(^|\/)(\.[^./]|__MACOSX(\/|$)|(Thumbs\.db|desktop\.ini)$)/i;

// The first segment is the file or directory that the user picked, which is never treated as hidden.
const isHiddenInPickedDirectory = (path) => HIDDEN_PATH.test(path.split('/').slice(1).join('/'));

// An archive in a subdirectory is a note's attachment, not an export.
const isInSubdirectory = (path) => path.split('/').length > 2;

// A source is a set of files that may refer to one another. Directories that wrap all of them are stripped.
function createSource(entries, { name, isPickedDirectory = false, isSequential = false }) {
    const parentPaths = new Set(entries.map(({ path }) => getParentDirectory(path)));
    const leaves = entries.filter(({ path }) => !parentPaths.has(path));
    const commonDirectory = findCommonDirectory(leaves.map(({ path }) => path));
    const relativeEntries = leaves.map((entry, index) => ({
        ...entry,
        path: entry.path.slice(commonDirectory.length),
        index,
    }));
    const files = relativeEntries.filter((entry) => !entry.isDirectory);
    const filesByPath = new Map(files.map((file) => [file.path, file]));
    return {
        name,
        // Outermost first.
        rootFolderNames: isPickedDirectory ? commonDirectory.split('/').slice(0, -1) : [],
        isSequential,
        files,
        emptyDirectories: relativeEntries.filter((entry) => entry.isDirectory).map(({ path }) => path),
        findFile: (path) => filesByPath.get(normalizePath(path)),
    };
}

async function openArchive(file, type, checkpoint) {
    const entries =
        type === 'zip'
            ? await listZipEntries(file, checkpoint)
            : await listTarEntries(file, { isGzipped: type === 'gzip', checkpoint });
    const visibleEntries = entries
        .map((entry) => {
            const path = normalizePath(entry.path) + (entry.isDirectory ? '/' : '');
            return { ...entry, path, type: getTypeFromPath(path) };
        })
        .filter(({ path }) => path !== '/' && !HIDDEN_PATH.test(path));
    return createSource(visibleEntries, { name: getBaseName(file.path), isSequential: type !== 'zip' });
}

// Groups `pickedFiles` into one source per archive and one for all other files.
// Returns {sources, errors}, or {backupFile} if the only file is a backup.
export async function openSources(pickedFiles, checkpoint) {
    const isPickedDirectory = pickedFiles.some(({ path }) => path.includes('/'));
    const files = pickedFiles
        .map((pickedFile) => openPickedFile(pickedFile, checkpoint))
        .filter(({ path }) => !isHiddenInPickedDirectory(path))
        .sort((left, right) => (left.path < right.path ? -1 : 1));
    const sources = [];
    const errors = [];
    const plainFiles = [];
    let totalSize = 0;

    function addSource(source) {
        const size = source.files.reduce((sum, file) => sum + file.size, 0);
        if (totalSize + size > LIMITS.importSize) {
            errors.push(createParseError(source.name, createTooLargeError(LIMITS.importSize)));
        } else {
            totalSize += size;
            sources.push(source);
        }
    }

    for (const file of files) {
        try {
            // A directory may hold thousands of files, and reading each signature would take too long.
            const type = isPickedDirectory ? getTypeFromPath(file.path) : await detectFileType(file);
            if (type === 'backup' && files.length === 1) return { backupFile: file };
            if (type === 'backup')
                throw new Refusal('backup', 'It is a backup. Pick it alone to restore it.');
            if (file.size === 0 && !isPickedDirectory && type !== 'text') {
                throw new Refusal('empty', 'It is empty. Export it again.');
            }
            const isExportArchive = isArchiveType(type) && !isInSubdirectory(file.path);
            if (isExportArchive) addSource(await openArchive(file, type, checkpoint));
            else plainFiles.push({ ...file, type });
        } catch (error) {
            errors.push(createParseError(file.path, error));
        }
        await checkpoint();
    }
    if (plainFiles.length > 0) {
        const [name] = plainFiles[0].path.split('/');
        addSource(createSource(plainFiles, { name, isPickedDirectory }));
    }
    return { sources, errors };
}
