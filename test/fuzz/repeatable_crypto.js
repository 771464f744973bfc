import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const TAG_SIZE = 16;
const toArrayBuffer = (...chunks) => new Uint8Array(Buffer.concat(chunks)).buffer;

// Real AES-256-GCM on this thread. WebCrypto's thread pool would make a seed's order of events vary.
const subtle = {
    async encrypt({ iv, additionalData }, key, bytes) {
        const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
        return toArrayBuffer(cipher.update(bytes), cipher.final(), cipher.getAuthTag());
    },
    async decrypt({ iv, additionalData }, key, bytes) {
        const decipher = createDecipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
        decipher.setAuthTag(bytes.subarray(-TAG_SIZE));
        return toArrayBuffer(decipher.update(bytes.subarray(0, -TAG_SIZE)), decipher.final());
    },
};

export const createRepeatableCrypto = (random) => ({
    subtle,
    getRandomValues(bytes) {
        for (let at = 0; at < bytes.length; at++) bytes[at] = random.below(256);
        return bytes;
    },
});

export const makeKeys = (id) => ({
    id,
    token: randomBytes(32).toString('base64url'),
    sealingKey: randomBytes(32),
});
