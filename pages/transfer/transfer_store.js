import { describeError } from '../../components/describe_error.js';
import { createStore } from '../../session/store.js';
import { isCancellation } from '../../transfer/scheduler.js';
import { Refusal } from '../../vault/refusal.js';

const PROGRESS_INTERVAL_MS = 100;

// State: {step: 'menu' | 'preview' | 'report', task, plan, folderId, report, notice, error}.
function createTransferStore({ files, lifecycle }, session) {
    const store = createStore({ step: 'menu' });
    let abortController = null;
    let selection = null;

    function reset(messages) {
        selection?.release();
        selection = null;
        store.replace({ step: 'menu', ...messages });
    }

    function createProgressListener(task) {
        let lastUpdateAt = -Infinity;
        return (progress) => {
            if (performance.now() - lastUpdateAt < PROGRESS_INTERVAL_MS) return;
            lastUpdateAt = performance.now();
            store.set({ task: { ...task, ...progress } });
        };
    }

    // Shows `task` ({title, unit, isCancellable}) while `operation({signal, onProgress})` runs. Returns the
    // operation's result, or undefined if it fails or is cancelled.
    async function runTask(task, operation) {
        if (store.getState().task) return undefined;
        abortController = new AbortController();
        const removeUnloadGuard = lifecycle.guardUnload(
            () => true,
            () => {},
        );
        store.set({ task, notice: null, error: null });
        try {
            return await operation({
                signal: abortController.signal,
                onProgress: createProgressListener(task),
            });
        } catch (error) {
            if (!isCancellation(error)) store.set({ error: describeError(error) });
            return undefined;
        } finally {
            removeUnloadGuard();
            store.set({ task: null });
        }
    }

    async function showSystemPicker(openPicker) {
        try {
            return await session.duringPrompt(openPicker);
        } catch (error) {
            store.set({ error: describeError(error) });
            return null;
        }
    }

    // Returns the picked files, which stay readable until the next reset. Undefined if the user cancels.
    async function selectFiles(openPicker) {
        const nextSelection = await showSystemPicker(openPicker);
        if (!nextSelection) return undefined;
        reset();
        selection = nextSelection;
        return selection.files;
    }

    // A passcode entered before the picker opened is void if the locks closed while it was open.
    async function createOutputFile({ name, mimeType }) {
        let hasRelocked = false;
        const unsubscribe = session.showingSecret(() => {
            hasRelocked = true;
        });
        const file = await files.createFile(name, mimeType).finally(unsubscribe);
        if (!file || !hasRelocked) return file;
        await file.discard();
        throw new Refusal('locked', 'Foldaway locked while you were choosing where to save. Try again.');
    }

    // Like runTask, for an `operation(write, options)` that writes a new file. A partial file is deleted.
    async function saveFile(fileOptions, task, operation) {
        const file = await showSystemPicker(() => createOutputFile(fileOptions));
        if (!file) return undefined;
        return runTask(task, async (options) => {
            try {
                const result = await operation(file.write, options);
                await file.close();
                return { ...result, fileName: file.name };
            } catch (error) {
                await file.discard();
                throw error;
            }
        });
    }

    return { ...store, reset, runTask, selectFiles, saveFile, cancelTask: () => abortController.abort() };
}

const storesByVault = new WeakMap();

// The store outlives the page, so an import continues while the app is locked or another screen is open.
export function getTransferStore(vault, parts, session) {
    if (!storesByVault.has(vault)) storesByVault.set(vault, createTransferStore(parts, session));
    return storesByVault.get(vault);
}
