import { createTurns } from '../vault/turns.js';
import { openVault } from '../vault/vault.js';
import { KEYRING, keysOf } from './keyring.js';
import { findKeyring, tidyStorage } from './launch.js';
import { createMover } from './mover.js';

// Brings this window in line with the keyring. Joining, erasing and unlocking all write the keyring and then
// call settle(), which is also what a launch after a crash does, and what other windows do.
export function createOpener({ parts, state, keyring, settings, lockout, sync }) {
    const inTurn = createTurns(null);
    const acrossWindows = createTurns(parts.windows, 'session/launch');
    const mover = createMover({ parts, state, keyring, onEnd: settle });
    let preparations;
    let isAdmitted = false;
    let isClosed = false;

    async function closeVault(patch) {
        const { vault } = state.getState();
        await vault?.flushDrafts();
        state.set({ vault: null, vaultId: null, error: null, ...patch });
        await sync.detach();
        await vault?.close();
    }

    // While the keyring is held, no other window can start to rejoin a vault that is being erased.
    const tidy = () =>
        keyring.update(async (ring) => {
            if (ring.erasing) await Promise.all([settings.reset(), lockout.reset()]);
            await tidyStorage(parts, ring);
            return ring.erasing && { erasing: false };
        });

    async function open(ring) {
        const keys = await keysOf(parts, ring.keys.current);
        const vault = await openVault(parts, keys);
        await sync.attach(vault, keys.token);
        return vault;
    }

    async function reconcile() {
        const finding = acrossWindows(() => findKeyring(parts, keyring));
        const [{ ring, isTidy }] = await Promise.all([finding, settings.load(), preparations]);
        if (!ring) return closeVault({ phase: 'recovery' });
        if (!ring.wraps || !ring.keys) isAdmitted = false;
        if (!ring.move) await mover.stop();

        const before = state.getState();
        if (ring.move && ring.keys) {
            await closeVault({ phase: 'joining', move: before.move ?? { kind: ring.move.kind } });
            return mover.start();
        }
        const hasLeft = before.vault && (ring.move || before.vaultId !== ring.vaultId);
        if (hasLeft) await closeVault({ phase: 'opening' });
        if (hasLeft || before.move || ring.erasing || !isTidy) await tidy();

        const vault = state.getState().vault ?? (ring.keys && (await open(ring)));
        const phase = ring.wraps && !isAdmitted ? 'locked' : 'open';
        state.set({ phase, vault, vaultId: vault && ring.vaultId, move: null, error: null });
        if (phase === 'locked') await vault?.relock();
    }

    function settle() {
        return inTurn(async () => {
            if (isClosed) return;
            await reconcile().catch((error) => state.set({ phase: 'failed', error }));
        });
    }

    const subscriptions = [
        parts.windows?.subscribe(KEYRING, settle),
        // A phone that was woken before its first unlock couldn't read its keychain then.
        parts.lifecycle.subscribe(() => state.getState().phase === 'failed' && settle()),
    ];

    return {
        // The first screen also waits for `alongside`.
        start(alongside) {
            preparations = alongside;
            settle();
        },
        settle,
        // Whether the person at this window has passed the app lock.
        setAdmitted(admitted) {
            isAdmitted = admitted;
        },
        close() {
            isClosed = true;
            subscriptions.forEach((unsubscribe) => unsubscribe?.());
            return inTurn(() => mover.stop().then(() => closeVault({ phase: 'opening' })));
        },
    };
}
