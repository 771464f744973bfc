import { createStore, get, set } from 'idb-keyval';

// Each value is sealed under a WebCrypto key of its own, which scripts can use and can't export.
export function createKeychain({ crypto, codec }) {
    const items = createStore('foldaway-keychain', 'items');

    return {
        // Anyone who can open this browser profile can read it, so the app lock has to wrap the vault key.
        isGuarded: false,
        async get(name) {
            const item = await get(name, items);
            if (!item) return null;
            const plain = await crypto.subtle.decrypt(
                { name: 'AES-GCM', iv: item.iv },
                item.key,
                item.cipher,
            );
            return codec.fromUtf8(new Uint8Array(plain));
        },
        async set(name, text) {
            const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
                'encrypt',
                'decrypt',
            ]);
            const iv = crypto.getRandomValues(new Uint8Array(12));
            const cipher = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, codec.toUtf8(text));
            await set(name, { key, iv, cipher }, items);
        },
    };
}
