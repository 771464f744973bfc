import { createHash } from 'node:crypto';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../../../App.js';
import { createMemoryServer } from '../../../dev/memory_sync.js';
import Viewfinder from '../../../device/phone/viewfinder.js';
import { createSession } from '../../../session/session.js';
import { IMPORT_FILE } from '../../screen_catalog/screens.js';
import { createNodeParts, crypto } from '../../support/node_parts.js';

export const PHONE_SIZE = { width: 390, height: 844 };
const ROW_HEIGHT = 72;
const TIMEOUT_MS = 30_000;

const ignoreCall = () => {};
const addNoListener = () => ignoreCall;

// Replaces Argon2id, which is slow by design and has its own test.
const hashWithSha256 = async ({ password, salt }) =>
    createHash('sha256').update(salt).update(password).digest();

async function pickFiles() {
    const { name, buffer } = IMPORT_FILE;
    const read = async (offset, length) => new Uint8Array(buffer.subarray(offset, offset + length));
    return { files: [{ path: name, size: buffer.length, modifiedAt: 0, read }], release: ignoreCall };
}

// A phone's parts, with in-memory storage and an in-memory server.
export function createTestParts(overrides) {
    const keychainItems = new Map();
    return createNodeParts({
        crypto: { ...crypto, argon2id: hashWithSha256 },
        keychain: {
            isGuarded: true,
            get: async (name) => keychainItems.get(name) ?? null,
            set: async (name, value) => void keychainItems.set(name, value),
        },
        server: { address: 'https://notes.example.com', allowsPlainHttp: false },
        connect: createMemoryServer().connect,
        lifecycle: { state: () => 'active', subscribe: addNoListener, guardUnload: addNoListener },
        network: { isOnline: () => true, subscribe: addNoListener },
        biometrics: { isAvailable: async () => true },
        cloud: null,
        appSwitcher: { setHidden: ignoreCall },
        scanner: { requestAccess: async () => true, Viewfinder },
        photos: { show: () => ({ uri: 'data:image/jpeg;base64,', release: ignoreCall }), receive: null },
        dictation: {
            isAvailable: async () => true,
            listen: async () => ({ stop: ignoreCall, cancel: ignoreCall }),
        },
        clipboard: { copy: ignoreCall },
        share: { text: ignoreCall },
        files: { pickFiles },
        ...overrides,
    });
}

export async function waitForPhase(session, phase) {
    await waitFor(() => expect(session.getState().phase).toBe(phase), { timeout: TIMEOUT_MS, interval: 5 });
}

const openSessions = [];

export function startSession(parts) {
    const session = createSession(parts);
    openSessions.push(session);
    return session;
}

export const closeSessions = () =>
    act(() => Promise.all(openSessions.splice(0).map((session) => session.close())));

export function renderApp({ parts, session, size = PHONE_SIZE }) {
    const metrics = { ...size, scale: 2, fontScale: 1 };
    Dimensions.set({ window: metrics, screen: metrics });
    render(<App parts={parts} session={session} />);
}

const measuredElements = new WeakSet();

// Jest has no layout engine, and a list has no usable rows before its layout events.
function dispatchLayoutEvents() {
    const elements = screen.UNSAFE_root.findAll(
        (element) =>
            typeof element.type === 'string' && element.props.onLayout && !measuredElements.has(element),
    );
    for (const element of elements) {
        measuredElements.add(element);
        const height = element.type === 'RCTScrollView' ? PHONE_SIZE.height : ROW_HEIGHT;
        const layout = { x: 0, y: 0, width: PHONE_SIZE.width, height };
        act(() => void element.props.onLayout({ nativeEvent: { layout }, persist: ignoreCall }));
    }
}

// Resolves to the topmost visible element whose label or text matches `name`.
export const findElement = (name) =>
    waitFor(
        () => {
            dispatchLayoutEvents();
            const element = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
            if (!element) throw new Error(`No element has the label or text ${name}`);
            expect(element).toBeVisible();
            return element;
        },
        { timeout: TIMEOUT_MS, interval: 20 },
    );

export async function performSteps(steps) {
    for (const step of steps) {
        const element = await findElement(step.field ?? step);
        await act(async () => {
            if (step.field) fireEvent.changeText(element, step.value);
            else fireEvent.press(element, { nativeEvent: {} });
        });
    }
}
