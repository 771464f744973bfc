import { previewImport } from '../../transfer/import/preview.js';
import { runImport } from '../../transfer/import/run_import.js';
import { Refusal } from '../../vault/refusal.js';
import { createNodeParts } from '../support/node_parts.js';
import { openTestVault } from '../support/vaults.js';
import { FILE_MODIFIED_AT, toByteEntries } from './fixtures.js';

export const PROPERTY_SEED = 20270107;

const photosStub = {
    async prepare({ bytes }) {
        if (!Buffer.from(bytes).toString().startsWith('image')) throw new Refusal('photo', 'Not a picture');
        return { bytes, width: 4, height: 3 };
    },
};

export const openDevice = ({ now, ...partOverrides } = {}) =>
    openTestVault({ parts: createNodeParts({ photos: photosStub, ...partOverrides }), now });

export const toPickedFiles = (files) =>
    toByteEntries(files).map(([path, bytes]) => ({
        path,
        size: bytes.length,
        modifiedAt: FILE_MODIFIED_AT,
        read: async (offset, length) => bytes.subarray(offset, offset + length),
    }));

// Runs `operation(write)`. Returns its result plus the `bytes` that it wrote.
export async function captureOutput(operation) {
    const chunks = [];
    const result = await operation(async (bytes) => chunks.push(bytes));
    return { ...result, bytes: Buffer.concat(chunks) };
}

async function snapshotEntry(vault, id) {
    const { type, title, ownTitle, createdAt, editedAt, favorite, hasLock, isDefault, isLocked } =
        vault.entry(id);
    const path = [...vault.path(id).map((folder) => folder.title), title].join('/');
    const snapshot = { path, type, title: ownTitle, createdAt, editedAt, favorite, hasLock, isDefault };
    if (type === 'list') return { ...snapshot, items: vault.items(id).map(({ text, done }) => [text, done]) };
    if (type === 'folder' || isLocked) return snapshot;
    const photo = await vault.readPhoto(id);
    return {
        ...snapshot,
        body: (await vault.readNote(id)).body,
        photo: photo && Buffer.from(photo.bytes).toString('latin1'),
        photoSize: photo && [photo.width, photo.height],
    };
}

// The content of the entries `ids`, without ids, sorted by content.
export async function snapshotLibrary(vault, ids = vault.newest()) {
    const snapshots = await Promise.all(ids.map((id) => snapshotEntry(vault, id)));
    return snapshots.sort((left, right) => (JSON.stringify(left) < JSON.stringify(right) ? -1 : 1));
}

// Imports `files` into `device`, or into a new device.
export async function importFiles(files, { device, folderId } = {}) {
    device ??= await openDevice();
    const { parts, vault } = device;
    const plan = await previewImport(parts, toPickedFiles(files));
    const report = await runImport(parts, vault, plan, { folderId });
    if (report.stopReason) throw report.stopReason;
    const entries = await snapshotLibrary(vault);
    return {
        device,
        vault,
        plan,
        report,
        notes: entries.filter(({ type }) => type !== 'folder'),
        paths: entries.map(({ path }) => path).sort(),
        trash: await snapshotLibrary(vault, vault.recentlyDeleted()),
        getEntry: (path) => entries.find((entry) => entry.path === path),
    };
}

export const importSingleNote = async (files) => (await importFiles(files)).notes[0];
