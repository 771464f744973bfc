import './support/mock_native_modules.js';
import { act, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { openSession } from './support/open_session.js';
import {
    closeSessions,
    createTestParts,
    findElement,
    performSteps,
    renderApp,
} from './support/render_app.js';

afterEach(closeSessions);

async function openScanner(parts) {
    renderApp({ parts, session: await openSession(parts) });
    await performSteps(['Settings', 'Join with a recovery phrase', 'Scan the code']);
}

const scanCode = (data) =>
    act(async () => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ data }));

test('scanning a QR code supplies the phrase and server address for joining', async () => {
    const sourceParts = createTestParts();
    const source = await openSession(sourceParts);
    await source.getState().vault.createNote(null, { title: 'Groceries', body: '' });
    await source.linking.turnOn();
    await source.sync.now();
    const { code } = await source.linking.reveal();
    await openScanner(createTestParts({ connect: sourceParts.connect, server: { address: null } }));

    await scanCode(code);
    await findElement('24 of 24 words');
    await performSteps(['Continue']);

    expect(await findElement('Groceries')).toBeOnTheScreen();
});

test('a QR code from another app is rejected', async () => {
    await openScanner(createTestParts());

    await scanCode('https://example.com/menu');

    expect(await findElement(/^That isn't a Foldaway code/)).toBeOnTheScreen();
});

test('denied camera access shows how to allow it', async () => {
    const parts = createTestParts();
    parts.scanner.requestAccess = async () => false;

    await openScanner(parts);

    expect(await findElement('Allow camera access in Settings to scan the code')).toBeOnTheScreen();
});

describe('a phone without a server address', () => {
    async function connectServer(address) {
        const parts = createTestParts({ server: { address: null } });
        renderApp({ parts, session: await openSession(parts) });
        await performSteps(['Connect a server', { field: 'Server address', value: address }, 'Save']);
    }

    test('offers to turn on sync once a server is connected', async () => {
        await connectServer('notes.example.com');

        expect(await findElement('Do you already have Foldaway on another device?')).toBeOnTheScreen();
    });

    test('rejects a plain HTTP address and keeps it in the field', async () => {
        await connectServer('http://notes.example.com');

        expect(await findElement(/^Plain HTTP isn't private/)).toBeOnTheScreen();
        expect(await findElement('Server address')).toHaveDisplayValue('http://notes.example.com');
    });
});
