import { createListeners } from '../listeners.js';
import { Refusal } from '../refusal.js';
import { blobPrefixOf } from './stored_vaults.js';

const labelOf = (photoId) => `photo_bytes/${photoId}`;

// Sealed photo bytes, kept apart from their records. They are stored exactly as they travel.
export function createPhotoStore(blobs, vaultId, sealer) {
    const prefix = blobPrefixOf(vaultId);
    const listeners = createListeners();
    let listing = null;

    async function list() {
        const names = (await blobs.list()).filter((name) => name.startsWith(prefix));
        return new Set(names.map((name) => name.slice(prefix.length)));
    }

    const storedIds = () =>
        (listing ??= list().catch((error) => {
            listing = null;
            throw error;
        }));

    async function putSealed(id, sealed) {
        await blobs.put(prefix + id, sealed).catch((cause) => {
            throw new Refusal('storage', "Couldn't save the photo: this device's storage is full", { cause });
        });
        (await storedIds()).add(id);
        listeners.notify();
    }

    async function remove(id) {
        await blobs.remove(prefix + id);
        if ((await storedIds()).delete(id)) listeners.notify();
    }

    // Damaged bytes are dropped, which makes sync fetch them again.
    async function readBoth(id) {
        const sealed = await blobs.get(prefix + id);
        const bytes = sealed && (await sealer.openBytes(labelOf(id), sealed));
        if (sealed && !bytes) await remove(id);
        return bytes ? { sealed, bytes } : { sealed: null, bytes: null };
    }

    return {
        storedIds,
        remove,
        subscribe: listeners.subscribe,
        put: async (id, bytes) => putSealed(id, await sealer.sealBytes(labelOf(id), bytes)),
        read: async (id) => (await readBoth(id)).bytes,
        readSealed: async (id) => (await readBoth(id)).sealed,
        async putIfGenuine(id, sealed) {
            const isGenuine = Boolean(sealed && (await sealer.openBytes(labelOf(id), sealed)));
            if (isGenuine) await putSealed(id, sealed);
            return isGenuine;
        },
    };
}
