import { generateNKeysBetween } from 'fractional-indexing';
import { getDefaultPasscodeId, namesUnder, writeSecurity } from '../locks/security.js';
import { derivedId } from '../records/ids.js';
import { union } from '../records/lock_sets.js';
import { emptyRecord, withDeletion, withValues } from '../records/record.js';
import { checkedBody, checkedItemText, checkedTitle } from '../records/text.js';
import { slices } from '../store/batches.js';
import { checkPhotoSize, photoValues } from './photos.js';

const IMPORT_SALT = 'importSalt/';

// Adding reveals nothing, so a long import goes on after its destination has locked again.
export function createImporting({ store, tree, ledger, photoStore, codec, now, newId }) {
    const isPresent = (id) => store.rows().has(id) && !store.rows().get(id).purged;
    const isPurgedFolder = (row) => row?.type === 'folder' && row.purged;

    // Ids made from content alone would let the server confirm a guess at the text. A joined vault has two salts.
    async function importIds() {
        if (namesUnder(store, IMPORT_SALT).length === 0)
            await writeSecurity(ledger, { [IMPORT_SALT + newId()]: true });
        const salts = namesUnder(store, IMPORT_SALT);
        return (fingerprint) => {
            const ids = salts.map((salt) => derivedId(`${salt}/${fingerprint}`));
            const id = ids.find(isPresent) ?? ids[0];
            // A purged folder's lock still covers the deleted notes beneath it, so its record is not reused.
            return isPurgedFolder(tree.row(id)) ? newId() : id;
        };
    }

    function planRecords(entry) {
        const { id, type, trashed, photo, items = [] } = entry;
        const editedAt = entry.editedAt ?? entry.createdAt ?? now();
        const title = checkedTitle[type](entry.title ?? '');
        const values = {
            parent: entry.parentId ?? null,
            title,
            createdAt: entry.createdAt ?? editedAt,
            editedAt,
        };
        if (entry.favorite) values.favorite = true;
        const passcodeId = entry.locked && getDefaultPasscodeId(store);
        if (passcodeId) values.lock = [passcodeId];
        if (type === 'note') values.body = checkedBody(entry.body ?? '', codec);
        const plan = [{ id, type, values, trashed }];
        if (photo) {
            checkPhotoSize(photo);
            values.photo = newId();
            plan.push({
                id: values.photo,
                type: 'photo',
                values: photoValues(id, photo, now()),
                bytes: photo.bytes,
            });
        }
        generateNKeysBetween(null, null, items.length).forEach((position, index) => {
            const { text, done = false } = items[index];
            const item = { parent: id, text: checkedItemText(text), done, position, editedAt };
            plan.push({ id: derivedId(`${id}/${index}`), type: 'item', values: item, trashed });
        });
        return plan;
    }

    const commit = (plans, batch) =>
        ledger.transact(async (edit) => {
            const purged = await edit.read(plans.map((plan) => plan.id));
            const locks = new Map();
            plans.forEach(({ id, type, values, trashed }, at) => {
                const above = locks.get(values.parent) ?? tree.locksOver(tree.row(values.parent));
                locks.set(id, union(above, values.lock));
                const known = purged[at] ?? emptyRecord(id, type);
                const stamp = ledger.stampFor(known);
                const afresh = purged[at] ? { lock: null, favorite: false, ...values } : values;
                const record = withValues(known, afresh, stamp, locks.get(id));
                edit.replace(null, trashed ? withDeletion(record, { stamp, at: now(), batch }) : record);
            });
        });

    async function importBatch(things) {
        const added = [...new Map(things.map((thing) => [thing.id, thing])).values()].filter(
            ({ id }) => !isPresent(id),
        );
        const batch = newId().slice(0, 8);
        for (const plans of slices(added.flatMap(planRecords), ({ values }) => values.body?.length ?? 0)) {
            for (const { id, bytes } of plans) if (bytes) await photoStore.put(id, bytes);
            await commit(plans, batch);
        }
        return added.map((thing) => thing.id);
    }

    return { importIds, importBatch };
}
