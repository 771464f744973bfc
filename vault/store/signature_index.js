import { mayContain, probesFor } from '../search/signature.js';
import { forEachSignature } from './signature_pack.js';

const NO_TEXT_MARK = -1;

// The loaded signatures, in parallel arrays indexed by slot. A scan then reads memory in order, which is
// several times faster than following one object per note.
export function createSignatureIndex(catalog) {
    const packs = [];
    const offsets = [];
    const lengths = [];
    const textMarks = [];

    // Ignores the entries of `pack` whose note has changed since.
    function addPack(pack) {
        while (packs.length < catalog.slots.length) {
            packs.push(null);
            offsets.push(0);
            lengths.push(0);
            textMarks.push(NO_TEXT_MARK);
        }
        forEachSignature(pack, (slot, textMark, offset, length) => {
            if (catalog.slots[slot]?.textMark !== textMark) return;
            packs[slot] = pack;
            offsets[slot] = offset;
            lengths[slot] = length;
            textMarks[slot] = textMark;
        });
    }

    // Returns, by slot, the text mark of a body that certainly lacks `term`.
    function findExcludedTextMarks(term) {
        const probes = probesFor(term);
        const excluded = new Int32Array(packs.length).fill(NO_TEXT_MARK);
        for (let slot = 0; slot < packs.length; slot++) {
            if (packs[slot] && !mayContain(packs[slot], probes, offsets[slot], lengths[slot])) {
                excluded[slot] = textMarks[slot];
            }
        }
        return excluded;
    }

    return { addPack, findExcludedTextMarks };
}
