import { useParts, useVault } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { exportMarkdown } from '../../transfer/export/export_markdown.js';
import { formatLocalDate } from '../../transfer/text/dates.js';
import { usePasscode } from '../lock/use_passcode.js';
import LockedItemsDialog from './locked_items_dialog.js';
import { describeExport } from './messages.js';

const listLockedIds = (library) => library.lockedWithin(null).filter((id) => !library.entry(id)?.deleted);

export function useExport(store) {
    const parts = useParts();
    const vault = useVault();
    const dialogs = useDialogs();
    const passcode = usePasscode();

    // Offers to unlock what is locked in `library`, once per passcode. Returns false if the user cancels.
    async function confirmLockedItems(library) {
        for (let isRetry = false; listLockedIds(library).length > 0; isRetry = true) {
            const choice = await dialogs.show(LockedItemsDialog, { isRetry });
            if (choice !== 'include') return choice === 'exclude';
            const proof = await passcode.ask('Export locked items');
            if (!proof) return false;
            library.unlock(listLockedIds(library), proof);
        }
        return true;
    }

    return async function exportLibrary() {
        await vault.flushDrafts();
        const library = vault.withOwnLocks();
        if (!(await confirmLockedItems(library))) return;
        const file = { name: `Foldaway ${formatLocalDate(Date.now())}.zip`, mimeType: 'application/zip' };
        const result = await store.saveFile(file, { title: 'Exporting', unit: 'item' }, (write, options) =>
            exportMarkdown(parts, library, write, options),
        );
        if (result) store.set({ notice: describeExport(result) });
    };
}
