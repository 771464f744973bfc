// Why Foldaway can't run on this page, or null when it can.
export function findBrowserProblem() {
    if (!window.crypto.subtle) {
        return {
            title: 'Foldaway needs a secure address',
            advice: 'Browsers offer encryption only over HTTPS or on localhost. Open Foldaway at an address that starts with https://.',
        };
    }
    if (!Uint8Array.fromBase64) {
        return {
            title: 'Foldaway needs a newer browser',
            advice: 'Update this browser, then open Foldaway again. It runs in Chrome and Edge from version 140, Firefox from 133 and Safari from 18.2.',
        };
    }
    return null;
}
