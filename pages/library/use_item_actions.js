import { useVault } from '../../components/app_context.js';
import { TYPE_NAMES } from '../../components/describe_entry.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import { usePasscode } from '../lock/use_passcode.js';
import { describeDeletion, describeDone, nameItems } from './item_wording.js';
import { usePickFolder } from './use_pick_folder.js';
import { useUnlockItems } from './use_unlock_items.js';

// What can be done to folders, notes and lists, with the passcode, questions, errors and Undo that go with it.
// Each action takes an id or several, and resolves with whether it was done.
export function useItemActions() {
    const vault = useVault();
    const dialogs = useDialogs();
    const go = useGo();
    const passcode = usePasscode();
    const unlock = useUnlockItems();
    const pickFolder = usePickFolder();

    const action = (work) => async (idOrIds) => {
        const entries = [idOrIds]
            .flat()
            .map((id) => vault.entry(id))
            .filter(Boolean);
        const ids = entries.map(({ id }) => id);
        return entries.length > 0 && (await dialogs.attempt(() => work(entries, ids))) === true;
    };

    return {
        open: go.item,

        toggleFavorite: action(async (entries, ids) => {
            await vault.setFavorite(ids, !entries.every(({ favorite }) => favorite));
            return true;
        }),

        toggleLock: action(async ([entry]) => {
            if (!(await unlock([entry.id]))) return false;
            if (entry.hasLock) await vault.removeLock(entry.id);
            else if (await passcode.ensureSet()) await vault.lock(entry.id);
            else return false;
            return true;
        }),

        rename: action(async ([entry]) => {
            if (!(await unlock([entry.id]))) return false;
            const name = await dialogs.prompt({
                title: `Rename ${TYPE_NAMES[entry.type]}`,
                label: entry.type === 'folder' ? 'Folder name' : 'Title',
                initial: vault.entry(entry.id).ownTitle,
                submit: (text) => vault.rename(entry.id, text),
            });
            return name !== undefined;
        }),

        move: action(async (entries, ids) => {
            if (!(await unlock(ids))) return false;
            const undo = await pickFolder({
                title: `Move ${nameItems(entries)}`,
                confirmLabel: 'Move here',
                submit: (folderId) => vault.move(ids, folderId),
            });
            if (undo) dialogs.toast(describeDone(entries, 'moved'), { undo });
            return Boolean(undo);
        }),

        moveTo: (idOrIds, folderId) =>
            action(async (entries, ids) => {
                if (!(await unlock([...ids, folderId]))) return false;
                dialogs.toast(describeDone(entries, 'moved'), { undo: await vault.move(ids, folderId) });
                return true;
            })(idOrIds),

        remove: action(async (entries, ids) => {
            if (!(await passcode.unlock(ids))) return false;
            const confirmed =
                entries.every(({ type }) => type !== 'folder') ||
                (await dialogs.confirm({
                    title: `Delete ${nameItems(entries)}?`,
                    message: describeDeletion(vault.countWithin(ids), ids.length > 1),
                    confirmLabel: 'Delete',
                    danger: true,
                }));
            if (!confirmed) return false;
            // Text saved after the deletion would bring its note back.
            await vault.flushDrafts();
            dialogs.toast(describeDone(entries, 'deleted'), { undo: await vault.remove(ids) });
            return true;
        }),
    };
}
