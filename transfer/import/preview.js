import { Refusal } from '../../vault/refusal.js';
import { MB } from '../input/bytes.js';
import { getBaseName } from '../input/paths.js';
import { openSources } from '../input/sources.js';
import { isAvailableImage } from '../readers/attachments.js';
import { addWithAncestors } from '../readers/parse_results.js';
import { readSource } from '../readers/read_source.js';
import { createScheduler } from '../scheduler.js';
import { convertNote } from './convert_note.js';

// Parse results up to this size are cached for the import. Larger input is parsed a second time.
const MAX_CACHE_SIZE = 24 * MB;
const RESULT_OVERHEAD = 200;

function estimateSize({ body = '', attachments = [] }) {
    const inMemory = attachments.filter(({ file }) => file?.isInMemory);
    return inMemory.reduce((size, { file }) => size + file.size, RESULT_OVERHEAD + body.length);
}

function createNoNotesError(pickedFiles, [firstError]) {
    if (firstError) {
        return new Refusal(
            'unreadable',
            `Can't import “${getBaseName(firstError.name)}”. ${firstError.message}`,
        );
    }
    const subject =
        pickedFiles.length === 1 ? `“${getBaseName(pickedFiles[0].path)}” holds` : 'These files hold';
    return new Refusal(
        'unknown_format',
        `${subject} no notes in a format that Foldaway knows. It reads exports from Evernote, Google Keep, ` +
            'Simplenote, Standard Notes and Joplin, and Markdown or text files.',
    );
}

function countNote(counts, note) {
    const photoCount = note.attachments.some(isAvailableImage) ? 1 : 0;
    if (convertNote(note).items) counts.lists++;
    else counts.notes++;
    counts.photos += photoCount;
    counts.omittedFiles += note.attachments.length - photoCount;
    if (note.trashed) counts.trashed++;
    if (note.locked) counts.locked++;
}

// Parses `pickedFiles` without changing the vault. Returns {backupFile} for a backup, and otherwise the plan
// that runImport takes.
export async function previewImport(parts, pickedFiles, { signal, onProgress } = {}) {
    const scheduler = createScheduler(signal);
    const { checkpoint } = scheduler;
    const { sources, errors: openErrors, backupFile } = await openSources(pickedFiles, checkpoint);
    if (backupFile) return { backupFile };

    async function* parseSources() {
        yield* openErrors;
        for (const source of sources) yield* readSource(source, { codec: parts.codec, checkpoint });
    }

    const counts = { notes: 0, lists: 0, folders: 0, photos: 0, trashed: 0, locked: 0, omittedFiles: 0 };
    const formats = new Set();
    const folders = new Set();
    const errors = [];
    const skippedPaths = [];
    let cache = [];
    let cacheSize = 0;

    for await (const result of parseSources()) {
        await checkpoint();
        cacheSize += estimateSize(result);
        if (cacheSize > MAX_CACHE_SIZE) cache = null;
        cache?.push(result);
        if (result.type === 'error') errors.push(result);
        if (result.type === 'skipped') skippedPaths.push(result.path);
        if (result.type === 'folder') addWithAncestors(folders, result);
        if (result.type === 'note') {
            addWithAncestors(folders, result.parent);
            formats.add(result.format);
            countNote(counts, result);
            onProgress?.({ completed: counts.notes + counts.lists });
        }
    }
    counts.folders = folders.size;
    counts.locked += [...folders].filter((folder) => folder.locked).length;

    const hasNotes = counts.notes + counts.lists > 0;
    if (!hasNotes && (errors.length > 0 || folders.size === 0)) throw createNoNotesError(pickedFiles, errors);
    const readResults = () => cache ?? parseSources();
    return { formats: [...formats], counts, errors, skippedPaths, scheduler, readResults };
}
