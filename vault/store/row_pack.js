import { packRow, unpackRow } from './row.js';

// Every pack is parsed at launch, so its size sets the launch time of a large library. A pack is
// {strings, rows}. Each row holds `type` and `parent` as indexes into `strings`, and its times as differences
// from the previous row.

const ZERO_TIMES = { createdAt: 0, editedAt: 0, base: 0 };
const MAX_ON_DEMAND_BODY_LENGTH = 20_000;

// A preview is left out, and loaded from the record when it is displayed, unless it also serves as the title
// or the record is slow to decrypt.
const isPreviewStored = (row) => !row.title.trim() || row.size > MAX_ON_DEMAND_BODY_LENGTH;

export function encodeRowPack(rows) {
    const strings = [...new Set([null, ...rows.map((row) => row.type), ...rows.map((row) => row.parent)])];
    const stringIndexes = new Map(strings.map((string, index) => [string, index]));
    const encodedRows = rows.map((row, index) => {
        const previous = rows[index - 1] ?? ZERO_TIMES;
        return packRow({
            ...row,
            type: stringIndexes.get(row.type),
            parent: stringIndexes.get(row.parent),
            preview: isPreviewStored(row) ? row.preview : '',
            createdAt: row.createdAt - previous.createdAt,
            editedAt: row.editedAt - previous.editedAt,
            base: row.base - previous.base,
        });
    });
    return { strings, rows: encodedRows };
}

export function decodeRowPack({ strings, rows }, firstSlot) {
    let previous = ZERO_TIMES;
    return rows.map((encodedRow, index) => {
        const row = unpackRow(encodedRow, firstSlot + index);
        row.type = strings[row.type];
        row.parent = strings[row.parent ?? 0];
        row.createdAt += previous.createdAt;
        row.editedAt += previous.editedAt;
        row.base += previous.base;
        previous = row;
        return row;
    });
}
