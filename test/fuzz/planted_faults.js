// Mistakes that the fuzzer has to notice. Each is [file, right code, wrong code], swapped as Node loads the file.
export const FAULTS = {
    earlier_write_wins: [
        'records/merge.js',
        'one[0] > other[0] ? one : other',
        'one[0] < other[0] ? one : other',
    ],
    tie_goes_to_ours: [
        'records/merge.js',
        'if (weightOf(one) !== weightOf(other)) return',
        'return one; return',
    ],
    no_conflict_copy: ['records/conflicts.js', 'copies.push(', 'void ('],
    copy_of_seen_text: ['records/conflicts.js', 'hasSeen(winner.seen, stamp) &&', 'false &&'],
    set_aside_forgotten: ['records/conflicts.js', '!winner.setAside?.includes(stamp)', 'true'],
    copy_loses_its_guard: ['records/conflicts.js', 'stamp, guard)', 'stamp)'],
    deletion_beats_unseen_edit: ['records/record.js', 'hasSeenAll(record.deleted.saw, record.seen)', 'true'],
    purge_beats_unseen_edit: [
        'records/record.js',
        'Boolean(record.purged) &&',
        'Boolean(record.purged) || false &&',
    ],
};

let planted;

export function initialize(name) {
    planted = FAULTS[name];
}

export async function load(url, context, nextLoad) {
    const loaded = await nextLoad(url, context);
    const [file, right, wrong] = planted;
    if (!url.endsWith(`/vault/${file}`)) return loaded;
    if (!`${loaded.source}`.includes(right)) throw new Error(`${file} no longer holds: ${right}`);
    return { ...loaded, source: `${loaded.source}`.replace(right, wrong) };
}
