// A pack is a sequence of entries: slot, text mark and byte length as big-endian 32-bit integers, then the bits.
const HEADER_SIZE = 12;

export function encodeSignatures(signatures) {
    const bytes = new Uint8Array(signatures.reduce((size, { bits }) => size + HEADER_SIZE + bits.length, 0));
    const view = new DataView(bytes.buffer);
    let offset = 0;
    for (const { slot, textMark, bits } of signatures) {
        view.setUint32(offset, slot);
        view.setUint32(offset + 4, textMark);
        view.setUint32(offset + 8, bits.length);
        bytes.set(bits, offset + HEADER_SIZE);
        offset += HEADER_SIZE + bits.length;
    }
    return bytes;
}

// Calls visit(slot, textMark, bitsOffset, bitsLength) for each entry, without allocating.
export function forEachSignature(bytes, visit) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    let offset = 0;
    while (offset < bytes.length) {
        const length = view.getUint32(offset + 8);
        visit(view.getUint32(offset), view.getUint32(offset + 4), offset + HEADER_SIZE, length);
        offset += HEADER_SIZE + length;
    }
}

export function decodeSignatures(bytes) {
    const signatures = [];
    forEachSignature(bytes, (slot, textMark, offset, length) => {
        signatures.push({ slot, textMark, bits: bytes.subarray(offset, offset + length) });
    });
    return signatures;
}
