import { createAppLock } from './app_lock.js';
import { createCloudFollower } from './cloud_follower.js';
import { createErasing } from './erasing.js';
import { followVault } from './follow_vault.js';
import { createKeyring } from './keyring.js';
import { createLinking } from './linking.js';
import { createOpener } from './opener.js';
import { createPasscodes } from './passcodes.js';
import { createPresence } from './presence.js';
import { createSettings } from './settings.js';
import { createStore } from './store.js';
import { createSyncControl } from './sync_control.js';

// Some browsers ask the user, so the request waits until there is something to keep.
function keepStorage({ durability }, state) {
    let hasAsked = !durability;
    followVault(state, (vault) => {
        if (hasAsked || !vault || vault.isEmpty()) return;
        hasAsked = true;
        durability.request().then(
            (isStorageKept) => state.set({ isStorageKept }),
            () => {},
        );
    });
}

// One running copy of the app: its key, its open vault, the locks around it and its sync. It starts by itself.
export function createSession(parts) {
    const state = createStore({
        // 'opening', 'locked', 'open', 'joining', 'recovery' or 'failed'
        phase: 'opening',
        // Open behind the app lock too, wherever the key can be read without the passcode.
        vault: null,
        vaultId: null,
        covered: false,
        isLockedByHand: false,
        hasBiometrics: false,
        isStorageKept: false,
        // While joining: { kind, step, progress, error }
        move: null,
        // Why the session failed.
        error: null,
    });
    const account = createStore({ isSignedIn: false, offer: null });
    const keyring = createKeyring(parts);
    const core = { parts, state, keyring, account };

    const settings = createSettings(parts, keyring);
    const passcodes = createPasscodes(core);
    const sync = createSyncControl(core);
    const opener = createOpener({ ...core, settings, sync, lockout: passcodes.lockout });
    const presence = createPresence({ ...core, lockApp: () => appLock.lockThisWindow() });
    const appLock = createAppLock({ ...core, passcodes, opener, duringPrompt: presence.duringPrompt });
    const cloudFollower = createCloudFollower({ ...core, opener });
    keepStorage(parts, state);

    opener.start(
        Promise.all([passcodes.lockout.load(), appLock.findBiometrics(), cloudFollower.readAccount()]),
    );

    return {
        getState: state.getState,
        subscribe: state.subscribe,
        settings: {
            get: settings.get,
            getState: settings.get,
            set: settings.set,
            subscribe: settings.subscribe,
        },
        passcode: passcodes.api,
        appLock: appLock.api,
        duringPrompt: presence.duringPrompt,
        showingSecret: presence.showingSecret,
        sync: { getState: sync.getState, subscribe: sync.subscribe, now: sync.now },
        linking: createLinking({ ...core, passcodes, sync, opener, cloudFollower }),
        ...createErasing({ ...core, sync, opener }),
        // After a failure to open or to join.
        retry: opener.settle,
        async close() {
            const pieces = [presence, appLock, settings, cloudFollower, passcodes.lockout, opener];
            await Promise.all(pieces.map((piece) => piece.close()));
        },
    };
}
