import { useSession, useVault } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import { usePasscode } from '../lock/use_passcode.js';

export const ADDRESS_FIELD = {
    label: 'Server address',
    placeholder: 'https://notes.example.com',
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
};

// The steps of linking that ask the user something, for the banner, the card and the pages.
export function useLinking() {
    const { linking, sync } = useSession();
    const vault = useVault();
    const dialogs = useDialogs();
    const passcode = usePasscode();
    const go = useGo();

    const editAddress = () =>
        dialogs.prompt({
            ...ADDRESS_FIELD,
            title: 'Your server',
            message:
                'Foldaway syncs through a server that you or your team run. It only ever holds encrypted notes.',
            initial: sync.getState().address ?? '',
            submit: linking.setAddress,
        });

    // `start` gets the proof of the passcode. The session's own screen takes over from there.
    async function move(reason, start) {
        const proof = await passcode.ask(reason);
        if (!proof) return;
        go.folder(null);
        await dialogs.attempt(() => start(proof));
    }

    async function askThenJoin(start) {
        const question = {
            title: 'Bring these notes along?',
            message:
                'Everything on this device is added to the library that you join, and shows on all its devices.',
        };
        if (vault.isEmpty() || (await dialogs.confirm(question))) await move('Join a library', start);
    }

    return {
        editAddress,
        async turnOn() {
            if (sync.getState().address || (await editAddress())) {
                if (sync.getState().mode !== 'on') go.page('TurnOnSync');
            }
        },
        async join(library) {
            if (!library.isCurrent) return askThenJoin((proof) => linking.join(library, proof));
            await linking.join(library);
            go.tab('Settings');
            dialogs.toast('This device is already in that library');
        },
        joinOffer: () => askThenJoin(linking.joinOffer),
        replaceKey: () => move('Replace the key', linking.replaceKey),
    };
}
