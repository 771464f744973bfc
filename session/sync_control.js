import { createSync } from '../sync/sync.js';
import { Refusal } from '../vault/refusal.js';
import { createTurns } from '../vault/turns.js';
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

    function wantedMode() {
        const ring = keyring.get();
        const { isSignedIn, offer } = account.getState();
        if (!addressOf(parts, ring)) return 'no_server';
        if (ring?.sync !== 'auto') return ring?.sync ?? 'off';
        if (!parts.cloud) return 'off';
        if (!isSignedIn) return 'cloud_signed_out';
        // Notes that are about to join another vault need no data space of their own.
        return offer && !ring.hasSynced ? 'off' : 'on';
    }

    function publish() {
        const engineState = running?.engine.getState() ?? AT_REST;
        store.set({
            ...engineState,
            mode: engineState.closed ? 'closed' : wantedMode(),
            address: addressOf(parts, keyring.get()),
            hasOffer: Boolean(account.getState().offer),
            canFollowCloud: account.getState().isSignedIn && keyring.get()?.sync === 'off',
            isPhraseNew: Boolean(keyring.get()?.isPhraseNew),
        });
    }

    function noteFirstSync({ vault, engine }) {
        const { hasSynced, vaultId } = keyring.get();
        if (hasSynced || !engine.getState().lastSyncAt || vault.records.count() === 0) return;
        // If this fails, the next round of sync tries again.
        keyring
            .update((ring) => ring.vaultId === vaultId && !ring.erasing && { hasSynced: true })
            .catch(() => {});
    }

    async function restart() {
        const wanted = wantedMode() === 'on' ? attached : null;
        const address = addressOf(parts, keyring.get());
        if (running && (running.vault !== wanted?.vault || running.address !== address)) {
            const { engine, unsubscribe } = running;
            running = null;
            unsubscribe();
            await engine.stop();
        }
        if (wanted && !running) {
            const { vault, token } = wanted;
            const engine = createSync({
                vault,
                client: parts.connect({ address, token }),
                network: parts.network,
            });
            const unsubscribe = engine.subscribe(() => {
                publish();
                noteFirstSync({ vault, engine });
            });
            running = { vault, address, engine, unsubscribe };
            engine.start();
        }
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
        attach(vault, token) {
            attached = { vault, token };
            return refresh();
        },
        detach() {
            attached = null;
            return refresh();
        },
        refresh,
    };
}
