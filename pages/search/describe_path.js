const SEPARATOR = ' › ';
// About one line of a result row on a phone.
const MAX_FULL_PATH_LENGTH = 40;

// Returns a path such as "Work › Admin". Above MAX_FULL_PATH_LENGTH it keeps only its first and last folder.
export function describePath(vault, id) {
    const titles = vault.path(id).map(({ title }) => title);
    if (titles.length === 0) return 'Library';
    const fullPath = titles.join(SEPARATOR);
    if (titles.length <= 2 || fullPath.length <= MAX_FULL_PATH_LENGTH) return fullPath;
    return [titles[0], '…', titles.at(-1)].join(SEPARATOR);
}
