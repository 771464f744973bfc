import { LIMITS } from '../../vault/limits.js';
import { cut } from '../../vault/records/text.js';
import { parseChecklist } from '../text/checklist.js';
import { collapseWhitespace, joinParagraphs, normalizeNewlines, trimBlankLines } from '../text/lines.js';

const MAX_TIMESTAMP = Date.UTC(9999, 0);

const normalizeText = (text) => normalizeNewlines(text).normalize('NFC');
const normalizeLine = (text) => collapseWhitespace(text).normalize('NFC');

function formatTagLine(tags) {
    const uniqueTags = [...new Set(tags.map(normalizeLine))].filter(Boolean);
    return uniqueTags.length > 0 ? `Tags: ${uniqueTags.join(', ')}` : '';
}

// Returns null unless a to-do list can hold all of `note`.
function getListItems(note, text, tagLine) {
    if (note.origin?.type === 'note' || tagLine || note.attachments.length > 0) return null;
    const items = parseChecklist(text);
    return items?.length > 0 || note.origin?.type === 'list' ? items : null;
}

// Applies the vault's limits to a parsed note. Returns {title, text, tagLine, items}; `items` is null for a note.
export function convertNote(note) {
    const fullTitle = note.isVerbatim ? note.title : normalizeLine(note.title);
    const title = cut(fullTitle, LIMITS.titleLength);
    const body = note.isVerbatim ? note.body : trimBlankLines(normalizeText(note.body));
    const text = title === fullTitle ? body : joinParagraphs(fullTitle, body);
    const tagLine = formatTagLine(note.tags);
    const items = getListItems(note, text, tagLine);
    return { title: items && !title.trim() ? 'Checklist' : title, text, tagLine, items };
}

export const convertFolderName = ({ title, isVerbatim }) =>
    cut(isVerbatim ? title : normalizeLine(title), LIMITS.folderNameLength).trim() || 'Untitled';

export const describeOmittedFile = ({ name, reason }) => `${collapseWhitespace(name)} (${reason})`;

export function buildBody({ text, tagLine }, omittedFiles) {
    const omittedLines = omittedFiles.map((file) => `[Not imported: ${describeOmittedFile(file)}]`);
    return joinParagraphs(text, omittedLines.join('\n'), tagLine);
}

// A missing or out-of-range date falls back to the other date, then to `fileModifiedAt`, then to now.
export function resolveDates({ createdAt, editedAt, fileModifiedAt }) {
    const isValid = (time) => Number.isFinite(time) && Math.abs(time) < MAX_TIMESTAMP;
    const fallback = fileModifiedAt && isValid(fileModifiedAt) ? fileModifiedAt : Date.now();
    return {
        createdAt: [createdAt, editedAt].find(isValid) ?? fallback,
        editedAt: [editedAt, createdAt].find(isValid) ?? fallback,
    };
}
