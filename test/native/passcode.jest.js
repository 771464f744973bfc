import './support/mock_native_modules.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { openSession } from './support/open_session.js';
import {
    closeSessions,
    createTestParts,
    findElement,
    performSteps,
    renderApp,
    startSession,
} from './support/render_app.js';

const BIOMETRIC_SECRET = Buffer.alloc(32, 1).toString('base64');

afterEach(closeSessions);

const enterPasscode = (code) => performSteps([...code, 'Continue']);

// A phone with the passcode 1234 and the note "Diary" in the locked folder "Private".
async function openPhoneWithPasscode() {
    const parts = createTestParts();
    const session = await openSession(parts);
    const { vault } = session.getState();
    await session.passcode.set('1234');
    const folderId = await vault.createFolder(null, 'Private');
    await vault.createNote(folderId, { title: 'Diary', body: '' });
    await vault.lock(folderId);
    return { parts, session, vault };
}

// Restarts a phone that has app lock and biometrics on. Its sensor then answers with `revealResult`.
async function restartWithBiometrics(revealResult) {
    const { parts, session } = await openPhoneWithPasscode();
    parts.biometrics.enroll = async () => ({ handle: 'handle', secret: BIOMETRIC_SECRET });
    parts.biometrics.reveal = async () => revealResult;
    await session.appLock.turnOn();
    await session.appLock.setBiometric(true);
    await closeSessions();
    renderApp({ parts, session: startSession(parts) });
}

test('passcode setup rejects a confirmation that differs from the code', async () => {
    const parts = createTestParts();
    renderApp({ parts, session: await openSession(parts) });
    await performSteps(['Settings', 'Set passcode']);

    await enterPasscode('1234');
    await enterPasscode('1243');

    expect(await findElement("Codes don't match")).toBeOnTheScreen();
});

test('changing the passcode takes the current code, then the new one twice', async () => {
    const phone = await openPhoneWithPasscode();
    renderApp(phone);

    await performSteps(['Settings', 'Change passcode']);
    await enterPasscode('1234');
    await findElement('Set a new passcode');
    await enterPasscode('5678');
    await enterPasscode('5678');

    await findElement('Passcode changed');
    expect(await phone.session.passcode.check('5678')).toHaveProperty('proof');
});

test('"Delete all data" asks for the passcode, then counts locked items too', async () => {
    renderApp(await openPhoneWithPasscode());

    await performSteps(['Settings', 'Delete all data']);
    await enterPasscode('1234');

    expect(await findElement(/^This deletes 1 folder and 1 note/)).toBeOnTheScreen();
});

test('biometrics unlock the app at launch without a tap', async () => {
    await restartWithBiometrics({ secret: BIOMETRIC_SECRET });

    expect(await findElement('Private')).toBeOnTheScreen();
});

test('changed biometrics fall back to the passcode', async () => {
    await restartWithBiometrics({ secret: null, hasChanged: true });

    await findElement(/^A face or fingerprint was added or removed/);
    await enterPasscode('1234');

    expect(await findElement('Private')).toBeOnTheScreen();
});

test('the pad takes a hardware keyboard through its hidden text input', async () => {
    await restartWithBiometrics({ secret: null });
    await findElement('Enter your passcode');
    const input = screen.UNSAFE_getByType(TextInput);

    await act(async () => fireEvent.changeText(input, '1234'));
    await act(async () => fireEvent(input, 'submitEditing'));

    expect(await findElement('Private')).toBeOnTheScreen();
});
