import { createSession } from '../../session/session.js';
import { createHttpClient } from '../../sync/http_client.js';
import { createMemoryBlobs, createMemoryStorage, createNodeParts } from '../support/node_parts.js';
import { waitUntil } from '../support/wait_until.js';

const EMPTY_SNAPSHOT = { keychain: [], storage: [], blobs: [] };

const subscribe = () => () => {};

// Starts a real session on `snapshot`: the entries of a device's keychain, storage and photo files.
export async function startDevice({ snapshot = EMPTY_SNAPSHOT, serverAddress = null }) {
    const keychain = new Map(snapshot.keychain);
    const parts = createNodeParts({
        storage: createMemoryStorage(new Map(snapshot.storage)),
        blobs: createMemoryBlobs(
            new Map(snapshot.blobs.map(([name, base64]) => [name, Buffer.from(base64, 'base64')])),
        ),
        keychain: {
            get: async (name) => keychain.get(name) ?? null,
            set: async (name, value) => void keychain.set(name, value),
        },
        lifecycle: { state: () => 'active', subscribe, guardUnload: subscribe },
        biometrics: { isAvailable: async () => false },
        server: { address: serverAddress },
        connect: createHttpClient,
    });
    const session = createSession(parts);
    await waitUntil(() => session.getState().phase !== 'opening');

    const takeSnapshot = () => ({
        keychain: [...keychain],
        storage: [...parts.storage.values],
        blobs: [...parts.blobs.values].map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
    });
    return { parts, session, takeSnapshot };
}
