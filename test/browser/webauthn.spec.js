import { control, enterPasscode, press, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

// Returns a function that deletes the authenticator's credentials.
async function addVirtualAuthenticator(page) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('WebAuthn.enable');
    const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
            hasPrf: true,
        },
    });
    return () => devTools.send('WebAuthn.clearCredentials', { authenticatorId });
}

// Opens Settings in the production build, with app lock and biometrics on and the passcode 1234.
async function openEnrolledDevice(openDevice) {
    let clearCredentials;
    const page = await openDevice({
        production: true,
        size: 'desktop',
        path: '/settings',
        async beforeOpen(newPage) {
            clearCredentials = await addVirtualAuthenticator(newPage);
        },
    });
    await press(page, 'App lock');
    await enterPasscode(page, '1234');
    await enterPasscode(page, '1234');
    await press(page, 'Unlock with face or fingerprint');
    await enterPasscode(page, '1234');
    await expect(control(page, 'Unlock with face or fingerprint')).toBeChecked();
    return { page, clearCredentials };
}

test('the WebAuthn PRF secret unwraps the vault key at launch, without the passcode', async ({
    openDevice,
}) => {
    const { page } = await openEnrolledDevice(openDevice);

    await page.reload();

    await expect(control(page, 'App lock')).toBeChecked();
});

test('the passcode still unlocks when the WebAuthn credential is deleted', async ({ openDevice }) => {
    const { page, clearCredentials } = await openEnrolledDevice(openDevice);
    await clearCredentials();

    await page.reload();
    await press(page, 'Use face or fingerprint');
    await expect(text(page, 'Enter your passcode')).toBeVisible();
    await enterPasscode(page, '1234');

    await expect(control(page, 'App lock')).toBeChecked();
});

test("the dev entry point's default switch uses the browser's authenticator", async ({ openDevice }) => {
    const page = await openDevice({
        biometrics: 'browser',
        path: '/settings',
        beforeOpen: addVirtualAuthenticator,
    });

    await expect(control(page, 'Unlock with face or fingerprint')).toBeVisible();
});
