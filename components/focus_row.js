const FRAMES_TO_WAIT = 60;

let latestRequest = 0;

// Gives the keyboard's focus to what `find` returns, as soon as that is drawn.
export function focusWhenDrawn(find) {
    const request = ++latestRequest;
    const from = document.activeElement;
    function attempt(framesLeft) {
        const userMovedOn = ![from, document.body].includes(document.activeElement);
        if (request !== latestRequest || userMovedOn) return;
        const element = find();
        element?.focus({ preventScroll: true });
        if (element !== document.activeElement && framesLeft > 0)
            requestAnimationFrame(() => attempt(framesLeft - 1));
    }
    attempt(FRAMES_TO_WAIT);
}

// The id of the row that has the focus. Rows carry theirs in `dataSet.row`.
export const focusedRow = () => document.activeElement.dataset.row;

// Focuses a row of a virtualized list, which may first have to scroll there and draw it.
export function focusRow(list, index, id) {
    focusWhenDrawn(() => {
        const row = list.getScrollableNode()?.querySelector(`[data-row="${id}"]`);
        // A list parks the rows that it isn't using far above its top.
        if (row && row.getBoundingClientRect().top > -window.innerHeight) {
            row.scrollIntoView({ block: 'nearest' });
            return row;
        }
        if (index < list.getState().data.length)
            list.scrollToIndex({ index, animated: false, viewPosition: 0.5 });
        return null;
    });
}
