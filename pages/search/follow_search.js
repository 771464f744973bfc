// A search that ends within this time is drawn once. A longer one shows what it has found so far.
const PATIENCE_MS = 30;

// Searches now and again after each change to the vault, until the function that it returns is called.
// A change never cuts a search short, so results still come while a long sync is writing.
export function followSearch(vault, query, options, onFound) {
    const stopper = new AbortController();
    const { signal } = stopper;
    const publish = (found) => !signal.aborted && onFound({ query, ...found });
    let searchedVersion = null;
    let running = false;
    let soFar, timer;

    function onProgress(results) {
        soFar = results;
        timer ??= setTimeout(() => {
            timer = null;
            publish({ results: soFar, done: false });
        }, PATIENCE_MS);
    }

    async function catchUp() {
        if (running) return;
        running = true;
        while (!signal.aborted && searchedVersion !== vault.version()) {
            // Partial results of a later round would make a finished list flicker.
            const progress = searchedVersion === null && { onProgress };
            searchedVersion = vault.version();
            const found = await vault
                .search(query, { ...options, signal, ...progress })
                .catch((error) => ({ results: [], error }));
            clearTimeout(timer);
            publish({ ...found, done: true });
        }
        running = false;
    }

    const unsubscribe = vault.subscribe(catchUp);
    catchUp();
    return () => {
        stopper.abort();
        unsubscribe();
    };
}
