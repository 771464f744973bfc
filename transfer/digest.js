import { bytesToHex } from '@noble/hashes/utils.js';

export const computeSha256 = async ({ crypto }, bytes) =>
    bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
