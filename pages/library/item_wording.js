import { countOf } from '../../components/count_of.js';
import { titleOf, TYPE_NAMES } from '../../components/describe_entry.js';
import { formatDate } from '../../components/format_date.js';
import { LIMITS } from '../../vault/limits.js';

// A dialog may still be showing when a lock returns, so it never names a protected item.
export function nameItems(entries) {
    const [first] = entries;
    if (entries.length > 1) return countOf(entries.length, 'item');
    return first.isProtected ? `this ${TYPE_NAMES[first.type]}` : `“${titleOf(first)}”`;
}

// "Note moved", "3 items deleted".
export function describeDone(entries, verb) {
    const what = entries.length > 1 ? countOf(entries.length, 'item') : TYPE_NAMES[entries[0].type];
    return `${what[0].toUpperCase()}${what.slice(1)} ${verb}`;
}

// "2 folders, 3 notes and 1 to-do list", or undefined when there are none.
export function describeCounts({ folders, notes, lists }) {
    const counts = [
        [folders, 'folder'],
        [notes, 'note'],
        [lists, 'to-do list'],
    ]
        .filter(([count]) => count > 0)
        .map(([count, noun]) => countOf(count, noun));
    const last = counts.pop();
    return counts.length > 0 ? `${counts.join(', ')} and ${last}` : last;
}

export function describeDeletion(counts, several) {
    const contents = describeCounts(counts);
    const inside = contents ? `This also deletes the ${contents} inside.` : 'There is nothing inside.';
    return `${inside} You can restore ${several ? 'them' : 'it'} from Recently deleted for ${LIMITS.daysUntilPurge} days.`;
}

export function describeContents({ type, isLocked, preview, hasPhoto, count, doneCount }) {
    if (isLocked) return 'Locked';
    if (type === 'note') return preview || (hasPhoto ? 'Photo' : '');
    if (!count) return 'Empty';
    return type === 'list' ? `${doneCount} of ${count} done` : countOf(count, 'item');
}

export const describeAloud = (entry) =>
    [titleOf(entry), TYPE_NAMES[entry.type], formatDate(entry.editedAt), describeContents(entry)].join(', ');
