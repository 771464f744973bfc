import { PACK_ROWS } from './catalog.js';
import { numbered } from './shelf.js';

const HEADER_SIZE = 12;

function encode(signatures) {
    const bytes = new Uint8Array(signatures.reduce((size, { bits }) => size + HEADER_SIZE + bits.length, 0));
    const view = new DataView(bytes.buffer);
    let at = 0;
    for (const { slot, textMark, bits } of signatures) {
        view.setUint32(at, slot);
        view.setUint32(at + 4, textMark);
        view.setUint32(at + 8, bits.length);
        bytes.set(bits, at + HEADER_SIZE);
        at += HEADER_SIZE + bits.length;
    }
    return bytes;
}

function decode(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const signatures = [];
    for (let at = 0; at < bytes.length;) {
        const end = at + HEADER_SIZE + view.getUint32(at + 8);
        const bits = bytes.subarray(at + HEADER_SIZE, end);
        signatures.push({ slot: view.getUint32(at), textMark: view.getUint32(at + 4), bits });
        at = end;
    }
    return signatures;
}

// Search signatures, logged and packed beside the catalog's rows but read only by a search. Each names the text
// that it was made from, so one that is stale, missing or damaged costs time and never a match.
export function createSignatureStore(shelf, sealer, catalog) {
    const bySlot = [];
    let loading = null;

    const logNames = () =>
        numbered('signature_log', catalog.foldedThrough + 1, catalog.lastCommit - catalog.foldedThrough);

    async function read(names) {
        const ciphers = await shelf.get(names);
        const opened = await Promise.all(names.map((name, at) => sealer.open(name, ciphers[at])));
        return opened.flatMap((bytes) => (bytes ? decode(bytes) : []));
    }

    const sealed = async (name, signatures) => [name, await sealer.seal(name, encode(signatures))];
    const isCurrent = ({ slot, textMark }) => catalog.slots[slot]?.textMark === textMark;

    function remember(signatures) {
        while (bySlot.length < catalog.slots.length) bySlot.push(null);
        for (const signature of signatures) if (isCurrent(signature)) bySlot[signature.slot] = signature;
    }

    async function loadAll() {
        remember(await read(logNames()));
        const packs = numbered('signatures', 0, Math.ceil(catalog.slots.length / PACK_ROWS));
        for (let at = 0; at < packs.length; at += 10) remember(await read(packs.slice(at, at + 10)));
    }

    async function pack(signatures) {
        const byPack = new Map();
        for (const signature of signatures) {
            const name = `signatures/${Math.floor(signature.slot / PACK_ROWS)}`;
            if (!byPack.has(name)) byPack.set(name, []);
            byPack.get(name).push(signature);
        }
        for (const [name, added] of byPack) {
            const current = [...(await read([name])), ...added].filter(isCurrent);
            const unique = new Map(current.map((signature) => [signature.slot, signature]));
            await shelf.set([await sealed(name, [...unique.values()])]);
        }
    }

    return {
        load() {
            loading ??= loadAll().catch(() => {
                loading = null;
            });
            return loading;
        },
        getSignature(row) {
            const signature = bySlot[row.slot];
            return signature?.textMark === row.textMark ? signature.bits : null;
        },
        logEntry: (commit, signatures) => sealed(`signature_log/${commit}`, signatures),
        committed: (signatures) => loading && remember(signatures),
        pack,
        async fold() {
            const names = logNames();
            await pack(await read(names));
            await shelf.remove(names);
        },
    };
}
