import { describeError } from '../../components/describe_error.js';
import { createStore } from '../../session/store.js';
import { LIMITS } from '../../vault/limits.js';
import { createTurns } from '../../vault/turns.js';
import { fits } from '../../vault/records/text.js';
import { heldField, holdField } from './held_fields.js';

const TOO_LONG = `A to-do can have at most ${LIMITS.itemLength} characters`;

export const splitLines = (text) => text.split(/[\r\n]+/).filter((line) => line.trim());
const isShortEnough = (line) => fits(line.trim(), LIMITS.itemLength);
const isTooLong = (line) => !isShortEnough(line);

// The "Add an item" field. When the app is left or locks in mid-sentence, the text is parked: stored as an
// item that the list hides and the field goes on editing.
function createNewItems(vault, listId) {
    const store = createStore({ text: '', error: null, parkedId: null, lastAddedId: null });
    const inTurn = createTurns(null);
    let parkedText = '';
    let savesUnderWay = 0;

    const show = (text) => store.set({ text, error: splitLines(text).some(isTooLong) ? TOO_LONG : null });

    async function write([first, ...rest]) {
        const { parkedId } = store.getState();
        if (!parkedId) return vault.addItems(listId, [first, ...rest]);
        await vault.editItem(parkedId, first);
        return [parkedId, ...(await vault.addItems(listId, rest))];
    }

    async function add(lines) {
        const { parkedId } = store.getState();
        try {
            if (lines.length > 0) store.set({ lastAddedId: (await write(lines)).pop(), parkedId: null });
            else if (parkedId) await vault.remove([parkedId]).finally(() => store.set({ parkedId: null }));
            parkedText = '';
        } catch (failure) {
            const text = [...lines, ...splitLines(store.getState().text)].join('\n');
            store.set({ text, error: describeError(failure) });
        }
        savesUnderWay -= 1;
    }

    // The field empties at once, so that the next item can be typed while this one is being stored.
    function submit() {
        const lines = splitLines(store.getState().text);
        show(lines.filter(isTooLong).join('\n'));
        savesUnderWay += 1;
        return inTurn(() => add(lines.filter(isShortEnough)));
    }

    async function park() {
        const { text } = store.getState();
        if (text === parkedText || !text.trim()) return;
        try {
            store.set({ parkedId: (await write([text])).pop(), error: null });
            parkedText = text;
        } catch (failure) {
            store.set({ error: describeError(failure) });
        }
    }

    return {
        subscribe: store.subscribe,
        getState: store.getState,
        hasUnsaved: () => savesUnderWay > 0 || store.getState().text.trim() !== parkedText.trim(),
        flush: () => (splitLines(store.getState().text).length === 1 ? inTurn(park) : submit()),
        submit,
        // Return adds no line break, so a new one means that lines were pasted.
        type(text) {
            const wasPasted = text.split('\n').length > store.getState().text.split('\n').length;
            show(text);
            return wasPasted ? submit() : undefined;
        },
    };
}

export function newItems(vault, listId) {
    const key = `new in ${listId}`;
    if (!heldField(vault, key)) holdField(vault, key, createNewItems(vault, listId));
    return heldField(vault, key);
}
