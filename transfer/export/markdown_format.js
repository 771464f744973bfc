import { formatCheckbox } from '../text/checklist.js';

// The manifest holds what a directory cannot: the folder's exact name, dates, favorite flag and lock.
export const MANIFEST_NAME = 'foldaway.json';

const formatIsoDate = (time) => new Date(time).toISOString();

// A JSON string is a valid YAML string once YAML's non-printable characters are escaped too.
const quoteYaml = (value) =>
    JSON.stringify(value).replace(
        /[\x7f-\x9f\u2028\u2029\ufeff\ufffe\uffff]/g,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );

// The `foldaway` field identifies the original record, and tells the importer to take the text verbatim.
function formatFrontMatter(entry, title, photo) {
    const origin = [entry.type, entry.id];
    if (photo) origin.push(photo.width, photo.height, photo.digest);
    const lines = [
        `title: ${quoteYaml(title)}`,
        `created: ${formatIsoDate(entry.createdAt)}`,
        `updated: ${formatIsoDate(entry.editedAt)}`,
        entry.favorite && 'favorite: true',
        entry.hasLock && 'locked: true',
        photo && `photo: ${quoteYaml(photo.name)}`,
        `foldaway: ${origin.join(' ')}`,
    ];
    return `---\n${lines.filter(Boolean).join('\n')}\n---\n\n`;
}

export function parseOriginField(value) {
    const [type, id, width, height, digest] = value.split(' ');
    if (type !== 'note' && type !== 'list') return undefined;
    return { type, id, photo: digest && { width: Number(width), height: Number(height), digest } };
}

export const formatNote = (entry, { title, body }, photo) => formatFrontMatter(entry, title, photo) + body;

export const formatList = (entry, items) =>
    formatFrontMatter(entry, entry.ownTitle) +
    items.map(({ text, done }) => `- ${formatCheckbox(done)}${text}\n`).join('');

export const createManifestEntry = (entry, path, parentPath) => ({
    path,
    parent: parentPath,
    name: entry.title,
    created: formatIsoDate(entry.createdAt),
    updated: formatIsoDate(entry.editedAt),
    favorite: entry.favorite,
    locked: entry.hasLock,
});

export const formatManifest = (folders) => JSON.stringify({ foldaway: 1, folders }, null, 2);
