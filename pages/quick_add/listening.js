import { describeError } from '../../components/describe_error.js';
import { createStore } from '../../session/store.js';

// One dictation, from the first word to its save. If the app leaves the screen or locks meanwhile, the
// microphone closes and what was heard is saved.
export function createListening({ dictation, session, vault, save, onSaved }) {
    const store = createStore({ phase: 'starting', text: '', error: null });
    let microphone = null;
    let isOver = false;

    async function keep() {
        const { text } = store.getState();
        if (isOver || !text) return;
        isOver = true;
        microphone?.cancel();
        try {
            onSaved(await save(text));
        } catch (failure) {
            isOver = false;
            store.set({ phase: 'paused', error: describeError(failure) });
        }
    }

    function ended(failure) {
        const wasFinishing = store.getState().phase === 'finishing';
        microphone = null;
        store.set({ phase: 'paused', error: failure ? describeError(failure) : store.getState().error });
        if (wasFinishing) keep();
    }

    async function listen() {
        const earlier = store.getState().text;
        const onText = (heard) => heard && store.set({ text: `${earlier} ${heard}`.trim() });
        store.set({ phase: 'starting', error: null });
        try {
            microphone = await session.duringPrompt(() => dictation.listen({ onText, onEnd: ended }));
            if (isOver) microphone.cancel();
            else if (store.getState().phase === 'starting') store.set({ phase: 'listening' });
        } catch (failure) {
            ended(failure);
        }
    }

    return {
        subscribe: store.subscribe,
        getState: store.getState,
        listen,
        start() {
            const release = vault.holdUnsaved({
                hasUnsaved: () => !isOver && store.getState().text !== '',
                flush: keep,
            });
            listen();
            return () => {
                isOver = true;
                release();
                microphone?.cancel();
            };
        },
        // The recognizer hands over its last words only after it is told to stop.
        finish() {
            if (store.getState().phase !== 'listening') return keep();
            store.set({ phase: 'finishing' });
            return microphone.stop();
        },
    };
}
