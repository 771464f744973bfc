const FRAMES_TO_WAIT = 30;

let latestRequest = 0;

// Gives the keyboard's focus to a row of a virtualized list, first scrolling to it if it isn't drawn.
export function focusRow(list, index, selector) {
    const request = ++latestRequest;
    function attempt(framesLeft) {
        if (request !== latestRequest) return;
        const row = list.getScrollableNode()?.querySelector(selector);
        row?.focus({ preventScroll: true });
        if (row && row === document.activeElement) {
            row.scrollIntoView({ block: 'nearest' });
            return;
        }
        if (framesLeft === FRAMES_TO_WAIT) list.scrollToIndex({ index, animated: false, viewPosition: 0.5 });
        if (framesLeft > 0) requestAnimationFrame(() => attempt(framesLeft - 1));
    }
    attempt(FRAMES_TO_WAIT);
}
