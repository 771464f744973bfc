// Partial results are published at once when they fill a screen, and otherwise after a short delay, so that a
// fast search renders only once.
const SCREEN_RESULT_COUNT = 12;
const PARTIAL_DELAY_MS = 20;

// Searches now and again after each change to the vault, until the function that it returns is called.
// A change never aborts a search, so results still arrive while a long sync is writing.
export function followSearch(vault, query, options, onFound) {
    const controller = new AbortController();
    const { signal } = controller;
    let searchedVersion = null;
    let isRunning = false;
    let partialResults = [];
    let timer = null;

    function publishState(state) {
        clearTimeout(timer);
        timer = null;
        if (!signal.aborted) onFound({ query, ...state });
    }

    const publishPartialResults = () => publishState({ results: partialResults, done: false });

    function onProgress(results) {
        if (partialResults.length >= SCREEN_RESULT_COUNT) return;
        partialResults = results;
        if (results.length >= SCREEN_RESULT_COUNT) publishPartialResults();
        else timer ??= setTimeout(publishPartialResults, PARTIAL_DELAY_MS);
    }

    async function searchLatestVersion() {
        if (isRunning) return;
        isRunning = true;
        while (!signal.aborted && searchedVersion !== vault.version()) {
            // Partial results of a repeated search would make a finished list flicker.
            const progressOptions = searchedVersion === null && { onProgress };
            searchedVersion = vault.version();
            const outcome = await vault
                .search(query, { ...options, signal, ...progressOptions })
                .catch((error) => ({ results: [], error }));
            publishState({ ...outcome, done: true });
        }
        isRunning = false;
    }

    const unsubscribe = vault.subscribe(searchLatestVersion);
    searchLatestVersion();
    return () => {
        controller.abort();
        unsubscribe();
    };
}
