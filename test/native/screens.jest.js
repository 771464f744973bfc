import './support/mock_native_modules.js';
import { PASSCODE, seedVault } from '../screen_catalog/seed_vault.js';
import {
    EDITOR_SCREENS,
    FIRST_LAUNCH_SCREENS,
    LIBRARY_SCREENS,
    LOCK_SCREENS,
    SETTINGS_SCREENS,
    TRANSFER_SCREENS,
} from '../screen_catalog/screens.js';
import {
    closeSessions,
    createTestParts,
    findElement,
    performSteps,
    renderApp,
    startSession,
    waitForPhase,
} from './support/render_app.js';

const SEEDED_SCREENS = [...LIBRARY_SCREENS, ...EDITOR_SCREENS, ...SETTINGS_SCREENS, ...TRANSFER_SCREENS];

// The presets define no `document` or `location`, so browser-only code throws when a phone reaches it.
// An error boundary would catch that, so any console error fails the test too.
beforeEach(() => jest.spyOn(console, 'error').mockClear());

afterEach(async () => {
    await closeSessions();
    expect(console.error).not.toHaveBeenCalled();
});

async function openEmptyDevice() {
    const parts = createTestParts();
    const session = startSession(parts);
    await waitForPhase(session, 'open');
    return { parts, session };
}

async function openSeededDevice() {
    const { parts, session } = await openEmptyDevice();
    await session.passcode.set(PASSCODE);
    await seedVault(session.getState().vault);
    await session.linking.turnOn();
    await session.sync.now();
    return { parts, session };
}

async function expectScreen(device, { steps = [], expectedText }) {
    renderApp(device);
    await performSteps(steps);
    expect(await findElement(expectedText)).toBeOnTheScreen();
}

test.each(FIRST_LAUNCH_SCREENS)('renders: $name', async (screen) => {
    await expectScreen(await openEmptyDevice(), screen);
});

test.each(SEEDED_SCREENS)('renders: $name', async (screen) => {
    await expectScreen(await openSeededDevice(), screen);
});

test.each(LOCK_SCREENS)('renders: $name', async (screen) => {
    const device = await openSeededDevice();
    await device.session.appLock.turnOn();
    await device.session.appLock.lockNow();
    await expectScreen(device, screen);
});

test('renders the QR scanner', async () => {
    await expectScreen(await openEmptyDevice(), {
        steps: ['Settings', 'Join with a recovery phrase', 'Scan the code'],
        expectedText: /^Point the camera/,
    });
});

test('renders the dictation dialog', async () => {
    await expectScreen(await openEmptyDevice(), { steps: ['New', 'Dictate a note'], expectedText: 'Done' });
});

test('renders the recovery screen when stored notes have no key', async () => {
    const { parts: previousParts } = await openSeededDevice();
    const parts = createTestParts({ storage: previousParts.storage });
    await expectScreen(
        { parts, session: startSession(parts) },
        { expectedText: 'Your notes need their key' },
    );
});

test('renders the failure screen when the keychain throws', async () => {
    const parts = createTestParts();
    parts.keychain.get = () => Promise.reject(new Error('keychain.get failed'));
    await expectScreen({ parts, session: startSession(parts) }, { expectedText: 'Try again' });
});

test('renders a note beside the list on a portrait tablet', async () => {
    renderApp({ ...(await openSeededDevice()), size: { width: 820, height: 1180 } });
    await performSteps(['Groceries']);
    expect(await findElement('Note text')).toBeOnTheScreen();
    expect(await findElement('Packing')).toBeOnTheScreen();
});

test('renders the folder tree on a landscape tablet', async () => {
    renderApp({ ...(await openSeededDevice()), size: { width: 1180, height: 820 } });
    expect(await findElement('Folders')).toBeOnTheScreen();
});
