import { createHash } from 'node:crypto';
import { zipSync } from 'fflate';
import { packTar } from 'modern-tar';

// Builders for small exports. `files` is always {path: text or bytes}.

export const FILE_MODIFIED_AT = Date.UTC(2024, 4, 6, 12);

export const toByteEntries = (files) =>
    Object.entries(files).map(([path, content]) => [path, Buffer.from(content)]);

export const prefixPaths = (directory, files) =>
    Object.fromEntries(Object.entries(files).map(([path, content]) => [`${directory}/${path}`, content]));

export const buildZip = (files, options) =>
    Buffer.from(zipSync(Object.fromEntries(toByteEntries(files)), { mtime: FILE_MODIFIED_AT, ...options }));

export const buildTar = (files) =>
    packTar(
        toByteEntries(files).map(([name, body]) => ({
            header: { name, size: body.length, mtime: new Date(FILE_MODIFIED_AT) },
            body,
        })),
    );

// Node has no image decoder, so the stub in support.js accepts any bytes with this prefix.
export const buildImage = (name) => Buffer.from(`image ${name}`);

export const buildEnex = (...notes) =>
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<!DOCTYPE en-export SYSTEM "http://xml.evernote.com/pub/evernote-export4.dtd">\n' +
    `<en-export application="Evernote">\n${notes.join('\n')}\n</en-export>\n`;

const DEFAULT_DATES = '<created>20200102T030405Z</created><updated>20210203T040506Z</updated>';

export const buildEnexNote = (title, html, { dates = DEFAULT_DATES, children = [] } = {}) =>
    `<note>\n<title>${title}</title>${dates}<note-attributes><author>A</author></note-attributes>\n<content>\n` +
    `<![CDATA[<?xml version="1.0"?><!DOCTYPE en-note SYSTEM "enml2.dtd"><en-note>${html}</en-note> ]]>\n` +
    `</content>${children.join('')}</note>`;

export const buildEnexResource = (name, mime, bytes) =>
    `<resource><data encoding="base64">\n${Buffer.from(bytes).toString('base64').replace(/.{76}/g, '$&\n')}\n</data>` +
    `<mime>${mime}</mime><resource-attributes><file-name>${name}</file-name></resource-attributes></resource>`;

export const buildEnexMedia = (bytes) =>
    `<en-media type="image/png" hash="${createHash('md5').update(bytes).digest('hex')}"/>`;

export const buildKeepNote = (fields) =>
    JSON.stringify({
        color: 'DEFAULT',
        isTrashed: false,
        userEditedTimestampUsec: 1600000000123456,
        ...fields,
    });

export const buildSimplenoteJson = (activeNotes, trashedNotes = []) =>
    JSON.stringify({ activeNotes, trashedNotes });

export const STANDARD_NOTES_FILE_NAME = 'Standard Notes Backup and Import File.txt';
export const buildStandardNotesJson = (...items) => JSON.stringify({ version: '004', items });
export const buildStandardNotesItem = (contentType, uuid, content) => ({
    uuid,
    content_type: contentType,
    content,
    created_at: '2020-01-02T03:04:05.000Z',
    updated_at: '2022-01-01T00:00:00.000Z',
});

const JOPLIN_TYPES = { note: 1, folder: 2, resource: 4, tag: 5, noteTag: 6 };

export const toJoplinId = (number) => String(number).padStart(32, 'a');

export function buildJoplinFile(number, type, text, fields = {}) {
    const id = toJoplinId(number);
    const lines = Object.entries({ id, ...fields, type_: JOPLIN_TYPES[type] }).map((pair) => pair.join(': '));
    return { [`${id}.md`]: (text === null ? '' : `${text}\n\n`) + lines.join('\n') };
}
