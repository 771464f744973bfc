import FolderPicker from '../../components/folders/folder_picker.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { usePasscode } from '../lock/use_passcode.js';

// pickFolder({title, confirmLabel, startIn, submit}) resolves with the folder's id (null for the root), or with
// what `submit(folderId)` returns. Undefined if cancelled. A locked folder asks for the passcode on the way in.
export function usePickFolder() {
    const dialogs = useDialogs();
    const passcode = usePasscode();
    return (options) => dialogs.show(FolderPicker, { ...options, mayEnter: (id) => passcode.unlock([id]) });
}
