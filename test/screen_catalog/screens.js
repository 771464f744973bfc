import { PASSCODE } from './seed_vault.js';

// Every screen, dialog and menu, for the phone render tests and the accessibility spec.
// `steps` start at the Library. A string presses the control or row with that name, and
// { field, value } fills a text field. `expectedText` identifies the screen.
const defineScreen = (name, steps, expectedText) => ({ name, steps, expectedText });

const ENTER_PASSCODE = [...PASSCODE, 'Continue'];
const OPEN_HISTORY = ['Groceries', { field: 'Note text', value: 'Tea' }, 'More', 'History'];
const OPEN_TRANSFER = ['Settings', 'Import and export'];
const OPEN_DEEP_FOLDER = ['Travel', 'Europe', 'Portugal', 'Lisbon'];

// An empty vault, with no passcode and sync off.
export const FIRST_LAUNCH_SCREENS = [
    defineScreen('empty Library', [], /^No notes yet/),
    defineScreen('New menu', ['New'], 'New to-do list'),
    defineScreen('new folder dialog', ['New', 'New folder'], 'Create'),
    defineScreen('new note', ['New', 'New note'], /0 words/),
    defineScreen('empty Favorites', ['Favorites'], 'Star a note to pin it here'),
    defineScreen('empty search', ['Search', { field: 'Search notes', value: 'zzz' }], 'Nothing found'),
    defineScreen('Settings with sync off', ['Settings'], 'Set passcode'),
    defineScreen('passcode setup', ['Settings', 'Set passcode'], 'Cancel'),
    defineScreen('Turn on sync', ['Settings', 'Turn on sync'], 'No, this is my first'),
    defineScreen(
        'recovery phrase',
        ['Settings', 'Turn on sync', 'No, this is my first'],
        'I have saved these words',
    ),
    defineScreen('join form', ['Settings', 'Join with a recovery phrase', 'Continue'], 'Join your library'),
    defineScreen('server address dialog', ['Settings', 'Server address'], 'Your server'),
    defineScreen('empty Recently deleted', ['Settings', 'Recently deleted'], 'Nothing to restore'),
    defineScreen('Delete all data dialog', ['Settings', 'Delete all data'], 'Delete all data?'),
    defineScreen('empty to-do list', ['New', 'New to-do list'], 'Nothing to do yet'),
];

// The remaining groups need seedVault, a passcode and sync on.
export const LIBRARY_SCREENS = [
    defineScreen('Library rows', [], 'Groceries'),
    defineScreen('Library menu', ['More'], 'Sort by title'),
    defineScreen('selection mode', ['More', 'Select', 'Groceries'], /^1 selected/),
    defineScreen('deep folder', OPEN_DEEP_FOLDER, /^No notes yet/),
    defineScreen('path dialog', [...OPEN_DEEP_FOLDER, 'Folders above'], 'Folders above'),
    defineScreen('rename dialog', ['Travel', 'More', 'Rename'], 'Rename folder'),
    defineScreen('folder picker', ['Travel', 'More', 'Move'], 'Move here'),
    defineScreen('delete confirmation', ['Travel', 'More', 'Delete'], /^Delete .*Travel.*\?$/),
    defineScreen('locked note', ['Diary'], 'This note is locked'),
    defineScreen('Favorites tiles', ['Favorites'], 'Sun cream'),
    defineScreen('search results', ['Search', { field: 'Search notes', value: 'lemons' }], 'Groceries'),
];

export const EDITOR_SCREENS = [
    defineScreen('note editor', ['Groceries'], /\d+ words/),
    defineScreen('note menu', ['Groceries', 'More'], 'Find in note'),
    defineScreen(
        'find bar',
        ['Groceries', 'More', 'Find in note', { field: 'Find in note', value: 'eggs' }],
        /1 of 1/,
    ),
    defineScreen('photo viewer', ['Groceries', 'View photo'], 'Delete photo'),
    defineScreen('conflict notice', ['Plan'], 'Compare'),
    defineScreen('conflict comparison', ['Plan', 'Compare'], 'Keep both'),
    defineScreen('to-do list', ['Packing'], 'Hide done'),
    defineScreen('to-do list menu', ['Packing', 'More'], 'Untick all'),
    defineScreen('history list', OPEN_HISTORY, /^Before a large deletion/),
    defineScreen('history version', [...OPEN_HISTORY, /^Before a large deletion/], 'Restore this version'),
];

export const SETTINGS_SCREENS = [
    defineScreen('Settings with sync on', ['Settings'], 'Change passcode'),
    defineScreen(
        'Link a device',
        ['Settings', 'Link a device', ...ENTER_PASSCODE],
        'QR code that links a device',
    ),
    defineScreen('Replace the key', ['Settings', 'Replace the key'], 'Cut off a lost device'),
    defineScreen('passcode prompt', ['Settings', 'Change passcode'], 'Cancel'),
    defineScreen('Recently deleted', ['Settings', 'Recently deleted'], 'Old draft'),
];

// The file picker must return this file.
export const IMPORT_FILE = { name: 'Recipe.md', mimeType: 'text/markdown', buffer: Buffer.from('Flour') };

export const TRANSFER_SCREENS = [
    defineScreen('Import and export', OPEN_TRANSFER, 'Import files'),
    defineScreen('locked items dialog', [...OPEN_TRANSFER, 'Export as Markdown'], 'Leave out'),
    defineScreen('passphrase dialog', [...OPEN_TRANSFER, 'Save encrypted backup'], 'Repeat passphrase'),
    defineScreen('import preview', [...OPEN_TRANSFER, 'Import files'], 'Import into'),
    defineScreen('import report', [...OPEN_TRANSFER, 'Import files', 'Continue'], 'Import report'),
];

// These steps start at the lock screen.
export const LOCK_SCREENS = [
    defineScreen('lock screen', [], 'Forgot passcode'),
    defineScreen('forgotten passcode dialog', ['Forgot passcode'], 'Forgot your passcode?'),
];
