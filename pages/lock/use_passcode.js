import { useMemo } from 'react';
import { useSession, useVault } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import AskPasscodeDialog from './ask_passcode_dialog.js';
import NewPasscodeDialog from './new_passcode_dialog.js';
import { needsOtherPasscode } from './proofs.js';

function createFlows(passcode, vault, dialogs) {
    const askWith = async (props) => (await dialogs.show(AskPasscodeDialog, props)) ?? null;
    const choose = async (title, save) => (await dialogs.show(NewPasscodeDialog, { title, save })) === true;

    return {
        // Resolves with a proof, or null if cancelled. The reason is the dialog's title.
        ask: async (reason) => (passcode.isSet() ? askWith({ title: reason }) : { passcodeIds: [] }),

        // Each of the rest resolves with whether it was done.
        ensureSet: async () => passcode.isSet() || choose('Set a passcode', passcode.set),

        async unlock(ids) {
            if (vault.lockedWithin(ids).length === 0) return true;
            function accept(proof) {
                vault.unlock(vault.lockedWithin(ids), proof);
                if (vault.lockedWithin(ids).length > 0) throw needsOtherPasscode();
            }
            return Boolean(await askWith({ title: 'Unlock to continue', accept }));
        },

        async change() {
            const proof = await askWith({ title: 'Change passcode', prompt: 'Enter your current passcode' });
            return Boolean(proof) && choose('Set a new passcode', (code) => passcode.change(proof, code));
        },

        async unite() {
            const kept = await askWith({
                title: 'First passcode',
                prompt: 'Enter the one that you want to keep',
            });
            const accept = (other) => passcode.unite(kept, other);
            return Boolean(
                kept &&
                (await askWith({ title: 'Second passcode', prompt: 'Enter the one to give up', accept })),
            );
        },
    };
}

export function usePasscode() {
    const { passcode } = useSession();
    const vault = useVault();
    const dialogs = useDialogs();
    return useMemo(() => createFlows(passcode, vault, dialogs), [passcode, vault, dialogs]);
}
