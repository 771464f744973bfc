import { getDirectory, getExtension } from '../input/paths.js';
import { parseDate } from '../text/dates.js';
import { coerceArray, coerceString } from '../text/json.js';
import { createParsedNote, createParseError } from './parse_results.js';

export const isSimplenoteExport = (json) =>
    Array.isArray(json.activeNotes) || Array.isArray(json.trashedNotes);

function parseNote(note, trashed) {
    const content = note.content.trimStart();
    const [firstLine] = content.split(/[\r\n]/, 1);
    return createParsedNote({
        format: 'Simplenote',
        title: note.markdown ? firstLine.replace(/^#{1,6} /, '') : firstLine,
        body: content.slice(firstLine.length),
        tags: coerceArray(note.tags).map(coerceString),
        favorite: note.pinned === true,
        trashed,
        createdAt: parseDate(note.creationDate),
        editedAt: parseDate(note.lastModified),
    });
}

// source/notes.json holds everything. The .txt files beside source/ and in trash/ are redundant copies.
function findTextCopies(jsonPath, source) {
    const exportRoot = /^(|.*\/)source\/[^/]+$/.exec(jsonPath)?.[1];
    if (exportRoot === undefined) return [];
    const directories = [exportRoot, `${exportRoot}trash/`];
    return source.files.filter(
        ({ path }) => getExtension(path) === 'txt' && directories.includes(getDirectory(path)),
    );
}

export function* readSimplenote(json, file, { source, consumedFiles }) {
    for (const copy of findTextCopies(file.path, source)) consumedFiles.add(copy);
    const activeNotes = coerceArray(json.activeNotes);
    for (const [index, note] of [...activeNotes, ...coerceArray(json.trashedNotes)].entries()) {
        if (typeof note?.content === 'string') yield parseNote(note, index >= activeNotes.length);
        else yield createParseError(`Note ${index + 1} of ${file.path}`);
    }
}
