import { discardIfBlank, purgeRows } from '../library/deleting.js';
import { createListeners } from '../listeners.js';
import { conflictCopyId } from '../records/conflicts.js';
import { NO_LOCKS, union } from '../records/lock_sets.js';
import { isSame } from '../records/merge.js';
import { stampOf, textOf } from '../records/record.js';
import { STAMP_ZERO, seenWith } from '../records/stamps.js';
import { checkedBody, checkedTitle } from '../records/text.js';
import { textMarkOf } from '../store/row.js';
import { createTurns } from '../turns.js';
import { createAutosave } from './autosave.js';
import { findOwnCopy, saveTyping } from './saving.js';

// One note while it is being edited: `text` is what is on screen, and `base` what storage held at the last look.
export function createDraft(core, gate, firstId, { folderId = null, isNew = false }) {
    const { store, tree, codec } = core;
    const checks = { title: checkedTitle.note, body: (body) => checkedBody(body, codec) };
    const listeners = createListeners();
    const inTurn = createTurns(null);
    const autosave = createAutosave(flush);
    const ownStamps = new Set();
    const outgrownCopies = new Map();

    let id = firstId;
    let text = { title: '', body: '' };
    let base = { ...text, stamp: STAMP_ZERO, textMark: null };
    let typedUnder = NO_LOCKS;
    let load = isNew && (!tree.row(id) || tree.row(id).purged) ? 'ready' : 'loading';
    let error = null;
    let outsideEdits = 0;
    let state = null;

    const isChanged = (part) => text[part] !== base[part];
    const hasUnsaved = () => isChanged('title') || isChanged('body');
    const isStored = () => base.textMark !== null;
    const place = () => tree.row(id) ?? tree.row(folderId);

    function status() {
        if (!gate.isOpen(place())) return 'locked';
        const isAbsent = !tree.row(id) || !tree.isVisible(tree.row(id)) || tree.row(id).type !== 'note';
        const isUnborn = load === 'ready' && !isStored();
        return isAbsent && !isUnborn && !hasUnsaved() ? 'gone' : load;
    }

    function publish() {
        const current = status();
        const next = {
            id,
            status: current,
            ...(current === 'ready' ? text : { title: '', body: '' }),
            save: error ? 'failed' : hasUnsaved() ? 'unsaved' : isStored() ? 'saved' : 'new',
            error: error?.message ?? null,
            isOverLimit: error?.code === 'too_long',
            editedAt: tree.row(id)?.editedAt ?? null,
            outsideEdits,
        };
        if (isSame(state, next)) return;
        state = next;
        listeners.notify();
    }

    // Parts with unsaved typing keep it; the rest follow the record.
    function rebase(record, keptParts) {
        if (record.id !== id) gate.extend(id, record.id);
        id = record.id;
        const stored = { title: textOf(record, 'title'), body: textOf(record, 'body') };
        const next = { ...stored, ...Object.fromEntries(keptParts.map((part) => [part, text[part]])) };
        if (load === 'ready' && !isSame(text, next)) outsideEdits += 1;
        text = next;
        base = { ...stored, stamp: stampOf(record, 'body'), textMark: textMarkOf(record) };
    }

    async function catchUp() {
        const { record, ownCopy } = await store.transact(async ({ read }) => {
            const [found] = await read([id]);
            return {
                record: found,
                ownCopy: found && ownStamps.has(base.stamp) && (await findOwnCopy(read, found, base.stamp)),
            };
        });
        // An unsaved body keeps its base, so that its save sees that the note has moved on.
        if (record && !isChanged('body')) rebase(ownCopy || record, isChanged('title') ? ['title'] : []);
        if (load !== 'ready') load = record ? 'ready' : 'damaged';
    }

    // A part past its limit stays on screen under the error, and doesn't hold back the other.
    function splitByLimits() {
        const changed = {};
        let refusal = null;
        for (const part of ['title', 'body'].filter(isChanged)) {
            try {
                changed[part] = checks[part](text[part]);
            } catch (caught) {
                refusal = caught;
            }
        }
        return { changed, refusal };
    }

    async function commit(changed) {
        const before = base;
        const whole = { title: base.title, body: base.body, ...changed };
        const record = await saveTyping(core, { id, folderId, base, whole, changed, typedUnder });
        if ('body' in changed) {
            if (ownStamps.has(before.stamp))
                outgrownCopies.set(conflictCopyId(id, 'body', before.stamp), before.stamp);
            ownStamps.add(stampOf(record, 'body'));
        }
        const typedSince = ['title', 'body'].filter((part) => text[part] !== whole[part]);
        if (textOf(record, 'body') === whole.body) rebase(record, typedSince);
        else base = { ...base, title: whole.title };
        if (!hasUnsaved()) typedUnder = NO_LOCKS;
    }

    async function save({ evenIfEmpty }) {
        autosave.cancel();
        const { changed, refusal } = splitByLimits();
        const isWorthStoring = isStored() || Object.values(changed).some((part) => part.trim());
        try {
            if (
                (Object.keys(changed).length > 0 && isWorthStoring) ||
                (evenIfEmpty && load === 'ready' && !isStored())
            ) {
                await commit(changed);
            } else if (!isStored()) {
                base = { ...base, ...changed };
            }
            error = refusal;
        } catch (failure) {
            error = failure;
            if (failure.code === 'storage') autosave.afterFailure();
        }
        publish();
        return !error;
    }

    function flush() {
        return inTurn(() => save({ evenIfEmpty: false }));
    }

    // While two devices type in one note, a merge can make a copy of text that this draft has since carried on.
    function dropOutgrownCopies(rows) {
        const isUntouched = (row, record) => isSame(record.seen, seenWith({}, outgrownCopies.get(row.id)));
        const copies = rows.filter((row) => outgrownCopies.has(row.id) && !row.purged && row.id !== id);
        if (copies.length > 0) inTurn(() => purgeRows(core, copies, isUntouched)).catch(() => {});
    }

    function follow(rows) {
        dropOutgrownCopies(rows);
        const isBehind = (row = tree.row(id)) =>
            row && !row.purged && (row.textMark !== base.textMark || row.title !== base.title);
        if (isBehind() && (load !== 'damaged' || !store.damaged.has(id))) {
            const failToLoad = () => load === 'loading' && (load = 'damaged');
            inTurn(() => isBehind() && catchUp())
                .catch(failToLoad)
                .then(publish);
        }
        publish();
    }

    async function dropIfLeftEmpty() {
        if (isNew && isStored() && !hasUnsaved()) await discardIfBlank(core, tree.row(id));
    }

    follow([]);
    return {
        subscribe: listeners.subscribe,
        getState: () => state,
        edit(typed) {
            if (state.status !== 'ready') return;
            text = { title: typed.title ?? text.title, body: typed.body ?? text.body };
            typedUnder = union(typedUnder, tree.locksOver(place()));
            autosave.afterKeystroke();
            publish();
        },
        flush,
        ensureStored: () => inTurn(() => save({ evenIfEmpty: true })),
        hasUnsaved,
        follow,
        dropIfLeftEmpty,
        stop: autosave.cancel,
    };
}
