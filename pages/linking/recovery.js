import { useState } from 'react';
import { useParts, useSession } from '../../components/app_context.js';
import Button from '../../components/button.js';
import Notice from '../../components/notice.js';
import { useDialogs } from '../../components/use_dialogs.js';
import Intro from './intro.js';
import PhraseField from './phrase_field.js';
import { useForm } from './use_form.js';

const ERASE = {
    title: 'Erase the notes on this device?',
    message:
        "This can't be undone. Notes on your other devices, on your server and in backups stay, and you can join or restore them afterwards.",
    confirmLabel: 'Erase',
    danger: true,
};

export default function Recovery({ onBack }) {
    const { cloud } = useParts();
    const session = useSession();
    const dialogs = useDialogs();
    const [phrase, setPhrase] = useState('');
    const form = useForm(() => session.linking.recover(phrase));

    async function startOver() {
        if (await dialogs.confirm(ERASE)) await dialogs.attempt(() => session.erase('device'));
    }

    return (
        <>
            <Intro icon="key-alert-outline" title="Your notes need their key">
                Your notes are on this device, but the key that opens them is not. This can happen after
                restoring a backup. Nothing has been changed.
            </Intro>
            {cloud && (
                <Notice
                    icon="cloud-key-outline"
                    message="If the key is in your cloud account's keychain, sign in, and your notes open when it arrives."
                />
            )}
            <PhraseField value={phrase} error={form.error?.message} onChangeText={form.edit(setPhrase)} />
            <Button label="Continue" busy={form.busy} onPress={form.submit} />
            <Button kind="plain" label="Erase and start over" onPress={startOver} />
            {onBack && <Button kind="plain" label="Back" onPress={onBack} />}
        </>
    );
}
