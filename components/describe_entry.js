export const TYPE_ICONS = { folder: 'folder', note: 'text-box-outline', list: 'format-list-checks' };

export const TYPE_NAMES = { folder: 'folder', note: 'note', list: 'to-do list', item: 'to-do' };

export const titleOf = (entry) => entry.title || 'Untitled';
