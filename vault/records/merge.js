import { union } from './lock_sets.js';
import { joinSeen } from './stamps.js';

const byText = (one, other) => (JSON.stringify(one) >= JSON.stringify(other) ? one : other);

// At equal stamps content beats blank, which also makes a lock beat none; then the stronger guard wins.
const weightOf = ([, value, guard]) => (value ? 1000 : 0) + (guard?.length ?? 0);

function laterField(one, other) {
    if (one[0] !== other[0]) return one[0] > other[0] ? one : other;
    if (weightOf(one) !== weightOf(other)) return weightOf(one) > weightOf(other) ? one : other;
    return one[1] === other[1] && one[2] === other[2] ? one : byText(one, other);
}

function joinMarks(one, other) {
    const later = one.stamp > other.stamp ? one : other;
    return { ...later, saw: joinSeen(one.saw, other.saw) };
}

function joinByKey(one, other, joinValues) {
    const joined = { ...one, ...other };
    for (const key of Object.keys(one)) {
        if (Object.hasOwn(other, key)) joined[key] = joinValues(one[key], other[key], key);
    }
    return joined;
}

const JOINS = new Map([
    ['fields', (one, other) => joinByKey(one, other, laterField)],
    ['seen', joinSeen],
    ['deleted', joinMarks],
    ['purged', joinMarks],
    ['setAside', union],
]);

// Gives the same answer in any order, any number of times. Parts that this version doesn't know are kept.
export const mergeRecords = (one, other) =>
    joinByKey(one, other, (mine, theirs, part) => (JOINS.get(part) ?? byText)(mine, theirs));

export function isSame(one, other) {
    if (one === other) return true;
    if (!one || !other || typeof one !== 'object' || typeof other !== 'object') return false;
    const keys = Object.keys(one);
    return keys.length === Object.keys(other).length && keys.every((key) => isSame(one[key], other[key]));
}
