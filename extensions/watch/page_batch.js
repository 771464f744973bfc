// WatchConnectivity rejects messages above 65,536 bytes. The difference is reserved for the envelope.
const MAX_BATCH_BYTES = 60_000;

// Returns as many of the pages in `ids` as fit in one message, starting at row `offset` of the first page.
// Only the first page can be truncated, and it then has a `nextOffset`.
export async function readPageBatch({ ids, offset = 0 }, pageReader, codec) {
    // The extra byte is the comma that follows the value in its array.
    const measureBytes = (value) => codec.toUtf8(JSON.stringify(value)).length + 1;
    const pages = [];
    let byteCount = 0;

    for (const id of ids) {
        const page = await pageReader.readPage(id);
        const isFirstPage = pages.length === 0;
        const startIndex = isFirstPage ? offset : 0;
        const rows = [];
        byteCount += measureBytes({ ...page, rows });
        for (const row of page.rows.slice(startIndex)) {
            byteCount += measureBytes(row);
            if (byteCount > MAX_BATCH_BYTES) break;
            rows.push(row);
        }
        if (byteCount > MAX_BATCH_BYTES) {
            return isFirstPage ? [{ ...page, rows, nextOffset: startIndex + rows.length }] : pages;
        }
        pages.push({ ...page, rows });
    }
    return pages;
}
