import { Refusal } from '../refusal.js';
import { slices } from './batches.js';
import { prefixOf } from './stored_vaults.js';

export const recordName = ({ type, id }) => `record/${type}/${id}`;

// One vault's part of the device's storage. A value's name is also the label that it is sealed with.
export function createShelf(storage, vaultId) {
    const prefix = prefixOf(vaultId);
    return {
        async get(names) {
            const values = [];
            for (const keys of slices(names.map((name) => prefix + name))) {
                const found = await storage.getMany(keys);
                for (const key of keys) values.push(found[key] ?? null);
            }
            return values;
        },
        async set(entries) {
            try {
                await storage.setMany(
                    Object.fromEntries(entries.map(([name, value]) => [prefix + name, value])),
                );
            } catch (cause) {
                const message = "Couldn't save: this device's storage is full or unavailable";
                throw new Refusal('storage', message, { cause });
            }
        },
        async remove(names) {
            for (const keys of slices(names.map((name) => prefix + name))) await storage.removeMany(keys);
        },
        async names() {
            const keys = await storage.getAllKeys();
            return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
        },
    };
}

export const numbered = (name, first, count) =>
    Array.from({ length: count }, (_, index) => `${name}/${first + index}`);
