import { getDefaultPasscodeId } from '../locks/security.js';
import { isDeleted, releaseOf, withDeletion, withValues } from '../records/record.js';
import { Refusal } from '../refusal.js';

// Frees the text beneath `top` once no lock is placed over it. `wasOpen` names what the user could read before.
export async function releaseText({ tree, ledger }, top, wasOpen) {
    const isUnlocked = (row) => tree.lockPlacedOn(row).length === 0;
    if (tree.locksOver(tree.parentOf(top)).length > 0 || !isUnlocked(top)) return;
    const guarded = tree
        .subtree(top, isUnlocked)
        .filter((row) => row.guard && !row.purged && wasOpen.has(row.id));
    await ledger.rewrite(guarded, release, { evenIfDamaged: true });

    function release(edit, record, row) {
        // Text that arrived since, under another passcode, was never open.
        if (String(row.guard) !== wasOpen.get(row.id)) return;
        const stamp = ledger.stampFor(record);
        const released = withValues(record, { released: releaseOf(record) }, stamp);
        edit.replace(
            record,
            isDeleted(record) ? withDeletion(released, { ...record.deleted, stamp }) : released,
        );
    }
}

export function openGuardsWithin({ tree }, gate, top) {
    const rows = tree.subtree(top, () => true).filter((row) => row.guard && gate.isOpen(row));
    return new Map(rows.map((row) => [row.id, String(row.guard)]));
}

// A conflict copy holds nearly the same text as its note, so it is locked whenever the note is.
export const findUnprotectedCopies = (tree, noteId) =>
    tree.copiesOf(noteId).filter((row) => tree.locksOver(row).length === 0);

export function createLocking(core, gate, drafts) {
    const { store, tree, ledger } = core;

    return {
        async lock(id, passcodeId) {
            await drafts.flushNotes();
            const lockId = passcodeId ?? getDefaultPasscodeId(store);
            if (!lockId) throw new Refusal('no_passcode', 'Set a passcode first');
            await ledger.rewrite([gate.opened(id), ...findUnprotectedCopies(tree, id)], (edit, record) => {
                gate.opened(record.id);
                gate.forget(record.id);
                edit.write(record, { lock: [lockId] });
            });
        },
        async removeLock(id) {
            await drafts.flushNotes();
            const wasOpen = openGuardsWithin(core, gate, gate.opened(id));
            await ledger.rewrite([gate.opened(id)], (edit, record) => {
                edit.write(
                    record,
                    tree.isStray(gate.opened(id)) ? { lock: null, parent: null } : { lock: null },
                );
            });
            await releaseText(core, tree.row(id), wasOpen);
        },
        unlock: gate.unlock,
        hasOpenLocks: gate.hasOpenLocks,
        // A draft saves even after its note has closed, so the lock needn't wait for storage.
        async relock() {
            const saving = drafts.flushAll();
            if (drafts.hasOtherUnsaved()) await saving;
            gate.relock();
            await saving;
        },
    };
}
