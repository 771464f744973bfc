// The menu for one item or several. `actions` comes from useItemActions.
export function itemMenu(entries, actions) {
    const ids = entries.map(({ id }) => id);
    const only = entries.length === 1 && entries[0];
    const starred = entries.every(({ favorite }) => favorite);
    const item = (label, icon, shortcut, action) => ({ label, icon, shortcut, onPress: () => action(ids) });
    return [
        item(
            starred ? 'Remove favorite' : 'Favorite',
            starred ? 'star-off-outline' : 'star-outline',
            'favorite',
            actions.toggleFavorite,
        ),
        only && item('Rename', 'pencil-outline', 'rename', actions.rename),
        item('Move', 'folder-move-outline', 'move', actions.move),
        only &&
            item(
                only.hasLock ? 'Remove lock' : 'Lock',
                only.hasLock ? 'lock-open-variant-outline' : 'lock-outline',
                'lock',
                actions.toggleLock,
            ),
        { ...item('Delete', 'trash-can-outline', undefined, actions.remove), danger: true, divided: true },
    ].filter(Boolean);
}

// The same actions as key bindings. `target` gives the ids to act on.
export function itemKeys(actions, target) {
    const bind = (action) => () => void action(target());
    return {
        favorite: bind(actions.toggleFavorite),
        rename: bind(actions.rename),
        move: bind(actions.move),
        lock: bind(actions.toggleLock),
        remove: bind(actions.remove),
    };
}
