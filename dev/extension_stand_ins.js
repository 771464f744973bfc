import { parseLink } from '../extensions/links/links.js';
import { createPendingLink } from '../extensions/links/pending_link.js';
import { followVault } from '../session/follow_vault.js';
import { addSampleNotes, hasSampleNotes, removeSampleNotes } from './sample_notes.js';

// Set by the workbench on the app's iframe. Outside the workbench the app has no extensions.
const phoneSystem = window.frameElement?.phoneSystem;

export function createExtensionStandIns() {
    if (!phoneSystem) return {};
    const pendingLink = createPendingLink();
    phoneSystem.setUrlHandler((url) => pendingLink.setLink(parseLink(url)));
    return { ...phoneSystem.parts, pendingLink };
}

export function attachWorkbench({ session }) {
    if (!phoneSystem) return;
    const toggleSamples = (isEnabled) => (isEnabled ? addSampleNotes(session) : removeSampleNotes(session));
    followVault(session, (vault) => {
        phoneSystem.setSampleState({
            hasSamples: Boolean(vault) && hasSampleNotes(vault),
            toggleSamples: vault ? toggleSamples : null,
        });
    });
}
