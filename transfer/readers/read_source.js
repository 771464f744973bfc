import { Refusal } from '../../vault/refusal.js';
import { createTooLargeError, MB, readText } from '../input/bytes.js';
import { parseJsonObject } from '../text/json.js';
import { isAvailableImage } from './attachments.js';
import { readEvernote } from './evernote/evernote.js';
import { readJoplin } from './joplin.js';
import { isKeepNote, readKeepNote } from './keep.js';
import { createMarkdownReader, isManifest } from './markdown.js';
import { createParsedFolder, createParseError, MAX_NOTE_SOURCE_SIZE } from './parse_results.js';
import { isSimplenoteExport, readSimplenote } from './simplenote.js';
import { isStandardNotesExport, readStandardNotes } from './standard_notes.js';

const MAX_JSON_SIZE = 256 * MB;
const STANDARD_NOTES_PATH = /(^|\/)Standard.Notes.Backup.and.Import.File[^/]*\.txt$/i;
const JSON_EXPORT_PREFIX = /^\s*\{\s*"(version"\s*:\s*"00\d"\s*,\s*"items|activeNotes)"/;

const JSON_READERS = [
    { isMatch: isSimplenoteExport, read: readSimplenote },
    { isMatch: isStandardNotesExport, read: readStandardNotes },
    { isMatch: isKeepNote, read: readKeepNote },
];

const hasJsonName = ({ type, path }) => type === 'json' || STANDARD_NOTES_PATH.test(path);

const isJsonObjectExpected = (file, text) =>
    hasJsonName(file) ? !/^\s*\[/.test(text) : JSON_EXPORT_PREFIX.test(text);

async function* readTextFile(file, context, markdownReader) {
    try {
        const text = await readText(file, MAX_JSON_SIZE);
        const json = parseJsonObject(text);
        if (!json && isJsonObjectExpected(file, text)) {
            throw new Refusal('corrupt', 'It is cut off, or is not valid JSON. Export it again.');
        }
        const jsonReader = json && JSON_READERS.find(({ isMatch }) => isMatch(json, file));
        if (jsonReader) yield* jsonReader.read(json, file, context);
        else if (json && isManifest(json, file)) markdownReader.readManifest(json, file);
        // Unrecognized JSON stays unconsumed, so that it is reported as skipped.
        else if (file.type === 'json') return;
        else if (file.size > MAX_NOTE_SOURCE_SIZE) throw createTooLargeError(MAX_NOTE_SOURCE_SIZE);
        else yield markdownReader.parseNote(text, file);
    } catch (error) {
        yield createParseError(file.path, error);
    }
    context.consumedFiles.add(file);
}

// App exports are read first, because they consume the redundant text copies that would import as Markdown.
async function* readTextFiles(context) {
    const { source, consumedFiles } = context;
    const markdownReader = createMarkdownReader(source);
    yield* readJoplin(context);
    const textFiles = source.files.filter(({ type }) => type === 'text');
    for (const file of [...source.files.filter(hasJsonName), ...textFiles]) {
        if (!consumedFiles.has(file)) yield* readTextFile(file, context, markdownReader);
    }
    yield* markdownReader.listFolders();
}

// A tar is read forward only, so its notes are sorted by the index of their image.
async function* sortByImageIndex(results, checkpoint) {
    const getImageIndex = (result) => result.attachments?.find(isAvailableImage)?.file.index ?? -1;
    const buffered = [];
    for await (const result of results) {
        buffered.push(result);
        await checkpoint();
    }
    yield* buffered.sort((left, right) => getImageIndex(left) - getImageIndex(right));
}

// Yields the parse results of `source`, then {type: 'skipped', path} for each file that no reader or note used.
export async function* readSource(source, { codec, checkpoint }) {
    const consumedFiles = new Set();
    const attachedFiles = new Set();
    const archiveFolder = createParsedFolder({ title: 'Archive' });
    const context = { source, codec, checkpoint, consumedFiles, archiveFolder };

    for (const file of source.files.filter(({ type }) => type === 'enex')) {
        consumedFiles.add(file);
        yield* readEvernote(file, context);
    }
    const results = readTextFiles(context);
    for await (const result of source.isSequential ? sortByImageIndex(results, checkpoint) : results) {
        result.attachments?.forEach(({ file }) => attachedFiles.add(file));
        yield result;
    }
    for (const file of source.files) {
        if (!consumedFiles.has(file) && !attachedFiles.has(file)) yield { type: 'skipped', path: file.path };
    }
}
