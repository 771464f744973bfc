import { AccessibilityInfo } from 'react-native';
import { useVault } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useKeys } from '../../components/use_keys.js';
import { useStable } from '../../components/use_stable.js';

// What a row can do. `items` are the rows on show, which leaves out hidden ones; `reveal(id)` scrolls to one.
export function useRowActions(items, reveal) {
    const vault = useVault();
    const dialogs = useDialogs();
    const indexOf = (id) => items.findIndex((item) => item.id === id);

    async function moveTo(id, index) {
        if (index < 0 || index >= items.length || index === indexOf(id)) return;
        const next = items.filter((item) => item.id !== id)[index];
        await dialogs.attempt(() => vault.moveItem(id, next?.id ?? null));
    }

    async function moveAndFollow(id, index) {
        await moveTo(id, index);
        reveal(id);
    }

    // The toast names no text, since it may outlast a lock.
    const remove = (id) =>
        dialogs.attempt(async () => dialogs.toast('To-do deleted', { undo: await vault.remove([id]) }));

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
                onPress: () => remove(id),
            },
        ];
        dialogs.menu({ label: 'To-do', items: choices, anchor });
    }

    const onFocusedRow = (work) => (event) => {
        const id = event?.target.closest('[data-todo]')?.dataset.todo;
        return id ? work(id) : false;
    };
    useKeys({
        raiseItem: onFocusedRow((id) => moveAndFollow(id, indexOf(id) - 1)),
        lowerItem: onFocusedRow((id) => moveAndFollow(id, indexOf(id) + 1)),
        remove: onFocusedRow(remove),
    });

    return useStable({
        moveTo,
        remove,
        openMenu,
        toggle: ({ id, done }) => dialogs.attempt(() => vault.setDone([id], !done)),
    });
}
