// A record can bring its history and a conflict copy along, and a phone commits under 999 keys at a time.
const MOST_RECORDS = 250;
const MOST_CHARACTERS = 4_000_000;

export function* slices(things, sizeOf = () => 0) {
    let slice = [];
    let size = 0;
    for (const thing of things) {
        slice.push(thing);
        size += sizeOf(thing);
        if (slice.length < MOST_RECORDS && size < MOST_CHARACTERS) continue;
        yield slice;
        slice = [];
        size = 0;
    }
    if (slice.length > 0) yield slice;
}

export const rowSlices = (rows) => slices(rows, (row) => row.size);

const TRAVEL_RANKS = { security: 0, folder: 1, list: 2, note: 4, item: 5, photo: 6 };
const rankOf = (row) => (row.conflictOf ? 3 : (TRAVEL_RANKS[row.type] ?? 5));

// Locks and folders travel before what they hold, a conflict copy before its note, and text before photos.
export const inTravelOrder = (rows) =>
    [...rows].sort((one, other) => rankOf(one) - rankOf(other) || one.slot - other.slot);
