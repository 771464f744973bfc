import { fold } from './fold.js';

// A Bloom filter of every run of one to four characters inside the words of a folded text. It can say for sure
// that a note lacks a term, so a search opens only the notes that may have it.
//
// Signatures are stored. A change here or in `fold` needs new names for them in the signature store.

const SPACE = 32;
const SMALLEST_SIZE = 16;
const LARGEST_SIZE = 65536;
const CHARACTERS_PER_BYTE = 6;
const MIX = 0x9e3779b1;

// A run's place in a filter is the top bits of its hash, so one hash serves filters of every size.
function forEachRun(folded, visit) {
    let one = 0;
    let two = 0;
    let three = 0;
    for (let at = 0; at < folded.length; at++) {
        const code = folded.charCodeAt(at);
        if (code === SPACE) {
            one = two = three = 0;
            continue;
        }
        const four = three && Math.imul((three >>> 7) ^ three ^ code, MIX) | 1;
        three = two && Math.imul((two >>> 7) ^ two ^ code, MIX) | 1;
        two = one && Math.imul((one >>> 7) ^ one ^ code, MIX) | 1;
        one = Math.imul(code, MIX) | 1;
        visit(one, two, three, four);
    }
}

const getHashShift = (byteLength) => Math.clz32(byteLength) - 2;

export function signatureOf(text) {
    const folded = fold(text);
    const byteLength = 2 ** Math.ceil(Math.log2(folded.length / CHARACTERS_PER_BYTE + SMALLEST_SIZE));
    const bits = new Uint8Array(Math.min(LARGEST_SIZE, byteLength));
    const shift = getHashShift(bits.length);
    const byteShift = shift + 3;
    forEachRun(folded, (one, two, three, four) => {
        bits[one >>> byteShift] |= 1 << ((one >>> shift) & 7);
        bits[two >>> byteShift] |= 1 << ((two >>> shift) & 7);
        bits[three >>> byteShift] |= 1 << ((three >>> shift) & 7);
        bits[four >>> byteShift] |= 1 << ((four >>> shift) & 7);
    });
    return bits;
}

// The longest runs come first, since they rule out the most.
export function probesFor(term) {
    const byLength = [[], [], [], []];
    forEachRun(term, (...runs) => runs.forEach((run, at) => run && byLength[3 - at].push(run)));
    return Int32Array.from(new Set(byLength.flat()));
}

// Tests the signature that occupies `length` bytes of `bytes` from `offset`.
export function mayContain(bytes, probes, offset = 0, length = bytes.length) {
    const shift = getHashShift(length);
    for (let index = 0; index < probes.length; index++) {
        const bitIndex = probes[index] >>> shift;
        if ((bytes[offset + (bitIndex >>> 3)] & (1 << (bitIndex & 7))) === 0) return false;
    }
    return true;
}
