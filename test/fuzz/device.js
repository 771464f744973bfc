import { createSync } from '../../sync/sync.js';
import { createSealer } from '../../vault/keys/sealer.js';
import { openVault } from '../../vault/vault.js';
import { codec, createMemoryBlobs, createMemoryStorage } from '../support/node_parts.js';

// A real vault and sync engine, on storage that can die at any write, just before it or just after.
export function createDevice({ name, keys, clockError, world }) {
    const { random, model, crypto } = world;
    const device = { name, keys, clockError, disk: { values: new Map(), blobs: new Map(), records: {} } };
    let life = null;

    // The model's own view of what is stored, by vault.
    device.records = (vaultId = device.keys.id) => (device.disk.records[vaultId] ??= new Map());

    async function observe(entries, vaultKeys) {
        const sealer = createSealer({ crypto, codec }, vaultKeys.sealingKey);
        const records = [];
        for (const [key, value] of Object.entries(entries)) {
            const [label] = key.match(/record\/.*/) ?? [];
            if (label) records.push(await sealer.openJson(label, value));
        }
        return () => {
            for (const record of records) device.records(vaultKeys.id).set(record.id, record);
            model.observe(records);
        };
    }

    function mortal(own, write) {
        return async (...values) => {
            if (own.writesLeft > 0 || (own.writesLeft === 0 && own.diesAfterWriting)) await write(...values);
            if (own.writesLeft-- <= 0) throw new Error('The device died');
        };
    }

    device.open = async (vaultKeys) => {
        const own = life;
        const [storage, blobs] = [
            createMemoryStorage(device.disk.values),
            createMemoryBlobs(device.disk.blobs),
        ];
        async function setMany(entries) {
            (await observe(entries, vaultKeys))();
            await storage.setMany(entries);
        }
        const parts = {
            storage: {
                ...storage,
                setMany: mortal(own, setMany),
                removeMany: mortal(own, storage.removeMany),
            },
            blobs: { ...blobs, put: mortal(own, blobs.put), remove: mortal(own, blobs.remove) },
            crypto,
            codec,
        };
        const vault = await openVault(parts, vaultKeys, { now: () => world.now() + device.clockError });
        own.vaults.push(vault);
        return { vault, sync: createSync({ vault, client: world.connect(() => own.writesLeft < 0) }) };
    };

    // Nothing more is written, as when the system kills the app.
    device.kill = async () => {
        life.writesLeft = -1;
        for (const vault of life.vaults) await vault.close();
    };

    device.launch = async () => {
        if (life) await device.kill();
        life = { writesLeft: Infinity, vaults: [] };
        Object.assign(device, await device.open(device.keys), { draft: null });
    };

    device.doom = () =>
        Object.assign(life, { writesLeft: random.below(6), diesAfterWriting: random.chance(0.5) });
    device.isDead = () => life.writesLeft < 0;
    return device;
}
