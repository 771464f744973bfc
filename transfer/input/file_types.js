import { hasBackupMagic } from '../backup/encrypted_file.js';
import { hasAsciiAt } from './bytes.js';
import { getExtension } from './paths.js';

const SIGNATURE_LENGTH = 1024;
const TAR_MAGIC_OFFSET = 257;

const TYPES_BY_EXTENSION = new Map([
    ['enex', 'enex'],
    ['json', 'json'],
    ['md', 'text'],
    ['markdown', 'text'],
    ['mdown', 'text'],
    ['mkd', 'text'],
    ['txt', 'text'],
    ['text', 'text'],
    ['zip', 'zip'],
    ['jex', 'tar'],
    ['tar', 'tar'],
    ['tgz', 'gzip'],
    ['gz', 'gzip'],
]);

export const getTypeFromPath = (path) => TYPES_BY_EXTENSION.get(getExtension(path));

export const isArchiveType = (type) => type === 'zip' || type === 'tar' || type === 'gzip';

// A download or a share sheet may rename a file, so its signature takes precedence over its extension.
export async function detectFileType(file) {
    const signature = await file.read(0, SIGNATURE_LENGTH);
    if (hasBackupMagic(signature)) return 'backup';
    if (hasAsciiAt(signature, 0, 'PK\x03\x04')) return 'zip';
    if (hasAsciiAt(signature, 0, '\x1f\x8b')) return 'gzip';
    if (hasAsciiAt(signature, TAR_MAGIC_OFFSET, 'ustar') && signature.includes(0)) return 'tar';
    if (/^[^<]{0,8}<[\s\S]*en-export/.test(String.fromCharCode(...signature))) return 'enex';
    return getExtension(file.path) ? getTypeFromPath(file.path) : 'text';
}
