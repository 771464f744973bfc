import { useVault } from '../../components/app_context.js';
import { useNewFolder } from '../../components/folders/use_new_folder.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import { useUnlockItems } from './use_unlock_items.js';

// Makes a note, a to-do list or a folder in a folder. The names match the key table's.
export function useCreate() {
    const vault = useVault();
    const dialogs = useDialogs();
    const go = useGo();
    const unlock = useUnlockItems();
    const newFolder = useNewFolder();

    async function newList(folderId) {
        // The default list lives at the root, so it is no answer to a list asked for under a lock.
        if (!vault.hasLists() && !(folderId && vault.entry(folderId)?.isProtected)) {
            go.item(await vault.defaultList());
            if (folderId) dialogs.toast('Your first list is “To-do”, at the top of the Library');
            return;
        }
        const id = await dialogs.prompt({
            title: 'New to-do list',
            label: 'Title',
            confirmLabel: 'Create',
            submit: (title) => vault.createList(folderId, title),
        });
        if (id) go.item(id);
    }

    const inOpenFolder = (create) => (folderId) =>
        dialogs.attempt(async () => {
            if (await unlock([folderId])) await create(folderId);
        });

    return {
        newNote: inOpenFolder(go.newNote),
        newList: inOpenFolder(newList),
        newFolder: inOpenFolder(newFolder),
    };
}

export const creationMenu = (create, folderId) =>
    [
        ['New note', 'text-box-plus-outline', 'newNote'],
        ['New to-do list', 'format-list-checks', 'newList'],
        ['New folder', 'folder-plus-outline', 'newFolder'],
    ].map(([label, icon, shortcut]) => ({
        label,
        icon,
        shortcut,
        onPress: () => create[shortcut](folderId),
    }));
