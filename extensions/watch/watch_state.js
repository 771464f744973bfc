import { createTurns } from '../../vault/turns.js';

const STORAGE_KEY = 'extensions/watch';
const MAX_REQUEST_IDS = 1000;

// What the phone persists about the watch: whether one has connected, and the ids of applied setDone requests.
export function createWatchState(storage) {
    const runSerially = createTurns();
    const state = { hasWatch: false, appliedRequestIds: [] };

    // If the value is unreadable or cannot be written, the state in memory serves this launch.
    const loaded = storage
        .getMany([STORAGE_KEY])
        .then((values) => Object.assign(state, JSON.parse(values[STORAGE_KEY])))
        .catch(() => {});
    const saveState = () =>
        runSerially(() => storage.setMany({ [STORAGE_KEY]: JSON.stringify(state) })).catch(() => {});

    return {
        loaded,
        hasWatch: () => state.hasWatch,
        async registerWatch() {
            state.hasWatch = true;
            await saveState();
        },
        isRequestApplied: (requestId) => state.appliedRequestIds.includes(requestId),
        async markRequestApplied(requestId) {
            state.appliedRequestIds = [...state.appliedRequestIds, requestId].slice(-MAX_REQUEST_IDS);
            await saveState();
        },
    };
}
