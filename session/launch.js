import { eraseVault, storedVaultIds } from '../vault/store/stored_vaults.js';
import { openVault } from '../vault/vault.js';
import { keyToJoin, readCloudKeys } from './cloud_keys.js';
import { keysOf, NO_APP_LOCK, ringFor } from './keyring.js';
import { appLockOnArrival, cloudJoin } from './move.js';

// Storage notes which keyring it was last tidied for, so that a usual launch need not list its contents.
// With no mark at all it is new, or was wiped: on iOS a keychain outlives the app.
const MARK = 'session/vault';
const markFor = ({ vaultId, discarded }) => [vaultId, ...discarded].join(' ');
const readMark = async ({ storage }) => (await storage.getMany([MARK]))[MARK];

// A cloud that can't be read now is no harm: a key that shows up later is joined then.
async function findCloudKeys({ cloud }) {
    try {
        return (await cloud?.isSignedIn()) ? await readCloudKeys(cloud) : [];
    } catch {
        return [];
    }
}

async function firstRing(parts, earlier) {
    const kept = { sync: earlier?.sync === 'off' ? 'off' : 'auto', barred: earlier?.barred ?? [] };
    const ring = { ...(await ringFor(parts)), ...kept };
    const found = kept.sync === 'auto' && keyToJoin(await findCloudKeys(parts), kept.barred);
    return found && (found.address ?? parts.server.address) ? { ...ring, ...cloudJoin(ring, found) } : ring;
}

// Takes up the key of a vault that is already stored here.
export async function recoverWith(parts, keyring, key, fields) {
    const vault = await openVault(parts, await keysOf(parts, key));
    try {
        await keyring.overwrite(async () => ({
            ...(await ringFor(parts, key)),
            ...fields,
            wraps: await appLockOnArrival(keyring, NO_APP_LOCK, vault),
        }));
    } finally {
        await vault.close();
    }
}

async function recoverFromCloud(parts, keyring, vaultIds) {
    const found = (await findCloudKeys(parts)).find(({ vaultId }) => vaultIds.includes(vaultId));
    if (!found) return null;
    await recoverWith(parts, keyring, found.key, { createdAt: found.createdAt, address: found.address });
    return keyring.get();
}

// Gives this device's keyring, making the first one if need be. The ring is null where stored notes have
// no key. A keychain error is thrown: it must never be taken for "no key".
export async function findKeyring(parts, keyring) {
    const [ring, mark] = await Promise.all([keyring.load(), readMark(parts)]);
    if (ring && mark === markFor(ring)) return { ring, isTidy: true };

    const stored = await storedVaultIds(parts);
    const kept = stored.filter((id) => !ring?.discarded.includes(id));
    const hasKey = (id) => id === ring?.vaultId || id === ring?.move?.vaultId;
    if (kept.length > 0 && !kept.some(hasKey)) {
        const allowed = kept.filter((id) => !ring?.barred.includes(id));
        return { ring: await recoverFromCloud(parts, keyring, allowed) };
    }

    if (!ring || (!mark && stored.length === 0)) {
        const refill = ring?.hasSynced && { move: { kind: 'refill', vaultId: ring.vaultId } };
        await keyring.update(() => refill || firstRing(parts, ring));
    }
    if (!mark) await parts.storage.setMany({ [MARK]: 'new' });
    return { ring: keyring.get() };
}

export async function tidyStorage(parts, ring) {
    for (const id of ring.discarded) await eraseVault(parts, id);
    await parts.storage.setMany({ [MARK]: markFor(ring) });
}
