import { createDraft } from './draft.js';

// All text that is typed but not yet stored. A draft whose save fails outlives its screen, and keeps trying.
export function createDrafts(core, gate, onChange) {
    const openCounts = new Map();
    const otherFields = new Set();

    function start(id, options) {
        const draft = createDraft(core, gate, id, options);
        draft.subscribe(() => {
            if (openCounts.get(draft) !== 0 || draft.hasUnsaved()) return;
            openCounts.delete(draft);
            onChange();
        });
        return draft;
    }

    function open(id, options = {}) {
        const draft = [...openCounts.keys()].find((each) => each.getState().id === id) ?? start(id, options);
        openCounts.set(draft, (openCounts.get(draft) ?? 0) + 1);
        let closing = null;

        // It counts as open until its save ends, so a screen that comes straight back gets the same draft.
        async function close() {
            await draft.flush();
            openCounts.set(draft, openCounts.get(draft) - 1);
            if (openCounts.get(draft) > 0) return;
            if (draft.hasUnsaved()) return onChange();
            openCounts.delete(draft);
            await draft.dropIfLeftEmpty().catch(() => {});
        }

        const { subscribe, getState, edit, flush, ensureStored } = draft;
        return { subscribe, getState, edit, flush, ensureStored, close: () => (closing ??= close()) };
    }

    const hasOtherUnsaved = () => [...otherFields].some((field) => field.hasUnsaved());
    const flushNotes = () => Promise.all([...openCounts.keys()].map((draft) => draft.flush()));

    return {
        open,
        hasOtherUnsaved,
        flushNotes,
        hold(field) {
            otherFields.add(field);
            return () => void otherFields.delete(field);
        },
        hasUnsaved: () => hasOtherUnsaved() || [...openCounts.keys()].some((draft) => draft.hasUnsaved()),
        stranded: () =>
            [...openCounts]
                .filter(([, count]) => count === 0)
                .map(([draft]) => ({ id: draft.getState().id, error: draft.getState().error })),
        flushAll: () => Promise.allSettled([flushNotes(), ...[...otherFields].map((field) => field.flush())]),
        follow: (rows) => [...openCounts.keys()].forEach((draft) => draft.follow(rows)),
        stop: () => [...openCounts.keys()].forEach((draft) => draft.stop()),
    };
}
