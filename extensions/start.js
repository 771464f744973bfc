import { startInboxImport } from './voice/inbox_import.js';
import { startWatchServer } from './watch/watch_server.js';
import { startWidgetUpdates } from './widgets/widget_updates.js';

// Call right after createSession, outside React: Siri and the watch launch the app in the background.
export function startExtensions({ session, parts }) {
    if (parts.widgets) startWidgetUpdates(session, parts);
    if (parts.inbox) startInboxImport(session, parts);
    if (parts.watch) startWatchServer(session, parts);
}
