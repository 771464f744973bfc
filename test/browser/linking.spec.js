import { backToList, control, enterPasscode, field, press, text, writeNote } from './support/actions.js';
import { enterPhrase, readPhrase, savePhrase, turnOnSync } from './support/linking.js';
import { setKeySwitches } from './support/page_state.js';
import { expect, test } from './support/synced_fixtures.js';

// The valid BIP-39 phrase of an all-zero key, which no test vault has.
const UNUSED_PHRASE = `${'abandon '.repeat(23)}art`;

async function addNote(page, title) {
    await writeNote(page, title);
    await backToList(page);
}

const confirmJoin = (page) =>
    page
        .getByRole('dialog', { name: 'Bring these notes along?' })
        .getByRole('button', { name: 'Continue' })
        .click();

async function expectEachTitleOnce(page, titles) {
    for (const title of titles) await expect(text(page, title)).toHaveCount(1);
}

test.describe('in the production build', () => {
    test('joining by phrase merges the notes of both devices', async ({ openDevice }) => {
        const first = await openDevice({ production: true });
        const second = await openDevice({ production: true });
        await Promise.all([addNote(first, 'Groceries'), addNote(second, 'Ideas')]);
        const numberedPhrase = await turnOnSync(first);

        await press(second, 'Turn on sync', 'Yes, join my other device');
        await enterPhrase(second, numberedPhrase.toUpperCase());
        await confirmJoin(second);

        await press(first, 'Library');
        await expectEachTitleOnce(first, ['Groceries', 'Ideas']);
        await expectEachTitleOnce(second, ['Groceries', 'Ideas']);
    });

    test('after the key is replaced, a device links again and keeps its unsent note', async ({
        openDevice,
        expectedErrors,
    }) => {
        expectedErrors.push(/status of 410/);
        const first = await openDevice({ production: true });
        const second = await openDevice({ production: true, path: '/sync/join' });
        await addNote(first, 'Groceries');
        await enterPhrase(second, await turnOnSync(first));
        await expect(text(second, 'Groceries')).toBeVisible();

        await press(first, 'Replace the key');
        await expect(text(first, 'Cut off a lost device')).toBeVisible();
        await press(first, 'Replace the key', 'Save the new phrase');
        const newPhrase = await savePhrase(first);
        await expect(control(second, 'Link again')).toBeVisible();
        await addNote(second, 'Unsent');
        await press(second, 'Link again');
        await enterPhrase(second, newPhrase);
        await confirmJoin(second);

        await press(first, 'Library');
        await expectEachTitleOnce(first, ['Unsent', 'Groceries']);
        await expectEachTitleOnce(second, ['Unsent', 'Groceries']);
    });

    test('a mistyped word of the phrase is named', async ({ openDevice }) => {
        const page = await openDevice({ production: true, path: '/sync/join' });

        await enterPhrase(page, UNUSED_PHRASE.replace('art', 'abilty'));

        await expect(page.getByRole('alert')).toContainText('Word 24, “abilty”');
    });

    test('a phrase without data on the server is rejected and stays in the field', async ({ openDevice }) => {
        const page = await openDevice({ production: true, path: '/sync/join' });

        await enterPhrase(page, UNUSED_PHRASE);

        await expect(page.getByRole('alert')).toContainText('The server holds nothing for this phrase');
        await expect(field(page, 'Recovery phrase')).toHaveValue(UNUSED_PHRASE);
    });
});

test('"Link a device" shows the QR code only after the passcode', async ({
    otherDevice,
    openSyncedDevice,
}) => {
    await otherDevice.setPasscode('1234');
    const page = await openSyncedDevice({ path: '/settings' });
    const qrCode = page.getByLabel('QR code that links a device');

    await press(page, 'Link a device');
    await expect(page.getByRole('dialog', { name: 'Show recovery phrase' })).toBeVisible();
    await expect(qrCode).toHaveCount(0);
    await enterPasscode(page, '1234');

    await expect(qrCode).toBeVisible();
});

test('stored notes without a keychain open the recovery screen, where the phrase restores them', async ({
    otherDevice,
    openSyncedDevice,
}) => {
    await otherDevice.vault.createNote(null, { title: 'Passport', body: '' });
    const page = await openSyncedDevice({ path: '/sync/link' });
    const phrase = await readPhrase(page);

    await setKeySwitches(page, { cloud: 'none' });
    await page.evaluate(() => void indexedDB.deleteDatabase('foldaway-keychain'));
    await page.goto('/');

    await expect(text(page, 'Your notes need their key')).toBeVisible();
    await enterPhrase(page, phrase);
    await expect(text(page, 'Passport')).toBeVisible();
});

test('a device with notes asks before it joins the cloud account that it signs in to', async ({
    otherDevice,
    openSyncedDevice,
}) => {
    await otherDevice.vault.createNote(null, { title: 'Groceries', body: '' });
    const page = await openSyncedDevice({ cloud: 'signed_out' });
    await expect(text(page, "Sign in to your device's cloud account to sync")).toBeVisible();
    await addNote(page, 'Ideas');

    await setKeySwitches(page, { cloud: 'signed_in' });
    await press(page, 'Join them');
    await confirmJoin(page);

    await expectEachTitleOnce(page, ['Groceries', 'Ideas']);
});
