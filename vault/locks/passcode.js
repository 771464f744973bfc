import { Refusal } from '../refusal.js';

export const PASSCODE_DIGITS = { min: 4, max: 8 };

const COST = { memoryKiB: 64 * 1024, passes: 3, length: 32 };
const SHAPE = new RegExp(`^[0-9]{${PASSCODE_DIGITS.min},${PASSCODE_DIGITS.max}}$`);

async function hashCode({ crypto, codec }, code, salt) {
    const input = { password: codec.toUtf8(code), salt: codec.fromBase64(salt) };
    return codec.toBase64(await crypto.argon2id({ ...input, ...COST }));
}

export async function makePasscode(parts, code) {
    if (!SHAPE.test(code)) {
        throw new Refusal('bad_passcode', `Use ${PASSCODE_DIGITS.min} to ${PASSCODE_DIGITS.max} digits`);
    }
    const salt = parts.codec.toBase64(parts.crypto.getRandomValues(new Uint8Array(16)));
    return { hash: await hashCode(parts, code, salt), salt };
}

// The ids of the passcodes that a code opens. The slow hash runs once for each different salt.
export async function findOpened(parts, code, passcodes, opens = (hash, passcode) => hash === passcode.hash) {
    if (!SHAPE.test(code)) return [];
    const hashes = new Map();
    const ids = [];
    for (const passcode of passcodes) {
        if (!hashes.has(passcode.salt)) hashes.set(passcode.salt, await hashCode(parts, code, passcode.salt));
        if (await opens(hashes.get(passcode.salt), passcode)) ids.push(passcode.id);
    }
    return ids;
}
