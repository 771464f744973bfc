import { control, field, press } from './actions.js';
import { expect, test as base } from './synced_fixtures.js';

export { atEachSize, expect } from './synced_fixtures.js';

// Wide enough for the desktop-size app and every stand-in.
const VIEWPORT = { width: 2240, height: 1000 };

function createWorkbench(page) {
    const getPanel = (name) => page.getByRole('region', { name });
    const app = page.frameLocator('iframe');
    const assistant = getPanel('Voice assistant stand-in');
    const otherApp = getPanel('Another app stand-in');

    return {
        app,
        assistant,
        watch: page.getByRole('group', { name: 'Watch screen' }),
        smallWidget: page.getByRole('group', { name: 'Small widget' }),
        mediumWidget: page.getByRole('group', { name: 'Medium widget' }),
        toggleSwitch: (name) => page.getByRole('switch', { name }).click(),
        reopenWatchApp: () => press(page, 'Leave and come back'),
        async runShortcut(name, spokenText) {
            await field(assistant, 'What you say').fill(spokenText);
            await press(assistant, name);
        },
        async openUrl(url) {
            await field(otherApp, 'Link or text').fill(url);
            await press(otherApp, 'Open as a link');
        },
        async shareText(sharedText) {
            await field(otherApp, 'Link or text').fill(sharedText);
            await press(otherApp, 'Share to Foldaway');
        },
        async openStorageInspector(name) {
            await page.getByText(name).click();
            return page.getByRole('figure', { name });
        },
        async lockApp() {
            await press(app, 'Settings', 'App lock', 'Lock now');
            await expect(control(app, 'Continue')).toBeVisible();
        },
    };
}

export const test = base.extend({
    // Opens the workbench on the vault of `otherDevice`, with the app's iframe at the test's size.
    openWorkbench: ({ openSyncedDevice, size }, use) =>
        use(async (options) => {
            const page = await openSyncedDevice({ path: '/workbench', viewport: VIEWPORT, ...options });
            const workbench = createWorkbench(page);
            if (size === 'desktop') await workbench.toggleSwitch('Desktop size');
            await expect(control(workbench.app, 'New')).toBeVisible();
            return workbench;
        }),
});
