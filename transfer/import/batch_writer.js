import { MB } from '../input/bytes.js';

// The vault encrypts a batch in one task, so these limits bound how long the UI thread is blocked.
const MAX_RECORD_COUNT = 200;
const MAX_SIZE = MB / 2;
const LIST_ITEM_SIZE = 1000;
const COUNT_KEYS = { note: 'notes', list: 'lists', folder: 'folders' };

const estimateSize = ({ body = '', photo, items = [] }) =>
    body.length + (photo?.bytes.length ?? 0) + items.length * LIST_ITEM_SIZE;

// Queues records for vault.importBatch, and adds each to `report` once it is stored.
export function createBatchWriter(vault, report) {
    let queue = [];
    let queuedSize = 0;

    function reportIfStored({ record, detail }) {
        const entry = vault.entry(record.id);
        if (!entry) return;
        report.editedAtById.set(record.id, entry.editedAt);
        if (record.items) report.itemsByListId.set(record.id, record.items);
        report.counts[COUNT_KEYS[record.type]]++;
        if (record.photo) report.counts.photos++;
        if (record.trashed && record.type !== 'folder') report.counts.trashed++;
        if (detail) report.details.push(detail);
    }

    return {
        addRecord(record, detail) {
            queue.push({ record, detail });
            queuedSize += estimateSize(record);
        },
        isFull: () => queue.length >= MAX_RECORD_COUNT || queuedSize >= MAX_SIZE,
        async flush() {
            const batch = queue;
            queue = [];
            queuedSize = 0;
            try {
                await vault.importBatch(batch.map(({ record }) => record));
            } finally {
                // A failed batch may be partly stored, and Undo must cover that part.
                batch.forEach(reportIfStored);
            }
        },
    };
}
