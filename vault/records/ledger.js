import { toHex } from '../keys/vault_keys.js';
import { Refusal } from '../refusal.js';
import { rowSlices } from '../store/batches.js';
import { recordFrom } from '../store/row.js';
import { reconcile } from './conflicts.js';
import { isSame } from './merge.js';
import { nextStamp, withValues } from './record.js';

export const damageRefusal = () =>
    new Refusal('damaged', 'This note is damaged on this device. Sync fetches it again if the server has it');

// The only maker of stamps, and the only way that a record changes, whether here or by a merge.
export function createLedger({ store, tree, history, crypto, now }) {
    const newWriter = () => toHex(crypto.getRandomValues(new Uint8Array(5)));
    // A writer's stamp vouches for all its earlier writes. So each launch is a new writer, in case the store
    // was put back from an old copy, and so is whatever follows the loss of a record.
    let writer = newWriter();
    store.subscribe(({ foundDamage, isReload }) => {
        if (foundDamage || isReload) writer = newWriter();
    });

    const stampFor = (record) => nextStamp(record, now(), writer);

    function createEdit(change, steps) {
        function replace(before, after, { cipher, isIncoming } = {}) {
            change.put(after, cipher);
            if (before) steps.push({ before, after, isIncoming });
            return after;
        }

        // Merges in states from elsewhere, each id once. Gives what each record now is.
        async function takeIn(incoming) {
            const known = await change.read(incoming.map(({ record }) => record.id));
            const made = [];
            const merged = incoming.map(({ record: theirs, cipher }, at) => {
                const ours = known[at];
                const { record, copies } = ours ? reconcile(ours, theirs) : { record: theirs, copies: [] };
                made.push(...copies);
                if (isSame(record, ours)) return ours;
                return replace(ours, record, {
                    isIncoming: true,
                    cipher: isSame(record, theirs) ? cipher : null,
                });
            });
            if (made.length > 0) await takeIn(made.map((record) => ({ record })));
            return merged;
        }

        return {
            read: change.read,
            setMeta: change.setMeta,
            setSyncState: change.setSyncState,
            replace,
            takeIn,
            write: (record, values, guard) =>
                replace(record, withValues(record, values, stampFor(record), guard)),
            // Stands in for a record that can't be read. With no base, it is merged before it reaches a server.
            salvage(id) {
                const row = tree.row(id);
                if (store.rows().has(id)) change.setSyncState(id, 0, true);
                return row ? recordFrom(row) : null;
            },
        };
    }

    async function transact(work) {
        let noteCommitted;
        const result = await store.transact(async (change) => {
            const steps = [];
            const outcome = await work(createEdit(change, steps));
            noteCommitted = await history.keep(change, steps);
            return outcome;
        });
        noteCommitted();
        return result;
    }

    // Calls `visit` for each row's record. A long run commits in slices, and lets other saves in between.
    async function rewrite(rows, visit, { evenIfDamaged = false } = {}) {
        for (const slice of rowSlices(rows)) {
            await transact(async (edit) => {
                const records = await edit.read(slice.map((row) => row.id));
                slice.forEach(({ id, type }, at) => {
                    if (!records[at] && type === 'note' && !evenIfDamaged) throw damageRefusal();
                    visit(edit, records[at] ?? edit.salvage(id), tree.row(id));
                });
            });
        }
    }

    return { transact, rewrite, stampFor };
}
