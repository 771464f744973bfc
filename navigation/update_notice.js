import { useState } from 'react';
import { useParts, useSubscription, useVault } from '../components/app_context.js';
import Notice from '../components/notice.js';
import { useDialogs } from '../components/use_dialogs.js';

export default function UpdateNotice({ style }) {
    const { updates } = useParts();
    const vault = useVault();
    const dialogs = useDialogs();
    const ready = useSubscription(updates, () => updates.isReady());
    const [dismissed, setDismissed] = useState(false);
    if (!ready || dismissed) return null;

    async function update() {
        await vault.flushDrafts();
        if (vault.hasUnsaved()) dialogs.toast("The update can wait: some of your text isn't saved yet.");
        else updates.apply();
    }

    return (
        <Notice
            icon="update"
            message="A new version of Foldaway is ready"
            actions={[{ label: 'Update', onPress: () => dialogs.attempt(update) }]}
            onDismiss={() => setDismissed(true)}
            style={style}
        />
    );
}
