import { countOf } from './count_of.js';
import { formatDate } from './format_date.js';

const OFF = { icon: 'cloud-off-outline', tone: 'quiet' };
const TROUBLE = { icon: 'cloud-alert-outline', tone: 'danger' };

const MODES = {
    off: { ...OFF, label: 'Sync is off' },
    no_server: { ...OFF, label: 'On this device only' },
    cloud_signed_out: { ...OFF, label: 'On this device only' },
    closed: { ...TROUBLE, label: 'Link this device again' },
};

const STATES = {
    idle: { icon: 'cloud-check-outline', tone: 'accent', label: 'Up to date' },
    syncing: { icon: 'cloud-sync-outline', tone: 'accent', label: 'Syncing' },
    offline: { ...OFF, label: 'Offline' },
    error: { ...TROUBLE, label: 'Sync error' },
};

// Words and an icon for the session's sync state.
export function describeSync({ mode, state, lastSyncAt, waiting }) {
    return {
        ...(MODES[mode] ?? STATES[state]),
        lastSynced: lastSyncAt ? `Last synced ${formatDate(lastSyncAt)}` : null,
        waiting: waiting ? `${countOf(waiting, 'change')} waiting` : null,
    };
}
