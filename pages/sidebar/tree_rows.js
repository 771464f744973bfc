// The tree's visible rows in order, as {id, depth}. `branches` maps the root (null) and each expanded folder to
// its subfolders. It walks without recursion, since depth has no limit.
export function treeRows(branches) {
    const rows = [];
    const waiting = [];
    const queue = (ids = [], depth) => {
        for (let index = ids.length - 1; index >= 0; index--) waiting.push({ id: ids[index], depth });
    };
    queue(branches.get(null), 0);
    while (waiting.length > 0) {
        const row = waiting.pop();
        rows.push({ ...row, expanded: branches.has(row.id) });
        queue(branches.get(row.id), row.depth + 1);
    }
    return rows;
}
