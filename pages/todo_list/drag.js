import { Animated } from 'react-native';
import { createStore } from '../../session/store.js';

const SCROLL_ZONE = 48;
const MAX_SCROLL_STEP = 28;

const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

export function withItemAt(items, id, index) {
    const moved = items.find((item) => item.id === id);
    if (!moved) return items;
    const others = items.filter((item) => item !== moved);
    others.splice(index, 0, moved);
    return others;
}

// A row gives way once the lifted card's leading edge has passed its middle.
function indexUnder({ data, positionAtIndex, sizeAtIndex }, from, top, height) {
    const middleOf = (index) => positionAtIndex(index) + sizeAtIndex(index) / 2;
    let index = from;
    while (index > 0 && top < middleOf(index - 1)) index -= 1;
    while (index >= from && index < data.length - 1 && top + height > middleOf(index + 1)) index += 1;
    return index;
}

// A lifted card follows the pointer above the list, while its own row, left blank, moves through the list
// to show where it will land. `top` is the card's place in the list's frame.
export function createDrag({ getList, getFrame, onDrop }) {
    const store = createStore({ item: null, index: -1, box: null });
    const top = new Animated.Value(0);
    let hold = null;
    let nextFrame = 0;

    function follow(list, from) {
        const { frameHeight, height, origin, wantedTop } = hold;
        const shownTop = clamp(wantedTop, 0, frameHeight - height);
        top.setValue(shownTop);
        store.set({ index: indexUnder(list, from, shownTop + list.scroll - origin, height) });

        const upward = Math.min(0, wantedTop - Math.min(SCROLL_ZONE, hold.firstTop));
        const downward = Math.max(0, wantedTop - Math.max(frameHeight - height - SCROLL_ZONE, hold.firstTop));
        const step = Math.round(clamp((upward + downward) / 4, -MAX_SCROLL_STEP, MAX_SCROLL_STEP));
        const offset = clamp(list.scroll + step, 0, list.contentLength - list.scrollLength);
        if (step !== 0 && offset !== list.scroll) getList().scrollToOffset({ offset, animated: false });
    }

    // The list can lock, or the item be deleted elsewhere, in the middle of a drag.
    function eachFrame() {
        cancelAnimationFrame(nextFrame);
        if (!hold) return;
        const list = getList()?.getState();
        const from = list?.indexByKey(store.getState().item.id);
        if (from === undefined) {
            hold = null;
            store.set({ item: null });
        } else {
            follow(list, from);
            nextFrame = requestAnimationFrame(eachFrame);
        }
    }

    return {
        subscribe: store.subscribe,
        getState: store.getState,
        top,
        lift(item, card, pointerY) {
            if (store.getState().item) return;
            const frame = getFrame().getBoundingClientRect();
            const { left, width, height, top: cardTop } = card.getBoundingClientRect();
            const list = getList().getState();
            const index = list.indexByKey(item.id);
            const firstTop = cardTop - frame.top;
            const origin = firstTop + list.scroll - list.positionAtIndex(index);
            hold = { frameHeight: frame.height, height, origin, firstTop, wantedTop: firstTop, pointerY };
            store.set({ item, index, box: { left: left - frame.left, width } });
            eachFrame();
        },
        move(pointerY) {
            if (hold) hold.wantedTop = hold.firstTop + pointerY - hold.pointerY;
        },
        // The new order stays on screen until it is stored, so the row doesn't jump back in between.
        async drop(isWanted) {
            eachFrame();
            if (!hold) return;
            hold = null;
            if (isWanted) await onDrop(store.getState().item.id, store.getState().index);
            store.set({ item: null });
        },
    };
}
