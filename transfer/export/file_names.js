import { collapseWhitespace } from '../text/lines.js';

// 80 UTF-16 units are at most 240 bytes, which leaves room for a suffix within the usual limit of 255.
const MAX_NAME_LENGTH = 80;
const FORBIDDEN_CHARACTERS =
    /[\0-\x1f\x7f-\x9f<>:"/\\|?*\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufffe\uffff]/g;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(\.|$)/i;
// The importer ignores these names, or takes them for another app's files.
const IMPORTER_RESERVED_NAME = /^(__MACOSX$|Thumbs\.db$|desktop\.ini$|[0-9a-f]{32}$|Standard.Notes.Backup)/i;

function sanitizeName(title, maxLength) {
    const printable = title.replace(FORBIDDEN_CHARACTERS, ' ').replace(LONE_SURROGATE, ' ');
    const name = collapseWhitespace(printable.normalize('NFC'))
        .slice(0, maxLength)
        .replace(LONE_SURROGATE, '')
        .replace(/^[. ]+|[. ]+$/g, '');
    if (WINDOWS_DEVICE_NAME.test(name) || IMPORTER_RESERVED_NAME.test(name)) return `_${name}`;
    return name || 'Untitled';
}

// Windows and macOS compare names without regard to case or Unicode normalization.
const getCollisionKey = (name) => name.normalize('NFD').toLowerCase().toUpperCase();

// Returns `allocateName(title, {extensions, maxLength})` for one directory. Each name that it returns is unique
// with every one of `extensions` appended.
export function createNameAllocator(reservedNames = []) {
    const usedKeys = new Set(reservedNames.map(getCollisionKey));
    const nextSuffixes = new Map();
    return function allocateName(title, { extensions = [''], maxLength = MAX_NAME_LENGTH } = {}) {
        const baseName = sanitizeName(title, Math.min(maxLength, MAX_NAME_LENGTH));
        const baseKey = getCollisionKey(baseName + extensions[0]);
        for (let suffix = nextSuffixes.get(baseKey) ?? 1; ; suffix++) {
            const name = suffix === 1 ? baseName : `${baseName} (${suffix})`;
            const keys = extensions.map((extension) => getCollisionKey(name + extension));
            if (keys.some((key) => usedKeys.has(key))) continue;
            keys.forEach((key) => usedKeys.add(key));
            nextSuffixes.set(baseKey, suffix + 1);
            return name;
        }
    };
}
