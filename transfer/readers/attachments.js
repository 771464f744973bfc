import { decodeBase64 } from '../input/base64.js';
import { createMemoryFile } from '../input/bytes.js';
import { getExtension } from '../input/paths.js';

const IMAGE_TYPE = /^(jpe?g|png|gif|webp|bmp|hei[cf]|avif|tiff?)$/;
const DATA_URL_PREFIX = /^data:([^,;]{0,100})([^,]{0,100}),/;

export const isImage = ({ name = '', mime = '' }) =>
    IMAGE_TYPE.test(mime.replace('image/', '')) || IMAGE_TYPE.test(getExtension(name));

export const isAvailableImage = (attachment) => Boolean(attachment.file) && isImage(attachment);

// Completes a `name` that is empty or has no extension from the `mime` type.
export function getAttachmentName(name, mime) {
    if (getExtension(name)) return name;
    const subtype = /^\w+\/(\w{1,5})(\+|$)/.exec(mime)?.[1] ?? 'bin';
    const extension = subtype.replace('jpeg', 'jpg').replace('plain', 'txt');
    const defaultName = mime.startsWith('image/') ? 'Picture' : 'Attachment';
    return `${name || defaultName}.${extension}`;
}

// Returns `text` unchanged if it is not valid percent-encoding, as in "100%.png".
export function decodePercentEscapes(text) {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
    }
}

// A `replaceElement` step for convertHtmlToText: if `src` is a data URL, appends its file to `attachments`.
export function extractDataUrl({ src = '', alt = '' }, attachments, codec) {
    const match = DATA_URL_PREFIX.exec(src);
    if (!match) return null;
    const [prefix, mime, parameters] = match;
    const data = decodePercentEscapes(src.slice(prefix.length));
    const bytes = parameters.endsWith(';base64') ? decodeBase64(data, codec) : codec.toUtf8(data);
    attachments.push({ name: getAttachmentName(alt, mime), mime, file: createMemoryFile(bytes) });
    return { text: '' };
}
