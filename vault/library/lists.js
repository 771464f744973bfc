import { generateNKeysBetween } from 'fractional-indexing';
import { LIMITS } from '../limits.js';
import { DEFAULT_LIST_ID } from '../records/ids.js';
import { emptyRecord, withValues } from '../records/record.js';
import { STAMP_ZERO } from '../records/stamps.js';
import { checkedItemText, checkedTitle, fits } from '../records/text.js';
import { Refusal } from '../refusal.js';
import { slices } from '../store/batches.js';
import { DEFAULT_LIST_TITLE } from '../tree/names.js';
import { restoreRows } from './deleting.js';
import { addNote } from './notes.js';

export function createLists(core, gate) {
    const { store, tree, ledger, now, newId } = core;

    const itemsOf = (listId) => tree.listings().items(listId).rows();
    const newListValues = (parent, title) => ({ parent, title, createdAt: now(), editedAt: now() });

    const createList = (folderId, title) =>
        ledger.transact((edit) => {
            if (folderId !== null) gate.opened(folderId);
            return edit.write(emptyRecord(newId(), 'list'), newListValues(folderId, checkedTitle.list(title)))
                .id;
        });

    async function defaultList() {
        await ledger.transact(async (edit) => {
            const row = store.rows().get(DEFAULT_LIST_ID);
            const values = newListValues(null, DEFAULT_LIST_TITLE);
            if (!row) {
                // With stamp zero, it can't undo a rename, move or lock made on another device.
                edit.replace(null, withValues(emptyRecord(DEFAULT_LIST_ID, 'list'), values, STAMP_ZERO));
            } else if (row.purged) {
                const [record] = await edit.read([DEFAULT_LIST_ID]);
                const afresh = tree.isVisible(row) ? { title: values.title } : { ...values, lock: null };
                edit.write(record ?? edit.salvage(DEFAULT_LIST_ID), afresh);
            }
        });
        await restoreRows(core, [tree.row(DEFAULT_LIST_ID)]);
        return DEFAULT_LIST_ID;
    }

    const append = (listId, items) =>
        ledger.transact((edit) => {
            const positions = generateNKeysBetween(
                itemsOf(listId).at(-1)?.position ?? null,
                null,
                items.length,
            );
            const guard = tree.locksOver(tree.row(listId));
            items.forEach(({ id, text }, at) => {
                const values = { parent: listId, text, position: positions[at], editedAt: now() };
                if (!tree.row(id)) edit.write(emptyRecord(id, 'item'), values, guard);
            });
        });

    async function addItems(listId, texts) {
        gate.existing(listId);
        const items = texts.map((text) => ({ id: newId(), text: checkedItemText(text) }));
        for (const slice of slices(items)) await append(listId, slice);
        return items.map((item) => item.id);
    }

    // Writing reveals nothing, so text that was being typed when a lock arrived is still saved.
    async function editItem(id, typed) {
        const text = checkedItemText(typed);
        await ledger.rewrite([gate.existing(id)], (edit, record, row) => {
            if (text !== row.title) edit.write(record, { text, editedAt: now() }, tree.locksOver(row));
        });
    }

    async function setDone(ids, done) {
        await ledger.rewrite(ids.map(gate.opened), (edit, record, row) => {
            if (row.done !== done && !row.deletedAt) edit.write(record, { done, editedAt: now() });
        });
    }

    async function moveItem(id, beforeId) {
        const row = gate.opened(id);
        const others = itemsOf(row.parent).filter((item) => item !== row);
        const found = others.findIndex((item) => item.id === beforeId);
        const start = found < 0 ? others.length : found;
        const lower = others[start - 1]?.position ?? null;
        // Two devices can give two items one position. No key lies between those, so the later ones move too.
        let end = start;
        while (end < others.length && others[end].position === lower) end += 1;
        const moving = [row, ...others.slice(start, end)];
        const positions = generateNKeysBetween(lower, others[end]?.position ?? null, moving.length);
        await ledger.rewrite(moving, (edit, record) => edit.write(record, { position: positions.shift() }));
    }

    // Needs no passcode, since it reveals nothing. An id that the vault has ever held is not added again.
    async function quickAdd({ id = newId(), kind, text }) {
        if (!text.trim()) throw new Refusal('empty', 'There is nothing to add');
        if (tree.row(id)) return id;
        if (kind === 'note' || !fits(text.trim(), LIMITS.itemLength))
            return addNote(core, null, { id, body: text });
        await append(await defaultList(), [{ id, text: checkedItemText(text) }]);
        return id;
    }

    return { createList, defaultList, addItems, editItem, setDone, moveItem, quickAdd };
}
