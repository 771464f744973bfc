const PAUSE_MS = 1000;
// Leaves the commit time to finish within two seconds of the first unsaved keystroke.
const LONGEST_WAIT_MS = 1700;
const RETRY_MS = 5000;

export function createAutosave(save) {
    let pause = null;
    let deadline = null;

    function cancel() {
        clearTimeout(pause);
        clearTimeout(deadline);
        pause = deadline = null;
    }

    return {
        cancel,
        afterKeystroke() {
            clearTimeout(pause);
            pause = setTimeout(save, PAUSE_MS);
            deadline ??= setTimeout(save, LONGEST_WAIT_MS);
        },
        afterFailure() {
            pause ??= setTimeout(save, RETRY_MS);
        },
    };
}
