import { getRandomValues } from 'expo-crypto';
import { argon2, subtle } from 'react-native-quick-crypto';

// With a callback, quick-crypto hashes on a thread of its own.
function argon2id({ password, salt, memoryKiB, passes, length }) {
    const cost = { memory: memoryKiB, passes, parallelism: 1 };
    return new Promise((resolve, reject) =>
        argon2('argon2id', { message: password, nonce: salt, tagLength: length, ...cost }, (error, hash) =>
            error ? reject(error) : resolve(new Uint8Array(hash)),
        ),
    );
}

export const crypto = { subtle, getRandomValues, argon2id };
