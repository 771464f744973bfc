import { makeTheme } from '../../theme/make_theme.js';
import { DEFAULT_LIST_ID } from '../../vault/records/ids.js';
import { buildItemUrl, FAVORITES_URL, TODO_URL } from '../links/links.js';

const MAX_FAVORITE_COUNT = 3;

// `icon` names an Android drawable, `symbol` an SF Symbol, and the colors are palette keys.
const ROW_STYLES = {
    folder: { icon: 'folder', symbol: 'folder.fill', iconColor: 'accent', titleColor: 'text' },
    note: { icon: 'note', symbol: 'doc.text', iconColor: 'quiet', titleColor: 'accent' },
    list: { icon: 'list', symbol: 'checklist', iconColor: 'quiet', titleColor: 'accent' },
};
const TODO_STYLE = { ...ROW_STYLES.list, iconColor: 'accent', titleColor: 'text' };
const LOCKED_ROW = {
    title: 'Locked',
    icon: 'lock',
    symbol: 'lock.fill',
    iconColor: 'quiet',
    titleColor: 'quiet',
};

// `isProtected` stays true while the item is unlocked for the session, unlike `isLocked`.
function buildFavoriteRow(entry) {
    const row = entry.isProtected ? LOCKED_ROW : { ...ROW_STYLES[entry.type], title: entry.title };
    return { ...row, url: buildItemUrl(entry.id) };
}

function buildTodoSummary(list) {
    if (!list || list.deleted) return { ...TODO_STYLE, title: 'To-do', detail: 'Tap to add an item' };
    if (list.isProtected) return { ...LOCKED_ROW, detail: 'Tap to open' };
    return { ...TODO_STYLE, title: list.title, detail: describeProgress(list) };
}

function describeProgress({ count, doneCount }) {
    if (count === 0) return 'Tap to add an item';
    return count === doneCount ? 'All done' : `${count - doneCount} to do`;
}

function buildPalette({ themeColor, appearance }, systemColorScheme) {
    const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
    const { page, card, text, quiet, accent } = makeTheme(themeColor, colorScheme === 'dark').colors;
    return { page, card, text, quiet, accent };
}

// Returns everything that is written to widget storage. It must contain no null, which UserDefaults rejects.
export function buildWidgetContent(vault, settings) {
    const favoriteIds = vault?.favorites().slice(0, MAX_FAVORITE_COUNT) ?? [];
    return {
        colors: { light: buildPalette(settings, 'light'), dark: buildPalette(settings, 'dark') },
        todo: { ...buildTodoSummary(vault?.entry(DEFAULT_LIST_ID)), url: TODO_URL },
        favorites: {
            title: 'Favorites',
            hint: 'Star a note to pin it here',
            url: FAVORITES_URL,
            rows: favoriteIds.map((id) => buildFavoriteRow(vault.entry(id))),
        },
    };
}
