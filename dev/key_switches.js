import { createStore } from '../session/store.js';

const NAME = 'foldaway-dev-keys';
const DEFAULTS = {
    account: 'dev',
    // 'signed_in', 'signed_out', or 'none' for a device with no cloud account (read at launch)
    cloud: 'signed_in',
    // 'browser' for real WebAuthn, or a stand-in sensor: 'none', 'accept', 'refuse' or 'changed'
    biometrics: 'browser',
};

const read = () => ({ ...DEFAULTS, ...JSON.parse(localStorage.getItem(NAME)) });
const store = createStore(read());

// They are kept in localStorage, so the workbench can throw them from outside the app's frame.
window.addEventListener('storage', () => store.set(read()));

export const keySwitches = {
    getState: store.getState,
    subscribe: store.subscribe,
    set(patch) {
        localStorage.setItem(NAME, JSON.stringify({ ...read(), ...patch }));
        store.set(patch);
    },
};
