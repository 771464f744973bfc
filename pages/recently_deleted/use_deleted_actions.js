import { useVault } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { describeCounts, describeDone, nameItems } from '../library/item_wording.js';
import { usePasscode } from '../lock/use_passcode.js';

export function useDeletedActions() {
    const vault = useVault();
    const dialogs = useDialogs();
    const passcode = usePasscode();

    async function restore(entry) {
        if (entry.isLocked && !(await passcode.unlock([entry.id]))) return;
        await vault.restore([entry.id]);
        dialogs.toast(describeDone([entry], 'restored'));
    }

    async function deleteForever(ids) {
        if (!(await passcode.unlock(ids))) return;
        const entries = ids.map(vault.entry).filter(Boolean);
        const inside = describeCounts(vault.countWithin(ids));
        const confirmed = await dialogs.confirm({
            title: `Delete ${nameItems(entries)} forever?`,
            message: `${inside ? `This also deletes the ${inside} inside. ` : ''}It happens on every device, and can't be undone.`,
            confirmLabel: 'Delete forever',
            danger: true,
        });
        if (!confirmed) return;
        // Another device may have restored or edited one while the question was up.
        await vault.deleteForever(ids.filter((id) => vault.entry(id)?.deleted));
    }

    return {
        unlock: (id) => passcode.unlock([id]),
        restore: (entry) => dialogs.attempt(() => restore(entry)),
        deleteForever: (ids) => dialogs.attempt(() => deleteForever(ids)),
    };
}
