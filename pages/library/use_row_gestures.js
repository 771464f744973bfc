import { useVault } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { watchForDrag } from './drag_items.js';
import { itemMenu } from './item_menu.js';

// The menu and the drag that rows of the list and of the folder tree share. `idsFor(id)` gives what a gesture
// on a row applies to, and `firstItems(id)` what leads its menu.
export function useRowGestures({ actions, idsFor, firstItems }) {
    const vault = useVault();
    const dialogs = useDialogs();
    return {
        showMenu(id, event) {
            // A mouse long press starts a drag. Only a touch long press opens the menu.
            if (event.nativeEvent.type === 'mousedown') return;
            event.preventDefault();
            const first = firstItems(id);
            const [next, ...rest] = itemMenu(
                idsFor(id).map((each) => vault.entry(each)),
                actions,
            );
            const { pageX: x = 0, pageY: y = 0 } = event.nativeEvent;
            dialogs.menu({
                label: 'Actions',
                items: [...first, { ...next, divided: first.length > 0 }, ...rest],
                anchor: { x, y },
            });
        },
        startDrag(id, event) {
            if (!inBrowser) return;
            const drop = (ids, folderId) =>
                actions.moveTo(
                    ids.filter((each) => vault.entry(each)?.parentId !== folderId),
                    folderId,
                );
            watchForDrag(event, { pickUp: () => idsFor(id), drop });
        },
    };
}
