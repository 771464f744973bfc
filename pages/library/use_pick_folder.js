import FolderPicker from '../../components/folders/folder_picker.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useUnlockItems } from './use_unlock_items.js';

// pickFolder({title, confirmLabel, startIn, submit}) resolves with the folder's id (null for the root), or with
// what `submit(folderId)` returns. Undefined if cancelled. A locked folder asks for the passcode on the way in.
export function usePickFolder() {
    const dialogs = useDialogs();
    const unlock = useUnlockItems();
    return (options) => dialogs.show(FolderPicker, { ...options, mayEnter: (id) => unlock([id]) });
}
