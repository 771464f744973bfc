import { THEME_COLORS } from '../../theme/palettes.js';
import { fold } from '../../vault/search/fold.js';
import { parseQuery } from '../../vault/search/query.js';

const ICONS = {
    search: 'magnify',
    findInNote: 'text-search',
    newNote: 'plus',
    newList: 'playlist-plus',
    newFolder: 'folder-plus-outline',
    favorite: 'star-outline',
    move: 'folder-move-outline',
    lock: 'lock-outline',
    rename: 'pencil-outline',
    remove: 'trash-can-outline',
    undo: 'undo',
    lockNow: 'lock',
};

// A command is {label, icon, shortcut?, run}. `bound` are those of the screens in front.
export function listCommands(bound, go, settings) {
    const command = (label, icon, run) => ({ label, icon, run });
    const setting = (label, icon, patch) => command(label, icon, () => settings.set(patch));
    return [
        ...bound.map(({ name, label, run }) => ({
            label,
            icon: ICONS[name] ?? 'keyboard-outline',
            shortcut: name,
            run,
        })),
        command('Library', 'folder-outline', () => go.folder(null)),
        command('Favorites', 'star-outline', () => go.tab('Favorites')),
        command('Settings', 'cog-outline', () => go.tab('Settings')),
        command('Recently deleted', 'trash-can-outline', () => go.page('RecentlyDeleted')),
        command('Import and export', 'swap-vertical', () => go.page('Transfer')),
        setting('Light appearance', 'white-balance-sunny', { appearance: 'light' }),
        setting('Dark appearance', 'weather-night', { appearance: 'dark' }),
        setting('System appearance', 'theme-light-dark', { appearance: 'system' }),
        ...Object.entries(THEME_COLORS).map(([themeColor, { label }]) =>
            setting(`${label} theme color`, 'palette-outline', { themeColor }),
        ),
    ];
}

// The matching commands among the items that were found: exact names first, then names that start with the
// query. An item wins a tie, so that Enter on a half-typed title opens it and never runs Delete.
export function rankChoices(items, commands, query) {
    const terms = parseQuery(query);
    const typed = terms.join(' ');
    const closeness = ({ label }) => Number(fold(label) === typed) + Number(fold(label).startsWith(typed));
    const matching = commands.filter(({ label }) => terms.every((term) => fold(label).includes(term)));
    return [...items, ...matching].sort((one, other) => closeness(other) - closeness(one));
}
