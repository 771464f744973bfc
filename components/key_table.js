// Every key that the app takes. Mod is Ctrl, or Command on a Mac. Alt is Control+Option on a Mac, where Option
// alone types letters. A key works while typing only if it says so.
export const KEYS = {
    commands: { group: 'Find', label: 'Find a note, folder or command', keys: ['Mod+K'], whileTyping: true },
    search: { group: 'Find', label: 'Search all notes', keys: ['Mod+Shift+F'], whileTyping: true },
    findInNote: { group: 'Find', label: 'Find in this note', keys: ['Mod+F'], whileTyping: true },

    newNote: { group: 'Create', label: 'New note', keys: ['Alt+N'], whileTyping: true },
    newList: { group: 'Create', label: 'New to-do list', keys: ['Alt+T'], whileTyping: true },
    newFolder: { group: 'Create', label: 'New folder', keys: ['Alt+Shift+N'], whileTyping: true },

    favorite: { group: 'Organize', label: 'Favorite', keys: ['Alt+S'], whileTyping: true },
    move: { group: 'Organize', label: 'Move', keys: ['Alt+M'], whileTyping: true },
    lock: { group: 'Organize', label: 'Lock, or remove the lock', keys: ['Alt+P'], whileTyping: true },
    rename: { group: 'Organize', label: 'Rename', keys: ['F2'], whileTyping: true },
    remove: { group: 'Organize', label: 'Delete', keys: ['Delete', 'Mod+Backspace'] },
    undo: { group: 'Organize', label: 'Undo a move or a deletion', keys: ['Mod+Z'] },

    undoTyping: { group: 'Writing', label: 'Undo', keys: ['Mod+Z'], whileTyping: 'only', repeats: true },
    redoTyping: {
        group: 'Writing',
        label: 'Redo',
        keys: ['Mod+Y', 'Mod+Shift+Z'],
        whileTyping: 'only',
        repeats: true,
    },
    raiseItem: {
        group: 'Writing',
        label: 'Move a to-do up',
        keys: ['Alt+ArrowUp'],
        whileTyping: true,
        repeats: true,
    },
    lowerItem: {
        group: 'Writing',
        label: 'Move a to-do down',
        keys: ['Alt+ArrowDown'],
        whileTyping: true,
        repeats: true,
    },

    next: { group: 'Lists', label: 'Next item', keys: ['ArrowDown'], repeats: true },
    previous: { group: 'Lists', label: 'Previous item', keys: ['ArrowUp'], repeats: true },
    inward: { group: 'Lists', label: 'Into a folder, or the next tile', keys: ['ArrowRight'], repeats: true },
    outward: {
        group: 'Lists',
        label: 'Out of a folder, or the previous tile',
        keys: ['ArrowLeft'],
        repeats: true,
    },
    first: { group: 'Lists', label: 'First item', keys: ['Home'] },
    last: { group: 'Lists', label: 'Last item', keys: ['End'] },
    selectNext: { group: 'Lists', label: 'Select downward', keys: ['Shift+ArrowDown'], repeats: true },
    selectPrevious: { group: 'Lists', label: 'Select upward', keys: ['Shift+ArrowUp'], repeats: true },
    selectAll: { group: 'Lists', label: 'Select all', keys: ['Mod+A'] },

    escape: { group: 'App', label: 'Close, or go back to the list', keys: ['Escape'], whileTyping: true },
    lockNow: { group: 'App', label: 'Lock now', keys: ['Alt+L'], whileTyping: true },
    shortcuts: { group: 'App', label: 'Keyboard shortcuts', keys: ['Mod+/'], whileTyping: true },
};

const ON_MAC = /Mac|iPad|iPhone/.test(globalThis.navigator?.platform ?? '');

const CAPS = { Mod: 'Ctrl', ArrowDown: '↓', ArrowUp: '↑', ArrowLeft: '←', ArrowRight: '→', Escape: 'Esc' };
const MAC_CAPS = { ...CAPS, Mod: '⌘', Alt: '⌃⌥', Shift: '⇧', Backspace: '⌫' };

// The caps to show for a key, such as ['Ctrl', 'K']. Of two choices, the second is the Mac's.
export function keyCaps(name, onMac = ON_MAC) {
    const caps = onMac ? MAC_CAPS : CAPS;
    return KEYS[name].keys
        .at(onMac ? -1 : 0)
        .split('+')
        .map((part) => caps[part] ?? part);
}

function isChord(event, chord, onMac) {
    const parts = chord.split('+');
    const key = parts.pop();
    const [mod, alt, shift] = ['Mod', 'Alt', 'Shift'].map((modifier) => parts.includes(modifier));
    // Where a key types no Latin letter (Cyrillic, or Option on a Mac), its position names it.
    const isLatin = /^[ -~]+$/.test(event.key) && event.key !== 'Dead';
    const pressed = isLatin ? event.key : event.code.replace('Key', '');
    return (
        pressed.toLowerCase() === key.toLowerCase() &&
        event.metaKey === (onMac && mod) &&
        event.ctrlKey === (onMac ? alt : mod) &&
        event.altKey === alt &&
        // Many layouts need Shift to type a slash.
        (event.shiftKey === shift || key === '/')
    );
}

// The name in KEYS of a keydown event, if it has one. Autofill sends keydown events that have no key.
export function nameOfKey(event, typing, onMac = ON_MAC) {
    if (!event.key || event.isComposing) return undefined;
    return Object.keys(KEYS).find((name) => {
        const { keys, whileTyping, repeats } = KEYS[name];
        if ((typing ? !whileTyping : whileTyping === 'only') || (event.repeat && !repeats)) return false;
        return keys.some((chord) => isChord(event, chord, onMac));
    });
}
