import { enterPasscode, openItem, press, text } from './support/actions.js';
import { atEachSize, expect, test } from './support/workbench.js';

// The list recycles its rows, so their DOM order is arbitrary.
function readLabelsTopToBottom(elements) {
    const getTop = (element) => element.getBoundingClientRect().top;
    return elements
        .sort((first, second) => getTop(first) - getTop(second))
        .map((element) => element.ariaLabel);
}

async function expectTodos(app, expectedTexts) {
    await expect
        .poll(() => app.getByRole('checkbox').evaluateAll(readLabelsTopToBottom))
        .toEqual(expectedTexts);
}

atEachSize(() => {
    test('acceptance 11: "New to-do" appends to the default list', async ({ otherDevice, openWorkbench }) => {
        const { vault } = otherDevice;
        await vault.addItems(await vault.defaultList(), ['Call the bank', 'Water the plants']);
        const { app, runShortcut } = await openWorkbench();

        await runShortcut('New to-do', 'Buy milk');

        await openItem(app, 'To-do');
        await expectTodos(app, ['Call the bank', 'Water the plants', 'Buy milk']);
    });
});

test('shortcuts that run while the app is closed are applied in order at its next start', async ({
    openWorkbench,
}) => {
    const { app, assistant, runShortcut, toggleSwitch } = await openWorkbench();
    await toggleSwitch('App is running');
    await runShortcut('New to-do', 'First');
    await runShortcut('New to-do', 'Second');
    await expect(assistant.getByRole('status')).toHaveText('2 waiting in the keychain');

    await toggleSwitch('App is running');

    await openItem(app, 'To-do');
    await expectTodos(app, ['First', 'Second']);
});

test('"New note" saves behind the app lock without showing the text', async ({
    otherDevice,
    openWorkbench,
}) => {
    await otherDevice.setPasscode('1234');
    const { app, assistant, runShortcut, lockApp } = await openWorkbench();
    await lockApp();

    await runShortcut('New note', 'Parked on level 3');

    await expect(assistant.getByRole('status')).toHaveText('Nothing waiting in the keychain');
    await expect(app.locator('body')).not.toContainText('Parked on level 3');
    await enterPasscode(app, '1234');
    await press(app, 'Library');
    await expect(text(app, 'Parked on level 3')).toBeVisible();
});

test('text shared from another app is saved in the root folder', async ({ openWorkbench }) => {
    const { app, shareText } = await openWorkbench();

    await shareText('Lemon cake recipe');

    await expect(text(app, 'Lemon cake recipe')).toBeVisible();
});
