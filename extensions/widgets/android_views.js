// Maps widget content to the view ids of the layouts in res/layout, for RemoteViewsBuilder.kt to apply.
// Each color is a light and dark pair, so that the launcher follows dark mode while the app is closed.
export function buildAndroidViews({ colors, todo, favorites }) {
    const getColorPair = (name) => ({ light: colors.light[name], dark: colors.dark[name] });
    const buildIcon = ({ icon, iconColor }) => ({
        image: `widget_icon_${icon}`,
        tint: getColorPair(iconColor),
    });
    const buildRow = (row) => ({
        layout: 'widget_row',
        views: {
            widget_row: { url: row.url },
            widget_row_card: { tint: getColorPair('card') },
            widget_row_icon: buildIcon(row),
            widget_row_title: { text: row.title, color: getColorPair(row.titleColor) },
        },
    });
    const hint = {
        layout: 'widget_hint',
        views: { widget_hint: { text: favorites.hint, color: getColorPair('quiet') } },
    };

    return {
        todo: {
            layout: 'widget_todo',
            views: {
                widget_root: { url: todo.url },
                widget_page: { tint: getColorPair('page') },
                widget_icon: buildIcon(todo),
                widget_title: { text: todo.title, color: getColorPair(todo.titleColor) },
                widget_detail: { text: todo.detail, color: getColorPair('quiet') },
            },
        },
        favorites: {
            layout: 'widget_favorites',
            views: {
                widget_root: { url: favorites.url },
                widget_page: { tint: getColorPair('page') },
                widget_icon: { tint: getColorPair('accent') },
                widget_title: { text: favorites.title, color: getColorPair('text') },
                widget_rows: { children: favorites.rows.length > 0 ? favorites.rows.map(buildRow) : [hint] },
            },
        },
    };
}
