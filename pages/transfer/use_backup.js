import { useParts, useVault } from '../../components/app_context.js';
import { formatDateTime } from '../../components/format_date.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { openBackup, saveBackup } from '../../transfer/backup/backup.js';
import { formatLocalDate } from '../../transfer/text/dates.js';
import { usePasscode } from '../lock/use_passcode.js';
import { describeBackup } from './messages.js';
import PassphraseDialog, { PASSPHRASE_FIELD_PROPS } from './passphrase_dialog.js';

export function useBackup(store) {
    const parts = useParts();
    const vault = useVault();
    const dialogs = useDialogs();
    const passcode = usePasscode();

    // A backup bypasses every lock, and a vault has two passcodes if two devices each set one.
    async function verifyAllPasscodes(title) {
        const verifiedIds = new Set();
        while (vault.security.passcodes().some(({ id }) => !verifiedIds.has(id))) {
            const proof = await passcode.ask(verifiedIds.size > 0 ? 'The other passcode' : title);
            if (!proof) return false;
            proof.passcodeIds.forEach((id) => verifiedIds.add(id));
        }
        return true;
    }

    async function createBackup() {
        // The passphrase comes first: fetching it from a password manager backgrounds the app, and a passcode
        // entered before that must not stay valid.
        const passphrase = await dialogs.show(PassphraseDialog);
        if (!passphrase || !(await verifyAllPasscodes('Save a backup'))) return;
        const name = `Foldaway backup ${formatLocalDate(Date.now())}.foldaway`;
        const file = { name, mimeType: 'application/octet-stream' };
        const result = await store.saveFile(file, { title: 'Saving the backup' }, (write, options) =>
            saveBackup(parts, vault, passphrase, write, options),
        );
        if (result) store.set({ notice: describeBackup(result) });
    }

    async function restoreBackup(file) {
        const backup = await dialogs.prompt({
            title: 'Restore this backup',
            message: 'Its notes join your library. Nothing newer is replaced.',
            label: 'Passphrase',
            confirmLabel: 'Continue',
            ...PASSPHRASE_FIELD_PROPS,
            submit: (passphrase) => openBackup(parts, file, passphrase),
        });
        if (!backup || !(await verifyAllPasscodes('Restore a backup'))) return;
        const isVerified = await store.runTask({ title: 'Checking the backup' }, async (options) => {
            await backup.verify(options);
            return true;
        });
        if (!isVerified) return;
        // A partial restore would leave notes without their folders, so only verification is cancellable.
        await store.runTask({ title: 'Restoring', isCancellable: false }, async ({ onProgress }) => {
            await backup.restoreInto(vault, { onProgress });
            store.set({ notice: `Restored the backup from ${formatDateTime(backup.savedAt)}.` });
        });
    }

    return { createBackup, restoreBackup };
}
