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

// Opens one device per entry of `clockOffsetsMs`. All share a vault key and a server.
export async function openDevices(
    clockOffsetsMs = [0, 0],
    { server = createMemoryServer(), now = Date.now } = {},
) {
    const keys = await newKeys();
    const devices = await Promise.all(
        clockOffsetsMs.map(async (offset) => {
            const device = await openTestVault({ keys, now: () => now() + offset });
            const client = server.connect({ token: keys.token });
            return { ...device, client, sync: createSync({ vault: device.vault, client }) };
        }),
    );
    async function syncAll() {
        for (let round = 0; round < 3; round++) for (const { sync } of devices) await sync.now();
    }
    return { devices, server, keys, syncAll };
}

// Opens two vaults, `local` and `remote`, that both hold the note `id`.
export async function openDevicesWithNote(clockOffsetsMs, options) {
    const setup = await openDevices(clockOffsetsMs, options);
    const [local, remote] = setup.devices.map(({ vault }) => vault);
    const id = await local.createNote(null, { title: 'Plan', body: 'first' });
    await setup.syncAll();
    return { ...setup, local, remote, id };
}

// The vault only stores a passcode's hash, so tests of the gate needn't pay for Argon2id.
export async function setPasscode(vault, id = 'passcode') {
    await vault.security.savePasscodes([{ id, hash: `hash of ${id}`, salt: `salt of ${id}` }]);
    return { passcodeIds: [id] };
}

export const listTitles = (vault, folderId = null, sort) =>
    vault.children(folderId, sort).map((id) => vault.entry(id).title);

export async function readAllBodies(vault) {
    const noteIds = vault.newest().filter((id) => vault.entry(id).type === 'note');
    return (await Promise.all(noteIds.map(vault.readNote))).map((note) => note.body).sort();
}

// Resolves once the note's body has loaded.
export async function openDraft(vault, id) {
    const draft = vault.openDraft(id);
    await draft.flush();
    return draft;
}

export async function saveBody(vault, id, body) {
    const draft = await openDraft(vault, id);
    draft.edit({ body });
    await draft.close();
}

// The vault does not decode photo bytes, so any text serves as content.
export const createPhoto = (content) => ({ bytes: Buffer.from(content), width: 1, height: 1 });
