import { damageRefusal } from '../records/ledger.js';
import { union } from '../records/lock_sets.js';
import { emptyRecord, textOf, valueOf, withDeletion } from '../records/record.js';
import { checkedBody, checkedTitle } from '../records/text.js';
import { Refusal } from '../refusal.js';
import { textMarkOf } from '../store/row.js';

export const addNote = (
    { tree, ledger, codec, now, newId },
    folderId,
    { id = newId(), title = '', body = '' },
) =>
    ledger.transact((edit) => {
        const text = { title: checkedTitle.note(title), body: checkedBody(body, codec) };
        const values = { parent: folderId, ...text, createdAt: now(), editedAt: now() };
        if (!tree.row(id)) edit.write(emptyRecord(id, 'note'), values, tree.locksOver(tree.row(folderId)));
        return id;
    });

// Storage can be a moment ahead of the rows, and the newer text may have brought a lock with it.
export async function readOpenRecord({ store }, gate, id) {
    gate.opened(id);
    let [record] = await store.read([id]);
    const row = store.rows().get(id);
    if (record && (textMarkOf(record) !== row.textMark || valueOf(record, 'photo') !== row.photoId)) {
        [record] = await store.transact((change) => change.read([id]));
    }
    gate.opened(id);
    return record;
}

export function createNotes(core, gate, drafts) {
    const { tree, ledger, history, codec, now } = core;

    async function readNote(id) {
        const record = await readOpenRecord(core, gate, id);
        if (!record) throw damageRefusal();
        return { title: textOf(record, 'title'), body: textOf(record, 'body') };
    }

    async function versions(id) {
        const record = (await readOpenRecord(core, gate, id)) ?? emptyRecord(id, 'note');
        const readable = await history.readable(record, gate.enteredFor(gate.opened(id)));
        gate.opened(id);
        return readable;
    }

    async function restoreVersion(id, savedAt) {
        await drafts.flushNotes();
        const version = (await versions(id)).find((each) => each.savedAt === savedAt);
        if (!version) throw new Refusal('gone', 'That version is no longer kept');
        const values = { title: version.title, body: version.body, editedAt: now() };
        history.keepNext(id);
        const restore = (edit, record, row) => edit.write(record, values, tree.locksOver(row));
        await ledger.rewrite([gate.opened(id)], restore, { evenIfDamaged: true });
    }

    // The text that isn't chosen stays within reach: the copy's in Recently deleted, the note's in its history.
    async function settleConflict(copyId, choice) {
        await drafts.flushNotes();
        await ledger.transact(async (edit) => {
            const copyRow = gate.opened(copyId);
            const noteRow = gate.opened(copyRow.conflictOf);
            const [copy, note] = await edit.read([copyId, noteRow.id]);
            if (!copy || !note) throw damageRefusal();
            const [noteText, copyText] = [textOf(note, 'body'), textOf(copy, 'body')];
            const guard = union(tree.locksOver(noteRow), tree.locksOver(copyRow));
            // A note holds one photo, so keeping two means keeping two notes.
            if (choice === 'both' && copyRow.photoId && noteRow.photoId)
                return edit.write(copy, { conflictOf: null });
            const copyValues = { conflictOf: null };
            if (choice !== 'note') {
                const texts = (choice === 'both' || !copyText ? [noteText, copyText] : [copyText]).filter(
                    Boolean,
                );
                const values = { body: checkedBody(texts.join('\n\n'), codec), editedAt: now() };
                if (copyRow.photoId) [values.photo, copyValues.photo] = [copyRow.photoId, noteRow.photoId];
                history.keepNext(note.id);
                gate.extend(copyId, note.id);
                edit.write(note, values, guard);
            }
            const settled = edit.write(copy, copyValues, guard);
            edit.replace(
                settled,
                withDeletion(settled, { stamp: ledger.stampFor(settled), at: now(), batch: copyId }),
            );
        });
    }

    return {
        readNote,
        versions,
        restoreVersion,
        settleConflict,
        async createNote(folderId, note) {
            if (folderId !== null) gate.opened(folderId);
            return addNote(core, folderId, note);
        },
    };
}
