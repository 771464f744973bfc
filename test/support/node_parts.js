import { webcrypto } from 'node:crypto';

export const codec = {
    toUtf8: (text) => Buffer.from(text),
    fromUtf8: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(),
    toBase64: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
    fromBase64: (text) => Buffer.from(text, 'base64'),
};

export const crypto = {
    subtle: webcrypto.subtle,
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    async argon2id({ password, salt, memoryKiB, passes, length }) {
        const { argon2id } = await import('hash-wasm');
        const cost = { memorySize: memoryKiB, iterations: passes, parallelism: 1 };
        return argon2id({ password, salt, ...cost, hashLength: length, outputType: 'binary' });
    },
};

export function createMemoryStorage(values = new Map()) {
    return {
        values,
        getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
        setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
        removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
        getAllKeys: async () => [...values.keys()],
    };
}

export function createMemoryBlobs(values = new Map()) {
    return {
        values,
        get: async (name) => values.get(name) ?? null,
        put: async (name, bytes) => void values.set(name, bytes),
        remove: async (name) => void values.delete(name),
        list: async () => [...values.keys()],
    };
}

// What a device gives the vault, with Node's own cryptography and storage in memory.
export function createNodeParts(overrides) {
    return {
        storage: createMemoryStorage(),
        blobs: createMemoryBlobs(),
        crypto,
        codec,
        windows: null,
        ...overrides,
    };
}
