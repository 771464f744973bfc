import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../components/app_context.js';
import Button from '../../components/button.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { usePasscode } from '../lock/use_passcode.js';

// Hands its child the key as {phrase, code}, after the passcode. It hides again when locked notes would.
export default function Secret({ children }) {
    const session = useSession();
    const dialogs = useDialogs();
    const passcode = usePasscode();
    const [secret, setSecret] = useState(null);

    async function reveal() {
        const proof = await passcode.ask('Show recovery phrase');
        if (proof) await dialogs.attempt(() => session.linking.reveal(proof).then(setSecret));
    }

    const revealAtFirst = useEffectEvent(reveal);
    useEffect(() => void revealAtFirst(), []);
    useEffect(() => (secret ? session.showingSecret(() => setSecret(null)) : undefined), [session, secret]);

    if (secret) return children(secret);
    return <Button kind="secondary" icon="eye-outline" label="Show recovery phrase" onPress={reveal} />;
}
