import { nameKey } from '../../vault/records/text.js';
import { convertFolderName, resolveDates } from './convert_note.js';

// Returns `resolveFolderId(parsedFolder)`, which passes each missing folder to `addRecord`, parents first.
// An existing folder with the same name is reused, because sibling names must be unique.
export function createFolderResolver({ vault, destinationId, deriveId, addRecord }) {
    const idsByFolder = new Map([[null, destinationId]]);
    const subfolderCache = new Map();

    function getSubfolderIdsByName(parentId) {
        if (!subfolderCache.has(parentId)) {
            const isStored = parentId === null || vault.entry(parentId);
            const ids = isStored ? vault.subfolders(parentId) : [];
            subfolderCache.set(parentId, new Map(ids.map((id) => [nameKey(vault.entry(id).title), id])));
        }
        return subfolderCache.get(parentId);
    }

    function findOrCreateFolder(parentId, folder) {
        const { favorite, locked, trashed } = folder;
        const siblingIds = getSubfolderIdsByName(parentId);
        const title = convertFolderName(folder);
        const existingId = siblingIds.get(nameKey(title));
        // The contents of a locked folder must not merge into an unlocked folder of the same name.
        if (existingId && (!locked || vault.entry(existingId)?.isProtected)) return existingId;

        const derivedId = deriveId(`folder ${parentId} ${nameKey(title)}`);
        const id = existingId || trashed || vault.entry(derivedId) ? vault.newId() : derivedId;
        if (!trashed && !existingId) siblingIds.set(nameKey(title), id);
        addRecord({
            id,
            type: 'folder',
            parentId,
            title,
            favorite,
            locked,
            trashed,
            ...resolveDates(folder),
        });
        return id;
    }

    return function resolveFolderId(parsedFolder) {
        const unresolved = [];
        for (let folder = parsedFolder; !idsByFolder.has(folder); folder = folder.parent)
            unresolved.push(folder);
        for (const folder of unresolved.reverse()) {
            idsByFolder.set(folder, findOrCreateFolder(idsByFolder.get(folder.parent), folder));
        }
        return idsByFolder.get(parsedFolder);
    };
}
