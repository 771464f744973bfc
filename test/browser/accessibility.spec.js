import { createRequire } from 'node:module';
import {
    EDITOR_SCREENS,
    FIRST_LAUNCH_SCREENS,
    IMPORT_FILE,
    LIBRARY_SCREENS,
    LOCK_SCREENS,
    SETTINGS_SCREENS,
    TRANSFER_SCREENS,
} from '../screen_catalog/screens.js';
import { PASSCODE, seedVault } from '../screen_catalog/seed_vault.js';
import { control, field, press, text, writeNote } from './support/actions.js';
import { expect, SIZES, test } from './support/fixtures.js';
import { openOtherDevice } from './support/other_device.js';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const FAILING_IMPACTS = ['serious', 'critical'];
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

const injectAxe = (page) => page.addInitScript({ path: AXE_PATH });

const findElement = (page, name) =>
    text(page, name)
        .or(page.getByLabel(name, { exact: true }).filter({ visible: true }))
        .last();

async function setColorScheme(page, colorScheme) {
    await page.emulateMedia({ colorScheme });
    // Media query listeners run before the next frame, so the new theme is rendered after two.
    await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
    });
}

async function listViolations(page, axeOptions) {
    const violations = await page.evaluate(async (options) => {
        const results = await window.axe.run({ resultTypes: ['violations'], ...options });
        return results.violations;
    }, axeOptions);
    return violations
        .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function expectAccessible(page, { name, expectedText }) {
    await expect(findElement(page, expectedText), name).toBeVisible();
    await setColorScheme(page, 'light');
    expect.soft(await listViolations(page), `${name}, light`).toEqual([]);

    // Dark mode changes only colors.
    await setColorScheme(page, 'dark');
    expect.soft(await listViolations(page, { runOnly: COLOR_RULES }), `${name}, dark`).toEqual([]);
}

async function performSteps(page, steps) {
    for (const step of steps) {
        if (step.field) await field(page, step.field).fill(step.value);
        else await findElement(page, step).click();
    }
}

async function expectAccessibleScreens(page, screens) {
    for (const screen of screens) {
        // A distinct URL creates a history entry, so the app does not restore the previous screen.
        await page.goto(`/?${screen.name}`);
        await performSteps(page, screen.steps);
        await expectAccessible(page, screen);
    }
}

async function openSeededDevice(openDevice, services, options) {
    const otherDevice = await openOtherDevice(services);
    await otherDevice.setPasscode(PASSCODE);
    await seedVault(otherDevice.vault);
    await otherDevice.sync();
    const page = await openDevice({ account: otherDevice.account, beforeOpen: injectAxe, ...options });
    await expect(text(page, 'Groceries')).toBeVisible();
    return page;
}

test('the first-launch screens have no serious violation', async ({ openDevice }) => {
    const page = await openDevice({ cloud: 'none', beforeOpen: injectAxe });
    await expect(control(page, 'New')).toBeVisible();
    await expectAccessibleScreens(page, FIRST_LAUNCH_SCREENS);
});

test('the Library screens have no serious violation', async ({ openDevice, services }) => {
    await expectAccessibleScreens(await openSeededDevice(openDevice, services), LIBRARY_SCREENS);
});

test('the editor screens have no serious violation', async ({ openDevice, services }) => {
    await expectAccessibleScreens(await openSeededDevice(openDevice, services), EDITOR_SCREENS);
});

test('the Settings screens have no serious violation', async ({ openDevice, services }) => {
    await expectAccessibleScreens(await openSeededDevice(openDevice, services), SETTINGS_SCREENS);
});

test('the import and export screens have no serious violation', async ({ openDevice, services }) => {
    const page = await openSeededDevice(openDevice, services);
    page.on('filechooser', (fileChooser) => fileChooser.setFiles(IMPORT_FILE));
    await expectAccessibleScreens(page, TRANSFER_SCREENS);
});

test('the recovery screen has no serious violation', async ({ openDevice }) => {
    const page = await openDevice({ cloud: 'none', beforeOpen: injectAxe });
    await writeNote(page, 'Groceries');
    await page.addInitScript(() => indexedDB.deleteDatabase('foldaway-keychain'));
    await page.reload();
    await expectAccessible(page, { name: 'recovery screen', expectedText: 'Your notes need their key' });
});

test('the lock screens have no serious violation', async ({ openDevice, services }) => {
    const page = await openSeededDevice(openDevice, services);
    await press(page, 'Settings', 'App lock');
    await expect(control(page, 'Lock now')).toBeVisible();
    await expectAccessibleScreens(page, LOCK_SCREENS);
});

test('the desktop and tablet layouts have no serious violation', async ({ openDevice, services }) => {
    const page = await openSeededDevice(openDevice, services, { size: 'desktop' });
    await performSteps(page, ['Groceries']);
    await expectAccessible(page, { name: 'three panes', expectedText: 'Note text' });

    await page.keyboard.press('ControlOrMeta+k');
    await expectAccessible(page, { name: 'command palette', expectedText: 'Results' });
    await page.keyboard.press('Escape');

    await page.keyboard.press('ControlOrMeta+/');
    await expectAccessible(page, { name: 'shortcut sheet', expectedText: 'Search all notes' });
    await page.keyboard.press('Escape');

    await page.setViewportSize(SIZES.tablet);
    await performSteps(page, ['Packing']);
    await expectAccessible(page, { name: 'two panes', expectedText: 'Hide done' });
});
