// Paths are relative to a picked directory or an archive, with forward slashes.

export const getBaseName = (path) => path.slice(path.lastIndexOf('/') + 1);

// Returns '' at the root, and otherwise a path with a trailing slash.
export const getDirectory = (path) => path.slice(0, path.lastIndexOf('/') + 1);

// Like getDirectory, but `path` may also be a directory with a trailing slash.
export const getParentDirectory = (path) => getDirectory(path.slice(0, -1));

// Returns the extension in lower case, without the dot.
export const getExtension = (path) => /[^/]\.([a-z0-9]{1,10})$/i.exec(path)?.[1].toLowerCase() ?? '';

export function stripExtension(path) {
    const extension = getExtension(path);
    return extension ? path.slice(0, -extension.length - 1) : path;
}

export const getStem = (path) => stripExtension(getBaseName(path));

export function normalizePath(path) {
    const segments = [];
    for (const segment of path.normalize('NFC').split(/[/\\]/)) {
        if (segment === '..') segments.pop();
        else if (segment && segment !== '.') segments.push(segment);
    }
    return segments.join('/');
}

export function findCommonDirectory(paths) {
    let directory = getDirectory(paths[0] ?? '');
    for (const path of paths) {
        while (!path.startsWith(directory)) directory = getParentDirectory(directory);
    }
    return directory;
}
