import { AccessibilityInfo } from 'react-native';
import { useVault } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useKeys } from '../../components/use_keys.js';
import { useStable } from '../../components/use_stable.js';
import { useHideDone } from './use_hide_done.js';
import { createRowKeyHandler, useRowFocus } from './use_row_focus.js';

// What a row can do. `items` excludes hidden rows; `views.reveal(id)` scrolls to one.
export function useRowActions(listId, items, views) {
    const vault = useVault();
    const dialogs = useDialogs();
    const [isDoneHidden] = useHideDone(listId);
    const { moveFocusFrom } = useRowFocus(items, views);
    const indexOf = (id) => items.findIndex((item) => item.id === id);

    async function moveTo(id, index) {
        if (index < 0 || index >= items.length || index === indexOf(id)) return;
        const next = items.filter((item) => item.id !== id)[index];
        await dialogs.attempt(() => vault.moveItem(id, next?.id ?? null));
    }

    async function moveAndFollow(id, index) {
        await moveTo(id, index);
        views.reveal(id);
    }

    // The toast names no text, since it may outlast a lock.
    function removeItem(id) {
        moveFocusFrom(id);
        return dialogs.attempt(async () =>
            dialogs.toast('To-do deleted', { undo: await vault.remove([id]) }),
        );
    }

    function toggleItem({ id, done }) {
        if (isDoneHidden && !done) moveFocusFrom(id);
        return dialogs.attempt(() => vault.setDone([id], !done));
    }

    async function insertItemsAfter(id, texts) {
        const nextItem = items[indexOf(id) + 1];
        const newIds = await vault.addItems(listId, texts);
        if (nextItem) for (const newId of newIds) await vault.moveItem(newId, nextItem.id);
    }

    function openMenu(id, anchor) {
        const [index, last] = [indexOf(id), items.length - 1];
        const move = (label, icon, to, shortcut) => ({
            label,
            icon,
            shortcut,
            disabled: to === index || to < 0 || to > last,
            async onPress() {
                await moveAndFollow(id, to);
                AccessibilityInfo.announceForAccessibility(`Moved to ${to + 1} of ${items.length}`);
            },
        });
        const choices = [
            move('Move up', 'arrow-up', index - 1, 'raiseItem'),
            move('Move down', 'arrow-down', index + 1, 'lowerItem'),
            move('Move to top', 'arrow-collapse-up', 0),
            move('Move to bottom', 'arrow-collapse-down', last),
            {
                label: 'Delete',
                icon: 'trash-can-outline',
                danger: true,
                divided: true,
                onPress: () => removeItem(id),
            },
        ];
        dialogs.menu({ label: 'To-do', items: choices, anchor });
    }

    useKeys({
        raiseItem: createRowKeyHandler((id) => moveAndFollow(id, indexOf(id) - 1)),
        lowerItem: createRowKeyHandler((id) => moveAndFollow(id, indexOf(id) + 1)),
        remove: createRowKeyHandler(removeItem),
    });

    return useStable({
        moveTo,
        removeItem,
        openMenu,
        toggleItem,
        insertItemsAfter,
    });
}
