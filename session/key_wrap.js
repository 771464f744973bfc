const NONCE_SIZE = 12;

// Keys, hashes and wrapped values are all base64 text, since that is what a keychain holds.
export const randomSecret = ({ crypto, codec }) => codec.toBase64(crypto.getRandomValues(new Uint8Array(32)));

const importSecret = ({ crypto, codec }, secret) =>
    crypto.subtle.importKey('raw', codec.fromBase64(secret), 'AES-GCM', false, ['encrypt', 'decrypt']);

export async function wrap(parts, secret, text) {
    const { crypto, codec } = parts;
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_SIZE));
    const key = await importSecret(parts, secret);
    const cipher = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, codec.toUtf8(text));
    return `${codec.toBase64(iv)}.${codec.toBase64(new Uint8Array(cipher))}`;
}

// Gives null when the secret is not the one that the value was wrapped under.
export async function unwrap(parts, secret, wrapped) {
    const { crypto, codec } = parts;
    const [iv, cipher] = wrapped.split('.').map((piece) => codec.fromBase64(piece));
    const key = await importSecret(parts, secret);
    const plain = await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, cipher).catch(() => null);
    return plain && codec.fromUtf8(new Uint8Array(plain));
}
