export const VAULT_KEY_SIZE = 32;

export const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

// The vault key itself seals nothing: each use gets a key of its own, so the token says nothing of the rest.
export async function deriveKeys({ crypto: { subtle }, codec }, vaultKey) {
    const source = await subtle.importKey('raw', vaultKey, 'HKDF', false, ['deriveBits']);
    async function derive(use, size) {
        const [salt, info] = [codec.toUtf8('foldaway'), codec.toUtf8(use)];
        const bits = await subtle.deriveBits({ name: 'HKDF', hash: 'SHA-256', salt, info }, source, size * 8);
        return new Uint8Array(bits);
    }
    const [sealing, token, id] = await Promise.all([
        derive('seal', 32),
        derive('token', 32),
        derive('id', 8),
    ]);
    return {
        id: toHex(id),
        token: codec.toBase64(token).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, ''),
        sealingKey: await subtle.importKey('raw', sealing, 'AES-GCM', false, ['encrypt', 'decrypt']),
    };
}
