import { LIMITS } from '../../vault/limits.js';
import { fits } from '../../vault/records/text.js';

const CHECKBOX_LINE = /^(?:[-*+] )?\[([ xX])\](?: ([^\n]*))?$/;

export const formatCheckbox = (isChecked) => (isChecked ? '[x] ' : '[ ] ');

// Returns the to-do items in `text`, or null if it has content that a to-do list cannot hold.
export function parseChecklist(text) {
    const items = [];
    for (const line of text.split('\n')) {
        if (!line.trim()) continue;
        const match = CHECKBOX_LINE.exec(line);
        if (!match) return null;
        const itemText = match[2]?.trim() ?? '';
        if (!fits(itemText, LIMITS.itemLength)) return null;
        if (itemText) items.push({ text: itemText, done: match[1] !== ' ' });
    }
    return items;
}
