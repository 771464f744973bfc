// A lock is a sorted list of passcode ids, all of which must be entered. Most are empty or hold one.
export const NO_LOCKS = Object.freeze([]);

export const includesAll = (held, wanted) => wanted.every((each) => held.includes(each));

export function union(one, other) {
    if (!other || includesAll(one, other)) return one;
    return [...new Set([...one, ...other])].sort();
}
