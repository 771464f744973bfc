import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createHttpClient } from '../../sync/http_client.js';
import { createBlobs } from './blobs.js';
import { codec } from './codec.js';
import { crypto } from './crypto.js';
import { createFiles } from './files.js';
import { createKeyParts } from './key_parts.js';
import { createLifecycle } from './lifecycle.js';
import { createMediaParts } from './media_parts.js';
import { createNetwork } from './network.js';
import { createWindows } from './windows.js';

export function createDesktopParts() {
    const base = {
        storage: createAsyncStorage('foldaway'),
        blobs: createBlobs(),
        crypto,
        codec,
        windows: createWindows(),
        lifecycle: createLifecycle(),
    };
    return {
        ...base,
        network: createNetwork(),
        durability: { request: () => navigator.storage.persist() },
        updates: null,
        connect: createHttpClient,
        files: createFiles(base),
        ...createKeyParts(base),
        ...createMediaParts(base),
    };
}
