import { describeError } from '../../components/describe_error.js';
import { createStore } from '../../session/store.js';
import { createAutosave } from '../../vault/drafts/autosave.js';
import { heldField, holdField, releaseField } from './held_fields.js';

// Typing over a to-do or a list's title. `text` is null while the stored text shows.
function createLineEdit(vault, id, save) {
    const store = createStore({ text: null, error: null });
    const autosave = createAutosave(flush);
    let original, saved;

    const typed = () => store.getState().text;
    const hasUnsaved = () => Boolean(typed()?.trim()) && typed() !== saved;

    async function write(text) {
        autosave.cancel();
        try {
            if (text !== saved) await save(id, text);
            saved = text;
            store.set({ error: null });
            return true;
        } catch (failure) {
            store.set({ error: describeError(failure) });
            if (failure.code === 'storage') autosave.afterFailure();
            return false;
        }
    }

    function flush() {
        return write(hasUnsaved() ? typed() : saved);
    }

    const edit = {
        subscribe: store.subscribe,
        getState: store.getState,
        hasUnsaved,
        flush,
        type(text, stored) {
            if (typed() === null) original = saved = stored;
            holdField(vault, id, edit);
            store.set({ text: text.replace(/\n+/g, ' ') });
            autosave.afterKeystroke();
        },
        // A line left blank gets its first text back, rather than the half-deleted one last saved.
        async finish() {
            const text = typed();
            if (text === null) return 'saved';
            if (!(await write(text.trim() ? text : original)) || typed() !== text) return 'open';
            releaseField(vault, id);
            store.set({ text: null });
            return text.trim() ? 'saved' : 'blank';
        },
    };
    return edit;
}

export const lineEdit = (vault, id, save) => heldField(vault, id) ?? createLineEdit(vault, id, save);
