import { useVault } from '../app_context.js';
import { useDialogs } from '../use_dialogs.js';

// Asks for a name, and resolves with the new folder's id.
export function useNewFolder() {
    const vault = useVault();
    const dialogs = useDialogs();
    return (parentId) =>
        dialogs.prompt({
            title: 'New folder',
            label: 'Folder name',
            confirmLabel: 'Create',
            submit: (name) => vault.createFolder(parentId, name),
        });
}
