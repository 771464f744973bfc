import { useVault } from '../../components/app_context.js';
import { inBrowser } from '../../components/browser.js';
import { focusWhenDrawn } from '../../components/focus_row.js';
import { useGo } from '../../components/use_go.js';
import { useStable } from '../../components/use_stable.js';
import { useRowGestures } from './use_row_gestures.js';

const WHERE_TO_WRITE = '[aria-label="Note text"], [aria-label="Add an item"]:is(input, textarea)';

export function useCellHandlers({ readIds, selection, actions }) {
    const vault = useVault();
    const go = useGo();
    const gestures = useRowGestures({
        actions,
        idsFor: (id) => (selection.getState().selected?.has(id) ? selection.among(readIds(vault)) : [id]),
        firstItems: (id) =>
            selection.getState().selected
                ? []
                : [{ label: 'Select', icon: 'check-circle-outline', onPress: () => selection.toggle(id) }],
    });

    function press(id, { nativeEvent: { shiftKey, ctrlKey, metaKey, detail } }) {
        if (shiftKey) selection.extend(readIds(vault), id, go.getState().itemId);
        else if (ctrlKey || metaKey || selection.getState().selected) selection.toggle(id);
        else {
            go.item(id);
            const byKeyboard = inBrowser && detail === 0;
            if (byKeyboard && go.getState().itemId === id)
                focusWhenDrawn(() => document.querySelector(WHERE_TO_WRITE));
        }
    }

    return useStable({ ...gestures, press, star: actions.toggleFavorite, remove: actions.remove });
}
