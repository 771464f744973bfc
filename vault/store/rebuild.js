import { textOf } from '../records/record.js';
import { signatureOf } from '../search/signature.js';
import { slices } from './batches.js';
import { CatalogDamage, createCatalog } from './catalog.js';
import { packRow, rowOf } from './row.js';
import { createSignatureStore } from './signature_store.js';

function emptyIndex(shelf, sealer) {
    const catalog = createCatalog(shelf, sealer);
    return { catalog, signatures: createSignatureStore(shelf, sealer, catalog) };
}

// Which records had been sent is lost with the catalog, so all count as unsent. The next pull settles that.
async function rebuild(shelf, sealer) {
    const { catalog, signatures } = emptyIndex(shelf, sealer);
    const names = await shelf.names();
    const rows = [];
    const made = [];
    for (const slice of slices(names.filter((name) => name.startsWith('record/')))) {
        const ciphers = await shelf.get(slice);
        const records = await Promise.all(slice.map((name, at) => sealer.openJson(name, ciphers[at])));
        for (const record of records.filter(Boolean)) {
            const row = rowOf(record, { base: 0, pending: 1 });
            if (row.type === 'note') {
                made.push({
                    slot: rows.length,
                    textMark: row.textMark,
                    bits: signatureOf(textOf(record, 'body')),
                });
            }
            rows.push(packRow(row));
        }
    }
    const logNames = names.filter((name) => /^(signature_)?log\//.test(name));
    catalog.lastCommit = Math.max(0, ...logNames.map((name) => Number(name.split('/')[1])));
    catalog.foldedThrough = catalog.lastCommit;
    catalog.apply({ rows });
    await signatures.writeToPacks(made);
    await catalog.fold();
    await shelf.remove(logNames);
    return { catalog, signatures };
}

export async function loadOrRebuild(shelf, sealer) {
    try {
        const index = emptyIndex(shelf, sealer);
        await index.catalog.load();
        return index;
    } catch (error) {
        if (!(error instanceof CatalogDamage)) throw error;
        // A rebuild that is cut short must not leave old and new packs that open together.
        await shelf.set([['head', 'rebuilding']]);
        return rebuild(shelf, sealer);
    }
}
