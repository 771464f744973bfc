import { keyToPhrase } from '../vault/keys/recovery_phrase.js';
import { Refusal } from '../vault/refusal.js';
import { cleanAddress } from './server_address.js';

// The text of the QR code. It is not a link, so a camera app won't hand the key to a browser or another app.
const SHAPE = /^Foldaway 1 ([A-Za-z0-9+/]{43}=) (\S+)$/;

export const writeLinkCode = (key, address) => `Foldaway 1 ${key} ${address}`;

export async function readLinkCode(parts, text) {
    const [, key, address] = SHAPE.exec(text) ?? [];
    if (!key)
        throw new Refusal('bad_code', "That isn't a Foldaway code. Find it under Settings › Link a device.");
    return { phrase: await keyToPhrase(parts.codec.fromBase64(key)), address: cleanAddress(parts, address) };
}
