import { createSync } from '../sync/sync.js';
import { Refusal } from '../vault/refusal.js';
import { createTurns } from '../vault/turns.js';
import { openLastSync } from './last_sync.js';
import { startLocalPurge } from './local_purge.js';
import { addressOf } from './server_address.js';
import { createStore } from './store.js';

const AT_REST = {
    state: 'idle',
    lastSyncAt: null,
    waiting: 0,
    progress: null,
    error: null,
    closed: false,
    refused: [],
};

// Decides whether the open vault syncs, and with which server, and keeps the engine running to match.
export function createSyncControl({ parts, keyring, account }) {
    const inTurn = createTurns(null);
    const store = createStore({ ...AT_REST, mode: 'off', address: parts.server.address });
    let attached = null;
    let running = null;
    let stopLocalPurge;

    function wantedMode() {
        const ring = keyring.get();
        if (!addressOf(parts, ring)) return 'no_server';
        if (ring?.sync !== 'auto') return ring?.sync ?? 'off';
        if (!parts.cloud) return 'off';
        return account.getState().isSignedIn ? 'on' : 'cloud_signed_out';
    }

    function publish() {
        const engineState = running?.engine.getState() ?? AT_REST;
        if (engineState.lastSyncAt) attached?.lastSync.note(engineState.lastSyncAt);
        store.set({
            ...engineState,
            lastSyncAt: attached?.lastSync.get() ?? null,
            mode: engineState.closed ? 'closed' : wantedMode(),
            address: addressOf(parts, keyring.get()),
            hasOffer: Boolean(account.getState().offer),
            canFollowCloud: account.getState().isSignedIn && keyring.get()?.sync === 'off',
            isPhraseNew: Boolean(keyring.get()?.isPhraseNew),
        });
    }

    async function startEngine({ vault, token }, address) {
        // From here on the key may be all that opens the server's copy, and a reinstall must keep it.
        // A device too full to note that needs sync the most, so it goes ahead.
        const note = (ring) => ring.vaultId === vault.id && { hasSynced: true };
        if (!keyring.get().hasSynced) await keyring.update(note).catch(() => {});

        const client = parts.connect({ address, token });
        const engine = createSync({ vault, client, network: parts.network });
        running = { vault, address, engine, unsubscribe: engine.subscribe(publish) };
        engine.start();
    }

    async function restart() {
        const wanted =
            wantedMode() === 'on' && attached?.vault.id === keyring.get().vaultId ? attached : null;
        const address = addressOf(parts, keyring.get());
        if (running && (running.vault !== wanted?.vault || running.address !== address)) {
            const { engine, unsubscribe } = running;
            running = null;
            unsubscribe();
            await engine.stop();
        }
        if (wanted && !running) await startEngine(wanted, address);
        publish();
    }

    const refresh = () => inTurn(restart);
    keyring.subscribe(refresh);
    account.subscribe(refresh);

    return {
        getState: store.getState,
        subscribe: store.subscribe,
        async now() {
            await refresh();
            if (!running) throw new Refusal('sync_off', "Sync isn't on for this device");
            await running.engine.now();
        },
        async attach(vault, token) {
            attached = { vault, token, lastSync: await openLastSync(parts, vault.id) };
            stopLocalPurge = startLocalPurge(vault, () => store.getState().mode === 'on');
            return refresh();
        },
        detach() {
            stopLocalPurge?.();
            attached = null;
            return refresh();
        },
        refresh,
    };
}
