import { text } from './support/actions.js';
import { expect, test } from './support/workbench.js';

test('the "Sample notes" switch adds and removes the samples', async ({ openWorkbench }) => {
    const { app, toggleSwitch } = await openWorkbench();

    await toggleSwitch('Sample notes');
    await expect(text(app, 'Recipes')).toBeVisible();

    await toggleSwitch('Sample notes');
    await expect(text(app, 'Recipes')).toBeHidden();
});

test('turning off the "Cloud sign-in" switch shows the banner', async ({ openWorkbench }) => {
    const { app, toggleSwitch } = await openWorkbench();

    await toggleSwitch('Cloud sign-in');

    await expect(text(app, "Sign in to your device's cloud account to sync")).toBeVisible();
});
