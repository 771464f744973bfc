import { getBaseName, getDirectory, stripExtension } from '../input/paths.js';
import { formatCheckbox } from '../text/checklist.js';
import { convertHtmlToText } from '../text/html.js';
import { coerceArray, coerceString } from '../text/json.js';
import { joinParagraphs } from '../text/lines.js';
import { createParsedNote } from './parse_results.js';

const NOTE_KEYS = ['userEditedTimestampUsec', 'textContent', 'listContent'];
const FALLBACK_EXTENSIONS = ['jpg', 'jpeg', 'png', '3gp'];

export const isKeepNote = (json, file) => file.type === 'json' && NOTE_KEYS.some((key) => key in json);

const convertMicroseconds = (time) => Math.floor(Number(coerceString(time)) / 1000) || undefined;

// Takeout often stores a file under a different extension than `filePath` states.
function resolveAttachment(attachment, directory, source) {
    const path = directory + coerceString(attachment?.filePath);
    const fallbackPaths = FALLBACK_EXTENSIONS.map((extension) => `${stripExtension(path)}.${extension}`);
    return {
        name: getBaseName(path),
        mime: coerceString(attachment?.mimetype),
        file: [path, ...fallbackPaths].map(source.findFile).find(Boolean),
    };
}

function buildBody(json) {
    const text = coerceString(json.textContent) || convertHtmlToText(coerceString(json.textContentHtml));
    const checklistLines = coerceArray(json.listContent).map(
        (item) => formatCheckbox(item?.isChecked === true) + coerceString(item?.text),
    );
    const body = joinParagraphs(text, checklistLines.join('\n'));
    const linkLines = coerceArray(json.annotations)
        .filter((link) => coerceString(link?.url) && !body.includes(link.url))
        .map(({ title, url }) => (title ? `${coerceString(title)} (${url})` : url));
    return joinParagraphs(body, linkLines.join('\n'));
}

// Each note is one JSON file. The directory name is localized, so a note is recognized by its content.
export function* readKeepNote(json, file, { source, consumedFiles, archiveFolder }) {
    const directory = getDirectory(file.path);
    const redundantPaths = [
        `${stripExtension(file.path)}.html`,
        `${directory}Labels.txt`,
        'archive_browser.html',
    ];
    for (const path of redundantPaths) consumedFiles.add(source.findFile(path));

    yield createParsedNote({
        format: 'Google Keep',
        parent: json.isArchived === true && json.isTrashed !== true ? archiveFolder : null,
        title: coerceString(json.title),
        body: buildBody(json),
        tags: coerceArray(json.labels).map((label) => coerceString(label?.name)),
        attachments: coerceArray(json.attachments).map((item) => resolveAttachment(item, directory, source)),
        favorite: json.isPinned === true,
        trashed: json.isTrashed === true,
        createdAt: convertMicroseconds(json.createdTimestampUsec),
        editedAt: convertMicroseconds(json.userEditedTimestampUsec),
    });
}
