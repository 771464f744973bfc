import { createMemoryServer } from '../../dev/memory_sync.js';
import { createSync } from '../../sync/sync.js';
import { VAULT_KEY_SIZE, deriveKeys } from '../../vault/keys/vault_keys.js';
import { openVault } from '../../vault/vault.js';
import { createNodeParts, crypto } from './node_parts.js';

export const newKeys = () =>
    deriveKeys(createNodeParts(), crypto.getRandomValues(new Uint8Array(VAULT_KEY_SIZE)));

// A real vault on storage in memory. `reopen` stands for the next launch.
export async function openTestVault({ parts = createNodeParts(), keys, now } = {}) {
    keys ??= await newKeys();
    const vault = await openVault(parts, keys, { now });
    return { vault, parts, keys, reopen: () => openVault(parts, keys, { now }) };
}

// Devices that share a key and a server. `clocks` gives each one's error in milliseconds.
export async function openDevices(clocks = [0, 0], { server = createMemoryServer(), now = Date.now } = {}) {
    const keys = await newKeys();
    const opening = clocks.map(async (offset) => {
        const device = await openTestVault({ keys, now: () => now() + offset });
        const client = server.connect({ token: keys.token });
        return { ...device, client, sync: createSync({ vault: device.vault, client }) };
    });
    const devices = await Promise.all(opening);
    async function settle() {
        for (let round = 0; round < 3; round++) for (const { sync } of devices) await sync.now();
    }
    return { devices, server, keys, settle };
}

// The vault only stores a passcode's hash, so tests of the gate needn't pay for Argon2id.
export async function setPasscode(vault, id = 'passcode') {
    await vault.security.savePasscodes([{ id, hash: `hash of ${id}`, salt: `salt of ${id}` }]);
    return { passcodeIds: [id] };
}

export const titlesIn = (vault, folderId = null, sort) =>
    vault.children(folderId, sort).map((id) => vault.entry(id).title);

export async function allBodies(vault) {
    const noteIds = vault.newest().filter((id) => vault.entry(id).type === 'note');
    return (await Promise.all(noteIds.map(vault.readNote))).map((note) => note.body).sort();
}
