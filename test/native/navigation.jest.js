import './support/mock_native_modules.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import {
    closeSessions,
    createTestParts,
    findElement,
    performSteps,
    renderApp,
    startSession,
    waitForPhase,
} from './support/render_app.js';

afterEach(closeSessions);

// Renders the app in the folder "Travel", which holds the note "Lisbon".
async function renderTravelFolder() {
    const parts = createTestParts();
    const session = startSession(parts);
    await waitForPhase(session, 'open');
    const { vault } = session.getState();
    await vault.createNote(null, { title: 'Groceries', body: '' });
    await vault.createNote(await vault.createFolder(null, 'Travel'), { title: 'Lisbon', body: '' });
    renderApp({ parts, session });
    await performSteps(['Travel']);
    await findElement('Lisbon');
}

test("a long press opens the row's menu", async () => {
    await renderTravelFolder();
    const event = { nativeEvent: { pageX: 100, pageY: 200 }, preventDefault: jest.fn() };
    fireEvent(await findElement('Lisbon'), 'longPress', event);
    expect(await findElement('Rename')).toBeOnTheScreen();
});

test('the tab bar is hidden while the keyboard is open', async () => {
    await renderTravelFolder();
    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
    const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
    expect(screen.queryByLabelText('Settings')).toBeNull();
});

if (Platform.OS === 'android') {
    const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('Back closes the note, then the folder, then the app', async () => {
        const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
        await renderTravelFolder();
        await performSteps(['Lisbon']);
        await findElement('Note text');
        await pressHardwareBack();
        await findElement('Path');
        await pressHardwareBack();
        await findElement('Groceries');
        expect(exitApp).not.toHaveBeenCalled();
        await pressHardwareBack();
        expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test('Back from another tab returns to the same folder', async () => {
        await renderTravelFolder();
        await performSteps(['Favorites']);
        await pressHardwareBack();
        expect(await findElement('Lisbon')).toBeOnTheScreen();
    });

    test.each([
        { name: 'a dialog', steps: ['New', 'New folder'], closedText: 'Create' },
        { name: 'the selection', steps: ['More', 'Select'], closedText: 'Select items' },
    ])('Back closes $name and stays in the folder', async ({ steps, closedText }) => {
        await renderTravelFolder();
        await performSteps(steps);
        await findElement(closedText);
        await pressHardwareBack();
        expect(screen.queryByText(closedText)).toBeNull();
        expect(await findElement('Lisbon')).toBeOnTheScreen();
    });
}
