import { useEffect } from 'react';
import { useStore, useVault, useVaultValue } from '../../components/app_context.js';
import { useGo } from '../../components/use_go.js';
import { useKeys } from '../../components/use_keys.js';
import { useLayout } from '../../components/use_layout.js';
import { itemKeys } from './item_menu.js';

// The keys of a list. It is a component that draws nothing, so that moving the cursor renders no rows.
export default function ListKeys({ readIds, columns, selection, actions, onFocusRow }) {
    const vault = useVault();
    const go = useGo();
    const besidePage = useLayout().panes > 1;
    const { cursor, hasFocus, selected } = useStore(selection);

    // The cursor's row is the list's one Tab stop, so until the user picks one it is the first.
    const firstId = useVaultValue((each) => readIds(each)[0]);
    useEffect(() => selection.rest(firstId), [selection, firstId]);

    const focusIsInPage = () => besidePage && Boolean(document.activeElement.closest('[role="main"]'));
    const focusIsInTree = () => Boolean(document.activeElement.closest('[role="tree"]'));
    const inList = (work) => () => !focusIsInPage() && !focusIsInTree() && void work(readIds(vault));

    function focusAt(ids, index) {
        const within = Math.max(0, Math.min(index, ids.length - 1));
        onFocusRow(within, ids[within]);
        return ids[within];
    }

    // The first press lands on the open item, or where the cursor rests; later ones move on from there.
    function step(ids, by) {
        const now = selection.getState();
        if (now.hasFocus && ids.includes(now.cursor)) return focusAt(ids, ids.indexOf(now.cursor) + by);
        return focusAt(ids, ids.indexOf([go.getState().itemId, now.cursor].find((id) => ids.includes(id))));
    }

    const extend = (by) =>
        inList((ids) => selection.extend(ids, step(ids, by), hasFocus ? cursor : undefined));
    const enter = () => hasFocus && vault.entry(cursor)?.type === 'folder' && go.folder(cursor);

    // The focus goes on to the row that takes the place of one that left.
    const keepingFocus = (action) => async (targets) => {
        const index = readIds(vault).indexOf(targets[0]);
        await action(targets);
        const ids = readIds(vault);
        if (ids.length > 0 && !ids.includes(targets[0])) focusAt(ids, index);
    };
    const targets = () =>
        selected ? selection.among(readIds(vault)) : readIds(vault).filter((id) => id === cursor);
    const keyedActions = {
        ...actions,
        move: keepingFocus(actions.move),
        remove: keepingFocus(actions.remove),
    };

    useKeys({
        next: inList((ids) => step(ids, columns)),
        previous: inList((ids) => step(ids, -columns)),
        inward: inList((ids) => (columns > 1 ? step(ids, 1) : enter())),
        outward: columns > 1 && hasFocus && cursor !== firstId && inList((ids) => step(ids, -1)),
        first: inList((ids) => focusAt(ids, 0)),
        last: inList((ids) => focusAt(ids, ids.length - 1)),
        selectNext: extend(columns),
        selectPrevious: extend(-columns),
        selectAll: inList(selection.select),
        ...((hasFocus || selected) && itemKeys(keyedActions, targets)),
    });
    useKeys({ escape: () => focusIsInPage() && void step(readIds(vault), 0) }, { fallback: true });
    return null;
}
