import { expect } from '@playwright/test';

// Screens lower in a stack stay in the page, so each of these keeps to what can be seen.
const shown = (locator) => locator.filter({ visible: true });
const ROLES = ['button', 'menuitem', 'tab', 'link', 'switch', 'radio', 'checkbox'];

export const text = (page, words) => shown(page.getByText(words, { exact: true }));

export const field = (page, name) =>
    shown(page.getByRole('textbox', { name, exact: true }).or(page.getByRole('searchbox', { name })));

// Anything that can be pressed, by its accessible name. The last one is the topmost.
export const control = (page, name) =>
    shown(ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce((a, b) => a.or(b))).last();

export async function press(page, ...names) {
    for (const name of names) await control(page, name).click();
}

export const openItem = (page, title) => text(page, title).last().click();

export async function createFolder(page, name) {
    await press(page, 'New', 'New folder');
    await field(page, 'Folder name').fill(name);
    await press(page, 'Create');
    await expect(field(page, 'Folder name')).toBeHidden();
}

// Leaves the note open and saved.
export async function writeNote(page, title, body = '') {
    await press(page, 'New', 'New note');
    await expect(field(page, 'Title')).toHaveValue('');
    await field(page, 'Title').fill(title);
    await field(page, 'Note text').fill(body);
    await expect(shown(page.getByText(/\bSaved$/))).toBeVisible();
}

// With two or three panes the list is still there beside the note.
export async function backToList(page) {
    if (page.viewportSize().width < 768) await press(page, 'Back');
}

export async function enterPasscode(page, code) {
    await press(page, ...code, 'Continue');
}

// The modifiers that `Alt` in the key table maps to on this platform.
export const ALT = process.platform === 'darwin' ? 'Control+Alt' : 'Alt';
