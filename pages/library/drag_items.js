import { listen, swallowClick } from '../../components/browser.js';
import { drag, ROOT_TARGET } from '../../components/use_drop_target.js';

const SLACK = 4;

const targetAt = (x, y) =>
    document.elementFromPoint(x, y)?.closest('[data-drop-target]')?.dataset.dropTarget ?? null;

// Follows a mouse press on a row. It becomes a drag once it leaves the row upward, downward or onto a folder;
// until then it may still be a click or a swipe.
export function watchForDrag(event, { pickUp, drop }) {
    if (event.nativeEvent.pointerType !== 'mouse' || event.nativeEvent.button !== 0) return;
    const row = event.currentTarget.getBoundingClientRect();
    let ids = null;

    function move({ clientX: x, clientY: y, buttons }) {
        if (buttons === 0) return finish();
        const target = targetAt(x, y);
        const hasLeft =
            y < row.top - SLACK || y > row.bottom + SLACK || (target && (x < row.left || x > row.right));
        if (hasLeft) ids ??= pickUp();
        return ids && drag.set({ ids, x, y, target: ids.includes(target) ? null : target });
    }

    function finish() {
        stops.forEach((stop) => stop());
        if (ids) swallowClick();
        drag.set({ ids: null, target: null });
    }

    function release() {
        const { target } = drag.getState();
        finish();
        if (target) drop(ids, target === ROOT_TARGET ? null : target);
    }

    const stops = [
        listen(window, 'pointermove', move),
        listen(window, 'pointerup', release),
        listen(window, 'pointercancel', finish),
        listen(window, 'keydown', ({ key }) => key === 'Escape' && finish()),
    ];
}
