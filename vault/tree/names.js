import { DEFAULT_LIST_ID } from '../records/ids.js';
import { nameKey } from '../records/text.js';

export const DEFAULT_LIST_TITLE = 'To-do';

// A purged folder or list has no name, and shows only while something live is in it.
export function containerName(row) {
    if (row.title) return row.title;
    return row.id === DEFAULT_LIST_ID ? DEFAULT_LIST_TITLE : `Recovered ${row.type}`;
}

export const firstLine = (row) => row.preview.split('\n', 1)[0].trim();

// Two devices can each make "Work". Given siblings in title order, the later ones get a number.
export function numberTwins(folders) {
    const taken = new Set(folders.map((row) => nameKey(containerName(row))));
    const lastNumbers = new Map();
    const names = new Map();
    for (const row of folders) {
        const name = containerName(row);
        let number = (lastNumbers.get(nameKey(name)) ?? 0) + 1;
        while (number > 1 && taken.has(nameKey(`${name} (${number})`))) number += 1;
        lastNumbers.set(nameKey(name), number);
        if (number > 1) names.set(row, `${name} (${number})`);
    }
    for (const name of names.values()) taken.add(nameKey(name));
    return { names, taken };
}
