import { inBrowser } from '../../components/browser.js';
import { focusWhenDrawn } from '../../components/focus_row.js';
import { useKeys } from '../../components/use_keys.js';

const getFocusedItemId = () => document.activeElement.closest('[data-todo]')?.dataset.todo;

// Returns a key handler that calls `action(id)` for the focused row, or passes the key on if there is none.
export const createRowKeyHandler = (action) => (event) => {
    const id = event && getFocusedItemId();
    return id ? action(id) : false;
};

// Moves the keyboard focus between the rows of `items`.
export function useRowFocus(items, { getFrame, reveal }) {
    const getNeighbor = (id, offset) => items[items.findIndex((item) => item.id === id) + offset];

    const focusItem = ({ id }) =>
        focusWhenDrawn(() => getFrame()?.querySelector(`[data-todo="${id}"] [role="checkbox"]`));

    function focusNeighbor(id, offset) {
        const neighbor = getNeighbor(id, offset);
        if (!neighbor) return;
        reveal(neighbor.id);
        focusItem(neighbor);
    }

    useKeys({
        next: createRowKeyHandler((id) => focusNeighbor(id, 1)),
        previous: createRowKeyHandler((id) => focusNeighbor(id, -1)),
    });

    // Call before a row is removed. With the focus lost, the next Delete key would delete the whole list.
    function moveFocusFrom(id) {
        if (!inBrowser || getFocusedItemId() !== id) return;
        const neighbor = getNeighbor(id, 1) ?? getNeighbor(id, -1);
        if (neighbor) focusItem(neighbor);
        else getFrame().focus();
    }

    return { moveFocusFrom };
}
