import { createListeners } from '../listeners.js';
import { createTurns } from '../turns.js';
import { CatalogDamage } from './catalog.js';
import { createChange } from './change.js';
import { loadOrRebuild } from './rebuild.js';
import { createShelf, recordName } from './shelf.js';

const MOST_REMEMBERED = 4;

// The one way in to a vault's storage. Listeners get { changes: [{ before, row }], isVisible, isReload }.
export async function openStore({ storage, windows }, vaultId, sealer) {
    const topic = `vault/${vaultId}`;
    const shelf = createShelf(storage, vaultId);
    const listeners = createListeners();
    const inTurn = createTurns(windows, topic);
    const damaged = new Set();
    let index = await inTurn(() => loadOrRebuild(shelf, sealer));
    let lastWritten = new Map();
    let isLastCommitInDoubt = false;
    let isClosed = false;

    async function openRecord(row, cipher) {
        const record = await sealer.openJson(recordName(row), cipher);
        if (record) return { record, cipher };
        if (!damaged.has(row.id) && !isClosed) {
            damaged.add(row.id);
            listeners.notify({ changes: [], isVisible: true, foundDamage: true });
        }
        return null;
    }

    async function readSealed(ids) {
        const remembered = lastWritten;
        const rows = ids.map((id) => !remembered.has(id) && index.catalog.rows.get(id));
        const ciphers = await shelf.get(rows.filter(Boolean).map(recordName));
        let next = 0;
        return Promise.all(
            rows.map((row, at) =>
                row ? openRecord(row, ciphers[next++]) : (remembered.get(ids[at]) ?? null),
            ),
        );
    }

    const read = async (ids) => (await readSealed(ids)).map((sealed) => sealed?.record ?? null);

    async function catchUp() {
        const changes = await index.catalog.catchUp().catch((error) => {
            if (error instanceof CatalogDamage) return null;
            throw error;
        });
        if (!changes) index = await loadOrRebuild(shelf, sealer);
        isLastCommitInDoubt = false;
        if (changes?.length === 0) return;
        lastWritten = new Map();
        changes?.forEach(({ row }) => damaged.delete(row.id));
        listeners.notify({ changes: changes ?? [], isVisible: true, isReload: !changes });
    }

    const exclusively = (work) =>
        inTurn(async () => {
            if (isClosed) throw new Error('The vault is closed');
            if (windows || isLastCommitInDoubt) await catchUp();
            return work();
        });

    // A write that reports failure may still have happened, so the next one looks first.
    async function writing(work) {
        isLastCommitInDoubt = true;
        await work();
        isLastCommitInDoubt = false;
    }

    let isFoldQueued = false;
    function foldSoon() {
        if (isFoldQueued) return;
        isFoldQueued = true;
        const fold = () => index.signatures.fold().then(index.catalog.fold);
        // After a failure the log still holds everything, and a later commit tries again.
        exclusively(() => writing(fold))
            .catch(() => {})
            .then(() => (isFoldQueued = false));
    }

    async function commit(change) {
        const { entries, logEntry, signatures, written } = await change.prepare(index.signatures);
        await writing(() => shelf.set(entries));
        const changes = index.catalog.apply(logEntry);
        index.signatures.addCommitted(signatures);
        for (const { record } of written) damaged.delete(record.id);
        if (written.length > 0) {
            lastWritten = new Map(written.slice(-MOST_REMEMBERED).map((each) => [each.record.id, each]));
        }
        listeners.notify({ changes, isVisible: written.length > 0 || Boolean(logEntry.meta?.unreadable) });
        windows?.announce(topic);
        // Folding is what takes a purged title out of the packs and the log.
        const hasPurged = changes.some(({ before, row }) => row.purged && before && !before.purged);
        if (hasPurged || index.catalog.isLogLong()) foldSoon();
    }

    const stopFollowing = windows?.subscribe(topic, () => exclusively(() => {}).catch(() => {}));

    return {
        rows: () => index.catalog.rows,
        meta: () => index.catalog.meta,
        signatures: () => index.signatures,
        damaged,
        read,
        readSealed,
        async readValues(names) {
            const ciphers = await shelf.get(names);
            return Promise.all(names.map((name, at) => sealer.openJson(name, ciphers[at])));
        },
        // Runs `work` alone, on current rows, then commits all that it put, or nothing.
        transact: (work) =>
            exclusively(async () => {
                const change = createChange(index.catalog, sealer, read);
                const result = await work(change);
                if (!change.isEmpty()) await commit(change);
                return result;
            }),
        subscribe: listeners.subscribe,
        async close() {
            stopFollowing?.();
            await inTurn(() => (isClosed = true));
        },
    };
}
