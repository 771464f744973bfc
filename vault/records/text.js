import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';

// The first `length` characters, never half of one.
export const cut = (text, length) =>
    text.length <= length ? text : [...text.slice(0, length * 2)].slice(0, length).join('');

export const fits = (text, length) => cut(text, length).length === text.length;

function checked(text, length, what) {
    if (!fits(text, length)) throw new Refusal('too_long', `${what} can have at most ${length} characters`);
    return text;
}

function checkedLine(text, length, what) {
    const line = text.replace(/[\r\n]+/g, ' ').trim();
    if (!line) throw new Refusal('empty', `${what} can't be empty`);
    return checked(line, length, what);
}

export const checkedTitle = {
    folder: (name) => checkedLine(name, LIMITS.folderNameLength, 'A folder name'),
    list: (title) => checkedLine(title, LIMITS.titleLength, "A list's title"),
    note: (title) => checked(title, LIMITS.titleLength, 'A title'),
};

export const checkedItemText = (text) => checkedLine(text, LIMITS.itemLength, 'A to-do');

export function checkedBody(body, codec) {
    const mayBeTooLarge = body.length * 3 > LIMITS.bodySize;
    if (mayBeTooLarge && (body.length > LIMITS.bodySize || codec.toUtf8(body).length > LIMITS.bodySize)) {
        throw new Refusal(
            'too_long',
            'A note can hold at most 2 MB of text. Move some of it to another note',
        );
    }
    return body;
}

// Equal for names that differ only in case.
export const nameKey = (name) => name.normalize('NFC').toUpperCase().toLowerCase();
