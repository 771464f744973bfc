import { useEffect } from 'react';
import { useParts, useSession, useStore, useVault } from '../../components/app_context.js';
import { useDialogs } from '../../components/use_dialogs.js';
import { useGo } from '../../components/use_go.js';
import { openLink } from './open_link.js';

// Mounted only while the app is unlocked, so a link stays pending behind the lock. It also stays pending while
// the app is covered: a link that resumes the app arrives just before the app lock is evaluated.
export default function LinkHandler() {
    const { pendingLink } = useParts();
    const isCovered = useStore(useSession(), (state) => state.covered);
    const vault = useVault();
    const go = useGo();
    const dialogs = useDialogs();

    useEffect(() => {
        if (!pendingLink || isCovered) return undefined;
        function openPendingLink() {
            const link = pendingLink.consumeLink();
            if (link) dialogs.attempt(() => openLink(link, { vault, go, dialogs }));
        }
        openPendingLink();
        return pendingLink.subscribe(openPendingLink);
    }, [pendingLink, isCovered, vault, go, dialogs]);

    return null;
}
