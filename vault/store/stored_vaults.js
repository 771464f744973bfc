import { slices } from './batches.js';

export const prefixOf = (vaultId) => `vault/${vaultId}/`;
export const blobPrefixOf = (vaultId) => `${vaultId}_`;

// This reads every key, so it is for a device with no vault key rather than for each launch.
export async function storedVaultIds({ storage }) {
    const keys = await storage.getAllKeys();
    return [...new Set(keys.filter((key) => key.startsWith('vault/')).map((key) => key.split('/')[1]))];
}

export async function eraseVault({ storage, blobs }, vaultId) {
    for (const name of await blobs.list()) {
        if (name.startsWith(blobPrefixOf(vaultId))) await blobs.remove(name);
    }
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(vaultId)));
    for (const slice of slices(keys)) await storage.removeMany(slice);
}
