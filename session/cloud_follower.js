import { createTurns } from '../vault/turns.js';
import { keyToJoin, publishRing } from './cloud_keys.js';
import { cloudJoin } from './move.js';
import { addressOf } from './server_address.js';

// A synced keychain doesn't say when an item arrives. Most arrive soon after a launch, so the looks thin out.
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

// Shares this device's key through the cloud account, and finds the key that the user's devices agree on.
export function createCloudFollower({ parts, state, keyring, account, opener }) {
    const { cloud, lifecycle } = parts;
    const inTurn = createTurns(null);
    let isClosed = false;
    let timer;

    async function readAccount() {
        if (cloud) account.set({ isSignedIn: await cloud.isSignedIn().catch(() => false) });
    }

    async function follow(ring, vault) {
        const cloudKeys = await publishRing(cloud, ring);
        const unlessMoved = (change) =>
            keyring.update((now) => now.vaultId === ring.vaultId && !now.move && change(now));

        const { address } = cloudKeys.find(({ vaultId }) => vaultId === ring.vaultId);
        if (address && address !== ring.address) await unlessMoved(() => ({ address }));

        const oldest = keyToJoin(cloudKeys, ring.barred);
        const canJoin =
            oldest && oldest.vaultId !== ring.vaultId && (oldest.address ?? addressOf(parts, ring));
        const hasNothing = vault.records.count() === 0 && !vault.hasUnsaved();
        if (canJoin && hasNothing && ring.sync === 'auto' && ring.declined !== oldest.vaultId) {
            await unlessMoved((now) => cloudJoin(now, oldest));
            return opener.settle();
        }
        const offer = canJoin ? oldest : null;
        if (JSON.stringify(offer) !== JSON.stringify(account.getState().offer)) account.set({ offer });
    }

    async function check() {
        await readAccount();
        const ring = keyring.get();
        const { phase, vault, vaultId } = state.getState();
        if (phase === 'recovery') return opener.settle();
        // Not while locked: whoever holds the device could sign it in to an account of their own.
        const isOpen = phase === 'open' && ring.vaultId === vaultId && !ring.move;
        if (isOpen && ring.sync !== 'off' && account.getState().isSignedIn) return follow(ring, vault);
        account.set({ offer: null });
    }

    async function look(pauseMs = FIRST_PAUSE_MS) {
        clearTimeout(timer);
        if (!cloud || isClosed || lifecycle.state() === 'background') return;
        timer = setTimeout(() => look(Math.min(pauseMs * 2, LONGEST_PAUSE_MS)), pauseMs);
        // A keychain error changes nothing here, and the next look tries again.
        await inTurn(check).catch(() => {});
    }

    let lastPhase = state.getState().phase;
    state.subscribe(() => {
        if (state.getState().phase === lastPhase) return;
        lastPhase = state.getState().phase;
        look();
    });
    const subscriptions = [cloud?.subscribe?.(() => look()), lifecycle.subscribe(() => look())];

    return {
        readAccount,
        look: () => look(),
        // For a change that must not be undone by a look that began before it.
        betweenLooks: inTurn,
        close() {
            isClosed = true;
            clearTimeout(timer);
            subscriptions.forEach((unsubscribe) => unsubscribe?.());
            return inTurn(() => {});
        },
    };
}
