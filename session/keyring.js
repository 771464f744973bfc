import { deriveKeys } from '../vault/keys/vault_keys.js';
import { createTurns } from '../vault/turns.js';
import { randomSecret, unwrap, wrap } from './key_wrap.js';
import { createStore } from './store.js';

export const KEYRING = 'keyring';
export const NO_APP_LOCK = { wraps: null, biometric: null };

// Everything that this device knows about its key is one keychain item, so each change is a single write.
const BLANK = {
    vaultId: null,
    // { current, next }: the vault key, and the one being moved to. Null while the app lock hides them.
    keys: {},
    createdAt: 0,
    // 'auto' follows the cloud account; 'on' and 'off' hold whatever the account does.
    sync: 'auto',
    address: null,
    hasSynced: false,
    // The key was replaced, and the user has yet to save its phrase.
    isPhraseNew: false,
    // With app lock on, `wraps` holds the lock key wrapped under each passcode's hash.
    ...NO_APP_LOCK,
    // The change of vault that is under way: see move.js.
    move: null,
    erasing: false,
    // Vault ids: stores to erase, vaults never to rejoin, an offer put off, a key to retire from the cloud.
    discarded: [],
    barred: [],
    declined: null,
    supersedes: null,
};

export const keysOf = (parts, key) => deriveKeys(parts, parts.codec.fromBase64(key));

export async function ringFor(parts, key = randomSecret(parts)) {
    return {
        ...BLANK,
        vaultId: (await keysOf(parts, key)).id,
        keys: { current: key },
        createdAt: Date.now(),
    };
}

// A few old ids stay listed, in case another window writes to a store just after it was erased.
export const discarding = (ring, ids) => [...new Set([...(ring?.discarded.slice(-3) ?? []), ...ids])];

export function createKeyring(parts) {
    const { keychain, windows } = parts;
    const inTurn = createTurns(windows, KEYRING);
    const store = createStore(null);
    let lockKey = null;

    async function read() {
        const stored = JSON.parse(await keychain.get(KEYRING));
        if (!stored?.wraps) {
            lockKey = null;
            return stored;
        }
        const { lockKey: storedLockKey, ...ring } = stored;
        lockKey = storedLockKey ?? lockKey;
        return { ...ring, keys: JSON.parse(lockKey && (await unwrap(parts, lockKey, ring.sealedKeys))) };
    }

    async function write(next) {
        const { keys, ...ring } = { ...BLANK, ...next };
        if (keys) ring.sealedKeys = ring.wraps && (await wrap(parts, lockKey, JSON.stringify(keys)));
        // A phone's system guards its keychain, and the app must sync and take dictation while locked.
        const readable = ring.wraps ? keychain.isGuarded && { lockKey } : { keys };
        await keychain.set(KEYRING, JSON.stringify({ ...ring, ...readable }));
        windows?.announce(KEYRING);
        return { ...ring, keys };
    }

    const publish = (work) =>
        inTurn(async () => {
            const ring = await work();
            if (JSON.stringify(ring) !== JSON.stringify(store.getState())) store.replace(ring);
            return ring;
        });

    const wrapLockKey = (secret) => wrap(parts, secret, (lockKey ??= randomSecret(parts)));

    return {
        get: store.getState,
        subscribe: store.subscribe,
        load: () => publish(read),
        // `change` gets what is stored now (null when nothing is), and returns the fields to write, if any.
        update: (change) =>
            publish(async () => {
                const ring = await read();
                const patch = await change(ring);
                return patch ? write({ ...ring, ...patch }) : ring;
            }),
        // For starting over, which has to work when the stored item can't be read.
        overwrite: (make) => publish(async () => write(await make())),
        // These two are for use inside update and overwrite.
        wrapLockKey,
        wrapUnder: (passcodes) =>
            Promise.all(
                passcodes.map(async ({ id, salt, hash }) => ({ id, salt, wrapped: await wrapLockKey(hash) })),
            ),
        async tryLockKey(secret, { wrapped }) {
            const found = await unwrap(parts, secret, wrapped);
            lockKey = found ?? lockKey;
            return found !== null;
        },
    };
}
