import { Refusal } from '../../vault/refusal.js';
import { getDirectory } from '../input/paths.js';
import { formatCheckbox } from '../text/checklist.js';
import { parseDate } from '../text/dates.js';
import { convertHtmlToText } from '../text/html.js';
import { coerceArray, coerceString, parseJsonObject } from '../text/json.js';
import { convertLexicalToHtml } from '../text/lexical.js';
import { joinParagraphs } from '../text/lines.js';
import { extractDataUrl } from './attachments.js';
import { createParsedNote, tryParse } from './parse_results.js';

const HTML_EDITOR = /plus-editor|bold-editor|rich-text/;
const UNPARSED_WARNING = 'Its formatting could not be read, so its text is kept as exported.';

export const isStandardNotesExport = (json) =>
    coerceArray(json.items).some((item) => item?.uuid && item.content_type);

const isEncrypted = (item) => typeof item.content === 'string';
const getReferences = (item) => coerceArray(item.content.references).filter(Boolean);

const createEncryptedError = () =>
    new Refusal(
        'encrypted',
        'It is encrypted. In Standard Notes, download a decrypted backup and import that.',
    );

// Tags and files reference their notes, and legacy editors list their notes in `associatedItemIds`.
function createItemIndex(items) {
    const itemsById = new Map(items.map((item) => [item.uuid, item]));
    const referrersById = new Map();
    for (const item of items) {
        const referencedIds = getReferences(item).map(({ uuid }) => uuid);
        for (const id of [...referencedIds, ...coerceArray(item.content.associatedItemIds)]) {
            if (!referrersById.has(id)) referrersById.set(id, []);
            referrersById.get(id).push(item);
        }
    }
    return {
        getItem: (id) => itemsById.get(id),
        findRelated(note, contentType) {
            const referrers = referrersById.get(note.uuid) ?? [];
            const referenced = getReferences(note).map(({ uuid }) => itemsById.get(uuid));
            return [...referrers, ...referenced].filter((item) => item?.content_type === contentType);
        },
    };
}

function getParentTag(tag, index) {
    const reference = getReferences(tag).find((candidate) => candidate.reference_type === 'TagToParentTag');
    return reference && index.getItem(reference.uuid);
}

function getTagPath(leafTag, index) {
    const tags = new Set();
    for (let tag = leafTag; tag && !tags.has(tag); tag = getParentTag(tag, index)) tags.add(tag);
    const titles = [...tags].map(({ content }) => coerceString(content.title));
    return titles.reverse().join('/');
}

function formatTaskGroup({ name, tasks }) {
    const lines = tasks.map((task) => formatCheckbox(task.completed) + task.description);
    return [name, ...lines].join('\n');
}

function hasHtmlBody(note, index) {
    const { noteType, editorIdentifier, text } = note.content;
    const [legacyEditor] = index.findRelated(note, 'SN|Component');
    const editor = editorIdentifier ?? legacyEditor?.content.package_info?.identifier;
    if (editor || (noteType && noteType !== 'unknown')) return HTML_EDITOR.test(`${noteType} ${editor}`);
    return /^<(p|div|h\d|ul|ol)[ >]/.test(text) && text.trimEnd().endsWith('>');
}

function convertBody(note, index, codec) {
    const text = coerceString(note.content.text);
    const json = note.content.noteType === 'plain-text' ? null : parseJsonObject(text);
    const fileIds = new Set(index.findRelated(note, 'SN|File').map(({ uuid }) => uuid));
    const attachments = [];

    function replaceElement(tagName, attributes) {
        if (tagName === 'sn-file') fileIds.add(attributes.uuid);
        if (tagName === 'sn-link')
            return { text: coerceString(index.getItem(attributes.uuid)?.content.title) };
        return extractDataUrl(attributes, attachments, codec);
    }

    let body = text;
    if (json?.root?.children) body = convertHtmlToText(convertLexicalToHtml(json.root), replaceElement);
    else if (json?.schemaVersion && json.groups) body = joinParagraphs(...json.groups.map(formatTaskGroup));
    else if (hasHtmlBody(note, index)) body = convertHtmlToText(text, replaceElement);
    // A backup lists its files, but never contains their data.
    for (const id of fileIds) {
        attachments.push({ name: coerceString(index.getItem(id)?.content.name) || 'Attached file' });
    }
    const isUnparsed = note.content.noteType === 'super' && text !== '' && !json?.root?.children;
    return { body, attachments, warnings: isUnparsed ? [UNPARSED_WARNING] : [] };
}

function parseNote(note, index, { archiveFolder, codec }) {
    if (isEncrypted(note)) throw createEncryptedError();
    const content = { ...note.content.appData?.['org.standardnotes.sn'], ...note.content };
    return createParsedNote({
        format: 'Standard Notes',
        parent: content.archived === true && content.trashed !== true ? archiveFolder : null,
        title: coerceString(content.title),
        ...convertBody(note, index, codec),
        tags: index.findRelated(note, 'Tag').map((tag) => getTagPath(tag, index)),
        favorite: content.pinned === true || content.starred === true,
        trashed: content.trashed === true,
        locked: content.protected === true,
        createdAt: parseDate(note.created_at),
        editedAt: parseDate(content.client_updated_at) ?? parseDate(note.updated_at),
    });
}

// One JSON file holds every item. The Items/ directory beside it holds redundant copies.
export async function* readStandardNotes(json, file, context) {
    const copiesDirectory = `${getDirectory(file.path)}Items/`;
    for (const candidate of context.source.files) {
        if (candidate.path.startsWith(copiesDirectory)) context.consumedFiles.add(candidate);
    }
    const items = json.items.filter((item) => item && !item.deleted);
    const notes = items.filter((item) => item.content_type === 'Note' || item.content?.text);
    if (notes.length > 0 && notes.every(isEncrypted)) throw createEncryptedError();

    const itemIndex = createItemIndex(items.filter((item) => item.content));
    for (const [index, note] of notes.entries()) {
        const name = coerceString(note.content?.title) || `Note ${index + 1} of ${file.path}`;
        yield await tryParse(name, () => parseNote(note, itemIndex, context));
    }
}
