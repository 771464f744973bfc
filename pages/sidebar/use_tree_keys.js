import { useVault } from '../../components/app_context.js';
import { focusedRow } from '../../components/focus_row.js';
import { useKeys } from '../../components/use_keys.js';
import { itemKeys } from '../library/item_menu.js';

export function useTreeKeys({ hasFocus, rows, toggle, focusAt, actions }) {
    const vault = useVault();
    const indexOf = (id) => rows.findIndex((row) => row.id === id);
    const onRow = (work) => () => {
        const index = indexOf(focusedRow());
        return index >= 0 && void work(index, rows[index]);
    };
    const isOpenBranch = ({ id, expanded }) => expanded && vault.subfolders(id).length > 0;

    function inward(index, row) {
        if (isOpenBranch(row)) focusAt(index + 1);
        else if (!row.expanded) toggle(row.id);
    }

    function outward(_, row) {
        if (isOpenBranch(row)) toggle(row.id);
        else focusAt(indexOf(vault.entry(row.id).parentId));
    }

    const keys = {
        next: onRow((index) => focusAt(index + 1)),
        previous: onRow((index) => focusAt(index - 1)),
        first: onRow(() => focusAt(0)),
        last: onRow(() => focusAt(rows.length - 1)),
        inward: onRow(inward),
        outward: onRow(outward),
        ...itemKeys(actions, focusedRow),
    };
    useKeys(hasFocus ? keys : {});
}
