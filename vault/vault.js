import { purgeExpired } from './exchange/expiry.js';
import { createReplica } from './exchange/replica.js';
import { createWholeRecords } from './exchange/whole_records.js';
import { createHistory } from './history/history.js';
import { createSealer } from './keys/sealer.js';
import { createLibrary } from './library/library.js';
import { createListeners } from './listeners.js';
import { createSecurity } from './locks/security.js';
import { randomId } from './records/ids.js';
import { createLedger } from './records/ledger.js';
import { createTextCache } from './search/text_cache.js';
import { createPhotoStore } from './store/photo_store.js';
import { openStore } from './store/store.js';
import { createTree } from './tree/tree.js';

async function openCore(parts, keys, now) {
    const sealer = createSealer(parts, keys.sealingKey);
    const store = await openStore(parts, keys.id, sealer);
    const photoStore = createPhotoStore(parts.blobs, keys.id, sealer);
    const tree = createTree(store);
    const history = createHistory(store, now);
    const ledger = createLedger({ store, tree, history, crypto: parts.crypto, now });
    const textCache = createTextCache(store);
    const listeners = createListeners();
    let version = 0;

    function announce(ids) {
        version += 1;
        listeners.notify(ids);
    }

    photoStore.subscribe(() => announce([]));
    store.subscribe((event) => {
        const hasReshaped = tree.follow(event);
        const rows = event.changes.map(({ row }) => row);
        for (const row of rows)
            if (row.type === 'photo' && row.purged) photoStore.remove(row.id).catch(() => {});
        if (event.isVisible || hasReshaped) announce(rows.map((row) => row.id));
    });

    const newId = () => randomId(parts.crypto);
    const changes = { version: () => version, subscribe: listeners.subscribe };
    return {
        sealer,
        store,
        photoStore,
        tree,
        history,
        ledger,
        textCache,
        codec: parts.codec,
        now,
        newId,
        ...changes,
    };
}

// Opens the vault that `keys` (from deriveKeys) name, on a device's `parts`.
export async function openVault(parts, keys, { now = () => Date.now() } = {}) {
    const core = await openCore(parts, keys, now);
    const { store, tree } = core;
    const { library, drafts } = createLibrary(core);
    const replica = createReplica(core);
    core.subscribe((ids) => drafts.follow(ids.map(tree.row)));

    // For messages about a record: a to-do or a photo goes by the name of its list or note.
    function titleOf(id) {
        const row = tree.row(id);
        if (row?.type === 'security') return 'Your passcode';
        const isPart = row?.type === 'item' || row?.type === 'photo';
        return library.entry(isPart ? row.parent : id)?.title ?? 'An item';
    }

    const problem = (message) => (id) => ({ id, title: titleOf(id), message });

    return {
        ...library,
        id: keys.id,
        titleOf,
        problems: () => [
            ...[...store.damaged].map(
                problem('Damaged on this device. Sync fetches it again if the server has it.'),
            ),
            ...Object.keys(replica.unreadable()).map(
                problem("The server's copy doesn't open. It is damaged, or needs a newer Foldaway."),
            ),
        ],
        openDraft: drafts.open,
        holdUnsaved: drafts.hold,
        hasUnsaved: drafts.hasUnsaved,
        flushDrafts: drafts.flushAll,
        strandedDrafts: drafts.stranded,
        withOwnLocks: () => createLibrary(core).library,
        purgeExpired: (serverNow) => purgeExpired(core, serverNow),
        security: createSecurity(core),
        records: createWholeRecords(core),
        replica,
        async close() {
            await drafts.flushAll();
            drafts.stop();
            await store.close();
        },
    };
}
