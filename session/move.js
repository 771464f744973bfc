import { createSync } from '../sync/sync.js';
import { Refusal } from '../vault/refusal.js';
import { openVault } from '../vault/vault.js';
import { discarding, keysOf } from './keyring.js';
import { addressOf } from './server_address.js';

// A move takes this device from one vault to another. Its kinds:
//   join     to a vault that exists, whether its key came by the cloud, a QR code or a phrase
//   replace  to a new vault, closing the old data space
//   refill   to the same vault, whose store was wiped
// It is written in the keyring first, and every step can be repeated, so after a crash it just runs again.
// The old store stays whole until one last write of the keyring names the new one.

const COPY_ROUNDS = 3;

// The keyring's fields for starting a move. `arrival` holds the ones that it will have afterwards.
export const startingMove = (ring, { kind, vaultId, key, arrival }) => ({
    move: { kind, vaultId, arrival },
    keys: { ...ring.keys, next: key },
    discarded: ring.discarded.filter((id) => id !== vaultId),
});

export const cloudJoin = (ring, { vaultId, key, createdAt, address }) =>
    startingMove(ring, {
        kind: 'join',
        vaultId,
        key,
        arrival: { createdAt, address: address ?? ring.address },
    });

export const cancellingMove = ({ move, keys, ...ring }) => ({
    move: null,
    keys: { current: keys.current },
    declined: move.vaultId,
    discarded: discarding(ring, move.kind === 'refill' ? [] : [move.vaultId]),
});

export async function appLockOnArrival(keyring, ring, { security }) {
    const passcodes = security.passcodes();
    const isWanted = ring.wraps || security.appLockForNewDevices();
    return isWanted && passcodes.length > 0 ? keyring.wrapUnder(passcodes) : ring.wraps;
}

export async function runMove({ parts, keyring, ring, signal, report }) {
    const { kind, vaultId, arrival } = ring.move;
    const opened = [];

    async function open(key, address) {
        const keys = await keysOf(parts, key);
        const vault = await openVault(parts, keys);
        opened.push(vault);
        return { key, vault, connect: () => parts.connect({ address, token: keys.token }) };
    }

    function stopIfCancelled() {
        if (signal.aborted) throw new Refusal('cancelled', 'Cancelled');
    }

    async function syncOnce({ vault, connect }, step) {
        stopIfCancelled();
        const sync = createSync({ vault, client: connect(), network: parts.network });
        const stop = () => sync.stop();
        signal.addEventListener('abort', stop);
        report(step, null);
        const stopReporting = sync.subscribe(() => report(step, sync.getState().progress));
        try {
            await sync.now();
            stopIfCancelled();
            return sync.getState();
        } finally {
            stopReporting();
            signal.removeEventListener('abort', stop);
            await stop();
        }
    }

    async function copy({ vault: source }, { vault: target }, refresh) {
        for (let round = 0; round < COPY_ROUNDS; round++) {
            report('copy', null);
            await source.records.copyInto(target, {
                onProgress(progress) {
                    stopIfCancelled();
                    report('copy', progress);
                },
            });
            await refresh?.();
            if (await source.records.isContainedIn(target)) return;
        }
        throw new Refusal('bad_copy', "The copy of your notes isn't complete, so nothing has been changed");
    }

    async function join(source, target) {
        await syncOnce(target, 'download');
        if (source.vault.records.count() === 0) return;
        // A choice made for the old vault must not take the app lock off the one that it joins.
        if (target.vault.security.appLockForNewDevices())
            await source.vault.security.setAppLockForNewDevices(true);
        await copy(source, target);
    }

    async function replace(source, target) {
        const download = () =>
            syncOnce(source, 'download').catch((error) => {
                if (error.kind !== 'closed') throw error;
            });
        await download();
        // Copying reads every record and may find damage, which the old space can still mend.
        await copy(source, target, download);
        const { waiting, refused } = await syncOnce(target, 'upload');
        if (waiting > 0 || refused.length > 0) {
            throw new Refusal(
                'bad_copy',
                "The server didn't take every note, so the old key is still in use",
            );
        }
        await source.connect().remove('space');
    }

    async function arrive(now, { key, vault }) {
        if (now.move?.vaultId !== vaultId) return null;
        const left = kind !== 'refill' && {
            discarded: discarding(now, [now.vaultId]),
            supersedes: now.vaultId,
        };
        const wraps = await appLockOnArrival(keyring, now, vault);
        return { ...arrival, ...left, vaultId, keys: { current: key }, wraps, hasSynced: true, move: null };
    }

    try {
        const source = await open(ring.keys.current, addressOf(parts, ring));
        const target =
            kind === 'refill'
                ? source
                : await open(ring.keys.next, addressOf(parts, { ...ring, ...arrival }));
        if (kind === 'refill') await syncOnce(target, 'download');
        else await { join, replace }[kind](source, target);
        await keyring.update((now) => arrive(now, target));
    } finally {
        await Promise.all(opened.map((vault) => vault.close()));
    }
}
