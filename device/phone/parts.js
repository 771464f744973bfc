import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createHttpClient } from '../../sync/http_client.js';
import { createBlobs } from './blobs.js';
import { codec } from './codec.js';
import { crypto } from './crypto.js';
import { createExtensionParts } from './extension_parts.js';
import { createFiles } from './files.js';
import { createKeyParts } from './key_parts.js';
import { lifecycle } from './lifecycle.js';
import { createMediaParts } from './media_parts.js';
import { createNetwork } from './network.js';
import { withSplitValues } from './storage.js';

export function createPhoneParts() {
    const base = {
        storage: withSplitValues(createAsyncStorage('foldaway')),
        blobs: createBlobs(),
        crypto,
        codec,
        windows: null,
        lifecycle,
    };
    return {
        ...base,
        network: createNetwork(),
        durability: null,
        updates: null,
        connect: createHttpClient,
        files: createFiles(base),
        ...createKeyParts(base),
        ...createMediaParts(base),
        ...createExtensionParts(base),
    };
}
