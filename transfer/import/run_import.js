import { LIMITS } from '../../vault/limits.js';
import { createMemoryFile, MB } from '../input/bytes.js';
import { addWithAncestors } from '../readers/parse_results.js';
import { createBatchWriter } from './batch_writer.js';
import { buildBody, convertNote, resolveDates } from './convert_note.js';
import { createFolderResolver } from './folder_resolver.js';
import { createNoteIdResolver } from './note_id_resolver.js';
import { selectPhoto } from './select_photo.js';

const createReport = ({ counts, skippedPaths, scheduler }) => ({
    total: counts.notes + counts.lists,
    counts: { notes: 0, lists: 0, folders: 0, photos: 0, trashed: 0, duplicates: 0, oversized: 0 },
    // {id, title, message, warnings, omittedFiles} per note that needs attention. `id` is absent if not imported.
    details: [],
    errors: [],
    skippedPaths,
    // Every record that was added, parents first. Undo compares the edit times.
    editedAtById: new Map(),
    itemsByListId: new Map(),
    // The cancellation or storage error that ended the import early.
    stopReason: null,
    scheduler,
});

// A UTF-16 unit takes at most 3 bytes of UTF-8, so most bodies need no encoding.
const isOversized = (body, codec) =>
    body.length * 3 > LIMITS.bodySize && codec.toUtf8(body).length > LIMITS.bodySize;

const describeOversizedNote = (title, bodyBytes, attachments) => ({
    title,
    message: `Its text is longer than the ${LIMITS.bodySize / MB} MB that a note can hold.`,
    warnings: [],
    omittedFiles: [{ name: `${title || 'Untitled'}.txt`, file: createMemoryFile(bodyBytes) }, ...attachments],
});

// Imports a `plan` from previewImport into the folder `folderId`. A cancelled or failed import still returns
// its report, which covers the records stored until then.
export async function runImport(parts, vault, plan, { folderId = null, signal, onProgress } = {}) {
    plan.scheduler.setSignal(signal);
    const report = createReport(plan);
    const { counts, total } = report;
    const writer = createBatchWriter(vault, report);
    const { addRecord } = writer;
    const deriveId = await vault.importIds();
    const resolveNoteId = createNoteIdResolver(parts, vault, deriveId);
    const resolveFolderId = createFolderResolver({ vault, destinationId: folderId, deriveId, addRecord });

    async function importNote(note) {
        const converted = convertNote(note);
        const { title, items } = converted;
        const id = await resolveNoteId(note, converted);
        if (vault.entry(id)) {
            counts.duplicates++;
            return;
        }
        const { photo, omittedFiles } = await selectPhoto(parts, note);
        const body = buildBody(converted, omittedFiles);
        if (!items && isOversized(body, parts.codec)) {
            counts.oversized++;
            report.details.push(describeOversizedNote(title, parts.codec.toUtf8(body), note.attachments));
            return;
        }
        const { favorite, locked, trashed, warnings } = note;
        const parentId = resolveFolderId(note.parent);
        const content = items ? { type: 'list', items } : { type: 'note', body, photo };
        const record = { id, parentId, title, favorite, locked, trashed, ...resolveDates(note), ...content };
        const hasDetail = warnings.length > 0 || omittedFiles.length > 0;
        addRecord(record, hasDetail ? { id, title, warnings, omittedFiles } : null);
    }

    async function importAll() {
        const folders = [];
        const nonEmptyFolders = new Set();
        let completed = 0;
        for await (const result of plan.readResults()) {
            await plan.scheduler.checkpoint();
            addWithAncestors(nonEmptyFolders, result.parent);
            if (result.type === 'folder') folders.push(result);
            if (result.type === 'error') report.errors.push(result);
            if (result.type !== 'note') continue;
            await importNote(result);
            if (writer.isFull()) await writer.flush();
            completed++;
            onProgress?.({ completed, total });
        }
        // A folder is created with its first new note. Empty folders follow, unless every note was a duplicate.
        const isRepeatedImport = total > 0 && counts.duplicates + counts.oversized === total;
        const emptyFolders = folders.filter((folder) => !nonEmptyFolders.has(folder) && !folder.trashed);
        if (!isRepeatedImport) emptyFolders.forEach(resolveFolderId);
        await writer.flush();
        await plan.scheduler.checkpoint();
    }

    try {
        await importAll();
    } catch (error) {
        report.stopReason = error;
    }
    return report;
}
