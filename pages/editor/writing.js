import { createStore } from '../../session/store.js';
import { carryPosition } from './text_change.js';
import { createUndoHistory } from './undo_history.js';
import { createWordCounter } from './word_count.js';

const FIELDS = ['title', 'body'];
const SETTLE_MS = 300;

// Where the user was in each note. It holds positions only, so it may outlast a lock.
const bookmarks = new Map();

// What the editor adds to a draft: undo, the caret, the word count, and text offered by a link.
//   placement    a new object whenever a field has to move its caret
//   scrollIndex  an index in the body that has yet to be scrolled into view, or null
//   settledBody  the body as of the last pause in typing; whatever reads the whole text waits for it
//   isOffered    the text came from outside, and stays out of the draft until the user edits or saves it
export function createWriting(vault, { id, folderId, isNew, prefill }) {
    const store = createStore({
        id,
        status: 'loading',
        title: '',
        body: '',
        placement: null,
        scrollIndex: null,
    });
    let bookmark = { caret: null, scrollY: 0, wasInterrupted: false };
    let offered =
        prefill?.title || prefill?.body ? { title: prefill.title ?? '', body: prefill.body ?? '' } : null;
    let history = createUndoHistory();
    let countWords = createWordCounter();
    let draft, settling;

    const settled = (body) => ({ settledBody: body, words: countWords(body) });

    function leaveBookmark(wasInterrupted) {
        if (store.getState().status !== 'ready') return;
        bookmarks.set(store.getState().id, { ...bookmark, wasInterrupted });
    }

    // Text has just come on screen or left it. Nothing made from the old text may stay in memory.
    function startOver({ id: noteId, status, body }) {
        leaveBookmark(true);
        history = createUndoHistory();
        countWords = createWordCounter();
        const known = bookmarks.get(noteId);
        const fresh = { caret: isNew && !offered ? { field: 'body', start: 0, end: 0 } : null, scrollY: 0 };
        bookmark = { ...(known ?? fresh) };
        const focus = known?.wasInterrupted ?? true;
        const placement = status === 'ready' && bookmark.caret ? { ...bookmark.caret, focus } : null;
        return { ...settled(body), placement };
    }

    function takeOutsideEdit(shown, next) {
        const changed = FIELDS.filter((field) => shown[field] !== next[field]);
        changed.forEach(history.forget);
        if (!changed.includes(bookmark.caret?.field)) return settled(next.body);
        const { field, start, end } = bookmark.caret;
        const carry = (position) => carryPosition(position, shown[field], next[field]);
        bookmark.caret = { field, start: carry(start), end: carry(end) };
        return { ...settled(next.body), placement: bookmark.caret };
    }

    function publish() {
        const shown = store.getState();
        const next = { ...draft.getState(), ...(draft.getState().status === 'ready' && offered) };
        if (next.status !== shown.status) Object.assign(next, startOver(next));
        else if (next.outsideEdits !== shown.outsideEdits) Object.assign(next, takeOutsideEdit(shown, next));
        store.set({
            ...next,
            isOffered: offered !== null,
            canUndo: history.canUndo(),
            canRedo: history.canRedo(),
        });
    }

    function write(texts) {
        const whole = { ...offered, ...texts };
        offered = null;
        draft.edit(whole);
        publish();
        clearTimeout(settling);
        settling = setTimeout(() => store.set(settled(store.getState().body)), SETTLE_MS);
    }

    function place(field, { start, end = start }, focus = true) {
        bookmark.caret = { field, start, end };
        store.set({ placement: { ...bookmark.caret, focus } });
    }

    function applyHistoryStep(direction) {
        const step = history[direction](store.getState());
        if (!step) return;
        write({ [step.field]: step.text });
        place(step.field, { start: step.caret });
        if (step.field === 'body') store.set({ scrollIndex: step.caret });
    }

    return {
        subscribe: store.subscribe,
        getState: store.getState,
        // Gives a function that closes the draft again. An interrupted note takes the focus when it returns.
        open() {
            const opened = vault.openDraft(store.getState().id, { folderId, isNew });
            const unsubscribe = opened.subscribe(publish);
            draft = opened;
            publish();
            return ({ wasInterrupted }) => {
                leaveBookmark(wasInterrupted);
                clearTimeout(settling);
                unsubscribe();
                return opened.close();
            };
        },
        type(field, text) {
            const before = store.getState()[field];
            if (text === before) return;
            history.recordEdit(
                field,
                before,
                text,
                bookmark.caret?.field === field ? bookmark.caret : undefined,
            );
            write({ [field]: text });
        },
        async ensureStored() {
            if (offered) write({});
            return draft.ensureStored();
        },
        flush: () => draft.flush(),
        undo: () => applyHistoryStep('undo'),
        redo: () => applyHistoryStep('redo'),
        place,
        noteCaret: (field, selection) => void (bookmark.caret = { field, ...selection }),
        getBodyCaretIndex: () => (bookmark.caret?.field === 'body' ? bookmark.caret.start : 0),
        setScrollIndex: (scrollIndex) => store.set({ scrollIndex }),
        noteScroll: (scrollY) => void (bookmark.scrollY = scrollY),
        scrollY: () => bookmark.scrollY,
    };
}
