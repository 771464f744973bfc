import { Refusal } from '../vault/refusal.js';

const LONGEST = 200;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const addressOf = ({ server }, ring) => (server.isFixed ? null : ring?.address) ?? server.address;

function parseUrl(text) {
    try {
        return new URL(text.includes('://') ? text : `https://${text}`);
    } catch {
        return null;
    }
}

// Gives the address in the form that is stored, or refuses it.
export function cleanAddress({ server }, input) {
    const refuse = (message) => new Refusal('bad_address', message);
    const text = input.trim();
    const url = text.length <= LONGEST && !/\s/.test(text) && parseUrl(text);
    if (!url || !['https:', 'http:'].includes(url.protocol) || url.username || url.password) {
        throw refuse('Enter an address such as https://notes.example.com');
    }
    const address = url.origin + url.pathname.replace(/\/+$/, '');
    const isHandedIn = server.allowsPlainHttp && address === server.address;
    if (url.protocol === 'http:' && !LOOPBACK.test(url.hostname) && !isHandedIn) {
        throw refuse("Plain HTTP isn't private. Use an address that starts with https://");
    }
    return address;
}
