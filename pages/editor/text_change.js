const FIRST_STRIDE = 4096;
const ANCHOR_LENGTH = 24;

// Compares slices, which the engine does natively. A loop over single letters would be slow on a phone.
function sharedLength(limit, sameBetween) {
    let length = 0;
    for (let stride = FIRST_STRIDE; stride >= 1; stride /= 8) {
        while (length + stride <= limit && sameBetween(length, length + stride)) length += stride;
    }
    return length;
}

const fromEnd = (text, near, far) => text.slice(text.length - far, text.length - near);

// The one range that holds every difference between two texts. It starts no later than `maxStart`.
export function computeChange(before, after, maxStart = Infinity) {
    const minLength = Math.min(before.length, after.length);
    const start = sharedLength(
        Math.min(minLength, maxStart),
        (from, to) => before.slice(from, to) === after.slice(from, to),
    );
    const suffixLength = sharedLength(
        minLength - start,
        (near, far) => fromEnd(before, near, far) === fromEnd(after, near, far),
    );
    return {
        start,
        removed: before.slice(start, before.length - suffixLength),
        inserted: after.slice(start, after.length - suffixLength),
    };
}

export const applyChange = (text, { start, removed, inserted }) =>
    text.slice(0, start) + inserted + text.slice(start + removed.length);

// Where a caret belongs once someone else has changed the text around it.
export function carryPosition(position, before, after) {
    const { start, removed, inserted } = computeChange(before, after);
    if (position <= start) return position;
    const offset = position - start;
    if (offset >= removed.length) return position + inserted.length - removed.length;

    // There are changes on both sides of the caret, so look for the words that it touched.
    const behind = removed.slice(Math.max(0, offset - ANCHOR_LENGTH), offset);
    if (inserted.includes(behind)) return start + inserted.indexOf(behind) + behind.length;
    const ahead = removed.slice(offset, offset + ANCHOR_LENGTH);
    if (inserted.includes(ahead)) return start + inserted.indexOf(ahead);
    return start + Math.min(offset, inserted.length);
}
