import { useState } from 'react';
import { useParts, useSession } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Page from '../../components/page.js';
import Text from '../../components/text.js';
import TextField from '../../components/text_field.js';
import { useDialogs } from '../../components/use_dialogs.js';
import PhraseField from './phrase_field.js';
import ScanDialog from './scan_dialog.js';
import { useForm } from './use_form.js';
import { ADDRESS_FIELD, useLinking } from './use_linking.js';

export default function Join() {
    const { scanner, server } = useParts();
    const session = useSession();
    const dialogs = useDialogs();
    const linking = useLinking();
    const [phrase, setPhrase] = useState('');
    const [address, setAddress] = useState(session.sync.getState().address ?? '');
    const form = useForm(async () => linking.join(await session.linking.findLibrary(phrase, address)));
    const isAboutServer = !server.isFixed && form.error?.code === 'bad_address';

    // A scan only fills the form, so the user sees which server the notes would go to.
    async function scan() {
        if (!(await session.duringPrompt(scanner.requestAccess))) {
            return dialogs.toast('Allow camera access in Settings to scan the code');
        }
        const scanned = await dialogs.show(ScanDialog);
        if (!scanned) return;
        form.edit(setPhrase)(scanned.phrase);
        setAddress(scanned.address);
    }

    return (
        <Page title="Join your library">
            <Text tone="quiet">
                Enter the recovery phrase that you saved. A device that already syncs shows it under Settings
                › Link a device.
            </Text>
            {scanner && <Button kind="secondary" icon="qrcode-scan" label="Scan the code" onPress={scan} />}
            <PhraseField
                value={phrase}
                autoFocus={!scanner}
                error={isAboutServer ? null : form.error?.message}
                onChangeText={form.edit(setPhrase)}
            />
            {!server.isFixed && (
                <TextField
                    {...ADDRESS_FIELD}
                    value={address}
                    error={isAboutServer ? form.error.message : null}
                    onChangeText={form.edit(setAddress)}
                    onSubmitEditing={form.submit}
                />
            )}
            <Button label="Continue" busy={form.busy} onPress={form.submit} />
        </Page>
    );
}
