import { createTurns } from '../../vault/turns.js';
import { addText } from '../add_text.js';
import { requestSync } from '../request_sync.js';

// Moves text from Siri and the share sheet into the vault. An item is removed from `inbox` only after the vault
// commits it, and addText is idempotent, so a crash between the two neither loses nor duplicates it.
export function startInboxImport(session, { inbox, lifecycle }) {
    const runSerially = createTurns();

    async function importItems() {
        const { vault } = session.getState();
        if (!vault) return;
        const items = await inbox.listItems();
        items.sort((first, second) => first.sequence - second.sequence);
        for (const item of items) {
            await addText(vault, item);
            if (session.getState().vault !== vault) return;
            await inbox.removeItem(item.id);
        }
        if (items.length > 0) requestSync(session);
    }

    // After an error, such as full storage, the remaining items stay in the inbox until the next event.
    const scheduleImport = () => runSerially(importItems).catch(() => {});
    inbox.subscribe(scheduleImport);
    session.subscribe(scheduleImport);
    lifecycle.subscribe(scheduleImport);
}
