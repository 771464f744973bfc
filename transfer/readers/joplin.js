import { Refusal } from '../../vault/refusal.js';
import { readText } from '../input/bytes.js';
import { getBaseName, getStem } from '../input/paths.js';
import { formatCheckbox } from '../text/checklist.js';
import { formatDueSuffix, parseDate } from '../text/dates.js';
import { convertHtmlToText } from '../text/html.js';
import { joinParagraphs, normalizeNewlines } from '../text/lines.js';
import { extractDataUrl, getAttachmentName } from './attachments.js';
import {
    createParsedFolder,
    createParsedNote,
    createParseError,
    MAX_NOTE_SOURCE_SIZE,
    tryParse,
} from './parse_results.js';

const RECORD_TYPES = { note: '1', folder: '2', resource: '4', noteTag: '6' };
const HTML_MARKUP = '2';
const RECORD_PATH = /(^|\/)[0-9a-f]{32}\.md$/i;
const RESOURCE_PATH = /(^|\/)resources\/[0-9a-f]{32}(\.[^/]*)?$/i;
const INTERNAL_LINK = /:\/([0-9a-f]{32})\b/g;

// A record is a title, a body and `key: value` lines, separated by blank lines. Title and body are optional.
// Returns null if `file` is not a Joplin record.
async function readRecord(file) {
    const text = normalizeNewlines(await readText(file, MAX_NOTE_SOURCE_SIZE));
    const lines = text.trimEnd().split('\n');
    const fields = {};
    while (lines.length > 0) {
        const line = lines.pop().trim();
        if (line === '') break;
        const match = /^(\w+):(.*)$/.exec(line);
        if (match) fields[match[1]] = match[2].trim();
    }
    if (!fields.id || !fields.type_) return null;
    return { fields, title: lines[0] ?? '', body: lines.slice(2).join('\n') };
}

const readDates = (fields) => ({
    createdAt: parseDate(fields.user_created_time) ?? parseDate(fields.created_time),
    editedAt: parseDate(fields.user_updated_time) ?? parseDate(fields.updated_time),
});

const isTrashed = (fields) => Number(fields.deleted_time) > 0;

function isAncestorOrSelf(candidate, folder) {
    for (let ancestor = folder; ancestor; ancestor = ancestor.parent) {
        if (ancestor === candidate) return true;
    }
    return false;
}

function buildFolderTree(folderRecords) {
    const foldersById = new Map();
    for (const { fields, title } of folderRecords) {
        foldersById.set(
            fields.id,
            createParsedFolder({ title, trashed: isTrashed(fields), ...readDates(fields) }),
        );
    }
    for (const { fields } of folderRecords) {
        const folder = foldersById.get(fields.id);
        const parent = foldersById.get(fields.parent_id) ?? null;
        if (!isAncestorOrSelf(folder, parent)) folder.parent = parent;
    }
    return foldersById;
}

// Replaces each `:/id` link in `body` with the name of its target. Returns {text, attachments}.
function resolveLinks(body, { recordsById, resourceFilesById }) {
    const attachmentsById = new Map();
    const text = body.replace(INTERNAL_LINK, (link, id) => {
        const target = recordsById.get(id);
        const file = resourceFilesById.get(id);
        if (target?.fields.type_ !== RECORD_TYPES.resource && !file) return target?.title ?? link;
        const mime = target?.fields.mime ?? '';
        const name = getAttachmentName(target?.title || getBaseName(file?.path ?? ''), mime);
        attachmentsById.set(id, { name, mime, file });
        return name;
    });
    return { text, attachments: [...attachmentsById.values()] };
}

function formatTodoLine({ fields, title }) {
    if (fields.is_todo !== '1') return '';
    return (
        formatCheckbox(Number(fields.todo_completed) > 0) + title + formatDueSuffix(Number(fields.todo_due))
    );
}

function parseNote(record, index, codec) {
    const { fields, title, body } = record;
    const { text: markup, attachments } = resolveLinks(body, index);
    const replaceElement = (tagName, attributes) => extractDataUrl(attributes, attachments, codec);
    const text = fields.markup_language === HTML_MARKUP ? convertHtmlToText(markup, replaceElement) : markup;
    const tagIds = index.tagIdsByNoteId.get(fields.id) ?? [];
    return createParsedNote({
        format: 'Joplin',
        parent: index.foldersById.get(fields.parent_id) ?? null,
        title,
        body: joinParagraphs(
            formatTodoLine(record),
            text,
            fields.source_url && `Source: ${fields.source_url}`,
        ),
        tags: tagIds.map((id) => index.recordsById.get(id)?.title ?? '').sort(),
        attachments,
        trashed: isTrashed(fields),
        ...readDates(fields),
    });
}

// A raw export has one file per note, folder, tag and attachment. A .jex is a tar of the same files.
export async function* readJoplin({ source, consumedFiles, checkpoint, codec }) {
    const recordsById = new Map();
    const tagIdsByNoteId = new Map();
    let encryptedCount = 0;

    function indexRecord(record, path) {
        const { fields } = record;
        if (fields.encryption_applied === '1') {
            if (fields.type_ === RECORD_TYPES.note) encryptedCount++;
        } else if (fields.type_ === RECORD_TYPES.noteTag) {
            tagIdsByNoteId.set(fields.note_id, [
                ...(tagIdsByNoteId.get(fields.note_id) ?? []),
                fields.tag_id,
            ]);
        } else {
            // Two exports in one directory repeat ids, and neither version of a note may be lost.
            recordsById.set(recordsById.has(fields.id) ? path : fields.id, record);
        }
    }

    for (const file of source.files.filter(({ path }) => RECORD_PATH.test(path))) {
        await checkpoint();
        const result = await tryParse(file.path, () => readRecord(file));
        if (!result) continue;
        consumedFiles.add(file);
        if (result.type === 'error') yield result;
        else indexRecord(result, file.path);
    }
    if (encryptedCount > 0) {
        const subject = encryptedCount === 1 ? '1 of its notes is' : `${encryptedCount} of its notes are`;
        const message = `${subject} encrypted. Let Joplin decrypt everything, then export again.`;
        yield createParseError(source.name, new Refusal('encrypted', message));
    }

    const listRecords = (type) => [...recordsById.values()].filter(({ fields }) => fields.type_ === type);
    const resourceFiles = source.files.filter(({ path }) => RESOURCE_PATH.test(path));
    // Otherwise a text attachment would also be imported as a Markdown note.
    for (const file of resourceFiles) {
        if (recordsById.has(getStem(file.path))) consumedFiles.add(file);
    }
    const index = {
        recordsById,
        tagIdsByNoteId,
        foldersById: buildFolderTree(listRecords(RECORD_TYPES.folder)),
        resourceFilesById: new Map(resourceFiles.map((file) => [getStem(file.path), file])),
    };
    yield* index.foldersById.values();
    for (const record of listRecords(RECORD_TYPES.note)) {
        yield await tryParse(record.title, () => parseNote(record, index, codec));
    }
}
