const MOST_IN_FULL = 3;

// "Work › Admin". A deep path keeps its two ends.
export function describePath(vault, id) {
    const path = vault.path(id);
    const shown = path.length > MOST_IN_FULL ? [path[0], { title: '…' }, ...path.slice(-2)] : path;
    return shown.map(({ title }) => title).join(' › ') || 'Library';
}
