import { useVault } from '../../components/app_context.js';
import { useGo } from '../../components/use_go.js';
import { useItemActions } from './use_item_actions.js';

// Item actions as used from outside the item: they also leave a note or folder that they deleted, and end the
// selection that they acted on.
export function useListActions(selection) {
    const actions = useItemActions();
    const vault = useVault();
    const go = useGo();
    const isGone = (id) => vault.entry(id)?.deleted === true;

    async function remove(ids) {
        const { folderId, itemId } = go.getState();
        const way =
            folderId && vault.entry(folderId) ? [...vault.path(folderId).map(({ id }) => id), folderId] : [];
        if (!(await actions.remove(ids))) return false;
        if (folderId && isGone(folderId))
            go.to({ folderId: way.findLast((id) => !isGone(id)) ?? null }, { replace: true });
        if (itemId && itemId === go.getState().itemId && isGone(itemId))
            go.to({ open: [] }, { replace: true });
        return true;
    }

    const ending =
        (action) =>
        async (...args) => {
            if (await action(...args)) selection?.end();
        };
    const forOne = (action) => (ids) => [ids].flat().length === 1 && action(ids);

    return {
        toggleFavorite: ending(actions.toggleFavorite),
        toggleLock: ending(forOne(actions.toggleLock)),
        rename: ending(forOne(actions.rename)),
        move: ending(actions.move),
        moveTo: ending(actions.moveTo),
        remove: ending(remove),
    };
}
