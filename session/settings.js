import { createTurns } from '../vault/turns.js';
import { createStore } from './store.js';

const NAME = 'session/settings';
const DEFAULTS = { themeColor: 'blue', appearance: 'system', appLock: false, biometric: false };

function parse(text) {
    try {
        return { ...JSON.parse(text) };
    } catch {
        return {};
    }
}

// Preferences of this device. They are stored unsealed, so they never hold the user's text.
// `appLock` and `biometric` are only shown here: the keyring holds them, and app_lock.js changes them.
export function createSettings({ storage, windows }, keyring) {
    const inTurn = createTurns(windows, NAME);
    const store = createStore(DEFAULTS);
    let saved = {};
    let unsaved = [];

    function publish() {
        const ring = keyring.get();
        const before = store.getState();
        const next = Object.assign({}, DEFAULTS, saved, ...unsaved, {
            appLock: Boolean(ring?.wraps),
            biometric: Boolean(ring?.biometric),
        });
        const isSame = (name) => JSON.stringify(next[name]) === JSON.stringify(before[name]);
        if (Object.keys({ ...before, ...next }).every(isSame)) return;
        for (const name of Object.keys(next).filter(isSame)) next[name] = before[name];
        store.replace(next);
    }

    async function read() {
        saved = parse((await storage.getMany([NAME]))[NAME]);
        publish();
    }

    async function write(values) {
        await storage.setMany({ [NAME]: JSON.stringify(values) });
        saved = values;
        windows?.announce(NAME);
    }

    async function saveChanges() {
        const patches = unsaved;
        if (patches.length === 0) return;
        await read();
        await write(Object.assign({}, saved, ...patches));
        unsaved = unsaved.slice(patches.length);
    }

    keyring.subscribe(publish);
    const stopFollowing = windows?.subscribe(NAME, () => inTurn(read).catch(() => {}));

    return {
        get: store.getState,
        subscribe: store.subscribe,
        // Applies at once. A change that can't be stored holds for now, and goes out with the next one.
        set(patch) {
            unsaved = [...unsaved, patch];
            publish();
            return inTurn(saveChanges).catch(() => {});
        },
        load: () => inTurn(read),
        reset: () =>
            inTurn(async () => {
                await write({});
                unsaved = [];
                publish();
            }),
        close: () => stopFollowing?.(),
    };
}
