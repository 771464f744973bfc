import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS limits a process to 256 file descriptors.
const MAX_OPEN_HANDLES = 100;

// Opens a handle per operation. On Android, a handle to a content URI does not retain its ParcelFileDescriptor,
// so the garbage collector may close a long-lived one.
function withHandle(file, mode, callback) {
    const handle = file.open(mode);
    try {
        return callback(handle);
    } finally {
        handle.close();
    }
}

function readAt(handle, offset, length) {
    handle.offset = offset;
    return handle.readBytes(length);
}

const createReader = (file) => async (offset, length) =>
    withHandle(file, FileMode.ReadOnly, (handle) => readAt(handle, offset, length));

// The iOS picker returns a plaintext copy of each file. The copy is unlinked immediately, so that a crash cannot
// leave it behind; an open handle can still read it.
function createUnlinkedReader(file, openHandles) {
    try {
        if (openHandles.length >= MAX_OPEN_HANDLES) {
            const bytes = file.bytesSync();
            return async (offset, length) => bytes.subarray(offset, offset + length);
        }
        const handle = file.open(FileMode.ReadOnly);
        openHandles.push(handle);
        return async (offset, length) => readAt(handle, offset, length);
    } catch (error) {
        // The importer reports this file as unreadable and continues with the others.
        return () => Promise.reject(error);
    } finally {
        if (file.exists) file.delete();
    }
}

async function pickFiles() {
    const { canceled, assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    if (canceled) return null;
    const openHandles = [];
    // The largest files get the handles, so that only small files are buffered in memory.
    const largestFirst = [...assets].sort((left, right) => right.size - left.size);
    const files = largestFirst.map(({ uri, name, size, lastModified }) => {
        const file = new File(uri);
        return {
            path: name.replaceAll('/', ' '),
            size: size ?? file.size,
            modifiedAt: lastModified,
            read: Platform.OS === 'ios' ? createUnlinkedReader(file, openHandles) : createReader(file),
        };
    });
    return { files, release: () => openHandles.splice(0).forEach((handle) => handle.close()) };
}

async function showDirectoryPicker() {
    try {
        return await Directory.pickDirectoryAsync();
    } catch (error) {
        // ERR_FILE_PICKING_CANCELLED on iOS, ERR_PICKER_CANCELLED on Android.
        if (/CANCELLED/.test(error.code)) return null;
        throw error;
    }
}

const listFiles = (directory, directoryPath) =>
    directory.list().flatMap((entry) => {
        const path = `${directoryPath}/${entry.name}`;
        if (entry instanceof Directory) return entry.name.startsWith('.') ? [] : listFiles(entry, path);
        return { path, size: entry.size, modifiedAt: entry.lastModified, read: createReader(entry) };
    });

async function pickDirectory() {
    const directory = await showDirectoryPicker();
    if (!directory) return null;
    // Android prefixes a top-level directory with its volume, as in "primary:Notes".
    const name = Platform.OS === 'android' ? directory.name.replace(/^[^:]*:/, '') : directory.name;
    return { files: listFiles(directory, name || 'Notes'), release() {} };
}

function findUnusedName(directory, preferredName) {
    const usedNames = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
    let name = preferredName;
    for (let suffix = 2; usedNames.has(name.toLowerCase()); suffix++) {
        name = preferredName.replace(/\.\w+$/, (extension) => ` (${suffix})${extension}`);
    }
    return name;
}

// Writes directly into a directory that the user picks. A share sheet would need a plaintext copy in the cache.
async function createFile(preferredName, mimeType) {
    const directory = await showDirectoryPicker();
    if (!directory) return null;
    const name = findUnusedName(directory, preferredName);
    const file = directory.createFile(name, mimeType);
    return {
        name,
        write: async (bytes) => withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
        close: async () => {},
        discard: async () => file.delete(),
    };
}

// Implements the interface documented in device/desktop/files.js.
export const createFiles = () => ({ pickFiles, pickDirectory, createFile });
