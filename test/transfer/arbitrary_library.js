import fc from 'fast-check';
import { Refusal } from '../../vault/refusal.js';
import { setPasscode } from '../support/vaults.js';
import { openDevice } from './support.js';

const COLLIDING_NAMES = ['Copy', 'copy', 'Copy (2)', 'Copy.md', 'Copy.jpg', 'é', 'e\u0301', 'Maße', 'MASSE'];
const YAML_SENSITIVE_NAMES = ['001', 'null', '', '# "q": \'x\''];
const INVALID_FILE_NAMES = ['CON', 'aux.txt', 'a/b\\c', '..', '.hidden', 'dot.', ' spaced ', 'a:b*?"<>|'];
const RESERVED_NAMES = ['__MACOSX', 'foldaway.json', 'Deeper folders', 'resources', 'source', 'a'.repeat(32)];
const LONG_NAMES = ['😀'.repeat(100), '長'.repeat(100)];
const MARKUP_LINES = ['---', 'title: x', '- [x] done', '![](Copy.jpg)', 'Tags: a'];
const INVISIBLE_LINES = ['\r', '\ufeff', '\0', '  ', '', 'e\u0301'];

const edgeCaseNames = [
    COLLIDING_NAMES,
    YAML_SENSITIVE_NAMES,
    INVALID_FILE_NAMES,
    RESERVED_NAMES,
    LONG_NAMES,
].flat();
const arbitraryText = fc.string({ unit: 'binary', maxLength: 12 });
const arbitraryName = fc.oneof({ weight: 3, arbitrary: fc.constantFrom(...edgeCaseNames) }, arbitraryText);
const arbitraryLine = fc.oneof(fc.constantFrom(...MARKUP_LINES, ...INVISIBLE_LINES), arbitraryText);
const arbitraryFlag = fc.constantFrom(false, false, false, false, true);

const arbitraryEntry = fc.record({
    type: fc.constantFrom('folder', 'folder', 'note', 'note', 'note', 'list', 'defaultList'),
    parentIndex: fc.nat(),
    title: arbitraryName,
    body: fc.array(arbitraryLine, { maxLength: 4 }).map((lines) => lines.join('\n')),
    items: fc.array(fc.tuple(arbitraryName, fc.boolean()), { maxLength: 3 }),
    photo: fc.option(fc.uint8Array({ minLength: 1 }), { freq: 2 }),
    favorite: arbitraryFlag,
    locked: arbitraryFlag,
    deleted: arbitraryFlag,
});

export const arbitraryLibrary = fc.array(arbitraryEntry, { minLength: 1, maxLength: 14, size: 'max' });

async function createEntry(vault, folderId, { type, title, body, items, photo }) {
    if (type === 'folder') return vault.createFolder(folderId, title);
    if (type === 'note') {
        const noteId = await vault.createNote(folderId, { title, body });
        if (photo) await vault.setPhoto(noteId, { bytes: photo, width: 640, height: photo.length });
        return noteId;
    }
    const listId = await (type === 'list' ? vault.createList(folderId, title) : vault.defaultList());
    for (const [text, done] of items) {
        if (text.trim()) await vault.setDone(await vault.addItems(listId, [text]), done);
    }
    return listId;
}

// Builds a value of arbitraryLibrary through the vault's public API. Its locks are left closed.
export async function buildLibrary(entries, partOverrides) {
    let time = Date.UTC(2025, 0);
    const device = await openDevice({ now: () => (time += 1234), ...partOverrides });
    const { vault } = device;
    const proof = await setPasscode(vault);
    const folderIds = [null];
    const lockedIds = [];
    await vault.createNote(null, { title: 'First note' });
    for (const entry of entries) {
        const folderId = folderIds[entry.parentIndex % folderIds.length];
        // The vault refuses an empty or duplicate name.
        const id = await createEntry(vault, folderId, entry).catch((error) => {
            if (!(error instanceof Refusal)) throw error;
        });
        if (!id) continue;
        if (entry.favorite) await vault.setFavorite([id], true);
        if (entry.deleted) await vault.remove([id]);
        else if (entry.type === 'folder') folderIds.push(id);
        if (entry.locked) lockedIds.unshift(id);
    }
    for (const id of new Set(lockedIds)) if (!vault.entry(id).deleted) await vault.lock(id);
    return { ...device, proof };
}

export function createUnlockedView(vault, proof) {
    const view = vault.withOwnLocks();
    view.unlock(view.lockedWithin(null), proof);
    return view;
}
