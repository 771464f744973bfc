// A stamp is a time in base 36, at a fixed width, followed by its writer: stamps compare as plain strings.
const TIME_WIDTH = 9;

export const STAMP_ZERO = '0'.repeat(TIME_WIDTH);

export const makeStamp = (time, writer) => time.toString(36).padStart(TIME_WIDTH, '0') + writer;
export const timeOf = (stamp) => parseInt(stamp.slice(0, TIME_WIDTH), 36);
export const writerOf = (stamp) => stamp.slice(TIME_WIDTH);

// `seen` maps each writer to the newest time taken in from it.
export const hasSeen = (seen, stamp) => (seen[writerOf(stamp)] ?? 0) >= timeOf(stamp);

export const hasSeenAll = (seen, other) =>
    Object.keys(other).every((writer) => (seen[writer] ?? 0) >= other[writer]);

export const seenWith = (seen, stamp) =>
    hasSeen(seen, stamp) ? seen : { ...seen, [writerOf(stamp)]: timeOf(stamp) };

export function joinSeen(one, other) {
    const joined = { ...one };
    for (const writer of Object.keys(other)) joined[writer] = Math.max(joined[writer] ?? 0, other[writer]);
    return joined;
}
