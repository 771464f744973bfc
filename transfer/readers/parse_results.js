import { Refusal } from '../../vault/refusal.js';
import { MB } from '../input/bytes.js';
import { isCancellation } from '../scheduler.js';

// Every reader yields parsed folders, parsed notes and parse errors. Times are epoch milliseconds or undefined.

// The limit on one note's source, including markup. Its plain text must also fit LIMITS.bodySize.
export const MAX_NOTE_SOURCE_SIZE = 16 * MB;

// `parent` is a parsed folder or null. A reader needs to yield a folder only if it may be empty.
export const createParsedFolder = (fields) => ({ type: 'folder', parent: null, title: '', ...fields });

export const createParsedNote = (fields) => ({
    type: 'note',
    parent: null,
    title: '',
    body: '',
    tags: [],
    // {name, mime, file}. `file` is undefined if the export does not contain it.
    attachments: [],
    // User-facing sentences for the report.
    warnings: [],
    favorite: false,
    trashed: false,
    locked: false,
    ...fields,
});

// Reports that the note or file `name` is unreadable. A cancellation is rethrown, because it ends the import.
export function createParseError(name, error) {
    if (isCancellation(error)) throw error;
    const message = error instanceof Refusal ? error.message : 'It is damaged and could not be read.';
    return { type: 'error', name, message };
}

// Returns the result of `parse()`, or a parse error for `name` if it throws.
export async function tryParse(name, parse) {
    try {
        return await parse();
    } catch (error) {
        return createParseError(name, error);
    }
}

export function addWithAncestors(folderSet, parsedFolder) {
    for (let folder = parsedFolder; folder && !folderSet.has(folder); folder = folder.parent) {
        folderSet.add(folder);
    }
}
