import { LIMITS } from '../limits.js';
import { textOf } from '../records/record.js';
import { Refusal } from '../refusal.js';
import { signatureOf } from '../search/signature.js';
import { packRow, rowOf } from './row.js';
import { recordName } from './shelf.js';

// Collects one commit: records, their places in the sync queue, the sync position and other sealed values.
export function createChange(catalog, sealer, readStored) {
    const commit = catalog.lastCommit + 1;
    const records = new Map();
    const syncStates = new Map();
    const values = new Map();
    let meta;

    async function sealRecord({ record, cipher }) {
        const name = recordName(record);
        const sealed = cipher ?? (await sealer.sealJson(name, record));
        if (sealed.length * 0.75 > LIMITS.sealedSize) {
            throw new Refusal('too_long', 'This note is too large to store. Move some of it to another note');
        }
        return [name, sealed];
    }

    const sealValue = async ([name, value]) => [
        name,
        value === null ? '' : await sealer.sealJson(name, value),
    ];

    return {
        // Null for a record that is unknown or damaged.
        async read(ids) {
            const stored = await readStored(ids.filter((id) => !records.has(id)));
            let next = 0;
            return ids.map((id) => records.get(id)?.record ?? stored[next++]);
        },
        // Queues the record. `cipher` is its sealed form, where that is at hand.
        put(record, cipher) {
            records.set(record.id, { record, cipher });
            syncStates.set(record.id, { ...syncStates.get(record.id), pending: commit });
        },
        setSyncState: (id, base, isPending) => syncStates.set(id, { base, pending: isPending ? commit : 0 }),
        putValue: (name, value) => values.set(name, value),
        setMeta(patch) {
            meta = { ...meta, ...patch };
        },

        isEmpty: () => syncStates.size + values.size === 0 && !meta,
        async prepare(signatureStore) {
            const rows = [];
            const signatures = [];
            let nextSlot = catalog.slots.length;
            for (const [id, state] of syncStates) {
                const known = catalog.rows.get(id);
                const record = records.get(id)?.record;
                const row = record ? rowOf(record, { base: known?.base, ...state }) : { ...known, ...state };
                const slot = known ? known.slot : nextSlot++;
                if (row.type === 'note' && row.textMark !== known?.textMark) {
                    signatures.push({
                        slot,
                        textMark: row.textMark,
                        bits: signatureOf(textOf(record, 'body')),
                    });
                }
                rows.push(packRow(row));
            }
            // Parsed back, because a preview cut from a body would keep the whole body in memory.
            const logEntry = JSON.parse(JSON.stringify({ rows, meta }));
            const entries = await Promise.all([
                ...[...records.values()].map(sealRecord),
                ...[...values, [`log/${commit}`, logEntry]].map(sealValue),
                ...(signatures.length > 0 ? [signatureStore.logEntry(commit, signatures)] : []),
            ]);
            const written = [...records.values()].map(({ record }, at) => ({
                record,
                cipher: entries[at][1],
            }));
            return { entries, logEntry, signatures, written };
        },
    };
}
