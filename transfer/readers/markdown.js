import { MANIFEST_NAME } from '../export/markdown_format.js';
import { getBaseName, getDirectory, getParentDirectory, getStem } from '../input/paths.js';
import { formatCheckbox } from '../text/checklist.js';
import { parseDate } from '../text/dates.js';
import { parseFrontMatter } from '../text/front_matter.js';
import { coerceArray, coerceString } from '../text/json.js';
import { joinParagraphs, normalizeNewlines, trimBlankLines } from '../text/lines.js';
import { decodePercentEscapes, isImage } from './attachments.js';
import { mapFields } from './markdown_fields.js';
import { createParsedFolder, createParsedNote } from './parse_results.js';

const LINK_PATTERNS = [
    /\[\[([^[\]|#\n]{1,300})/, // [[wiki link]]
    /\]\(<([^<>\n]{1,300})>/, // [text](<a path>)
    /\]\(((?:[^()"\n]|\([^()\n]{0,40}\)){1,300})/, // [text](path)
    /\ssrc=["']([^"'\n]{1,300})/, // <img src="path">
];
const LINK = new RegExp(LINK_PATTERNS.map(({ source }) => source).join('|'), 'g');
const ABSOLUTE_URL = /^([a-z][a-z0-9+.-]*:|\/\/)/i;
const INVALID_YAML_WARNING = 'Its front matter is not valid YAML, so it stays in the text.';

export const isManifest = (json, file) => getBaseName(file.path) === MANIFEST_NAME && json.foldaway === 1;

// Carriage returns belong to an exported note, unless the whole file was converted to CRLF afterwards.
function getVerbatimBody(rawText, frontMatter) {
    const hasOriginalNewlines = rawText.startsWith(frontMatter.block);
    const body = hasOriginalNewlines ? rawText.slice(frontMatter.block.length) : frontMatter.body;
    return body.replace(/^\n/, '');
}

// Parses the Markdown and text files of `source`, which share one folder tree.
export function createMarkdownReader(source) {
    let rootFolder = null;
    for (const title of source.rootFolderNames)
        rootFolder = createParsedFolder({ parent: rootFolder, title });
    const foldersByDirectory = new Map([['', rootFolder]]);
    const filesByName = new Map(source.files.map((file) => [getBaseName(file.path), file]));
    let hasMarkdown = false;

    function getFolder(directory) {
        if (!foldersByDirectory.has(directory)) {
            const parent = getFolder(getParentDirectory(directory));
            const title = getBaseName(directory.slice(0, -1));
            foldersByDirectory.set(directory, createParsedFolder({ parent, title }));
        }
        return foldersByDirectory.get(directory);
    }

    function readManifest(json, file) {
        hasMarkdown = true;
        const exportRoot = getDirectory(file.path);
        if (exportRoot === '') foldersByDirectory.set('', null);
        for (const { path, parent, name, created, updated, favorite, locked } of coerceArray(json.folders)) {
            const folder = createParsedFolder({
                parent: getFolder(exportRoot + getDirectory(coerceString(parent))),
                title: coerceString(name),
                isVerbatim: true,
                favorite: favorite === true,
                locked: locked === true,
                createdAt: parseDate(created),
                editedAt: parseDate(updated),
            });
            foldersByDirectory.set(exportRoot + coerceString(path), folder);
        }
    }

    function findLinkedAttachments(text, directory) {
        const attachments = new Map();
        for (const match of text.matchAll(LINK)) {
            const target = decodePercentEscapes(match.slice(1).find(Boolean).trim()).normalize('NFC');
            if (ABSOLUTE_URL.test(target)) continue;
            const name = getBaseName(target);
            const file =
                source.findFile(directory + target) ?? source.findFile(target) ?? filesByName.get(name);
            const isAttachment = file ? file.type !== 'text' : isImage({ name });
            if (isAttachment) attachments.set(file ?? name, { name, file });
        }
        return [...attachments.values()];
    }

    function parseNote(rawText, file) {
        hasMarkdown = true;
        const text = normalizeNewlines(rawText);
        const directory = getDirectory(file.path);
        const frontMatter = parseFrontMatter(text);
        const { values, unmappedText, warnings } = mapFields(frontMatter.fields);
        const { origin, photoName, pinned, completed, ...noteFields } = values;
        const note = createParsedNote({
            ...noteFields,
            format: 'Markdown and text',
            parent: getFolder(directory),
            favorite: Boolean(noteFields.favorite || pinned),
            fileModifiedAt: file.modifiedAt,
            warnings,
        });
        if (origin && frontMatter.isValid) {
            const body = joinParagraphs(unmappedText, getVerbatimBody(rawText, frontMatter));
            const attachments = photoName
                ? [{ name: photoName, file: source.findFile(directory + photoName) }]
                : [];
            return { ...note, origin, isVerbatim: true, body, attachments };
        }
        const title = note.title.trim() ? note.title : getStem(file.path);
        const attachments = findLinkedAttachments(text, directory);
        if (!frontMatter.isValid) {
            return { ...note, title, body: text, tags: [], attachments, warnings: [INVALID_YAML_WARNING] };
        }
        const todoLine = completed === undefined ? '' : formatCheckbox(completed) + title;
        const body = joinParagraphs(todoLine, unmappedText, trimBlankLines(frontMatter.body));
        return { ...note, title, body, attachments };
    }

    // An empty directory in another app's export, such as resources/ or trash/, is not a user's folder.
    function listFolders() {
        if (hasMarkdown) source.emptyDirectories.forEach(getFolder);
        return [...foldersByDirectory].filter(([directory]) => directory !== '').map(([, folder]) => folder);
    }

    return { readManifest, parseNote, listFolders };
}
