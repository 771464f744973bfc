import { PACK_ROWS } from './catalog.js';
import { numbered } from './shelf.js';
import { createSignatureIndex } from './signature_index.js';
import { decodeSignatures, encodeSignatures } from './signature_pack.js';

const PACKS_PER_READ = 10;

// Search signatures, logged and packed beside the catalog's rows but read only by a search. Each names the text
// that it was made from, so one that is stale, missing or damaged costs time and never a match.
export function createSignatureStore(shelf, sealer, catalog) {
    const index = createSignatureIndex(catalog);
    let loading = null;

    const getLogNames = () =>
        numbered('signature_log', catalog.foldedThrough + 1, catalog.lastCommit - catalog.foldedThrough);

    async function readPacks(names) {
        const ciphers = await shelf.get(names);
        const packs = await Promise.all(
            names.map((name, nameIndex) => sealer.open(name, ciphers[nameIndex])),
        );
        return packs.filter(Boolean);
    }

    const readSignatures = async (names) => (await readPacks(names)).flatMap(decodeSignatures);
    const createEntry = async (name, signatures) => [
        name,
        await sealer.seal(name, encodeSignatures(signatures)),
    ];
    const isCurrent = ({ slot, textMark }) => catalog.slots[slot]?.textMark === textMark;

    async function loadAllPacks() {
        (await readPacks(getLogNames())).forEach(index.addPack);
        const names = numbered('signatures', 0, Math.ceil(catalog.slots.length / PACK_ROWS));
        for (let start = 0; start < names.length; start += PACKS_PER_READ) {
            (await readPacks(names.slice(start, start + PACKS_PER_READ))).forEach(index.addPack);
        }
    }

    async function writeToPacks(signatures) {
        const signaturesByPack = new Map();
        for (const signature of signatures) {
            const name = `signatures/${Math.floor(signature.slot / PACK_ROWS)}`;
            if (!signaturesByPack.has(name)) signaturesByPack.set(name, []);
            signaturesByPack.get(name).push(signature);
        }
        for (const [name, added] of signaturesByPack) {
            const current = [...(await readSignatures([name])), ...added].filter(isCurrent);
            const unique = new Map(current.map((signature) => [signature.slot, signature]));
            await shelf.set([await createEntry(name, [...unique.values()])]);
        }
    }

    return {
        load() {
            loading ??= loadAllPacks().catch(() => {
                loading = null;
            });
            return loading;
        },
        findExcludedTextMarks: index.findExcludedTextMarks,
        logEntry: (commit, signatures) => createEntry(`signature_log/${commit}`, signatures),
        addCommitted(signatures) {
            if (loading) index.addPack(encodeSignatures(signatures));
        },
        writeToPacks,
        async fold() {
            const names = getLogNames();
            await writeToPacks(await readSignatures(names));
            await shelf.remove(names);
        },
    };
}
