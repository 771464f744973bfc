import { createTurns } from '../../vault/turns.js';

// Android can't read back a row over 2 MB, and SQLite takes at most 999 keys in a query. So a long value
// is stored as numbered parts, and its own key holds only their count.
const LONGEST_ROW = 600_000; // characters, each at most 3 bytes of UTF-8
const KEYS_AT_ONCE = 900;
const PART_PREFIX = 'part:';
const COUNT_PREFIX = 'parts:';

const partKey = (key, index) => `${PART_PREFIX}${index}:${key}`;
const ownerOf = (part) => part.slice(part.indexOf(':', PART_PREFIX.length) + 1);
const isPart = (key) => key.startsWith(PART_PREFIX);

function inBatches(keys) {
    const count = Math.ceil(keys.length / KEYS_AT_ONCE);
    return Array.from({ length: count }, (_, at) => keys.slice(at * KEYS_AT_ONCE, (at + 1) * KEYS_AT_ONCE));
}

function rowsFor(key, value) {
    if (value.length <= LONGEST_ROW && !value.startsWith(COUNT_PREFIX)) return [[key, value]];
    const parts = [];
    for (let start = 0, end; start < value.length; start = end) {
        end = start + LONGEST_ROW;
        // Half a surrogate pair would not survive the trip through UTF-8.
        if (value.codePointAt(end - 1) > 0xffff) end -= 1;
        parts.push([partKey(key, parts.length), value.slice(start, end)]);
    }
    return [[key, COUNT_PREFIX + parts.length], ...parts];
}

export function withSplitValues(rows) {
    let storedParts;

    // Calls take turns, so that a read never joins the parts of two writes.
    const takeTurn = createTurns();
    const inTurn = (work) => (argument) => takeTurn(() => work(argument));

    async function join(key, row) {
        if (!row?.startsWith(COUNT_PREFIX)) return row ?? null;
        const length = Number(row.slice(COUNT_PREFIX.length));
        const keys = Array.from({ length }, (_, index) => partKey(key, index));
        const parts = await rows.getMany(keys);
        return keys.map((part) => parts[part]).join('');
    }

    async function removeRows(keys) {
        for (const batch of inBatches(keys)) {
            await rows.removeMany(batch);
            batch.forEach((key) => storedParts.delete(key));
        }
    }

    async function partsOf(keys) {
        if (!storedParts) {
            const all = new Set(await rows.getAllKeys());
            storedParts = new Set([...all].filter(isPart));
            // Left by a crash in the middle of a removal.
            await removeRows([...storedParts].filter((part) => !all.has(ownerOf(part))));
        }
        const owners = new Set(keys);
        return [...storedParts].filter((part) => owners.has(ownerOf(part)));
    }

    return {
        getAllKeys: inTurn(async () => (await rows.getAllKeys()).filter((key) => !isPart(key))),
        getMany: inTurn(async (keys) => {
            const values = {};
            for (const batch of inBatches(keys)) {
                const found = await rows.getMany(batch);
                for (const key of batch) values[key] = await join(key, found[key]);
            }
            return values;
        }),
        setMany: inTurn(async (values) => {
            const written = Object.fromEntries(Object.entries(values).flatMap((entry) => rowsFor(...entry)));
            // Parts that are no longer needed are emptied in the same commit, so old text never outlives it.
            const spare = (await partsOf(Object.keys(values))).filter((part) => !(part in written));
            spare.forEach((part) => (written[part] = ''));
            await rows.setMany(written);
            Object.keys(written)
                .filter(isPart)
                .forEach((part) => storedParts.add(part));
            // The write has succeeded. Empty rows that stay now go with the key's next write or removal.
            await removeRows(spare).catch(() => {});
        }),
        removeMany: inTurn(async (keys) => removeRows([...keys, ...(await partsOf(keys))])),
    };
}
