import { createPreview, textMarkOf } from '../store/row.js';

// Returns loadPreview(id), which fills in a preview that the row packs leave out. Calls made in one tick
// share a storage read and an `onChange`.
export function createPreviewLoader({ store, tree }, gate, onChange) {
    let pendingRows = [];
    let pendingLoad = null;

    async function loadPendingRows() {
        const rows = pendingRows;
        pendingRows = [];
        pendingLoad = null;
        const records = await store.read(rows.map((row) => row.id));
        rows.forEach((row, index) => {
            const record = records[index];
            // A record that is newer than its row may carry a lock that the row does not show yet.
            if (!record || textMarkOf(record) !== row.textMark) return;
            // The JSON round trip copies the characters. A slice would keep the whole body in memory.
            row.preview = JSON.parse(JSON.stringify(createPreview(record)));
        });
        onChange();
    }

    return async function loadPreview(id) {
        const row = tree.row(id);
        if (!row || row.size === 0 || row.preview || !gate.isOpen(row)) return;
        pendingRows.push(row);
        pendingLoad ??= Promise.resolve().then(loadPendingRows);
        await pendingLoad;
    };
}
