import { expect } from '@playwright/test';
import { field, press } from './actions.js';

export const getSyncStatus = (page) => page.getByRole('status', { name: 'Sync status' });

// Returns the displayed recovery phrase with its numbering: "1. word 2. word ...".
export async function readPhrase(page) {
    const words = page.getByRole('list', { name: 'Recovery phrase' }).getByRole('listitem');
    await expect(words).toHaveCount(24);
    return (await words.allInnerTexts()).join(' ').replaceAll('\n', '. ');
}

// Completes the "Save your recovery phrase" step, and returns the phrase.
export async function savePhrase(page) {
    const phrase = await readPhrase(page);
    await press(page, 'I have saved these words', 'Done');
    await expect(getSyncStatus(page)).toContainText('Last synced');
    return phrase;
}

// Turns sync on as a first device, and returns the phrase.
export async function turnOnSync(page) {
    await press(page, 'Settings', 'Turn on sync', 'No, this is my first');
    return savePhrase(page);
}

export async function enterPhrase(page, phrase) {
    await field(page, 'Recovery phrase').fill(phrase);
    await press(page, 'Continue');
}
